import { findRuns } from '../plan/findRuns';
import type { ImuBatch } from '../tracking/ArDevice';

/** A single second can lack samples because a pause or the stop cut it short. */
const MIN_GAP_S = 2;

/** Records which seconds have frames and which have IMU samples, in any order of arrival. */
export class ImuPresence {
  private readonly frameSeconds = new Set<number>();
  private readonly accelerometerSeconds = new Set<number>();
  private readonly gyroscopeSeconds = new Set<number>();
  private completeSecondCount = 0;

  addFrame(frame: { timestampUs: number }): void {
    this.frameSeconds.add(getSecond(frame));
    this.completeSecondCount = getSecond(frame);
  }

  addImuSamples({ accelerometer, gyroscope }: ImuBatch): void {
    for (const sample of accelerometer) this.accelerometerSeconds.add(getSecond(sample));
    for (const sample of gyroscope) this.gyroscopeSeconds.add(getSecond(sample));
  }

  /** The time during which frames were recorded and at least one sensor delivered nothing. */
  computeMissingDurationS(): number {
    const isMissing = (second: number): boolean =>
      this.frameSeconds.has(second) &&
      !(this.accelerometerSeconds.has(second) && this.gyroscopeSeconds.has(second));
    return findRuns(this.completeSecondCount, isMissing)
      .filter((gap) => gap.length >= MIN_GAP_S)
      .reduce((totalS, gap) => totalS + gap.length, 0);
  }
}

function getSecond({ timestampUs }: { timestampUs: number }): number {
  return Math.floor(timestampUs / 1e6);
}
