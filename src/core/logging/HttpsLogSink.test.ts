import { setUpHttpsServer } from '../../../test/support/httpsServer';
import { createLogEntry } from '../../../test/support/logging/createLogEntry';
import { createHttpsLogSink } from './HttpsLogSink';

const server = setUpHttpsServer();

function sendEntry(serverUrl = server.url) {
  return createHttpsLogSink(serverUrl).sendEntries('token', [createLogEntry()]);
}

function deleteEntries() {
  return createHttpsLogSink(server.url).deleteEntries('token');
}

test('posts to /v1/logs below the path of the server address', async () => {
  server.respond = () => ({ body: { receivedCount: 1 } });
  expect(await sendEntry(`${server.url}/toolkit/`)).toBe('stored');
  expect(server.requests).toMatchObject([{ method: 'POST', path: '/toolkit/v1/logs' }]);
});

test.each([400, 413])('treats status %i as the refusal of the batch', async (status) => {
  server.respond = () => ({ status, body: { message: 'Invalid batch' } });
  expect(await sendEntry()).toBe('refused');
});

test('treats a proxy’s page with status 400 as a failure to retry', async () => {
  server.respond = () => ({ status: 400, body: '<html>Bad Request</html>' });
  await expect(sendEntry()).rejects.toMatchObject({ code: 'http_400' });
});

test.each([401, 404, 429, 503])('treats status %i as a failure to retry', async (status) => {
  server.respond = () => ({ status });
  await expect(sendEntry()).rejects.toMatchObject({ code: `http_${status}` });
});

describe.each([
  ['an upload', sendEntry],
  ['a deletion', deleteEntries],
])('does not accept as the acknowledgement of %s', (_description, sendRequest) => {
  test.each([
    ['a captive portal’s page', '<html>Sign in</html>'],
    ['another service’s JSON', { ok: true }],
  ])('%s with status 200', async (_title, body) => {
    server.respond = () => ({ body });
    await expect(sendRequest()).rejects.toMatchObject({ code: 'invalid_response' });
  });
});

test.each(['http://logs.invalid', 'logs.invalid', 'https://user:password@logs.invalid'])(
  'refuses the address %s and names its variable',
  (serverUrl) => {
    expect(() => createHttpsLogSink(serverUrl)).toThrow('EXPO_PUBLIC_LOG_SERVER_URL');
  },
);
