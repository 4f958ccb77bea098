import { computeAngleDeg, computeDistanceM, type Pose } from '../geometry/pose';
import { getPlanPoint } from '../plan/Plan';
import { PlanPath } from '../plan/PlanPath';
import { CoverageGrid } from './CoverageGrid';
import type { FindingLocation } from './Finding';

const FLOOR_HEIGHT_M = 3;
/** More than half a floor, so that the floor index does not alternate on a landing. */
const FLOOR_CHANGE_HEIGHT_M = 2;
const WAYPOINT_SPACING_M = 0.5;
/** A smaller movement hardly changes which cells are covered, and from which direction. */
const COVERAGE_STEP_M = 0.15;
const COVERAGE_STEP_DEG = 10;

interface Floor {
  grid: CoverageGrid;
  path: PlanPath;
}

interface Waypoint extends FindingLocation {
  /** The path length from the start of the capture. */
  pathLengthM: number;
}

/** Where the camera has been with normal tracking, floor by floor. */
export class SiteCoverage {
  readonly floors = new Map<number, Floor>();
  readonly waypoints: Waypoint[] = [];
  startPose: Pose | null = null;
  latestPose: Pose | null = null;
  /** The floor of `latestPose`, relative to the floor of `startPose`. */
  floorIndex = 0;

  private pathIndex = 0;
  private coveredPose: Pose | null = null;

  addPose(pose: Pose, pathLengthM: number): void {
    this.startPose ??= pose;
    this.latestPose = pose;
    const { grid, path } = this.selectFloor(this.computeFloorIndex(pose, this.floorIndex));
    path.addPosition(pose, this.pathIndex);
    grid.markVisited(pose);
    if (!this.coveredPose || isCoverageStep(this.coveredPose, pose)) {
      grid.markCovered(pose);
      this.coveredPose = pose;
    }
    const lastWaypoint = this.waypoints.at(-1);
    if (!lastWaypoint || pathLengthM - lastWaypoint.pathLengthM >= WAYPOINT_SPACING_M) {
      this.waypoints.push({
        floorIndex: this.floorIndex,
        position: getPlanPoint(pose),
        pathLengthM,
      });
    }
  }

  /** No line joins the next pose to the previous one. */
  endPath(): void {
    this.pathIndex++;
    this.coveredPose = null;
  }

  /** The floor of a camera at `pose` that was last on `previousFloorIndex`. */
  computeFloorIndex(pose: Pose, previousFloorIndex: number): number {
    const floorHeightM = (this.startPose ?? pose)[1] + previousFloorIndex * FLOOR_HEIGHT_M;
    const offsetM = pose[1] - floorHeightM;
    if (Math.abs(offsetM) <= FLOOR_CHANGE_HEIGHT_M) return previousFloorIndex;
    return previousFloorIndex + Math.round(offsetM / FLOOR_HEIGHT_M);
  }

  computeCoveragePct(): number {
    const visitedCount = this.sumGrids((grid) => grid.visitedCellCount);
    const frontierCount = this.sumGrids((grid) => grid.frontierCellCount);
    return visitedCount > 0 ? (100 * visitedCount) / (visitedCount + frontierCount) : 0;
  }

  computeCoveredAreaM2(): number {
    return this.sumGrids((grid) => grid.coveredAreaM2);
  }

  private selectFloor(floorIndex: number): Floor {
    if (floorIndex !== this.floorIndex) this.endPath();
    this.floorIndex = floorIndex;
    let floor = this.floors.get(floorIndex);
    if (!floor) {
      floor = { grid: new CoverageGrid(), path: new PlanPath() };
      this.floors.set(floorIndex, floor);
    }
    return floor;
  }

  private sumGrids(getValue: (grid: CoverageGrid) => number): number {
    return [...this.floors.values()].reduce((total, floor) => total + getValue(floor.grid), 0);
  }
}

function isCoverageStep(previous: Pose, pose: Pose): boolean {
  return (
    computeDistanceM(previous, pose) >= COVERAGE_STEP_M ||
    computeAngleDeg(previous, pose) >= COVERAGE_STEP_DEG
  );
}
