import type { CaptureStats } from '../capture/CaptureStats';
import type { RecordingType, StopReason } from '../recording/manifest';
import type { StreamGap } from '../recording/streamGaps';
import type { GeoLocation } from './LocationProvider';

export type ItemType = RecordingType | 'diagnostic_dump';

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
}

/** The parts of the manifest that are stored with the item too. */
export interface ItemFindings {
  captureStats: CaptureStats | null;
  streamGaps: StreamGap[];
}
