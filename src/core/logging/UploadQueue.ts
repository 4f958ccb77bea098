import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';

import type { Database } from '../database/Database';
import type { SecretStore } from '../profiles/SecretStore';
import type { LogEntry } from './LogEntry';
import { MAX_BATCH_ENTRY_COUNT } from './uploadProtocol';

const TOKEN_KEY = 'log-installation-token';
const MAX_ENTRY_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_ENTRY_COUNT = 5000;

export type UploadTask =
  | { type: 'delete'; installationToken: string }
  | { type: 'send'; installationToken: string; entries: LogEntry[]; lastSequenceNumber: number };

/** The requests that the log server has yet to acknowledge, stored in the database. */
export class UploadQueue {
  /** Keeps a batch from being paired with a token that was created after the batch was deleted. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly database: Database,
    private readonly secretStore: SecretStore,
  ) {}

  addEntry(entryJson: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.database.execute(
        'INSERT INTO pendingLogEntries (queuedAtMs, entryJson) VALUES (?, ?)',
        [Date.now(), entryJson],
      );
      await this.deleteEntriesPastLimits();
    });
  }

  waitForWrites(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  clearEntries(): Promise<void> {
    return this.mutex.runExclusive(() => this.database.execute('DELETE FROM pendingLogEntries'));
  }

  /**
   * Retires the token, if there is one; later entries get a new token. The retired token moves to
   * the database, so that it outlives the deletion of all secrets.
   */
  addDeletion(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const installationToken = await this.secretStore.getSecret(TOKEN_KEY);
      if (installationToken === null) return;
      await this.database.execute(
        'REPLACE INTO pendingLogDeletions (installationToken) VALUES (?)',
        [installationToken],
      );
      await this.secretStore.deleteSecret(TOKEN_KEY);
    });
  }

  async getDeletionTask(): Promise<UploadTask | null> {
    const rows = await this.database.query<{ installationToken: string }>(
      'SELECT installationToken FROM pendingLogDeletions LIMIT 1',
    );
    if (rows.length === 0) return null;
    return { type: 'delete', installationToken: rows[0].installationToken };
  }

  /** Deletions come first, then the oldest entries. A task stays queued until `removeTask`. */
  getNextTask(): Promise<UploadTask | null> {
    return this.mutex.runExclusive(
      async () => (await this.getDeletionTask()) ?? (await this.getSendTask()),
    );
  }

  removeTask(task: UploadTask): Promise<void> {
    if (task.type === 'delete') {
      return this.database.execute('DELETE FROM pendingLogDeletions WHERE installationToken = ?', [
        task.installationToken,
      ]);
    }
    // AUTOINCREMENT never reuses a number, so this keeps entries queued after `clearEntries`.
    return this.database.execute('DELETE FROM pendingLogEntries WHERE sequenceNumber <= ?', [
      task.lastSequenceNumber,
    ]);
  }

  private async getSendTask(): Promise<UploadTask | null> {
    await this.deleteEntriesPastLimits();
    const rows = await this.database.query<{ sequenceNumber: number; entryJson: string }>(
      'SELECT sequenceNumber, entryJson FROM pendingLogEntries ORDER BY sequenceNumber LIMIT ?',
      [MAX_BATCH_ENTRY_COUNT],
    );
    if (rows.length === 0) return null;
    return {
      type: 'send',
      installationToken: await this.getOrCreateToken(),
      entries: rows.map((row) => JSON.parse(row.entryJson) as LogEntry),
      lastSequenceNumber: rows[rows.length - 1].sequenceNumber,
    };
  }

  private deleteEntriesPastLimits(): Promise<void> {
    return this.database.execute(
      `DELETE FROM pendingLogEntries
       WHERE queuedAtMs < ?
         OR sequenceNumber <= (SELECT MAX(sequenceNumber) FROM pendingLogEntries) - ?`,
      [Date.now() - MAX_ENTRY_AGE_MS, MAX_ENTRY_COUNT],
    );
  }

  private async getOrCreateToken(): Promise<string> {
    const storedToken = await this.secretStore.getSecret(TOKEN_KEY);
    if (storedToken !== null) return storedToken;
    const newToken = createUuid();
    await this.secretStore.setSecret(TOKEN_KEY, newToken);
    return newToken;
  }
}
