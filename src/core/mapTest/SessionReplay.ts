import {
  computeDeviation,
  computeMapFromWorld,
  isDrift,
  type Deviation,
} from '../localization/drift';
import type { LocalizationAttempt } from '../localization/MapLocalizer';
import type { FrameRow } from '../recording/frameRows';
import type { SessionWriter } from '../sessions/SessionWriter';
import { TimeSlice } from '../TimeSlice';
import { isTracked } from '../tracking/frameTracking';
import {
  INITIAL_LOCALIZATION_STATUS,
  reduceLocalizationStatus,
  type LocalizationStatusEvent,
} from '../verify/localizationStatus';
import type { QueryFrame } from './RecordingInput';

const FRAMES_PER_TIME_CHECK = 100;

/** Writes a recording's frames and the results of its images as a session, with Verify's states. */
export class SessionReplay {
  private readonly timeSlice = new TimeSlice();
  private status = INITIAL_LOCALIZATION_STATUS;
  private frameIndex = 0;
  private segmentIndex = 0;

  constructor(
    private readonly writer: SessionWriter,
    private readonly frames: FrameRow[],
  ) {}

  /** Includes the frame at `timestampUs`. */
  async addFramesUntil(timestampUs: number): Promise<void> {
    const { frames } = this;
    while (this.frameIndex < frames.length && frames[this.frameIndex].timestampUs <= timestampUs) {
      this.addFrame(frames[this.frameIndex++]);
      if (this.frameIndex % FRAMES_PER_TIME_CHECK === 0) await this.timeSlice.yieldIfExpired();
    }
  }

  /** The result takes effect at its query frame, so that latency does not affect a comparison. */
  addAttempt(attempt: LocalizationAttempt, queryFrame: QueryFrame): void {
    const { mapFromCamera } = attempt;
    let deviation: Deviation | null = null;
    if (mapFromCamera) {
      const fix = { worldFromCamera: queryFrame.worldFromCamera, mapFromCamera };
      const receivedAtMs = queryFrame.timestampUs / 1000;
      deviation = this.status.fix && computeDeviation(this.status.fix.mapFromWorld, fix);
      this.dispatchEvent({
        type: 'fix_received',
        fix: { mapFromWorld: computeMapFromWorld(fix), receivedAtMs },
        isDrift: deviation !== null && isDrift(deviation),
      });
    } else {
      this.dispatchEvent({ type: 'request_failed' });
    }
    this.writer.addFrame(queryFrame, this.status.state);
    this.writer.addRequest(attempt, queryFrame, deviation);
  }

  private addFrame(frame: FrameRow): void {
    const startsSegment = frame.segmentIndex !== this.segmentIndex;
    // If a tracking loss or a jump started the segment instead, this omits one frame interval.
    if (startsSegment) this.writer.addPause();
    if (startsSegment || !isTracked(frame)) this.dispatchEvent({ type: 'tracking_interrupted' });
    this.segmentIndex = frame.segmentIndex;
    this.writer.addFrame(frame, this.status.state);
  }

  private dispatchEvent(event: LocalizationStatusEvent): void {
    this.status = reduceLocalizationStatus(this.status, event);
  }
}
