import * as fc from 'fast-check';
import { unzipSync } from 'fflate';
import { crc32 } from 'node:zlib';

import { MemoryFileSystem } from '../../../dev/fakes/MemoryFileSystem';
import { readZipEntries } from '../../../test/support/recording/readArchive';
import { ZipIndex } from './ZipIndex';
import { ZipReader } from './ZipReader';
import { completeZipFile, createMemoryEntry, ZipWriter } from './ZipWriter';

const PATH = 'archive.zip';
const modifiedAt = new Date('2027-01-07T14:05:09Z');

async function writeZip(entries, files = new MemoryFileSystem(), index = undefined) {
  await completeZipFile({ files, computeCrc32: crc32 }, PATH, { index, entries, modifiedAt });
  return { bytes: await files.readFile(PATH), file: await files.openForRead(PATH) };
}

test('writes any chunks so that another reader returns them', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.array(fc.uint8Array())), async (chunkLists) => {
      const entries = chunkLists.map((chunks, index) => createMemoryEntry(`a/${index}`, chunks));
      const contents = (await readZipEntries((await writeZip(entries)).bytes)).values();
      expect([...contents]).toEqual(chunkLists.map((chunks) => Buffer.concat(chunks)));
    }),
  ));

test('gives the same bytes when the completion is repeated', async () => {
  const files = new MemoryFileSystem();
  const writer = new ZipWriter(await files.openForAppend(PATH), crc32, modifiedAt);
  await writer.addEntry('image.jpg', Uint8Array.of(1, 2));
  const entries = [createMemoryEntry('manifest.json', [Uint8Array.of(3)])];
  const first = await writeZip(entries, files, writer.index);
  const second = await writeZip(entries, files, writer.index);
  expect(second.bytes).toEqual(first.bytes);
});

test.each(['', 'é.txt', 'a'.repeat(256)])('refuses the entry name %j', async (name) => {
  await expect(writeZip([createMemoryEntry(name, [])])).rejects.toThrow('printable ASCII');
});

describe('Zip64 with 65,536 entries', () => {
  const names = Array.from({ length: 65_536 }, (_, index) => `${index}.jpg`);
  let zip;

  beforeAll(async () => {
    zip = await writeZip(names.map((name) => createMemoryEntry(name, [])));
  });

  test('is listed whole by another reader', () => {
    expect(Object.keys(unzipSync(zip.bytes))).toHaveLength(names.length);
  });

  test('is listed whole by ZipReader', async () => {
    const reader = await ZipReader.open(zip.file, crc32);
    expect([...reader.listEntryNames()]).toHaveLength(names.length);
  });
});

test('ZipReader finds an entry that was written past 4 GiB', async () => {
  // Only the bytes from `startOffset` exist.
  const startOffset = 5e9;
  const files = new MemoryFileSystem();
  const index = Object.assign(new ZipIndex(), { endOffset: startOffset });
  const writer = new ZipWriter(await files.openForAppend(PATH), crc32, modifiedAt, index);
  await writer.addEntry('padding', new Uint8Array(70_000));
  await writer.finish([createMemoryEntry('last', [Uint8Array.of(1, 2)])]);
  const tail = await files.openForRead(PATH);
  const read = (offset, length) => tail.read(offset - startOffset, length);
  const file = { ...tail, sizeBytes: startOffset + tail.sizeBytes, read };
  const reader = await ZipReader.open(file, crc32);
  expect(await reader.readEntry('last', 2)).toEqual(Uint8Array.of(1, 2));
});
