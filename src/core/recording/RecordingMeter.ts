import { computeReservedBytes, MAX_DURATION_S, MAX_PENDING_IMAGE_COUNT } from './limits';
import type { StopReason } from './manifest';
import type { RecordingFiles } from './RecordingFiles';
import type { RecordingWriter } from './RecordingWriter';

const RATE_SAMPLE_COUNT = 4;
/** Upper bounds of what the mapping entries of a capture take. */
const EXTENSION_BYTES_PER_FRAME = 100;
const EXTENSION_BYTES_PER_IMAGE = 1000;

export interface RecordingFigures {
  /** Excludes paused time. */
  durationS: number;
  sizeBytes: number;
  frameCount: number;
  imageCount: number;
  droppedImageCount: number;
  /** Measured over the last three seconds. */
  imagesPerSecond: number;
  /** Until storage stops the recording, at its average data rate. Null until that is known. */
  remainingMinutes: number | null;
}

/** Measures a running recording against the storage and duration limits. */
export class RecordingMeter {
  private freeBytes: number | null = null;
  private rateSamples: { timeMs: number; imageCount: number }[] = [];

  constructor(
    private readonly recordingFiles: RecordingFiles,
    private readonly writer: RecordingWriter,
  ) {
    this.sampleImageCount();
  }

  /** Call once a second. Returns the reason to stop if the recording has reached a limit. */
  checkLimits(freeBytes: number): StopReason | null {
    this.freeBytes = freeBytes;
    this.sampleImageCount();
    if (freeBytes <= this.getReservedBytes()) return 'low_storage';
    return this.getFigures().durationS >= MAX_DURATION_S ? 'duration_limit' : null;
  }

  getFigures(): RecordingFigures {
    const { summary } = this.writer;
    const durationS = summary?.getDurationS() ?? 0;
    const sizeBytes =
      this.recordingFiles.getStoredStreams().index.endOffset + this.getTrailerBytes();
    const awaitedImageCount = this.writer.countFramesAwaitingImage(MAX_PENDING_IMAGE_COUNT);
    return {
      durationS,
      sizeBytes,
      frameCount: summary?.frameCount ?? 0,
      imageCount: summary?.imageCount ?? 0,
      droppedImageCount: Math.max(0, (summary?.missingImageCount ?? 0) - awaitedImageCount),
      imagesPerSecond: this.computeImageRate(),
      remainingMinutes: this.computeRemainingMinutes(sizeBytes, durationS),
    };
  }

  private sampleImageCount(): void {
    const sample = { timeMs: Date.now(), imageCount: this.writer.summary?.imageCount ?? 0 };
    this.rateSamples = [...this.rateSamples, sample].slice(-RATE_SAMPLE_COUNT);
  }

  private computeImageRate(): number {
    const first = this.rateSamples[0];
    const last = this.rateSamples[this.rateSamples.length - 1];
    const intervalS = (last.timeMs - first.timeMs) / 1000;
    return intervalS > 0 ? (last.imageCount - first.imageCount) / intervalS : 0;
  }

  private computeRemainingMinutes(sizeBytes: number, durationS: number): number | null {
    if (this.freeBytes === null || sizeBytes === 0 || durationS === 0) return null;
    const bytesPerMinute = (sizeBytes / durationS) * 60;
    return Math.floor(Math.max(0, this.freeBytes - this.getReservedBytes()) / bytesPerMinute);
  }

  /** The journals and the central directory, which finalization appends to the archive. */
  private getTrailerBytes(): number {
    const { index, journalSizesBytes } = this.recordingFiles.getStoredStreams();
    const { frames, accelerometer, gyroscope, events } = journalSizesBytes;
    return frames + accelerometer + gyroscope + events + index.directorySizeBytes;
  }

  private getReservedBytes(): number {
    const { summary } = this.writer;
    const extensionBytes = summary?.extension
      ? summary.frameCount * EXTENSION_BYTES_PER_FRAME +
        summary.imageCount * EXTENSION_BYTES_PER_IMAGE
      : 0;
    return computeReservedBytes(this.getTrailerBytes() + extensionBytes);
  }
}
