import { createNanoEvents } from 'nanoevents';

import type { Mesh } from '../../src/core/geometry/mesh';
import type { Unsubscribe } from '../../src/core/subscription';
import type {
  ArAvailability,
  ArDevice,
  ArDeviceEvents,
  ArFrame,
  CameraFormat,
  CameraPermission,
  CapturedImage,
  ImuBatch,
  ImuSample,
  SessionStop,
  ThermalState,
} from '../../src/core/tracking/ArDevice';
import type { ReplaySource } from './ReplaySource';

const FRAMES_PER_SECOND = 30;
const IMU_BATCH_INTERVAL_US = 100_000;

interface ReplayOptions {
  /** If false, frames are emitted only by calls to `emitNextFrame`. */
  isRealtime: boolean;
  isLooping: boolean;
}

interface ImageRequest {
  resolve(image: CapturedImage): void;
  reject(error: Error): void;
}

/** The position of one session in the source. */
interface ReplaySession {
  startedAtMs: number;
  frameIndex: number;
  /** The duration of the completed loops, which is added to the source's timestamps. */
  loopOffsetUs: number;
  sampleIndices: Record<keyof ImuBatch, number>;
  nextBatchUs: number;
  imageRequests: ImageRequest[];
  timer?: ReturnType<typeof setTimeout>;
}

/** An AR device that plays a recording. Tests set its public fields to simulate other phones. */
export class ReplayArDevice implements ArDevice {
  availability: ArAvailability = 'available';
  cameraPermission: CameraPermission = 'granted';
  thermalState: ThermalState = 'nominal';
  readonly meshes = new Map<string, Mesh>();
  /** The last emitted frame, with the timestamp that it has in the source. */
  sourceFrame: ArFrame | null = null;

  private readonly events = createNanoEvents<ArDeviceEvents>();
  private session: ReplaySession | null = null;

  constructor(
    readonly source: ReplaySource,
    private readonly options: ReplayOptions,
  ) {}

  get isRunning(): boolean {
    return this.session !== null;
  }

  get hasNextFrame(): boolean {
    return this.session !== null && this.session.frameIndex < this.source.frames.length;
  }

  async checkAvailability(): Promise<ArAvailability> {
    return this.availability;
  }

  async requestInstall(): Promise<void> {
    if (this.availability === 'install_required') this.availability = 'available';
  }

  async getCameraPermission(): Promise<CameraPermission> {
    return this.cameraPermission;
  }

  async requestCameraPermission(): Promise<boolean> {
    if (this.cameraPermission === 'undetermined') this.cameraPermission = 'granted';
    return this.cameraPermission === 'granted';
  }

  async listCameraFormats(): Promise<CameraFormat[]> {
    return [{ ...this.source.camera, framesPerSecond: FRAMES_PER_SECOND }];
  }

  async getThermalState(): Promise<ThermalState> {
    return this.thermalState;
  }

  async startSession(): Promise<void> {
    this.endSession();
    this.session = {
      startedAtMs: Date.now(),
      frameIndex: 0,
      loopOffsetUs: 0,
      sampleIndices: { accelerometer: 0, gyroscope: 0 },
      nextBatchUs: 0,
      imageRequests: [],
    };
    this.scheduleNextFrame(this.session);
  }

  async stopSession(): Promise<void> {
    this.endSession();
  }

  /** Stops the session as the operating system does, for example for a phone call. */
  interruptSession(stop: SessionStop): void {
    this.endSession();
    this.events.emit('onSessionStop', stop);
  }

  captureImage(): Promise<CapturedImage> {
    return new Promise((resolve, reject) => {
      if (this.session) this.session.imageRequests.push({ resolve, reject });
      else reject(createSessionStoppedError());
    });
  }

  async setMesh(meshId: string, mesh: Mesh): Promise<void> {
    this.meshes.set(meshId, mesh);
  }

  async removeMesh(meshId: string): Promise<void> {
    this.meshes.delete(meshId);
  }

  addListener<Name extends keyof ArDeviceEvents>(
    eventName: Name,
    listener: ArDeviceEvents[Name],
  ): Unsubscribe {
    return this.events.on(eventName, listener);
  }

  /** Emits one frame, the IMU samples that are due, and an image if one has been requested. */
  async emitNextFrame(): Promise<void> {
    const { session, source } = this;
    if (!session || !this.hasNextFrame) return;
    const sourceFrame = source.frames[session.frameIndex];
    const isImageRequested = session.imageRequests.length > 0;
    const jpegBytes = isImageRequested ? await source.readImage(sourceFrame.timestampUs) : null;
    if (session !== this.session) return;

    const frame = { ...sourceFrame, timestampUs: sourceFrame.timestampUs + session.loopOffsetUs };
    this.sourceFrame = sourceFrame;
    session.frameIndex++;
    this.events.emit('onFrame', frame);
    if (jpegBytes) session.imageRequests.shift()?.resolve({ frame, jpegBytes });

    const isLastFrame = session.frameIndex === source.frames.length;
    if (isLastFrame || frame.timestampUs >= session.nextBatchUs) {
      const endUs = isLastFrame && !this.options.isLooping ? Infinity : sourceFrame.timestampUs;
      session.nextBatchUs = frame.timestampUs + IMU_BATCH_INTERVAL_US;
      this.events.emit('onImuSamples', {
        accelerometer: this.takeSamples(session, 'accelerometer', endUs),
        gyroscope: this.takeSamples(session, 'gyroscope', endUs),
      });
    }
    if (isLastFrame && this.options.isLooping) {
      session.frameIndex = 0;
      session.loopOffsetUs = frame.timestampUs + Math.round(1e6 / FRAMES_PER_SECOND);
      session.sampleIndices = { accelerometer: 0, gyroscope: 0 };
    }
    this.scheduleNextFrame(session);
  }

  private takeSamples(session: ReplaySession, sensor: keyof ImuBatch, endUs: number): ImuSample[] {
    const samples = this.source[sensor];
    const startIndex = session.sampleIndices[sensor];
    let endIndex = startIndex;
    while (endIndex < samples.length && samples[endIndex].timestampUs <= endUs) endIndex++;
    session.sampleIndices[sensor] = endIndex;
    return samples
      .slice(startIndex, endIndex)
      .map((sample) => ({ ...sample, timestampUs: sample.timestampUs + session.loopOffsetUs }));
  }

  private scheduleNextFrame(session: ReplaySession): void {
    if (!this.options.isRealtime || session !== this.session || !this.hasNextFrame) return;
    const timestampUs = this.source.frames[session.frameIndex].timestampUs + session.loopOffsetUs;
    const delayMs = session.startedAtMs + Math.round(timestampUs / 1000) - Date.now();
    session.timer = setTimeout(() => void this.emitNextFrame(), Math.max(0, delayMs));
  }

  private endSession(): void {
    clearTimeout(this.session?.timer);
    this.session?.imageRequests.forEach((request) => request.reject(createSessionStoppedError()));
    this.session = null;
    this.sourceFrame = null;
    this.meshes.clear();
  }
}

function createSessionStoppedError(): Error {
  return Object.assign(new Error('The AR session is not running'), { code: 'ERR_SESSION_STOPPED' });
}
