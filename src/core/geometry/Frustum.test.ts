import fc from 'fast-check';

import { pointArbitrary, poseArbitrary } from '../../../test/support/geometry/arbitraries';
import { Frustum } from './Frustum';
import { computeDistanceM, IDENTITY_POSE } from './pose';
import { createPinholeCamera } from './projection';

const INTRINSICS = { width: 1920, height: 1440, fx: 1500, fy: 1500, cx: 950, cy: 710 };
const FRUSTUM = new Frustum(createPinholeCamera(IDENTITY_POSE, INTRINSICS));

function convertToPoint([x, y, z]) {
  return { x, y, z };
}

test('measures the distance to the surface of a sphere', () => {
  expect(FRUSTUM.measureDistanceM({ x: 5, y: 0, z: -12 }, 3)).toBeCloseTo(10);
});

test.each([
  ['left of', { x: -8, y: 0, z: -10 }],
  ['right of', { x: 8, y: 0, z: -10 }],
  ['above', { x: 0, y: 6, z: -10 }],
  ['below', { x: 0, y: -6, z: -10 }],
  ['behind', { x: 0, y: 0, z: 1.1 }],
])('excludes a sphere that is entirely %s the view', (_side, center) => {
  expect(FRUSTUM.measureDistanceM(center, 1)).toBeNull();
});

test('includes every sphere that contains an included point', () => {
  fc.assert(
    fc.property(poseArbitrary, pointArbitrary, pointArbitrary, (worldFromCamera, point, center) => {
      const frustum = new Frustum(createPinholeCamera(worldFromCamera, INTRINSICS));
      fc.pre(frustum.measureDistanceM(convertToPoint(point), 0) !== null);
      const radiusM = computeDistanceM(center, point);
      expect(frustum.measureDistanceM(convertToPoint(center), radiusM)).not.toBeNull();
    }),
  );
});
