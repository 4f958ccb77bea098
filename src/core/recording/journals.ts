import { ArchiveFormatError } from '../archive/ArchiveFormatError';
import { createFileSource, readTextBlocks, type ChunkSource } from '../archive/chunks';
import type { AppendableFile, FileSystem } from '../files/FileSystem';
import { getJournalDirectory } from '../library/itemFiles';
import { encodeUtf8 } from '../text/utf8';
import type { TimeSlice } from '../TimeSlice';

/** In the order in which they are flushed, so that no line is written before one that it needs. */
export const JOURNAL_NAMES = [
  'header',
  'annotations',
  'frames',
  'accelerometer',
  'gyroscope',
  'events',
] as const;

const RECORDS_PER_WRITE = 250;

export type JournalName = (typeof JOURNAL_NAMES)[number];

export function getJournalPath(itemId: string, name: JournalName): string {
  return `${getJournalDirectory(itemId)}/${name}`;
}

/** Ends every line with a line feed. */
export function encodeLines(lines: readonly string[]): Uint8Array {
  return encodeUtf8([...lines, ''].join('\n'));
}

/** An append-only file with one line per record. */
export class JournalWriter<JournalRecord> {
  sizeBytes = 0;
  private readonly pendingRecords: JournalRecord[] = [];

  constructor(
    private readonly file: AppendableFile,
    private readonly formatRecord: (record: JournalRecord) => string,
  ) {}

  addRecord(record: JournalRecord): void {
    this.pendingRecords.push(record);
  }

  async flush(timeSlice: TimeSlice): Promise<void> {
    while (this.pendingRecords.length > 0) {
      const records = this.pendingRecords.splice(0, RECORDS_PER_WRITE);
      const bytes = encodeLines(records.map((record) => this.formatRecord(record)));
      await this.file.append(bytes);
      this.sizeBytes += bytes.length;
      await timeSlice.yieldIfExpired();
    }
  }
}

/** The first `sizeBytes` of a journal, or all of it. */
export function createJournalSource(
  files: FileSystem,
  path: string,
  sizeBytes?: number,
): ChunkSource {
  return async (handleChunk) => {
    const file = await files.openForRead(path);
    const source = createFileSource(file, 0, sizeBytes ?? file.sizeBytes);
    await source(handleChunk).finally(() => file.close());
  };
}

/**
 * Passes each line to `handleLine`, up to the first that is incomplete or for which `handleLine`
 * throws an `ArchiveFormatError`. Returns the size in bytes of the lines before that one.
 */
export async function replayJournal(
  source: ChunkSource,
  timeSlice: TimeSlice,
  handleLine: (line: string) => void,
): Promise<number> {
  let validSizeBytes = 0;
  try {
    await readTextBlocks(source, timeSlice, (text) => {
      const lines = text.split('\n').slice(0, -1);
      let validLineCount = 0;
      try {
        for (; validLineCount < lines.length; validLineCount++) handleLine(lines[validLineCount]);
      } finally {
        validSizeBytes += encodeLines(lines.slice(0, validLineCount)).length;
      }
    });
  } catch (error) {
    if (!(error instanceof ArchiveFormatError)) throw error;
  }
  return validSizeBytes;
}
