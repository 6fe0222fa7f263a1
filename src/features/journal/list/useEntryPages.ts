import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { readEntryPage, type EntryFilter } from '@/db/entryPages';
import type { RecordKey } from '@/db/records';
import { useJournal } from '@/hooks/JournalContext';
import { useCancelOnBlur } from '@/hooks/useCancelOnBlur';

const QUERY_NAME = 'entryPages';

export type EntryPagesQuery = ReturnType<typeof useEntryPages>;

/**
 * The loaded pages of entries. The previous results stay while a new `filter` loads, so each page
 * carries the filter that produced it. A write reloads the pages only once the screen is focused.
 */
export function useEntryPages(filter: EntryFilter) {
  const { database } = useJournal();
  useCancelOnBlur(QUERY_NAME);

  return useInfiniteQuery({
    queryKey: [QUERY_NAME, filter],
    queryFn: async ({ pageParam }) => ({
      ...(await readEntryPage(database, filter, pageParam)),
      filter,
    }),
    initialPageParam: null as RecordKey | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    // Unlike `subscribed`, this keeps the pages, and so the scroll position, during a long edit.
    enabled: useIsFocused(),
    gcTime: 0,
  });
}
