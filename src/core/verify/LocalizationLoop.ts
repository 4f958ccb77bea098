import type { ImageRotationDeg } from '../geometry/imageRotation';
import type { Pose } from '../geometry/pose';
import {
  computeDeviation,
  computeMapFromWorld,
  isDrift,
  type Deviation,
  type LocalizationFix,
} from '../localization/drift';
import type { LocalizationAttempt, MapLocalizer } from '../localization/MapLocalizer';
import type { Toolkit } from '../Toolkit';
import type { ArFrame, CapturedImage } from '../tracking/ArDevice';
import type { FrameClock } from './FrameClock';
import {
  INITIAL_LOCALIZATION_STATUS,
  reduceLocalizationStatus,
  type LocalizationStatusEvent,
} from './localizationStatus';
import { RequestScheduler } from './RequestScheduler';

/** High, because the image is encoded again after it has been rotated and resized. */
const QUERY_JPEG_QUALITY = 0.92;

type QueryFrame = ArFrame & { worldFromCamera: Pose };

export interface CompletedRequest {
  attempt: LocalizationAttempt;
  queryFrame: QueryFrame;
  /** From the previous fix's prediction. Null unless this is a fix that follows one. */
  deviation: Deviation | null;
}

interface LoopListener {
  /** A frame serves one `captureImage` call, so a running recording needs this image too. */
  onImageCaptured(image: CapturedImage): void;
  onRequestCompleted(request: CompletedRequest): void;
}

interface PendingRequest {
  abortController: AbortController;
  /** The request predates a tracking interruption or a discarded fix, so it cannot give a fix. */
  isStale: boolean;
  /** Null until the query image has been captured. */
  completion: Promise<void> | null;
}

/** Sends one localization request at a time and keeps the localization status. */
export class LocalizationLoop {
  status = INITIAL_LOCALIZATION_STATUS;

  private readonly scheduler = new RequestScheduler();
  private pendingRequest: PendingRequest | null = null;
  /** Outlasts `discardFix`, so that a false fix at a checkpoint is still found to be drift. */
  private lastMapFromWorld: Pose | null = null;

  constructor(
    private readonly toolkit: Pick<Toolkit, 'arSession' | 'network' | 'logger'>,
    private readonly localizer: MapLocalizer,
    private readonly clock: FrameClock,
    private readonly listener: LoopListener,
  ) {}

  get isServiceAvailable(): boolean {
    return this.toolkit.network.isOnline() && !this.status.areCredentialsRejected;
  }

  get hasStaleRequest(): boolean {
    return this.pendingRequest?.isStale ?? false;
  }

  /** Starts a request if one is due. */
  addFrame(frame: ArFrame): void {
    const camera = this.toolkit.arSession.state;
    if (camera.status !== 'running' || this.pendingRequest || !this.canQuery(frame)) return;
    if (!this.scheduler.isRequestDue(this.status.state, this.clock.nowMs)) return;
    void this.runRequest(camera.format.imageRotationDeg);
  }

  /** Call after a tracking loss or a discontinuity. */
  addTrackingInterruption(): void {
    this.invalidatePendingRequest();
    this.dispatchEvent({ type: 'tracking_interrupted' });
  }

  /** The next frame has a new world frame, in which no earlier fix is valid. */
  addCameraStop(): void {
    this.abortRequest();
    this.discardFix();
    this.lastMapFromWorld = null;
  }

  /** Only an image that is captured after this call can give the next fix. */
  discardFix(): void {
    this.invalidatePendingRequest();
    this.scheduler.skipDelay();
    this.dispatchEvent({ type: 'fix_discarded' });
  }

  /** The response is ignored. */
  abortRequest(): void {
    this.pendingRequest?.abortController.abort();
    this.pendingRequest = null;
  }

  async waitForRequest(): Promise<void> {
    await this.pendingRequest?.completion;
  }

  private canQuery(frame: ArFrame): frame is QueryFrame {
    const isTrackingNormal = frame.trackingStatus === 'normal' && frame.worldFromCamera !== null;
    return isTrackingNormal && this.isServiceAvailable;
  }

  private async runRequest(portraitRotationDeg: ImageRotationDeg): Promise<void> {
    const abortController = new AbortController();
    const { signal } = abortController;
    const request: PendingRequest = { abortController, isStale: false, completion: null };
    const startedAtMs = this.clock.nowMs;
    this.pendingRequest = request;
    try {
      // The image belongs to a later frame than the one that started the request.
      const { frame, jpegBytes } = await this.toolkit.arSession.captureImage(QUERY_JPEG_QUALITY);
      if (signal.aborted) return;
      this.listener.onImageCaptured({ frame, jpegBytes });
      if (request.isStale || !this.canQuery(frame)) return;
      this.scheduler.addRequest(startedAtMs);
      this.dispatchEvent({ type: 'request_sent' });
      request.completion = this.localizer
        .localizeImage({ frame, jpegBytes }, portraitRotationDeg, signal)
        .then((attempt) => {
          if (!signal.aborted) this.handleResponse(attempt, frame, request.isStale);
        });
      await request.completion;
    } catch (error) {
      // A camera stop aborts the request and then rejects its `captureImage` call.
      if (signal.aborted) return;
      this.toolkit.logger.logError('query_failed', error);
      this.scheduler.addRequest(startedAtMs);
      this.scheduler.addResponse('error', this.clock.nowMs);
      this.dispatchEvent({ type: 'request_failed' });
    } finally {
      if (this.pendingRequest === request) this.pendingRequest = null;
    }
  }

  private handleResponse(
    attempt: LocalizationAttempt,
    queryFrame: QueryFrame,
    isStale: boolean,
  ): void {
    const { mapFromCamera } = attempt;
    let deviation: Deviation | null = null;
    this.scheduler.addResponse(attempt.result, this.clock.nowMs);
    if (attempt.errorCode === 'unauthorized') {
      this.dispatchEvent({ type: 'credentials_rejected' });
    } else if (!isStale && mapFromCamera) {
      deviation = this.replaceFix({ worldFromCamera: queryFrame.worldFromCamera, mapFromCamera });
    } else if (!isStale) {
      this.dispatchEvent({ type: 'request_failed' });
    }
    this.listener.onRequestCompleted({ attempt, queryFrame, deviation });
  }

  private replaceFix(fix: LocalizationFix): Deviation | null {
    const deviation = this.lastMapFromWorld && computeDeviation(this.lastMapFromWorld, fix);
    this.lastMapFromWorld = computeMapFromWorld(fix);
    this.dispatchEvent({
      type: 'fix_received',
      fix: { mapFromWorld: this.lastMapFromWorld, receivedAtMs: this.clock.nowMs },
      isDrift: deviation !== null && isDrift(deviation),
    });
    return deviation;
  }

  private invalidatePendingRequest(): void {
    if (this.pendingRequest) this.pendingRequest.isStale = true;
  }

  private dispatchEvent(event: LocalizationStatusEvent): void {
    this.status = reduceLocalizationStatus(this.status, event);
  }
}
