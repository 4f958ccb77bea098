import type { ImuSample } from '../tracking/ArDevice';
import { parseNumberCell } from './parsing';

export const IMU_SENSORS = ['accelerometer', 'gyroscope'] as const;
export const IMU_HEADER = 'timestamp_us,x,y,z';

export function formatImuRow({ timestampUs, x, y, z }: ImuSample): string {
  return `${timestampUs},${x.toFixed(6)},${y.toFixed(6)},${z.toFixed(6)}`;
}

/** `cells` are in the order of `IMU_HEADER`. */
export function parseImuRow(cells: string[]): ImuSample {
  return {
    timestampUs: parseNumberCell(cells[0]),
    x: parseNumberCell(cells[1]),
    y: parseNumberCell(cells[2]),
    z: parseNumberCell(cells[3]),
  };
}
