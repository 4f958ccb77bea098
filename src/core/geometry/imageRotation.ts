import type { Intrinsics, Size } from './intrinsics';
import {
  composePoses,
  createPose,
  createRotation,
  invertPose,
  rotateVector,
  type Pose,
} from './pose';

/** A clockwise rotation of an image. */
export type ImageRotationDeg = 0 | 90 | 180 | 270;

/** Below this length of the up vector in the image plane, the camera looks straight up or down. */
const MIN_PROJECTED_UP_LENGTH = 0.15;

export function rotateSize({ width, height }: Size, rotationDeg: ImageRotationDeg): Size {
  return rotationDeg % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** The intrinsics of the same image after it is rotated clockwise by `rotationDeg`. */
export function rotateIntrinsics(
  intrinsics: Intrinsics,
  rotationDeg: ImageRotationDeg,
): Intrinsics {
  const { width, height, fx, fy, cx, cy } = intrinsics;
  switch (rotationDeg) {
    case 0:
      return intrinsics;
    case 90:
      return { width: height, height: width, fx: fy, fy: fx, cx: height - cy, cy: cx };
    case 180:
      return { width, height, fx, fy, cx: width - cx, cy: height - cy };
    case 270:
      return { width: height, height: width, fx: fy, fy: fx, cx: cy, cy: width - cx };
  }
}

/**
 * The camera pose that belongs to the image after a clockwise rotation by `rotationDeg`.
 * A negative angle undoes the rotation.
 */
export function rotateCameraPose(worldFromCamera: Pose, rotationDeg: number): Pose {
  const cameraFromRotatedCamera = createPose([0, 0, 0], createRotation([0, 0, 1], rotationDeg));
  return composePoses(worldFromCamera, cameraFromRotatedCamera);
}

/**
 * The rotation after which gravity points down in the image. Returns `portraitRotationDeg` when
 * there is no pose or when the camera looks along gravity.
 */
export function computeUprightRotationDeg(
  worldFromCamera: Pose | null,
  portraitRotationDeg: ImageRotationDeg,
): ImageRotationDeg {
  if (!worldFromCamera) return portraitRotationDeg;
  const [upX, upY] = rotateVector(invertPose(worldFromCamera), [0, 1, 0]);
  if (Math.hypot(upX, upY) < MIN_PROJECTED_UP_LENGTH) return portraitRotationDeg;
  if (Math.abs(upY) >= Math.abs(upX)) return upY > 0 ? 0 : 180;
  return upX < 0 ? 90 : 270;
}
