import type { FilePicker } from '../../src/core/files/FilePicker';
import type { ShareSheet } from '../../src/core/files/ShareSheet';
import { rotateSize, type ImageRotationDeg } from '../../src/core/geometry/imageRotation';
import { DEGREES_PER_RADIAN } from '../../src/core/geometry/pose';
import type { ImageTranscoder } from '../../src/core/localization/ImageTranscoder';

/** Draws the image rotated clockwise, and scaled to cover the canvas. */
export async function drawRotatedImage(
  context: CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D,
  jpegBytes: Uint8Array,
  rotationDeg: ImageRotationDeg,
): Promise<void> {
  const bitmap = await createImageBitmap(new Blob([jpegBytes.slice()]));
  const { width, height } = context.canvas;
  const rotatedSize = rotateSize(bitmap, rotationDeg);
  const scale = Math.max(width / rotatedSize.width, height / rotatedSize.height);
  context.setTransform(scale, 0, 0, scale, width / 2, height / 2);
  context.rotate(rotationDeg / DEGREES_PER_RADIAN);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  context.resetTransform();
  bitmap.close();
}

export const canvasImageTranscoder: ImageTranscoder = {
  async transcodeImage(jpegBytes, { rotationDeg, size, format, jpegQuality }) {
    const canvas = new OffscreenCanvas(size.width, size.height);
    const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
    await drawRotatedImage(context, jpegBytes, rotationDeg);
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: jpegQuality });
    return { ...size, bytes: new Uint8Array(await blob.arrayBuffer()) };
  },
};

export const downloadShareSheet: ShareSheet = {
  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    if (!file) return null;
    return {
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
