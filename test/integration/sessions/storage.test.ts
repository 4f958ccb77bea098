import { loadReport } from '../../../src/core/sessions/report/SessionReport';
import { describeVerdict, listCaveats } from '../../../src/core/sessions/report/verdict';
import {
  deleteSession,
  getSession,
  listRequests,
  listSessions,
} from '../../../src/core/sessions/sessionStorage';
import { openToolkit } from '../../../src/core/Toolkit';
import { createTestServices } from '../../support/createTestServices';
import { createFrame } from '../../support/createWalk';
import { startVerifier } from '../../support/sessions/startVerifier';
import {
  createAttempt,
  createSessionWriter,
  NOT_FOUND,
  storeSession,
} from '../../support/sessions/storedSessions';

jest.useFakeTimers();

const FIRST_PAGE = { limit: 10, offset: 0 };

describe('after a crash at 29 s of a session', () => {
  let sessions;
  let report;

  beforeAll(async () => {
    const { verifier, services, advanceTo } = await startVerifier();
    await advanceTo(1);
    verifier.startCheckpoint('Entrance');
    await advanceTo(29);
    const relaunchedToolkit = await openToolkit(services);
    sessions = await listSessions(relaunchedToolkit, FIRST_PAGE);
    report = await loadReport(relaunchedToolkit, verifier.sessionId);
  });

  test('the session is listed', () => {
    expect(sessions).toMatchObject([{ localizedCount: 4, endedAt: null }]);
  });

  test('the report has every request', () => {
    const requestTimesS = report.requests.map(({ elapsedMs }) => Math.round(elapsedMs / 1000));
    expect(requestTimesS).toEqual([0, 1, 11, 21]);
  });

  test('the report has the checkpoint', () => {
    expect(report.checkpoints).toMatchObject([{ name: 'Entrance', result: 'passed' }]);
  });

  test('the path lacks at most the last 5 s', () => {
    const [, lastZM] = report.plans[0].plan.paths[0].at(-1);
    expect(report.session.durationMs).toBeGreaterThanOrEqual(24_000);
    expect(lastZM).toBeLessThanOrEqual(-12);
  });

  test('the report says that it is incomplete', () => {
    expect(listCaveats(report.session).map(({ title }) => title)).toContain('Incomplete');
  });

  test('the verdict is not a full pass', () => {
    expect(describeVerdict(report).title).toBe('Localized, but ended early');
  });
});

describe('stored sessions', () => {
  let services;
  let toolkit;

  beforeEach(async () => {
    services = createTestServices();
    toolkit = await openToolkit(services);
  });

  test('are listed newest first, in pages', async () => {
    for (const mapName of ['A', 'B', 'C', 'D']) await storeSession(toolkit, { mapName });
    const sessions = await listSessions(toolkit, { limit: 2, offset: 1 });
    expect(sessions.map(({ mapName }) => mapName)).toEqual(['C', 'B']);
  });

  test('return their requests in order across several pages of rows', async () => {
    const requests = Array.from({ length: 500 }, (_, latencyMs) => ({ latencyMs }));
    const sessionId = await storeSession(toolkit, { requests });
    expect(await listRequests(toolkit, sessionId)).toMatchObject(requests);
  });

  test('are not listed without a request', async () => {
    await storeSession(toolkit, { requests: [] });
    expect(await listSessions(toolkit, FIRST_PAGE)).toEqual([]);
  });

  test('are deleted by the next session if they have no request', async () => {
    const sessionId = await storeSession(toolkit, { requests: [] });
    await storeSession(toolkit);
    expect(await getSession(toolkit, sessionId)).toBeNull();
  });

  test('lose only their own requests when they are deleted', async () => {
    const deletedId = await storeSession(toolkit);
    const keptId = await storeSession(toolkit);
    await deleteSession(toolkit, deletedId);
    expect(await listRequests(toolkit, deletedId)).toEqual([]);
    expect(await listRequests(toolkit, keptId)).toHaveLength(2);
  });

  test('get a request exactly once after its write has failed', async () => {
    const writer = await createSessionWriter(toolkit);
    const execute = jest.spyOn(services.sqlConnection, 'execute');
    execute.mockRejectedValue(new Error('SQLITE_FULL'));
    writer.addRequest(createAttempt(NOT_FOUND, createFrame(0)), createFrame(0), null);
    await expect(writer.finish()).rejects.toThrow('SQLITE_FULL');
    execute.mockRestore();
    await writer.finish();
    expect(await listRequests(toolkit, writer.sessionId)).toHaveLength(1);
  });
});
