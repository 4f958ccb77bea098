import { Mutex } from 'async-mutex';

import type { Database, SqlValue } from '../database/Database';
import { insertRow, type SessionTable } from './sessionRows';
import type { SessionProgress } from './VerifySession';

/** Holds a session's new rows until they are committed, so that a failed write loses none. */
export class SessionWriteQueue {
  private readonly mutex = new Mutex();
  private readonly pendingRows: { table: SessionTable; row: Record<string, SqlValue> }[] = [];
  private nextSequenceNumber = 0;

  constructor(
    private readonly database: Database,
    private readonly sessionId: string,
  ) {}

  addRow(table: SessionTable, columns: Record<string, SqlValue>): void {
    const key = { sessionId: this.sessionId, sequenceNumber: this.nextSequenceNumber++ };
    this.pendingRows.push({ table, row: { ...columns, ...key } });
  }

  /** Commits the pending rows and `progress` in one transaction. */
  commitRows(progress: SessionProgress): Promise<void> {
    const assignments = Object.keys(progress).map((column) => `${column} = ?`);
    const parameters = [...Object.values(progress), this.sessionId];
    return this.mutex.runExclusive(async () => {
      const rows = [...this.pendingRows];
      await this.database.runTransaction(async (transaction) => {
        for (const { table, row } of rows) await insertRow(transaction, table, row);
        const sql = `UPDATE sessions SET ${assignments.join()} WHERE id = ?`;
        await transaction.execute(sql, parameters);
      });
      this.pendingRows.splice(0, rows.length);
    });
  }
}
