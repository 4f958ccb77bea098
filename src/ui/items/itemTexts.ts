import type { Item, ItemType } from '../../core/library/Item';
import type { Tone } from '../theme';

export const ITEM_TYPE_LABELS: Record<ItemType, string> = {
  sim_recording: 'Recording',
  map_capture: 'Capture',
  diagnostic_recording: 'Diagnostic recording',
  diagnostic_dump: 'Diagnostic dump',
};

export const ITEM_STATE_BADGES: Record<Item['state'], { label: string; color: Tone }> = {
  recording: { label: 'Recording', color: 'warning' },
  saving: { label: 'Saving', color: 'warning' },
  saved: { label: 'Saved', color: 'secondary' },
  exporting: { label: 'Exporting', color: 'primary' },
  exported: { label: 'Exported', color: 'success' },
  failed: { label: 'Failed', color: 'danger' },
};
