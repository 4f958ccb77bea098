import { computeAngleDeg, computeDistanceM, type Pose } from '../geometry/pose';
import type { ArFrame } from '../tracking/ArDevice';
import type { MotionWindow } from './MotionWindow';

const SPACING_M = 0.25;
const SPACING_DEG = 10;
const MIN_INTERVAL_US = Math.floor(1e6 / 3);
/** At this multiple of the spacing any frame is accepted, because a gap is worse than blur. */
const MAX_SPACING_RATIO = 1.4;
/** Less than a pixel, so that steady motion does not delay a keyframe. */
const BLUR_TOLERANCE_DEG = 0.02;

/**
 * Decides which camera images a capture stores. The camera answers a request with a later frame,
 * so the decision is made on the frame that comes back.
 */
export class KeyframeSelector {
  private lastKeyframe: { timestampUs: number; pose: Pose } | null = null;

  /** The caller adds every frame to `motion` before it passes the frame to this class. */
  constructor(private readonly motion: MotionWindow) {}

  /** Whether to request an image after `frame`. */
  isKeyframeDue(frame: ArFrame): boolean {
    if (frame.trackingStatus !== 'normal' || !frame.worldFromCamera) return false;
    const intervalUs = frame.timestampUs - (this.lastKeyframe?.timestampUs ?? -Infinity);
    return intervalUs >= MIN_INTERVAL_US && this.computeSpacingRatio(frame.worldFromCamera) >= 1;
  }

  /** Whether the image of `frame` is a keyframe. If so, later spacing is measured from it. */
  acceptKeyframe(frame: ArFrame): boolean {
    const { timestampUs, worldFromCamera: pose } = frame;
    const blurDeg = this.motion.getBlurDeg(timestampUs);
    if (!pose || blurDeg === null || !this.isKeyframeDue(frame)) return false;
    const isSharp = blurDeg <= this.motion.computeMeanBlurDeg() + BLUR_TOLERANCE_DEG;
    if (!isSharp && this.computeSpacingRatio(pose) < MAX_SPACING_RATIO) return false;
    this.lastKeyframe = { timestampUs, pose };
    return true;
  }

  private computeSpacingRatio(pose: Pose): number {
    if (!this.lastKeyframe) return Infinity;
    return Math.max(
      computeDistanceM(this.lastKeyframe.pose, pose) / SPACING_M,
      computeAngleDeg(this.lastKeyframe.pose, pose) / SPACING_DEG,
    );
  }
}
