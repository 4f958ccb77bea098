import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeServices } from '../../../dev/node/createNodeServices';
import { listAnnotations } from '../../../src/core/annotations/annotationStorage';
import { listProfiles } from '../../../src/core/profiles/profileStorage';
import { RecordingReader } from '../../../src/core/recording/RecordingReader';
import * as sessionStorage from '../../../src/core/sessions/sessionStorage';
import { openToolkit } from '../../../src/core/Toolkit';
import { createTestServices } from '../../support/createTestServices';
import { listAllItems } from '../../support/recording/libraryItems';

// Every release must open what version 1 wrote. If a test fails, add a migration or correct the
// reader; never replace the fixtures.
const FIXTURE_DIRECTORY = join(__dirname, '../../fixtures/version1');
const LOCATION = { lat: 47.3769, lng: 8.5417 };
const DOWNLOADED_ANNOTATION_COUNT = 6;
const PLACED_ANNOTATION = { label: 'Tür 3', position: { x: 1, y: 2, z: 3 } };

let dataDirectory;
let toolkit;

beforeAll(async () => {
  dataDirectory = mkdtempSync(join(tmpdir(), 'version1-'));
  cpSync(FIXTURE_DIRECTORY, dataDirectory, { recursive: true });
  toolkit = await openToolkit(createNodeServices(dataDirectory, createTestServices().arDevice));
});

afterAll(async () => {
  await toolkit.logger.flush();
  toolkit.logger.close();
  rmSync(dataDirectory, { recursive: true });
});

describe('the version 1 database', () => {
  const getSession = async () =>
    (await sessionStorage.listSessions(toolkit, { limit: 1, offset: 0 }))[0];

  test('has its settings', () => {
    expect(toolkit.settings.values).toMatchObject({ resolution: '1080p', locationTagging: true });
  });

  test('has its profile and map', async () => {
    expect(await listProfiles(toolkit)).toMatchObject([
      {
        name: 'Demo',
        provider: 'multiset',
        lastTestResult: 'ok',
        maps: [{ mapId: 'MAP_DEMO00000001', displayName: 'Sample room' }],
      },
    ]);
  });

  test('has its annotations', async () => {
    const [profile] = await listProfiles(toolkit);
    expect(await listAnnotations(toolkit, profile.maps[0].id)).toMatchObject([
      { ...PLACED_ANNOTATION, source: 'device' },
      ...Array(DOWNLOADED_ANNOTATION_COUNT).fill({ source: 'url' }),
    ]);
  });

  test('has its Verify session', async () => {
    expect(await getSession()).toMatchObject({
      mapName: 'Sample room',
      endReason: 'completed',
      durationMs: expect.closeTo(3000),
      localizedCount: 2,
    });
  });

  test('has the requests of the session', async () => {
    const pose = Array(7).fill(expect.any(Number));
    const request = { result: 'localized', worldFromCamera: pose, mapFromCamera: pose };
    const requests = await sessionStorage.listRequests(toolkit, (await getSession()).id);
    expect(requests).toMatchObject([request, request]);
  });

  test('has the checkpoint of the session', async () => {
    const checkpoints = await sessionStorage.listCheckpoints(toolkit, (await getSession()).id);
    expect(checkpoints).toMatchObject([{ name: 'Entrance', result: 'passed' }]);
  });

  test('has the path of the session', async () => {
    const points = await sessionStorage.listPathPoints(toolkit, (await getSession()).id);
    expect(points.at(-1).zM).toBeCloseTo(-1.5, 0);
  });

  test('has its items', async () => {
    expect(await listAllItems(toolkit)).toMatchObject([
      { type: 'map_capture', name: '東京 hall', state: 'saved', durationS: 3, location: LOCATION },
      {
        type: 'diagnostic_recording',
        name: 'lobby-drift',
        state: 'exported',
        sessionId: (await getSession()).id,
        sizeBytes: await toolkit.files.getFileSize('lobby-drift.zip'),
      },
    ]);
  });

  test('has the statistics of its capture', async () => {
    const [capture] = await listAllItems(toolkit);
    const { captureStats } = await toolkit.library.getItemStats(capture.id);
    expect(captureStats).toMatchObject({ quality: 'good', frameCount: 91 });
  });
});

describe('the version 1 archive', () => {
  let reader;

  beforeAll(async () => {
    reader = await RecordingReader.open(toolkit, 'lobby-drift.zip');
  });

  afterAll(() => reader.close());

  test('has its manifest', () => {
    expect(reader.manifest).toMatchObject({
      formatVersion: 1,
      type: 'diagnostic_recording',
      durationUs: 3e6,
      camera: { width: 64, height: 48, imageRotationDeg: 90 },
      location: LOCATION,
    });
  });

  test('has its frames', async () => {
    expect((await reader.readFrames())[90]).toEqual({
      timestampUs: 3e6,
      segmentIndex: 0,
      trackingStatus: 'normal',
      worldFromCamera: [0, 0, -1.5, 0, 0, -0.707107, 0.707107],
      intrinsics: { width: 64, height: 48, fx: 50, fy: 50, cx: 32, cy: 24 },
      exposureUs: 8000,
    });
  });

  test('has its JPEG images', async () => {
    const images = await Promise.all(
      reader.imageTimestampsUs.map((timestampUs) => reader.readImage(timestampUs)),
    );
    expect(images.map((bytes) => [bytes[0], bytes[1]])).toEqual(Array(31).fill([0xff, 0xd8]));
  });

  test.each([
    ['accelerometer', 9.81],
    ['gyroscope', 0],
  ])('has its %s samples', async (sensor, y) => {
    expect((await reader.readImuSamples(sensor))[300]).toEqual({ timestampUs: 3e6, x: 0, y, z: 0 });
  });

  test('has its events', async () => {
    const fix = { type: 'localization', result: 'localized', mapId: 'MAP_DEMO00000001' };
    const marker = { type: 'marker', timestampUs: 1e6 };
    expect(await reader.readEvents()).toMatchObject([fix, marker, fix]);
  });

  test('has its annotations', async () => {
    expect(await reader.readAnnotations()).toMatchObject([
      ...Array(DOWNLOADED_ANNOTATION_COUNT).fill({ id: expect.stringMatching(/^landmark-/) }),
      PLACED_ANNOTATION,
    ]);
  });
});
