import { IDENTITY_POSE } from '../geometry/pose';
import { INITIAL_LOCALIZATION_STATUS, reduceLocalizationStatus } from './localizationStatus';

const FIRST_FIX = { mapFromWorld: IDENTITY_POSE, receivedAtMs: 500 };
const DRIFTED_FIX = { mapFromWorld: [1, 0, 0, 0, 0, 0, 1], receivedAtMs: 10_500 };

const SENT = { type: 'request_sent' };
const FIX = [SENT, { type: 'fix_received', fix: FIRST_FIX, isDrift: false }];
const DRIFT = [SENT, { type: 'fix_received', fix: DRIFTED_FIX, isDrift: true }];
const FAILURE = [SENT, { type: 'request_failed' }];
const INTERRUPTED = { type: 'tracking_interrupted' };
const DISCARDED = { type: 'fix_discarded' };
const REJECTED = { type: 'credentials_rejected' };

function reduceEvents(events) {
  return events.flat().reduce(reduceLocalizationStatus, INITIAL_LOCALIZATION_STATUS);
}

test.each([
  ['idle', 'a tracking interruption before any request', [INTERRUPTED]],
  ['requesting', 'the first request', [SENT]],
  ['localized', 'a fix', [FIX]],
  ['failed', 'a request without a fix', [FAILURE]],
  ['requesting', 'the attempt that follows a failure', [FAILURE, SENT]],
  ['localized', 'the start of a periodic check', [FIX, SENT]],
  ['localized', 'two failed checks', [FIX, FAILURE, FAILURE]],
  ['requesting', 'three consecutive failed checks', [FIX, FAILURE, FAILURE, FAILURE]],
  [
    'localized',
    'three failed checks with a fix between them',
    [FIX, FAILURE, FAILURE, FIX, FAILURE],
  ],
  ['requesting', 'drift', [FIX, DRIFT]],
  ['localized', 'the fix that follows drift', [FIX, DRIFT, FIX]],
  ['requesting', 'a tracking interruption', [FIX, INTERRUPTED]],
  ['requesting', 'a discarded fix', [FIX, DISCARDED]],
  ['failed', 'rejected credentials', [FIX, SENT, REJECTED]],
  ['failed', 'a camera restart with rejected credentials', [FIX, SENT, REJECTED, DISCARDED]],
])('is %s after %s', (expectedState, _description, events) => {
  expect(reduceEvents(events).state).toBe(expectedState);
});

test('replaces the fix on drift', () => {
  expect(reduceEvents([FIX, DRIFT]).fix).toBe(DRIFTED_FIX);
});

test('keeps the fix through a tracking interruption', () => {
  expect(reduceEvents([FIX, INTERRUPTED]).fix).toBe(FIRST_FIX);
});
