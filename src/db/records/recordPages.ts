import type { DayKey } from '@/domain/day';
import type { DayRecord, TimedRecord } from '@/domain/dayRecords';
import type { Moment } from '@/domain/moment';
import type { GratitudeItems } from '@/domain/records';
import { createExcerptBuilder } from '@/domain/searchMatches';
import type { SqlExecutor } from '@/services/databaseFile';

import type { RecordKey } from './recordKeys';
import type { RecordQuery } from './recordQuery';
import type { RecordRow } from './recordSources';
import { selectRecordRows } from './selectRecordRows';

/** The rows of one day are in a scroll view, which renders all of its content. */
const DAY_PAGE_SIZE = 20;

export interface Page<Item> {
  records: Item[];
  /** The key of the last record, or null when no record follows it. */
  nextKey: RecordKey | null;
}

export function parseMoment({ timestamp, utcOffsetMinutes, day }: RecordRow): Moment {
  return { timestamp, utcOffsetMinutes, day };
}

export function parseTimedRecord(row: RecordRow): TimedRecord {
  const { id, tagIds, title, text, moodScore, photoIds } = row;
  const moment = parseMoment(row);
  if (row.type === 'moodLog' && moodScore !== null) {
    return { type: 'moodLog', id, moment, tagIds, score: moodScore, note: text || null };
  }
  const isFavorite = row.isFavorite === 1;
  return {
    type: 'entry',
    id,
    moment,
    tagIds,
    title,
    preview: text,
    moodScore,
    photoIds,
    isFavorite,
  };
}

function parseRecord(row: RecordRow): DayRecord {
  const { type, id, day, text } = row;
  if (type !== 'gratitudeNote') return parseTimedRecord(row);
  return { type, id, day, items: JSON.parse(text) as GratitudeItems };
}

function createRecordParser({ matches }: RecordQuery): (row: RecordRow) => DayRecord {
  if (!matches) return parseRecord;
  const buildExcerpt = createExcerptBuilder(matches.terms);
  return (row) =>
    parseRecord(row.type === 'entry' ? { ...row, text: buildExcerpt(row.text) } : row);
}

export async function listRecords(sql: SqlExecutor, query: RecordQuery): Promise<DayRecord[]> {
  return (await selectRecordRows(sql, query)).map(createRecordParser(query));
}

/** Reads one row beyond `query.limit`, which tells whether another page follows. */
export async function readPage<Item>(
  sql: SqlExecutor,
  query: RecordQuery,
  parseRow: (row: RecordRow) => Item,
): Promise<Page<Item>> {
  const rows = await selectRecordRows(sql, { ...query, limit: query.limit + 1 });
  const records = rows.slice(0, query.limit).map(parseRow);
  const lastRow = rows[query.limit - 1];
  if (!lastRow || rows.length === records.length) return { records, nextKey: null };
  const { deletedAt, day, timestamp, id } = lastRow;
  return { records, nextKey: { deletedAt, day, timestamp, id } };
}

export function readRecordPage(sql: SqlExecutor, query: RecordQuery): Promise<Page<DayRecord>> {
  return readPage(sql, query, createRecordParser(query));
}

export function readDayPage(
  sql: SqlExecutor,
  day: DayKey,
  query: Pick<RecordQuery, 'types' | 'olderThan'> = {},
): Promise<Page<DayRecord>> {
  const range = { firstDay: day, lastDay: day };
  return readRecordPage(sql, { ...query, range, limit: DAY_PAGE_SIZE });
}
