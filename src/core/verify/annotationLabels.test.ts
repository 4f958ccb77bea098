import fc from 'fast-check';

import { pointArbitrary, poseArbitrary } from '../../../test/support/geometry/arbitraries';
import { expectNumbersClose } from '../../../test/support/geometry/expectGeometry';
import { REFERENCE_POSE } from '../../../test/support/localization/providerResponders';
import { computeDistanceM, IDENTITY_POSE, invertPose } from '../geometry/pose';
import { projectPoint } from '../geometry/projection';
import { projectLabels, selectLabeledAnnotations } from './annotationLabels';
import { LabelSelector } from './LabelSelector';

// A wide angle, so that more than 30 of the generated points can be in view.
const INTRINSICS = { width: 400, height: 800, fx: 100, fy: 120, cx: 150, cy: 500 };
const CAMERA = { cameraFromWorld: IDENTITY_POSE, intrinsics: INTRINSICS };

function createAnnotations(points) {
  return points.map(([x, y, z], index) => ({
    id: `${index}`,
    label: `Label ${index}`,
    position: { x, y, z },
  }));
}

function isInView(camera, pointInMap) {
  const point = projectPoint(camera, pointInMap);
  return point !== null && point.x >= 0 && point.x <= 400 && point.y >= 0 && point.y <= 800;
}

test('selects the same annotations as projecting and sorting all of them', () => {
  const pointsArbitrary = fc.array(pointArbitrary, { maxLength: 400, size: 'max' });
  fc.assert(
    fc.property(poseArbitrary, pointsArbitrary, (mapFromCamera, points) => {
      const camera = { cameraFromWorld: invertPose(mapFromCamera), intrinsics: INTRINSICS };
      const measureDistanceM = (point) => computeDistanceM(mapFromCamera, point);
      const distantPoints = points.filter((point) => measureDistanceM(point) > 0.01);
      const expectedDistancesM = distantPoints
        .filter((point) => isInView(camera, point))
        .map(measureDistanceM)
        .sort((first, second) => first - second)
        .slice(0, 30);

      const selection = selectLabeledAnnotations(createAnnotations(distantPoints), camera);

      expectNumbersClose(
        selection.map(({ position }) => measureDistanceM(Object.values(position))),
        expectedDistancesM,
      );
    }),
    { numRuns: 30 },
  );
});

test('positions a label at the projection of its annotation', () => {
  expect(projectLabels(createAnnotations([[1, 1, -2]]), CAMERA)).toEqual([
    { id: '0', text: 'Label 0', x: 200, y: 440 },
  ]);
});

test('positions a label as seen from the reference pose', () => {
  const camera = { cameraFromWorld: invertPose(REFERENCE_POSE), intrinsics: INTRINSICS };
  const [{ x, y }] = projectLabels(createAnnotations([[1, 1, -5]]), camera);
  // The annotation is at (0.133975, -0.104812, -2.284965) in the camera frame.
  expect([x, y]).toEqual([expect.closeTo(155.863), expect.closeTo(505.504)]);
});

test('omits the label of an annotation that is now behind the camera', () => {
  expect(projectLabels(createAnnotations([[0, 0, 2]]), CAMERA)).toEqual([]);
});

test('keeps a selection for half a second', () => {
  const selector = new LabelSelector(createAnnotations([[0, 0, -2]]));
  const reversedCamera = { ...CAMERA, cameraFromWorld: [0, 0, 0, 0, 1, 0, 0] };
  selector.updateSelection(CAMERA, 0);
  expect(selector.updateSelection(reversedCamera, 499_999)).toHaveLength(1);
  expect(selector.updateSelection(reversedCamera, 500_000)).toHaveLength(0);
});

test('selects the same annotations from clusters as from one pass over all of them', () => {
  const pointsArbitrary = fc.array(pointArbitrary, { maxLength: 1500, size: 'max' });
  const focalLengthArbitrary = fc.constantFrom(100, 600, 3000);
  fc.assert(
    fc.property(poseArbitrary, pointsArbitrary, focalLengthArbitrary, (pose, points, fx) => {
      const intrinsics = { ...INTRINSICS, fx, fy: fx };
      const camera = { cameraFromWorld: invertPose(pose), intrinsics };
      const measureDistanceM = ({ position }) => computeDistanceM(pose, Object.values(position));
      // A flat map has small clusters, so that many of them are out of view.
      const annotations = createAnnotations(points.map(([x, y, z]) => [x, pose[1] + y / 20, z]));
      const selector = new LabelSelector(annotations);

      const selections = Array.from({ length: 15 }, () => selector.updateSelection(camera, 0));

      expectNumbersClose(
        selections.at(-1).map(measureDistanceM),
        selectLabeledAnnotations(annotations, camera).map(measureDistanceM),
      );
    }),
    { numRuns: 60 },
  );
});

test('searches again after the selection is cleared, although the clock has restarted', () => {
  const selector = new LabelSelector(createAnnotations([[0, 0, -2]]));
  selector.updateSelection(CAMERA, 60e6);
  selector.clearSelection();
  expect(selector.updateSelection(CAMERA, 0)).toHaveLength(1);
});
