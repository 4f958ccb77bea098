import sharp from 'sharp';

import type { ImageTranscoder } from '../../src/core/localization/ImageTranscoder';

export const nodeImageTranscoder: ImageTranscoder = {
  async transcodeImage(jpegBytes, { rotationDeg, size, format, jpegQuality }) {
    const image = sharp(jpegBytes)
      .rotate(rotationDeg)
      .resize({ ...size, fit: 'fill' });
    const encodedImage =
      format === 'png' ? image.png() : image.jpeg({ quality: Math.round(jpegQuality * 100) });
    const { data, info } = await encodedImage.toBuffer({ resolveWithObject: true });
    return { bytes: new Uint8Array(data), width: info.width, height: info.height };
  },
};
