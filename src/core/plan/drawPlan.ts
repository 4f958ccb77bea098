import type { Size } from '../geometry/intrinsics';
import { drawCalloutBox, drawLeader, layOutCallouts } from './callouts';
import { drawCoverage } from './drawCoverage';
import {
  computeHeadingRad,
  getPlanPoint,
  PLAN_MARKER_KINDS,
  type Plan,
  type PlanMarker,
  type PlanMarkerKind,
  type PlanPoint,
} from './Plan';
import type { PlanColor, PlanShape } from './planStyles';
import { drawCamera, drawMarker } from './symbols';
import { fitViewport, projectToPixel, roundPixels, type Pixel, type Viewport } from './viewport';

export const PLAN_FONT_SIZE_PX = 11;

const BASELINE_OFFSET_PX = 4;
const SCALE_BAR_MARGIN_PX = 8;
/** Markers of one kind within a square of this size are drawn once. */
const MARKER_CELL_SIZE_PX = 6;

/** Monospaced text. `x` is its horizontal center and `y` is its baseline. */
interface PlanLabel extends Pixel {
  text: string;
  color: PlanColor;
}

interface PlanDrawing {
  /** In drawing order, at most one per role. `PLAN_STYLES` has the style of each role. */
  shapes: PlanShape[];
  /** Drawn over the shapes. */
  labels: PlanLabel[];
}

/**
 * Draws all of `plan` or, given `followRadiusM`, the part within that distance of its camera.
 * The number of shapes and labels is bounded.
 */
export function drawPlan(plan: Plan, size: Size, followRadiusM?: number): PlanDrawing {
  const { paths, markers, coverage, worldFromCamera } = plan;
  const viewport = selectViewport(plan, size, followRadiusM);
  const callouts = layOutCallouts(
    markers.flatMap(({ label, position }) =>
      label ? [{ text: label, anchor: projectToPixel(viewport, position) }] : [],
    ),
    size,
  );
  const scaleBar = drawScaleBar(viewport);
  const shapes: PlanShape[] = [
    ...(coverage ? drawCoverage(coverage, viewport) : []),
    { role: 'path', pathData: paths.map((path) => drawPath(path, viewport)).join('') },
    scaleBar.shape,
    { role: 'leader', pathData: callouts.map(drawLeader).join('') },
    ...PLAN_MARKER_KINDS.map((kind) => drawMarkers(markers, kind, viewport)),
    ...(worldFromCamera
      ? drawCamera(
          projectToPixel(viewport, getPlanPoint(worldFromCamera)),
          computeHeadingRad(worldFromCamera),
        )
      : []),
    { role: 'callout', pathData: callouts.map(drawCalloutBox).join('') },
  ];
  const calloutLabels = callouts.map(({ text, center }): PlanLabel => {
    return { text, x: center.x, y: center.y + BASELINE_OFFSET_PX, color: 'surface' };
  });
  return {
    shapes: shapes.filter((shape) => shape.pathData !== ''),
    labels: [scaleBar.label, ...calloutLabels],
  };
}

function selectViewport(plan: Plan, size: Size, followRadiusM?: number): Viewport {
  if (!plan.worldFromCamera || followRadiusM === undefined) return fitViewport(plan, size);
  const pixelsPerMeter = Math.min(size.width, size.height) / (2 * followRadiusM);
  return { ...size, center: getPlanPoint(plan.worldFromCamera), pixelsPerMeter };
}

function drawPath(path: PlanPoint[], viewport: Viewport): string {
  return path
    .map((point, index) => {
      const { x, y } = projectToPixel(viewport, point);
      return `${index === 0 ? 'M' : 'L'}${x} ${y}`;
    })
    .join('');
}

function drawMarkers(markers: PlanMarker[], kind: PlanMarkerKind, viewport: Viewport): PlanShape {
  const occupiedCells = new Set<string>();
  let pathData = '';
  for (const marker of markers) {
    if (marker.kind !== kind) continue;
    const pixel = projectToPixel(viewport, marker.position);
    const cell = `${Math.round(pixel.x / MARKER_CELL_SIZE_PX)} ${Math.round(pixel.y / MARKER_CELL_SIZE_PX)}`;
    if (!occupiedCells.has(cell)) pathData += drawMarker(kind, pixel);
    occupiedCells.add(cell);
  }
  return { role: kind, pathData };
}

/** The longest bar of 1, 2 or 5 times a power of ten meters within a third of the width. */
function drawScaleBar(viewport: Viewport): { shape: PlanShape; label: PlanLabel } {
  const maxLengthM = viewport.width / 3 / viewport.pixelsPerMeter;
  const powerOfTen = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = powerOfTen * ([5, 2].find((factor) => factor * powerOfTen <= maxLengthM) ?? 1);
  const lengthPx = roundPixels(lengthM * viewport.pixelsPerMeter);
  const topPx = viewport.height - SCALE_BAR_MARGIN_PX - BASELINE_OFFSET_PX;
  return {
    shape: { role: 'scale_bar', pathData: `M${SCALE_BAR_MARGIN_PX} ${topPx}v4h${lengthPx}v-4` },
    label: {
      text: `${lengthM} m`,
      x: SCALE_BAR_MARGIN_PX + lengthPx / 2,
      y: topPx,
      color: 'secondary',
    },
  };
}
