import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { useToolkit } from '../../ui/AppRuntime';
import { Banner } from '../../ui/Banner';
import { useStoredData } from '../../ui/data/useStoredData';

const DISPLAY_DURATION_MS = 4000;

/** Confirms a save in the tool when the Save sheet has closed, unless the item was discarded. */
export function SavedItemBanner({ itemId }: { itemId: string }): ReactNode {
  const { library } = useToolkit();
  const { data: item } = useStoredData(['item', itemId], () => library.getItem(itemId));
  const isFocused = useIsFocused();
  const [expiredItemId, setExpiredItemId] = useState<string | null>(null);
  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(() => setExpiredItemId(itemId), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFocused, itemId]);

  if (!item || !isFocused || itemId === expiredItemId) return null;
  return <Banner tone="success" title="Saved in the Library" message={item.name} />;
}
