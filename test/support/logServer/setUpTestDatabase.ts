import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

import { TcpRelay } from './TcpRelay';

/** Gives the test file a schema of its own at `DATABASE_URL`, and touches nothing outside it. */
export function setUpTestDatabase() {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new Error(
      'The server tests need PostgreSQL. Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE',
    );
  }
  const schemaName = `log_server_test_${randomBytes(8).toString('hex')}`;
  const client = new Client(databaseUrl);
  const { host, port } = client;
  const relay = new TcpRelay(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const database = {
    /** Leads to the test schema, through `relay`. */
    url: '',
    relay,
    query: async (sql: string, parameters?: unknown[]) =>
      (await client.query(sql, parameters)).rows,
  };

  beforeAll(async () => {
    await client.connect();
    // In this order, no statement can reach another schema even if the creation fails.
    await client.query(`SET search_path = ${schemaName}`);
    await client.query(`CREATE SCHEMA ${schemaName}`);
    const url = new URL(databaseUrl);
    url.searchParams.set('host', '127.0.0.1');
    url.searchParams.set('port', await relay.listen());
    url.searchParams.set('options', `--search_path=${schemaName}`);
    database.url = url.href;
  });

  afterEach(() => relay.reconnect());

  afterAll(async () => {
    relay.close();
    if (database.url) await client.query(`DROP SCHEMA ${schemaName} CASCADE`);
    await client.end();
  });

  return database;
}
