import { ITEM_TYPES, type ItemType } from '../../core/library/Item';

export const LIBRARY_TABS = [
  { value: 'diagnostics', label: 'Diagnostics' },
  { value: 'recordings', label: 'Recordings' },
  { value: 'captures', label: 'Captures' },
] as const;

export type LibraryTab = (typeof LIBRARY_TABS)[number]['value'];

export const TAB_BY_ITEM_TYPE: Record<ItemType, LibraryTab> = {
  diagnostic_recording: 'diagnostics',
  diagnostic_dump: 'diagnostics',
  sim_recording: 'recordings',
  map_capture: 'captures',
};

export function listItemTypes(tab: LibraryTab): ItemType[] {
  return ITEM_TYPES.filter((type) => TAB_BY_ITEM_TYPE[type] === tab);
}
