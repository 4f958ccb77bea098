import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import type { Logger } from '../../core/logging/Logger';

/** Queries read local storage, so they run offline, are not retried, and reload after any action. */
export function createQueryClient(logger: Logger): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({ onError: (error) => logger.logError('query_failed', error) }),
    mutationCache: new MutationCache({
      onError: (error) => logger.logError('action_failed', error),
      onSettled: () => void queryClient.invalidateQueries(),
    }),
  });
  return queryClient;
}
