import { addDays, type DayKey } from './day';
import { getTimeOfDay, type Moment, type TimeOfDay } from './moment';

/** The time of a record that is about a whole day that has ended. */
export const END_OF_DAY: TimeOfDay = '23:59';

const END_OF_NIGHT: TimeOfDay = '04:00';

/** Whether the user has probably not slept since the previous day. */
export function isLateNight(now: Moment): boolean {
  return getTimeOfDay(now) < END_OF_NIGHT;
}

/**
 * Whether yesterday is empty in a journal older than that. `previousActiveDay` is the last active
 * day before `today`.
 */
export function isYesterdayMissed(today: DayKey, previousActiveDay: DayKey | null): boolean {
  return previousActiveDay !== null && previousActiveDay < addDays(today, -1);
}
