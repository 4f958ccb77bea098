import { UserFacingError } from '../errors';
import { composePoses, type Pose } from '../geometry/pose';
import { isDrift } from '../localization/drift';
import { MapLocalizer } from '../localization/MapLocalizer';
import type { MapTarget } from '../profiles/Profile';
import { getMapTarget } from '../profiles/profileStorage';
import type { Recorder } from '../recording/Recorder';
import { SessionWriter } from '../sessions/SessionWriter';
import type { LocalizationRequest } from '../sessions/VerifySession';
import type { Unsubscribe } from '../subscription';
import type { Toolkit } from '../Toolkit';
import type { ArFrame } from '../tracking/ArDevice';
import { isTracked } from '../tracking/frameTracking';
import { isDiscontinuity, isTrackingLoss } from '../tracking/segments';
import { getTrackingState } from '../tracking/trackingState';
import { CheckpointTimer } from './CheckpointTimer';
import { DiagnosticRecorder } from './DiagnosticRecorder';
import { FrameClock } from './FrameClock';
import { LocalizationLoop, type CompletedRequest } from './LocalizationLoop';
import { MapAnnotations } from './MapAnnotations';
import { MapOverlay } from './MapOverlay';
import { NoticeSlot } from './NoticeSlot';
import type { VerifySnapshot } from './VerifySnapshot';

const DISPLAYED_REQUEST_COUNT = 50;

/** A new annotation is 1 m in front of the camera. */
const CAMERA_FROM_ANNOTATION: Pose = [0, 0, -1, 0, 0, 0, 1];

/** One session of the Verify tool. It follows the AR session, which its caller opens. */
export class Verifier {
  readonly sessionId: string;
  readonly recorder: Recorder;
  readonly annotations: MapAnnotations;
  readonly overlay: MapOverlay;

  private readonly clock = new FrameClock();
  private readonly notices = new NoticeSlot(this.clock);
  private readonly loop: LocalizationLoop;
  private readonly checkpoints: CheckpointTimer;
  private readonly diagnostics: DiagnosticRecorder;
  private subscriptions: Unsubscribe[] = [];
  private lastFrame: ArFrame | null = null;
  private requests: LocalizationRequest[] = [];
  private requestErrorMessage: string | null = null;

  private constructor(
    private readonly toolkit: Toolkit,
    readonly target: MapTarget,
    private readonly localizer: MapLocalizer,
    private readonly sessionWriter: SessionWriter,
  ) {
    this.sessionId = sessionWriter.sessionId;
    this.annotations = new MapAnnotations(toolkit, target, this.notices, (annotations) =>
      this.diagnostics.addAnnotations(annotations),
    );
    this.overlay = new MapOverlay(toolkit.arSession);
    this.checkpoints = new CheckpointTimer(sessionWriter, this.notices);
    this.diagnostics = new DiagnosticRecorder(toolkit, this.sessionId, target.map.mapId);
    this.recorder = this.diagnostics.recorder;
    this.loop = new LocalizationLoop(toolkit, localizer, this.clock, {
      onImageCaptured: (image) => this.recorder.addImage(image),
      onRequestCompleted: (request) => this.handleCompletedRequest(request),
    });
  }

  static async create(toolkit: Toolkit, mapRefId: string): Promise<Verifier> {
    const target = await getMapTarget(toolkit, mapRefId);
    const localizer = await MapLocalizer.create(toolkit, target);
    const sessionWriter = await SessionWriter.create(toolkit, { target });
    const verifier = new Verifier(toolkit, target, localizer, sessionWriter);
    await verifier.annotations.load();
    return verifier;
  }

  start(): void {
    const { arSession, network } = this.toolkit;
    this.subscriptions = [
      arSession.events.on('frame', (frame) => this.handleFrame(frame)),
      arSession.events.on('stop', () => this.handleCameraStop()),
      network.addListener((isOnline) => {
        if (isOnline) void this.annotations.refresh();
      }),
    ];
    this.diagnostics.startBuffering();
    if (network.isOnline()) void this.annotations.refresh();
  }

  /** Discards the fix and measures the time to a new one. */
  startCheckpoint(name: string): void {
    const worldFromCamera = this.lastFrame?.worldFromCamera;
    if (!worldFromCamera) throw new UserFacingError('Wait until the phone is tracking.');
    this.loop.discardFix();
    this.checkpoints.start(name, worldFromCamera);
  }

  /** The recording begins with the content of the pre-trigger buffer. */
  async startRecording(): Promise<void> {
    await this.diagnostics.startRecording(this.annotations.items);
    this.diagnostics.addAnnotations(this.annotations.items);
  }

  /** Flags the latest frame in the running recording, or in one that starts within 30 s. */
  addMarker(): void {
    if (!this.lastFrame) return;
    this.diagnostics.addEvent({ type: 'marker', timestampUs: this.lastFrame.timestampUs });
    this.notices.setNotice({ type: 'marker' });
  }

  /** Returns `mapFromAnnotation` for the point that the camera aims at, or null unless localized. */
  computeAnnotationPose(): Pose | null {
    const { state, fix } = this.loop.status;
    const worldFromCamera = this.lastFrame?.worldFromCamera;
    if (state !== 'localized' || !fix || !worldFromCamera) return null;
    return composePoses(composePoses(fix.mapFromWorld, worldFromCamera), CAMERA_FROM_ANNOTATION);
  }

  /** Ends the session and saves a running recording. It can be called again after a failure. */
  async finish(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.loop.abortRequest();
    this.overlay.hide();
    await Promise.all([this.diagnostics.stop(), this.sessionWriter.finish()]);
  }

  /** Waits for the response to a request that has been sent, never for a query image. */
  waitForRequest(): Promise<void> {
    return this.loop.waitForRequest();
  }

  getSnapshot(): VerifySnapshot {
    const { state, fix, areCredentialsRejected } = this.loop.status;
    const recording = this.recorder.getSnapshot();
    const trackingStatus = this.lastFrame?.trackingStatus ?? 'initializing';
    const trackingState = getTrackingState(trackingStatus);
    const runningCheckpoint = this.checkpoints.running;
    return {
      trackingStatus,
      trackingState,
      framesPerSecond: this.clock.framesPerSecond,
      uptimeS: Math.floor(this.clock.nowMs / 1000),
      localizationState: state,
      fixAgeS: fix && Math.floor((this.clock.nowMs - fix.receivedAtMs) / 1000),
      isOnline: this.toolkit.network.isOnline(),
      areCredentialsRejected,
      requests: this.requests,
      requestErrorMessage: this.requestErrorMessage,
      canStartCheckpoint:
        this.loop.isServiceAvailable && trackingState !== 'not_tracking' && !runningCheckpoint,
      runningCheckpoint,
      checkpointCount: this.checkpoints.completedCount,
      notice: this.notices.getNotice(),
      annotations: this.annotations.items,
      annotationFetchError: this.annotations.fetchError,
      recordingStatus: recording.status,
      recordingDurationS: Math.floor(recording.durationS),
    };
  }

  private handleFrame(frame: ArFrame): void {
    const previousFrame = this.lastFrame;
    this.lastFrame = frame;
    if (previousFrame) {
      const intervalUs = frame.timestampUs - previousFrame.timestampUs;
      this.clock.addFrameInterval(intervalUs);
      this.advanceCheckpoint(intervalUs / 1000);
      if (isTrackingLoss(previousFrame, frame) || isDiscontinuity(previousFrame, frame)) {
        this.loop.addTrackingInterruption();
      }
    }
    this.loop.addFrame(frame);
    const { state, fix } = this.loop.status;
    this.sessionWriter.addFrame(frame, state);
    if (fix && isTracked(frame)) this.overlay.show(fix.mapFromWorld, this.annotations.items, frame);
    else this.overlay.hide();
  }

  private advanceCheckpoint(durationMs: number): void {
    if (!this.toolkit.network.isOnline()) this.checkpoints.interrupt('offline');
    if (this.loop.status.areCredentialsRejected) this.checkpoints.interrupt('credentials_rejected');
    // A request from before the checkpoint delays its first one, and that delay is not the map's.
    const isQueued = this.checkpoints.running?.elapsedMs === 0 && this.loop.hasStaleRequest;
    if (!isQueued) this.checkpoints.addTime(durationMs);
  }

  private handleCompletedRequest(completed: CompletedRequest): void {
    const { attempt, queryFrame, deviation } = completed;
    const request = this.sessionWriter.addRequest(attempt, queryFrame, deviation);
    this.requests = [request, ...this.requests].slice(0, DISPLAYED_REQUEST_COUNT);
    this.requestErrorMessage = attempt.errorMessage;
    this.diagnostics.addRequest(completed);
    this.annotations.setMapOrigin(this.localizer.mapOrigin);
    if (this.loop.status.fix) this.checkpoints.addFix(queryFrame.worldFromCamera);
    if (attempt.result === 'not_found') this.checkpoints.addNotFound(queryFrame.worldFromCamera);
    if (deviation && isDrift(deviation)) this.reportDrift(deviation.translationM);
  }

  private reportDrift(translationM: number): void {
    const { logger } = this.toolkit;
    this.notices.setNotice({ type: 'drift', translationM });
    logger.logEvent('drift_detected', { sessionId: this.sessionId });
    this.toolkit.playWarningHaptic().catch((error) => logger.logError('haptic_failed', error));
  }

  private handleCameraStop(): void {
    this.lastFrame = null;
    this.loop.addCameraStop();
    this.overlay.hide();
    // A notice offers to record the pre-trigger buffer, which the stop empties.
    this.notices.clearNotice();
    this.checkpoints.interrupt('camera_stopped');
    this.sessionWriter.addCameraStop();
  }
}
