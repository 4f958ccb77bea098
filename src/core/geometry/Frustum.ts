import { vec3 } from 'gl-matrix';

import { rotateVector, type Vector3 } from './pose';
import type { PinholeCamera, Point3 } from './projection';

/** The volume that a camera sees. */
export class Frustum {
  /** Unit vectors in the world frame that point inward. Every plane passes through the camera. */
  private readonly planeNormals: Vector3[];

  constructor(private readonly camera: PinholeCamera) {
    const { width, height, fx, fy, cx, cy } = camera.intrinsics;
    const normalsInCamera: Record<string, Vector3> = {
      left: [fx, 0, -cx],
      right: [-fx, 0, cx - width],
      top: [0, -fy, -cy],
      bottom: [0, fy, cy - height],
      near: [0, 0, -1],
    };
    this.planeNormals = Object.values(normalsInCamera).map((normal) =>
      rotateVector(camera.worldFromCamera, vec3.normalize([0, 0, 0], normal) as Vector3),
    );
  }

  /**
   * The distance from the camera to the surface of a sphere, negative from inside it. Returns null
   * if the whole sphere is outside one of the planes. A sphere of radius 0 is a point.
   */
  measureDistanceM(centerInWorld: Point3, radiusM: number): number | null {
    const { worldFromCamera } = this.camera;
    const x = centerInWorld.x - worldFromCamera[0];
    const y = centerInWorld.y - worldFromCamera[1];
    const z = centerInWorld.z - worldFromCamera[2];
    for (const normal of this.planeNormals) {
      if (x * normal[0] + y * normal[1] + z * normal[2] <= -radiusM) return null;
    }
    return Math.hypot(x, y, z) - radiusM;
  }
}
