import { Directory, File, Paths } from 'expo-file-system';

import { DeviceFileSystem } from './DeviceFileSystem';

// These tests run on the in-memory file system that expo-file-system supplies to Jest.

const fileUtilities = {
  async truncateFile(uri, sizeBytes) {
    const file = new File(uri);
    file.write(file.bytesSync().slice(0, sizeBytes));
  },
};

let files;

beforeEach(async () => {
  const root = new Directory(Paths.document, 'data');
  root.create();
  files = new DeviceFileSystem(root.uri, fileUtilities);
});

afterEach(() => files.deletePath(''));

async function readBytes(path) {
  return [...(await files.readFile(path))];
}

test('creates a missing file for appending', async () => {
  const file = await files.openForAppend('journal');
  await file.append(Uint8Array.of(1, 2));
  expect(await readBytes('journal')).toEqual([1, 2]);
});

test('appends after the existing content', async () => {
  await files.writeFile('journal', Uint8Array.of(1, 2));
  const file = await files.openForAppend('journal');
  await file.append(Uint8Array.of(3));
  expect(await readBytes('journal')).toEqual([1, 2, 3]);
});

test('appends at the new end of a file that was truncated while open', async () => {
  const file = await files.openForAppend('journal');
  await file.append(Uint8Array.of(1, 2, 3));
  await files.truncateFile('journal', 1);
  await file.append(Uint8Array.of(4));
  expect(await readBytes('journal')).toEqual([1, 4]);
});

test('replaces a longer file completely', async () => {
  await files.writeFile('image', Uint8Array.of(1, 2, 3));
  await files.writeFile('image', Uint8Array.of(4));
  expect(await readBytes('image')).toEqual([4]);
});

test('reads ranges in any order', async () => {
  await files.writeFile('archive', Uint8Array.of(1, 2, 3, 4));
  const file = await files.openForRead('archive');
  expect([...(await file.read(2, 2)), ...(await file.read(0, 1))]).toEqual([3, 4, 1]);
});

test('moves a file to its new name', async () => {
  await files.writeFile('old.zip', Uint8Array.of(1));
  await files.moveFile('old.zip', 'new name.zip');
  expect(await files.listDirectory('')).toEqual(['new name.zip']);
});

describe.each(['hall a (2).zip', 'Зал 大厅.zip', '100% #1?.zip', 'a[1]^b|c.zip'])(
  'the name %s',
  (name) => {
    test('is listed as it was written', async () => {
      await files.writeFile(name, Uint8Array.of(1));
      expect(await files.listDirectory('')).toEqual([name]);
    });

    test('gives a URI of characters that Android and iOS accept', () => {
      expect(files.getUri(name)).toMatch(/^file:[\w/.%()-]+$/);
    });
  },
);

test('lists a decomposed name in NFC', async () => {
  await files.writeFile('Cafe\u0301.zip', Uint8Array.of(1));
  expect(await files.listDirectory('')).toEqual(['Caf\u00e9.zip']);
});

test('lists nothing for a missing directory', async () => {
  expect(await files.listDirectory('missing')).toEqual([]);
});

test('returns null as the size of a missing file', async () => {
  expect(await files.getFileSize('missing')).toBeNull();
});

test('keeps the contents of a directory that is created again', async () => {
  await files.createDirectory('items/1');
  await files.writeFile('items/1/archive', Uint8Array.of(1));
  await files.createDirectory('items/1');
  expect(await files.getFileSize('items/1/archive')).toBe(1);
});

test('deletes a directory with its contents', async () => {
  await files.createDirectory('items');
  await files.writeFile('items/archive', Uint8Array.of(1));
  await files.deletePath('items');
  expect(await files.listDirectory('')).toEqual([]);
});

test('accepts the deletion of a missing path', async () => {
  await expect(files.deletePath('missing')).resolves.toBeUndefined();
});
