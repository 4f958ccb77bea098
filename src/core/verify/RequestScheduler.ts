import { computeBackoffMs } from '../localization/backoff';
import type { LocalizationState, RequestResult } from '../sessions/VerifySession';

const SEARCH_INTERVAL_MS = 2000;
const CHECK_INTERVAL_MS = 10_000;

/** An interval counts from the start of the last request, and a back-off from its error. */
export class RequestScheduler {
  /** Null if the next request is due at once. */
  private lastRequestAtMs: number | null = null;
  private lastResponseAtMs = 0;
  private consecutiveErrorCount = 0;

  isRequestDue(state: LocalizationState, nowMs: number): boolean {
    if (this.lastRequestAtMs === null) return true;
    if (this.consecutiveErrorCount > 0) {
      return nowMs >= this.lastResponseAtMs + computeBackoffMs(this.consecutiveErrorCount);
    }
    const intervalMs = state === 'localized' ? CHECK_INTERVAL_MS : SEARCH_INTERVAL_MS;
    return nowMs >= this.lastRequestAtMs + intervalMs;
  }

  addRequest(startedAtMs: number): void {
    this.lastRequestAtMs = startedAtMs;
  }

  addResponse(result: RequestResult, nowMs: number): void {
    this.lastResponseAtMs = nowMs;
    this.consecutiveErrorCount = result === 'error' ? this.consecutiveErrorCount + 1 : 0;
  }

  /** Makes the next request due at once, also during a back-off. */
  skipDelay(): void {
    this.lastRequestAtMs = null;
  }
}
