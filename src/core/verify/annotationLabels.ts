import type { Annotation } from '../annotations/Annotation';
import { invertPose, rotateVector } from '../geometry/pose';
import { projectPoint, type PinholeCamera } from '../geometry/projection';

export const LABEL_SELECTION_INTERVAL_MS = 500;
const MAX_LABEL_COUNT = 30;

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
export function selectLabelledAnnotations(
  annotations: readonly Annotation[],
  camera: PinholeCamera,
): Annotation[] {
  const { width, height, fx, fy, cx, cy } = camera.intrinsics;
  const mapFromCamera = invertPose(camera.cameraFromWorld);
  const [cameraX, cameraY, cameraZ] = mapFromCamera;
  const [rightX, rightY, rightZ] = rotateVector(mapFromCamera, [1, 0, 0]);
  const [upX, upY, upZ] = rotateVector(mapFromCamera, [0, 1, 0]);
  const [forwardX, forwardY, forwardZ] = rotateVector(mapFromCamera, [0, 0, -1]);
  const nearest: Candidate[] = [];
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
    insertCandidate(nearest, { annotation: annotations[index], squaredDistanceM2 });
    maxSquaredDistanceM2 = nearest[MAX_LABEL_COUNT - 1]?.squaredDistanceM2 ?? Infinity;
  }
  return nearest.map((candidate) => candidate.annotation);
}

/** Positions the result of `selectLabelledAnnotations`, in drawing order: the nearest is last. */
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

/** Keeps `nearest` sorted by distance and at most `MAX_LABEL_COUNT` long. */
function insertCandidate(nearest: Candidate[], candidate: Candidate): void {
  const index = nearest.findIndex((other) => other.squaredDistanceM2 > candidate.squaredDistanceM2);
  nearest.splice(index === -1 ? nearest.length : index, 0, candidate);
  if (nearest.length > MAX_LABEL_COUNT) nearest.pop();
}
