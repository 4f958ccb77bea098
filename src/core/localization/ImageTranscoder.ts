import type { ImageRotationDeg } from '../geometry/imageRotation';
import type { Size } from '../geometry/intrinsics';

export type ImageFormat = 'jpeg' | 'png';

export interface TranscodeOptions {
  rotationDeg: ImageRotationDeg;
  /** The size of the result, after the rotation. */
  size: Size;
  format: ImageFormat;
  /** From 0 to 1. PNG ignores it. */
  jpegQuality: number;
}

/** `width` and `height` are those of the encoded image, which may differ from the request. */
export interface TranscodedImage extends Size {
  bytes: Uint8Array;
}

export interface ImageTranscoder {
  /** Rotates clockwise, then resizes, then encodes. */
  transcodeImage(jpegBytes: Uint8Array, options: TranscodeOptions): Promise<TranscodedImage>;
}
