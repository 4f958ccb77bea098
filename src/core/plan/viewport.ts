import type { Size } from '../geometry/intrinsics';
import { getPlanPoint, type Plan, type PlanPoint } from './Plan';

const PADDING_PX = 22;
const MIN_EXTENT_M = 4;

/** The part of a plan that a drawing shows. */
export interface Viewport extends Size {
  center: PlanPoint;
  pixelsPerMeter: number;
}

/** From the top left corner of the drawing. */
export interface Pixel {
  x: number;
  y: number;
}

/** The viewport that shows all of `plan`. */
export function fitViewport(plan: Plan, size: Size): Viewport {
  const points = plan.paths.flat().concat(plan.markers.map((marker) => marker.position));
  if (plan.worldFromCamera) points.push(getPlanPoint(plan.worldFromCamera));
  const marginM = plan.coverage?.radiusM ?? 0;
  const xRange = computeRange(points, 0, marginM);
  const zRange = computeRange(points, 1, marginM);
  return {
    ...size,
    center: [xRange.centerM, zRange.centerM],
    pixelsPerMeter: Math.min(
      Math.max(1, size.width - 2 * PADDING_PX) / xRange.extentM,
      Math.max(1, size.height - 2 * PADDING_PX) / zRange.extentM,
    ),
  };
}

export function projectToPixel(viewport: Viewport, point: PlanPoint): Pixel {
  const { width, height, center, pixelsPerMeter } = viewport;
  return {
    x: roundPixels(width / 2 + (point[0] - center[0]) * pixelsPerMeter),
    y: roundPixels(height / 2 + (point[1] - center[1]) * pixelsPerMeter),
  };
}

/** One decimal place keeps path data short. */
export function roundPixels(lengthPx: number): number {
  return Math.round(lengthPx * 10) / 10;
}

function computeRange(
  points: PlanPoint[],
  axisIndex: 0 | 1,
  marginM: number,
): { centerM: number; extentM: number } {
  let minM = points.length > 0 ? points[0][axisIndex] : 0;
  let maxM = minM;
  for (const point of points) {
    minM = Math.min(minM, point[axisIndex]);
    maxM = Math.max(maxM, point[axisIndex]);
  }
  return { centerM: (minM + maxM) / 2, extentM: Math.max(MIN_EXTENT_M, maxM - minM + 2 * marginM) };
}
