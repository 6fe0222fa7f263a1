import type { DayKey, DayRange } from '@/domain/day';
import type { SqlExecutor } from '@/services/databaseFile';

export interface CalendarDay {
  day: DayKey;
  /** Null on a day that has records but no mood log. */
  meanScore: number | null;
}

/** Lists the days in `range` that have a record, ascending. */
export function listCalendarDays(sql: SqlExecutor, range: DayRange): Promise<CalendarDay[]> {
  return sql.query<CalendarDay>(
    `SELECT day, avg(score) AS meanScore FROM (
       SELECT day, score FROM mood_logs WHERE deleted_at IS NULL
       UNION ALL SELECT day, NULL FROM entries WHERE deleted_at IS NULL
       UNION ALL SELECT day, NULL FROM gratitude_notes)
     WHERE day BETWEEN ? AND ? GROUP BY day ORDER BY day`,
    [range.firstDay, range.lastDay],
  );
}
