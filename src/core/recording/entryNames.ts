import type { ImageFormat } from '../localization/ImageTranscoder';

const TIMESTAMP_DIGITS = 12;

export const ENTRY_NAMES = {
  manifest: 'manifest.json',
  frames: 'frames.csv',
  accelerometer: 'accelerometer.csv',
  gyroscope: 'gyroscope.csv',
  events: 'events.jsonl',
  annotations: 'annotations.json',
};

export function formatImageEntryName(timestampUs: number): string {
  return `images/${formatTimestamp(timestampUs)}.jpg`;
}

export function formatQueryEntryName(timestampUs: number, format: ImageFormat): string {
  return `queries/${formatTimestamp(timestampUs)}.${format === 'png' ? 'png' : 'jpg'}`;
}

/** Returns the timestamp, or null if `entryName` is not that of a camera image. */
export function parseImageEntryName(entryName: string): number | null {
  const match = /^images\/(\d{12})\.jpg$/.exec(entryName);
  return match && Number(match[1]);
}

/** Returns the timestamp, or null if `entryName` is not that of a query image. */
export function parseQueryEntryName(entryName: string): number | null {
  const match = /^queries\/(\d{12})\.(?:jpg|png)$/.exec(entryName);
  return match && Number(match[1]);
}

function formatTimestamp(timestampUs: number): string {
  return String(timestampUs).padStart(TIMESTAMP_DIGITS, '0');
}
