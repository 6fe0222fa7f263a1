import type { EntrySummary } from '@/domain/dayRecords';
import type { MoodScore } from '@/domain/records';
import type { SearchTerms } from '@/domain/search';

import type { Database } from './database';
import { readRecordPage, type RecordKey } from './records';
import { findMatches } from './search';

export const ENTRY_PAGE_SIZE = 30;

/** An entry must have one of `tagIds`, one of `moodScores` and match `searchText`. An empty list allows all. */
export interface EntryFilter {
  searchText: string;
  tagIds: string[];
  moodScores: MoodScore[];
}

export interface EntryPage {
  entries: EntrySummary[];
  searchTerms: SearchTerms;
  /** Null on the last page. */
  nextCursor: RecordKey | null;
}

/** Reads the next entries that pass `filter`, newest first. */
export function readEntryPage(
  database: Database,
  { searchText, tagIds, moodScores }: EntryFilter,
  cursor: RecordKey | null,
): Promise<EntryPage> {
  return database.read(async (sql) => {
    const matches = await findMatches(sql, searchText);
    const page = await readRecordPage(sql, {
      types: ['entry'],
      matches: matches ?? undefined,
      olderThan: cursor ?? undefined,
      tagIds: tagIds.length > 0 ? tagIds : undefined,
      moodScores: moodScores.length > 0 ? moodScores : undefined,
      limit: ENTRY_PAGE_SIZE,
    });
    const entries = page.records.filter((record) => record.type === 'entry');
    return { entries, searchTerms: matches?.terms ?? [], nextCursor: page.nextKey };
  });
}
