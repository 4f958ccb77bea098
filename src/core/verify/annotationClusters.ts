import { chunk, max, mean } from 'simple-statistics';

import type { Annotation } from '../annotations/Annotation';
import { computeViewDirection, invertPose, type Vector3 } from '../geometry/pose';
import type { PinholeCamera } from '../geometry/projection';

const CLUSTER_SIZE = 64;

/** Neighboring annotations, and a sphere in the map frame that contains them. */
export interface AnnotationCluster {
  annotations: Annotation[];
  center: Vector3;
  radiusM: number;
}

export interface VisibleCluster {
  annotations: Annotation[];
  /** None of the annotations is nearer to the camera. */
  minDistanceM: number;
}

/** Cuts the map into strips along X, and each strip into clusters along Z. */
export function createClusters(annotations: readonly Annotation[]): AnnotationCluster[] {
  const clustersPerStrip = Math.max(1, Math.ceil(Math.sqrt(annotations.length / CLUSTER_SIZE)));
  return chunk(sortAlongAxis(annotations, 'x'), clustersPerStrip * CLUSTER_SIZE)
    .flatMap((strip) => chunk(sortAlongAxis(strip, 'z'), CLUSTER_SIZE))
    .map(createCluster);
}

/** Returns the clusters that touch the cone around the camera's view, nearest first. */
export function listVisibleClusters(
  clusters: AnnotationCluster[],
  camera: PinholeCamera,
): VisibleCluster[] {
  const { width, height, fx, fy, cx, cy } = camera.intrinsics;
  const coneSlope = Math.hypot(Math.max(cx, width - cx) / fx, Math.max(cy, height - cy) / fy);
  const coneCosine = Math.cos(Math.atan(coneSlope));
  const mapFromCamera = invertPose(camera.cameraFromWorld);
  const [forwardX, forwardY, forwardZ] = computeViewDirection(mapFromCamera);
  const visibleClusters: VisibleCluster[] = [];
  for (const { annotations, center, radiusM } of clusters) {
    const offsetX = center[0] - mapFromCamera[0];
    const offsetY = center[1] - mapFromCamera[1];
    const offsetZ = center[2] - mapFromCamera[2];
    const depthM = offsetX * forwardX + offsetY * forwardY + offsetZ * forwardZ;
    if (depthM < -radiusM) continue;
    const distanceM = Math.hypot(offsetX, offsetY, offsetZ);
    const distanceToAxisM = Math.sqrt(Math.max(0, distanceM * distanceM - depthM * depthM));
    const distanceToConeM = (distanceToAxisM - coneSlope * depthM) * coneCosine;
    if (distanceToConeM > radiusM) continue;
    visibleClusters.push({ annotations, minDistanceM: distanceM - radiusM });
  }
  return visibleClusters.sort((first, second) => first.minDistanceM - second.minDistanceM);
}

function sortAlongAxis(annotations: readonly Annotation[], axis: 'x' | 'z'): Annotation[] {
  return [...annotations].sort((first, second) => first.position[axis] - second.position[axis]);
}

function createCluster(annotations: Annotation[]): AnnotationCluster {
  const positions = annotations.map((annotation) => annotation.position);
  const center: Vector3 = [
    mean(positions.map(({ x }) => x)),
    mean(positions.map(({ y }) => y)),
    mean(positions.map(({ z }) => z)),
  ];
  const radiusM = max(
    positions.map(({ x, y, z }) => Math.hypot(x - center[0], y - center[1], z - center[2])),
  );
  return { annotations, center, radiusM };
}
