import fc from 'fast-check';

import { pointInBoxArbitrary, poseArbitrary } from '../../../test/support/geometry/arbitraries';
import { computeDistanceToBoxM } from './box';
import { computeDistanceM, IDENTITY_POSE } from './pose';

test('measures the distance to the nearest edge of a box', () => {
  const box = { min: { x: 3, y: -1, z: -9 }, max: { x: 7, y: 1, z: -4 } };
  expect(computeDistanceToBoxM(IDENTITY_POSE, box)).toBe(5);
});

test('a box is no farther than a point inside it', () => {
  fc.assert(
    fc.property(poseArbitrary, pointInBoxArbitrary, (pose, { point, box }) => {
      const pointDistanceM = computeDistanceM(pose, [point.x, point.y, point.z]);
      expect(computeDistanceToBoxM(pose, box)).toBeLessThanOrEqual(pointDistanceM);
    }),
  );
});
