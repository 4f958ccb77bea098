import { concatBytes } from '../concatBytes';
import type { ReadableFile } from '../files/FileSystem';
import type { TimeSlice } from '../TimeSlice';
import { ArchiveFormatError } from './ArchiveFormatError';
import { createFileSource, readRange } from './chunks';
import { decodeEntryName } from './zipHeaders';
import {
  CENTRAL_HEADER,
  END_RECORD,
  EXTRA_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  SIGNATURES,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_ID,
  ZIP64_EXTRA_VALUE,
  ZIP64_LOCATOR,
} from './zipRecords';

/** Three times the directory of the longest recording. */
const MAX_DIRECTORY_BYTES = 54e6;
const ENTRIES_PER_TIME_CHECK = 128;
const ENCRYPTED_FLAG = 1;
/** In the order of their values in a Zip64 extra field. */
const ZIP64_FIELDS = ['uncompressedSize', 'compressedSize', 'headerOffset'] as const;

export interface DirectoryEntry {
  headerOffset: number;
  sizeBytes: number;
  crc32: number;
  /** Neither compressed nor encrypted. */
  isStored: boolean;
}

type DirectoryLocation = Record<'entryCount' | 'directoryOffset' | 'directorySize', number>;

/** Returns the entries by name. */
export async function readCentralDirectory(
  file: ReadableFile,
  timeSlice: TimeSlice,
): Promise<Map<string, DirectoryEntry>> {
  const { entryCount, directoryOffset, directorySize } = await locateDirectory(file);
  if (directorySize > MAX_DIRECTORY_BYTES) {
    throw new ArchiveFormatError(
      `The central directory has ${directorySize} bytes; the limit is ${MAX_DIRECTORY_BYTES}`,
    );
  }
  const entries = new Map<string, DirectoryEntry>();
  const source = createFileSource(file, directoryOffset, directorySize);
  let remainder: Uint8Array = new Uint8Array();
  await source(async (chunk) => {
    const bytes = concatBytes([remainder, chunk]);
    let offset = 0;
    for (let record = decodeRecord(bytes, 0); record; record = decodeRecord(bytes, offset)) {
      entries.set(record.name, record.entry);
      offset = record.endOffset;
      if (entries.size % ENTRIES_PER_TIME_CHECK === 0) await timeSlice.yieldIfExpired();
    }
    remainder = bytes.subarray(offset);
  });
  if (entries.size !== entryCount) {
    throw new ArchiveFormatError(
      `The central directory has ${entries.size} distinct entries; expected ${entryCount}`,
    );
  }
  return entries;
}

async function locateDirectory(file: ReadableFile): Promise<DirectoryLocation> {
  const maxTailBytes = ZIP64_LOCATOR.sizeBytes + END_RECORD.sizeBytes + MAX_UINT16;
  const tailBytes = Math.min(file.sizeBytes, maxTailBytes);
  const tail = await readRange(file, file.sizeBytes - tailBytes, tailBytes);
  // A comment of unknown length can follow the end record.
  for (let offset = tail.length - END_RECORD.sizeBytes; offset >= 0; offset--) {
    if (tail[offset] !== (SIGNATURES.endRecord & 0xff)) continue;
    const endRecord = END_RECORD.decode(tail, offset);
    if (endRecord?.signature !== SIGNATURES.endRecord) continue;
    const locator = ZIP64_LOCATOR.decode(tail, offset - ZIP64_LOCATOR.sizeBytes);
    if (locator?.signature !== SIGNATURES.zip64Locator) return endRecord;
    return readZip64EndRecord(file, locator.endRecordOffset);
  }
  throw new ArchiveFormatError('The file is not a complete ZIP file: it has no end record');
}

async function readZip64EndRecord(file: ReadableFile, offset: number): Promise<DirectoryLocation> {
  const record = ZIP64_END_RECORD.decode(await readRange(file, offset, ZIP64_END_RECORD.sizeBytes));
  if (record?.signature !== SIGNATURES.zip64EndRecord) {
    throw new ArchiveFormatError(`No Zip64 end record at offset ${offset}`);
  }
  return record;
}

/** Returns null if `bytes` ends before the record does. */
function decodeRecord(
  bytes: Uint8Array,
  offset: number,
): { name: string; entry: DirectoryEntry; endOffset: number } | null {
  const header = CENTRAL_HEADER.decode(bytes, offset);
  if (!header) return null;
  if (header.signature !== SIGNATURES.centralHeader) {
    throw new ArchiveFormatError('A central directory header has an invalid signature');
  }
  const nameOffset = offset + CENTRAL_HEADER.sizeBytes;
  const extraOffset = nameOffset + header.nameLength;
  const commentOffset = extraOffset + header.extraLength;
  const endOffset = commentOffset + header.commentLength;
  if (endOffset > bytes.length) return null;
  ZIP64_FIELDS.filter((field) => header[field] === MAX_UINT32).forEach((field, valueIndex) => {
    header[field] = readZip64Value(bytes.subarray(extraOffset, commentOffset), valueIndex);
  });
  const entry = {
    headerOffset: header.headerOffset,
    sizeBytes: header.compressedSize,
    crc32: header.crc32,
    isStored: header.compressionMethod === 0 && (header.flags & ENCRYPTED_FLAG) === 0,
  };
  return { name: decodeEntryName(bytes.subarray(nameOffset, extraOffset)), entry, endOffset };
}

function readZip64Value(extra: Uint8Array, valueIndex: number): number {
  let offset = 0;
  for (let field = EXTRA_HEADER.decode(extra); field; field = EXTRA_HEADER.decode(extra, offset)) {
    offset += EXTRA_HEADER.sizeBytes;
    const data = ZIP64_EXTRA_VALUE.decode(extra, offset + valueIndex * ZIP64_EXTRA_VALUE.sizeBytes);
    if (field.id === ZIP64_EXTRA_ID && data) return data.value;
    offset += field.dataLength;
  }
  throw new ArchiveFormatError('A central directory header lacks its Zip64 extra field');
}
