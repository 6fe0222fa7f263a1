import type { TimeOfDay } from './moment';

export const DAY_PERIODS = ['morning', 'day', 'dusk', 'night'] as const;
export type DayPeriod = (typeof DAY_PERIODS)[number];

/** The hours are fixed, because the real sunrise and sunset would need the phone's location. */
export function getDayPeriod(time: TimeOfDay): DayPeriod {
  if (time < '05:00' || time >= '19:30') return 'night';
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'day' : 'dusk';
}
