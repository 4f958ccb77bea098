import type { Checkpoint } from '../sessions/VerifySession';
import type { FrameClock } from './FrameClock';

/** Why a checkpoint ended without a result. It is not stored, because it says nothing about the map. */
export type CheckpointInterruption =
  'offline' | 'camera_stopped' | 'credentials_rejected' | 'moved';

export type Notice =
  | { type: 'drift'; translationM: number }
  | { type: 'marker' }
  | { type: 'annotations_hidden'; count: number }
  | { type: 'checkpoint_completed'; checkpoint: Checkpoint }
  | { type: 'checkpoint_interrupted'; name: string; reason: CheckpointInterruption };

const DURATION_MS_BY_TYPE: Record<Notice['type'], number> = {
  // Until then, the 30 s pre-trigger buffer still holds the fix that came 10 s before the drift.
  drift: 15_000,
  marker: 5000,
  annotations_hidden: 10_000,
  checkpoint_completed: 8000,
  checkpoint_interrupted: 8000,
};

/** Holds the latest notice until it expires. */
export class NoticeSlot {
  private notice: Notice | null = null;
  private expiresAtMs = 0;

  constructor(private readonly clock: FrameClock) {}

  getNotice(): Notice | null {
    return this.clock.nowMs < this.expiresAtMs ? this.notice : null;
  }

  clearNotice(): void {
    this.notice = null;
  }

  setNotice(notice: Notice): void {
    this.notice = notice;
    this.expiresAtMs = this.clock.nowMs + DURATION_MS_BY_TYPE[notice.type];
  }
}
