import { isPoseJump, type Deviation } from '../localization/drift';
import type { LocalizationRequest } from './VerifySession';

/** A fix that an earlier fix predicts. */
export type ComparedFix = LocalizationRequest & { deviation: Deviation };

/** A fix and `not_found` are evidence about the map; an error is not. Reports say "answered". */
export function isConclusive(request: LocalizationRequest): boolean {
  return request.result !== 'error';
}

export function hasPoseJump(request: LocalizationRequest): request is ComparedFix {
  return request.deviation !== null && isPoseJump(request.deviation);
}

/** In the order of first occurrence. */
export function countErrorsByCode(requests: LocalizationRequest[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { errorCode } of requests) {
    if (errorCode !== null) counts.set(errorCode, (counts.get(errorCode) ?? 0) + 1);
  }
  return counts;
}
