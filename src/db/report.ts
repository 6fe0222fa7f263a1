import type { DayRange } from '@/domain/day';
import type { LoggedDay, MoodNote, ReportData, ReportScope, TagCount } from '@/domain/report';
import type { SqlExecutor } from '@/services/databaseFile';

import { countScores } from './insights';

/** More than a page can hold. */
const MAX_NOTE_COUNT = 50;

const IS_IN_RANGE = 'deleted_at IS NULL AND day BETWEEN ? AND ?';

function listLoggedDays(sql: SqlExecutor, { firstDay, lastDay }: DayRange) {
  return sql.query<LoggedDay>(
    `SELECT CAST(julianday(day) - julianday(?) AS INTEGER) AS dayIndex, count(*) AS logCount,
       sum(score) AS scoreSum, min(score) AS lowestScore, max(score) AS highestScore
     FROM mood_logs WHERE ${IS_IN_RANGE} GROUP BY day ORDER BY day`,
    [firstDay, firstDay, lastDay],
  );
}

function countTags(sql: SqlExecutor, { firstDay, lastDay }: DayRange) {
  return sql.query<TagCount>(
    `SELECT name, kind, starter_key AS starterKey, logCount
     FROM (SELECT tag_row_id, count(*) AS logCount
           FROM mood_logs CROSS JOIN mood_log_tags ON mood_log_row_id = mood_logs.row_id
           WHERE ${IS_IN_RANGE} GROUP BY tag_row_id)
     JOIN tags ON tags.row_id = tag_row_id ORDER BY logCount DESC, tag_row_id`,
    [firstDay, lastDay],
  );
}

async function readNotes(sql: SqlExecutor, { firstDay, lastDay }: DayRange) {
  const source = `mood_logs WHERE ${IS_IN_RANGE} AND note IS NOT NULL`;
  const newestFirst = await sql.query<MoodNote>(
    `SELECT day, score, note AS text FROM ${source} ORDER BY day DESC, timestamp DESC LIMIT ?`,
    [firstDay, lastDay, MAX_NOTE_COUNT],
  );
  const [row] = await sql.query<{ totalCount: number }>(
    `SELECT count(*) AS totalCount FROM ${source}`,
    [firstDay, lastDay],
  );
  return { newestFirst, totalCount: row?.totalCount ?? 0 };
}

/** Reads text that the user wrote only when `scope` asks for it. */
export async function readReportData(sql: SqlExecutor, scope: ReportScope): Promise<ReportData> {
  const { range, hasTags, hasNotes } = scope;
  return {
    range,
    loggedDays: await listLoggedDays(sql, range),
    scoreCounts: await countScores(sql, { range }),
    tagCounts: hasTags ? await countTags(sql, range) : null,
    notes: hasNotes ? await readNotes(sql, range) : null,
  };
}
