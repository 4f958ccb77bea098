import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

const PAGE_SIZE = 30;

export interface PagedList<Row> {
  data: Row[] | undefined;
  error: Error | null;
  refetch: () => unknown;
  hasNextPage: boolean;
  loadNextPage: () => void;
}

/** `useStoredData` for a list that loads more rows as the user scrolls. */
export function usePagedList<Row>(
  queryKey: QueryKey,
  loadPage: (page: { limit: number; offset: number }) => Promise<Row[]>,
): PagedList<Row> {
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage({ limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) =>
      rows.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
  function loadNextPage(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }
  return { data: data?.pages.flat(), error, refetch, hasNextPage, loadNextPage };
}
