import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import type { Item } from '../../core/library/Item';

export interface ItemSelection {
  isActive: boolean;
  /** Only listed items count, so a filter never hides an item that would be deleted. */
  items: Item[];
  setItems: (items: Item[]) => void;
  toggleItem: (item: Item) => void;
  end: () => void;
}

/** The selection mode of the list. Back navigation ends it. */
export function useItemSelection(listedItems: Item[]): ItemSelection {
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null);
  const isActive = selectedIds !== null;
  const items = listedItems.filter((item) => selectedIds?.has(item.id));
  const end = (): void => setSelectedIds(null);
  usePreventRemove(isActive, end);

  function setItems(newItems: Item[]): void {
    setSelectedIds(new Set(newItems.map((item) => item.id)));
  }

  function toggleItem(item: Item): void {
    setItems(items.includes(item) ? items.filter((other) => other !== item) : [...items, item]);
  }

  return { isActive, items, setItems, toggleItem, end };
}
