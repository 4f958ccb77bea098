import { hasPoseJump, isConclusive } from './requestResults';
import { RESULT_VALIDITY_MS, type LocalizationRequest } from './VerifySession';

/**
 * Counts the time in the `localized` state that fixes support. The state alone would overstate it,
 * because it outlasts two failed checks and any time without requests.
 */
export class LocalizedTimeCounter {
  private confirmedMs = 0;
  /** The time since the last fix. The next conclusive result confirms or cancels it. */
  private unconfirmedMs = 0;
  private validUntilElapsedMs = 0;

  get totalMs(): number {
    return this.confirmedMs + this.unconfirmedMs;
  }

  addLocalizedInterval(startElapsedMs: number, durationMs: number): void {
    const remainingValidityMs = Math.max(0, this.validUntilElapsedMs - startElapsedMs);
    this.unconfirmedMs += Math.min(durationMs, remainingValidityMs);
  }

  addRequest(request: LocalizationRequest): void {
    if (!isConclusive(request)) return;
    const isFix = request.result === 'localized';
    if (isFix && !hasPoseJump(request)) this.confirmedMs += this.unconfirmedMs;
    this.unconfirmedMs = 0;
    this.validUntilElapsedMs = isFix ? request.elapsedMs + RESULT_VALIDITY_MS : 0;
  }
}
