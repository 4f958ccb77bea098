import type { Pose } from '../geometry/pose';
import { getPlanPoint, type Plan, type PlanMarker } from '../plan/Plan';
import type { Finding } from './Finding';
import type { SiteCoverage } from './SiteCoverage';

interface PlanContent {
  floorIndex: number;
  findings: Finding[];
  camera: Pose | null;
}

/** The plan of one floor. Each location of a finding bears the finding's number, counted from 1. */
export function createCapturePlan(coverage: SiteCoverage, content: PlanContent): Plan {
  const { floorIndex, findings, camera } = content;
  const floor = coverage.floors.get(floorIndex);
  const markers = findings.flatMap(({ locations }, index) =>
    locations
      .filter((location) => location.floorIndex === floorIndex)
      .map(({ position }): PlanMarker => ({ kind: 'finding', position, label: `${index + 1}` })),
  );
  if (floorIndex === 0 && coverage.startPose) {
    markers.push({ kind: 'start', position: getPlanPoint(coverage.startPose) });
  }
  return {
    paths: floor?.path.getPaths() ?? [],
    coverage: floor?.grid,
    markers,
    camera: camera && coverage.computeFloorIndex(camera, floorIndex) === floorIndex ? camera : null,
  };
}
