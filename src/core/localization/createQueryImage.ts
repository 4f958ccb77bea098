import {
  rotateCameraPose,
  rotateIntrinsics,
  type ImageRotationDeg,
} from '../geometry/imageRotation';
import { resizeIntrinsics, type Size } from '../geometry/intrinsics';
import type { CapturedImage } from '../tracking/ArDevice';
import type { ImageFormat, ImageTranscoder } from './ImageTranscoder';
import type { LocalizationQuery } from './LocalizationService';

const MAX_SIDE_LENGTH_PX = 960;
const JPEG_QUALITY = 0.85;

export type QueryImage = Pick<LocalizationQuery, 'imageBytes' | 'intrinsics' | 'worldFromCamera'>;

/** Rotates and shrinks a camera image, and transforms its intrinsics and pose with it. */
export async function createQueryImage(
  imageTranscoder: ImageTranscoder,
  { frame, jpegBytes }: CapturedImage,
  rotationDeg: ImageRotationDeg,
  format: ImageFormat,
): Promise<QueryImage> {
  if (!frame.worldFromCamera) {
    throw new Error(`worldFromCamera is null in the query frame at ${frame.timestampUs} us`);
  }
  const rotatedIntrinsics = rotateIntrinsics(frame.intrinsics, rotationDeg);
  const encodedImage = await imageTranscoder.transcodeImage(jpegBytes, {
    rotationDeg,
    size: limitSize(rotatedIntrinsics),
    format,
    jpegQuality: JPEG_QUALITY,
  });
  return {
    imageBytes: encodedImage.bytes,
    intrinsics: resizeIntrinsics(rotatedIntrinsics, encodedImage),
    worldFromCamera: rotateCameraPose(frame.worldFromCamera, rotationDeg),
  };
}

function limitSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_SIDE_LENGTH_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
