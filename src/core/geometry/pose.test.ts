import fc from 'fast-check';

import { pointArbitrary, poseArbitrary } from '../../../test/support/geometry/arbitraries';
import {
  expectNumbersClose,
  expectPosesClose,
} from '../../../test/support/geometry/expectGeometry';
import {
  composePoses,
  computeAngleDeg,
  computeDistanceM,
  computeViewDirection,
  createPose,
  createRotation,
  IDENTITY_POSE,
  invertPose,
  transformPoint,
} from './pose';

test('rotates a point before it translates it', () => {
  const pose = createPose([10, 0, 0], createRotation([0, 1, 0], 90));
  expectNumbersClose(transformPoint(pose, [1, 0, 0]), [10, 0, -1]);
});

test('a camera with a positive yaw looks to the left', () => {
  const worldFromCamera = createPose([0, 0, 0], createRotation([0, 1, 0], 90));
  expectNumbersClose(computeViewDirection(worldFromCamera), [-1, 0, 0]);
});

test('a pose composed with its inverse is the identity', () => {
  fc.assert(
    fc.property(poseArbitrary, (pose) => {
      expectPosesClose(composePoses(pose, invertPose(pose)), IDENTITY_POSE);
    }),
  );
});

test('a composition applies its second argument first', () => {
  fc.assert(
    fc.property(poseArbitrary, poseArbitrary, pointArbitrary, (cFromB, bFromA, pointInA) => {
      const expected = transformPoint(cFromB, transformPoint(bFromA, pointInA));
      expectNumbersClose(transformPoint(composePoses(cFromB, bFromA), pointInA), expected);
    }),
  );
});

test('a transform preserves distances', () => {
  fc.assert(
    fc.property(poseArbitrary, pointArbitrary, pointArbitrary, (pose, first, second) => {
      const distanceM = computeDistanceM(transformPoint(pose, first), transformPoint(pose, second));
      expect(distanceM).toBeCloseTo(computeDistanceM(first, second));
    }),
  );
});

test('the angle between two poses is that of their relative rotation', () => {
  fc.assert(
    fc.property(poseArbitrary, fc.integer({ min: -180, max: 180 }), (pose, angleDeg) => {
      const rotated = composePoses(
        pose,
        createPose([0, 0, 0], createRotation([1, 0, 0], angleDeg)),
      );
      expect(computeAngleDeg(pose, rotated)).toBeCloseTo(Math.abs(angleDeg));
    }),
  );
});

test('a quaternion and its negation have no angle between them', () => {
  expect(computeAngleDeg(IDENTITY_POSE, [0, 0, 0, 0, 0, 0, -1])).toBe(0);
});
