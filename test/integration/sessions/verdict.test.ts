import { describeVerdict } from '../../../src/core/sessions/report/verdict';
import {
  CONSISTENT_FIX,
  createFix,
  createTestReport,
  FIRST_FIX,
  NOT_FOUND,
  TIMEOUT,
} from '../../support/sessions/storedSessions';

jest.useFakeTimers();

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

test('the verdict counts drift events and orientation jumps separately', async () => {
  const requests = [FIRST_FIX, createFix(0.6, 0), createFix(0.1, 180)];
  const { message } = describeVerdict(await createTestReport({ requests }));
  expect(message).toContain('Problems: 1 drift event, 1 orientation jump.');
});
