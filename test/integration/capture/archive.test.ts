import { Playback } from '../../../src/core/playback/Playback';
import type { Leg } from '../../support/createRouteWalk';
import { listAllItems } from '../../support/recording/libraryItems';
import { launchApp } from '../../support/recording/openRecorder';
import { captureWalk, startCapture } from './startCapture';

const LEGS: Leg[] = [
  { durationS: 6, to: [0, 0, -4], yawDeg: 40 },
  { durationS: 1, trackingStatus: 'relocalizing' },
  { durationS: 9, to: [3, 0, -9] },
];

async function startPausedCapture() {
  const capture = await startCapture(LEGS);
  await capture.pauseBetween(9, 14);
  return capture;
}

async function recoverCapture() {
  const { services, advanceTo, readItemArchive } = await startPausedCapture();
  await advanceTo(17);
  const [item] = await listAllItems(await launchApp(services));
  return readItemArchive(item);
}

test('the COLMAP model and transforms.json name exactly the stored images', async () => {
  const { entries } = (await captureWalk(LEGS)).archive;
  const imageNames = [...entries.keys()].filter((name) => name.startsWith('images/'));
  const colmapNames = entries
    .get('sparse/0/images.txt')
    .toString()
    .match(/\d+\.jpg/g);
  const { frames } = JSON.parse(entries.get('transforms.json').toString());
  expect(colmapNames.map((name) => `images/${name}`)).toEqual(imageNames);
  expect(frames.map((frame) => frame.file_path)).toEqual(imageNames);
});

test('the library has the statistics of the manifest', async () => {
  const { library, finishCapture } = await startCapture(LEGS);
  const { item, stats } = await finishCapture();
  expect((await library.getItemStats(item.id)).captureStats).toEqual(stats);
});

test('the coverage that is read from the archive has the live area', async () => {
  const { toolkit, finishCapture } = await startPausedCapture();
  const { item, stats } = await finishCapture();
  const { coverage } = await Playback.open(toolkit, item.filePath);
  expect(coverage.computeCoveredAreaM2()).toBe(stats.coveredAreaM2);
});

describe('a capture that is recovered after a crash', () => {
  let stoppedArchive;
  let recoveredArchive;

  beforeAll(async () => {
    const { finishCapture } = await startPausedCapture();
    stoppedArchive = (await finishCapture()).archive;
    recoveredArchive = await recoverCapture();
  });

  test('has the statistics and findings that Stop gives', () => {
    expect(recoveredArchive.manifest).toMatchObject({
      stopReason: 'recovered',
      captureStats: stoppedArchive.manifest.captureStats,
    });
  });

  test.each([
    'sparse/0/cameras.txt',
    'sparse/0/images.txt',
    'sparse/0/points3D.txt',
    'transforms.json',
    'trajectory.tum',
  ])('has the %s that Stop gives', (name) => {
    const expectedText = stoppedArchive.entries.get(name).toString();
    expect(recoveredArchive.entries.get(name).toString()).toBe(expectedText);
  });
});
