import { createNanoEvents } from 'nanoevents';
import { v4 as createUuid } from 'uuid';

import type { Annotation } from '../annotations/Annotation';
import { UserFacingError } from '../errors';
import type { Item } from '../library/Item';
import type { Toolkit } from '../Toolkit';
import type { CapturedImage, ThermalState } from '../tracking/ArDevice';
import { ActiveRecording, type RecordingOptions, type RecordingServices } from './ActiveRecording';
import type { RecordingEvent } from './events';
import { MIN_FREE_BYTES_TO_START } from './limits';
import type { StopReason } from './manifest';
import { RecordingFiles } from './RecordingFiles';
import type { RecordingFigures } from './RecordingMeter';
import type { QueryImage } from './RecordingWriter';

export interface RecorderSnapshot extends RecordingFigures {
  status: 'idle' | 'starting' | 'recording' | 'paused' | 'saving';
  thermalState: ThermalState;
}

type RecorderState =
  | { status: 'idle' }
  | { status: 'starting'; startup: Promise<void> }
  | { status: 'recording'; recording: ActiveRecording; itemId: string; unlockItem(): void }
  | { status: 'saving'; recording: ActiveRecording; result: Promise<Item | null> };

const EMPTY_FIGURES: RecordingFigures = {
  durationS: 0,
  sizeBytes: 0,
  frameCount: 0,
  imageCount: 0,
  droppedImageCount: 0,
  imagesPerSecond: 0,
  remainingMinutes: null,
};

/**
 * Records the AR session into library items, one at a time. It stops and saves by itself when the
 * session stops, a write fails, or the storage or duration limit is reached.
 *
 * The `add` methods take timestamps on the session's clock, and do nothing outside a recording.
 */
export class Recorder {
  /** Every stop, requested or not, ends in one of these. */
  readonly events = createNanoEvents<{ saved(item: Item): void; failed(error: Error): void }>();

  private state: RecorderState = { status: 'idle' };

  constructor(
    private readonly toolkit: RecordingServices & Pick<Toolkit, 'library' | 'computeCrc32'>,
  ) {}

  /** Starts nothing unless the recorder is idle. A failure leaves no item. */
  async start(options: RecordingOptions): Promise<void> {
    if (this.state.status === 'idle') {
      const startup = this.openRecording(options).catch((error) => {
        this.state = { status: 'idle' };
        throw error;
      });
      this.state = { status: 'starting', startup };
    }
    if (this.state.status === 'starting') await this.state.startup;
  }

  /** Never rejects. Resolves to null if nothing was saved; the `failed` event has the cause. */
  async stop(): Promise<Item | null> {
    if (this.state.status === 'starting') await Promise.allSettled([this.state.startup]);
    return this.stopRecording('user');
  }

  pause(): void {
    this.getActiveRecording()?.pause();
  }

  resume(): void {
    this.getActiveRecording()?.resume();
  }

  addImage(image: CapturedImage): void {
    void this.getActiveRecording()?.writer.addImage(image);
  }

  addQueryImage(image: QueryImage): void {
    this.getActiveRecording()?.writer.addQueryImage(image);
  }

  addEvent(event: RecordingEvent): void {
    this.getActiveRecording()?.writer.addEvent(event);
  }

  addAnnotation(annotation: Annotation): void {
    this.getActiveRecording()?.addAnnotation(annotation);
  }

  /** Resolves when the data received so far is in the files. Never waits for `captureImage`. */
  async waitForWrites(): Promise<void> {
    await this.getActiveRecording()?.flush();
  }

  getSnapshot(): RecorderSnapshot {
    const { state } = this;
    if (state.status === 'idle' || state.status === 'starting') {
      return { ...EMPTY_FIGURES, status: state.status, thermalState: 'unknown' };
    }
    const { meter, isPaused, thermalState } = state.recording;
    const status = state.status === 'recording' && isPaused ? 'paused' : state.status;
    return { ...meter.getFigures(), status, thermalState };
  }

  private getActiveRecording(): ActiveRecording | null {
    return this.state.status === 'recording' ? this.state.recording : null;
  }

  private async openRecording(options: RecordingOptions): Promise<void> {
    const { arSession, library, logger } = this.toolkit;
    await this.checkFreeStorage();
    const itemId = createUuid();
    const unlockItem = library.lockItem(itemId);
    try {
      const item = await library.createRecordingItem(itemId, options.type, options.sessionId);
      const recordingFiles = await RecordingFiles.create(this.toolkit, item, (error) => {
        logger.logError('recording_write_failed', error, { itemId });
        void this.stopRecording('error');
      });
      if (arSession.state.status !== 'running') {
        await recordingFiles.close();
        throw new UserFacingError('Nothing was recorded, because the camera isn’t running.');
      }
      const recording = new ActiveRecording(
        this.toolkit,
        { ...options, format: arSession.state.format },
        recordingFiles,
        (reason) => void this.stopRecording(reason),
      );
      this.state = { status: 'recording', recording, itemId, unlockItem };
      logger.logEvent('recording_started', { itemId, itemType: options.type });
    } catch (error) {
      unlockItem();
      // If this fails too, launch recovery deletes the item, which has no frame.
      await Promise.allSettled([library.deleteItems([itemId])]);
      throw error;
    }
  }

  private async checkFreeStorage(): Promise<void> {
    const freeBytes = await this.toolkit.files.getFreeBytes();
    if (freeBytes >= MIN_FREE_BYTES_TO_START) return;
    throw new UserFacingError(
      `Not enough storage. Recording needs ${MIN_FREE_BYTES_TO_START / 1e6} MB free, and this ` +
        `phone has ${Math.floor(freeBytes / 1e6)} MB. Export and delete items in the Library.`,
    );
  }

  private async stopRecording(reason: StopReason): Promise<Item | null> {
    const { state } = this;
    if (state.status === 'saving') return state.result;
    if (state.status !== 'recording') return null;
    const result = this.saveRecording(state.recording, state.itemId, reason)
      .finally(() => {
        state.unlockItem();
        this.state = { status: 'idle' };
      })
      .then(
        (item) => {
          this.events.emit('saved', item);
          return item;
        },
        (error: Error) => {
          this.events.emit('failed', error);
          return null;
        },
      );
    this.state = { status: 'saving', recording: state.recording, result };
    return result;
  }

  private async saveRecording(
    recording: ActiveRecording,
    itemId: string,
    reason: StopReason,
  ): Promise<Item> {
    const content = await recording.close();
    const stopReason = content ? reason : 'error';
    const item = await this.toolkit.library.saveRecording(itemId, stopReason, content);
    if (item) return item;
    throw new UserFacingError('Nothing was saved: the recording stopped before its first frame.');
  }
}
