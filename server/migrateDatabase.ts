import { sep } from 'node:path';
import { Client } from 'pg';
import Postgrator from 'postgrator';

const VERSION_TABLE = 'log_schema_versions';
const CONNECTION_TIMEOUT_MS = 10_000;

/** Applies the missing migrations in one transaction. A lock serializes concurrent servers. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query('BEGIN');
    await client.query('SELECT pg_advisory_xact_lock(hashtext($1))', [VERSION_TABLE]);
    const { rows } = await client.query<{ current_schema: string }>('SELECT current_schema()');
    const postgrator = new Postgrator({
      driver: 'pg',
      // A glob pattern has forward slashes on every platform.
      migrationPattern: `${__dirname.replaceAll(sep, '/')}/migrations/*.sql`,
      newline: 'LF',
      schemaTable: VERSION_TABLE,
      // Otherwise Postgrator takes a version table in any schema for its own.
      currentSchema: rows[0].current_schema,
      execQuery: (sql) => client.query(sql),
    });
    await postgrator.migrate();
    await client.query('COMMIT');
  } finally {
    await client.end();
  }
}
