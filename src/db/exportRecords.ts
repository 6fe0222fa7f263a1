import type { DayKey, DayRange } from '@/domain/day';
import { TIMED_RECORD_TYPES } from '@/domain/dayRecords';
import type { Entry } from '@/domain/records';
import type { SqlExecutor } from '@/services/databaseFile';

import {
  IS_STANDALONE_MOOD_LOG,
  parseMoment,
  readPage,
  type Page,
  type RecordKey,
} from './records';

const PAGE_SIZE = 250;

/** An entry, or a mood log that no entry owns. A log has no title, and its note is `body`. */
export interface PrintableRecord extends Entry {
  type: 'entry' | 'moodLog';
  isFavorite: boolean;
}

export interface RecordCounts {
  entryCount: number;
  /** Excludes the logs that an entry owns. */
  moodLogCount: number;
  gratitudeNoteCount: number;
}

export interface DaySize extends RecordCounts {
  day: DayKey;
  characterCount: number;
  lineBreakCount: number;
  photoCount: number;
}

/** Reads the entries and standalone mood logs of `range` that follow `newerThan`, oldest first. */
export function readPrintablePage(
  sql: SqlExecutor,
  range: DayRange,
  newerThan?: RecordKey,
): Promise<Page<PrintableRecord>> {
  return readPage(
    sql,
    {
      types: TIMED_RECORD_TYPES,
      range,
      newerThan,
      order: 'oldestFirst',
      hasWholeBody: true,
      limit: PAGE_SIZE,
    },
    (row) => ({
      id: row.id,
      moment: parseMoment(row),
      tagIds: row.tagIds,
      type: row.type === 'entry' ? 'entry' : 'moodLog',
      title: row.title,
      body: row.text,
      moodScore: row.moodScore,
      isFavorite: row.isFavorite === 1,
      photoIds: row.photoIds,
    }),
  );
}

/** Counts the records that are not deleted. */
export async function countRecords(sql: SqlExecutor): Promise<RecordCounts> {
  const [counts] = await sql.query<RecordCounts>(
    `SELECT (SELECT count(*) FROM entries WHERE deleted_at IS NULL) AS entryCount,
       (SELECT count(*) FROM mood_logs WHERE deleted_at IS NULL AND ${IS_STANDALONE_MOOD_LOG})
         AS moodLogCount,
       (SELECT count(*) FROM gratitude_notes) AS gratitudeNoteCount`,
  );
  if (!counts) throw new Error('The count query returned no row; expected one.');
  return counts;
}

/** Measures each day in `range` that has a record, ascending. */
export function listDaySizes(sql: SqlExecutor, range: DayRange): Promise<DaySize[]> {
  const bounds = [range.firstDay, range.lastDay];
  const buildSizeColumns = (text: string) =>
    `sum(length(${text})) AS characters,
     sum(octet_length(${text}) - octet_length(replace(${text}, char(10), ''))) AS line_breaks`;
  return sql.query<DaySize>(
    `SELECT day, sum(entries) AS entryCount, sum(mood_logs) AS moodLogCount,
       sum(notes) AS gratitudeNoteCount, sum(characters) AS characterCount,
       sum(line_breaks) AS lineBreakCount, sum(photos) AS photoCount
     FROM (
       SELECT day, count(*) AS entries, 0 AS mood_logs, 0 AS notes,
         sum(json_array_length(photo_ids)) AS photos, ${buildSizeColumns('body')}
       FROM entries WHERE deleted_at IS NULL AND day BETWEEN ? AND ? GROUP BY day
       UNION ALL
       SELECT day, 0, count(*), 0, 0, ${buildSizeColumns(`coalesce(note, '')`)} FROM mood_logs
       WHERE deleted_at IS NULL AND day BETWEEN ? AND ? AND ${IS_STANDALONE_MOOD_LOG} GROUP BY day
       UNION ALL
       SELECT day, 0, 0, 1, 0, length(first_item || second_item || third_item), 0
       FROM gratitude_notes WHERE day BETWEEN ? AND ?
     )
     GROUP BY day ORDER BY day`,
    [...bounds, ...bounds, ...bounds],
  );
}
