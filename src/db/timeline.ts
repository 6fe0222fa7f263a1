import type { DayKey } from '@/domain/day';
import type { TimelineItem } from '@/domain/records';
import type { SqlExecutor } from '@/services/databaseFile';

import {
  ENTRY_SUMMARY_COLUMNS,
  IS_STANDALONE_MOOD_LOG,
  MOOD_LOG_COLUMNS,
  parseRow,
  type EntrySummaryRow,
  type MoodLogRow,
} from './rows';

const IS_ON_DAYS = 'deleted_at IS NULL AND day IN (SELECT value FROM json_each(?))';

export async function findNewestEntry(
  sql: SqlExecutor,
  days: DayKey[],
): Promise<TimelineItem | null> {
  const [row] = await sql.query<EntrySummaryRow>(
    `SELECT ${ENTRY_SUMMARY_COLUMNS} FROM entries WHERE ${IS_ON_DAYS}
     ORDER BY day DESC, timestamp DESC LIMIT 1`,
    [JSON.stringify(days)],
  );
  return row ? { type: 'entry', ...parseRow(row) } : null;
}

/** Lists the entries and standalone mood logs of `days`, newest first. */
export async function listTimelineItems(sql: SqlExecutor, days: DayKey[]): Promise<TimelineItem[]> {
  const parameters = [JSON.stringify(days)];
  const entryRows = await sql.query<EntrySummaryRow>(
    `SELECT ${ENTRY_SUMMARY_COLUMNS} FROM entries WHERE ${IS_ON_DAYS}`,
    parameters,
  );
  const moodLogRows = await sql.query<MoodLogRow>(
    `SELECT ${MOOD_LOG_COLUMNS} FROM mood_logs WHERE ${IS_ON_DAYS} AND ${IS_STANDALONE_MOOD_LOG}`,
    parameters,
  );

  const items: TimelineItem[] = [
    ...entryRows.map((row) => ({ type: 'entry' as const, ...parseRow(row) })),
    ...moodLogRows.map((row) => ({ type: 'moodLog' as const, ...parseRow(row) })),
  ];
  return items.sort((first, second) => second.moment.timestamp - first.moment.timestamp);
}
