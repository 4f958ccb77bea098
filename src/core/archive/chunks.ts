import { concatBytes } from '../concatBytes';
import type { ReadableFile } from '../files/FileSystem';
import { decodeUtf8, LINE_FEED } from '../text/utf8';
import type { TimeSlice } from '../TimeSlice';
import { ArchiveFormatError } from './ArchiveFormatError';

const FILE_CHUNK_BYTES = 512 * 1024;
/** Parsing this much text takes a few milliseconds without a JIT. It also limits a line's size. */
const TEXT_BLOCK_BYTES = 16 * 1024;

/** Bytes that need not fit in memory. Each call passes all of them to `handleChunk`, in order. */
export type ChunkSource = (handleChunk: (chunk: Uint8Array) => Promise<void>) => Promise<void>;

export function createMemorySource(chunks: readonly Uint8Array[]): ChunkSource {
  return async (handleChunk) => {
    for (const chunk of chunks) await handleChunk(chunk);
  };
}

export function createFileSource(
  file: ReadableFile,
  startOffset: number,
  sizeBytes: number,
): ChunkSource {
  const endOffset = startOffset + sizeBytes;
  return async (handleChunk) => {
    for (let offset = startOffset; offset < endOffset; offset += FILE_CHUNK_BYTES) {
      const length = Math.min(FILE_CHUNK_BYTES, endOffset - offset);
      await handleChunk(await readRange(file, offset, length));
    }
  };
}

/** Checks the range before it allocates, because `offset` and `length` come from the file. */
export async function readRange(
  file: ReadableFile,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset + length > file.sizeBytes) {
    throw new ArchiveFormatError(
      `${length} bytes at offset ${offset} exceed the file size of ${file.sizeBytes} bytes`,
    );
  }
  return file.read(offset, length);
}

/** Passes UTF-8 text in blocks of whole lines. Only the last block can lack its line feed. */
export async function readTextBlocks(
  source: ChunkSource,
  timeSlice: TimeSlice,
  handleBlock: (text: string) => void,
): Promise<void> {
  let remainder: Uint8Array = new Uint8Array();
  await source(async (chunk) => {
    remainder = concatBytes([remainder, chunk]);
    for (let end = findBlockEnd(remainder); end > 0; end = findBlockEnd(remainder)) {
      handleBlock(decodeUtf8(remainder.subarray(0, end)));
      remainder = remainder.subarray(end);
      await timeSlice.yieldIfExpired();
    }
    if (remainder.length >= TEXT_BLOCK_BYTES) {
      throw new ArchiveFormatError(`A line exceeds the limit of ${TEXT_BLOCK_BYTES} bytes`);
    }
  });
  if (remainder.length > 0) handleBlock(decodeUtf8(remainder));
}

function findBlockEnd(bytes: Uint8Array): number {
  return bytes.lastIndexOf(LINE_FEED, TEXT_BLOCK_BYTES - 1) + 1;
}
