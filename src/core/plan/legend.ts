import { PLAN_MARKER_KINDS, type Plan, type PlanMarkerKind } from './Plan';
import type { PlanShape } from './planStyles';
import { drawMarker } from './symbols';

export const LEGEND_SYMBOL_SIZE_PX = 22;

interface LegendEntry {
  label: string;
  /** Fits a square of `LEGEND_SYMBOL_SIZE_PX`. */
  shape: PlanShape;
}

const SYMBOL_CENTER = { x: LEGEND_SYMBOL_SIZE_PX / 2, y: LEGEND_SYMBOL_SIZE_PX / 2 };
const SWATCH_PATH_DATA = 'M2 3h18v16h-18z';

const COVERAGE_ENTRIES: LegendEntry[] = [
  { label: 'Seen one way', shape: { role: 'one_direction', pathData: SWATCH_PATH_DATA } },
  { label: 'Seen both ways', shape: { role: 'both_directions', pathData: SWATCH_PATH_DATA } },
];

const LABEL_BY_KIND: Record<PlanMarkerKind, string> = {
  start: 'Start point',
  localized: 'Localized',
  not_found: 'Not found',
  error: 'Error',
  drift: 'Drift',
  changed: 'Result changed',
  marker: 'Marker',
  checkpoint: 'Checkpoint',
  finding: 'Finding',
};

export function listLegendEntries(plan: Plan): LegendEntry[] {
  const usedKinds = new Set(plan.markers.map((marker) => marker.kind));
  const markerEntries = PLAN_MARKER_KINDS.filter((kind) => usedKinds.has(kind)).map((kind) => ({
    label: LABEL_BY_KIND[kind],
    shape: { role: kind, pathData: drawMarker(kind, SYMBOL_CENTER) },
  }));
  return plan.coverage ? [...COVERAGE_ENTRIES, ...markerEntries] : markerEntries;
}
