import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createLogEntry } from '../test/support/logging/createLogEntry';
import { setUpTestDatabase } from '../test/support/logServer/setUpTestDatabase';
import { startServerProcess } from '../test/support/logServer/startServerProcess';

const database = setUpTestDatabase();
let server;
let token;

beforeAll(async () => {
  server = await startServerProcess({ DATABASE_URL: database.url });
});
afterAll(() => server?.stop());
beforeEach(async () => {
  token = randomUUID();
  await database.query('DELETE FROM log_entries');
});

function postBody(body, authorization = `Bearer ${token}`) {
  const headers = { authorization, 'content-type': 'application/json' };
  return fetch(`${server.url}/v1/logs`, { method: 'POST', headers, body });
}

function postEntries(entries, authorization?) {
  return postBody(JSON.stringify({ entries }), authorization);
}

function listRows() {
  return database.query('SELECT * FROM log_entries');
}

describe('POST /v1/logs', () => {
  test('stores an entry under the hash of the token', async () => {
    const entry = createLogEntry();
    await postEntries([entry]);
    expect(await listRows()).toEqual([
      {
        installation_hash: createHash('sha256').update(token).digest('hex'),
        id: entry.id,
        logged_at: new Date(entry.loggedAt),
        received_at: expect.any(Date),
        level: 'info',
        event_name: 'localization_request',
        app_version: '1.2.3',
        device_model: 'iPhone 15',
        os: 'iOS 27.1',
        fields: entry.fields,
      },
    ]);
  });

  test('acknowledges a repeated entry and stores it once', async () => {
    const entry = createLogEntry();
    await postEntries([entry, entry]);
    expect(await (await postEntries([entry])).json()).toEqual({ receivedCount: 1 });
    expect(await listRows()).toHaveLength(1);
  });

  test('stores an entry whose ID another installation has used', async () => {
    const entry = createLogEntry();
    await postEntries([entry], `Bearer ${randomUUID()}`);
    await postEntries([entry]);
    expect(await listRows()).toHaveLength(2);
  });

  test.each([
    ['outside the allow-list', { message: 'text' }],
    ['with a NUL character', { errorCode: 'a\0b' }],
    ['with a lone surrogate', { errorCode: '\ud800' }],
  ])('stores an entry without its field %s', async (_description, fields) => {
    await postEntries([createLogEntry({ fields: { count: 1, ...fields } })]);
    expect((await listRows()).map((row) => row.fields)).toEqual([{ count: 1 }]);
  });

  test('stores quotes and backslashes as text', async () => {
    const deviceModel = `Ana's 6" phone \\ (2)`;
    await postEntries([createLogEntry({ deviceModel })]);
    expect(await listRows()).toMatchObject([{ device_model: deviceModel }]);
  });

  test('accepts a full batch of the longest entries', async () => {
    const text = 'x'.repeat(64);
    const fields = {
      itemId: randomUUID(),
      sessionId: randomUUID(),
      stackFrames: Array(12).fill(`${text}@123456789:123456789`),
    };
    for (const name of ['itemType', 'provider', 'result', 'errorCode', 'stopReason', 'errorName']) {
      fields[name] = text;
    }
    for (const name of ['latencyMs', 'durationMs', 'sizeBytes', 'count']) {
      fields[name] = -Number.MAX_VALUE;
    }
    const texts = { eventName: text, appVersion: text, deviceModel: text, os: text };
    await postEntries(Array.from({ length: 100 }, () => createLogEntry({ ...texts, fields })));
    expect((await listRows()).map((row) => row.fields)).toEqual(Array(100).fill(fields));
  });

  test.each([
    ['id', '17'],
    ['loggedAt', '2027-02-31T00:00:00.000Z'],
    ['loggedAt', '0000-01-01T00:00:00.000Z'],
    ['level', 'verbose'],
    ['eventName', 'a\0b'],
  ])('refuses a batch with the %s %j and names the field', async (name, value) => {
    const response = await postEntries([createLogEntry(), createLogEntry({ [name]: value })]);
    expect(response.status).toBe(400);
    expect(await response.text()).toContain(`entries.1.${name}`);
    expect(await listRows()).toEqual([]);
  });

  test.each([
    [400, 'malformed JSON', '{"entries": ['],
    [400, 'deeply nested JSON', '['.repeat(50_000) + ']'.repeat(50_000)],
    [400, '101 entries', JSON.stringify({ entries: Array(101).fill(createLogEntry()) })],
    [413, 'a body above 256 kB', ' '.repeat(256_001)],
  ])('responds with %i to %s', async (expectedStatus, _description, body) => {
    expect((await postBody(body)).status).toBe(expectedStatus);
  });

  test.each(['', 'Bearer short', `Basic ${'a'.repeat(40)}`])(
    'responds with 401 to the authorization %j',
    async (authorization) => {
      expect((await postEntries([createLogEntry()], authorization)).status).toBe(401);
    },
  );
});

describe('after 60 requests of an installation in a minute', () => {
  beforeEach(async () => {
    for (let count = 0; count < 60; count++) await postEntries([createLogEntry()]);
  });

  test('the next one gets 429 with a retry time', async () => {
    const response = await postEntries([createLogEntry()]);
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    expect(await listRows()).toHaveLength(60);
  });

  test('another installation is still served', async () => {
    expect((await postEntries([createLogEntry()], `Bearer ${randomUUID()}`)).status).toBe(200);
  });
});

test('has no endpoint that reads entries', async () => {
  const headers = { authorization: `Bearer ${token}` };
  expect((await fetch(`${server.url}/v1/logs`, { headers })).status).toBe(404);
});

describe('the queries in docs/log-server.md', () => {
  const manual = readFileSync('docs/log-server.md', 'utf8');
  const [[, localizationSql], [, appSql]] = manual.matchAll(/```sql\n(.*?)```/gs);
  const crash = { level: 'error', eventName: 'uncaught_error', fields: { stackFrames: ['f@1:2'] } };

  beforeEach(() => postEntries([createLogEntry(), createLogEntry(), createLogEntry(crash)]));

  test('count localization errors', async () => {
    expect(await database.query(localizationSql)).toMatchObject([
      { provider: 'multiset', error_code: 'timeout', error_count: '2' },
    ]);
  });

  test('count app errors', async () => {
    expect(await database.query(appSql)).toMatchObject([
      { event_name: 'uncaught_error', top_frame: 'f@1:2', error_count: '1' },
    ]);
  });
});

describe('GET /health', () => {
  test('responds with 200 while the database is reachable', async () => {
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
  });

  test('responds with 503 during a database outage', async () => {
    database.relay.disconnect();
    expect((await fetch(`${server.url}/health`)).status).toBe(503);
  });
});
