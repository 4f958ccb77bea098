const FRAME_RATE_WINDOW_MS = 1000;

/**
 * Measures how long the camera has run, from frame timestamps. Unlike the timestamps it continues
 * after a camera restart, and unlike the system clock it never jumps.
 */
export class FrameClock {
  /** Over the last complete second. */
  framesPerSecond = 0;

  private elapsedUs = 0;
  private windowStartMs = 0;
  private windowFrameCount = 0;

  get nowMs(): number {
    return this.elapsedUs / 1000;
  }

  addFrameInterval(intervalUs: number): void {
    this.elapsedUs += intervalUs;
    this.windowFrameCount++;
    const windowDurationMs = this.nowMs - this.windowStartMs;
    if (windowDurationMs < FRAME_RATE_WINDOW_MS) return;
    this.framesPerSecond = Math.round((1000 * this.windowFrameCount) / windowDurationMs);
    this.windowStartMs = this.nowMs;
    this.windowFrameCount = 0;
  }
}
