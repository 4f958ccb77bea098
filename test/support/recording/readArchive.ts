import { crc32 } from 'node:zlib';
import { fromBufferPromise } from 'yauzl';

/**
 * Returns the entries by name, read without the app's code. It rejects duplicates, compression,
 * and a size or CRC-32 that differs between the data, the local header and the central directory.
 */
export async function readZipEntries(bytes: Uint8Array) {
  const buffer = Buffer.from(bytes);
  const zipFile = await fromBufferPromise(buffer);
  const entries = new Map<string, Buffer>();
  for await (const entry of zipFile.eachEntry()) {
    const localHeader = await zipFile.readLocalFileHeaderPromise(entry);
    const { fileDataStart } = localHeader;
    const data = buffer.subarray(fileDataStart, fileDataStart + entry.compressedSize);
    const describesData = (header) =>
      header.compressionMethod === 0 &&
      header.uncompressedSize === data.length &&
      header.crc32 === crc32(data);
    if (!describesData(entry) || !describesData(localHeader) || entries.has(entry.fileName)) {
      throw new Error(`The entry ${entry.fileName} is a duplicate or differs from its headers`);
    }
    entries.set(entry.fileName, data);
  }
  return entries;
}

/** Reads a recording's archive without the app's code. */
export async function readArchive(bytes: Uint8Array) {
  const entries = await readZipEntries(bytes);
  const readLines = (name: string) => entries.get(name).toString().split('\n').filter(Boolean);
  const listTimestampsUs = (directory: string) =>
    [...entries.keys()]
      .filter((name) => name.startsWith(directory))
      .map((name) => parseInt(name.slice(directory.length), 10));
  const readColumn = (name: string, column: string) => {
    const [header, ...rows] = readLines(name).map((line) => line.split(','));
    return rows.map((cells) => cells[header.indexOf(column)]);
  };
  return {
    entries,
    manifest: JSON.parse(entries.get('manifest.json').toString()),
    frameTimestampsUs: readColumn('frames.csv', 'timestamp_us').map(Number),
    gyroscopeTimestampsUs: readColumn('gyroscope.csv', 'timestamp_us').map(Number),
    imageTimestampsUs: listTimestampsUs('images/'),
    queryTimestampsUs: listTimestampsUs('queries/'),
    events: readLines('events.jsonl').map((line) => JSON.parse(line)),
    readColumn,
  };
}
