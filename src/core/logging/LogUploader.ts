import type { Database } from '../database/Database';
import type { Services } from '../Services';
import type { SettingsStore } from '../settings/SettingsStore';
import type { Unsubscribe } from '../subscription';
import type { Logger } from './Logger';
import type { LogSink } from './LogSink';
import { UploadQueue, type UploadTask } from './UploadQueue';

const BATCH_DELAY_MS = 15_000;
const MIN_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

export interface LogUploaderDependencies extends Pick<
  Services,
  'logSink' | 'network' | 'secretStore'
> {
  database: Database;
  settings: SettingsStore;
}

/**
 * Sends queued entries and deletions to the log server, one request at a time, so that a deletion
 * follows the upload that was in flight. It has a timer only while it is online and has work.
 */
export class LogUploader {
  private readonly queue: UploadQueue;
  private subscriptions: Unsubscribe[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private state: 'idle' | 'scheduled' | 'running' | 'stopped' = 'idle';
  private retryDelayMs = MIN_RETRY_DELAY_MS;

  /** `fileLogger` must not upload, or each failed upload would queue another entry. */
  constructor(
    private readonly dependencies: LogUploaderDependencies,
    private readonly fileLogger: Logger,
  ) {
    this.queue = new UploadQueue(dependencies.database, dependencies.secretStore);
  }

  async start(): Promise<void> {
    const { settings, network } = this.dependencies;
    this.subscriptions = [
      settings.events.on('change', () => void this.clearEntriesUnlessEnabled()),
      network.addListener(() => this.runNow()),
    ];
    // Completes an opt-out that a crash interrupted.
    await this.clearEntriesUnlessEnabled();
    this.runNow();
  }

  stop(): void {
    this.state = 'stopped';
    clearTimeout(this.timer);
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  addEntry(entryJson: string): void {
    if (!this.isEnabled()) return;
    this.queue.addEntry(entryJson).then(
      () => this.scheduleRun(BATCH_DELAY_MS),
      (error) => this.fileLogger.logError('log_queue_failed', error),
    );
  }

  waitForQueueWrites(): Promise<void> {
    return this.queue.waitForWrites();
  }

  /** Resolves when the deletion is queued; it does not wait for the server. */
  async deleteAllEntries(): Promise<void> {
    await this.queue.clearEntries();
    await this.queue.addDeletion();
    this.runNow();
  }

  async isDeletionPending(): Promise<boolean> {
    return (await this.queue.getDeletionTask()) !== null;
  }

  private isEnabled(): boolean {
    return this.dependencies.logSink !== null && this.dependencies.settings.values.uploadOptIn;
  }

  private async clearEntriesUnlessEnabled(): Promise<void> {
    if (this.isEnabled()) return;
    await this.queue
      .clearEntries()
      .catch((error) => this.fileLogger.logError('log_queue_failed', error));
  }

  private scheduleRun(delayMs: number): void {
    if (this.state !== 'idle' || !this.dependencies.network.isOnline()) return;
    this.state = 'scheduled';
    this.timer = setTimeout(() => this.runNow(), delayMs);
  }

  private runNow(): void {
    const { logSink } = this.dependencies;
    if (logSink === null || this.state === 'running' || this.state === 'stopped') return;
    clearTimeout(this.timer);
    this.state = 'running';
    this.runTasks(logSink).catch((error) => {
      this.fileLogger.logError('log_upload_failed', error);
      this.scheduleRun(this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    });
  }

  private async runTasks(logSink: LogSink): Promise<void> {
    try {
      while (this.state === 'running' && this.dependencies.network.isOnline()) {
        const task = await this.queue.getNextTask();
        if (task === null || (task.type === 'send' && !this.isEnabled())) return;
        await this.sendRequest(logSink, task);
        await this.queue.removeTask(task);
        this.retryDelayMs = MIN_RETRY_DELAY_MS;
      }
    } finally {
      if (this.state === 'running') this.state = 'idle';
    }
  }

  private async sendRequest(logSink: LogSink, task: UploadTask): Promise<void> {
    if (task.type === 'delete') {
      await logSink.deleteEntries(task.installationToken);
    } else if ((await logSink.sendEntries(task.installationToken, task.entries)) === 'refused') {
      this.fileLogger.logEvent('log_batch_refused', { count: task.entries.length });
    }
  }
}
