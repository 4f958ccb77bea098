import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

/** Loads data that is slow to compute and never changes. Unlike `useStoredData`, it never reloads. */
export function useImmutableData<Data>(
  queryKey: QueryKey,
  loadData: (context: { signal: AbortSignal }) => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({ queryKey, queryFn: loadData, staleTime: 'static' });
}
