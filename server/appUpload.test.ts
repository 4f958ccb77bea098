import { setTimeout as sleep } from 'node:timers/promises';

import { createHttpsLogSink } from '../src/core/logging/HttpsLogSink';
import { setUpHttpsServer } from '../test/support/httpsServer';
import {
  createServicesWithLogSink,
  openTestLog,
  readLogEntries,
} from '../test/support/logging/openTestLog';
import { setUpTestDatabase } from '../test/support/logServer/setUpTestDatabase';
import { startServerProcess } from '../test/support/logServer/startServerProcess';

const WAIT_TIMEOUT_MS = 30_000;

const database = setUpTestDatabase();
const tlsProxy = setUpHttpsServer();
const openApps = [];
let server;

beforeEach(async () => {
  server = await startServerProcess({ DATABASE_URL: database.url });
  await database.query('DELETE FROM log_entries');
  tlsProxy.respond = forwardRequest;
});
afterEach(async () => {
  for (const app of openApps.splice(0)) app.logger.close();
  await server?.stop();
});

async function forwardRequest({ method, path, headers, body }) {
  const response = await fetch(server.url + path, { method, headers, body });
  return { status: response.status, body: await response.text() };
}

async function installApp() {
  const app = await openTestLog(createServicesWithLogSink(createHttpsLogSink(tlsProxy.url)));
  await app.settings.setValue('uploadOptIn', true);
  openApps.push(app);
  return app;
}

async function waitUntil(isDone) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadlineMs) throw new Error(`Timeout after ${WAIT_TIMEOUT_MS} ms`);
    await sleep(10);
  }
}

/** A reconnection starts the upload without its delay. */
async function startUpload(app) {
  await app.logger.flush();
  app.network.setValue(true);
}

async function uploadQueue(app) {
  await startUpload(app);
  const pendingSql = 'SELECT 1 FROM pendingLogEntries UNION SELECT 1 FROM pendingLogDeletions';
  await waitUntil(async () => (await app.database.query(pendingSql)).length === 0);
}

function waitForErrorCode(app, errorCode) {
  return waitUntil(async () =>
    (await readLogEntries(app.logger)).some((entry) => entry.fields.errorCode === errorCode),
  );
}

async function listStoredEventNames() {
  const rows = await database.query('SELECT event_name FROM log_entries');
  return rows.map((row) => row.event_name);
}

test('the server stores an error with the fields of the phone’s log file', async () => {
  const app = await installApp();
  app.logger.logError('export_failed', new TypeError('Failed'), { sizeBytes: 12 });
  await uploadQueue(app);
  const { id, fields } = (await readLogEntries(app.logger)).at(-1);
  expect(await database.query('SELECT id, fields FROM log_entries')).toEqual([{ id, fields }]);
});

test('a full queue is uploaded within the rate limit', async () => {
  const app = await installApp();
  for (let count = 0; count < 5000; count++) app.logger.logEvent('saved');
  await uploadQueue(app);
  expect(await listStoredEventNames()).toHaveLength(5000);
});

test('an installation deletes its own entries and no others', async () => {
  const [firstApp, secondApp] = [await installApp(), await installApp()];
  firstApp.logger.logEvent('first');
  secondApp.logger.logEvent('second');
  await Promise.all([uploadQueue(firstApp), uploadQueue(secondApp)]);

  await firstApp.logger.deleteUploads();
  await uploadQueue(firstApp);

  expect(await listStoredEventNames()).toEqual(['second']);
});

test('a database outage loses no entry', async () => {
  const app = await installApp();
  database.relay.disconnect();
  app.logger.logEvent('during_outage');
  await startUpload(app);
  await waitForErrorCode(app, 'http_503');

  database.relay.reconnect();
  await uploadQueue(app);

  expect(await listStoredEventNames()).toEqual(['during_outage']);
});

test('a database outage loses no deletion', async () => {
  const app = await installApp();
  app.logger.logEvent('saved');
  await uploadQueue(app);
  database.relay.disconnect();
  await app.logger.deleteUploads();
  await waitForErrorCode(app, 'http_503');

  database.relay.reconnect();
  await uploadQueue(app);

  expect(await listStoredEventNames()).toEqual([]);
});

test('an entry whose acknowledgement was lost is stored once', async () => {
  const app = await installApp();
  tlsProxy.respond = async (request) => ({ ...(await forwardRequest(request)), status: 504 });
  app.logger.logEvent('saved');
  await startUpload(app);
  await waitForErrorCode(app, 'http_504');

  tlsProxy.respond = forwardRequest;
  await uploadQueue(app);

  expect(await listStoredEventNames()).toEqual(['saved']);
});
