import { concatBytes } from '../concatBytes';
import type { ReadableFile } from '../files/FileSystem';
import { encodeUtf8 } from '../text/utf8';
import {
  CENTRAL_HEADER,
  EXTRA_HEADER,
  LOCAL_HEADER,
  MAX_UINT32,
  SIGNATURES,
  ZIP64_EXTRA_ID,
  ZIP64_EXTRA_VALUE,
  ZIP64_VERSION,
} from './zipRecords';

const STORED_ENTRY_VERSION = 10;
const DOS_EPOCH_YEAR = 1980;
const MAX_NAME_BYTES = 255;

/** An uncompressed entry of less than 4 GiB with an ASCII name. */
export interface ZipEntry {
  name: string;
  headerOffset: number;
  sizeBytes: number;
  crc32: number;
  dosDateTime: number;
}

export type LocalZipEntry = ZipEntry & { dataOffset: number };

/** Uses UTC, so that the bytes of an archive do not depend on the time zone. */
export function encodeDosDateTime(date: Date): number {
  const year = Math.max(0, date.getUTCFullYear() - DOS_EPOCH_YEAR);
  const dosDate = (year << 9) | ((date.getUTCMonth() + 1) << 5) | date.getUTCDate();
  const dosTime =
    (date.getUTCHours() << 11) | (date.getUTCMinutes() << 5) | (date.getUTCSeconds() >> 1);
  return ((dosDate << 16) | dosTime) >>> 0;
}

/** Entry names are ASCII. Expo's `TextDecoder` is too slow for 100,000 of them. */
export function decodeEntryName(bytes: Uint8Array): string {
  return Reflect.apply(String.fromCharCode, null, bytes);
}

export function encodeLocalHeader(entry: ZipEntry): Uint8Array {
  const header = LOCAL_HEADER.encode(createHeaderFields(SIGNATURES.localHeader, entry));
  return concatBytes([header, encodeUtf8(entry.name)]);
}

export function encodeCentralHeader(entry: ZipEntry): Uint8Array {
  const extra = needsZip64(entry) ? encodeZip64Extra(entry.headerOffset) : new Uint8Array();
  const fields = createHeaderFields(SIGNATURES.centralHeader, entry);
  fields.versionMadeBy = ZIP64_VERSION;
  fields.extraLength = extra.length;
  fields.headerOffset = Math.min(entry.headerOffset, MAX_UINT32);
  return concatBytes([CENTRAL_HEADER.encode(fields), encodeUtf8(entry.name), extra]);
}

/** Returns null if no local header starts at `headerOffset`. The entry's data may be incomplete. */
export async function readLocalHeader(
  file: ReadableFile,
  headerOffset: number,
): Promise<LocalZipEntry | null> {
  if (headerOffset >= file.sizeBytes) return null;
  const bytes = await file.read(headerOffset, LOCAL_HEADER.sizeBytes + MAX_NAME_BYTES);
  const header = LOCAL_HEADER.decode(bytes);
  if (header?.signature !== SIGNATURES.localHeader) return null;
  const nameEnd = LOCAL_HEADER.sizeBytes + header.nameLength;
  return {
    name: decodeEntryName(bytes.subarray(LOCAL_HEADER.sizeBytes, nameEnd)),
    headerOffset,
    dataOffset: headerOffset + nameEnd + header.extraLength,
    sizeBytes: header.compressedSize,
    crc32: header.crc32,
    dosDateTime: header.dosDateTime,
  };
}

function createHeaderFields(signature: number, entry: ZipEntry): Record<string, number> {
  return {
    signature,
    versionNeeded: needsZip64(entry) ? ZIP64_VERSION : STORED_ENTRY_VERSION,
    dosDateTime: entry.dosDateTime,
    crc32: entry.crc32,
    compressedSize: entry.sizeBytes,
    uncompressedSize: entry.sizeBytes,
    nameLength: entry.name.length,
  };
}

function needsZip64(entry: ZipEntry): boolean {
  return entry.headerOffset >= MAX_UINT32;
}

function encodeZip64Extra(headerOffset: number): Uint8Array {
  return concatBytes([
    EXTRA_HEADER.encode({ id: ZIP64_EXTRA_ID, dataLength: ZIP64_EXTRA_VALUE.sizeBytes }),
    ZIP64_EXTRA_VALUE.encode({ value: headerOffset }),
  ]);
}
