import type { Pose } from '../geometry/pose';
import type { LocalizationState } from '../sessions/VerifySession';

/** This many periodic checks in a row without a fix end the `localized` state. */
const MAX_FAILED_CHECK_COUNT = 3;

interface CurrentFix {
  mapFromWorld: Pose;
  /** On the `FrameClock`. */
  receivedAtMs: number;
}

interface LocalizationStatus {
  state: LocalizationState;
  fix: CurrentFix | null;
  failedCheckCount: number;
  areCredentialsRejected: boolean;
}

export type LocalizationStatusEvent =
  | { type: 'request_sent' }
  | { type: 'fix_received'; fix: CurrentFix; isDrift: boolean }
  | { type: 'request_failed' }
  | { type: 'credentials_rejected' }
  | { type: 'tracking_interrupted' }
  | { type: 'fix_discarded' };

export const INITIAL_LOCALIZATION_STATUS: LocalizationStatus = {
  state: 'idle',
  fix: null,
  failedCheckCount: 0,
  areCredentialsRejected: false,
};

export function reduceLocalizationStatus(
  status: LocalizationStatus,
  event: LocalizationStatusEvent,
): LocalizationStatus {
  const isLocalized = status.state === 'localized';
  switch (event.type) {
    case 'request_sent':
      // A periodic check does not interrupt the `localized` state.
      return isLocalized ? status : { ...status, state: 'requesting' };
    case 'fix_received': {
      const state = event.isDrift ? 'requesting' : 'localized';
      return { ...status, state, fix: event.fix, failedCheckCount: 0 };
    }
    case 'request_failed': {
      if (!isLocalized) return { ...status, state: 'failed' };
      const failedCheckCount = status.failedCheckCount + 1;
      const state = failedCheckCount < MAX_FAILED_CHECK_COUNT ? 'localized' : 'requesting';
      return { ...status, state, failedCheckCount };
    }
    case 'credentials_rejected':
      return { ...status, state: 'failed', areCredentialsRejected: true };
    case 'tracking_interrupted':
      // The fix is kept, so that the next one measures how far the tracker jumped.
      return isLocalized ? { ...status, state: 'requesting' } : status;
    case 'fix_discarded':
      return { ...status, state: isLocalized ? 'requesting' : status.state, fix: null };
  }
}
