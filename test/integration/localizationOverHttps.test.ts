import { MapLocalizer } from '../../src/core/localization/MapLocalizer';
import {
  createLocalizationService,
  PROVIDER_IDS,
  type ProviderId,
} from '../../src/core/localization/providers/registry';
import { getProfile } from '../../src/core/profiles/profileStorage';
import { saveProfile } from '../../src/core/profiles/saveProfile';
import { openToolkit } from '../../src/core/Toolkit';
import { createTestServices } from '../support/createTestServices';
import { createFrame } from '../support/createWalk';
import { setUpHttpsServer } from '../support/httpsServer';
import {
  createProfileInput,
  createQueryResponder,
  PROVIDER_RESPONDERS,
} from '../support/localization/providerResponders';

const TOKEN_PATH = '/v1/m2m/token';
const QUERY_PATH = '/v1/vps/map/query-form';

const server = setUpHttpsServer();
const listRequestPaths = () => server.requests.map(({ path }) => path);

/** Saves an untested profile, localizes one image, and reads the profile's test result back. */
async function localizeWithNewProfile(provider: ProviderId, profileOverrides = {}) {
  const toolkit = await openToolkit({ ...createTestServices(), createLocalizationService });
  const input = { ...createProfileInput(provider, server.url), ...profileOverrides };
  const profile = await saveProfile(toolkit, input);
  const localizer = await MapLocalizer.create(toolkit, { profile, map: profile.maps[0] });
  const image = { frame: createFrame(0), jpegBytes: Uint8Array.of(1) };
  const attempt = await localizer.localizeImage(image, 90);
  return { ...attempt, testResult: (await getProfile(toolkit, profile.id)).lastTestResult };
}

test.each([
  ['multiset', 'jpeg'],
  ['immersal', 'png'],
  ['geopose', 'jpeg'],
])('localizes on %s with a %s image', async (provider, format) => {
  server.respond = PROVIDER_RESPONDERS[provider];
  expect(await localizeWithNewProfile(provider)).toMatchObject({
    result: 'localized',
    queryImage: { format },
  });
});

test('localizes with a new token after the service rejects an expired one', async () => {
  const expiredToken = { token: 'expired', expiresOn: '2100-01-01T00:00:00.000Z' };
  server.respond = (request) =>
    server.requests.length === 1 ? { body: expiredToken } : PROVIDER_RESPONDERS.multiset(request);
  expect((await localizeWithNewProfile('multiset')).result).toBe('localized');
  expect(listRequestPaths()).toEqual([TOKEN_PATH, QUERY_PATH, TOKEN_PATH, QUERY_PATH]);
});

test('gets a new token after a 401 whose body is not JSON', async () => {
  server.respond = (request) =>
    server.requests.length === 2
      ? { status: 401, body: 'Unauthorized' }
      : PROVIDER_RESPONDERS.multiset(request);
  expect((await localizeWithNewProfile('multiset')).result).toBe('localized');
});

test('does not mark the profile failed when a captive portal appears after the token', async () => {
  server.respond = (request) =>
    server.requests.length === 1
      ? PROVIDER_RESPONDERS.multiset(request)
      : { status: 401, body: '<html>Sign in</html>' };
  expect(await localizeWithNewProfile('multiset')).toMatchObject({
    errorCode: 'not_json',
    testResult: 'untested',
  });
});

test('localizes on a GeoPose server that accepts only POST', async () => {
  server.respond = (request) =>
    request.method === 'POST' ? PROVIDER_RESPONDERS.geopose(request) : { status: 405 };
  expect((await localizeWithNewProfile('geopose')).result).toBe('localized');
});

test('marks the profile failed when the second token is rejected too', async () => {
  server.respond = createQueryResponder('multiset', { status: 401, body: { message: 'No' } });
  expect((await localizeWithNewProfile('multiset')).testResult).toBe('failed');
  expect(listRequestPaths()).toEqual([TOKEN_PATH, QUERY_PATH, TOKEN_PATH, QUERY_PATH]);
});

test('does not mark the profile failed when the renewal of a rejected token gets a 503', async () => {
  const rejectQuery = createQueryResponder('multiset', { status: 401, body: { message: 'No' } });
  server.respond = (request) =>
    server.requests.length <= 2 ? rejectQuery(request) : { status: 503 };
  expect(await localizeWithNewProfile('multiset')).toMatchObject({
    errorCode: 'http_503',
    testResult: 'untested',
  });
});

test.each(['multiset', 'immersal'])(
  'marks a %s profile with a wrong secret failed',
  async (provider) => {
    server.respond = PROVIDER_RESPONDERS[provider];
    expect(await localizeWithNewProfile(provider, { appSecret: 'wrong' })).toMatchObject({
      errorCode: 'unauthorized',
      testResult: 'failed',
    });
  },
);

test.each(PROVIDER_IDS)(
  'does not mark a %s profile failed behind a captive portal',
  async (provider) => {
    server.respond = () => ({ status: 401, body: '<html>Sign in</html>' });
    expect(await localizeWithNewProfile(provider)).toMatchObject({
      errorCode: 'not_json',
      testResult: 'untested',
    });
  },
);

test('reports a stalled response body as a timeout', async () => {
  server.respond = createQueryResponder('multiset', { body: '{"poseFound":', isStalled: true });
  expect((await localizeWithNewProfile('multiset')).errorCode).toBe('timeout');
});
