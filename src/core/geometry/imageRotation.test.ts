import fc from 'fast-check';

import { poseArbitrary } from '../../../test/support/geometry/arbitraries';
import { expectPosesClose } from '../../../test/support/geometry/expectGeometry';
import { computeUprightRotationDeg, rotateCameraPose, rotateIntrinsics } from './imageRotation';
import { resizeIntrinsics } from './intrinsics';
import { createPose, createRotation } from './pose';

const INTRINSICS = { width: 1920, height: 1440, fx: 1500, fy: 1490, cx: 950, cy: 710 };

test('rotates and halves the intrinsics of a sensor image', () => {
  const actual = resizeIntrinsics(rotateIntrinsics(INTRINSICS, 90), { width: 720, height: 960 });
  expect(actual).toEqual({ width: 720, height: 960, fx: 745, fy: 750, cx: 365, cy: 475 });
});

test.each([90, 180, 270])('rotations by %i° and 90° equal one by their sum', (rotationDeg) => {
  const actual = rotateIntrinsics(rotateIntrinsics(INTRINSICS, rotationDeg), 90);
  expect(actual).toEqual(rotateIntrinsics(INTRINSICS, (rotationDeg + 90) % 360));
});

test('a negative angle undoes the rotation of a camera pose', () => {
  fc.assert(
    fc.property(poseArbitrary, fc.constantFrom(0, 90, 180, 270), (pose, rotationDeg) => {
      expectPosesClose(rotateCameraPose(rotateCameraPose(pose, rotationDeg), -rotationDeg), pose);
    }),
  );
});

test.each([0, 90, 180, 270])('finds an upright rotation of %i° at any yaw and tilt', (expected) => {
  fc.assert(
    fc.property(fc.nat(359), fc.integer({ min: -44, max: 44 }), (yawDeg, tiltDeg) => {
      const worldFromUpright = createPose([0, 0, 0], createRotation([0, 1, 0], yawDeg));
      const worldFromCamera = rotateCameraPose(worldFromUpright, tiltDeg - expected);
      expect(computeUprightRotationDeg(worldFromCamera, 90)).toBe(expected);
    }),
  );
});

test('assumes portrait when the camera looks at the floor', () => {
  const worldFromCamera = createPose([0, 0, 0], createRotation([1, 0, 0], -88));
  expect(computeUprightRotationDeg(worldFromCamera, 90)).toBe(90);
});
