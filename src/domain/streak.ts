import { millisecondsInDay } from 'date-fns/constants';

import { countDaysBetween, getUtcMidnight, type DayKey } from './day';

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
  let previousMidnight = -Infinity;

  for (const day of activeDays) {
    if (day > today) break;
    const midnight = getUtcMidnight(day);
    runLength = midnight - previousMidnight === millisecondsInDay ? runLength + 1 : 1;
    longest = Math.max(longest, runLength);
    previousDay = day;
    previousMidnight = midnight;
  }

  const current = previousDay !== null && isStreakCurrent(previousDay, today) ? runLength : 0;
  return { current, longest };
}
