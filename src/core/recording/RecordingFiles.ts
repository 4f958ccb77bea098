import { Mutex } from 'async-mutex';

import type { Annotation } from '../annotations/Annotation';
import { ZipWriter, type ArchiveServices } from '../archive/ZipWriter';
import type { AppendableFile } from '../files/FileSystem';
import type { Item } from '../library/Item';
import { getJournalDirectory } from '../library/itemFiles';
import { TimeSlice } from '../TimeSlice';
import type { ImuSample } from '../tracking/ArDevice';
import type { RecordingEvent } from './events';
import type { StoredStreams } from './finalizeArchive';
import { formatFrameRow, type FrameRow } from './frameRows';
import { formatImuRow } from './imuRows';
import { getJournalPath, JOURNAL_NAMES, JournalWriter, type JournalName } from './journals';
import type { RecordingHeader } from './manifest';

const FLUSH_INTERVAL_MS = 100;
const SYNC_INTERVAL_MS = 2000;

type OpenFiles = Record<JournalName | 'archive', AppendableFile>;

/**
 * The open files of a running recording. Images go to the archive as they arrive, and rows go to
 * the journals ten times a second. Nothing is written after a failure, so only tails can be torn.
 */
export class RecordingFiles {
  readonly journals: {
    header: JournalWriter<RecordingHeader>;
    annotations: JournalWriter<Annotation>;
    frames: JournalWriter<FrameRow>;
    accelerometer: JournalWriter<ImuSample>;
    gyroscope: JournalWriter<ImuSample>;
    events: JournalWriter<RecordingEvent>;
  };
  hasFailed = false;

  private readonly pendingEntries: { name: string; bytes: Uint8Array }[] = [];
  private readonly writeMutex = new Mutex();
  /** Separate from `writeMutex`, because images must not wait for a slow sync. */
  private readonly syncMutex = new Mutex();
  private readonly timers = [
    setInterval(() => void this.flush(), FLUSH_INTERVAL_MS),
    setInterval(() => void this.syncFiles(), SYNC_INTERVAL_MS),
  ];

  private constructor(
    private readonly openFiles: OpenFiles,
    private readonly zipWriter: ZipWriter,
    private readonly handleError: (error: unknown) => void,
  ) {
    this.journals = {
      header: new JournalWriter(openFiles.header, JSON.stringify),
      annotations: new JournalWriter(openFiles.annotations, formatAnnotation),
      frames: new JournalWriter(openFiles.frames, formatFrameRow),
      accelerometer: new JournalWriter(openFiles.accelerometer, formatImuRow),
      gyroscope: new JournalWriter(openFiles.gyroscope, formatImuRow),
      events: new JournalWriter(openFiles.events, JSON.stringify),
    };
  }

  /** No method of the result rejects: `handleError` receives the failure. */
  static async create(
    { files, computeCrc32 }: ArchiveServices,
    item: Item,
    handleError: (error: unknown) => void,
  ): Promise<RecordingFiles> {
    const openFiles = {} as OpenFiles;
    try {
      await files.createDirectory(getJournalDirectory(item.id));
      for (const name of JOURNAL_NAMES) {
        openFiles[name] = await files.openForAppend(getJournalPath(item.id, name));
      }
      // Last, so that recovery can rely on the journals of an archive.
      openFiles.archive = await files.openForAppend(item.filePath);
    } catch (error) {
      await Promise.allSettled(Object.values(openFiles).map((file) => file.close()));
      throw error;
    }
    const zipWriter = new ZipWriter(openFiles.archive, computeCrc32, new Date(item.createdAt));
    return new RecordingFiles(openFiles, zipWriter, handleError);
  }

  /** Resolves when the entry has been written. */
  addEntry(name: string, bytes: Uint8Array): Promise<void> {
    this.pendingEntries.push({ name, bytes });
    return this.runTask(this.writeMutex, async (timeSlice) => {
      for (const entry of this.pendingEntries.splice(0)) {
        await timeSlice.yieldIfExpired();
        await this.zipWriter.addEntry(entry.name, entry.bytes);
      }
    });
  }

  /** Resolves when every entry and record added so far has been written. */
  flush(): Promise<void> {
    return this.runTask(this.writeMutex, async (timeSlice) => {
      for (const name of JOURNAL_NAMES) await this.journals[name].flush(timeSlice);
    });
  }

  async close(): Promise<void> {
    this.timers.forEach((timer) => clearInterval(timer));
    await this.flush();
    await this.syncMutex.waitForUnlock();
    for (const file of Object.values(this.openFiles)) {
      await file.close().catch((error) => this.reportFailure(error));
    }
  }

  getStoredStreams(): StoredStreams {
    const { frames, accelerometer, gyroscope, events } = this.journals;
    return {
      index: this.zipWriter.index,
      journalSizesBytes: {
        frames: frames.sizeBytes,
        accelerometer: accelerometer.sizeBytes,
        gyroscope: gyroscope.sizeBytes,
        events: events.sizeBytes,
      },
    };
  }

  private async syncFiles(): Promise<void> {
    if (this.syncMutex.isLocked()) return;
    await this.runTask(this.syncMutex, async () => {
      for (const file of Object.values(this.openFiles)) await file.sync();
    });
  }

  private runTask(mutex: Mutex, task: (timeSlice: TimeSlice) => Promise<void>): Promise<void> {
    // The slice starts now, because what runs before the task's turn blocks the thread too.
    const timeSlice = new TimeSlice();
    return mutex.runExclusive(async () => {
      if (!this.hasFailed) await task(timeSlice).catch((error) => this.reportFailure(error));
    });
  }

  private reportFailure(error: unknown): void {
    this.hasFailed = true;
    this.handleError(error);
  }
}

/** Writes only the fields of the format, whatever else the object has. */
function formatAnnotation({ id, label, position, rotation }: Annotation): string {
  return JSON.stringify({ id, label, position, rotation });
}
