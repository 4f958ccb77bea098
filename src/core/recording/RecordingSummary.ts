import { computeUprightRotationDeg, type ImageRotationDeg } from '../geometry/imageRotation';
import type { ImuBatch } from '../tracking/ArDevice';
import type { ArchiveExtension } from './ArchiveExtension';
import type { FrameRow } from './frameRows';
import { IMU_SENSORS } from './imuRows';
import type { RecordingHeader } from './manifest';
import { computeUnpausedDurationUs, GapDetector, type Pause, type StreamGap } from './streamGaps';

/**
 * Derives the manifest's figures from the streams and passes the streams on to the extension.
 * Recording and recovery both feed it, in the order that `ArchiveExtension` describes.
 */
export class RecordingSummary {
  frameCount = 0;
  imageCount = 0;
  /** The frames that should have an image and have none so far. */
  missingImageCount = 0;
  lastFrameUs = 0;
  /** The rotation that makes the first image upright. */
  firstImageRotationDeg: ImageRotationDeg | null = null;

  private readonly pauses: Pause[] = [];
  private readonly gapDetectors: Record<StreamGap['stream'], GapDetector>;
  private readonly imagesExpectedFromUs: number;

  constructor(
    readonly header: RecordingHeader,
    readonly extension?: ArchiveExtension,
  ) {
    this.imagesExpectedFromUs = header.imagesExpectedFromUs ?? Infinity;
    this.gapDetectors = {
      frames: new GapDetector('frames', this.pauses),
      images: new GapDetector('images', this.pauses, this.imagesExpectedFromUs),
      accelerometer: new GapDetector('accelerometer', this.pauses),
      gyroscope: new GapDetector('gyroscope', this.pauses),
    };
  }

  addFrame(row: FrameRow): void {
    this.frameCount++;
    this.lastFrameUs = row.timestampUs;
    if (row.timestampUs >= this.imagesExpectedFromUs) this.missingImageCount++;
    this.gapDetectors.frames.addTimestamp(row.timestampUs);
    this.extension?.addFrame(row);
  }

  addImage(row: FrameRow): void {
    this.imageCount++;
    this.firstImageRotationDeg ??= computeUprightRotationDeg(
      row.worldFromCamera,
      this.header.camera.imageRotationDeg,
    );
    if (row.timestampUs >= this.imagesExpectedFromUs) {
      this.missingImageCount--;
      this.gapDetectors.images.addTimestamp(row.timestampUs);
    }
    this.extension?.addImage(row);
  }

  addImuSamples(batch: ImuBatch): void {
    for (const sensor of IMU_SENSORS) {
      const gapDetector = this.gapDetectors[sensor];
      for (const sample of batch[sensor]) gapDetector.addTimestamp(sample.timestampUs);
    }
    this.extension?.addImuSamples(batch);
  }

  /** Call before `addFrame` of the first frame after a pause. */
  addResume(timestampUs: number): void {
    this.pauses.push({ startUs: this.lastFrameUs, endUs: timestampUs });
  }

  /** Excludes paused time. */
  getDurationS(): number {
    return computeUnpausedDurationUs(0, this.lastFrameUs, this.pauses) / 1e6;
  }

  listStreamGaps(): StreamGap[] {
    return Object.values(this.gapDetectors)
      .flatMap((detector) => detector.listGaps(this.lastFrameUs))
      .sort((first, second) => first.startUs - second.startUs);
  }
}
