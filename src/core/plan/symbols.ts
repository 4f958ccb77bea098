import type { PlanMarkerKind } from './Plan';
import type { PlanShape } from './planStyles';
import { roundPixels, type Pixel } from './viewport';

const DOT = 'm-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0z';
const BULLSEYE = 'm-6 0a6 6 0 1 0 12 0a6 6 0 1 0-12 0zm5 0a1 1 0 1 0 2 0a1 1 0 1 0-2 0z';
const TRIANGLE = 'm0-5.5l5.5 9.5h-11z';
const INVERTED_TRIANGLE = 'm0 7l6-10.5h-12z';
const CROSS = 'm-4-4l8 8m0-8l-8 8';
const DIAMOND = 'm0-8l7 8l-7 8l-7-8z';
const HEXAGON = 'm-10 0l5-8.5h10l5 8.5l-5 8.5h-10z';
const FLAG = 'm-3 8v-16l10 4l-10 4z';
const SQUARE = 'm-5.5-5.5h11v11h-11z';

/** Path data relative to the marker's position. */
const SYMBOL_BY_KIND: Record<PlanMarkerKind, string> = {
  start: BULLSEYE,
  localized: DOT,
  not_found: TRIANGLE,
  error: CROSS,
  drift: DIAMOND,
  changed: HEXAGON,
  marker: FLAG,
  checkpoint: SQUARE,
  finding: INVERTED_TRIANGLE,
};

const ARROW_RADIUS_PX = 9;
const ARROW_WING_ANGLE_RAD = 2.4;
const FIELD_OF_VIEW_RADIUS_PX = 28;
const HALF_FIELD_OF_VIEW_RAD = 0.45;

export function drawMarker(kind: PlanMarkerKind, { x, y }: Pixel): string {
  return `M${x} ${y}${SYMBOL_BY_KIND[kind]}`;
}

/** An arrow with its field of view, or a dot if `headingRad` is null. */
export function drawCamera({ x, y }: Pixel, headingRad: number | null): PlanShape[] {
  if (headingRad === null) return [{ role: 'camera', pathData: `M${x} ${y}${DOT}` }];
  const formatVertex = (radiusPx: number, angleRad: number): string =>
    `${roundPixels(x + radiusPx * Math.cos(headingRad + angleRad))} ` +
    `${roundPixels(y + radiusPx * Math.sin(headingRad + angleRad))}`;
  const fieldOfViewVertices = [
    formatVertex(0, 0),
    formatVertex(FIELD_OF_VIEW_RADIUS_PX, -HALF_FIELD_OF_VIEW_RAD),
    formatVertex(FIELD_OF_VIEW_RADIUS_PX, HALF_FIELD_OF_VIEW_RAD),
  ];
  const arrowVertices = [
    formatVertex(ARROW_RADIUS_PX, 0),
    formatVertex(ARROW_RADIUS_PX, ARROW_WING_ANGLE_RAD),
    formatVertex(ARROW_RADIUS_PX / 3, Math.PI),
    formatVertex(ARROW_RADIUS_PX, -ARROW_WING_ANGLE_RAD),
  ];
  return [
    { role: 'field_of_view', pathData: `M${fieldOfViewVertices.join('L')}Z` },
    { role: 'camera', pathData: `M${arrowVertices.join('L')}Z` },
  ];
}
