import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { dismissSaveErrorToast, showSaveErrorToast } from '@/components/overlays/toast';
import type { ReportError } from '@/services/errorLog';

/** All data is local: it never waits for a network, and only a write makes it stale. */
export function createQueryClient(reportError: ReportError): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      // Later parts of a key can hold the user's text, such as a search query.
      onError: (error, { queryKey }) => reportError(error, `query:${String(queryKey[0])}`),
    }),
    mutationCache: new MutationCache({
      onSuccess(_data, _variables, _result, mutation) {
        if (mutation.meta?.showsSaveErrorToast) dismissSaveErrorToast();
      },
      onError(error, _variables, _result, mutation) {
        reportError(error, 'mutation');
        if (mutation.meta?.showsSaveErrorToast) showSaveErrorToast(error);
      },
    }),
  });
}
