import type { DayKey, DayRange } from '@/domain/day';
import type { SqlExecutor } from '@/services/databaseFile';

export interface CalendarDay {
  day: DayKey;
  /** Null on a day that has records but no mood log. */
  meanScore: number | null;
  /** The number of entries and gratitude notes. */
  writingCount: number;
}

/** Lists the days in `range` that have a record, ascending. */
export function listCalendarDays(sql: SqlExecutor, range: DayRange): Promise<CalendarDay[]> {
  return sql.query<CalendarDay>(
    `SELECT day, CAST(score_sum AS REAL) / nullif(mood_log_count, 0) AS meanScore,
       record_count - mood_log_count AS writingCount
     FROM active_days WHERE day BETWEEN ? AND ? ORDER BY day`,
    [range.firstDay, range.lastDay],
  );
}

export interface AdjacentDays {
  previousDay: DayKey | null;
  nextDay: DayKey | null;
}

/** Finds the nearest day with a record on each side of `range`. */
export async function findAdjacentDays(sql: SqlExecutor, range: DayRange): Promise<AdjacentDays> {
  const [days] = await sql.query<AdjacentDays>(
    `SELECT (SELECT max(day) FROM active_days WHERE day < ?) AS previousDay,
       (SELECT min(day) FROM active_days WHERE day > ?) AS nextDay`,
    [range.firstDay, range.lastDay],
  );
  return days ?? { previousDay: null, nextDay: null };
}
