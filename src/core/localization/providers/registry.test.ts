import { inspect } from 'node:util';

import { setUpHttpsServer, type TestResponse } from '../../../../test/support/httpsServer';
import { localizeTestImage } from '../../../../test/support/localization/localizeTestImage';
import {
  createProfileInput,
  createQueryResponder,
  PROVIDER_RESPONDERS,
  TEST_APP_SECRET,
} from '../../../../test/support/localization/providerResponders';
import { testConnection } from '../../profiles/connectionTest';
import { createLocalizationService, PROVIDER_IDS, PROVIDERS } from './registry';

const SIGN_IN_PAGE = { headers: { 'Content-Type': 'text/html' }, body: '<html>Sign in</html>' };
const SIGN_IN_STATUSES = [200, 400, 401, 403, 404, 511];

const server = setUpHttpsServer();
const toolkit = { createLocalizationService };

describe.each(PROVIDER_IDS)('%s', (provider) => {
  const runConnectionTest = () => testConnection(toolkit, createProfileInput(provider, server.url));

  function getQueryError(response: TestResponse) {
    server.respond = createQueryResponder(provider, response);
    return localizeTestImage(provider, server.url).catch((error) => error);
  }

  test('passes the connection test with valid credentials', async () => {
    server.respond = PROVIDER_RESPONDERS[provider];
    expect((await runConnectionTest()).result).toBe('ok');
  });

  test('does not mistake an unknown path for rejected credentials', async () => {
    server.respond = () => ({ status: 404, body: { detail: 'Not Found' } });
    await expect(runConnectionTest()).rejects.toMatchObject({ code: 'http_404' });
  });

  test.each(SIGN_IN_STATUSES)('gives no test result for a captive portal’s %i', async (status) => {
    server.respond = () => ({ status, ...SIGN_IN_PAGE });
    await expect(runConnectionTest()).rejects.toMatchObject({ code: 'not_json' });
  });

  test.each([200, 403, 404, 511])(
    'reports a captive portal’s %i to a query as not_json',
    async (status) => {
      expect((await getQueryError({ status, ...SIGN_IN_PAGE })).code).toBe('not_json');
    },
  );

  test.each([
    ['a rate limit', 'http_429', { status: 429, body: { error: 'limit' } }],
    ['a rate limit in plain text', 'http_429', { status: 429, body: 'Too Many Requests' }],
    ['a server error', 'http_500', { status: 500, body: { message: 'Failure' } }],
    ['a gateway’s error page', 'http_502', { status: 502, body: '<html>Bad Gateway</html>' }],
    ['JSON of another service', 'invalid_response', { body: { hello: 'world' } }],
    ['a null body', 'invalid_response', { body: null }],
    ['a redirect', 'redirect', { status: 307, headers: { Location: '/other' } }],
    ['an oversized response', 'response_too_large', { body: { padding: 'a'.repeat(1e6) } }],
  ])('reports %s as %s', async (_name, expectedCode, response) => {
    expect((await getQueryError(response)).code).toBe(expectedCode);
  });

  test.each([200, 400, 401, 500])('omits the error text of a %i response', async (status) => {
    const fieldNames = ['message', 'error', 'ERROR', 'poseFound', 'geopose'];
    const body = Object.fromEntries(fieldNames.map((name) => [name, TEST_APP_SECRET]));
    const error = await getQueryError({ status, body });
    expect(error).toBeInstanceOf(Error);
    expect(inspect(error)).not.toContain(TEST_APP_SECRET);
  });
});

test.each(PROVIDER_IDS.filter((provider) => PROVIDERS[provider].fields.appSecret))(
  '%s fails the connection test with a wrong secret',
  async (provider) => {
    server.respond = PROVIDER_RESPONDERS[provider];
    const connection = { ...createProfileInput(provider, server.url), appSecret: 'wrong' };
    expect((await testConnection(toolkit, connection)).result).toBe('failed');
  },
);
