import { Pool } from 'pg';

import type { LogEntry } from '../src/core/logging/LogEntry';

const RETENTION_DAYS = 30;
// Together below the app's request timeout, so that an upload that the app has abandoned cannot
// be stored after the deletion that follows it.
const CONNECTION_TIMEOUT_MS = 2000;
const STATEMENT_TIMEOUT_MS = 4000;
/** Bounds each statement of the retention job, so that it stays within the statement timeout. */
const EXPIRY_BATCH_ROW_COUNT = 10_000;

export class LogStore {
  private readonly pool: Pool;

  constructor(databaseUrl: string, onIdleConnectionError: (error: Error) => void) {
    this.pool = new Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      query_timeout: STATEMENT_TIMEOUT_MS,
    });
    this.pool.on('error', onIdleConnectionError);
  }

  /** Stores all of `entries` or none, and skips the IDs that the installation has already sent. */
  async insertEntries(installationHash: string, entries: LogEntry[]): Promise<void> {
    await this.pool.query(
      `INSERT INTO log_entries
         (installation_hash, id, logged_at, level, event_name, app_version, device_model, os, fields)
       SELECT $1, entry.*
       FROM jsonb_to_recordset($2) AS entry (
         id uuid, "loggedAt" timestamptz, level text, "eventName" text,
         "appVersion" text, "deviceModel" text, os text, fields jsonb
       )
       ON CONFLICT DO NOTHING`,
      [installationHash, JSON.stringify(entries)],
    );
  }

  /** Returns the number of deleted entries. */
  async deleteEntries(installationHash: string): Promise<number> {
    const { rowCount } = await this.pool.query(
      'DELETE FROM log_entries WHERE installation_hash = $1',
      [installationHash],
    );
    return rowCount ?? 0;
  }

  async deleteExpiredEntries(): Promise<void> {
    let deletedCount: number | null;
    do {
      const result = await this.pool.query(
        `DELETE FROM log_entries WHERE (installation_hash, id) IN (
           SELECT installation_hash, id FROM log_entries
           WHERE received_at < now() - make_interval(days => $1) LIMIT $2
         )`,
        [RETENTION_DAYS, EXPIRY_BATCH_ROW_COUNT],
      );
      deletedCount = result.rowCount;
    } while (deletedCount === EXPIRY_BATCH_ROW_COUNT);
  }

  async checkConnection(): Promise<void> {
    await this.pool.query('SELECT 1 FROM log_entries LIMIT 1');
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}
