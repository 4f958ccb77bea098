import { computeAngleDeg, computeDistanceM, type Pose } from '../../../src/core/geometry/pose';

export function expectNumbersClose(
  actual: readonly number[],
  expected: readonly number[],
  digits = 4,
) {
  expect(actual).toEqual(expected.map((value) => expect.closeTo(value, digits)));
}

/** Accepts either sign of the quaternion. */
export function expectPosesClose(actual: Pose, expected: Pose) {
  expect(computeDistanceM(actual, expected)).toBeLessThan(1e-4);
  expect(computeAngleDeg(actual, expected)).toBeLessThan(0.01);
}
