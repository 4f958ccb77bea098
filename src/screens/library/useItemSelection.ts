import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useState } from 'react';

import type { Item } from '../../core/library/Item';

export interface ItemSelection {
  isActive: boolean;
  /** Only listed items count, so a filter never hides an item that would be deleted. */
  items: Item[];
  addItems: (items: Item[]) => void;
  /** Starts the selection mode if necessary. */
  toggleItem: (itemId: string) => void;
  start: () => void;
  end: () => void;
}

/** The selection mode of the list. Back navigation ends it. */
export function useItemSelection(listedItems: Item[]): ItemSelection {
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null);
  const isActive = selectedIds !== null;
  const items = listedItems.filter((item) => selectedIds?.has(item.id));
  const start = (): void => setSelectedIds(new Set());
  const end = (): void => setSelectedIds(null);
  usePreventRemove(isActive, end);

  function addItems(newItems: Item[]): void {
    setSelectedIds(new Set([...(selectedIds ?? []), ...newItems.map((item) => item.id)]));
  }

  const toggleItem = useCallback((itemId: string) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (ids.has(itemId)) ids.delete(itemId);
      else ids.add(itemId);
      return ids;
    });
  }, []);

  return { isActive, items, addItems, toggleItem, start, end };
}
