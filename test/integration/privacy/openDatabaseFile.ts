import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openNodeSqlConnection } from '../../../dev/node/openNodeSqlConnection';

const temporaryDirectories = [];

afterAll(() => {
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true });
});

/** A database on disk. `readDatabaseBytes` includes its write-ahead log. */
export function openDatabaseFile() {
  const directory = mkdtempSync(join(tmpdir(), 'privacy-'));
  temporaryDirectories.push(directory);
  return {
    sqlConnection: openNodeSqlConnection(join(directory, 'toolkit.db')),
    readDatabaseBytes: () =>
      Buffer.concat(readdirSync(directory).map((name) => readFileSync(join(directory, name)))),
  };
}
