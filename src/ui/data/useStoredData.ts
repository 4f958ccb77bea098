import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

/** Loads data, and reloads it when the screen regains focus and after every `useAction`. */
export function useStoredData<Data>(
  queryKey: QueryKey,
  loadData: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({ queryKey, queryFn: loadData, enabled: useIsFocused() });
}
