import { addDays, type DayKey, type DayRange } from '@/domain/day';
import type { SqlExecutor } from '@/services/databaseFile';

import { getStreakSummary, listActiveDays, type StreakSummary } from './streaks';

/** All that the widgets learn from the journal. It has no text column. */
export interface WidgetActivity {
  /** The streak on the first day of the range. */
  streak: StreakSummary;
  /** Active days after the first. They exist after a move to an earlier time zone. */
  laterActiveDays: DayKey[];
  dailyMoods: { day: DayKey; meanScore: number }[];
}

export async function getWidgetActivity(
  sql: SqlExecutor,
  { firstDay, lastDay }: DayRange,
): Promise<WidgetActivity> {
  return {
    streak: await getStreakSummary(sql, firstDay),
    laterActiveDays: await listActiveDays(sql, { firstDay: addDays(firstDay, 1), lastDay }),
    dailyMoods: await sql.query(
      `SELECT day, avg(score) AS meanScore FROM mood_logs
       WHERE deleted_at IS NULL AND day BETWEEN ? AND ? GROUP BY day`,
      [firstDay, lastDay],
    ),
  };
}
