import { createPose, createRotation } from '../../../src/core/geometry/pose';
import { loadReport } from '../../../src/core/sessions/report/SessionReport';
import { describeVerdict } from '../../../src/core/sessions/report/verdict';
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

test.each([
  ['no request', [], 'No result'],
  ['only errors', [TIMEOUT, TIMEOUT], 'No result'],
  ['only not_found', [NOT_FOUND, NOT_FOUND], 'Did not localize'],
  ['mostly not_found', [FIRST_FIX, NOT_FOUND, NOT_FOUND, NOT_FOUND], 'Mostly did not localize'],
  ['one gap', [FIRST_FIX, NOT_FOUND, CONSISTENT_FIX], 'Localized, with 1 problem'],
  ['drift', [FIRST_FIX, createFix(0.6, 0)], 'Localized, with 1 problem'],
  ['one fix', [FIRST_FIX], 'Localized, but too little data to judge'],
  [
    'more errors than fixes',
    [FIRST_FIX, CONSISTENT_FIX, TIMEOUT, TIMEOUT, TIMEOUT],
    'Localized, but too little data to judge',
  ],
  ['fixes and one error', [FIRST_FIX, TIMEOUT, CONSISTENT_FIX], 'Localized wherever it was tested'],
])('grades a session with %s', async (_description, requests, expectedTitle) => {
  expect(describeVerdict(await createTestReport({ requests })).title).toBe(expectedTitle);
});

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

test('a fix in the right position that faces the wrong way is a finding', async () => {
  const requests = [FIRST_FIX, createFix(0.1, 180)];
  expect(await listFindings({ requests })).toEqual(['Orientation jump of 180°: At 0:02']);
});

test('the verdict counts drift events and orientation jumps separately', async () => {
  const requests = [FIRST_FIX, createFix(0.6, 0), createFix(0.1, 180)];
  const { message } = describeVerdict(await createTestReport({ requests }));
  expect(message).toContain('Problems: 1 drift event, 1 orientation jump.');
});

test('says that the images of a gap show the floor', async () => {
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

test('lists only the eight longest gaps, and counts all', async () => {
  const shortGaps = Array(11).fill([NOT_FOUND, CONSISTENT_FIX]).flat();
  const { findings } = await createTestReport({ requests: [...shortGaps, NOT_FOUND, NOT_FOUND] });
  expect(findings.totalCount).toBe(12);
  expect(findings.listed).toHaveLength(8);
  expect(findings.listed.at(-1).detail).toBe('From 0:44 to 0:46, 2 requests');
});
