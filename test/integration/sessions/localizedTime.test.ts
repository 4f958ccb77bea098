import { loadReport } from '../../../src/core/sessions/report/SessionReport';
import { describeVerdict } from '../../../src/core/sessions/report/verdict';
import { createWalkWithStatus } from '../../support/faultyWalks';
import { startVerifier } from '../../support/sessions/startVerifier';
import { CONSISTENT_FIX, createTestReport, TIMEOUT } from '../../support/sessions/storedSessions';

jest.useFakeTimers();

/** A Verify session of 59 s. By default it has a fix every 10 s, each after 0.2 s. */
async function runSession({ offlineFromS = 59, ...options } = {}) {
  const { verifier, toolkit, services, advanceTo } = await startVerifier(options);
  await advanceTo(offlineFromS);
  services.network.setValue(false);
  await advanceTo(59);
  await verifier.finish();
  const report = await loadReport(toolkit, verifier.sessionId);
  return {
    localizedS: Math.round(report.session.localizedDurationMs / 1000),
    untestedS: Math.round(report.figures.untestedDurationMs / 1000),
    verdict: describeVerdict(report),
  };
}

test('a session whose checks all succeed is localized and tested throughout', async () => {
  expect(await runSession()).toMatchObject({
    localizedS: 59,
    untestedS: 0,
    verdict: { tone: 'success' },
  });
});

test('the 10 s before and the 10 s after a failed check are not localized', async () => {
  const script = (index) => ({ result: index === 2 ? 'not_found' : 'localized' });
  expect((await runSession({ script })).localizedS).toBe(39);
});

test('a tracking loss between two fixes is not localized', async () => {
  const source = createWalkWithStatus('relocalizing', 3, 8);
  expect((await runSession({ source })).localizedS).toBe(54);
});

describe.each([
  ['a lost connection', { offlineFromS: 15 }],
  ['limited tracking', { source: createWalkWithStatus('insufficient_light', 15, 60) }],
])('after %s stops the requests that follow the fix at 10 s', (_cause, options) => {
  let result;

  beforeAll(async () => {
    result = await runSession(options);
  });

  test('the localized time ends 12 s after that fix', () => {
    expect(result.localizedS).toBe(22);
  });

  test('the verdict is not a full pass', () => {
    expect(result.verdict.title).toBe('Localized, but only partly tested');
  });

  test('the verdict states the untested time', () => {
    expect(result.verdict.message).toContain('Not tested: 0:37 of 0:59.');
  });
});

test('untested time does not count against the map', async () => {
  const script = (index) => ({ result: index < 3 ? 'not_found' : 'localized' });
  const { verdict } = await runSession({ script, offlineFromS: 20 });
  expect(verdict.title).toBe('Localized, with 1 problem');
});

test('an outage of 80 s prevents a full pass in a session of 20 minutes', async () => {
  const requests = [...Array(560).fill(CONSISTENT_FIX), ...Array(40).fill(TIMEOUT)];
  const verdict = describeVerdict(await createTestReport({ requests }));
  expect(verdict.title).toBe('Localized, but only partly tested');
});
