const TIME_SLICE_MS = 16;

/** Splits a long task, so that frames and touches are handled while it runs. One per task. */
export class TimeSlice {
  private deadlineMs = Date.now() + TIME_SLICE_MS;

  /** Call between units of work that each take a few milliseconds at most. */
  async yieldIfExpired(): Promise<void> {
    if (Date.now() < this.deadlineMs) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    this.deadlineMs = Date.now() + TIME_SLICE_MS;
  }
}
