import { createPose, createRotation } from '../../../src/core/geometry/pose';
import { loadReport } from '../../../src/core/sessions/report/SessionReport';
import { createWalk } from '../../support/createWalk';
import { startVerifier } from '../../support/sessions/startVerifier';
import {
  CONSISTENT_FIX,
  createFix,
  createTestReport,
  FIRST_FIX,
  NOT_FOUND,
  TIMEOUT,
} from '../../support/sessions/storedSessions';

jest.useFakeTimers();

async function listFindings(options) {
  const { findings } = await createTestReport(options);
  return findings.listed.map(({ title, detail }) => `${title}: ${detail}`);
}

test('an error does not split a sequence of not_found results', async () => {
  const requests = [FIRST_FIX, NOT_FOUND, TIMEOUT, NOT_FOUND, CONSISTENT_FIX];
  expect(await listFindings({ requests })).toEqual(['Not found: From 0:02 to 0:06, 2 requests']);
});

test('lists findings of different kinds in time order', async () => {
  const requests = [FIRST_FIX, createFix(1.234, 0), NOT_FOUND];
  expect(await listFindings({ requests })).toEqual([
    'Drift of 1.23 m: At 0:02',
    'Not found: At 0:04, 1 request',
  ]);
});

test('lists a fix that deviates only in orientation', async () => {
  const requests = [FIRST_FIX, createFix(0.1, 180)];
  expect(await listFindings({ requests })).toEqual(['Orientation jump of 180°: At 0:02']);
});

test('notes that the camera pointed down throughout a gap', async () => {
  const worldFromCamera = createPose([0, 0, 0], createRotation([1, 0, 0], -60));
  const { verifier, toolkit, advanceTo } = await startVerifier({
    source: createWalk(1, () => ({ worldFromCamera })),
    script: () => NOT_FOUND,
  });
  await advanceTo(1);
  const { findings } = await loadReport(toolkit, verifier.sessionId);
  expect(findings.listed[0].detail).toBe('At 0:00, 1 request, with the camera pointing down');
});

test('names a checkpoint only for the findings within 3 m of it', async () => {
  const requests = [NOT_FOUND, FIRST_FIX, NOT_FOUND, CONSISTENT_FIX, CONSISTENT_FIX];
  const checkpoints = [{ name: 'Lobby', timeToFixMs: 400 }];
  expect(await listFindings({ requests, checkpoints })).toEqual([
    'Not found: At 0:00, 1 request',
    'Not found near “Lobby”: At 0:04, 1 request',
  ]);
});

test.each([
  ['not_found', 'failed', 1],
  ['timeout', 'inconclusive', 0],
])('a checkpoint that gets only %s is %s', async (result, expectedResult, expectedCount) => {
  const checkpoints = [{ name: 'Stairs', timeToFixMs: null }];
  const report = await createTestReport({ requests: [{ result }], checkpoints });
  expect(report.checkpoints[0].result).toBe(expectedResult);
  expect(report.findings.failedCheckpointCount).toBe(expectedCount);
});

describe('with 12 gaps, of which the last is the longest', () => {
  const shortGaps = Array(11).fill([NOT_FOUND, CONSISTENT_FIX]).flat();
  const requests = [...shortGaps, NOT_FOUND, NOT_FOUND];

  test('counts all', async () => {
    const { findings } = await createTestReport({ requests });
    expect(findings.totalCount).toBe(12);
  });

  test('lists only the eight longest', async () => {
    const { findings } = await createTestReport({ requests });
    expect(findings.listed).toHaveLength(8);
    expect(findings.listed.at(-1).detail).toBe('From 0:44 to 0:46, 2 requests');
  });
});
