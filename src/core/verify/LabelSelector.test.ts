import fc from 'fast-check';

import { poseArbitrary } from '../../../test/support/geometry/arbitraries';
import { createAnnotations } from '../../../test/support/geometry/createAnnotations';
import { createPose, getRotation, IDENTITY_POSE } from '../geometry/pose';
import { createPinholeCamera } from '../geometry/projection';
import { AnnotationCluster } from './AnnotationCluster';
import { selectLabeledAnnotations } from './LabelSearch';
import { LabelSelector } from './LabelSelector';

const INTRINSICS = { width: 390, height: 844, fx: 660, fy: 660, cx: 195, cy: 422 };
const CAMERA = createPinholeCamera(IDENTITY_POSE, INTRINSICS);
const REVERSED_CAMERA = createPinholeCamera([0, 0, 0, 0, 1, 0, 0], INTRINSICS);
const FRAMES_PER_SEARCH_INTERVAL = 15;
const TOWER_POINTS = createGridPoints([10, 50, 10], 3);

/** The points of a regular grid that is centered on the origin. */
function createGridPoints([countX, countY, countZ], spacingM) {
  const listCoordinates = (count) =>
    Array.from({ length: count }, (_, index) => (index - (count - 1) / 2) * spacingM);
  return listCoordinates(countX).flatMap((x) =>
    listCoordinates(countY).flatMap((y) => listCoordinates(countZ).map((z) => [x, y, z])),
  );
}

function selectForOneInterval(selector, camera) {
  for (let index = 1; index < FRAMES_PER_SEARCH_INTERVAL; index++) {
    selector.updateSelection(camera, 0);
  }
  return selector.updateSelection(camera, 0);
}

test.each([
  ['one floor', createGridPoints([50, 1, 100], 2)],
  ['a tower', TOWER_POINTS],
  ['a tunnel', createGridPoints([1, 1, 5000], 0.2)],
  ['one position', Array(5000).fill([0, 0, -2])],
])('completes a search of 5,000 annotations in %s within its interval', (_shape, points) => {
  const annotations = createAnnotations(points);
  const rootCluster = new AnnotationCluster(annotations);
  const selector = new LabelSelector(annotations);
  fc.assert(
    fc.property(poseArbitrary, (pose) => {
      const camera = createPinholeCamera(createPose([1, 1.5, 0], getRotation(pose)), INTRINSICS);
      selector.clearSelection();
      expect(selectForOneInterval(selector, camera)).toEqual(
        selectLabeledAnnotations(rootCluster, camera),
      );
    }),
    { numRuns: 500 },
  );
});

test('spreads the search of a large map over several frames', () => {
  const selector = new LabelSelector(createAnnotations(TOWER_POINTS));
  expect(selector.updateSelection(CAMERA, 0)).toHaveLength(0);
  expect(selectForOneInterval(selector, CAMERA)).not.toHaveLength(0);
});

test('keeps a selection for half a second', () => {
  const selector = new LabelSelector(createAnnotations([[0, 0, -2]]));
  selector.updateSelection(CAMERA, 0);
  expect(selector.updateSelection(REVERSED_CAMERA, 499_999)).toHaveLength(1);
  expect(selector.updateSelection(REVERSED_CAMERA, 500_000)).toHaveLength(0);
});

test('searches again after the selection is cleared, although the clock has restarted', () => {
  const selector = new LabelSelector(createAnnotations([[0, 0, -2]]));
  selector.updateSelection(CAMERA, 60e6);
  selector.clearSelection();
  expect(selector.updateSelection(CAMERA, 0)).toHaveLength(1);
});

test('discards a running search when the selection is cleared', () => {
  const selector = new LabelSelector(createAnnotations(TOWER_POINTS));
  selector.updateSelection(CAMERA, 0);
  selector.clearSelection();
  const [nearest] = selectForOneInterval(selector, REVERSED_CAMERA);
  expect(nearest.position.z).toBeGreaterThan(0);
});
