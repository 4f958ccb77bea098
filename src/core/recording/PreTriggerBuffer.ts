import { createNanoEvents } from 'nanoevents';

import type { Unsubscribe } from '../subscription';
import type { ArFrame, CapturedImage, ImuBatch } from '../tracking/ArDevice';
import type { ArSession } from '../tracking/ArSession';
import type { RecordingEvent } from './events';
import { RECORDING_JPEG_QUALITY } from './limits';
import type { QueryImage, RecordingWriter } from './RecordingWriter';

const MAX_AGE_US = 30e6;
const MAX_SIZE_BYTES = 30e6;
const IMAGE_INTERVAL_US = 500_000;
/** An estimate of the memory of one frame, event or IMU sample. */
const RECORD_SIZE_BYTES = 128;

interface BufferedInput {
  /** The timestamp of the latest frame when the input arrived. */
  arrivalUs: number;
  sizeBytes: number;
  write(writer: RecordingWriter): unknown;
}

/** The last 30 s or 30 MB of an AR session, so that a recording can start before the fault. */
export class PreTriggerBuffer {
  /** A frame serves one `captureImage` call, so a running recording needs these images too. */
  readonly events = createNanoEvents<{ image(image: CapturedImage): void }>();

  private inputs: BufferedInput[] = [];
  private sizeBytes = 0;
  private nextImageUs = 0;
  private isCapturingImage = false;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly arSession: ArSession) {}

  start(): void {
    this.stop();
    const { events } = this.arSession;
    this.subscriptions = [
      events.on('frame', (frame) => this.addFrame(frame)),
      events.on('imuSamples', (batch) => this.addImuSamples(batch)),
      events.on('stop', () => this.clear()),
    ];
  }

  stop(): void {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.clear();
  }

  addEvent(event: RecordingEvent): void {
    this.addInput(RECORD_SIZE_BYTES, (writer) => writer.addEvent(event));
  }

  addQueryImage(image: QueryImage): void {
    this.addInput(image.bytes.length, (writer) => writer.addQueryImage(image));
  }

  /** Passes the content to `writer` in its order of arrival, and keeps it. */
  writeContent(writer: RecordingWriter): void {
    for (const input of this.inputs) input.write(writer);
  }

  private addFrame(frame: ArFrame): void {
    this.addInput(RECORD_SIZE_BYTES, (writer) => writer.addFrame(frame));
    if (this.isCapturingImage || frame.timestampUs < this.nextImageUs) return;
    this.nextImageUs = (Math.floor(frame.timestampUs / IMAGE_INTERVAL_US) + 1) * IMAGE_INTERVAL_US;
    void this.captureImage();
  }

  private addImuSamples(batch: ImuBatch): void {
    const sampleCount = batch.accelerometer.length + batch.gyroscope.length;
    this.addInput(sampleCount * RECORD_SIZE_BYTES, (writer) => writer.addImuSamples(batch));
  }

  /** A rejected call leaves its frame without an image, like most frames of the buffer. */
  private async captureImage(): Promise<void> {
    const sessionState = this.arSession.state;
    this.isCapturingImage = true;
    const [result] = await Promise.allSettled([
      this.arSession.captureImage(RECORDING_JPEG_QUALITY),
    ]);
    this.isCapturingImage = false;
    if (result.status === 'rejected' || this.arSession.state !== sessionState) return;
    const image = result.value;
    this.addInput(image.jpegBytes.length, (writer) => writer.addImage(image));
    this.events.emit('image', image);
  }

  private addInput(sizeBytes: number, write: BufferedInput['write']): void {
    const arrivalUs = this.arSession.latestFrame?.timestampUs;
    if (arrivalUs === undefined || this.subscriptions.length === 0) return;
    this.inputs.push({ arrivalUs, sizeBytes, write });
    this.sizeBytes += sizeBytes;
    while (this.inputs.length > 0) {
      const oldest = this.inputs[0];
      if (this.sizeBytes <= MAX_SIZE_BYTES && arrivalUs - oldest.arrivalUs <= MAX_AGE_US) return;
      this.sizeBytes -= oldest.sizeBytes;
      this.inputs.shift();
    }
  }

  private clear(): void {
    this.inputs = [];
    this.sizeBytes = 0;
    this.nextImageUs = 0;
  }
}
