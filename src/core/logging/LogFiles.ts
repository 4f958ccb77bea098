import { Mutex } from 'async-mutex';

import type { FileSystem } from '../files/FileSystem';
import { encodeUtf8, LINE_FEED } from '../text/utf8';

const LOG_DIRECTORY = 'logs';
const CURRENT_PATH = `${LOG_DIRECTORY}/current.jsonl`;
const PREVIOUS_PATH = `${LOG_DIRECTORY}/previous.jsonl`;
const MAX_FILE_BYTES = 1_000_000;
const MAX_UNWRITTEN_LINE_COUNT = 500;

export interface LogFile {
  /** The path in the data directory. */
  name: string;
  bytes: Uint8Array;
}

/** Two files of lines. When the current one is full, it replaces the previous one. */
export class LogFiles {
  private readonly mutex = new Mutex();
  private readonly unwrittenLines: string[] = [];
  /** Null at launch and after a failed write, when the file may end in a partial line. */
  private currentSizeBytes: number | null = null;

  constructor(private readonly files: FileSystem) {}

  /** Starts the write at once, because a native crash would lose buffered lines. */
  appendLine(line: string): void {
    if (this.unwrittenLines.length < MAX_UNWRITTEN_LINE_COUNT) this.unwrittenLines.push(line);
    // A failure of the log cannot be logged. Its lines stay in memory for the next write.
    void Promise.allSettled([this.flush()]);
  }

  flush(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const lineCount = this.unwrittenLines.length;
      if (lineCount === 0) return;
      await this.appendBytes(encodeUtf8(`${this.unwrittenLines.join('\n')}\n`));
      this.unwrittenLines.splice(0, lineCount);
    });
  }

  /** Oldest first. */
  async readFiles(): Promise<LogFile[]> {
    await this.flush();
    return this.mutex.runExclusive(async () => {
      const logFiles: LogFile[] = [];
      for (const path of [PREVIOUS_PATH, CURRENT_PATH]) {
        if ((await this.files.getFileSize(path)) === null) continue;
        logFiles.push({ name: path, bytes: await this.files.readFile(path) });
      }
      return logFiles;
    });
  }

  deleteFiles(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.unwrittenLines.length = 0;
      this.currentSizeBytes = null;
      await this.files.deletePath(LOG_DIRECTORY);
    });
  }

  private async appendBytes(bytes: Uint8Array): Promise<void> {
    let sizeBytes = this.currentSizeBytes ?? (await this.truncatePartialLine());
    this.currentSizeBytes = null;
    if (sizeBytes === 0) {
      await this.files.createDirectory(LOG_DIRECTORY);
    } else if (sizeBytes + bytes.length > MAX_FILE_BYTES) {
      await this.files.deletePath(PREVIOUS_PATH);
      await this.files.moveFile(CURRENT_PATH, PREVIOUS_PATH);
      sizeBytes = 0;
    }
    const file = await this.files.openForAppend(CURRENT_PATH);
    try {
      await file.append(bytes);
    } finally {
      await file.close();
    }
    this.currentSizeBytes = sizeBytes + bytes.length;
  }

  /** Returns the size of the current file afterwards. */
  private async truncatePartialLine(): Promise<number> {
    if ((await this.files.getFileSize(CURRENT_PATH)) === null) return 0;
    const bytes = await this.files.readFile(CURRENT_PATH);
    const sizeBytes = bytes.lastIndexOf(LINE_FEED) + 1;
    if (sizeBytes < bytes.length) await this.files.truncateFile(CURRENT_PATH, sizeBytes);
    return sizeBytes;
  }
}
