import { ArchiveFormatError } from '../archive/ArchiveFormatError';
import type { Size } from '../geometry/intrinsics';
import type { Pose } from '../geometry/pose';
import type { ArFrame } from '../tracking/ArDevice';
import { TRACKING_STATUSES } from '../tracking/trackingState';
import { parseNumberCell } from './parsing';

/** A row of `frames.csv`. Its timestamp is on the recording's clock. */
export type FrameRow = ArFrame & { segmentIndex: number };

export const FRAME_HEADER =
  'timestamp_us,segment_index,tracking_status,tx,ty,tz,qx,qy,qz,qw,fx,fy,cx,cy,exposure_us';

const EMPTY_POSE_CELLS = ',,,,,,';

export function formatFrameRow(row: FrameRow): string {
  const { fx, fy, cx, cy } = row.intrinsics;
  return [
    row.timestampUs,
    row.segmentIndex,
    row.trackingStatus,
    row.worldFromCamera?.map((value) => value.toFixed(6)).join(',') ?? EMPTY_POSE_CELLS,
    [fx, fy, cx, cy].map((value) => value.toFixed(3)).join(','),
    row.exposureUs?.toFixed(0) ?? '',
  ].join(',');
}

/** `cells` are in the order of `FRAME_HEADER`. */
export function parseFrameRow(cells: string[], { width, height }: Size): FrameRow {
  const [timestamp, segment, status] = cells;
  const [fx, fy, cx, cy] = cells.slice(10, 14).map(parseNumberCell);
  const exposure = cells[14];
  const trackingStatus = TRACKING_STATUSES.find((knownStatus) => knownStatus === status);
  if (!trackingStatus) throw new ArchiveFormatError(`Unknown tracking_status "${status}"`);
  return {
    timestampUs: parseNumberCell(timestamp),
    segmentIndex: parseNumberCell(segment),
    trackingStatus,
    worldFromCamera: parsePose(cells.slice(3, 10)),
    intrinsics: { width, height, fx, fy, cx, cy },
    exposureUs: exposure === '' ? null : parseNumberCell(exposure),
  };
}

/** `previousTimestampUs` is null for the first row. */
export function checkFrameOrder(row: FrameRow, previousTimestampUs: number | null): void {
  if (previousTimestampUs === null && row.timestampUs !== 0) {
    throw new ArchiveFormatError(`The first timestamp_us is ${row.timestampUs}; expected 0`);
  }
  if (previousTimestampUs !== null && row.timestampUs <= previousTimestampUs) {
    throw new ArchiveFormatError(`timestamp_us ${row.timestampUs} does not increase`);
  }
}

function parsePose(cells: string[]): Pose | null {
  if (cells.every((cell) => cell === '')) return null;
  const [tx, ty, tz, qx, qy, qz, qw] = cells.map(parseNumberCell);
  return [tx, ty, tz, qx, qy, qz, qw];
}
