import { computeDistanceM } from '../geometry/pose';
import { findRuns } from '../plan/findRuns';
import type { CaptureRoute } from './CaptureRoute';
import type { DefectList } from './DefectList';
import { DEFECT_TYPES, type Finding, type FindingLocation } from './Finding';
import { isNear, LocationIndex } from './LocationIndex';
import type { SiteCoverage } from './SiteCoverage';

const MAX_LOCATIONS_PER_FINDING = 10;
/** Closer locations of one finding are reported as one. */
const LOCATION_MERGE_RADIUS_M = 5;
/** In a straight line, because a phone that is waved on one spot also accumulates path length. */
const MIN_STRETCH_EXTENT_M = 4;
const MAX_CLOSED_ROUTE_DISTANCE_M = 3;
/** A route that passes its start and continues for this fraction of its length is still closed. */
const MAX_OVERSHOOT_FRACTION = 0.05;
const MIN_KEYFRAME_COUNT = 8;
const MIN_KEYFRAMES_PER_M = 1;

interface FindingInput {
  route: CaptureRoute;
  defects: DefectList;
  keyframeCount: number;
  missingImuDurationS: number;
}

/** The order of the result gives each finding its number on the plan. */
export function listFindings(input: FindingInput): Finding[] {
  const { route, missingImuDurationS } = input;
  return [
    ...listDefectFindings(input),
    findOneDirectionStretches(route.coverage),
    findOpenRoute(route.coverage),
    findMissingImuData(missingImuDurationS),
  ].filter((finding) => finding !== null);
}

function listDefectFindings({ route, defects, keyframeCount }: FindingInput): Finding[] {
  const { pathLengthM } = route.getFigures();
  const minKeyframeCount = Math.max(MIN_KEYFRAME_COUNT, pathLengthM * MIN_KEYFRAMES_PER_M);
  const allDefects = defects.listDefects();
  return DEFECT_TYPES.flatMap((type): Finding[] => {
    // A shortage over the whole route has no location.
    if (type === 'too_few_keyframes' && keyframeCount < minKeyframeCount) {
      return [{ type, ...summarizeLocations([]) }];
    }
    const locations = allDefects.filter((defect) => defect.type === type);
    return locations.length > 0 ? [{ type, ...summarizeLocations(mergeLocations(locations)) }] : [];
  });
}

/** Tests the path itself, because the edge of a covered area is often seen in one direction only. */
function findOneDirectionStretches({ waypoints, floors }: SiteCoverage): Finding | null {
  const isOneDirection = (index: number): boolean => {
    const { floorIndex, position } = waypoints[index];
    return floors.get(floorIndex)?.grid.getLevelAt(position) === 'one_direction';
  };
  const isOnSameFloor = (index: number): boolean =>
    index === 0 || waypoints[index - 1].floorIndex === waypoints[index].floorIndex;
  const stretches = findRuns(
    waypoints.length,
    (index) => isOnSameFloor(index) && isOneDirection(index),
  )
    .map(({ startIndex, length }) => waypoints.slice(startIndex, startIndex + length))
    .filter((run) => run.some((waypoint) => !isNear(run[0], waypoint, MIN_STRETCH_EXTENT_M)))
    .map((run) => ({
      middle: run[Math.floor(run.length / 2)],
      lengthM: run[run.length - 1].pathLengthM - run[0].pathLengthM,
    }))
    .sort((first, second) => second.lengthM - first.lengthM);
  if (stretches.length === 0) return null;
  return {
    type: 'one_direction_only',
    lengthM: Math.round(stretches.reduce((totalM, stretch) => totalM + stretch.lengthM, 0)),
    ...summarizeLocations(mergeLocations(stretches.map((stretch) => stretch.middle))),
  };
}

function findOpenRoute({
  startPose,
  latestPose,
  floorIndex,
  waypoints,
}: SiteCoverage): Finding | null {
  if (!startPose || !latestPose) return null;
  const distanceM = computeDistanceM(startPose, latestPose);
  if (floorIndex === 0 && distanceM <= MAX_CLOSED_ROUTE_DISTANCE_M) return null;
  const start = waypoints[0];
  const lastReturn =
    waypoints.findLast((waypoint) => isNear(start, waypoint, MAX_CLOSED_ROUTE_DISTANCE_M)) ?? start;
  const { pathLengthM } = waypoints[waypoints.length - 1];
  if (pathLengthM - lastReturn.pathLengthM < MAX_OVERSHOOT_FRACTION * pathLengthM) return null;
  return {
    type: 'route_not_closed',
    distanceM: Math.round(distanceM),
    ...summarizeLocations([start]),
  };
}

function findMissingImuData(durationS: number): Finding | null {
  return durationS > 0 ? { type: 'missing_imu_data', durationS, ...summarizeLocations([]) } : null;
}

function mergeLocations(locations: FindingLocation[]): FindingLocation[] {
  const merged: FindingLocation[] = [];
  const index = new LocationIndex(LOCATION_MERGE_RADIUS_M);
  for (const location of locations) {
    if (index.listNearEntries(location).length > 0) continue;
    index.addEntry(location);
    merged.push(location);
  }
  return merged;
}

function summarizeLocations(
  locations: FindingLocation[],
): Pick<Finding, 'locations' | 'locationCount'> {
  return {
    locationCount: locations.length,
    locations: locations.slice(0, MAX_LOCATIONS_PER_FINDING).map(({ floorIndex, position }) => ({
      floorIndex,
      position: [Number(position[0].toFixed(2)), Number(position[1].toFixed(2))],
    })),
  };
}
