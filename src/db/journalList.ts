import { intersectRanges, type DayKey, type DayRange } from '@/domain/day';
import { getRecordDay, type DayRecord } from '@/domain/dayRecords';
import type { JournalFilter } from '@/domain/journalFilter';
import type { Moment } from '@/domain/moment';
import type { SearchTerms } from '@/domain/search';
import type { SqlExecutor } from '@/services/databaseFile';

import {
  countRecords,
  getDayEndKey,
  getKeyAfter,
  listRecords,
  readRecordPage,
  type RecordFilter,
  type RecordKey,
} from './records';
import { findMatches } from './search';

export const JOURNAL_PAGE_SIZE = 30;

/** The position of a page. Without a key, it is the newest page. */
export type JournalCursor = { olderThan?: RecordKey } | { newerThan: RecordKey };

export interface JournalPage {
  /** Newest first. */
  records: DayRecord[];
  searchTerms: SearchTerms | undefined;
  /** Null at the end of the list. The page at a cursor can be empty. */
  olderCursor: JournalCursor | null;
  newerCursor: JournalCursor | null;
}

function omitIfEmpty<Value>(values: Value[] | undefined): Value[] | undefined {
  return values?.length ? values : undefined;
}

async function resolveFilter(sql: SqlExecutor, filter: JournalFilter): Promise<RecordFilter> {
  return {
    types: omitIfEmpty(filter.types),
    moodScores: omitIfEmpty(filter.moodScores),
    tagIds: omitIfEmpty(filter.tagIds),
    days: omitIfEmpty(filter.days),
    isFavorite: filter.isFavorite || undefined,
    range: filter.range,
    matches: (filter.text && (await findMatches(sql, filter.text))) || undefined,
  };
}

/** Returns the cursor of the page that starts on `day`, or at the end of `filter.range` if earlier. */
export function getDayCursor({ range }: JournalFilter, day: DayKey): JournalCursor {
  return range && day >= range.lastDay ? {} : { olderThan: getDayEndKey(day) };
}

export async function readJournalPage(
  sql: SqlExecutor,
  filter: JournalFilter,
  cursor: JournalCursor = {},
): Promise<JournalPage> {
  const query = { ...(await resolveFilter(sql, filter)), ...cursor, limit: JOURNAL_PAGE_SIZE };
  const searchTerms = query.matches?.terms;

  // A cursor is the boundary between two pages, so it serves both directions. It is never the key
  // of a record, which both directions would exclude.
  if ('newerThan' in cursor) {
    const { records, nextKey } = await readRecordPage(sql, { ...query, order: 'oldestFirst' });
    return {
      records: records.reverse(),
      searchTerms,
      olderCursor: { olderThan: cursor.newerThan },
      newerCursor: nextKey && { newerThan: getKeyAfter(nextKey) },
    };
  }
  const { records, nextKey } = await readRecordPage(sql, query);
  return {
    records,
    searchTerms,
    olderCursor: nextKey && { olderThan: nextKey },
    newerCursor: cursor.olderThan ? { newerThan: cursor.olderThan } : null,
  };
}

export async function countJournalRecords(sql: SqlExecutor, filter: JournalFilter) {
  return countRecords(sql, await resolveFilter(sql, filter));
}

/** Tells, for each of `ranges`, whether it has a record that meets `filter`. */
export async function checkRangesForRecords(
  sql: SqlExecutor,
  filter: JournalFilter,
  ranges: DayRange[],
): Promise<boolean[]> {
  const recordFilter = await resolveFilter(sql, filter);
  const results: boolean[] = [];
  for (const candidateRange of ranges) {
    const range = intersectRanges(candidateRange, filter.range ?? candidateRange);
    const records = range ? await listRecords(sql, { ...recordFilter, range, limit: 1 }) : [];
    results.push(records.length > 0);
  }
  return results;
}

export interface AdjacentEntry {
  id: string;
  day: DayKey;
}

/** Finds the nearest entry that meets `filter` on each side of `entry`, which need not meet it. */
export async function findAdjacentEntries(
  sql: SqlExecutor,
  filter: JournalFilter,
  { id, moment: { day, timestamp } }: { id: string; moment: Moment },
): Promise<Record<'older' | 'newer', AdjacentEntry | undefined>> {
  const query = { ...(await resolveFilter(sql, { ...filter, types: ['entry'] })), limit: 1 };
  const key = { day, timestamp, id };
  const [older] = await listRecords(sql, { ...query, olderThan: key });
  const [newer] = await listRecords(sql, { ...query, newerThan: key, order: 'oldestFirst' });
  return {
    older: older && { id: older.id, day: getRecordDay(older) },
    newer: newer && { id: newer.id, day: getRecordDay(newer) },
  };
}
