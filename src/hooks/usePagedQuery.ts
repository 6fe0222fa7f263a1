import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import type { Page, RecordKey } from '@/db/records';
import type { SqlExecutor } from '@/services/databaseFile';

import { useJournal } from './JournalContext';
import { useCancelOnBlur } from './useCancelOnBlur';

type PageReader<Item> = (sql: SqlExecutor, olderThan?: RecordKey) => Promise<Page<Item>>;

function listItems<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.records);
}

/**
 * A `useScreenQuery` for a list that loads page by page, newest first. `data` holds the records of
 * all loaded pages. Each visit starts again with one page.
 */
export function usePagedQuery<Item>(
  queryKey: [name: string, ...values: unknown[]],
  readPage: PageReader<Item>,
  { keepsPreviousData = false } = {},
) {
  const { database } = useJournal();
  useCancelOnBlur(queryKey[0]);
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => database.read((sql) => readPage(sql, pageParam)),
    initialPageParam: undefined as RecordKey | undefined,
    getNextPageParam: (page) => page.nextKey,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    select: listItems<Item>,
    // Unlike `subscribed`, this keeps the pages, and so the scroll position, during a long edit.
    enabled: useIsFocused(),
    gcTime: 0,
  });
}
