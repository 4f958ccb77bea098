import LatLon from 'geodesy/latlon-ellipsoidal.js';

import { composePoses, createPose, createRotation, invertPose, type Pose } from '../geometry/pose';
import type { GeodeticPosition } from './LocalizationService';

/** ENU is east, north, up. A local frame is east, up, south. */
export const LOCAL_FROM_ENU = createPose([0, 0, 0], createRotation([1, 0, 0], -90));
const ENU_FROM_LOCAL = invertPose(LOCAL_FROM_ENU);

/** The pose of the local frame at `position`. The map frame is the local frame at `mapOrigin`. */
export function computeMapFromLocal(mapOrigin: GeodeticPosition, position: GeodeticPosition): Pose {
  return composePoses(invertPose(computeEcefFromLocal(mapOrigin)), computeEcefFromLocal(position));
}

/** ECEF is the Earth-centered, Earth-fixed frame. */
function computeEcefFromLocal({ latitudeDeg, longitudeDeg, heightM }: GeodeticPosition): Pose {
  const { x, y, z } = new LatLon(latitudeDeg, longitudeDeg, heightM).toCartesian();
  const ecefFromEnu = composePoses(
    createPose([x, y, z], createRotation([0, 0, 1], 90 + longitudeDeg)),
    createPose([0, 0, 0], createRotation([1, 0, 0], 90 - latitudeDeg)),
  );
  return composePoses(ecefFromEnu, ENU_FROM_LOCAL);
}
