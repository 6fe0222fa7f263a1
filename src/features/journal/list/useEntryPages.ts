import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { readEntryPage, type EntryCursor, type EntryFilter } from '@/db/entryPages';
import { useJournal } from '@/hooks/JournalContext';

const QUERY_NAME = 'entryPages';

export type EntryPagesQuery = ReturnType<typeof useEntryPages>;

/**
 * The loaded pages of entries. The previous results stay while a new `filter` loads, so each page
 * carries the filter that produced it. A write reloads the pages only once the screen is focused.
 */
export function useEntryPages(filter: EntryFilter) {
  const { database } = useJournal();
  const queryClient = useQueryClient();

  // A reload that outlived the focus could finish after a write and mark outdated pages as fresh.
  useFocusEffect(
    useCallback(
      () => () => void queryClient.cancelQueries({ queryKey: [QUERY_NAME] }),
      [queryClient],
    ),
  );

  return useInfiniteQuery({
    queryKey: [QUERY_NAME, filter],
    queryFn: async ({ pageParam, signal }) => ({
      ...(await readEntryPage(database, filter, pageParam, signal)),
      filter,
    }),
    initialPageParam: null as EntryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    // Unlike `subscribed`, this keeps the pages, and so the scroll position, during a long edit.
    enabled: useIsFocused(),
    gcTime: 0,
  });
}
