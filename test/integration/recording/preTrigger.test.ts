import { PreTriggerBuffer } from '../../../src/core/recording/PreTriggerBuffer';
import { createTestServices } from '../../support/createTestServices';
import { createWalk } from '../../support/createWalk';
import { openRecorder } from '../../support/recording/openRecorder';

async function bufferUntil(timeS, walk = createWalk(60)) {
  const app = await openRecorder(createTestServices(walk));
  const preTrigger = new PreTriggerBuffer(app.toolkit.arSession);
  preTrigger.start();
  await app.advanceTo(timeS);
  const options = { type: 'diagnostic_recording', imageMode: 'every_frame', preTrigger } as const;
  const recordArchive = async (durationS = 0) =>
    app.readItemArchive(await app.recordItem(durationS, options));
  return { ...app, preTrigger, recordArchive };
}

test('holds the frames of the last 30 s', async () => {
  const { manifest } = await (await bufferUntil(40)).recordArchive();
  expect(manifest).toMatchObject({ durationUs: 30e6, frameCount: 901 });
});

test('holds at most 30 MB', async () => {
  const walk = { ...createWalk(20), readImage: async () => new Uint8Array(1e6) };
  const { imageTimestampsUs } = await (await bufferUntil(20, walk)).recordArchive();
  // The frames and IMU samples count too, so a 30th image does not fit.
  expect(imageTimestampsUs).toHaveLength(29);
});

test('holds two camera images a second', async () => {
  const { imageTimestampsUs } = await (await bufferUntil(10)).recordArchive();
  expect(imageTimestampsUs).toHaveLength(20);
});

test('holds events and query images', async () => {
  const { preTrigger, advanceTo, recordArchive } = await bufferUntil(20);
  preTrigger.addEvent({ type: 'marker', timestampUs: 19e6 });
  preTrigger.addQueryImage({ timestampUs: 19e6, format: 'png', bytes: Uint8Array.of(1) });
  await advanceTo(40);
  expect(await recordArchive()).toMatchObject({
    events: [{ type: 'marker', timestampUs: 9e6 }],
    queryTimestampsUs: [9e6],
  });
});

test('dates the recording at the oldest buffered frame', async () => {
  const { openedAtMs, recordArchive } = await bufferUntil(40);
  expect(Date.parse((await recordArchive()).manifest.startedAt)).toBe(openedAtMs + 10_000);
});

test('joins the live streams without a gap or a dropped image', async () => {
  const { manifest } = await (await bufferUntil(5)).recordArchive(2);
  expect(manifest).toMatchObject({ frameCount: 211, droppedImageCount: 0, streamGaps: [] });
});

test('serves a second recording too', async () => {
  const { recordArchive } = await bufferUntil(5);
  await recordArchive(1);
  expect((await recordArchive(1)).manifest.durationUs).toBe(7e6);
});

test('discards the content of an earlier camera session', async () => {
  const { services, advanceTo, recordArchive } = await bufferUntil(5);
  services.appLifecycle.setValue('background');
  services.appLifecycle.setValue('active');
  await advanceTo(7);
  expect((await recordArchive()).manifest.durationUs).toBe(2e6);
});
