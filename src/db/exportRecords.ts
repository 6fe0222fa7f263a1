import type { DayKey, DayRange } from '@/domain/day';
import type { Entry, MoodLog } from '@/domain/records';
import type { SqlExecutor } from '@/services/databaseFile';

import { ENTRY_COLUMNS, IS_STANDALONE_MOOD_LOG, parseRow, type Row } from './rows';
import { buildTagIdsExpression } from './tagLinks';

const PAGE_SIZE = 250;

/** An entry, or a mood log that no entry owns. A log has no title, and its note is `body`. */
export interface PrintableRecord extends Entry {
  type: 'entry' | 'moodLog';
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
}

/** Lists the page that follows `lastRecord` in `range`, oldest first, without deleted records. */
export async function listRecordsAfter(
  sql: SqlExecutor,
  range: DayRange,
  lastRecord?: Pick<MoodLog, 'id' | 'moment'>,
): Promise<PrintableRecord[]> {
  const { day = range.firstDay, timestamp = Number.MIN_SAFE_INTEGER } = lastRecord?.moment ?? {};
  const condition = 'deleted_at IS NULL AND (day, timestamp, id) > (?, ?, ?) AND day <= ?';
  const bounds = [day, timestamp, lastRecord?.id ?? '', range.lastDay];
  const rows = await sql.query<Row<PrintableRecord>>(
    `SELECT 'entry' AS type, ${ENTRY_COLUMNS}, body FROM entries WHERE ${condition}
     UNION ALL
     SELECT 'moodLog', id, day, timestamp, utc_offset_minutes,
       ${buildTagIdsExpression('mood_logs')}, '', score, coalesce(note, '')
     FROM mood_logs WHERE ${condition} AND ${IS_STANDALONE_MOOD_LOG}
     ORDER BY day, timestamp, id LIMIT ?`,
    [...bounds, ...bounds, PAGE_SIZE],
  );
  return rows.map(parseRow);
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
       sum(line_breaks) AS lineBreakCount
     FROM (
       SELECT day, count(*) AS entries, 0 AS mood_logs, 0 AS notes, ${buildSizeColumns('body')}
       FROM entries WHERE deleted_at IS NULL AND day BETWEEN ? AND ? GROUP BY day
       UNION ALL
       SELECT day, 0, count(*), 0, ${buildSizeColumns(`coalesce(note, '')`)} FROM mood_logs
       WHERE deleted_at IS NULL AND day BETWEEN ? AND ? AND ${IS_STANDALONE_MOOD_LOG} GROUP BY day
       UNION ALL
       SELECT day, 0, 0, 1, length(first_item || second_item || third_item), 0
       FROM gratitude_notes WHERE day BETWEEN ? AND ?
     )
     GROUP BY day ORDER BY day`,
    [...bounds, ...bounds, ...bounds],
  );
}
