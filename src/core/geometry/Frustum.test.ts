import fc from 'fast-check';

import { pointInBoxArbitrary, poseArbitrary } from '../../../test/support/geometry/arbitraries';
import { Frustum } from './Frustum';
import { IDENTITY_POSE } from './pose';
import { createPinholeCamera } from './projection';

const INTRINSICS = { width: 1920, height: 1440, fx: 1500, fy: 1500, cx: 950, cy: 710 };

test.each([
  ['left of', [-8, 0, -10]],
  ['right of', [8.2, 0, -10]],
  ['above', [0, 6.3, -10]],
  ['below', [0, -6.4, -10]],
  ['behind', [0, 0, 1.1]],
])('excludes a cube that is entirely %s the view', (_side, [x, y, z]) => {
  const frustum = new Frustum(createPinholeCamera(IDENTITY_POSE, INTRINSICS));
  const cube = { min: { x: x - 1, y: y - 1, z: z - 1 }, max: { x: x + 1, y: y + 1, z: z + 1 } };
  expect(frustum.intersectsBox(cube)).toBe(false);
});

test('intersects every box that contains a point in view', () => {
  fc.assert(
    fc.property(poseArbitrary, pointInBoxArbitrary, (worldFromCamera, { point, box }) => {
      const frustum = new Frustum(createPinholeCamera(worldFromCamera, INTRINSICS));
      fc.pre(frustum.intersectsBox({ min: point, max: point }));
      expect(frustum.intersectsBox(box)).toBe(true);
    }),
  );
});
