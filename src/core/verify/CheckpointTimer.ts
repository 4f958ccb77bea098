import { computeDistanceM, type Pose } from '../geometry/pose';
import type { SessionWriter } from '../sessions/SessionWriter';
import { CHECKPOINT_TIMEOUT_MS } from '../sessions/VerifySession';
import type { CheckpointInterruption, NoticeSlot } from './NoticeSlot';

/** An image that was taken further from a checkpoint says nothing about it. */
const CHECKPOINT_RADIUS_M = 2;

export interface RunningCheckpoint {
  name: string;
  worldFromCamera: Pose;
  elapsedMs: number;
}

/** Measures the time to a fix at one checkpoint at a time. */
export class CheckpointTimer {
  running: RunningCheckpoint | null = null;
  completedCount = 0;

  constructor(
    private readonly sessionWriter: SessionWriter,
    private readonly notices: NoticeSlot,
  ) {}

  start(name: string, worldFromCamera: Pose): void {
    this.running = { name, worldFromCamera, elapsedMs: 0 };
  }

  addTime(durationMs: number): void {
    if (!this.running) return;
    this.running = { ...this.running, elapsedMs: this.running.elapsedMs + durationMs };
    if (this.running.elapsedMs >= CHECKPOINT_TIMEOUT_MS) this.complete(this.running, null);
  }

  addFix(worldFromQueryCamera: Pose): void {
    if (!this.running) return;
    const { worldFromCamera, elapsedMs } = this.running;
    if (computeDistanceM(worldFromCamera, worldFromQueryCamera) > CHECKPOINT_RADIUS_M) {
      this.interrupt('moved');
    } else {
      this.complete(this.running, Math.round(elapsedMs));
    }
  }

  interrupt(reason: CheckpointInterruption): void {
    if (!this.running) return;
    this.notices.setNotice({ type: 'checkpoint_interrupted', name: this.running.name, reason });
    this.running = null;
  }

  private complete({ name, worldFromCamera }: RunningCheckpoint, timeToFixMs: number | null): void {
    const checkpoint = this.sessionWriter.addCheckpoint({ name, worldFromCamera, timeToFixMs });
    this.notices.setNotice({ type: 'checkpoint_completed', checkpoint });
    this.running = null;
    this.completedCount++;
  }
}
