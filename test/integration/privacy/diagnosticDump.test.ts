import { strFromU8, unzipSync } from 'fflate';

import { createDiagnosticDump } from '../../../src/core/diagnostics/createDiagnosticDump';
import { openToolkit } from '../../../src/core/Toolkit';
import { createTestServices } from '../../support/createTestServices';
import { NOT_FOUND, storeSession, TIMEOUT } from '../../support/sessions/storedSessions';

const FORM = { reason: 'Labels drift in 大厅', ticketReference: 'SUP-17' };

let toolkit;

beforeEach(async () => {
  toolkit = await openToolkit(createTestServices());
});

/** Returns the text of each entry, by name. */
async function createAndReadDump(sessionId?) {
  const { filePath } = await createDiagnosticDump(toolkit, FORM, sessionId);
  const entries = Object.entries(unzipSync(toolkit.files.getBytes(filePath)));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

async function readDumpedSessions(sessionId?) {
  return JSON.parse((await createAndReadDump(sessionId))['sessions.json']);
}

test('has only the documented entries', async () => {
  const sessionId = await storeSession(toolkit);
  expect(Object.keys(await createAndReadDump())).toEqual([
    'manifest.json',
    'reason.json',
    'device.json',
    'sessions.json',
    `requests/${sessionId}.jsonl`,
    'logs/current.jsonl',
  ]);
});

test('holds the reason and the ticket reference', async () => {
  expect(JSON.parse((await createAndReadDump())['reason.json'])).toEqual(FORM);
});

test('holds the state of the device', async () => {
  toolkit.files.freeBytes = 123e6;
  toolkit.arDevice.thermalState = 'serious';
  expect(JSON.parse((await createAndReadDump())['device.json'])).toMatchObject({
    model: 'Simulated phone',
    freeBytes: 123e6,
    thermalState: 'serious',
  });
});

test('holds the log entry that was written last', async () => {
  toolkit.logger.logEvent('last_event');
  expect((await createAndReadDump())['logs/current.jsonl']).toContain('last_event');
});

test('holds more requests than the 50 that Verify shows', async () => {
  const sessionId = await storeSession(toolkit, { requests: Array(300).fill(NOT_FOUND) });
  const text = (await createAndReadDump(sessionId))[`requests/${sessionId}.jsonl`];
  expect(text.trimEnd().split('\n')).toHaveLength(300);
});

test('counts localization errors by code', async () => {
  await storeSession(toolkit, { requests: [TIMEOUT, NOT_FOUND, { result: 'http_429' }, TIMEOUT] });
  const [{ errorCounts }] = await readDumpedSessions();
  expect(errorCounts).toEqual({ timeout: 2, http_429: 1 });
});

test('covers only the given session', async () => {
  const sessionId = await storeSession(toolkit);
  await storeSession(toolkit);
  expect(await readDumpedSessions(sessionId)).toMatchObject([{ id: sessionId }]);
});

test('covers the 10 newest sessions by default', async () => {
  const sessionIds = [];
  while (sessionIds.length < 11) sessionIds.unshift(await storeSession(toolkit));
  expect((await readDumpedSessions()).map(({ id }) => id)).toEqual(sessionIds.slice(0, 10));
});
