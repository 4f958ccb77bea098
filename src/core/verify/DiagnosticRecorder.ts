import type { Annotation } from '../annotations/Annotation';
import { UserFacingError } from '../errors';
import { isDrift } from '../localization/drift';
import type { RecordingEvent } from '../recording/events';
import { PreTriggerBuffer } from '../recording/PreTriggerBuffer';
import { Recorder } from '../recording/Recorder';
import type { Toolkit } from '../Toolkit';
import type { CompletedRequest } from './LocalizationLoop';

/** Passes Verify's events to the pre-trigger buffer and to the recording, if one is running. */
export class DiagnosticRecorder {
  readonly recorder: Recorder;
  private readonly preTrigger: PreTriggerBuffer;
  private recordedAnnotationIds = new Set<string>();

  constructor(
    toolkit: Toolkit,
    private readonly sessionId: string,
    private readonly mapId: string,
  ) {
    this.recorder = new Recorder(toolkit);
    this.preTrigger = new PreTriggerBuffer(toolkit.arSession);
  }

  startBuffering(): void {
    this.preTrigger.start();
  }

  /** Stops buffering, and saves a running recording. */
  async stop(): Promise<void> {
    const wasRecording = this.recorder.getSnapshot().status !== 'idle';
    const item = await this.recorder.stop();
    // After the recorder, because a recording that is still starting has not read the buffer.
    this.preTrigger.stop();
    if (wasRecording && !item) {
      throw new UserFacingError('The diagnostic recording couldn’t be saved.');
    }
  }

  startRecording(annotations: Annotation[]): Promise<void> {
    this.recordedAnnotationIds = new Set(annotations.map(({ id }) => id));
    return this.recorder.start({
      type: 'diagnostic_recording',
      imageMode: 'every_frame',
      sessionId: this.sessionId,
      annotations,
      preTrigger: this.preTrigger,
    });
  }

  /** Adds to the running recording those of `annotations` that it does not have yet. */
  addAnnotations(annotations: Annotation[]): void {
    if (this.recorder.getSnapshot().status !== 'recording') return;
    for (const annotation of annotations) {
      if (!this.recordedAnnotationIds.has(annotation.id)) this.recorder.addAnnotation(annotation);
      this.recordedAnnotationIds.add(annotation.id);
    }
  }

  addRequest({ attempt, queryFrame: { timestampUs }, deviation }: CompletedRequest): void {
    const { result, latencyMs, errorCode, mapFromCamera, queryImage } = attempt;
    if (queryImage) {
      this.preTrigger.addQueryImage({ timestampUs, ...queryImage });
      this.recorder.addQueryImage({ timestampUs, ...queryImage });
    }
    const fields = { result, latencyMs, errorCode, mapId: this.mapId, mapFromCamera };
    this.addEvent({ type: 'localization', timestampUs, ...fields });
    if (deviation && isDrift(deviation)) {
      this.addEvent({ type: 'drift', timestampUs, ...deviation });
    }
  }

  addEvent(event: RecordingEvent): void {
    this.preTrigger.addEvent(event);
    this.recorder.addEvent(event);
  }
}
