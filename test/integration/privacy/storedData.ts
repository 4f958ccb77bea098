import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openNodeSqlConnection } from '../../../dev/node/openNodeSqlConnection';
import { SessionWriter } from '../../../src/core/sessions/SessionWriter';
import { createFrame } from '../../support/createWalk';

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

/** Stores a session with one request per error code; null stands for `not_found`. Returns its ID. */
export async function addSession(toolkit, profile, errorCodes: (string | null)[]) {
  const writer = await SessionWriter.create(toolkit, { target: { profile, map: profile.maps[0] } });
  for (const errorCode of errorCodes) {
    const result = errorCode ? 'error' : 'not_found';
    const sentAt = new Date().toISOString();
    const attempt = { sentAt, latencyMs: 400, result, errorCode, mapFromCamera: null };
    writer.addRequest(attempt, createFrame(0), null);
  }
  await writer.finish();
  return writer.sessionId;
}
