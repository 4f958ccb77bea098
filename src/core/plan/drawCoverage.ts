import { findRuns } from './findRuns';
import type { CoverageLevel, PlanCoverage } from './Plan';
import type { PlanShape } from './planStyles';
import { roundPixels, type Viewport } from './viewport';

/** A larger grid is sampled, so the cost of a drawing does not depend on the covered area. */
const MAX_SAMPLES_PER_AXIS = 110;

interface SampledAxis {
  cellIndices: number[];
  /** Sample `i` extends from `edgesPx[i]` to `edgesPx[i + 1]`. */
  edgesPx: number[];
}

export function drawCoverage(coverage: PlanCoverage, viewport: Viewport): PlanShape[] {
  const { center, width, height, pixelsPerMeter } = viewport;
  const cellSizePx = coverage.cellSizeM * pixelsPerMeter;
  const columns = sampleAxis(center[0] / coverage.cellSizeM, cellSizePx, width);
  const rows = sampleAxis(center[1] / coverage.cellSizeM, cellSizePx, height);
  const levels = rows.cellIndices.map((row) =>
    columns.cellIndices.map((column) => coverage.getLevel(column, row)),
  );
  const raster = { levels, xEdges: columns.edgesPx, yEdges: rows.edgesPx };
  return [
    { role: 'one_direction', pathData: drawCells(raster, 'one_direction') },
    { role: 'both_directions', pathData: drawCells(raster, 'both_directions') },
    { role: 'coverage_outline', pathData: drawOutline(raster) },
  ];
}

/** The samples extend past both ends of the viewport. */
function sampleAxis(centerInCells: number, cellSizePx: number, lengthPx: number): SampledAxis {
  const cellCount = lengthPx / cellSizePx;
  const stride = Math.max(1, Math.ceil(cellCount / MAX_SAMPLES_PER_AXIS));
  const startInCells = centerInCells - cellCount / 2;
  const edgeIndices = Array.from(
    { length: Math.ceil(cellCount / stride) + 2 },
    (_, index) => (Math.floor(startInCells / stride) + index) * stride,
  );
  return {
    cellIndices: edgeIndices.slice(0, -1).map((index) => index + Math.floor(stride / 2)),
    edgesPx: edgeIndices.map((index) => roundPixels((index - startInCells) * cellSizePx)),
  };
}

interface Raster {
  /** Indexed by row, then column. */
  levels: CoverageLevel[][];
  xEdges: number[];
  yEdges: number[];
}

function drawCells({ levels, xEdges, yEdges }: Raster, level: CoverageLevel): string {
  let pathData = '';
  levels.forEach((rowLevels, row) => {
    for (const run of findRuns(rowLevels.length, (column) => rowLevels[column] === level)) {
      const left = xEdges[run.startIndex];
      const right = xEdges[run.startIndex + run.length];
      pathData += `M${left} ${yEdges[row]}H${right}V${yEdges[row + 1]}H${left}Z`;
    }
  });
  return pathData;
}

/** The edges between covered and uncovered samples. */
function drawOutline({ levels, xEdges, yEdges }: Raster): string {
  const isCovered = levels.map((rowLevels) => rowLevels.map((level) => level !== 'none'));
  const rowCount = yEdges.length - 1;
  const columnCount = xEdges.length - 1;
  let pathData = '';
  for (let row = 1; row < rowCount; row++) {
    const hasEdge = (column: number): boolean =>
      isCovered[row - 1][column] !== isCovered[row][column];
    for (const { startIndex, length } of findRuns(columnCount, hasEdge)) {
      pathData += `M${xEdges[startIndex]} ${yEdges[row]}H${xEdges[startIndex + length]}`;
    }
  }
  for (let column = 1; column < columnCount; column++) {
    const hasEdge = (row: number): boolean => isCovered[row][column - 1] !== isCovered[row][column];
    for (const { startIndex, length } of findRuns(rowCount, hasEdge)) {
      pathData += `M${xEdges[column]} ${yEdges[startIndex]}V${yEdges[startIndex + length]}`;
    }
  }
  return pathData;
}
