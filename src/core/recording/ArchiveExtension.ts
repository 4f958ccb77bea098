import type { CaptureStats } from '../capture/CaptureStats';
import type { ImuBatch } from '../tracking/ArDevice';
import type { FrameRow } from './frameRows';

export interface ExtensionResult {
  entries: { name: string; chunks: Uint8Array[] }[];
  captureStats?: CaptureStats;
}

/**
 * What an item type adds to its archive. The recorder feeds it live, and recovery feeds it from
 * the journals. Timestamps are on the recording's clock.
 */
export interface ArchiveExtension {
  addFrame(row: FrameRow): void;
  /** Follows `addFrame` of that row, in time order. Live, it can come several frames later. */
  addImage(row: FrameRow): void;
  /** Recovery delivers the samples after all frames, one sensor after the other. */
  addImuSamples(batch: ImuBatch): void;
  /** Can be called more than once. */
  finish(): Promise<ExtensionResult>;
}
