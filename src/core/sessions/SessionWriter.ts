import { v4 as createUuid } from 'uuid';

import type { Deviation } from '../localization/drift';
import type { LocalizationAttempt } from '../localization/MapLocalizer';
import type { MapTarget } from '../profiles/Profile';
import { clearDeletionFlag } from '../settings/deletionFlag';
import type { Toolkit } from '../Toolkit';
import type { ArFrame } from '../tracking/ArDevice';
import { getTrackingState } from '../tracking/trackingState';
import { LocalizedTimeCounter } from './LocalizedTimeCounter';
import { PathSampler } from './PathSampler';
import { deleteEmptySessions, insertSession } from './sessionStorage';
import { SessionWriteQueue } from './SessionWriteQueue';
import {
  CHECKPOINT_TIMEOUT_MS,
  type Checkpoint,
  type LocalizationRequest,
  type LocalizationState,
  type SessionEndReason,
  type SessionProgress,
} from './VerifySession';

/** The most camera time whose path a crash can lose. Requests are committed at once. */
const COMMIT_INTERVAL_MS = 5_000;

const INITIAL_PROGRESS: SessionProgress = {
  endedAt: null,
  endReason: null,
  trackingState: 'not_tracking',
  localizationState: 'idle',
  durationMs: 0,
  localizedDurationMs: 0,
  localizedCount: 0,
  notFoundCount: 0,
  errorCount: 0,
};

const COUNT_FIELD_BY_RESULT = {
  localized: 'localizedCount',
  not_found: 'notFoundCount',
  error: 'errorCount',
} as const;

type Dependencies = Pick<Toolkit, 'database' | 'logger' | 'appInfo' | 'deviceInfo' | 'isSimulated'>;

interface SessionOptions {
  target: MapTarget;
  /** The recording that supplies the frames, if the camera does not. */
  source?: {
    itemId: string;
    itemName: string;
    device: { model: string; os: string };
    isSimulated: boolean;
  };
}

/** Stores a session while it runs, so that a crash loses no evidence. */
export class SessionWriter {
  private readonly queue: SessionWriteQueue;
  private readonly progress = { ...INITIAL_PROGRESS };
  private readonly localizedTime = new LocalizedTimeCounter();
  private runIndex = 0;
  private pathSampler = new PathSampler(0);
  /** Null until the first frame of a run, and during a pause. */
  private lastTimestampUs: number | null = null;
  private lastCommitElapsedMs = 0;
  private lastNotFoundElapsedMs = -Infinity;

  private constructor(
    private readonly dependencies: Dependencies,
    readonly sessionId: string,
  ) {
    this.queue = new SessionWriteQueue(dependencies.database, sessionId, this.progress);
  }

  static async create(dependencies: Dependencies, options: SessionOptions): Promise<SessionWriter> {
    const { target, source } = options;
    const id = createUuid();
    const device = source?.device ?? dependencies.deviceInfo;
    // Reports are shared, and the query of a self-hosted endpoint can hold an access key.
    const [endpoint] = target.profile.endpoint.split(/[?#]/);
    await deleteEmptySessions(dependencies);
    await clearDeletionFlag(dependencies.database);
    await insertSession(dependencies, {
      id,
      profileId: target.profile.id,
      mapRefId: target.map.id,
      provider: target.profile.provider,
      endpoint,
      mapId: target.map.mapId,
      mapName: target.map.displayName,
      deviceModel: device.model,
      deviceOs: device.os,
      appVersion: dependencies.appInfo.version,
      isSimulated: dependencies.isSimulated || (source?.isSimulated ?? false),
      sourceItemId: source?.itemId ?? null,
      sourceItemName: source?.itemName ?? null,
      startedAt: new Date().toISOString(),
      ...INITIAL_PROGRESS,
    });
    return new SessionWriter(dependencies, id);
  }

  /** `localizationState` counts from this frame to the next. */
  addFrame(frame: ArFrame, localizationState: LocalizationState): void {
    const { progress } = this;
    const intervalMs = this.computeTimeSinceLastFrameMs(frame);
    if (progress.localizationState === 'localized') {
      this.localizedTime.addLocalizedInterval(progress.durationMs, intervalMs);
      progress.localizedDurationMs = this.localizedTime.totalMs;
    }
    progress.durationMs += intervalMs;
    progress.localizationState = localizationState;
    progress.trackingState = getTrackingState(frame.trackingStatus);
    this.lastTimestampUs = frame.timestampUs;

    const pathPoint = this.pathSampler.sampleFrame(frame);
    if (pathPoint) this.queue.addEntry({ type: 'path_point', value: pathPoint });
    if (progress.durationMs - this.lastCommitElapsedMs >= COMMIT_INTERVAL_MS) this.startCommit();
  }

  /** `queryFrame` must belong to the current run. */
  addRequest(
    attempt: LocalizationAttempt,
    queryFrame: ArFrame,
    deviation: Deviation | null,
  ): LocalizationRequest {
    const elapsedMs = this.progress.durationMs + this.computeTimeSinceLastFrameMs(queryFrame);
    const request: LocalizationRequest = {
      id: createUuid(),
      sessionId: this.sessionId,
      runIndex: this.runIndex,
      elapsedMs: Math.max(0, Math.round(elapsedMs)),
      frameTimestampUs: queryFrame.timestampUs,
      sentAt: attempt.sentAt,
      latencyMs: attempt.latencyMs,
      result: attempt.result,
      errorCode: attempt.errorCode,
      worldFromCamera: queryFrame.worldFromCamera,
      mapFromCamera: attempt.mapFromCamera,
      deviation,
    };
    if (request.result === 'not_found') this.lastNotFoundElapsedMs = request.elapsedMs;
    this.progress[COUNT_FIELD_BY_RESULT[request.result]]++;
    this.localizedTime.addRequest(request);
    this.progress.localizedDurationMs = this.localizedTime.totalMs;
    this.queue.addEntry({ type: 'request', value: request });
    this.startCommit();
    return request;
  }

  /** Call it when the measurement ends. `timeToFixMs` is null after `CHECKPOINT_TIMEOUT_MS`. */
  addCheckpoint(
    measurement: Pick<Checkpoint, 'name' | 'worldFromCamera' | 'timeToFixMs'>,
  ): Checkpoint {
    const { name, worldFromCamera, timeToFixMs } = measurement;
    const measuredMs = timeToFixMs ?? CHECKPOINT_TIMEOUT_MS;
    const elapsedMs = Math.max(0, Math.round(this.progress.durationMs - measuredMs));
    const resultWithoutFix = this.lastNotFoundElapsedMs >= elapsedMs ? 'failed' : 'inconclusive';
    const checkpoint: Checkpoint = {
      name,
      runIndex: this.runIndex,
      elapsedMs,
      worldFromCamera,
      timeToFixMs,
      result: timeToFixMs === null ? resultWithoutFix : 'passed',
    };
    this.queue.addEntry({ type: 'checkpoint', value: checkpoint });
    this.startCommit();
    return checkpoint;
  }

  /** The time until the next frame is not counted, and no line joins that frame to the path. */
  addPause(): void {
    this.lastTimestampUs = null;
    this.pathSampler.addPause();
  }

  /** The world frame and the frame clock start again with the next frame. */
  addCameraStop(): void {
    if (this.lastTimestampUs === null) return;
    this.lastTimestampUs = null;
    this.runIndex++;
    this.pathSampler = new PathSampler(this.runIndex);
  }

  /** Rejects if the session could not be stored completely. It can then be called again. */
  finish(endReason: SessionEndReason = 'completed'): Promise<void> {
    this.progress.endedAt ??= new Date().toISOString();
    this.progress.endReason ??= endReason;
    return this.queue.commitEntries();
  }

  /** Negative for an earlier frame. */
  private computeTimeSinceLastFrameMs({ timestampUs }: ArFrame): number {
    return (timestampUs - (this.lastTimestampUs ?? timestampUs)) / 1000;
  }

  private startCommit(): void {
    const { sessionId } = this;
    this.lastCommitElapsedMs = this.progress.durationMs;
    this.queue.commitEntries().catch((error: unknown) => {
      this.dependencies.logger.logError('session_write_failed', error, { sessionId });
    });
  }
}
