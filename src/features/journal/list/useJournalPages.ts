import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { getDayCursor, readJournalPage } from '@/db/journalList';
import type { DayKey } from '@/domain/day';
import type { JournalFilter } from '@/domain/journalFilter';
import { useJournal } from '@/hooks/JournalContext';
import { useCancelOnBlur } from '@/hooks/useCancelOnBlur';

const QUERY_NAME = 'journalPages';

/** Identifies a list. A different request loads and scrolls from its own start. */
export interface ListRequest {
  filter: JournalFilter;
  /** `sequenceNumber` tells apart two jumps to the same day. */
  jump?: { day: DayKey; sequenceNumber: number };
}

export type JournalPagesQuery = ReturnType<typeof useJournalPages>;

/**
 * The loaded pages, which grow in both directions. The previous pages stay while a new `request`
 * loads, so each page carries its own. A write reloads the pages only once the list is on screen.
 */
export function useJournalPages(request: ListRequest, isVisible: boolean) {
  const { database } = useJournal();
  const { filter, jump } = request;
  const isFocused = useIsFocused();
  useCancelOnBlur(QUERY_NAME, isVisible);

  return useInfiniteQuery({
    queryKey: [QUERY_NAME, request],
    queryFn: async ({ pageParam }) => ({
      ...(await database.read((sql) => readJournalPage(sql, filter, pageParam))),
      request,
    }),
    initialPageParam: jump ? getDayCursor(filter, jump.day) : {},
    getNextPageParam: (page) => page.olderCursor,
    getPreviousPageParam: (page) => page.newerCursor,
    placeholderData: keepPreviousData,
    // Unlike `subscribed`, this keeps the pages, and so the scroll position, during a long edit.
    enabled: isFocused && isVisible,
    gcTime: 0,
  });
}
