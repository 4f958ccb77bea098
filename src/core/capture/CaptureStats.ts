import * as v from 'valibot';

import { FindingSchema } from './Finding';

/** The figures begin at the first normal frame and exclude paused time. */
export const CaptureStatsSchema = v.object({
  pathLengthM: v.number(),
  coveragePct: v.number(),
  quality: v.picklist(['good', 'fair', 'poor']),
  frameCount: v.number(),
  trackingLossCount: v.number(),
  coveredAreaM2: v.number(),
  keyframeCount: v.number(),
  findings: v.array(FindingSchema),
});

export type CaptureStats = v.InferOutput<typeof CaptureStatsSchema>;
export type CaptureQuality = CaptureStats['quality'];
