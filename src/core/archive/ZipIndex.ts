import { concatBytes } from '../concatBytes';
import { encodeCentralHeader, type ZipEntry } from './zipHeaders';
import {
  END_RECORD,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  SIGNATURES,
  ZIP64_END_RECORD,
  ZIP64_LOCATOR,
  ZIP64_VERSION,
} from './zipRecords';

const HEADERS_PER_BLOCK = 256;
/** The signature and the size field, which the size of the Zip64 end record excludes. */
const ZIP64_END_PREFIX_BYTES = 12;

/**
 * The entries written so far, held as the bytes of their central directory. That takes 69 bytes an
 * image and leaves nothing to encode when a recording stops.
 */
export class ZipIndex {
  /** The offset after the last entry's data. */
  endOffset = 0;
  directorySizeBytes = 0;
  entryCount = 0;

  private blocks: Uint8Array[] = [];
  private recentHeaders: Uint8Array[] = [];

  addEntry(entry: ZipEntry): void {
    const header = encodeCentralHeader(entry);
    this.recentHeaders.push(header);
    if (this.recentHeaders.length === HEADERS_PER_BLOCK) {
      this.blocks.push(concatBytes(this.recentHeaders));
      this.recentHeaders = [];
    }
    this.entryCount++;
    this.directorySizeBytes += header.length;
    this.endOffset =
      entry.headerOffset + LOCAL_HEADER.sizeBytes + entry.name.length + entry.sizeBytes;
  }

  clone(): ZipIndex {
    const copy: ZipIndex = Object.assign(new ZipIndex(), this);
    copy.blocks = [...this.blocks];
    copy.recentHeaders = [...this.recentHeaders];
    return copy;
  }

  /** The central directory and the end records, which complete the file at `endOffset`. */
  encodeDirectory(): Uint8Array[] {
    const entryCount = Math.min(this.entryCount, MAX_UINT16);
    const directoryOffset = Math.min(this.endOffset, MAX_UINT32);
    const needsZip64 = entryCount === MAX_UINT16 || directoryOffset === MAX_UINT32;
    const zip64Records = needsZip64 ? this.encodeZip64Records() : [];
    const endRecord = END_RECORD.encode({
      signature: SIGNATURES.endRecord,
      diskEntryCount: entryCount,
      entryCount,
      directorySize: this.directorySizeBytes,
      directoryOffset,
    });
    return [...this.blocks, concatBytes([...this.recentHeaders, ...zip64Records, endRecord])];
  }

  private encodeZip64Records(): Uint8Array[] {
    return [
      ZIP64_END_RECORD.encode({
        signature: SIGNATURES.zip64EndRecord,
        remainingSize: ZIP64_END_RECORD.sizeBytes - ZIP64_END_PREFIX_BYTES,
        versionMadeBy: ZIP64_VERSION,
        versionNeeded: ZIP64_VERSION,
        diskEntryCount: this.entryCount,
        entryCount: this.entryCount,
        directorySize: this.directorySizeBytes,
        directoryOffset: this.endOffset,
      }),
      ZIP64_LOCATOR.encode({
        signature: SIGNATURES.zip64Locator,
        endRecordOffset: this.endOffset + this.directorySizeBytes,
        diskCount: 1,
      }),
    ];
  }
}
