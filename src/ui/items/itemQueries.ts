import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import type { Item, ItemStats } from '../../core/library/Item';
import { useToolkit } from '../AppRuntime';
import { useStoredData } from '../data/useStoredData';

/** The data is null if the item has been deleted. */
export function useItem(itemId: string): UseQueryResult<Item | null> {
  const { library } = useToolkit();
  return useStoredData(['item', itemId], () => library.getItem(itemId));
}

/** `useItem` for the route's `itemId` parameter. */
export function useRouteItem(): UseQueryResult<Item | null> {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return useItem(itemId);
}

export function useItemStats(itemId: string): UseQueryResult<ItemStats> {
  const { library } = useToolkit();
  return useStoredData(['itemStats', itemId], () => library.getItemStats(itemId));
}
