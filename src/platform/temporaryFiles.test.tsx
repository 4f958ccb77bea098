import { File, Paths } from 'expo-file-system';

import { deleteTemporaryFiles } from './temporaryFiles';

const CONTAINER = Paths.document.parentDirectory;

function createFile(directory, path) {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  return file;
}

test('accepts a phone that has no temporary directory', async () => {
  await expect(deleteTemporaryFiles()).resolves.toBeUndefined();
});

test.each([
  ['a query image that a crash left behind', Paths.cache, 'ImageManipulator/1.jpg'],
  ['a cached HTTP response', Paths.cache, 'http-cache/1.0'],
  ['the copy of a picked file', CONTAINER, 'tmp/org.example.app-Inbox/annotations.json'],
])('deletes %s', async (_description, directory, path) => {
  const file = createFile(directory, path);
  await deleteTemporaryFiles();
  expect(file.exists).toBe(false);
});

test.each([
  ['a cached font', Paths.cache, 'ExponentAsset-1.ttf'],
  ['a temporary file of the system', CONTAINER, 'tmp/CFNetworkDownload_1.tmp'],
])('keeps %s', async (_description, directory, path) => {
  const file = createFile(directory, path);
  await deleteTemporaryFiles();
  expect(file.exists).toBe(true);
});
