import { vec3 } from 'gl-matrix';

import type { Box } from './box';
import { getPosition, rotateVector, type Vector3 } from './pose';
import type { PinholeCamera } from './projection';

/** A point is on the inner side if its dot product with `normal` exceeds `offset`. */
interface Plane {
  normal: Vector3;
  offset: number;
}

/** The volume that a camera sees, in the world frame. */
export class Frustum {
  private readonly planes: Plane[];

  constructor({ worldFromCamera, intrinsics }: PinholeCamera) {
    const { width, height, fx, fy, cx, cy } = intrinsics;
    const normalsInCamera: Record<string, Vector3> = {
      left: [fx, 0, -cx],
      right: [-fx, 0, cx - width],
      top: [0, -fy, -cy],
      bottom: [0, fy, cy - height],
      near: [0, 0, -1],
    };
    this.planes = Object.values(normalsInCamera).map((normalInCamera) => {
      const normal = rotateVector(worldFromCamera, normalInCamera);
      return { normal, offset: vec3.dot(normal, getPosition(worldFromCamera)) };
    });
  }

  /** Exact for a point. A larger box can pass although it is just outside an edge of the frustum. */
  intersectsBox({ min, max }: Box): boolean {
    for (const { normal, offset } of this.planes) {
      const maxDotProduct =
        normal[0] * (normal[0] > 0 ? max.x : min.x) +
        normal[1] * (normal[1] > 0 ? max.y : min.y) +
        normal[2] * (normal[2] > 0 ? max.z : min.z);
      if (maxDotProduct <= offset) return false;
    }
    return true;
  }
}
