import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useJournal } from '@/hooks/JournalContext';
import { useServices } from '@/services/ServicesContext';

import { loadDraftList } from './loadDraftList';

const QUERY_KEY = ['entryDrafts'];

type DraftList = Awaited<ReturnType<typeof loadDraftList>>;

/** Reads the drafts each time the calling screen gains focus. */
export function useDraftListQuery() {
  const journal = useJournal();
  const services = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadDraftList(journal, services),
    subscribed: useIsFocused(),
    staleTime: 0,
  });
}

/** Returns the function that removes a draft from the cached list, which is shown during a refetch. */
export function useCachedDraftRemoval() {
  const queryClient = useQueryClient();
  return (draftKey: string) =>
    queryClient.setQueryData<DraftList>(
      QUERY_KEY,
      (list) =>
        list && { ...list, entryDrafts: list.entryDrafts.filter(({ key }) => key !== draftKey) },
    );
}
