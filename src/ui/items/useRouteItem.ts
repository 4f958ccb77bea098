import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import type { Item } from '../../core/library/Item';
import { useToolkit } from '../AppRuntime';
import { useStoredData } from '../data/useStoredData';

/** Loads the item of the route's `itemId` parameter. The data is null if it has been deleted. */
export function useRouteItem(): UseQueryResult<Item | null> {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const { library } = useToolkit();
  return useStoredData(['item', itemId], () => library.getItem(itemId));
}
