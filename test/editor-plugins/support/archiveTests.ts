import { readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { crc32 } from 'node:zlib';

import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { NodeFileSystem } from '../../../dev/node/NodeFileSystem';
import { ZipIndex } from '../../../src/core/archive/ZipIndex';
import { completeZipFile, createMemoryEntry } from '../../../src/core/archive/ZipWriter';
import type { ReplayEngine } from './ReplayEngine';
import { createTestPath } from './testDirectory';
import { createTestContent, writeTestArchive } from './testRecording';

function writeBytes(bytes: Uint8Array) {
  const path = createTestPath('modified.zip');
  writeFileSync(path, bytes);
  return path;
}

async function readTestEntries() {
  return unzipSync(readFileSync(await writeTestArchive()));
}

async function writeWithEditedEntry(name: string, editText: (text: string) => string) {
  const entries = await readTestEntries();
  entries[name] = strToU8(editText(strFromU8(entries[name])));
  return writeBytes(zipSync(entries, { level: 0 }));
}

/** The entries follow a hole in a sparse file, which takes no disk space. */
async function writeAtOffset(offset: number) {
  const path = createTestPath('sparse.zip');
  const services = { files: new NodeFileSystem(dirname(path)), computeCrc32: crc32 };
  const entries = Object.entries(await readTestEntries());
  await completeZipFile(services, basename(path), {
    index: Object.assign(new ZipIndex(), { endOffset: offset }),
    entries: entries.map(([name, bytes]) => createMemoryEntry(name, [bytes])),
    modifiedAt: new Date(),
  });
  return path;
}

export function defineArchiveTests(engine: ReplayEngine) {
  function getOpenErrors(paths: string[]) {
    return engine.runCommands(paths.map((path) => `open=${path}`)).map((state) => state.error);
  }

  function getOpenError(path: string) {
    return getOpenErrors([path])[0];
  }

  describe('names the cause for', () => {
    test('an unsupported formatVersion', async () => {
      const path = await writeTestArchive({ manifest: { formatVersion: 2, camera: 'moved' } });
      expect(getOpenError(path)).toMatch('Unsupported formatVersion 2; expected 1');
    });

    test('a diagnostic dump', () => {
      const manifest = strToU8(JSON.stringify({ formatVersion: 1, type: 'diagnostic_dump' }));
      const path = writeBytes(zipSync({ 'manifest.json': manifest }, { level: 0 }));
      expect(getOpenError(path)).toMatch('diagnostic dump');
    });

    test('a file that is truncated at any length', async () => {
      const bytes = readFileSync(await writeTestArchive());
      const lengths = [0, 3, bytes.length - 1, ...fc.sample(fc.nat(bytes.length - 1), 20)];

      const errors = getOpenErrors(lengths.map((length) => writeBytes(bytes.subarray(0, length))));

      expect(errors).toEqual(lengths.map(() => expect.stringContaining('truncated')));
    });

    test('an archive that was extracted and recompressed', async () => {
      const path = writeBytes(zipSync({ hall: await readTestEntries() }));
      expect(getOpenError(path)).toMatch('recompressed');
    });

    test('a damaged central directory', async () => {
      const bytes = readFileSync(await writeTestArchive());
      bytes.fill(0xff, bytes.length - 400, bytes.length - 200);
      expect(getOpenError(writeBytes(bytes))).toMatch('ZIP directory is damaged');
    });

    test('a file of another format', () => {
      expect(getOpenError(writeBytes(strToU8('<html></html>')))).toMatch('not a ZIP archive');
    });

    test('a ZIP file that is not a recording', () => {
      const path = writeBytes(zipSync({ 'notes.txt': strToU8('notes') }, { level: 0 }));
      expect(getOpenError(path)).toMatch('manifest.json is missing');
    });

    test('a missing file', () => {
      expect(getOpenError(createTestPath('missing.zip'))).toMatch('missing.zip');
    });

    test('a recording without frames', async () => {
      const path = await writeTestArchive({ frames: [], images: [], events: [] });
      expect(getOpenError(path)).toMatch('no frames');
    });

    test.each([
      ['manifest.json', '{"formatVersion":'],
      ['manifest.json', '{"formatVersion":1,"type":"sim_recording"}'],
      ['frames.csv', 'timestamp_us,tx\n0,0\n'],
      ['gyroscope.csv', ''],
      ['events.jsonl', 'marker\n'],
      [
        'events.jsonl',
        '{"type":"localization","timestampUs":0,"latencyMs":1,"result":"localized"}',
      ],
      ['annotations.json', '[{"id":"door"}]'],
    ])('%s with the content %j', async (name, text) => {
      const path = await writeWithEditedEntry(name, () => text);
      expect(getOpenError(path)).toMatch(`${name} is missing or damaged`);
    });
  });

  test('closes the previous recording when another fails to open', async () => {
    const paths = [await writeTestArchive(), createTestPath('missing.zip')];
    const states = engine.runCommands(paths.map((path) => `open=${path}`));
    expect(states.map((state) => state.frameTimestampUs)).toEqual([0, -1]);
  });

  test('selects CSV columns by name', async () => {
    const path = await writeWithEditedEntry('frames.csv', (text) => text.replace(/.+/g, 'new,$&'));
    const states = engine.runCommands([`open=${path}`, 'seek=2000000']);
    expect(states[1].events).toContainEqual(['tracking', 'relocalizing']);
  });

  test('ignores an unknown event type', async () => {
    const event = JSON.stringify({ timestampUs: 0, type: 'plane', result: { area: 2 } });
    expect(getOpenError(await writeWithEditedEntry('events.jsonl', () => event))).toBe('');
  });

  test('reads images beyond 4 GiB', async () => {
    const [view] = await engine.renderViews([`open=${await writeAtOffset(2 ** 32)}`], [400_000]);
    expect(view.imageTimestampUs).toBe(400_000);
  });

  test('reads the last of 70,000 images', async () => {
    const content = await createTestContent();
    const timestampsUs = Array.from({ length: 70_000 }, (_, index) => index * 100_000);
    const frames = timestampsUs.map((timestampUs) => ({ ...content.frames[0], timestampUs }));
    const images = timestampsUs.map((timestampUs) => ({
      timestampUs,
      jpegBytes: Uint8Array.of(0),
    }));
    images[0].jpegBytes = content.images[0].jpegBytes;
    images.at(-1).jpegBytes = content.images[5].jpegBytes;
    const path = await writeTestArchive({ frames, images });

    const [view] = await engine.renderViews([`open=${path}`], [timestampsUs.at(-1)]);

    expect(view.imageTimestampUs).toBe(content.images[5].timestampUs);
  });
}
