import type { TrackingStatus } from '../../src/core/tracking/trackingState';
import { createPortraitPose, createWalk } from './createWalk';

const DURATION_S = 60;

function createWalkWithError(getErrorM: (timeS: number) => number) {
  return createWalk(DURATION_S, (timeS) => ({
    worldFromCamera: createPortraitPose([getErrorM(timeS), 0, -0.5 * timeS]),
  }));
}

/** The tracker's error along X grows from 0 at 4 s to `driftM` at 8 s. */
export function createDriftingWalk(driftM: number) {
  return createWalkWithError((timeS) => driftM * Math.min(1, Math.max(0, (timeS - 4) / 4)));
}

/** The tracker jumps by `jumpM` along X at `jumpTimeS`. */
export function createJumpingWalk(jumpTimeS: number, jumpM: number) {
  return createWalkWithError((timeS) => (timeS < jumpTimeS ? 0 : jumpM));
}

export function createWalkWithStatus(trackingStatus: TrackingStatus, startS: number, endS: number) {
  return createWalk(DURATION_S, (timeS) =>
    timeS >= startS && timeS < endS ? { trackingStatus } : undefined,
  );
}
