import type { DayKey } from '@/domain/day';
import type { EntrySummary, MoodScore } from '@/domain/records';
import type { SearchTerms } from '@/domain/search';
import { createMatchExcerpt } from '@/domain/searchMatches';
import type { SqlExecutor, SqlValue } from '@/services/databaseFile';

import type { Database } from './database';
import { ENTRY_COLUMNS, ENTRY_SUMMARY_COLUMNS, parseRow, type EntrySummaryRow } from './rows';
import { encodeSearchText } from './searchText';

export const ENTRY_PAGE_SIZE = 30;

/** The most entries whose text one statement searches. */
export const SEARCH_BATCH_SIZE = 1_000;

/** An entry must have one of `tagIds`, one of `moodScores` and every term. An empty list allows all. */
export interface EntryFilter {
  searchTerms: SearchTerms;
  tagIds: string[];
  moodScores: MoodScore[];
}

/** The sort key of an entry. A page starts after its cursor. */
export interface EntryCursor {
  day: DayKey;
  timestamp: number;
  id: string;
}

export interface EntryPage {
  entries: EntrySummary[];
  /** Null on the last page. */
  nextCursor: EntryCursor | null;
}

interface Condition {
  expression: string;
  parameters: SqlValue[];
}

const NEWEST_FIRST = 'ORDER BY day DESC, timestamp DESC, id DESC';

function joinConditions(conditions: Condition[]): Condition {
  return {
    expression: ['deleted_at IS NULL', ...conditions.map(({ expression }) => expression)].join(
      ' AND ',
    ),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

function buildKeyCondition(operator: '<' | '>=', { day, timestamp, id }: EntryCursor): Condition {
  return {
    expression: `(day, timestamp, id) ${operator} (?, ?, ?)`,
    parameters: [day, timestamp, id],
  };
}

function buildTagCondition(tagIds: string[]): Condition {
  return {
    expression: `EXISTS (SELECT 1 FROM entry_tags WHERE entry_row_id = entries.row_id
      AND tag_row_id IN (SELECT row_id FROM tags WHERE id IN (SELECT value FROM json_each(?))))`,
    parameters: [JSON.stringify(tagIds)],
  };
}

function buildMoodCondition(moodScores: MoodScore[]): Condition {
  return {
    expression: `(SELECT score FROM mood_logs WHERE row_id = entries.mood_log_row_id)
      IN (SELECT value FROM json_each(?))`,
    parameters: [JSON.stringify(moodScores)],
  };
}

function buildSearchCondition(searchTerms: SearchTerms): Condition {
  const groups = searchTerms.map((group) => group.map(() => 'instr(encoded_text, ?)').join(' OR '));
  return {
    expression: `EXISTS (SELECT 1 FROM entry_search WHERE entry_row_id = entries.row_id
      AND (${groups.join(') AND (')}))`,
    parameters: searchTerms.flat().map(encodeSearchText),
  };
}

/** Resolves to the key of the last entry of a search batch, or to null for an incomplete batch. */
async function findBatchEnd(
  sql: SqlExecutor,
  conditions: Condition[],
): Promise<EntryCursor | null> {
  const { expression, parameters } = joinConditions(conditions);
  const [batchEnd] = await sql.query<EntryCursor>(
    `SELECT day, timestamp, id FROM entries WHERE ${expression}
     ${NEWEST_FIRST} LIMIT 1 OFFSET ${SEARCH_BATCH_SIZE - 1}`,
    parameters,
  );
  return batchEnd ?? null;
}

async function selectPage(
  sql: SqlExecutor,
  columns: string,
  conditions: Condition[],
): Promise<EntryPage> {
  const { expression, parameters } = joinConditions(conditions);
  const rows = await sql.query<EntrySummaryRow>(
    `SELECT ${columns} FROM entries WHERE ${expression} ${NEWEST_FIRST} LIMIT ${ENTRY_PAGE_SIZE}`,
    parameters,
  );
  const lastRow = rows[ENTRY_PAGE_SIZE - 1];
  return {
    entries: rows.map(parseRow),
    nextCursor: lastRow ? { day: lastRow.day, timestamp: lastRow.timestamp, id: lastRow.id } : null,
  };
}

/** Searches one batch, so the page can be short or empty and still have a `nextCursor`. */
async function searchBatch(
  sql: SqlExecutor,
  searchTerms: SearchTerms,
  conditions: Condition[],
): Promise<EntryPage> {
  const batchEnd = await findBatchEnd(sql, conditions);
  // A match can be anywhere in the body, so the whole body of each result is read.
  const { entries, nextCursor } = await selectPage(sql, `${ENTRY_COLUMNS}, body AS preview`, [
    ...conditions,
    ...(batchEnd ? [buildKeyCondition('>=', batchEnd)] : []),
    buildSearchCondition(searchTerms),
  ]);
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
  filter: EntryFilter,
  cursor: EntryCursor | null,
): Promise<EntryPage> {
  const { searchTerms, tagIds, moodScores } = filter;
  const conditions: Condition[] = [];
  if (cursor) conditions.push(buildKeyCondition('<', cursor));
  if (tagIds.length > 0) conditions.push(buildTagCondition(tagIds));
  if (moodScores.length > 0) conditions.push(buildMoodCondition(moodScores));
  return searchTerms.length > 0
    ? searchBatch(sql, searchTerms, conditions)
    : selectPage(sql, ENTRY_SUMMARY_COLUMNS, conditions);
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
  cursor: EntryCursor | null,
  signal?: AbortSignal,
): Promise<EntryPage> {
  const page = await database.read((sql) => readBatch(sql, filter, cursor));
  if (page.entries.length > 0 || page.nextCursor === null) return page;
  if (signal?.aborted) throw new Error('The search stopped because signal is aborted.');
  return readEntryPage(database, filter, page.nextCursor, signal);
}
