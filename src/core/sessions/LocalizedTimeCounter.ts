import { isPoseJump } from '../localization/drift';
import { ANSWER_VALIDITY_MS, type LocalizationRequest } from './VerifySession';

/**
 * Counts the time in the `localized` state that fixes support. The state alone would overstate it,
 * because it outlasts two failed checks and any time without requests.
 */
export class LocalizedTimeCounter {
  private confirmedMs = 0;
  /** The time since the last fix. The next answer confirms or cancels it. */
  private unconfirmedMs = 0;
  private validUntilElapsedMs = 0;

  get totalMs(): number {
    return this.confirmedMs + this.unconfirmedMs;
  }

  addLocalizedInterval(startElapsedMs: number, durationMs: number): void {
    const remainingValidityMs = Math.max(0, this.validUntilElapsedMs - startElapsedMs);
    this.unconfirmedMs += Math.min(durationMs, remainingValidityMs);
  }

  addRequest({ result, elapsedMs, deviation }: LocalizationRequest): void {
    if (result === 'error') return;
    const isProblem = result === 'not_found' || isPoseJump(deviation);
    if (!isProblem) this.confirmedMs += this.unconfirmedMs;
    this.unconfirmedMs = 0;
    this.validUntilElapsedMs = result === 'localized' ? elapsedMs + ANSWER_VALIDITY_MS : 0;
  }
}
