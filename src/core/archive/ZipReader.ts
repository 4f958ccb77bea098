import { concatBytes } from '../concatBytes';
import type { ReadableFile } from '../files/FileSystem';
import { TimeSlice } from '../TimeSlice';
import { ArchiveFormatError } from './ArchiveFormatError';
import { readCentralDirectory, type DirectoryEntry } from './centralDirectory';
import { createFileSource, type ChunkSource } from './chunks';
import { combineCrc32, type Crc32Function } from './crc32';
import { readLocalHeader } from './zipHeaders';

/** Random access to the uncompressed entries of a ZIP file. The caller closes the file. */
export class ZipReader {
  private constructor(
    private readonly file: ReadableFile,
    private readonly computeCrc32: Crc32Function,
    private readonly entries: Map<string, DirectoryEntry>,
  ) {}

  static async open(
    file: ReadableFile,
    computeCrc32: Crc32Function,
    timeSlice = new TimeSlice(),
  ): Promise<ZipReader> {
    return new ZipReader(file, computeCrc32, await readCentralDirectory(file, timeSlice));
  }

  listEntryNames(): Iterable<string> {
    return this.entries.keys();
  }

  hasEntry(name: string): boolean {
    return this.entries.has(name);
  }

  async readEntry(name: string, maxSizeBytes: number): Promise<Uint8Array> {
    const { sizeBytes } = this.getEntry(name);
    if (sizeBytes > maxSizeBytes) {
      throw new ArchiveFormatError(`${name} has ${sizeBytes} bytes; the limit is ${maxSizeBytes}`);
    }
    const chunks: Uint8Array[] = [];
    const source = this.createEntrySource(name);
    await source(async (chunk) => void chunks.push(chunk));
    return concatBytes(chunks);
  }

  /** The source rejects after the last chunk if the CRC-32 does not match. */
  createEntrySource(name: string): ChunkSource {
    const entry = this.getEntry(name);
    return async (handleChunk) => {
      const header = await readLocalHeader(this.file, entry.headerOffset);
      if (header?.name !== name) {
        throw new ArchiveFormatError(`${name} has no local header at offset ${entry.headerOffset}`);
      }
      const source = createFileSource(this.file, header.dataOffset, entry.sizeBytes);
      let crc32 = 0;
      await source((chunk) => {
        crc32 = combineCrc32(crc32, this.computeCrc32(chunk), chunk.length);
        return handleChunk(chunk);
      });
      if (crc32 !== entry.crc32) throw new ArchiveFormatError(`${name} fails its CRC-32 check`);
    };
  }

  private getEntry(name: string): DirectoryEntry {
    const entry = this.entries.get(name);
    if (!entry) throw new ArchiveFormatError(`The archive has no ${name}`);
    if (!entry.isStored) {
      throw new ArchiveFormatError(`${name} is compressed or encrypted; expected ZIP method 0`);
    }
    return entry;
  }
}
