import { countDaysBetween, type DayKey } from './day';

export interface Streak {
  current: number;
  longest: number;
}

/** A run that ended yesterday still counts, because `today` can still become active. */
export function isStreakCurrent(lastActiveDay: DayKey, today: DayKey): boolean {
  return countDaysBetween(lastActiveDay, today) <= 1;
}

/** `activeDays` must be ascending and distinct. Days after `today` are ignored. */
export function calculateStreak(activeDays: DayKey[], today: DayKey): Streak {
  let longest = 0;
  let runLength = 0;
  let previousDay: DayKey | null = null;

  for (const day of activeDays) {
    if (day > today) break;
    const isConsecutive = previousDay !== null && countDaysBetween(previousDay, day) === 1;
    runLength = isConsecutive ? runLength + 1 : 1;
    longest = Math.max(longest, runLength);
    previousDay = day;
  }

  const current = previousDay !== null && isStreakCurrent(previousDay, today) ? runLength : 0;
  return { current, longest };
}
