import { unzipSync } from 'fflate';

import { FAKE_MAP_FROM_WORLD } from '../../../dev/fakes/FakeLocalizationService';
import { composePoses } from '../../../src/core/geometry/pose';
import { RecordingReader } from '../../../src/core/recording/RecordingReader';
import { createDriftingWalk } from '../../support/faultyWalks';
import { expectPosesClose } from '../../support/geometry/expectGeometry';
import { createAnnotationInWorld } from '../../support/localization/ScriptedLocalizationService';
import { listAllItems } from '../../support/recording/libraryItems';
import { startVerifier } from '../../support/sessions/startVerifier';

async function startRecordingAt(startS, options = {}) {
  const session = await startVerifier(options);
  await session.advanceTo(startS);
  await session.verifier.startRecording();
  return session;
}

async function stopRecordingAt(stopS, { verifier, toolkit, services, advanceTo }) {
  await advanceTo(stopS);
  const item = await verifier.recorder.stop();
  const reader = await RecordingReader.open(toolkit, item.filePath);
  const events = await reader.readEvents();
  return {
    item,
    reader,
    entryNames: Object.keys(unzipSync(services.files.getBytes(item.filePath))),
    listEvents: (type) => events.filter((event) => event.type === type),
  };
}

test('belongs to its session', async () => {
  const session = await startRecordingAt(1);
  const { item } = await stopRecordingAt(2, session);
  expect(item).toMatchObject({
    type: 'diagnostic_recording',
    sessionId: session.verifier.sessionId,
  });
});

test('begins 30 s before it was started', async () => {
  const { item } = await stopRecordingAt(42, await startRecordingAt(40));
  expect(item.durationS).toBeCloseTo(32, 0);
});

describe('started in mid-session with a request in flight', () => {
  let recording;

  // The recording covers 11 to 45 s. The requests of 10 and 40 s complete at 13 and 43 s.
  beforeAll(async () => {
    const session = await startRecordingAt(41, { script: () => ({ latencyMs: 3000 }) });
    recording = await stopRecordingAt(45, session);
  });

  test('has the requests whose query frames it contains, on its own clock', () => {
    const { listEvents } = recording;
    const timesS = listEvents('localization').map((event) => Math.round(event.timestampUs / 1e6));
    expect(timesS).toEqual([9, 19, 29]);
  });

  test('refers the pose of that request to the row of its query frame', async () => {
    const { reader, listEvents } = recording;
    const { timestampUs, mapFromCamera } = listEvents('localization').at(-1);
    const row = (await reader.readFrames()).find((frame) => frame.timestampUs === timestampUs);
    expectPosesClose(mapFromCamera, composePoses(FAKE_MAP_FROM_WORLD, row.worldFromCamera));
  });

  test('has one query image for each request', () => {
    const { entryNames, listEvents } = recording;
    expect(entryNames.filter((name) => name.startsWith('queries/'))).toEqual(
      listEvents('localization').map(
        (event) => `queries/${String(event.timestampUs).padStart(12, '0')}.jpg`,
      ),
    );
  });
});

test('contains a drift that happened before it was started', async () => {
  const session = await startRecordingAt(25, { source: createDriftingWalk(0.8) });
  const { listEvents } = await stopRecordingAt(26, session);
  const driftedFix = listEvents('localization')[1];
  expect(listEvents('drift')).toMatchObject([
    { timestampUs: driftedFix.timestampUs, translationM: expect.closeTo(0.8) },
  ]);
});

test('contains the markers from before and after its start', async () => {
  const session = await startVerifier();
  await session.advanceTo(2);
  session.verifier.addMarker();
  await session.verifier.startRecording();
  await session.advanceTo(4);
  session.verifier.addMarker();
  const { listEvents } = await stopRecordingAt(5, session);
  expect(listEvents('marker').map((event) => event.timestampUs)).toEqual([2e6, 4e6]);
});

test('contains the annotations, including one that is added while it runs', async () => {
  const session = await startRecordingAt(1);
  await session.verifier.annotations.add('Valve', session.verifier.computeAnnotationPose());
  const { reader } = await stopRecordingAt(2, session);
  expect(await reader.readAnnotations()).toMatchObject([
    { label: 'Exit door' },
    { label: 'Valve' },
  ]);
});

test('contains an annotation that is downloaded after its start', async () => {
  const session = await startRecordingAt(1);
  session.service.annotations.push(createAnnotationInWorld('Stairs', [0, 0, -5]));
  await session.verifier.annotations.refresh();
  const { reader } = await stopRecordingAt(2, session);
  expect((await reader.readAnnotations()).map(({ label }) => label)).toEqual([
    'Exit door',
    'Stairs',
  ]);
});

test('contains an annotation that is downloaded while its files are being opened', async () => {
  const session = await startVerifier();
  await session.advanceTo(1);
  jest
    .spyOn(session.services.files, 'getFreeBytes')
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 100, 1e9)));
  session.verifier.startRecording();
  session.service.annotations.push(createAnnotationInWorld('Stairs', [0, 0, -5]));
  await session.verifier.annotations.refresh();
  const { reader } = await stopRecordingAt(2, session);
  expect(await reader.readAnnotations()).toHaveLength(2);
});

test('contains the camera image of a query frame', async () => {
  const { reader, listEvents } = await stopRecordingAt(12, await startRecordingAt(9));
  expect(reader.imageTimestampsUs).toContain(listEvents('localization').at(-1).timestampUs);
});

test.each(['http_500', 'unauthorized'])('continues after the service error %s', async (result) => {
  const session = await startRecordingAt(0.1, { script: () => ({ result }) });
  const { reader } = await stopRecordingAt(5, session);
  expect(reader.manifest).toMatchObject({ stopReason: 'user', durationUs: 5e6 });
});

test('is saved when the session ends', async () => {
  const { verifier, toolkit } = await startRecordingAt(1);
  await verifier.finish();
  const items = await listAllItems(toolkit);
  expect(items).toMatchObject([{ state: 'saved', stopReason: 'user' }]);
});

test('has the pre-trigger content if the session ends during its start', async () => {
  const { verifier, toolkit, advanceTo } = await startVerifier();
  await advanceTo(20);
  await Promise.all([verifier.startRecording(), verifier.finish()]);
  expect(await listAllItems(toolkit)).toMatchObject([{ state: 'saved', durationS: 20 }]);
});
