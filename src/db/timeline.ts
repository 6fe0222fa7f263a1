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

/** Lists the entries and standalone mood logs of `days`, newest first. */
export async function listTimelineItems(sql: SqlExecutor, days: DayKey[]): Promise<TimelineItem[]> {
  const condition = 'deleted_at IS NULL AND day IN (SELECT value FROM json_each(?))';
  const parameters = [JSON.stringify(days)];
  const entryRows = await sql.query<EntrySummaryRow>(
    `SELECT ${ENTRY_SUMMARY_COLUMNS} FROM entries WHERE ${condition}`,
    parameters,
  );
  const moodLogRows = await sql.query<MoodLogRow>(
    `SELECT ${MOOD_LOG_COLUMNS} FROM mood_logs WHERE ${condition} AND ${IS_STANDALONE_MOOD_LOG}`,
    parameters,
  );

  const items: TimelineItem[] = [
    ...entryRows.map((row) => ({ type: 'entry' as const, ...parseRow(row) })),
    ...moodLogRows.map((row) => ({ type: 'moodLog' as const, ...parseRow(row) })),
  ];
  return items.sort((first, second) => second.moment.timestamp - first.moment.timestamp);
}
