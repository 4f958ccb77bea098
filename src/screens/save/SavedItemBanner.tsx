import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { Banner } from '../../ui/Banner';
import { useItem } from '../../ui/items/itemQueries';

const DISPLAY_DURATION_MS = 4000;

/** Confirms a save in the tool when the Save sheet has closed, unless the item was discarded. */
export function SavedItemBanner({ itemId }: { itemId: string }): ReactNode {
  const { data: item } = useItem(itemId);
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
