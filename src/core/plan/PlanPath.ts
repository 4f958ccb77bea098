import type { Pose, Vector3 } from '../geometry/pose';
import { computePlanDistanceM, getPlanPoint, type PlanPoint } from './Plan';

const MIN_SPACING_M = 0.2;
const MAX_POINT_COUNT = 1500;
const SPACING_GROWTH_FACTOR = 1.25;

/** A walked path with a bounded point count. Older parts lose detail as the path grows. */
export class PlanPath {
  private paths: PlanPoint[][] = [];
  private pointCount = 0;
  private segmentIndex: number | null = null;
  private decimatedSpacingM = MIN_SPACING_M;

  /** A change of `segmentIndex` starts a new path. */
  addPosition(position: Pose | Vector3, segmentIndex: number): void {
    if (segmentIndex !== this.segmentIndex) this.paths.push([]);
    this.segmentIndex = segmentIndex;
    const path = this.paths[this.paths.length - 1];
    const point = getPlanPoint(position);
    const lastPoint = path.at(-1);
    if (lastPoint && computePlanDistanceM(lastPoint, point) < MIN_SPACING_M) return;
    path.push(point);
    this.pointCount++;
    if (this.pointCount > MAX_POINT_COUNT) this.decimatePaths();
  }

  getPaths(): PlanPoint[][] {
    return this.paths.map((path) => path.slice());
  }

  private decimatePaths(): void {
    const lastIndex = this.paths.length - 1;
    this.paths = this.paths
      .filter((path, index) => index === lastIndex || hasExtent(path, this.decimatedSpacingM))
      .map((path) => decimatePath(path, this.decimatedSpacingM));
    this.pointCount = this.paths.reduce((count, path) => count + path.length, 0);
    if (this.pointCount > MAX_POINT_COUNT * 0.8) {
      this.decimatedSpacingM *= SPACING_GROWTH_FACTOR;
      this.decimatePaths();
    }
  }
}

function hasExtent(path: PlanPoint[], extentM: number): boolean {
  return path.some((point) => computePlanDistanceM(path[0], point) >= extentM);
}

/** Keeps both ends. */
function decimatePath(path: PlanPoint[], spacingM: number): PlanPoint[] {
  const keptPoints = [path[0]];
  for (let index = 1; index < path.length; index++) {
    const distanceM = computePlanDistanceM(keptPoints[keptPoints.length - 1], path[index]);
    if (distanceM >= spacingM || index === path.length - 1) keptPoints.push(path[index]);
  }
  return keptPoints;
}
