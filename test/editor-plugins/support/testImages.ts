import sharp from 'sharp';

import type { Size } from '../../../src/core/geometry/intrinsics';
import type { Pixel } from './ReplayEngine';

export const LANDMARK_COLOR = [0, 255, 0];

// Godot's Compatibility renderer approximates the sRGB curve, which darkens the lowest levels.
const MIN_GRAY_LEVEL = 60;
const MICROSECONDS_PER_GRAY_LEVEL = 20_000;
const GRAY_LEVEL_STEP = 5;
const COLOR_TOLERANCE = 70;

/** A gray image whose brightness encodes its timestamp, with a spot at `landmark`. */
export function createTestImage({ width, height }: Size, timestampUs: number, landmark: Pixel) {
  const gray = MIN_GRAY_LEVEL + timestampUs / MICROSECONDS_PER_GRAY_LEVEL;
  const svg = `<svg width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="rgb(${gray},${gray},${gray})"/>
    <circle cx="${landmark[0]}" cy="${landmark[1]}" r="8" fill="rgb(${LANDMARK_COLOR})"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95, chromaSubsampling: '4:4:4' }).toBuffer();
}

export async function inspectImage(path: string) {
  const { data, info } = await sharp(path).raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const bottomCenterGray = data[(height * width - Math.round(width / 2)) * channels];
  const grayLevel = Math.round(bottomCenterGray / GRAY_LEVEL_STEP) * GRAY_LEVEL_STEP;

  /** Returns the centroid of the pixels of `color`, or null if there are none. */
  function locateColor(color: number[]): Pixel | null {
    let [sumX, sumY, count] = [0, 0, 0];
    for (let index = 0; index < width * height; index++) {
      const isMatch = color.every(
        (value, channel) => (data[index * channels + channel] - value) ** 2 < COLOR_TOLERANCE ** 2,
      );
      if (!isMatch) continue;
      sumX += (index % width) + 0.5;
      sumY += Math.floor(index / width) + 0.5;
      count++;
    }
    return count > 0 ? [sumX / count, sumY / count] : null;
  }

  const size: Pixel = [width, height];
  const timestampUs = (grayLevel - MIN_GRAY_LEVEL) * MICROSECONDS_PER_GRAY_LEVEL;
  return { size, timestampUs, locateColor };
}
