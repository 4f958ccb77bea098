import fc from 'fast-check';

import { createTestServices } from '../../../test/support/createTestServices';
import { createWalk } from '../../../test/support/createWalk';
import { addRecording } from '../../../test/support/recording/libraryItems';
import { openToolkit } from '../Toolkit';
import { findLastIndexAtOrBefore } from './findLastIndexAtOrBefore';
import { Playback } from './Playback';
import { Player } from './Player';

async function openRecordedItem(source = createWalk(12)) {
  jest.useFakeTimers();
  const toolkit = await openToolkit(createTestServices(source));
  const item = await addRecording(toolkit, 'hall a', 11);
  const playback = await Playback.open(toolkit, item.filePath);
  return { toolkit, item, playback, player: new Player(playback) };
}

async function readCacheFiles({ cacheFiles }, directory) {
  const names = await cacheFiles.listDirectory(directory);
  return Promise.all(names.map((name) => cacheFiles.readFile(`${directory}/${name}`)));
}

test('findLastIndexAtOrBefore agrees with a linear search', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(50)), fc.nat(50), (timestampsUs, searchedUs) => {
      const values = timestampsUs
        .sort((first, second) => first - second)
        .map((timestampUs) => ({ timestampUs }));
      const expectedIndex = values.findLastIndex((value) => value.timestampUs <= searchedUs);
      expect(findLastIndexAtOrBefore(values, searchedUs)).toBe(expectedIndex);
    }),
  );
});

describe('Playback', () => {
  test('writes the recorded bytes of an image to the cache', async () => {
    const source = createWalk(12);
    const { toolkit, playback } = await openRecordedItem(source);
    await playback.loadImage(30);
    expect(await readCacheFiles(toolkit, 'playback')).toEqual([await source.readImage(1e6)]);
  });

  test('does not rotate an image that was taken in landscape', async () => {
    const { playback } = await openRecordedItem(
      createWalk(12, () => ({ worldFromCamera: [0, 0, 0, 0, 0, 0, 1] })),
    );
    expect((await playback.loadImage(0)).uprightRotationDeg).toBe(0);
  });

  test('draws no line across a tracking loss', async () => {
    const source = createWalk(12, (timeS) =>
      timeS > 4 && timeS < 6 ? { trackingStatus: 'relocalizing' } : {},
    );
    const { playback } = await openRecordedItem(source);
    expect(playback.timeline.plan.paths).toHaveLength(2);
  });
});

describe('Player', () => {
  test('skips an interval without images after one second', async () => {
    const walk = createWalk(12);
    const readImage = async (timestampUs) =>
      timestampUs > 0 && timestampUs < 9e6 ? null : walk.readImage(timestampUs);
    const { player } = await openRecordedItem({ ...walk, readImage });
    player.play();
    await jest.advanceTimersByTimeAsync(1200);
    expect(player.store.getState().image.frame.timestampUs).toBeGreaterThanOrEqual(9e6);
  });

  test('reads only the first and last images of a fast scrub', async () => {
    const source = createWalk(12);
    const { toolkit, player } = await openRecordedItem(source);
    for (let imageIndex = 0; imageIndex <= 30; imageIndex++) player.seekToImage(imageIndex);
    await jest.advanceTimersByTimeAsync(0);
    const expectedImages = await Promise.all([0, 1e6].map(source.readImage));
    expect(await readCacheFiles(toolkit, 'playback')).toEqual(expectedImages);
  });

  test('restarts when it plays from the last image', async () => {
    const { player } = await openRecordedItem();
    player.seekToImage(Infinity);
    player.play();
    expect(player.store.getState()).toMatchObject({ imageIndex: 0, isPlaying: true });
  });
});

describe('Thumbnails', () => {
  test('caches the first image of an item', async () => {
    const source = createWalk(12);
    const { toolkit, item } = await openRecordedItem(source);
    await toolkit.thumbnails.getUri(item);
    expect(await readCacheFiles(toolkit, 'thumbnails')).toEqual([await source.readImage(0)]);
  });

  test('keeps no image of a deleted item', async () => {
    const { toolkit, item } = await openRecordedItem();
    await toolkit.thumbnails.getUri(item);
    await toolkit.library.deleteItems([item.id]);
    expect(await readCacheFiles(toolkit, 'thumbnails')).toEqual([]);
  });
});
