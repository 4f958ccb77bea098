import * as v from 'valibot';

import { createPose, type Pose } from '../geometry/pose';

/** More than the diameter of the Earth. The limit also excludes infinities. */
const MAX_COORDINATE_M = 2e7;
/** Admits components that are rounded to one decimal, such as (0, 0.7, 0, 0.7). */
const UNIT_LENGTH_TOLERANCE = 0.05;

const NumberSchema = v.number(({ input }) =>
  typeof input === 'string' ? 'must be a number without quotes' : 'must be a number',
);
export const CoordinateSchema = v.pipe(
  NumberSchema,
  v.check((valueM) => Math.abs(valueM) <= MAX_COORDINATE_M, 'is too far from the map’s origin'),
);

/** The messages of this schema and of `RotationSchema` follow the name of a field. */
export const PositionSchema = v.object(
  { x: CoordinateSchema, y: CoordinateSchema, z: CoordinateSchema },
  'must be an object with x, y and z',
);

export const RotationSchema = v.pipe(
  v.object(
    { x: NumberSchema, y: NumberSchema, z: NumberSchema, w: NumberSchema },
    'must be an object with x, y, z and w',
  ),
  v.check(
    ({ x, y, z, w }) => Math.abs(Math.hypot(x, y, z, w) - 1) <= UNIT_LENGTH_TOLERANCE,
    'must be a quaternion of length 1',
  ),
);

function createAngleSchema(maxAngleDeg: number): v.GenericSchema<number> {
  const message = `must be from -${maxAngleDeg} to ${maxAngleDeg}`;
  return v.pipe(NumberSchema, v.minValue(-maxAngleDeg, message), v.maxValue(maxAngleDeg, message));
}

/** Parses the position of a GeoPose. */
export const GeodeticPositionSchema = v.pipe(
  v.object(
    { lat: createAngleSchema(90), lon: createAngleSchema(180), h: CoordinateSchema },
    'must be an object with lat, lon and h',
  ),
  v.transform(({ lat, lon, h }) => ({ latitudeDeg: lat, longitudeDeg: lon, heightM: h })),
);

export function convertFromPose([tx, ty, tz, qx, qy, qz, qw]: Pose): {
  position: v.InferOutput<typeof PositionSchema>;
  rotation: v.InferOutput<typeof RotationSchema>;
} {
  return { position: { x: tx, y: ty, z: tz }, rotation: { x: qx, y: qy, z: qz, w: qw } };
}

export function convertToPose(
  position: v.InferOutput<typeof PositionSchema>,
  { x, y, z, w }: v.InferOutput<typeof RotationSchema>,
): Pose {
  return createPose([position.x, position.y, position.z], [x, y, z, w]);
}
