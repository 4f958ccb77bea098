import { Mutex } from 'async-mutex';
import { createNanoEvents } from 'nanoevents';

import { getErrorCode } from '../errors';
import type { Mesh } from '../geometry/mesh';
import type { Logger } from '../logging/Logger';
import type { AppLifecycle, AppLifecycleState } from './AppLifecycle';
import {
  AR_ERROR_CODES,
  type ArDevice,
  type ArErrorCode,
  type ArFrame,
  type CameraFormat,
  type CapturedImage,
  type ImuBatch,
  type SessionStop,
} from './ArDevice';
import { selectSessionOptions, type Resolution } from './cameraFormat';

/** Why the camera is not running although a tool is open. */
export type ArFailure = ArErrorCode | 'availability_unknown' | 'interrupted';

export type ArSessionState =
  | { status: 'stopped' }
  | { status: 'running'; format: CameraFormat }
  | { status: 'failed'; failure: ArFailure };

interface ArSessionEvents {
  frame(frame: ArFrame): void;
  imuSamples(batch: ImuBatch): void;
  /** The world frame, the clock and the meshes end here. A later frame belongs to new ones. */
  stop(reason: SessionStop['reason']): void;
  stateChange(state: ArSessionState): void;
}

/** Runs the camera while a tool is open and the app is in the foreground. */
export class ArSession {
  readonly events = createNanoEvents<ArSessionEvents>();
  state: ArSessionState = { status: 'stopped' };
  latestFrame: ArFrame | null = null;

  /** Null while no tool is open. */
  private resolution: Resolution | null = null;
  private isInBackground = false;
  private readonly deviceMutex = new Mutex();

  constructor(
    private readonly device: ArDevice,
    appLifecycle: AppLifecycle,
    private readonly logger: Logger,
  ) {
    device.addListener('onFrame', (frame) => this.handleFrame(frame));
    device.addListener('onImuSamples', (batch) => this.handleImuSamples(batch));
    device.addListener('onSessionStop', (stop) => this.handleDeviceStop(stop));
    appLifecycle.addListener((state) => this.handleAppLifecycle(state));
  }

  /** Asks for the camera permission if necessary. Never rejects: a failure becomes the state. */
  open(resolution: Resolution): Promise<void> {
    this.resolution = resolution;
    return this.start(async () => {
      const isUnsupported = (await this.device.checkAvailability()) === 'unsupported';
      const isGranted = (await this.device.getCameraPermission()) === 'granted';
      if (!isUnsupported && !isGranted) await this.device.requestCameraPermission();
    });
  }

  /** Releases the camera. A recording that is still running is saved as interrupted. */
  close(): Promise<void> {
    this.resolution = null;
    return this.stop('interruption');
  }

  retry(): Promise<void> {
    return this.start();
  }

  installArServices(): Promise<void> {
    return this.start(() => this.device.requestInstall());
  }

  captureImage(jpegQuality: number): Promise<CapturedImage> {
    return this.device.captureImage(jpegQuality);
  }

  /** A failure is logged, because a missing overlay must not stop a recording. */
  setMesh(meshId: string, mesh: Mesh): void {
    this.device.setMesh(meshId, mesh).catch((error) => this.logger.logError('mesh_failed', error));
  }

  removeMesh(meshId: string): void {
    this.device.removeMesh(meshId).catch((error) => this.logger.logError('mesh_failed', error));
  }

  private start(promptUser?: () => Promise<void>): Promise<void> {
    return this.deviceMutex.runExclusive(async () => {
      if (this.state.status === 'running' || !this.resolution) return;
      try {
        await promptUser?.();
        const failure = await this.findUnmetRequirement();
        if (failure) this.setState({ status: 'failed', failure });
        else await this.startDevice();
      } catch (error) {
        this.logger.logError('ar_start_failed', error);
        const errorCode = AR_ERROR_CODES.find((code) => code === getErrorCode(error));
        this.endRun('error', { status: 'failed', failure: errorCode ?? 'ERR_SESSION_FAILED' });
      }
    });
  }

  private async findUnmetRequirement(): Promise<ArFailure | null> {
    const availability = await this.device.checkAvailability();
    if (availability === 'unsupported') return 'ERR_AR_UNSUPPORTED';
    if (availability === 'install_required') return 'ERR_AR_INSTALL_REQUIRED';
    if (availability === 'unknown') return 'availability_unknown';
    return (await this.device.getCameraPermission()) === 'granted' ? null : 'ERR_CAMERA_PERMISSION';
  }

  private async startDevice(): Promise<void> {
    await this.device.stopSession();
    const formats = await this.device.listCameraFormats();
    // The tool may have closed, or the app left the foreground, during the earlier calls.
    if (!this.resolution || this.isInBackground) return;
    if (formats.length === 0) {
      this.setState({ status: 'failed', failure: 'ERR_CAMERA_FORMAT' });
      return;
    }
    const options = selectSessionOptions(formats, this.resolution);
    // The state changes first, because a frame can arrive before `startSession` resolves.
    this.setState({ status: 'running', format: formats[options.formatIndex] });
    await this.device.startSession(options);
  }

  private stop(reason: SessionStop['reason']): Promise<void> {
    this.endRun(reason, { status: 'stopped' });
    return this.deviceMutex
      .runExclusive(async () => {
        // A start that was waiting for a permission dialog may have completed in the meantime.
        if (this.state.status !== 'running') await this.device.stopSession();
      })
      .catch((error) => this.logger.logError('ar_stop_failed', error));
  }

  private endRun(reason: SessionStop['reason'], nextState: ArSessionState): void {
    const wasRunning = this.state.status === 'running';
    this.latestFrame = null;
    this.setState(nextState);
    if (wasRunning) this.events.emit('stop', reason);
  }

  private handleFrame(frame: ArFrame): void {
    if (this.state.status !== 'running') return;
    this.latestFrame = frame;
    this.events.emit('frame', frame);
  }

  private handleImuSamples(batch: ImuBatch): void {
    if (this.state.status === 'running') this.events.emit('imuSamples', batch);
  }

  private handleDeviceStop({ reason, errorCode }: SessionStop): void {
    if (this.state.status !== 'running') return;
    this.logger.logEvent('ar_session_stopped', { stopReason: reason, errorCode });
    this.endRun(reason, { status: 'failed', failure: errorCode ?? 'interrupted' });
  }

  private handleAppLifecycle(state: AppLifecycleState): void {
    if (state === 'inactive') return;
    this.isInBackground = state === 'background';
    if (!this.resolution) return;
    void (this.isInBackground ? this.stop('background') : this.start());
  }

  private setState(state: ArSessionState): void {
    this.state = state;
    this.events.emit('stateChange', state);
  }
}
