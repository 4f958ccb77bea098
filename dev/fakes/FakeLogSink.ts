import type { LogEntry } from '../../src/core/logging/LogEntry';
import type { LogSink } from '../../src/core/logging/LogSink';

/** A log server in memory. */
export class FakeLogSink implements LogSink {
  batches: { installationToken: string; entries: LogEntry[] }[] = [];
  /** While it is set, every request fails with it. */
  error: Error | null = null;

  get entries(): LogEntry[] {
    return this.batches.flatMap((batch) => batch.entries);
  }

  async sendEntries(installationToken: string, entries: LogEntry[]): Promise<'stored'> {
    if (this.error) throw this.error;
    this.batches.push({ installationToken, entries });
    return 'stored';
  }

  async deleteEntries(installationToken: string): Promise<void> {
    if (this.error) throw this.error;
    this.batches = this.batches.filter((batch) => batch.installationToken !== installationToken);
  }
}
