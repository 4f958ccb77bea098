import type { AppendableFile } from '../files/FileSystem';
import type { Services } from '../Services';
import { TimeSlice } from '../TimeSlice';
import { createMemorySource, type ChunkSource } from './chunks';
import { combineCrc32, type Crc32Function } from './crc32';
import { encodeDosDateTime, encodeLocalHeader, type ZipEntry } from './zipHeaders';
import { ZipIndex } from './ZipIndex';

const ENTRY_NAME_PATTERN = /^[\x20-\x7e]{1,255}$/;

export type ArchiveServices = Pick<Services, 'files' | 'computeCrc32'>;

export interface EntrySource {
  name: string;
  source: ChunkSource;
}

/**
 * Appends uncompressed entries. Each local header has the size and the CRC-32, so the index can be
 * rebuilt after a crash. Await each call before the next.
 */
export class ZipWriter {
  private readonly dosDateTime: number;

  /** `file` must end at `index.endOffset`. */
  constructor(
    private readonly file: AppendableFile,
    private readonly computeCrc32: Crc32Function,
    modifiedAt: Date,
    readonly index = new ZipIndex(),
  ) {
    this.dosDateTime = encodeDosDateTime(modifiedAt);
  }

  async addEntry(name: string, bytes: Uint8Array): Promise<void> {
    const entry = await this.appendHeader(name, bytes.length, this.computeCrc32(bytes));
    await this.file.append(bytes);
    this.index.addEntry(entry);
  }

  /** Appends the last entries and the central directory, and syncs the file. */
  async finish(entries: readonly EntrySource[]): Promise<void> {
    const timeSlice = new TimeSlice();
    const appendChunk = async (chunk: Uint8Array): Promise<void> => {
      await this.file.append(chunk);
      await timeSlice.yieldIfExpired();
    };
    for (const { name, source } of entries) {
      let sizeBytes = 0;
      let crc32 = 0;
      await source(async (chunk) => {
        if (chunk.length > 0) crc32 = combineCrc32(crc32, this.computeCrc32(chunk), chunk.length);
        sizeBytes += chunk.length;
        await timeSlice.yieldIfExpired();
      });
      const entry = await this.appendHeader(name, sizeBytes, crc32);
      await source(appendChunk);
      this.index.addEntry(entry);
    }
    for (const chunk of this.index.encodeDirectory()) await appendChunk(chunk);
    await this.file.sync();
  }

  private async appendHeader(name: string, sizeBytes: number, crc32: number): Promise<ZipEntry> {
    if (!ENTRY_NAME_PATTERN.test(name)) {
      throw new Error(`Entry name "${name}" is not 1 to 255 printable ASCII characters`);
    }
    const { dosDateTime, index } = this;
    const entry = { name, sizeBytes, crc32, dosDateTime, headerOffset: index.endOffset };
    await this.file.append(encodeLocalHeader(entry));
    return entry;
  }
}

export function createMemoryEntry(name: string, chunks: readonly Uint8Array[]): EntrySource {
  return { name, source: createMemorySource(chunks) };
}

/**
 * Makes the file at `path` a complete ZIP file of the entries of `index`, which it already holds,
 * and `entries`. Whatever follows the indexed entries is replaced, so the call can be repeated.
 */
export async function completeZipFile(
  { files, computeCrc32 }: ArchiveServices,
  path: string,
  content: { index?: ZipIndex; entries: readonly EntrySource[]; modifiedAt: Date },
): Promise<void> {
  const index = content.index?.clone() ?? new ZipIndex();
  const file = await files.openForAppend(path);
  try {
    await files.truncateFile(path, index.endOffset);
    await new ZipWriter(file, computeCrc32, content.modifiedAt, index).finish(content.entries);
  } finally {
    await file.close();
  }
}
