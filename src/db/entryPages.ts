import type { EntrySummary } from '@/domain/dayRecords';
import type { MoodScore } from '@/domain/records';
import type { SearchTerms } from '@/domain/search';
import { createMatchExcerpt } from '@/domain/searchMatches';
import type { SqlExecutor } from '@/services/databaseFile';

import type { Database } from './database';
import { readRecordPage, type RecordKey, type RecordQuery } from './records';

export const ENTRY_PAGE_SIZE = 30;

/** How many entries one statement searches, apart from those that share the last one's instant. */
export const SEARCH_BATCH_SIZE = 1_000;

/** An entry must have one of `tagIds`, one of `moodScores` and every term. An empty list allows all. */
export interface EntryFilter {
  searchTerms: SearchTerms;
  tagIds: string[];
  moodScores: MoodScore[];
}

export interface EntryPage {
  entries: EntrySummary[];
  /** Null on the last page. */
  nextCursor: RecordKey | null;
}

async function selectPage(sql: SqlExecutor, query: Partial<RecordQuery>): Promise<EntryPage> {
  const page = await readRecordPage(sql, { ...query, types: ['entry'], limit: ENTRY_PAGE_SIZE });
  const entries = page.records.filter((record) => record.type === 'entry');
  return { entries, nextCursor: page.nextKey };
}

/** Resolves to a key just older than the batch that follows `cursor`, or to null for the last batch. */
async function findBatchEnd(sql: SqlExecutor, cursor?: RecordKey): Promise<RecordKey | null> {
  const [batchEnd] = await sql.query<RecordKey>(
    `SELECT day, timestamp, '' AS id FROM entries
     WHERE deleted_at IS NULL ${cursor ? 'AND (day, timestamp, entries.id) < (?, ?, ?)' : ''}
     ORDER BY day DESC, timestamp DESC LIMIT 1 OFFSET ${SEARCH_BATCH_SIZE - 1}`,
    cursor ? [cursor.day, cursor.timestamp, cursor.id] : [],
  );
  return batchEnd ?? null;
}

/** Searches one batch, so the page can be short or empty and still have a `nextCursor`. */
async function searchBatch(
  sql: SqlExecutor,
  searchTerms: SearchTerms,
  query: Partial<RecordQuery>,
): Promise<EntryPage> {
  const batchEnd = await findBatchEnd(sql, query.olderThan);
  const { entries, nextCursor } = await selectPage(sql, {
    ...query,
    searchTerms,
    newerThan: batchEnd ?? undefined,
    // A match can be anywhere in the body.
    hasWholeBody: true,
  });
  return {
    entries: entries.map((entry) => ({
      ...entry,
      preview: createMatchExcerpt(entry.preview, searchTerms),
    })),
    nextCursor: nextCursor ?? batchEnd,
  };
}

function readBatch(
  sql: SqlExecutor,
  { searchTerms, tagIds, moodScores }: EntryFilter,
  cursor: RecordKey | null,
): Promise<EntryPage> {
  const query = {
    olderThan: cursor ?? undefined,
    tagIds: tagIds.length > 0 ? tagIds : undefined,
    moodScores: moodScores.length > 0 ? moodScores : undefined,
  };
  return searchTerms.length > 0 ? searchBatch(sql, searchTerms, query) : selectPage(sql, query);
}

/**
 * Reads the next entries that pass `filter`, newest first. Only the last page can be empty.
 *
 * Searching a large journal decrypts all of its text. Each batch is therefore a separate task on
 * the connection: a write runs between two batches, and an aborted `signal` stops the search.
 */
export async function readEntryPage(
  database: Database,
  filter: EntryFilter,
  cursor: RecordKey | null,
  signal?: AbortSignal,
): Promise<EntryPage> {
  const page = await database.read((sql) => readBatch(sql, filter, cursor));
  if (page.entries.length > 0 || page.nextCursor === null) return page;
  if (signal?.aborted) throw new Error('The search stopped because signal is aborted.');
  return readEntryPage(database, filter, page.nextCursor, signal);
}
