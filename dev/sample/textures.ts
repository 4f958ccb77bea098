import type { Rgb } from '../../src/core/geometry/mesh';

/** The color at a position on a face, in meters from the face's lowest corner. */
export type Texture = (uM: number, vM: number) => Rgb;

const ACCENT_COLORS: Rgb[] = [
  [0.72, 0.25, 0.2],
  [0.2, 0.36, 0.55],
  [0.88, 0.68, 0.26],
  [0.24, 0.47, 0.38],
  [0.9, 0.87, 0.8],
  [0.27, 0.25, 0.3],
];

/** A repeatable value from 0 to 1 for a grid cell. */
function hashCell(column: number, row: number): number {
  return getFraction(Math.sin(Math.floor(column) * 127.1 + Math.floor(row) * 311.7) * 43758.5453);
}

function getFraction(value: number): number {
  return value - Math.floor(value);
}

function selectAccentColor(column: number, row: number): Rgb {
  return ACCENT_COLORS[Math.floor(hashCell(column, row) * ACCENT_COLORS.length)];
}

export function scaleColor([red, green, blue]: Rgb, factor: number): Rgb {
  return [red * factor, green * factor, blue * factor];
}

/** Planks, tiles, cushions or doors: rectangles in varying shades, with darker joints. */
export function createPanelTexture(
  color: Rgb,
  widthM: number,
  heightM: number,
  rowShift = 0,
): Texture {
  return (uM, vM) => {
    const row = vM / heightM;
    const column = uM / widthM + Math.floor(row) * rowShift;
    const isJoint = getFraction(column) * widthM < 0.012 || getFraction(row) * heightM < 0.012;
    return scaleColor(color, isJoint ? 0.74 : 0.9 + 0.14 * hashCell(column, row));
  };
}

export function sampleWall(_uM: number, vM: number): Rgb {
  if (vM < 0.1 || Math.abs(vM - 0.95) < 0.02) return [0.95, 0.95, 0.93];
  return vM < 0.95 ? [0.55, 0.63, 0.6] : [0.9, 0.88, 0.83];
}

export function sampleBookcase(uM: number, vM: number): Rgb {
  const shelf = vM / 0.42;
  if (getFraction(shelf) < 0.09 || getFraction(uM / 0.78) < 0.05) return [0.62, 0.45, 0.28];
  const book = uM / 0.08;
  const isBook = getFraction(shelf) < 0.6 + 0.3 * hashCell(shelf, book);
  return isBook ? selectAccentColor(book, shelf) : [0.2, 0.14, 0.1];
}

export function sampleSitePlan(uM: number, vM: number): Rgb {
  const column = uM / 0.26 - 0.4;
  const row = vM / 0.22 - 0.4;
  const isLine =
    (getFraction(column) < 0.06 && hashCell(column, row) > 0.3) ||
    (getFraction(row) < 0.07 && hashCell(row, column) > 0.3);
  return isLine ? [0.95, 0.97, 1] : [0.13, 0.3, 0.66];
}

export function samplePainting(uM: number, vM: number): Rgb {
  const column = uM / 0.4;
  const row = vM / 0.4;
  const isInArc = Math.hypot(getFraction(column), getFraction(row)) < 1;
  return selectAccentColor(column + (isInArc ? 7 : 0), row);
}

export function sampleWindow(uM: number, vM: number): Rgb {
  if (getFraction(uM / 0.78) < 0.07 || getFraction(vM / 0.67) < 0.08) return [1, 1, 1];
  const isBuilding = vM < 0.2 + 0.5 * hashCell(uM / 0.22, 0);
  return isBuilding ? [0.62, 0.7, 0.8] : [0.95 - 0.2 * vM, 1.02 - 0.12 * vM, 1.15];
}
