import type { DayKey, DayRange } from '@/domain/day';
import type { SqlExecutor } from '@/services/databaseFile';

import { listCalendarDays } from './calendarDays';
import { getStreakSummary, type StreakSummary } from './streaks';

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
  range: DayRange,
): Promise<WidgetActivity> {
  const calendarDays = await listCalendarDays(sql, range);
  return {
    streak: await getStreakSummary(sql, range.firstDay),
    laterActiveDays: calendarDays.map(({ day }) => day).filter((day) => day > range.firstDay),
    dailyMoods: calendarDays.flatMap(({ day, meanScore }) =>
      meanScore === null ? [] : { day, meanScore },
    ),
  };
}
