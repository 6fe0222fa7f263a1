import { useEffect, useState } from 'react';

import type { DayRecord } from '@/domain/dayRecords';

import type { JournalPagesQuery } from './useJournalPages';

/**
 * Returns the functions that load a page beyond each end of `records`.
 *
 * FlashList reports an end once, so a request is kept as the id of the record at that end. It waits
 * for a reload or a hidden tab, and is met when another record takes that position. An empty list
 * has no ids, and so loads without a request.
 */
export function usePageRequests(query: JournalPagesQuery, records: DayRecord[]) {
  const [requestedNewestId, setRequestedNewestId] = useState<string>();
  const [requestedOldestId, setRequestedOldestId] = useState<string>();
  const newestId = records[0]?.id;
  const oldestId = records.at(-1)?.id;

  const { fetchPreviousPage, fetchNextPage, isEnabled, isFetching, isError } = query;
  const canFetch = isEnabled && !isFetching && !isError;
  const needsNewer = query.hasPreviousPage && newestId === requestedNewestId;
  const needsOlder = query.hasNextPage && oldestId === requestedOldestId;
  useEffect(() => {
    if (!canFetch) return;
    if (needsOlder) void fetchNextPage({ cancelRefetch: false });
    else if (needsNewer) void fetchPreviousPage({ cancelRefetch: false });
  }, [canFetch, needsNewer, needsOlder, fetchPreviousPage, fetchNextPage]);

  return {
    requestNewer: () => setRequestedNewestId(newestId),
    requestOlder: () => setRequestedOldestId(oldestId),
  };
}
