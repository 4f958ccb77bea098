import type { Pose } from './pose';

export interface Point3 {
  x: number;
  y: number;
  z: number;
}

/** An axis-aligned box. If its corners are equal, it is a point. */
export interface Box {
  min: Point3;
  max: Point3;
}

/** The distance from the position of `pose` to the nearest point of the box, or 0 inside it. */
export function computeDistanceToBoxM(pose: Pose, { min, max }: Box): number {
  return Math.hypot(
    Math.max(min.x - pose[0], 0, pose[0] - max.x),
    Math.max(min.y - pose[1], 0, pose[1] - max.y),
    Math.max(min.z - pose[2], 0, pose[2] - max.z),
  );
}
