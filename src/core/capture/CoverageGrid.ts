import type { Pose } from '../geometry/pose';
import {
  computeHeadingRad,
  type CoverageLevel,
  type PlanCoverage,
  type PlanPoint,
} from '../plan/Plan';

const CELL_SIZE_M = 0.5;
const COVERAGE_RADIUS_M = 1.5;
const SECTOR_COUNT = 16;
/** Sectors that are 135° or more apart. The two legs of a right-angle corner never are. */
const OPPOSING_SECTOR_OFFSETS = [6, 7, 8];
/** Cell keys are unique within 16 km of the origin. */
const KEYS_PER_ROW = 2 ** 16;
const NEIGHBOR_KEY_OFFSETS = [-1, 1, -KEYS_PER_ROW, KEYS_PER_ROW];

/** The cells of one floor. A visited cell contains the path, and a covered cell is near it. */
export class CoverageGrid implements PlanCoverage {
  readonly cellSizeM = CELL_SIZE_M;
  readonly radiusM = COVERAGE_RADIUS_M;

  private readonly visitedKeys = new Set<number>();
  private readonly frontierKeys = new Set<number>();
  /** For each covered cell, one bit per sector of the camera's heading. */
  private readonly sectorMaskByKey = new Map<number, number>();

  get visitedCellCount(): number {
    return this.visitedKeys.size;
  }

  /** Unvisited cells that share an edge with a visited cell. */
  get frontierCellCount(): number {
    return this.frontierKeys.size;
  }

  get coveredAreaM2(): number {
    return this.sectorMaskByKey.size * CELL_SIZE_M ** 2;
  }

  markVisited(worldFromCamera: Pose): void {
    const key = getCellKey(getCellIndex(worldFromCamera[0]), getCellIndex(worldFromCamera[2]));
    if (this.visitedKeys.has(key)) return;
    this.visitedKeys.add(key);
    this.frontierKeys.delete(key);
    for (const offset of NEIGHBOR_KEY_OFFSETS) {
      if (!this.visitedKeys.has(key + offset)) this.frontierKeys.add(key + offset);
    }
  }

  /** Adds the camera's heading to every cell whose center is within `radiusM` of the camera. */
  markCovered(worldFromCamera: Pose): void {
    const [xM, , zM] = worldFromCamera;
    const sectorMask = computeSectorMask(worldFromCamera);
    const lastRow = getCellIndex(zM + COVERAGE_RADIUS_M);
    const lastColumn = getCellIndex(xM + COVERAGE_RADIUS_M);
    for (let row = getCellIndex(zM - COVERAGE_RADIUS_M); row <= lastRow; row++) {
      for (let column = getCellIndex(xM - COVERAGE_RADIUS_M); column <= lastColumn; column++) {
        const offsetXM = (column + 0.5) * CELL_SIZE_M - xM;
        const offsetZM = (row + 0.5) * CELL_SIZE_M - zM;
        if (Math.hypot(offsetXM, offsetZM) > COVERAGE_RADIUS_M) continue;
        const key = getCellKey(column, row);
        this.sectorMaskByKey.set(key, (this.sectorMaskByKey.get(key) ?? 0) | sectorMask);
      }
    }
  }

  getLevel(column: number, row: number): CoverageLevel {
    const sectorMask = this.sectorMaskByKey.get(getCellKey(column, row));
    if (sectorMask === undefined) return 'none';
    return hasOpposingSectors(sectorMask) ? 'both_directions' : 'one_direction';
  }

  getLevelAt(position: PlanPoint): CoverageLevel {
    return this.getLevel(getCellIndex(position[0]), getCellIndex(position[1]));
  }
}

function getCellIndex(coordinateM: number): number {
  return Math.floor(coordinateM / CELL_SIZE_M);
}

function getCellKey(column: number, row: number): number {
  return row * KEYS_PER_ROW + column;
}

function computeSectorMask(worldFromCamera: Pose): number {
  const headingRad = computeHeadingRad(worldFromCamera);
  if (headingRad === null) return 0;
  const signedSectorIndex = Math.round((headingRad / (2 * Math.PI)) * SECTOR_COUNT);
  return 1 << ((signedSectorIndex + SECTOR_COUNT) % SECTOR_COUNT);
}

function hasOpposingSectors(sectorMask: number): boolean {
  // A shift of two adjacent copies of the mask is a rotation of the mask.
  const repeatedMask = sectorMask | (sectorMask << SECTOR_COUNT);
  return OPPOSING_SECTOR_OFFSETS.some((offset) => (sectorMask & (repeatedMask >>> offset)) !== 0);
}
