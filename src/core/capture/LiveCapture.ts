import { getErrorCode } from '../errors';
import type { Recorder } from '../recording/Recorder';
import type { Toolkit } from '../Toolkit';
import type { ArFrame } from '../tracking/ArDevice';
import { CaptureExtension } from './CaptureExtension';
import { CaptureOverlay } from './CaptureOverlay';
import type { Finding } from './Finding';
import { HintSelector } from './HintSelector';
import { KeyframeSelector } from './KeyframeSelector';
import { MotionWindow } from './MotionWindow';

/** Keyframes are few, and compression artifacts cost feature matches. */
const KEYFRAME_JPEG_QUALITY = 0.9;

/** The per-frame work of one capture: hints, keyframes and the overlay. */
export class LiveCapture {
  readonly extension = new CaptureExtension();
  readonly hints = new HintSelector(() => this.playHaptic());
  readonly overlay: CaptureOverlay;
  /** The findings at the time of the pause. Null unless the capture is paused. */
  pauseFindings: Finding[] | null = null;

  private readonly motion = new MotionWindow();
  private readonly keyframes = new KeyframeSelector(this.motion);
  private isImagePending = false;

  constructor(
    private readonly toolkit: Pick<Toolkit, 'arSession' | 'logger' | 'playWarningHaptic'>,
    private readonly recorder: Recorder,
  ) {
    this.overlay = new CaptureOverlay(toolkit.arSession);
    this.extension.events.on('keyframeStored', (row) => this.overlay.addFrustum(row));
  }

  addFrame(frame: ArFrame): void {
    if (!this.pauseFindings) {
      this.motion.addFrame(frame);
      this.overlay.extendTrajectory(this.motion.getLatestPose());
      if (!this.isImagePending && this.keyframes.isKeyframeDue(frame)) void this.requestKeyframe();
    }
    this.hints.addFrame(frame, this.motion.summarizeMotion());
  }

  pause(): void {
    this.pauseFindings = this.extension.computeStats().findings;
    this.motion.clear();
    this.overlay.extendTrajectory(null);
  }

  resume(): void {
    this.pauseFindings = null;
  }

  private async requestKeyframe(): Promise<void> {
    this.isImagePending = true;
    try {
      const image = await this.toolkit.arSession.captureImage(KEYFRAME_JPEG_QUALITY);
      if (this.keyframes.acceptKeyframe(image.frame)) this.recorder.addImage(image);
    } catch (error) {
      // Stopping the camera rejects the pending request, which is not a failure.
      if (getErrorCode(error) !== 'ERR_SESSION_STOPPED') {
        this.toolkit.logger.logError('keyframe_failed', error);
      }
    } finally {
      this.isImagePending = false;
    }
  }

  private playHaptic(): void {
    const { toolkit } = this;
    toolkit.playWarningHaptic().catch((error) => toolkit.logger.logError('haptic_failed', error));
  }
}
