import { computeBackoffMs } from '../localization/backoff';
import { MapLocalizer, type LocalizationAttempt } from '../localization/MapLocalizer';
import { getMapTarget } from '../profiles/profileStorage';
import type { RecordingReader } from '../recording/RecordingReader';
import { SessionWriter } from '../sessions/SessionWriter';
import type { RequestResult, SessionEndReason } from '../sessions/VerifySession';
import type { Toolkit } from '../Toolkit';
import { processRecording, type QueryFrame, type RecordingInput } from './RecordingInput';
import { SessionReplay } from './SessionReplay';

/** By then every back-off step has been tried, and each further image would wait 30 s to fail. */
const MAX_CONSECUTIVE_ERROR_COUNT = 6;
const POLL_INTERVAL_MS = 100;
const NO_RESULTS = { localized: 0, not_found: 0, error: 0 };

export interface MapTestSnapshot {
  resultCounts: Record<RequestResult, number>;
  isOffline: boolean;
  /** The error of the last request, while the test backs off from it. */
  backoffMessage: string | null;
}

/** Sends a recording's images to a map, one at a time, and stores the results as a session. */
export class MapTest {
  private abortController = new AbortController();
  private resultCounts = NO_RESULTS;
  private backoffMessage: string | null = null;
  private isInBackground = false;
  /** Whether the app has entered the background since the last request was sent. */
  private wasRequestSuspended = false;

  constructor(
    private readonly toolkit: Toolkit,
    private readonly itemId: string,
  ) {}

  /** Resolves to the ID of the session, also if the test is canceled or stops early. */
  async run(mapRefId: string): Promise<string> {
    const { toolkit, itemId } = this;
    this.abortController = new AbortController();
    this.resultCounts = NO_RESULTS;
    this.setKeepAwake(true);
    this.isInBackground = false;
    const unsubscribe = toolkit.appLifecycle.addListener((state) => {
      this.isInBackground = state === 'background';
      if (this.isInBackground) this.wasRequestSuspended = true;
    });
    try {
      return await processRecording(toolkit, itemId, (input) => this.runSession(input, mapRefId));
    } finally {
      unsubscribe();
      this.setKeepAwake(false);
    }
  }

  cancel(): void {
    this.abortController.abort();
  }

  getSnapshot(): MapTestSnapshot {
    const { resultCounts, backoffMessage } = this;
    return { resultCounts, backoffMessage, isOffline: !this.toolkit.network.isOnline() };
  }

  private async runSession(input: RecordingInput, mapRefId: string): Promise<string> {
    const { toolkit } = this;
    const { device, simulated: isSimulated } = input.reader.manifest;
    const source = { itemId: input.item.id, itemName: input.item.name, device, isSimulated };
    const target = await getMapTarget(toolkit, mapRefId);
    const localizer = await MapLocalizer.create(toolkit, target);
    const writer = await SessionWriter.create(toolkit, { target, source });
    let endReason: SessionEndReason = 'internal_error';
    try {
      endReason = await this.sendImages(input, localizer, new SessionReplay(writer, input.frames));
    } finally {
      await writer.finish(endReason);
    }
    return writer.sessionId;
  }

  private async sendImages(
    { reader, queryFrames }: RecordingInput,
    localizer: MapLocalizer,
    replay: SessionReplay,
  ): Promise<SessionEndReason> {
    let consecutiveErrorCount = 0;
    let errorMessage: string | null = null;
    for (const frame of queryFrames) {
      if (consecutiveErrorCount === MAX_CONSECUTIVE_ERROR_COUNT) return 'repeated_errors';
      if (consecutiveErrorCount > 0) await this.waitForBackoff(consecutiveErrorCount, errorMessage);
      const attempt = await this.sendImage(reader, frame, localizer);
      const { result, errorCode } = attempt;
      if (errorCode === 'canceled') return 'canceled';

      await replay.addFramesUntil(frame.timestampUs);
      replay.addAttempt(attempt, frame);
      this.resultCounts = { ...this.resultCounts, [result]: this.resultCounts[result] + 1 };
      if (errorCode === 'unauthorized') return 'unauthorized';
      consecutiveErrorCount = result === 'error' ? consecutiveErrorCount + 1 : 0;
      errorMessage = attempt.errorMessage;
    }
    await replay.addFramesUntil(Infinity);
    return 'completed';
  }

  /**
   * Sends the image again if a lost connection failed its request, or if the app entered the
   * background, which fails a request or adds to its latency.
   */
  private async sendImage(
    reader: RecordingReader,
    frame: QueryFrame,
    localizer: MapLocalizer,
  ): Promise<LocalizationAttempt> {
    const { network } = this.toolkit;
    const { signal } = this.abortController;
    const { imageRotationDeg } = reader.manifest.camera;
    const jpegBytes = await reader.readImage(frame.timestampUs);
    if (!jpegBytes) throw new Error(`No image at timestampUs ${frame.timestampUs}`);
    while (true) {
      await this.waitUntil(() => network.isOnline() && !this.isInBackground);
      this.wasRequestSuspended = false;
      const attempt = await localizer.localizeImage({ frame, jpegBytes }, imageRotationDeg, signal);
      const hasLostConnection = attempt.result === 'error' && !network.isOnline();
      const wasInterrupted = hasLostConnection || this.wasRequestSuspended;
      if (!wasInterrupted || signal.aborted) return attempt;
    }
  }

  private async waitForBackoff(errorCount: number, errorMessage: string | null): Promise<void> {
    const endMs = performance.now() + computeBackoffMs(errorCount);
    this.backoffMessage = errorMessage;
    await this.waitUntil(() => performance.now() >= endMs);
    this.backoffMessage = null;
  }

  /** Also resolves on cancellation. */
  private async waitUntil(isReady: () => boolean): Promise<void> {
    while (!isReady() && !this.abortController.signal.aborted) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }

  private setKeepAwake(isEnabled: boolean): void {
    const { toolkit } = this;
    toolkit
      .setKeepAwake(isEnabled)
      .catch((error) => toolkit.logger.logError('keep_awake_failed', error));
  }
}
