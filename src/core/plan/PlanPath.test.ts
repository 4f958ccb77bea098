import { createPortraitPose } from '../../../test/support/createWalk';
import { computePlanDistanceM } from './Plan';
import { PlanPath } from './PlanPath';

function createPaths(positionCount: number, getPosition, getSegmentIndex = (_: number) => 0) {
  const path = new PlanPath();
  for (let index = 0; index < positionCount; index++) {
    path.addPosition(createPortraitPose(getPosition(index)), getSegmentIndex(index));
  }
  return path.getPaths();
}

const getPositionOnLine = (index: number) => [index / 4, 0, 0];

test('a stationary camera adds one point', () => {
  expect(createPaths(100, () => [1, 5, 2])).toEqual([[[1, 2]]]);
});

test('each segment has its own path', () => {
  const paths = createPaths(6, getPositionOnLine, (index) => Math.floor(index / 2));
  expect(paths.map((path) => path.length)).toEqual([2, 2, 2]);
});

test.each([1, 3, 100, Infinity])('5 km in segments of %d points keeps at most 1,500', (length) => {
  const paths = createPaths(20_000, getPositionOnLine, (index) => Math.floor(index / length));
  expect(paths.flat().length).toBeLessThanOrEqual(1500);
});

test('a decimated path keeps its ends', () => {
  const [path] = createPaths(8001, getPositionOnLine);
  expect([path[0], path.at(-1)]).toEqual([
    [0, 0],
    [2000, 0],
  ]);
});

test('a decimated path of 2 km has a point every 4 m or less', () => {
  const [path] = createPaths(8001, getPositionOnLine);
  const stepsM = path.slice(1).map((point, index) => computePlanDistanceM(path[index], point));
  expect(Math.max(...stepsM)).toBeLessThanOrEqual(4);
});
