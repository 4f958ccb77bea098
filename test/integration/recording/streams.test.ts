import { createTestServices } from '../../support/createTestServices';
import { createWalk } from '../../support/createWalk';
import { createJumpingWalk, createWalkWithStatus } from '../../support/faultyWalks';
import { openRecorder, RECORD_OPTIONS, startRecorder } from '../../support/recording/openRecorder';

async function recordWalk(walk, durationS = 3) {
  const { recordItem, readItemArchive } = await openRecorder(createTestServices(walk));
  return readItemArchive(await recordItem(durationS));
}

const listTimestampsUs = (records) => records.map((record) => record.timestampUs);

test('stores every frame', async () => {
  const walk = createWalk(3);
  expect((await recordWalk(walk)).frameTimestampsUs).toEqual(listTimestampsUs(walk.frames));
});

test('stores every IMU sample', async () => {
  const walk = createWalk(3);
  expect((await recordWalk(walk)).gyroscopeTimestampsUs).toEqual(listTimestampsUs(walk.gyroscope));
});

test('stores an image unchanged, under the timestamp of its frame', async () => {
  const walk = createWalk(3);
  const { entries } = await recordWalk(walk);
  expect(entries.get('images/000001000000.jpg')).toEqual(Buffer.from(await walk.readImage(1e6)));
});

test('describes the recording in the manifest', async () => {
  const { services, openedAtMs, recordItem, readItemArchive } = await openRecorder();
  const item = await recordItem(2);
  expect((await readItemArchive(item)).manifest).toEqual({
    formatVersion: 1,
    id: item.id,
    type: 'sim_recording',
    startedAt: new Date(openedAtMs).toISOString(),
    durationUs: 2e6,
    stopReason: 'user',
    simulated: true,
    app: services.appInfo,
    device: services.deviceInfo,
    camera: { width: 1280, height: 720, imageRotationDeg: 90 },
    frameCount: 61,
    imageCount: 61,
    droppedImageCount: 0,
    location: null,
    streamGaps: [],
  });
});

test('stores the actual image size when the camera lacks that of the setting', async () => {
  const camera = { width: 640, height: 480, imageRotationDeg: 270 };
  expect((await recordWalk({ ...createWalk(3), camera })).manifest.camera).toEqual(camera);
});

test.each([
  ['no pose', { trackingStatus: 'unavailable', worldFromCamera: null, exposureUs: null }],
  ['a pose that is NaN', { worldFromCamera: [NaN, 0, 0, 0, 0, 0, 1], exposureUs: NaN }],
])('leaves the cells of a frame with %s empty', async (_, frame) => {
  const { entries } = await recordWalk(createWalk(3, () => frame));
  expect(entries.get('frames.csv').toString().split('\n')[1]).toBe(
    '0,0,unavailable,,,,,,,,1000.000,1000.000,642.000,357.000,',
  );
});

test('omits a frame that repeats a timestamp', async () => {
  const walk = createWalk(3);
  const frames = walk.frames.flatMap((frame) => [frame, frame]);
  const { frameTimestampsUs } = await recordWalk({ ...walk, frames }, 4);
  expect(frameTimestampsUs).toEqual(listTimestampsUs(walk.frames));
});

test.each([
  ['a tracking loss', createWalkWithStatus('relocalizing', 1, 2)],
  ['a pose discontinuity', createJumpingWalk(2, 1)],
])('starts a segment after %s', async (_, walk) => {
  const { readColumn, frameTimestampsUs } = await recordWalk(walk);
  expect(frameTimestampsUs[readColumn('frames.csv', 'segment_index').indexOf('1')]).toBe(2e6);
});

test('writes one event for a change of the thermal state', async () => {
  const { services, recorder, advanceTo, readItemArchive } = await startRecorder(1.5);
  services.arDevice.thermalState = 'serious';
  await advanceTo(5);
  const { events } = await readItemArchive(await recorder.stop());
  expect(events).toMatchObject([{ type: 'thermal', state: 'serious' }]);
});

describe('a recording that starts in mid-session', () => {
  /** The first recorded frame is that of 5 s. */
  async function startInMidSession() {
    const app = await openRecorder();
    await app.advanceTo(4.99);
    await app.recorder.start({ ...RECORD_OPTIONS, type: 'diagnostic_recording' });
    await app.advanceTo(7);
    return { ...app, stopAndRead: async () => app.readItemArchive(await app.recorder.stop()) };
  }

  function completeRequest(recorder, timestampUs) {
    recorder.addQueryImage({ timestampUs, format: 'png', bytes: Uint8Array.of(1) });
    const fields = { latencyMs: 3000, errorCode: null, mapId: 'm-1', mapFromCamera: null };
    recorder.addEvent({ timestampUs, type: 'localization', result: 'not_found', ...fields });
  }

  test('counts time from its first frame', async () => {
    const { frameTimestampsUs } = await (await startInMidSession()).stopAndRead();
    expect([frameTimestampsUs[0], frameTimestampsUs.at(-1)]).toEqual([0, 2e6]);
  });

  test('takes startedAt at its first frame', async () => {
    const { openedAtMs, stopAndRead } = await startInMidSession();
    expect(Date.parse((await stopAndRead()).manifest.startedAt)).toBe(openedAtMs + 5000);
  });

  test('omits the IMU samples from before its first frame', async () => {
    const { gyroscopeTimestampsUs } = await (await startInMidSession()).stopAndRead();
    expect(gyroscopeTimestampsUs.slice(0, 2)).toEqual([0, 10_000]);
  });

  test('omits a request that was in flight at its start', async () => {
    const { recorder, stopAndRead } = await startInMidSession();
    completeRequest(recorder, 4e6);
    expect(await stopAndRead()).toMatchObject({ events: [], queryTimestampsUs: [] });
  });

  test('moves a later request to its own clock', async () => {
    const { recorder, stopAndRead } = await startInMidSession();
    completeRequest(recorder, 6e6);
    expect(await stopAndRead()).toMatchObject({
      events: [{ timestampUs: 1e6 }],
      queryTimestampsUs: [1e6],
    });
  });
});

describe('a pause from 1 s to 3 s', () => {
  const isInPause = (timestampUs) => timestampUs > 1e6 && timestampUs < 3e6;
  let item;
  let archive;

  beforeAll(async () => {
    const { recorder, advanceTo, readItemArchive } = await startRecorder(1);
    recorder.pause();
    await advanceTo(2.99);
    recorder.resume();
    await advanceTo(4);
    item = await recorder.stop();
    archive = await readItemArchive(item);
  });

  test.each(['frame', 'image', 'gyroscope'])('has no %s data', (stream) => {
    expect(archive[`${stream}TimestampsUs`].filter(isInPause)).toEqual([]);
  });

  test('is marked by two events', () => {
    expect(archive.events).toEqual([
      { type: 'pause', timestampUs: 1e6 },
      { type: 'resume', timestampUs: 3e6 },
    ]);
  });

  test('ends a segment', () => {
    const rowIndex = archive.readColumn('frames.csv', 'segment_index').indexOf('1');
    expect(archive.frameTimestampsUs[rowIndex]).toBe(3e6);
  });

  test('does not count toward the duration of the item', () => {
    expect(item.durationS).toBe(2);
  });

  test('is not a stream gap', () => {
    expect(archive.manifest.streamGaps).toEqual([]);
  });
});
