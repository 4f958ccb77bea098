import fc from 'fast-check';

import { createTestServices } from '../../../test/support/createTestServices';
import { createFrame } from '../../../test/support/createWalk';
import { poseArbitrary } from '../../../test/support/geometry/arbitraries';
import { expectPosesClose } from '../../../test/support/geometry/expectGeometry';
import {
  createProfileInput,
  TEST_MAP_ORIGIN,
} from '../../../test/support/localization/providerResponders';
import { readLogEntries } from '../../../test/support/logging/openTestLog';
import { composePoses, IDENTITY_POSE } from '../geometry/pose';
import { getMapTarget, setTestResult } from '../profiles/profileStorage';
import { saveProfile } from '../profiles/saveProfile';
import { openToolkit } from '../Toolkit';
import type { ArFrame } from '../tracking/ArDevice';
import { createUnauthorizedError, LocalizationError } from './LocalizationService';
import { MapLocalizer } from './MapLocalizer';

const FIX = { status: 'localized', mapFromCamera: IDENTITY_POSE };
const ENCODED_BYTES = Uint8Array.of(1, 2, 3);

const resolveAfter = (delayMs: number, value: unknown) =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));

async function createLocalizer() {
  const service = {
    imageFormat: 'png',
    getToken: jest.fn(async () => ({ value: 'token', expiresAtMs: Date.now() + 30 * 60_000 })),
    localize: jest.fn().mockResolvedValue(FIX),
  };
  const transcodeImage = jest.fn(async (_bytes, { size }) => ({ bytes: ENCODED_BYTES, ...size }));
  const toolkit = await openToolkit({
    ...createTestServices(),
    imageTranscoder: { transcodeImage },
    createLocalizationService: () => service,
  });
  const profile = await saveProfile(toolkit, createProfileInput('multiset'));
  const getTarget = () => getMapTarget(toolkit, profile.maps[0].id);
  const localizer = await MapLocalizer.create(toolkit, await getTarget());
  const localizeFrame = (frame: Partial<ArFrame> = {}, signal?: AbortSignal) =>
    localizer.localizeImage(
      { frame: createFrame(0, frame), jpegBytes: Uint8Array.of(9) },
      90,
      signal,
    );
  const getLastQuery = () => service.localize.mock.lastCall[1];
  return { toolkit, profile, service, transcodeImage, localizeFrame, getLastQuery, getTarget };
}

beforeEach(() => jest.useFakeTimers());

describe('query image', () => {
  const intrinsics = { width: 1920, height: 1440, fx: 1500, fy: 1500, cx: 950, cy: 710 };

  test('has the intrinsics of the upright image at 960 px', async () => {
    const { localizeFrame, getLastQuery } = await createLocalizer();
    await localizeFrame({ intrinsics });
    expect(getLastQuery().intrinsics).toEqual({
      width: 720,
      height: 960,
      fx: 750,
      fy: 750,
      cx: 365,
      cy: 475,
    });
  });

  test('is not rotated when the phone is held in landscape', async () => {
    const { localizeFrame, getLastQuery } = await createLocalizer();
    await localizeFrame({ intrinsics, worldFromCamera: IDENTITY_POSE });
    expect(getLastQuery().intrinsics).toMatchObject({ width: 960, height: 720, cx: 475 });
  });

  test('is not enlarged', async () => {
    const { localizeFrame, getLastQuery } = await createLocalizer();
    await localizeFrame({ intrinsics: { ...intrinsics, width: 640, height: 480 } });
    expect(getLastQuery().intrinsics).toMatchObject({ width: 480, height: 640 });
  });

  test('has the size that the transcoder returns', async () => {
    const { localizeFrame, transcodeImage, getLastQuery } = await createLocalizer();
    transcodeImage.mockResolvedValue({ bytes: ENCODED_BYTES, width: 360, height: 480 });
    await localizeFrame({ intrinsics });
    expect(getLastQuery().intrinsics).toMatchObject({ width: 360, height: 480, fx: 375 });
  });

  test('is returned as it was sent, in the format of the service', async () => {
    const { localizeFrame } = await createLocalizer();
    expect((await localizeFrame()).queryImage).toEqual({ format: 'png', bytes: ENCODED_BYTES });
  });
});

describe('result', () => {
  test('refers to the unrotated camera for any device orientation', async () => {
    const { localizeFrame, service } = await createLocalizer();
    await fc.assert(
      fc.asyncProperty(poseArbitrary, poseArbitrary, async (mapFromWorld, worldFromCamera) => {
        service.localize.mockImplementation(async (_token, query) => ({
          status: 'localized',
          mapFromCamera: composePoses(mapFromWorld, query.worldFromCamera),
        }));
        const { mapFromCamera } = await localizeFrame({ worldFromCamera });
        expectPosesClose(mapFromCamera, composePoses(mapFromWorld, worldFromCamera));
      }),
    );
  });

  test('has a latency that excludes image encoding', async () => {
    const { localizeFrame, service, transcodeImage } = await createLocalizer();
    transcodeImage.mockImplementation((bytes, { size }) => resolveAfter(200, { bytes, ...size }));
    service.localize.mockImplementation(() => resolveAfter(350, FIX));
    const attempt = localizeFrame();
    await jest.runAllTimersAsync();
    expect((await attempt).latencyMs).toBe(350);
  });

  test('is a timeout when the token request and the query together take 8 s', async () => {
    const { localizeFrame, service } = await createLocalizer();
    service.getToken.mockImplementation(() =>
      resolveAfter(5000, { value: 'a', expiresAtMs: null }),
    );
    service.localize.mockImplementation(() => resolveAfter(5000, FIX));
    const attempt = localizeFrame();
    await jest.runAllTimersAsync();
    expect(await attempt).toMatchObject({ result: 'error', errorCode: 'timeout', latencyMs: 8000 });
  });

  test('is an error when the image cannot be encoded', async () => {
    const { localizeFrame, transcodeImage } = await createLocalizer();
    transcodeImage.mockRejectedValue(new Error('Out of memory'));
    expect(await localizeFrame()).toMatchObject({ errorCode: 'internal', queryImage: null });
  });

  test('is logged with its error code', async () => {
    const { localizeFrame, service, toolkit } = await createLocalizer();
    service.localize.mockRejectedValue(new LocalizationError('http_429', 'Too many requests.'));
    await localizeFrame();
    const fields = { provider: 'multiset', result: 'error', errorCode: 'http_429', latencyMs: 0 };
    expect(await readLogEntries(toolkit.logger)).toEqual([
      expect.objectContaining({ eventName: 'app_started' }),
      expect.objectContaining({ eventName: 'localization_request', fields }),
    ]);
  });
});

describe('an abort during encoding', () => {
  async function localizeAndAbort() {
    const { localizeFrame, service } = await createLocalizer();
    const controller = new AbortController();
    const pendingAttempt = localizeFrame({}, controller.signal);
    controller.abort();
    return { service, attempt: await pendingAttempt };
  }

  test('gives the error code canceled', async () => {
    const { attempt } = await localizeAndAbort();
    expect(attempt.errorCode).toBe('canceled');
  });

  test('sends no image', async () => {
    const { service } = await localizeAndAbort();
    expect(service.localize).not.toHaveBeenCalled();
  });
});

test.each([
  ['reuses a token 2 minutes', 28, 1],
  ['renews a token 30 s', 29.5, 2],
])('%s before it expires', async (_name, elapsedMinutes, expectedTokenCount) => {
  const { localizeFrame, service } = await createLocalizer();
  await localizeFrame();
  jest.advanceTimersByTime(elapsedMinutes * 60_000);
  await localizeFrame();
  expect(service.getToken).toHaveBeenCalledTimes(expectedTokenCount);
});

describe('profile', () => {
  test.each([FIX, { status: 'not_found' }])(
    'is marked ok by a $status response',
    async (response) => {
      const { localizeFrame, service, getTarget } = await createLocalizer();
      service.localize.mockResolvedValue(response);
      await localizeFrame();
      expect((await getTarget()).profile.lastTestResult).toBe('ok');
    },
  );

  test.each(['network', 'timeout', 'http_429', 'http_503'])('stays ok after %s', async (code) => {
    const { toolkit, profile, localizeFrame, service, getTarget } = await createLocalizer();
    await setTestResult(toolkit, profile.id, 'ok', new Date().toISOString());
    service.localize.mockRejectedValue(new LocalizationError(code, 'Failure'));
    await localizeFrame();
    expect((await getTarget()).profile.lastTestResult).toBe('ok');
  });

  test('is not marked failed for a secret that has since been replaced', async () => {
    const { toolkit, profile, localizeFrame, service, getTarget } = await createLocalizer();
    await saveProfile(toolkit, { ...profile, appSecret: 'replacement' });
    service.getToken.mockRejectedValue(createUnauthorizedError());
    await localizeFrame();
    expect((await getTarget()).profile.lastTestResult).toBe('untested');
  });
});

describe('map origin', () => {
  test('is stored at the first georeferenced fix', async () => {
    const { localizeFrame, service, getTarget } = await createLocalizer();
    service.localize.mockResolvedValue({ ...FIX, mapOrigin: TEST_MAP_ORIGIN });
    await localizeFrame();
    expect((await getTarget()).map.origin).toEqual(TEST_MAP_ORIGIN);
  });

  test('is passed to later queries', async () => {
    const { localizeFrame, service, getLastQuery } = await createLocalizer();
    service.localize.mockResolvedValue({ ...FIX, mapOrigin: TEST_MAP_ORIGIN });
    await localizeFrame();
    await localizeFrame();
    expect(getLastQuery().mapOrigin).toEqual(TEST_MAP_ORIGIN);
  });
});
