import { PROVIDER_IDS } from '../../../src/core/localization/providers/registry';
import { testConnection } from '../../../src/core/profiles/connectionTest';
import { saveProfile } from '../../../src/core/profiles/saveProfile';
import { setUpHttpsServer } from '../../support/httpsServer';
import {
  createProfileInput,
  IMMERSAL_FIX,
  isLocalizationQuery,
  MULTISET_FIX,
  OPENVPS_FIX,
} from '../../support/localization/providerResponders';
import { containsText } from './containsText';
import { findOutputsWithText, ObservedApp } from './ObservedApp';

/** Only letters and digits, so that the log's allow-list would accept it as an error code. */
const SECRET = '9c41f7e2b8d05a63e1f4';
const TOKEN = 'eyJ0+b2tl/bg.7Qx=';
/** A self-hosted service can take an access key in the query of its endpoint. */
const ENDPOINT_KEY = 'k8/Zp+41 wq';

const FIXES = { multiset: MULTISET_FIX, immersal: IMMERSAL_FIX, geopose: OPENVPS_FIX };
const TOKEN_RESPONSE = { body: { error: 'none', token: TOKEN, expiresOn: '2100-01-01' } };

const ECHO = `${SECRET} ${TOKEN}`;
const ECHO_BODY = { code: SECRET, error: SECRET, message: ECHO, detail: ECHO, ERROR: ECHO };
const FAILURES = [
  { status: 401, body: { ...ECHO_BODY, error: 'auth' } },
  { status: 429, body: ECHO_BODY },
  { status: 500, body: ECHO_BODY },
  { status: 200, body: ECHO_BODY },
  { status: 200, body: { error: 'none', success: ECHO, poseFound: ECHO, geopose: ECHO } },
  { status: 403, body: `<html>${ECHO}</html>` },
  { status: 302, headers: { Location: `/login?echo=${encodeURIComponent(ECHO)}` } },
];

const server = setUpHttpsServer();

/** A success, then each failure in response to queries only, then to every request. */
function listResponders(provider) {
  const queryResponses = [{ body: FIXES[provider] }, ...FAILURES];
  return [
    ...queryResponses.map(
      (response) => (request) => (isLocalizationQuery(request) ? response : TOKEN_RESPONSE),
    ),
    ...FAILURES.map((response) => () => response),
  ];
}

describe.each(PROVIDER_IDS)('after %s has succeeded and has echoed the secrets', (provider) => {
  const snapshots = [];
  let providerRequestBytes;
  let outputs;

  beforeAll(async () => {
    server.requests = [];
    const app = await ObservedApp.open();
    const { toolkit } = app;
    const input = { ...createProfileInput(provider, server.url), appSecret: SECRET };
    input.endpoint += `?key=${encodeURIComponent(ENDPOINT_KEY)}`;
    const profile = await saveProfile(toolkit, input);
    for (const responder of listResponders(provider)) {
      server.respond = responder;
      await testConnection(toolkit, input).catch((error) =>
        toolkit.logger.logError('action_failed', error),
      );
      snapshots.push(await app.verifyMap(profile.maps[0].id));
    }
    const [[handleUncaughtError]] = toolkit.setUncaughtErrorHandler.mock.calls;
    await handleUncaughtError(new Error(`${input.endpoint}: ${ECHO}`));

    outputs = await app.collectOutputs();
    providerRequestBytes = Buffer.from(
      server.requests.map(({ path, headers, body }) => [path, headers.authorization, body]).join(),
    );
  });

  test('the first session has localized and the others have failed', () => {
    const results = snapshots.map(({ requests }) => requests[0].result);
    expect(results).toEqual(['localized', ...Array(2 * FAILURES.length).fill('error')]);
  });

  test('the search finds the secrets in the requests to the provider', () => {
    const expectedSecrets = {
      multiset: [ENDPOINT_KEY, SECRET, TOKEN],
      immersal: [ENDPOINT_KEY, SECRET],
      geopose: [ENDPOINT_KEY],
    };
    expect(
      [ENDPOINT_KEY, SECRET, TOKEN].filter((text) => containsText(providerRequestBytes, text)),
    ).toEqual(expectedSecrets[provider]);
  });

  test('the search finds an error code in every output', () => {
    expect(findOutputsWithText(outputs, 'http_500')).toEqual(Object.keys(outputs));
  });

  test.each([
    ['secret', SECRET],
    ['token', TOKEN],
  ])('no output holds the %s', (_name, text) => {
    expect(findOutputsWithText(outputs, text)).toEqual([]);
  });

  test('only the database holds the key in the endpoint', () => {
    expect(findOutputsWithText(outputs, ENDPOINT_KEY)).toEqual(['database']);
  });

  test.each([
    ['secret', SECRET],
    ['token', TOKEN],
  ])('Verify does not display the %s', (_name, text) => {
    expect(containsText(Buffer.from(JSON.stringify(snapshots)), text)).toBe(false);
  });
});
