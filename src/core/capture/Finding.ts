import * as v from 'valibot';

/** The findings that a second pass through their location corrects. */
export const DEFECT_TYPES = [
  'tracking_loss',
  'pose_discontinuity',
  'blurred_stretch',
  'rotation_without_translation',
  'too_few_keyframes',
] as const;

const FindingLocationSchema = v.object({
  /** 0 is the floor on which the capture started. */
  floorIndex: v.number(),
  /** World X and Z, in meters. */
  position: v.pipe(v.tuple([v.number(), v.number()]), v.readonly()),
});

const LOCATION_ENTRIES = {
  /** The first few of `locationCount` locations. */
  locations: v.array(FindingLocationSchema),
  locationCount: v.number(),
};

/** Something that the operator should correct. A capture has at most one finding of each type. */
export const FindingSchema = v.variant('type', [
  v.object({ type: v.picklist(DEFECT_TYPES), ...LOCATION_ENTRIES }),
  v.object({ type: v.literal('one_direction_only'), lengthM: v.number(), ...LOCATION_ENTRIES }),
  v.object({ type: v.literal('route_not_closed'), distanceM: v.number(), ...LOCATION_ENTRIES }),
  v.object({ type: v.literal('missing_imu_data'), durationS: v.number(), ...LOCATION_ENTRIES }),
]);

export type DefectType = (typeof DEFECT_TYPES)[number];
export type Finding = v.InferOutput<typeof FindingSchema>;
export type FindingLocation = v.InferOutput<typeof FindingLocationSchema>;
