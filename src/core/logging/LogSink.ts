import type { LogEntry } from './LogEntry';

/** The log server. A method rejects if the same call may succeed later; both are idempotent. */
export interface LogSink {
  /** `refused` means that the server will never accept this batch. */
  sendEntries(installationToken: string, entries: LogEntry[]): Promise<'stored' | 'refused'>;
  deleteEntries(installationToken: string): Promise<void>;
}
