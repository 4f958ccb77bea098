import { rotateCameraPose, rotateIntrinsics, type ImageRotationDeg } from './imageRotation';
import { cropIntrinsicsToCover, type Intrinsics, type Size } from './intrinsics';
import { computeViewDirection, rotateVector, type Pose } from './pose';

export interface Point3 {
  x: number;
  y: number;
  z: number;
}

/** `x` and `y` are measured from the top left corner, in the units of the intrinsics. */
interface ProjectedPoint {
  x: number;
  y: number;
  depthM: number;
}

export interface PinholeCamera {
  /** Returns null for a point that is not in front of the camera. */
  projectPoint(pointInWorld: Point3): ProjectedPoint | null;
  /**
   * The distance to the surface of a sphere, negative from inside it. Returns null if the whole
   * sphere is outside a plane of the view frustum. A sphere of radius 0 is a point.
   */
  measureDistanceInViewM(centerInWorld: Point3, radiusM: number): number | null;
}

/** Computes the camera's axes once, because a frame transforms up to a hundred points. */
export function createPinholeCamera(worldFromCamera: Pose, intrinsics: Intrinsics): PinholeCamera {
  const { width, height, fx, fy, cx, cy } = intrinsics;
  const [cameraX, cameraY, cameraZ] = worldFromCamera;
  const [rightX, rightY, rightZ] = rotateVector(worldFromCamera, [1, 0, 0]);
  const [downX, downY, downZ] = rotateVector(worldFromCamera, [0, -1, 0]);
  const [forwardX, forwardY, forwardZ] = computeViewDirection(worldFromCamera);
  const leftNormalLength = Math.hypot(fx, cx);
  const rightNormalLength = Math.hypot(fx, width - cx);
  const topNormalLength = Math.hypot(fy, cy);
  const bottomNormalLength = Math.hypot(fy, height - cy);

  function transformToCamera(point: Point3): { rightM: number; downM: number; depthM: number } {
    const x = point.x - cameraX;
    const y = point.y - cameraY;
    const z = point.z - cameraZ;
    return {
      rightM: x * rightX + y * rightY + z * rightZ,
      downM: x * downX + y * downY + z * downZ,
      depthM: x * forwardX + y * forwardY + z * forwardZ,
    };
  }

  return {
    projectPoint(pointInWorld) {
      const { rightM, downM, depthM } = transformToCamera(pointInWorld);
      if (depthM <= 0) return null;
      return { x: cx + (fx * rightM) / depthM, y: cy + (fy * downM) / depthM, depthM };
    },

    measureDistanceInViewM(centerInWorld, radiusM) {
      const { rightM, downM, depthM } = transformToCamera(centerInWorld);
      const isOutsideFrustum =
        depthM <= -radiusM ||
        (cx * depthM + fx * rightM) / leftNormalLength < -radiusM ||
        ((width - cx) * depthM - fx * rightM) / rightNormalLength < -radiusM ||
        (cy * depthM + fy * downM) / topNormalLength < -radiusM ||
        ((height - cy) * depthM - fy * downM) / bottomNormalLength < -radiusM;
      return isOutsideFrustum ? null : Math.hypot(rightM, downM, depthM) - radiusM;
    },
  };
}

/** The camera of a view that shows the image rotated by `rotationDeg` and cropped to `viewSize`. */
export function createViewCamera(
  worldFromCamera: Pose,
  intrinsics: Intrinsics,
  rotationDeg: ImageRotationDeg,
  viewSize: Size,
): PinholeCamera {
  return createPinholeCamera(
    rotateCameraPose(worldFromCamera, rotationDeg),
    cropIntrinsicsToCover(rotateIntrinsics(intrinsics, rotationDeg), viewSize),
  );
}
