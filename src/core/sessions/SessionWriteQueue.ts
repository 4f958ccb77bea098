import { Mutex } from 'async-mutex';

import type { Database } from '../database/Database';
import { insertEntry, updateSessionProgress, type SessionEntry } from './sessionStorage';
import type { SessionProgress } from './VerifySession';

/** Holds a session's new entries until they are committed, so that a failed write loses none. */
export class SessionWriteQueue {
  private readonly mutex = new Mutex();
  private readonly pendingEntries: SessionEntry[] = [];

  /** The owner keeps `progress` up to date with the entries that it adds. */
  constructor(
    private readonly database: Database,
    private readonly sessionId: string,
    private readonly progress: Readonly<SessionProgress>,
  ) {}

  addEntry(entry: SessionEntry): void {
    this.pendingEntries.push(entry);
  }

  /** Commits the pending entries and the progress in one transaction. */
  commitEntries(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const entries = [...this.pendingEntries];
      const progress = { ...this.progress };
      await this.database.runTransaction(async (transaction) => {
        for (const entry of entries) await insertEntry(transaction, this.sessionId, entry);
        await updateSessionProgress(transaction, this.sessionId, progress);
      });
      this.pendingEntries.splice(0, entries.length);
    });
  }
}
