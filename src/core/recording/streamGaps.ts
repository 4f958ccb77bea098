import * as v from 'valibot';

import { FiniteNumberSchema } from './parsing';

export const StreamGapSchema = v.object({
  stream: v.picklist(['frames', 'images', 'accelerometer', 'gyroscope']),
  startUs: FiniteNumberSchema,
  durationUs: FiniteNumberSchema,
});

/** An interval in which a stream has no data. `durationUs` excludes paused time. */
export type StreamGap = v.InferOutput<typeof StreamGapSchema>;

export interface Pause {
  startUs: number;
  endUs: number;
}

export const MAX_GAPS_PER_STREAM = 20;
const MAX_INTERVAL_US: Record<StreamGap['stream'], number> = {
  frames: 250_000,
  images: 250_000,
  accelerometer: 100_000,
  gyroscope: 100_000,
};
/** Stop does not wait for the images and the IMU batch that are still in transit. */
const MAX_FINAL_INTERVAL_US = 500_000;

/** Finds the longest gaps of one stream. */
export class GapDetector {
  private gaps: StreamGap[] = [];

  /** `pauses` can grow, but has each pause before a later timestamp is added. */
  constructor(
    private readonly stream: StreamGap['stream'],
    private readonly pauses: readonly Pause[],
    private previousTimestampUs = 0,
  ) {}

  addTimestamp(timestampUs: number): void {
    this.gaps = this.listGapsUntil(timestampUs, MAX_INTERVAL_US[this.stream]);
    this.previousTimestampUs = timestampUs;
  }

  /** A stream that has no data at all has one gap, which ends at `lastFrameUs`. */
  listGaps(lastFrameUs: number): StreamGap[] {
    return this.listGapsUntil(lastFrameUs, MAX_FINAL_INTERVAL_US);
  }

  private listGapsUntil(endUs: number, maxIntervalUs: number): StreamGap[] {
    const startUs = this.previousTimestampUs;
    if (endUs - startUs <= maxIntervalUs) return this.gaps;
    const durationUs = computeUnpausedDurationUs(startUs, endUs, this.pauses);
    if (durationUs <= maxIntervalUs) return this.gaps;
    return [...this.gaps, { stream: this.stream, startUs, durationUs }]
      .sort((first, second) => second.durationUs - first.durationUs)
      .slice(0, MAX_GAPS_PER_STREAM);
  }
}

export function computeUnpausedDurationUs(
  startUs: number,
  endUs: number,
  pauses: readonly Pause[],
): number {
  let durationUs = endUs - startUs;
  for (const pause of pauses) {
    durationUs -= Math.max(0, Math.min(endUs, pause.endUs) - Math.max(startUs, pause.startUs));
  }
  return durationUs;
}
