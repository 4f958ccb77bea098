import { computeDistanceM } from '../geometry/pose';
import type { ArFrame } from './ArDevice';
import { getNormalPose, isTracked } from './frameTracking';

const MIN_DISCONTINUITY_STEP_M = 0.05;
const MIN_DISCONTINUITY_SPEED_M_PER_S = 5;

/** Whether the tracker moved the camera further between two consecutive frames than a person can. */
export function isDiscontinuity(previous: ArFrame, frame: ArFrame): boolean {
  const previousPose = getNormalPose(previous);
  const pose = getNormalPose(frame);
  if (!previousPose || !pose) return false;
  const stepM = computeDistanceM(previousPose, pose);
  const intervalS = (frame.timestampUs - previous.timestampUs) / 1e6;
  return stepM > MIN_DISCONTINUITY_STEP_M && stepM > MIN_DISCONTINUITY_SPEED_M_PER_S * intervalS;
}

/** Whether tracking stopped between two consecutive frames. */
export function isTrackingLoss(previous: ArFrame, frame: ArFrame): boolean {
  return isTracked(previous) && !isTracked(frame);
}

/** Numbers the runs of frames within which poses are continuous. */
export class SegmentCounter {
  private segmentIndex = 0;
  private previousFrame: ArFrame | null = null;
  private isTrackingLost = false;
  private wasPaused = false;

  /** Returns the segment index of `frame`. */
  addFrame(frame: ArFrame): number {
    const previous = this.previousFrame;
    if (previous) {
      const hasRecovered = this.isTrackingLost && isTracked(frame);
      if (this.wasPaused || hasRecovered || isDiscontinuity(previous, frame)) this.segmentIndex++;
      if (hasRecovered) this.isTrackingLost = false;
      if (isTrackingLoss(previous, frame)) this.isTrackingLost = true;
    }
    this.wasPaused = false;
    this.previousFrame = frame;
    return this.segmentIndex;
  }

  /** Makes the next frame start a segment. */
  addPause(): void {
    this.wasPaused = true;
  }
}
