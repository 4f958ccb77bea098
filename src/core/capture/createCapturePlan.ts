import type { Pose } from '../geometry/pose';
import { getPlanPoint, type Plan, type PlanMarker } from '../plan/Plan';
import type { Finding, FindingLocation } from './Finding';
import type { SiteCoverage } from './SiteCoverage';

const MAX_DEFECT_MARKER_COUNT = 300;

export interface PlanContent {
  floorIndex: number;
  /** Each location of a finding bears the finding's number, counted from 1. */
  findings?: Finding[];
  /** Marked without a number. */
  defectLocations?: FindingLocation[];
  worldFromCamera?: Pose | null;
}

/** The plan of one floor. */
export function createCapturePlan(coverage: SiteCoverage, content: PlanContent): Plan {
  const { floorIndex, findings = [], defectLocations = [], worldFromCamera } = content;
  const floor = coverage.floors.get(floorIndex);
  const createMarkers = (locations: FindingLocation[], label?: string): PlanMarker[] =>
    locations
      .filter((location) => location.floorIndex === floorIndex)
      .map(({ position }) => ({ kind: 'finding', position, label }));
  const markers = [
    ...findings.flatMap(({ locations }, index) => createMarkers(locations, `${index + 1}`)),
    ...createMarkers(defectLocations).slice(-MAX_DEFECT_MARKER_COUNT),
  ];
  if (floorIndex === 0 && coverage.startPose) {
    markers.push({ kind: 'start', position: getPlanPoint(coverage.startPose) });
  }
  const isCameraOnFloor =
    worldFromCamera && coverage.computeFloorIndex(worldFromCamera, floorIndex) === floorIndex;
  return {
    paths: floor?.path.getPaths() ?? [],
    coverage: floor?.grid,
    markers,
    worldFromCamera: isCameraOnFloor ? worldFromCamera : null,
  };
}
