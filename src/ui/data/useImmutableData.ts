import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

/** Loads data once. Unlike `useStoredData`, it reloads neither on focus nor after an action. */
export function useImmutableData<Data>(
  queryKey: QueryKey,
  loadData: (context: { signal: AbortSignal }) => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({ queryKey, queryFn: loadData, staleTime: 'static' });
}
