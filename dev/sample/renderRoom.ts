import type { Intrinsics } from '../../src/core/geometry/intrinsics';
import type { Rgb } from '../../src/core/geometry/mesh';
import { getPosition, rotateVector, type Pose, type Vector3 } from '../../src/core/geometry/pose';
import { FLOOR_Y_M, FURNITURE, ROOM, type Box } from './room';
import { scaleColor } from './textures';

/** For faces perpendicular to X, Y and Z: the axes of their textures, and their brightness. */
const FACES = [
  { uAxis: 2, vAxis: 1, brightness: 0.86 },
  { uAxis: 0, vAxis: 2, brightness: 1 },
  { uAxis: 0, vAxis: 1, brightness: 0.94 },
];
const SHADOW_WIDTH_M = 0.25;

interface Intersection {
  box: Box;
  /** In multiples of the ray's direction vector. */
  distance: number;
  normalAxis: number;
}

/** Casts one ray per pixel and returns RGB bytes, row by row. */
export function renderRoom(worldFromCamera: Pose, intrinsics: Intrinsics): Uint8ClampedArray {
  const { width, height, fx, fy, cx, cy } = intrinsics;
  const origin = getPosition(worldFromCamera);
  const pixels = new Uint8ClampedArray(width * height * 3);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const directionInCamera: Vector3 = [(column + 0.5 - cx) / fx, (cy - row - 0.5) / fy, -1];
      const color = traceRay(origin, rotateVector(worldFromCamera, directionInCamera));
      pixels.set(scaleColor(color, 255), (row * width + column) * 3);
    }
  }
  return pixels;
}

function traceRay(origin: Vector3, direction: Vector3): Rgb {
  let nearest: Intersection | null = null;
  for (const box of ROOM) {
    const maxDistance: number = nearest?.distance ?? Infinity;
    nearest = intersectBox(origin, direction, box, maxDistance) ?? nearest;
  }
  if (!nearest) return [0, 0, 0];
  const { box, distance, normalAxis } = nearest;
  const point = origin.map((coordinate, axis) => coordinate + distance * direction[axis]);
  const { uAxis, vAxis, brightness } = FACES[normalAxis];
  const color = box.texture(point[uAxis] - box.min[uAxis], point[vAxis] - box.min[vAxis]);
  return scaleColor(color, brightness * computeLight(point));
}

function intersectBox(
  origin: Vector3,
  direction: Vector3,
  box: Box,
  maxDistance: number,
): Intersection | null {
  let entryDistance = 0;
  let exitDistance = maxDistance;
  let normalAxis = 0;
  for (let axis = 0; axis < 3; axis++) {
    const minFaceDistance = (box.min[axis] - origin[axis]) / direction[axis];
    const maxFaceDistance = (box.max[axis] - origin[axis]) / direction[axis];
    const nearDistance = Math.min(minFaceDistance, maxFaceDistance);
    if (nearDistance > entryDistance) {
      entryDistance = nearDistance;
      normalAxis = axis;
    }
    exitDistance = Math.min(exitDistance, Math.max(minFaceDistance, maxFaceDistance));
    if (entryDistance > exitDistance) return null;
  }
  return { box, distance: entryDistance, normalAxis };
}

/** Light fades toward the corners of the room, and on the floor toward furniture. */
function computeLight([x, y, z]: number[]): number {
  const light = 1.1 - 0.008 * ((x - 1.8) ** 2 + (z + 1.8) ** 2) - 0.04 * y * y;
  if (y > FLOOR_Y_M + 0.02) return light;
  let furnitureDistanceM = SHADOW_WIDTH_M;
  for (const { min, max } of FURNITURE) {
    const distanceM = Math.max(min[0] - x, x - max[0], min[2] - z, z - max[2], 0);
    furnitureDistanceM = Math.min(furnitureDistanceM, distanceM);
  }
  return light * (0.68 + (0.32 * furnitureDistanceM) / SHADOW_WIDTH_M);
}
