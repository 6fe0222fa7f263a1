import { addDays, type DayKey, type DayRange } from '@/domain/day';
import type { SqlExecutor } from '@/services/databaseFile';

import { listCalendarDays } from './calendarDays';
import { getStreakSummary, type StreakSummary } from './streaks';

type CurrentStreak = Pick<StreakSummary, 'current' | 'lastActiveDay'>;

/** All that the widgets learn from the journal. It has no text column. */
export interface WidgetActivity {
  /** The streak on the first day of the range. */
  streak: CurrentStreak;
  /** The active days of the range after its first day. */
  laterActiveDays: DayKey[];
  dailyMoods: { day: DayKey; meanScore: number }[];
}

/** Only today's streak is cached. When it includes `yesterday`, no active day needs to be read. */
async function getYesterdayStreak(sql: SqlExecutor, yesterday: DayKey): Promise<CurrentStreak> {
  const today = addDays(yesterday, 1);
  const { current, lastActiveDay } = await getStreakSummary(sql, today);
  const lengthUntilYesterday = lastActiveDay === today ? current - 1 : current;
  if (lengthUntilYesterday === 0) return getStreakSummary(sql, yesterday);
  return { current: lengthUntilYesterday, lastActiveDay: yesterday };
}

/** `range` starts yesterday. */
export async function getWidgetActivity(
  sql: SqlExecutor,
  range: DayRange,
): Promise<WidgetActivity> {
  const calendarDays = await listCalendarDays(sql, range);
  return {
    streak: await getYesterdayStreak(sql, range.firstDay),
    laterActiveDays: calendarDays.map(({ day }) => day).filter((day) => day > range.firstDay),
    dailyMoods: calendarDays.flatMap(({ day, meanScore }) =>
      meanScore === null ? [] : { day, meanScore },
    ),
  };
}
