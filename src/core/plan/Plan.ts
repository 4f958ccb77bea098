import { computeViewDirection, type Pose, type Vector3 } from '../geometry/pose';

/** A position seen from above. On a drawing, +X points right and +Z points down. */
export type PlanPoint = readonly [xM: number, zM: number];

/** In drawing order: a later kind covers an earlier one. */
export const PLAN_MARKER_KINDS = [
  'finding',
  'start',
  'localized',
  'not_found',
  'error',
  'drift',
  'changed',
  'marker',
  'checkpoint',
] as const;

export type PlanMarkerKind = (typeof PLAN_MARKER_KINDS)[number];

export interface PlanMarker {
  kind: PlanMarkerKind;
  position: PlanPoint;
  /** A number or a short name, which is drawn in a callout. */
  label?: string;
}

export type CoverageLevel = 'none' | 'one_direction' | 'both_directions';

/** A grid whose cell (0, 0) has its top left corner at the origin. */
export interface PlanCoverage {
  cellSizeM: number;
  /** How far covered cells extend from the paths. */
  radiusM: number;
  getLevel(column: number, row: number): CoverageLevel;
}

export interface Plan {
  /** No line joins two paths. */
  paths: PlanPoint[][];
  markers: PlanMarker[];
  coverage?: PlanCoverage;
  worldFromCamera?: Pose | null;
}

/** Below this horizontal length of the view direction, the camera looks straight up or down. */
const MIN_HORIZONTAL_VIEW_LENGTH = 0.25;

export function getPlanPoint(position: Pose | Vector3): PlanPoint {
  return [position[0], position[2]];
}

export function computePlanDistanceM(first: PlanPoint, second: PlanPoint): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

/** The angle of the view direction from +X toward +Z, or null if the camera looks along gravity. */
export function computeHeadingRad(worldFromCamera: Pose): number | null {
  const direction = computeViewDirection(worldFromCamera);
  if (Math.hypot(direction[0], direction[2]) < MIN_HORIZONTAL_VIEW_LENGTH) return null;
  return Math.atan2(direction[2], direction[0]);
}
