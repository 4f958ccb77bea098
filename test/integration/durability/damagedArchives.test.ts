import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { crc32 } from 'node:zlib';

import { MemoryFileSystem } from '../../../dev/fakes/MemoryFileSystem';
import { ArchiveFormatError } from '../../../src/core/archive/ArchiveFormatError';
import { RecordingReader } from '../../../src/core/recording/RecordingReader';
import { createTestServices } from '../../support/createTestServices';
import { openRecorder } from '../../support/recording/openRecorder';
import { SHORT_WALK, TOOL_SCRIPTS } from './toolScripts';

/** A local header is read with the longest name, whatever the size of the file. */
const MAX_HEADER_BYTES = 285;

let validBytes: Uint8Array;
let validEntries: Record<string, Buffer>;

beforeAll(async () => {
  const app = await openRecorder(createTestServices(SHORT_WALK));
  const item = await (await TOOL_SCRIPTS.diagnostic(app)).stop();
  validBytes = app.services.files.getBytes(item.filePath);
  validEntries = Object.fromEntries((await app.readItemArchive(item)).entries);
});

/** Reads every entry. A read that would allocate more than the file holds is a plain error. */
async function readRecording(bytes: Uint8Array, signal?: AbortSignal) {
  const files = new MemoryFileSystem();
  files.openForRead = async () => ({
    sizeBytes: bytes.length,
    async read(offset, length) {
      if (offset < 0 || length > Math.max(bytes.length, MAX_HEADER_BYTES)) {
        throw new Error(`Unbounded read of length ${length} at offset ${offset}`);
      }
      return bytes.slice(offset, offset + length);
    },
    async close() {},
  });
  const reader = await RecordingReader.open({ files, computeCrc32: crc32 }, 'archive.zip');
  return {
    manifest: reader.manifest,
    frames: await reader.readFrames(signal),
    accelerometer: await reader.readImuSamples('accelerometer'),
    gyroscope: await reader.readImuSamples('gyroscope'),
    events: await reader.readEvents(),
    annotations: await reader.readAnnotations(),
    images: await Promise.all(
      reader.imageTimestampsUs.map((timestampUs) => reader.readImage(timestampUs)),
    ),
  };
}

/** Resolves to null if the reader reports a format error. */
function tryReadRecording(bytes: Uint8Array) {
  return readRecording(bytes).catch((error) => {
    expect(error).toBeInstanceOf(ArchiveFormatError);
    return null;
  });
}

/** An archive with correct checksums, in which `editText` has changed one entry. */
function editEntry(name: string, editText: (text: string) => string) {
  const editedBytes = Buffer.from(editText(validEntries[name].toString()));
  return zipSync({ ...validEntries, [name]: editedBytes }, { level: 0 });
}

describe('fuzzing', () => {
  test('overwritten ZIP bytes give a format error or the original rows', async () => {
    const { images: _, ...expectedRows } = await readRecording(validBytes);
    const mutationArbitrary = fc.record({
      offset: fc.nat(validBytes.length - 4),
      bytes: fc.oneof(
        fc.uint8Array({ minLength: 1, maxLength: 4 }),
        fc.constantFrom([0, 0, 0, 0], [0xff, 0xff], [0xff, 0xff, 0xff, 0xff], [0x50, 0x4b, 6, 7]),
      ),
    });
    const mutationsArbitrary = fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 });
    await fc.assert(
      fc.asyncProperty(mutationsArbitrary, async (mutations) => {
        const mutatedBytes = validBytes.slice();
        for (const { offset, bytes } of mutations) mutatedBytes.set(bytes, offset);
        const recording = await tryReadRecording(mutatedBytes);
        if (recording) expect(recording).toMatchObject(expectedRows);
      }),
      { numRuns: 1000 },
    );
  });

  test('a truncated ZIP file gives a format error', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(validBytes.length - 1), async (sizeBytes) => {
        expect(await tryReadRecording(validBytes.slice(0, sizeBytes))).toBeNull();
      }),
    ));

  test.each(['frames.csv', 'gyroscope.csv', 'manifest.json', 'events.jsonl', 'annotations.json'])(
    'replaced tokens of %s give a format error or finite numbers',
    (name) => {
      const tokens = validEntries[name].toString().split(/([,:\n{}[\]])/);
      const mutationArbitrary = fc.record({
        tokenIndex: fc.nat(tokens.length - 1),
        text: fc.oneof(
          fc.string({ unit: 'binary' }),
          fc.json({ maxDepth: 1 }),
          fc.constantFrom('', ',', '"', '\n', '\r', '\0', 'NaN', '1e999', '-1', 'null'),
        ),
      });
      const checkNumber = (_, value) => {
        if (typeof value === 'number' && !Number.isFinite(value)) throw new Error(`Read ${value}`);
        return value;
      };
      return fc.assert(
        fc.asyncProperty(mutationArbitrary, async ({ tokenIndex, text }) => {
          const bytes = editEntry(name, () => tokens.with(tokenIndex, text).join(''));
          const recording = await tryReadRecording(bytes);
          expect(() => JSON.stringify(recording, checkNumber)).not.toThrow();
        }),
        { numRuns: 300 },
      );
    },
  );
});

describe('the error names the cause for', () => {
  test.each([
    ['manifest.json', '"formatVersion": 1', '"formatVersion": 2', 'Unsupported version 2'],
    ['manifest.json', '"width": 1280', '"width": 0', 'manifest.json: camera.width'],
    ['frames.csv', 'qw', 'w', 'frames.csv, row 1: The header has no column qw'],
    ['frames.csv', '\n400000,', '\n0,', 'frames.csv, row 3: timestamp_us 0 does not increase'],
    ['frames.csv', 'normal', 'lost', 'Unknown tracking_status "lost"'],
    ['gyroscope.csv', '0.000000', 'x', 'gyroscope.csv, row 2: "x" is not a number'],
    ['events.jsonl', '0.8', '1e999', 'events.jsonl, row 1: translationM'],
  ])('%s with %j replaced by %j', async (name, text, replacement, expectedMessage) => {
    const bytes = editEntry(name, (content) => content.replace(text, replacement));
    await expect(readRecording(bytes)).rejects.toThrow(expectedMessage);
  });

  test.each([
    ['a line of 1 MB', 'frames.csv', '0'.repeat(1e6), 'A line exceeds the limit'],
    ['a manifest of 11 MB', 'manifest.json', ' '.repeat(11e6), 'the limit is 10000000'],
    ['deep nesting', 'manifest.json', '['.repeat(1e5) + ']'.repeat(1e5), 'manifest.json: '],
  ])('%s', async (_, name, text, expectedMessage) => {
    await expect(readRecording(editEntry(name, () => text))).rejects.toThrow(expectedMessage);
  });

  test('an archive that was repacked with compression', async () => {
    await expect(readRecording(zipSync(validEntries))).rejects.toThrow('is compressed');
  });
});

describe('the content is unchanged by', () => {
  test.each([
    ['a byte order mark', 'frames.csv', (text) => `\ufeff${text}`],
    ['CRLF line ends', 'frames.csv', (text) => text.replaceAll('\n', '\r\n')],
    ['an added column', 'frames.csv', (text) => text.replaceAll('\n', ',depth\n')],
    ['an added event type', 'events.jsonl', (text) => `{"timestampUs":0,"type":"gnss"}\n${text}`],
    ['an added field', 'manifest.json', (text) => text.replace('{', '{"operator":"A",')],
    ['other statistics', 'manifest.json', (text) => text.replace('{', '{"captureStats":{},')],
  ])('%s', async (_, name, editText) => {
    expect(await readRecording(editEntry(name, editText))).toEqual(await readRecording(validBytes));
  });
});

test('readFrames rejects when its signal is aborted', async () => {
  await expect(readRecording(validBytes, AbortSignal.abort())).rejects.toThrow('aborted');
});
