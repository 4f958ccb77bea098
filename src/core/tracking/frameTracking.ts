import type { Pose } from '../geometry/pose';
import type { ArFrame } from './ArDevice';
import { getTrackingState } from './trackingState';

/** Whether tracking is normal or limited. */
export function isTracked(frame: ArFrame): boolean {
  return getTrackingState(frame.trackingStatus) !== 'not_tracking';
}

/** `worldFromCamera`, or null unless tracking is normal or limited. */
export function getTrackedPose(frame: ArFrame): Pose | null {
  return isTracked(frame) ? frame.worldFromCamera : null;
}

/** `worldFromCamera`, or null unless tracking is normal. */
export function getNormalPose(frame: ArFrame): Pose | null {
  return frame.trackingStatus === 'normal' ? frame.worldFromCamera : null;
}
