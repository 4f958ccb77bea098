import { computeDistanceM, type Pose } from '../geometry/pose';
import type { SessionWriter } from '../sessions/SessionWriter';
import { CHECKPOINT_TIMEOUT_MS } from '../sessions/VerifySession';
import type { CheckpointInterruption, NoticeSlot } from './NoticeSlot';

/** The maximum distance from a checkpoint of a query frame that counts for it. */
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

  private hasNotFoundAtCheckpoint = false;

  constructor(
    private readonly sessionWriter: SessionWriter,
    private readonly notices: NoticeSlot,
  ) {}

  start(name: string, worldFromCamera: Pose): void {
    this.running = { name, worldFromCamera, elapsedMs: 0 };
    this.hasNotFoundAtCheckpoint = false;
  }

  addTime(durationMs: number): void {
    if (!this.running) return;
    this.running = { ...this.running, elapsedMs: this.running.elapsedMs + durationMs };
    if (this.running.elapsedMs >= CHECKPOINT_TIMEOUT_MS) this.complete(this.running, null);
  }

  addFix(worldFromQueryCamera: Pose): void {
    if (!this.running) return;
    if (isAtCheckpoint(this.running, worldFromQueryCamera)) {
      this.complete(this.running, Math.round(this.running.elapsedMs));
    } else {
      this.interrupt('moved');
    }
  }

  addNotFound(worldFromQueryCamera: Pose): void {
    // While `elapsedMs` is 0, a result belongs to a request from before the checkpoint.
    if (!this.running || this.running.elapsedMs === 0) return;
    this.hasNotFoundAtCheckpoint ||= isAtCheckpoint(this.running, worldFromQueryCamera);
    if (!this.hasNotFoundAtCheckpoint) this.interrupt('moved');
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

function isAtCheckpoint(checkpoint: RunningCheckpoint, worldFromQueryCamera: Pose): boolean {
  return computeDistanceM(checkpoint.worldFromCamera, worldFromQueryCamera) <= CHECKPOINT_RADIUS_M;
}
