import type { PlanMarkerKind } from './Plan';

/** What a shape stands for. */
export type PlanRole =
  | PlanMarkerKind
  | 'one_direction'
  | 'both_directions'
  | 'coverage_outline'
  | 'path'
  | 'camera'
  | 'field_of_view'
  | 'leader'
  | 'callout'
  | 'scale_bar';

export interface PlanShape {
  role: PlanRole;
  /** The `d` attribute of an SVG path. */
  pathData: string;
}

/** Names of theme colors. */
export type PlanColor =
  'surface' | 'text' | 'secondary' | 'outline' | 'primary' | 'success' | 'warning' | 'danger';

interface PlanStyle {
  fill?: PlanColor;
  fillOpacity?: number;
  /** The fill is diagonal lines instead of a solid color. */
  isHatched?: boolean;
  stroke?: PlanColor;
  strokeWidth?: number;
}

/** Strokes have round caps and joins. */
export const PLAN_STYLES: Record<PlanRole, PlanStyle> = {
  one_direction: { fill: 'warning', isHatched: true },
  both_directions: { fill: 'primary', fillOpacity: 0.4 },
  coverage_outline: { stroke: 'outline', strokeWidth: 1 },
  path: { stroke: 'primary', strokeWidth: 2 },
  camera: { fill: 'text', stroke: 'surface', strokeWidth: 1.5 },
  field_of_view: { fill: 'text', fillOpacity: 0.22 },
  leader: { stroke: 'text', strokeWidth: 1 },
  callout: { fill: 'text', stroke: 'surface', strokeWidth: 1 },
  scale_bar: { stroke: 'secondary', strokeWidth: 1 },
  start: { fill: 'surface', stroke: 'text', strokeWidth: 2 },
  localized: { fill: 'success', stroke: 'surface', strokeWidth: 1 },
  not_found: { fill: 'surface', stroke: 'warning', strokeWidth: 1.75 },
  error: { stroke: 'danger', strokeWidth: 2.25 },
  drift: { fill: 'danger', stroke: 'surface', strokeWidth: 1 },
  changed: { stroke: 'text', strokeWidth: 1.5 },
  marker: { fill: 'text', stroke: 'text', strokeWidth: 1.5 },
  checkpoint: { fill: 'primary', stroke: 'surface', strokeWidth: 1 },
  finding: { fill: 'danger', stroke: 'surface', strokeWidth: 1 },
};
