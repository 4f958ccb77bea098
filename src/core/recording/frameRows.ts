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
const POSE_DECIMALS = 6;
const INTRINSICS_DECIMALS = 3;

/**
 * The frame with the values that its row stores, so that recording and recovery compute the same
 * statistics. No cell can be `NaN`: such a pose is removed, and such intrinsics give null.
 */
export function normalizeFrame(frame: ArFrame): ArFrame | null {
  const { timestampUs, intrinsics, worldFromCamera, exposureUs } = frame;
  const fx = roundToDecimals(intrinsics.fx, INTRINSICS_DECIMALS);
  const fy = roundToDecimals(intrinsics.fy, INTRINSICS_DECIMALS);
  const cx = roundToDecimals(intrinsics.cx, INTRINSICS_DECIMALS);
  const cy = roundToDecimals(intrinsics.cy, INTRINSICS_DECIMALS);
  if (!Number.isFinite(timestampUs + fx + fy + cx + cy)) return null;
  const poseValues = worldFromCamera?.map((value) => roundToDecimals(value, POSE_DECIMALS));
  const pose = poseValues?.every(Number.isFinite) ? convertToPose(poseValues) : null;
  const lacksRequiredPose = !pose && frame.trackingStatus === 'normal';
  return {
    timestampUs,
    trackingStatus: lacksRequiredPose ? 'unavailable' : frame.trackingStatus,
    worldFromCamera: pose,
    intrinsics: { width: intrinsics.width, height: intrinsics.height, fx, fy, cx, cy },
    exposureUs: exposureUs !== null && Number.isFinite(exposureUs) ? Math.round(exposureUs) : null,
  };
}

export function formatFrameRow(row: FrameRow): string {
  const { fx, fy, cx, cy } = row.intrinsics;
  return [
    row.timestampUs,
    row.segmentIndex,
    row.trackingStatus,
    row.worldFromCamera?.map((value) => value.toFixed(POSE_DECIMALS)).join(',') ?? EMPTY_POSE_CELLS,
    [fx, fy, cx, cy].map((value) => value.toFixed(INTRINSICS_DECIMALS)).join(','),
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
  return cells.every((cell) => cell === '') ? null : convertToPose(cells.map(parseNumberCell));
}

function convertToPose(values: number[]): Pose {
  return [values[0], values[1], values[2], values[3], values[4], values[5], values[6]];
}

function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}
