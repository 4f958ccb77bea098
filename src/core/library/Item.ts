import type { CaptureStats } from '../capture/CaptureStats';
import type { ImageRotationDeg } from '../geometry/imageRotation';
import type { StopReason } from '../recording/manifest';
import type { StreamGap } from '../recording/streamGaps';
import type { GeoLocation } from './LocationProvider';

export const ITEM_TYPES = [
  'sim_recording',
  'map_capture',
  'diagnostic_recording',
  'diagnostic_dump',
] as const;

export type ItemType = (typeof ITEM_TYPES)[number];

export interface Item {
  id: string;
  type: ItemType;
  name: string;
  createdAt: string;
  /** Excludes paused time. */
  durationS: number;
  sizeBytes: number;
  /** The archive, relative to the data directory. */
  filePath: string;
  /** `failed` follows a failed save or export. The files are kept, and an export retries both. */
  state: 'recording' | 'saving' | 'saved' | 'exporting' | 'exported' | 'failed';
  location: GeoLocation | null;
  sessionId: string | null;
  /** Null for a dump and for a recording that has not stopped. */
  stopReason: StopReason | null;
  /** Makes the first camera image upright. Null until an archive with an image is saved. */
  thumbnailRotationDeg: ImageRotationDeg | null;
}

/** The parts of the manifest that are stored with the item too. */
export interface ItemStats {
  captureStats: CaptureStats | null;
  streamGaps: StreamGap[];
}
