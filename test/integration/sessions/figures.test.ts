import { loadReport } from '../../../src/core/sessions/report/SessionReport';
import { createDriftingWalk } from '../../support/faultyWalks';
import { startVerifier } from '../../support/sessions/startVerifier';
import {
  createFix,
  createTestReport,
  FIRST_FIX,
  listMarkerPositions,
  NOT_FOUND,
  TIMEOUT,
} from '../../support/sessions/storedSessions';

jest.useFakeTimers();

// The expected values follow from Verify's schedule. The walk goes along -Z at 0.5 m/s, and its
// tracker drifts by 0.8 m along X between 4 and 8 s.
//
//   Sent   Response  Result                State afterwards  Next request
//    0 s    0.3 s    not_found             failed            2 s after this one was sent
//    2 s    2.5 s    fix                   localized         10 s after
//   12 s   12.4 s    fix, 0.8 m deviation  requesting        2 s after
//   14 s   14.2 s    fix, no deviation     localized         10 s after
//   24 s   27.0 s    error                 localized         2 s after the error
//   29 s   29.6 s    fix, no deviation     localized         none before the end at 32 s
describe('a Verify session of 32 s', () => {
  const responses = [
    { result: 'not_found', latencyMs: 300 },
    { latencyMs: 500 },
    { latencyMs: 400 },
    { latencyMs: 200 },
    { result: 'http_503', latencyMs: 3000 },
    { latencyMs: 600 },
  ];
  let report;

  beforeAll(async () => {
    const { verifier, toolkit, advanceTo } = await startVerifier({
      source: createDriftingWalk(0.8),
      script: (index) => responses[index],
    });
    await advanceTo(32);
    await verifier.finish();
    report = await loadReport(toolkit, verifier.sessionId);
  });

  test('has its first fix after 2.5 s and at most three frames', () => {
    expect(report.figures.timeToFirstFixMs).toBeGreaterThanOrEqual(2500);
    expect(report.figures.timeToFirstFixMs).toBeLessThanOrEqual(2600);
  });

  // Drift contradicts the fix of 2 s, and the fix of 14 s expires at 26 s.
  test('is localized from 14.2 to 26 s and from 29.6 s to its end', () => {
    expect(report.figures.localizedTimeFraction).toBeCloseTo((11.8 + 2.4) / 32, 2);
  });

  test('is not tested from 26 to 29 s', () => {
    expect(report.figures.untestedDurationMs).toBeCloseTo(3000, -3);
  });

  test('counts errors separately from not_found', () => {
    expect(report.session).toMatchObject({ localizedCount: 4, notFoundCount: 1, errorCount: 1 });
    expect(report.figures.errorCountByCode).toEqual(new Map([['http_503', 1]]));
  });

  test('has the latency percentiles of 200, 300, 400, 500 and 600 ms', () => {
    expect(report.figures.latencyP50Ms).toBe(400);
    expect(report.figures.latencyP95Ms).toBeCloseTo(580);
  });

  test('has two of three compared fixes within 0.5 m, and all within 5 m', () => {
    expect(report.figures.consistency.map(({ fraction }) => fraction)).toEqual([2 / 3, 2 / 3, 1]);
  });

  test('has one drift event, 6 m from the start', () => {
    expect(report.figures.driftCount).toBe(1);
    expect(listMarkerPositions(report.plans[0].plan, 'drift')).toEqual([
      [0.8, expect.closeTo(-6, 0)],
    ]);
  });
});

test('latency percentiles equal those of numpy.percentile', async () => {
  const requests = [900, 120, 480, 300, 2500, 210, 350].map((latencyMs) => ({ latencyMs }));
  const { figures } = await createTestReport({ requests });
  expect(figures.latencyP50Ms).toBe(350);
  expect(figures.latencyP95Ms).toBeCloseTo(2020);
});

test.each([
  [0.25, 2, [1, 1, 1]],
  [0.26, 0, [0, 1, 1]],
  [0, 2.1, [0, 1, 1]],
  [0.5, 5, [0, 1, 1]],
  [0.51, 0, [0, 0, 1]],
  [0, 5.1, [0, 0, 1]],
  [5, 10, [0, 0, 1]],
  [5.1, 0, [0, 0, 0]],
  [0, 10.1, [0, 0, 0]],
])('a deviation of %d m and %d° has the consistency %j', async (distanceM, angleDeg, expected) => {
  const requests = [FIRST_FIX, createFix(distanceM, angleDeg)];
  const { figures } = await createTestReport({ requests });
  expect(figures.consistency.map(({ fraction }) => fraction)).toEqual(expected);
});

test('a single fix gives no consistency and no drift count', async () => {
  const { figures } = await createTestReport({ requests: [FIRST_FIX] });
  expect(figures.consistency.map(({ fraction }) => fraction)).toEqual([null, null, null]);
  expect(figures.driftCount).toBeNull();
});

test('a session without a fix has no time to first fix and no localized time', async () => {
  const { figures } = await createTestReport({ requests: [NOT_FOUND, NOT_FOUND] });
  expect(figures).toMatchObject({ timeToFirstFixMs: null, localizedTimeFraction: 0 });
});

test('errors alone give no figure about the map', async () => {
  const { figures } = await createTestReport({ requests: [TIMEOUT, TIMEOUT] });
  expect(figures).toMatchObject({ localizedTimeFraction: null, latencyP50Ms: null });
});
