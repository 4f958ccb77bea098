import { randomUUID } from 'node:crypto';

import { setUpTestDatabase } from '../test/support/logServer/setUpTestDatabase';
import { startServerProcess } from '../test/support/logServer/startServerProcess';

const database = setUpTestDatabase();
const runningServers = [];

afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.stop())));

async function startServer(environment = {}) {
  const server = await startServerProcess({ DATABASE_URL: database.url, ...environment });
  runningServers.push(server);
  return server;
}

test('two servers that start together migrate an empty database', async () => {
  await database.query('DROP TABLE IF EXISTS log_entries, log_schema_versions');
  await Promise.all([startServer(), startServer()]);
  expect(await database.query('SELECT * FROM log_entries')).toEqual([]);
});

test.each([
  ['DATABASE_URL', undefined],
  ['PORT', 'http'],
])('exits with a message that names %s if it is %s', async (name, value) => {
  await expect(startServer({ [name]: value })).rejects.toThrow(new RegExp(`code 1: .*${name}`));
});

test('listens on the loopback address by default', async () => {
  expect(new URL((await startServer()).url).hostname).toBe('127.0.0.1');
});

test('exits with code 0 on SIGTERM', async () => {
  const server = await startServer();
  expect(await server.stop()).toMatchObject({ exitCode: 0 });
});

test('deletes the entries that it received more than 30 days ago', async () => {
  await startServer();
  const insertSql = `
    INSERT INTO log_entries (installation_hash, id, logged_at, received_at, level, event_name, fields)
    SELECT 'hash', gen_random_uuid(), now(), now() - $1::interval, 'info', $2, '{}'
    FROM generate_series(1, $3)`;
  await database.query(insertSql, ['29 days 23 hours', 'recent', 1]);
  await database.query(insertSql, ['30 days 1 hour', 'expired', 25_000]);

  await startServer();

  const rows = await database.query('SELECT DISTINCT event_name FROM log_entries');
  expect(rows).toEqual([{ event_name: 'recent' }]);
});

test('logs a database failure without the caller’s token or address', async () => {
  const server = await startServer({ TRUSTED_PROXIES: 'loopback' });
  const token = randomUUID();
  const headers = { authorization: `Bearer ${token}`, 'x-forwarded-for': '192.0.2.1' };
  await fetch(`${server.url}/v1/logs`, { method: 'DELETE', headers });
  await fetch(`${server.url}/missing?token=${token}`, { headers });
  database.relay.disconnect();
  await fetch(`${server.url}/v1/logs`, { method: 'DELETE', headers });

  const { output } = await server.stop();

  expect(output).toMatch(/Connection terminated|ECONNRESET/);
  expect(output).not.toContain(token);
  expect(output).not.toContain('192.0.2.1');
});

describe('after 600 requests with one X-Forwarded-For address, a request with', () => {
  test.each([
    ['another address is limited by default', undefined, '192.0.2.2', 429],
    ['another address is served behind a trusted proxy', 'loopback', '192.0.2.2', 200],
    ['the same address is limited behind a trusted proxy', 'loopback', '192.0.2.1', 429],
    ['a prefix that the client chose is limited', 'loopback', '192.0.2.2, 192.0.2.1', 429],
  ])('%s', async (_title, trustedProxies, forwardedFor, expectedStatus) => {
    const server = await startServer({ TRUSTED_PROXIES: trustedProxies });
    const getHealth = (address) =>
      fetch(`${server.url}/health`, { headers: { 'x-forwarded-for': address } });
    for (let count = 0; count < 600; count++) await getHealth('192.0.2.1');
    expect((await getHealth(forwardedFor)).status).toBe(expectedStatus);
  });
});
