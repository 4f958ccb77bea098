import { computeAngleDeg, computeDistanceM, DEGREES_PER_RADIAN, type Pose } from '../geometry/pose';
import type { ArFrame } from '../tracking/ArDevice';
import { getNormalPose } from '../tracking/frameTracking';
import { isDiscontinuity } from '../tracking/segments';

export const MOTION_WINDOW_US = 2_000_000;
/** A mean above this leaves few feature matches. Walking at 1 m/s and 1/60 s gives about 0.45°. */
export const MAX_MEAN_BLUR_DEG = 0.9;

const MIN_SUMMARY_DURATION_US = 1_500_000;
const ASSUMED_DEPTH_M = 3;
/** Short for indoor light, so that an unknown exposure reports only motion that is clearly fast. */
const ASSUMED_EXPOSURE_US = 8000;

interface MotionSample {
  frame: ArFrame;
  pose: Pose;
  /** Null for the first frame after an interruption, whose speed is unknown. */
  blurDeg: number | null;
}

export interface MotionSummary {
  /** Between the first and the last pose of the window, as are `rotationDeg` and `speedMPerS`. */
  translationM: number;
  rotationDeg: number;
  speedMPerS: number;
  meanBlurDeg: number;
  middlePose: Pose;
}

/**
 * The camera's motion during the last two seconds of uninterrupted normal tracking.
 * Blur is the angle that a scene point sweeps during the exposure, so it does not depend on the
 * resolution. In pixels it is `fx` times that angle in radians.
 */
export class MotionWindow {
  private samples: MotionSample[] = [];

  addFrame(frame: ArFrame): void {
    const pose = getNormalPose(frame);
    const previous = this.samples.at(-1);
    if (!pose || (previous && isDiscontinuity(previous.frame, frame))) {
      this.clear();
      return;
    }
    const blurDeg = previous ? predictBlurDeg(previous, frame, pose) : null;
    this.samples.push({ frame, pose, blurDeg });
    while (frame.timestampUs - this.samples[0].frame.timestampUs > MOTION_WINDOW_US) {
      this.samples.shift();
    }
  }

  clear(): void {
    this.samples = [];
  }

  /** Null if the last frame was not normal or was a discontinuity. */
  getLatestPose(): Pose | null {
    return this.samples.at(-1)?.pose ?? null;
  }

  /** Null if the frame is not in the window or its blur is unknown. */
  getBlurDeg(timestampUs: number): number | null {
    return this.samples.find((sample) => sample.frame.timestampUs === timestampUs)?.blurDeg ?? null;
  }

  computeMeanBlurDeg(): number {
    let totalDeg = 0;
    let count = 0;
    for (const { blurDeg } of this.samples) {
      if (blurDeg === null) continue;
      totalDeg += blurDeg;
      count++;
    }
    return count > 0 ? totalDeg / count : 0;
  }

  /** Null until the window is nearly full. */
  summarizeMotion(): MotionSummary | null {
    const { samples } = this;
    if (samples.length === 0) return null;
    const first = samples[0];
    const last = samples[samples.length - 1];
    const durationUs = last.frame.timestampUs - first.frame.timestampUs;
    if (durationUs < MIN_SUMMARY_DURATION_US) return null;
    const translationM = computeDistanceM(first.pose, last.pose);
    return {
      translationM,
      rotationDeg: computeAngleDeg(first.pose, last.pose),
      speedMPerS: translationM / (durationUs / 1e6),
      meanBlurDeg: this.computeMeanBlurDeg(),
      middlePose: samples[Math.floor(samples.length / 2)].pose,
    };
  }
}

function predictBlurDeg(previous: MotionSample, frame: ArFrame, pose: Pose): number {
  const parallaxRad = computeDistanceM(previous.pose, pose) / ASSUMED_DEPTH_M;
  const sweptDeg = computeAngleDeg(previous.pose, pose) + parallaxRad * DEGREES_PER_RADIAN;
  const intervalUs = frame.timestampUs - previous.frame.timestampUs;
  return (sweptDeg * (frame.exposureUs ?? ASSUMED_EXPOSURE_US)) / intervalUs;
}
