import type { AppLifecycle } from './tracking/AppLifecycle';

const TIME_SLICE_MS = 16;

/** Splits a long task, so that frames and touches are handled while it runs. One per task. */
export class TimeSlice {
  private static isInBackground = false;
  private static readonly resumeCallbacks = new Set<() => void>();

  private startMs = Date.now();

  /**
   * Makes all tasks run without yielding while the app is in the background. Android fires no
   * timer there, so a save that yields would wait until the user returns.
   */
  static observeAppLifecycle(appLifecycle: AppLifecycle): void {
    TimeSlice.isInBackground = false;
    appLifecycle.addListener((state) => {
      TimeSlice.isInBackground = state === 'background';
      if (TimeSlice.isInBackground) TimeSlice.resumeCallbacks.forEach((resume) => resume());
    });
  }

  /** Call between units of work that each take a few milliseconds at most. */
  async yieldIfExpired(): Promise<void> {
    // The difference is negative if the phone's clock has been set back.
    if (TimeSlice.isInBackground || Math.abs(Date.now() - this.startMs) < TIME_SLICE_MS) return;
    await new Promise<void>((resolve) => {
      function resumeTask(): void {
        TimeSlice.resumeCallbacks.delete(resumeTask);
        resolve();
      }
      TimeSlice.resumeCallbacks.add(resumeTask);
      setTimeout(resumeTask, 0);
    });
    this.startMs = Date.now();
  }
}
