import { computeAngleDeg, computeDistanceM, type Pose } from '../geometry/pose';
import type { ArFrame } from '../tracking/ArDevice';
import { getNormalPose } from '../tracking/frameTracking';
import type { MotionWindow } from './MotionWindow';

const SPACING_M = 0.25;
const SPACING_DEG = 10;
const MIN_INTERVAL_US = Math.floor(1e6 / 3);
/** The wait for a sharp frame ends at this multiple of both the spacing and the interval. */
const MAX_DELAY_RATIO = 1.4;
/** At this multiple of the spacing any frame is accepted, because a gap is worse than blur. */
const MAX_SPACING_RATIO = 1.8;
/** A sharp frame has at most this multiple of the recent mean blur. Each rejection costs a JPEG. */
const MAX_BLUR_RATIO = 1.2;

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
    const pose = getNormalPose(frame);
    if (!pose) return false;
    return this.computeIntervalRatio(frame) >= 1 && this.computeSpacingRatio(pose) >= 1;
  }

  /** Whether the image of `frame` is a keyframe. If so, later spacing is measured from it. */
  acceptKeyframe(frame: ArFrame): boolean {
    const { timestampUs, worldFromCamera: pose } = frame;
    const blurDeg = this.motion.getBlurDeg(timestampUs);
    if (!pose || blurDeg === null || !this.isKeyframeDue(frame)) return false;
    const isSharp = blurDeg <= MAX_BLUR_RATIO * this.motion.computeMeanBlurDeg();
    const spacingRatio = this.computeSpacingRatio(pose);
    const delayRatio = Math.min(spacingRatio, this.computeIntervalRatio(frame));
    if (!isSharp && delayRatio < MAX_DELAY_RATIO && spacingRatio < MAX_SPACING_RATIO) return false;
    this.lastKeyframe = { timestampUs, pose };
    return true;
  }

  private computeIntervalRatio({ timestampUs }: ArFrame): number {
    return (timestampUs - (this.lastKeyframe?.timestampUs ?? -Infinity)) / MIN_INTERVAL_US;
  }

  private computeSpacingRatio(pose: Pose): number {
    if (!this.lastKeyframe) return Infinity;
    return Math.max(
      computeDistanceM(this.lastKeyframe.pose, pose) / SPACING_M,
      computeAngleDeg(this.lastKeyframe.pose, pose) / SPACING_DEG,
    );
  }
}
