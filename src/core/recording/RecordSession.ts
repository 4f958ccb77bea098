import type { Item } from '../library/Item';
import type { Toolkit } from '../Toolkit';
import { getTrackingState, type TrackingState } from '../tracking/trackingState';
import { Recorder, type RecorderSnapshot } from './Recorder';

export interface RecordSnapshot extends RecorderSnapshot {
  trackingState: TrackingState;
}

/** The Record tool: every frame with its image, and the IMU samples. */
export class RecordSession {
  readonly recorder: Recorder;

  constructor(private readonly toolkit: Toolkit) {
    this.recorder = new Recorder(toolkit);
  }

  start(): Promise<void> {
    return this.recorder.start({ type: 'sim_recording', imageMode: 'every_frame' });
  }

  stop(): Promise<Item | null> {
    return this.recorder.stop();
  }

  getSnapshot(): RecordSnapshot {
    const trackingStatus = this.toolkit.arSession.latestFrame?.trackingStatus ?? 'initializing';
    return { ...this.recorder.getSnapshot(), trackingState: getTrackingState(trackingStatus) };
  }
}
