import fc from 'fast-check';

import { pointArbitrary, poseArbitrary } from '../../../test/support/geometry/arbitraries';
import { expectNumbersClose } from '../../../test/support/geometry/expectGeometry';
import { REFERENCE_POSE } from '../../../test/support/localization/providerResponders';
import { computeDistanceM, IDENTITY_POSE } from '../geometry/pose';
import { createPinholeCamera } from '../geometry/projection';
import { AnnotationCluster } from './AnnotationCluster';
import { projectLabels } from './annotationLabels';
import { LabelSearch } from './LabelSearch';
import { LabelSelector } from './LabelSelector';

// A wide angle, so that more than 30 of the generated points can be in view.
const INTRINSICS = { width: 400, height: 800, fx: 100, fy: 120, cx: 150, cy: 500 };
const CAMERA = createPinholeCamera(IDENTITY_POSE, INTRINSICS);
const FRAMES_PER_SEARCH_INTERVAL = 15;

function createAnnotations(points) {
  return points.map(([x, y, z], index) => ({
    id: `${index}`,
    label: `Label ${index}`,
    position: { x, y, z },
  }));
}

function isInView(camera, [x, y, z]) {
  const point = camera.projectPoint({ x, y, z });
  return point !== null && point.x >= 0 && point.x <= 400 && point.y >= 0 && point.y <= 800;
}

/** The points of a regular grid that is centered on the origin. */
function createGridPoints([countX, countY, countZ], spacingM) {
  const listCoordinates = (count) =>
    Array.from({ length: count }, (_, index) => (index - (count - 1) / 2) * spacingM);
  return listCoordinates(countX).flatMap((x) =>
    listCoordinates(countY).flatMap((y) => listCoordinates(countZ).map((z) => [x, y, z])),
  );
}

test.each([
  ['a building', 1],
  ['one floor', 0.05],
])('a search of %s finds the same annotations as projecting all', (_shape, heightScale) => {
  const pointsArbitrary = fc.array(pointArbitrary, { maxLength: 1500, size: 'max' });
  const focalLengthArbitrary = fc.constantFrom(100, 600, 3000);
  fc.assert(
    fc.property(poseArbitrary, pointsArbitrary, focalLengthArbitrary, (pose, cubePoints, fx) => {
      const camera = createPinholeCamera(pose, { ...INTRINSICS, fx, fy: 1.2 * fx });
      const measureDistanceM = (point) => computeDistanceM(pose, point);
      const points = cubePoints
        .map(([x, y, z]) => [x, pose[1] + y * heightScale, z])
        .filter((point) => measureDistanceM(point) > 0.01);
      const expectedDistancesM = points
        .filter((point) => isInView(camera, point))
        .map(measureDistanceM)
        .sort((first, second) => first - second)
        .slice(0, 30);
      const search = new LabelSearch(new AnnotationCluster(createAnnotations(points)), camera);

      search.advance(Infinity);

      expectNumbersClose(
        search.annotations.map(({ position }) => measureDistanceM(Object.values(position))),
        expectedDistancesM,
      );
    }),
    { numRuns: 60 },
  );
});

test.each([
  ['one floor', createGridPoints([50, 1, 100], 2)],
  ['a tower', createGridPoints([10, 50, 10], 3)],
  ['a tunnel', createGridPoints([1, 1, 5000], 1)],
  ['one position', Array(5000).fill([0, 0, -2])],
])('selects labels within half a second from 5,000 annotations in %s', (_shape, points) => {
  const selector = new LabelSelector(createAnnotations(points));
  const selections = Array.from({ length: FRAMES_PER_SEARCH_INTERVAL }, () =>
    selector.updateSelection(CAMERA, 0),
  );
  expect(selections.at(-1)).toHaveLength(30);
});

test('positions a label at the projection of its annotation', () => {
  expect(projectLabels(createAnnotations([[1, 1, -2]]), CAMERA)).toEqual([
    { id: '0', text: 'Label 0', x: 200, y: 440 },
  ]);
});

test('positions a label as seen from the reference pose', () => {
  const camera = createPinholeCamera(REFERENCE_POSE, INTRINSICS);
  const [{ x, y }] = projectLabels(createAnnotations([[1, 1, -5]]), camera);
  // The annotation is at (0.133975, -0.104812, -2.284965) in the camera frame.
  expect([x, y]).toEqual([expect.closeTo(155.863), expect.closeTo(505.504)]);
});

test('omits the label of an annotation that is now behind the camera', () => {
  expect(projectLabels(createAnnotations([[0, 0, 2]]), CAMERA)).toEqual([]);
});

test('keeps a selection for half a second', () => {
  const selector = new LabelSelector(createAnnotations([[0, 0, -2]]));
  const reversedCamera = createPinholeCamera([0, 0, 0, 0, 1, 0, 0], INTRINSICS);
  selector.updateSelection(CAMERA, 0);
  expect(selector.updateSelection(reversedCamera, 499_999)).toHaveLength(1);
  expect(selector.updateSelection(reversedCamera, 500_000)).toHaveLength(0);
});

test('searches again after the selection is cleared, although the clock has restarted', () => {
  const selector = new LabelSelector(createAnnotations([[0, 0, -2]]));
  selector.updateSelection(CAMERA, 60e6);
  selector.clearSelection();
  expect(selector.updateSelection(CAMERA, 0)).toHaveLength(1);
});
