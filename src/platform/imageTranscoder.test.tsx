import { File, Paths } from 'expo-file-system';

import { MemoryFileSystem } from '../../dev/fakes/MemoryFileSystem';
import { createImageTranscoder } from './imageTranscoder';

const OPTIONS = {
  rotationDeg: 90,
  size: { width: 540, height: 960 },
  format: 'jpeg',
  jpegQuality: 0.8,
};

/** The fake manipulator writes the list of its operations as the content of the output file. */
function createTranscoder({ canSave = true } = {}) {
  const cacheFiles = new MemoryFileSystem();
  const outputFiles = [];
  const retainedObjects = new Set(['context', 'image']);
  const operations = [];
  const image = {
    async saveAsync({ format }) {
      if (!canSave) throw new Error('The disk is full');
      const outputFile = new File(Paths.cache, `output.${format}`);
      outputFiles.push(outputFile);
      operations.push(format);
      outputFile.write(operations.join(', '));
      return { uri: outputFile.uri, width: 539, height: 960 };
    },
    release: () => retainedObjects.delete('image'),
  };
  const addOperation = (operation) => {
    operations.push(operation);
    return context;
  };
  const context = {
    rotate: (rotationDeg) => addOperation(`rotate ${rotationDeg}`),
    resize: ({ width, height }) => addOperation(`resize ${width}x${height}`),
    renderAsync: async () => image,
    release: () => retainedObjects.delete('context'),
  };
  const transcoder = createImageTranscoder({ manipulate: () => context }, cacheFiles);
  const transcodeImage = (options) =>
    transcoder.transcodeImage(Uint8Array.of(1), { ...OPTIONS, ...options });
  return { transcodeImage, cacheFiles, outputFiles, retainedObjects };
}

test('rotates, then resizes, then encodes', async () => {
  const { bytes } = await createTranscoder().transcodeImage();
  expect(new TextDecoder().decode(bytes)).toBe('rotate 90, resize 540x960, jpeg');
});

test('encodes a PNG from a JPEG, which has no alpha channel', async () => {
  const { bytes } = await createTranscoder().transcodeImage({ format: 'png' });
  expect(new TextDecoder().decode(bytes)).toBe('rotate 90, resize 540x960, jpeg, png');
});

test('returns the size of the encoded image instead of the requested size', async () => {
  expect(await createTranscoder().transcodeImage()).toMatchObject({ width: 539, height: 960 });
});

test('rejects with the error of a failed save', async () => {
  const { transcodeImage } = createTranscoder({ canSave: false });
  await expect(transcodeImage()).rejects.toThrow('The disk is full');
});

test('deletes the intermediate file and the output file', async () => {
  const { transcodeImage, outputFiles } = createTranscoder();
  await transcodeImage({ format: 'png' });
  expect(outputFiles.map((file) => file.exists)).toEqual([false, false]);
});

describe.each([
  ['success', true],
  ['failure', false],
])('after a %s', (_outcome, canSave) => {
  test('deletes the input file', async () => {
    const { transcodeImage, cacheFiles } = createTranscoder({ canSave });
    await Promise.allSettled([transcodeImage()]);
    expect(await cacheFiles.listDirectory('transcoder')).toEqual([]);
  });

  test('releases the native bitmaps', async () => {
    const { transcodeImage, retainedObjects } = createTranscoder({ canSave });
    await Promise.allSettled([transcodeImage()]);
    expect([...retainedObjects]).toEqual([]);
  });
});
