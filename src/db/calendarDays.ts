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
    `SELECT day, CAST(score_sum AS REAL) / nullif(mood_log_count, 0) AS meanScore
     FROM active_days WHERE day BETWEEN ? AND ? ORDER BY day`,
    [range.firstDay, range.lastDay],
  );
}
