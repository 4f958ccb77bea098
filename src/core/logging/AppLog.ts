import type { Services } from '../Services';
import { createLogger } from './createLogger';
import { LogFiles, type LogFile } from './LogFiles';
import type { LogFields, Logger } from './Logger';
import { LogUploader, type LogUploaderDependencies } from './LogUploader';

type AppLogDependencies = LogUploaderDependencies &
  Pick<Services, 'appInfo' | 'deviceInfo' | 'files' | 'setUncaughtErrorHandler'>;

/** Writes entries to the log files and, while the user has opted in, uploads them. */
export class AppLog implements Logger {
  private readonly logFiles: LogFiles;
  private readonly uploader: LogUploader;
  private readonly logger: Logger;

  private constructor(dependencies: AppLogDependencies) {
    this.logFiles = new LogFiles(dependencies.files);
    const fileLogger = createLogger(dependencies, (line) => this.logFiles.appendLine(line));
    this.uploader = new LogUploader(dependencies, fileLogger);
    this.logger = createLogger(dependencies, (line) => {
      this.logFiles.appendLine(line);
      this.uploader.addEntry(line);
    });
  }

  /** Also starts to log uncaught errors, and resumes the uploads of earlier launches. */
  static async open(dependencies: AppLogDependencies): Promise<AppLog> {
    const appLog = new AppLog(dependencies);
    dependencies.setUncaughtErrorHandler((error) => {
      appLog.logError('uncaught_error', error);
      return appLog.flush();
    });
    await appLog.uploader.start();
    appLog.logEvent('app_started');
    return appLog;
  }

  logEvent(eventName: string, fields?: LogFields): void {
    this.logger.logEvent(eventName, fields);
  }

  logError(eventName: string, error: unknown, fields?: LogFields): void {
    this.logger.logError(eventName, error, fields);
  }

  /** Resolves when every earlier entry is stored on the phone. It does not wait for the server. */
  async flush(): Promise<void> {
    await this.uploader.waitForQueueWrites();
    await this.logFiles.flush();
  }

  readFiles(): Promise<LogFile[]> {
    return this.logFiles.readFiles();
  }

  deleteFiles(): Promise<void> {
    return this.logFiles.deleteFiles();
  }

  /** Drops unsent entries, and asks the server for the deletion of the others until it confirms. */
  deleteUploads(): Promise<void> {
    return this.uploader.deleteAllEntries();
  }

  isServerDeletionPending(): Promise<boolean> {
    return this.uploader.isDeletionPending();
  }

  /** Stops uploading, so that no timer keeps a Node process alive. */
  close(): void {
    this.uploader.stop();
  }
}
