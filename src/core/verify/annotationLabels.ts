import type { Annotation } from '../annotations/Annotation';
import { invertPose, rotateVector } from '../geometry/pose';
import { projectPoint, type PinholeCamera } from '../geometry/projection';

export const LABEL_SELECTION_INTERVAL_MS = 500;
export const MAX_LABEL_COUNT = 30;

/** `x` and `y` are the annotation's position, measured from the top left corner of the view. */
export interface PositionedLabel {
  id: string;
  text: string;
  x: number;
  y: number;
}

interface Candidate {
  annotation: Annotation;
  squaredDistanceM2: number;
}

/**
 * Returns the 30 nearest annotations in view, nearest first. The world frame of `camera` is the
 * map frame: pass `mapFromCamera` to `createViewCamera`.
 */
export function selectLabeledAnnotations(
  annotations: readonly Annotation[],
  camera: PinholeCamera,
): Annotation[] {
  const { width, height, fx, fy, cx, cy } = camera.intrinsics;
  const mapFromCamera = invertPose(camera.cameraFromWorld);
  const [cameraX, cameraY, cameraZ] = mapFromCamera;
  const [rightX, rightY, rightZ] = rotateVector(mapFromCamera, [1, 0, 0]);
  const [upX, upY, upZ] = rotateVector(mapFromCamera, [0, 1, 0]);
  const [forwardX, forwardY, forwardZ] = rotateVector(mapFromCamera, [0, 0, -1]);
  let candidates: Candidate[] = [];
  let maxSquaredDistanceM2 = Infinity;

  // `projectPoint` is inlined, because its allocations are too slow for 5,000 annotations.
  for (let index = 0; index < annotations.length; index++) {
    const { position } = annotations[index];
    const offsetX = position.x - cameraX;
    const offsetY = position.y - cameraY;
    const offsetZ = position.z - cameraZ;
    const depthM = offsetX * forwardX + offsetY * forwardY + offsetZ * forwardZ;
    if (depthM <= 0) continue;
    const squaredDistanceM2 = offsetX * offsetX + offsetY * offsetY + offsetZ * offsetZ;
    if (squaredDistanceM2 >= maxSquaredDistanceM2) continue;
    const x = cx + (fx * (offsetX * rightX + offsetY * rightY + offsetZ * rightZ)) / depthM;
    if (x < 0 || x > width) continue;
    const y = cy - (fy * (offsetX * upX + offsetY * upY + offsetZ * upZ)) / depthM;
    if (y < 0 || y > height) continue;
    candidates.push({ annotation: annotations[index], squaredDistanceM2 });
    if (candidates.length === 2 * MAX_LABEL_COUNT) {
      candidates = selectNearest(candidates);
      maxSquaredDistanceM2 = candidates[MAX_LABEL_COUNT - 1].squaredDistanceM2;
    }
  }
  return selectNearest(candidates).map((candidate) => candidate.annotation);
}

/** Positions the result of `selectLabeledAnnotations`, in drawing order: the nearest is last. */
export function projectLabels(
  annotations: readonly Annotation[],
  camera: PinholeCamera,
): PositionedLabel[] {
  const labels: PositionedLabel[] = [];
  for (const { id, label, position } of annotations) {
    const point = projectPoint(camera, [position.x, position.y, position.z]);
    if (point) labels.push({ id, text: label, x: point.x, y: point.y });
  }
  return labels.reverse();
}

function selectNearest(candidates: Candidate[]): Candidate[] {
  return candidates
    .sort((first, second) => first.squaredDistanceM2 - second.squaredDistanceM2)
    .slice(0, MAX_LABEL_COUNT);
}
