const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 30_000;

/** The delay before the next request: 2, 4, 8, 16, then 30 s. `consecutiveErrorCount` is at least 1. */
export function computeBackoffMs(consecutiveErrorCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (consecutiveErrorCount - 1), MAX_BACKOFF_MS);
}
