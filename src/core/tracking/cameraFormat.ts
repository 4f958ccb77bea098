import type { Size } from '../geometry/intrinsics';
import type { CameraFormat, SessionOptions } from './ArDevice';

const TARGET_FRAMES_PER_SECOND = 30;
export const RESOLUTIONS = ['720p', '1080p'] as const;

export type Resolution = (typeof RESOLUTIONS)[number];

const MIN_SIZE_BY_RESOLUTION: Record<Resolution, Size> = {
  '720p': { width: 1280, height: 720 },
  '1080p': { width: 1920, height: 1080 },
};

/**
 * Selects the smallest format that is at least as large as `resolution`, or else the largest.
 * Among formats of that size it prefers the frame rate closest to 30. `formats` must not be empty.
 */
export function selectSessionOptions(
  formats: CameraFormat[],
  resolution: Resolution,
): SessionOptions {
  const { width, height } = MIN_SIZE_BY_RESOLUTION[resolution];
  const largeFormats = formats.filter((format) => format.width >= width && format.height >= height);
  const [selectedFormat] =
    largeFormats.length > 0
      ? largeFormats.sort((a, b) => countPixels(a) - countPixels(b) || compareFrameRates(a, b))
      : [...formats].sort((a, b) => countPixels(b) - countPixels(a) || compareFrameRates(a, b));
  return {
    formatIndex: formats.indexOf(selectedFormat),
    frameStride: Math.max(1, Math.round(selectedFormat.framesPerSecond / TARGET_FRAMES_PER_SECOND)),
  };
}

function countPixels(format: CameraFormat): number {
  return format.width * format.height;
}

function compareFrameRates(first: CameraFormat, second: CameraFormat): number {
  return (
    Math.abs(first.framesPerSecond - TARGET_FRAMES_PER_SECOND) -
    Math.abs(second.framesPerSecond - TARGET_FRAMES_PER_SECOND)
  );
}
