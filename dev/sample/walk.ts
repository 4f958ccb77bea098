import {
  composePoses,
  createPose,
  createRotation,
  DEGREES_PER_RADIAN,
  invertPose,
  rotateVector,
  type Pose,
  type Vector3,
} from '../../src/core/geometry/pose';
import type { TrackingStatus } from '../../src/core/tracking/trackingState';

export const WALK_DURATION_S = 36;

const TABLE_CENTER_M = { x: 1.8, z: -1.8 };
const STEPS_PER_SECOND = 1.5;
const FAST_TURN = { timeS: 24, angleDeg: 70, widthS: 0.4 };
const TRACKING_LOSS = { startS: 30, endS: 31 };
const MAX_TRACKED_ANGULAR_SPEED_RAD_PER_S = 2.2;
const GRAVITY_M_PER_S2 = 9.81;
const DIFFERENTIATION_STEP_S = 0.001;

/** One circle around the table, looking inward. The device frame is the phone's, in portrait. */
export function computeWorldFromDevice(timeS: number): Pose {
  const phaseRad = (2 * Math.PI * timeS) / WALK_DURATION_S;
  const stepRad = 2 * Math.PI * STEPS_PER_SECOND * timeS;
  const { x, z } = TABLE_CENTER_M;
  const position: Vector3 = [
    x - x * Math.cos(phaseRad) + z * Math.sin(phaseRad),
    0.008 * Math.sin(stepRad),
    z - z * Math.cos(phaseRad) - x * Math.sin(phaseRad),
  ];
  const turnDeg =
    FAST_TURN.angleDeg * Math.exp(-(((timeS - FAST_TURN.timeS) / FAST_TURN.widthS) ** 2));
  const yawDeg = -22 - phaseRad * DEGREES_PER_RADIAN + turnDeg;
  const pitchDeg = -11 + 2 * Math.sin(3 * phaseRad);
  return composePoses(
    createPose(position, createRotation([0, 1, 0], yawDeg)),
    createPose([0, 0, 0], createRotation([1, 0, 0], pitchDeg)),
  );
}

/** What an accelerometer reads, in device axes. */
export function computeSpecificForce(timeS: number): Vector3 {
  const [before, current, after] = [-1, 0, 1].map((step) =>
    computeWorldFromDevice(timeS + step * DIFFERENTIATION_STEP_S),
  );
  const [x, y, z] = [0, 1, 2].map(
    (axis) => (before[axis] - 2 * current[axis] + after[axis]) / DIFFERENTIATION_STEP_S ** 2,
  );
  return rotateVector(invertPose(current), [x, y + GRAVITY_M_PER_S2, z]);
}

/** What a gyroscope reads, in device axes. */
export function computeAngularVelocity(timeS: number): Vector3 {
  const currentFromNext = composePoses(
    invertPose(computeWorldFromDevice(timeS)),
    computeWorldFromDevice(timeS + DIFFERENTIATION_STEP_S),
  );
  // For a small angle, the vector part of a quaternion is half the rotation vector.
  const [x, y, z] = currentFromNext
    .slice(3, 6)
    .map((value) => (2 * value) / DIFFERENTIATION_STEP_S);
  return [x, y, z];
}

export function computeTrackingStatus(timeS: number): TrackingStatus {
  if (timeS >= TRACKING_LOSS.startS && timeS < TRACKING_LOSS.endS) return 'relocalizing';
  const angularSpeed = Math.hypot(...computeAngularVelocity(timeS));
  return angularSpeed > MAX_TRACKED_ANGULAR_SPEED_RAD_PER_S ? 'excessive_motion' : 'normal';
}
