import {
  getPosition,
  IDENTITY_POSE,
  transformPoint,
  type Pose,
  type Vector3,
} from '../../geometry/pose';
import { getPlanPoint, type Plan, type PlanMarker, type PlanMarkerKind } from '../../plan/Plan';
import { PlanPath } from '../../plan/PlanPath';
import type { TimeSlice } from '../../TimeSlice';
import { hasPoseJump } from '../requestResults';
import type { PathPoint, SessionData } from '../VerifySession';
import { alignRuns } from './alignRuns';
import type { ReportFinding, WalkLocation } from './findings';
import { visitItems } from './lists';

export interface ReportPlan {
  plan: Plan;
  /** The runs that it shows. */
  runIndices: number[];
}

/** The runs that have a fix share one plan. Every other run that sent a request has its own. */
export async function createReportPlans(
  { requests, checkpoints, pathPoints }: SessionData,
  findings: ReportFinding[],
  timeSlice: TimeSlice,
): Promise<ReportPlan[]> {
  const planFromWorldByRun = alignRuns(requests);
  const alignedBuilder = new PlanBuilder(planFromWorldByRun);
  const builderByRun = new Map<number, PlanBuilder>();
  for (const runIndex of new Set(requests.map((request) => request.runIndex))) {
    const builder = planFromWorldByRun.has(runIndex)
      ? alignedBuilder
      : new PlanBuilder(new Map([[runIndex, IDENTITY_POSE]]));
    builderByRun.set(runIndex, builder);
  }

  function addMarker(kind: PlanMarkerKind, location: WalkLocation, label?: string): void {
    builderByRun.get(location.runIndex)?.addMarker(kind, location, label);
  }

  await visitItems(pathPoints, timeSlice, (point) => {
    builderByRun.get(point.runIndex)?.addPathPoint(point);
  });
  await visitItems(requests, timeSlice, (request) => {
    addMarker(request.result, request);
    if (hasPoseJump(request)) addMarker('drift', request);
  });
  findings.forEach(({ kind, location }, index) => addMarker(kind, location, String(index + 1)));
  checkpoints.forEach((checkpoint) => addMarker('checkpoint', checkpoint, checkpoint.name));
  return Array.from(new Set(builderByRun.values()), (builder) => builder.getPlan());
}

class PlanBuilder {
  private readonly path = new PlanPath();
  private readonly markers: PlanMarker[] = [];
  private lastPoint: PathPoint | null = null;
  private pathIndex = 0;

  constructor(private readonly planFromWorldByRun: Map<number, Pose>) {}

  addPathPoint(point: PathPoint): void {
    const { lastPoint } = this;
    const position = this.transformToPlan(point.runIndex, [point.xM, point.yM, point.zM]);
    if (!lastPoint) this.markers.push({ kind: 'start', position: getPlanPoint(position) });
    if (lastPoint?.runIndex !== point.runIndex || lastPoint.segmentIndex !== point.segmentIndex) {
      this.pathIndex++;
    }
    this.path.addPosition(position, this.pathIndex);
    this.lastPoint = point;
  }

  addMarker(kind: PlanMarkerKind, location: WalkLocation, label?: string): void {
    if (!location.worldFromCamera) return;
    const position = this.transformToPlan(location.runIndex, getPosition(location.worldFromCamera));
    this.markers.push({ kind, position: getPlanPoint(position), label });
  }

  getPlan(): ReportPlan {
    return {
      plan: { paths: this.path.getPaths(), markers: this.markers },
      runIndices: [...this.planFromWorldByRun.keys()],
    };
  }

  private transformToPlan(runIndex: number, positionInWorld: Vector3): Vector3 {
    const planFromWorld = this.planFromWorldByRun.get(runIndex) ?? IDENTITY_POSE;
    return transformPoint(planFromWorld, positionInWorld);
  }
}
