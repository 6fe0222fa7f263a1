import { MutationCache, QueryClient } from '@tanstack/react-query';

import { showSaveErrorToast } from '@/components/toast';

/** All data is local: it never waits for a network, and only a write makes it stale. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (mutation.meta?.showsSaveErrorToast) showSaveErrorToast(error);
      },
    }),
  });
}
