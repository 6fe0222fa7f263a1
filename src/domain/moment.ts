import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import { getUtcDay, getUtcMidnight, type DayKey } from './day';

/**
 * An instant with the UTC offset and local day at which it was recorded. A record keeps its day
 * and wall-clock time after the device changes time zone.
 */
export interface Moment {
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
  /** Positive east of Greenwich: Riyadh is 180. */
  utcOffsetMinutes: number;
  day: DayKey;
}

/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string;

export function createMoment(timestamp: number, utcOffsetMinutes: number): Moment {
  const day = getUtcDay(timestamp + utcOffsetMinutes * millisecondsInMinute);
  return { timestamp, utcOffsetMinutes, day };
}

export function createMomentAt(day: DayKey, time: TimeOfDay, utcOffsetMinutes: number): Moment {
  const { hour, minute } = parseTimeOfDay(time);
  const minutesFromUtcMidnight = hour * minutesInHour + minute - utcOffsetMinutes;
  const timestamp = getUtcMidnight(day) + minutesFromUtcMidnight * millisecondsInMinute;
  return { timestamp, utcOffsetMinutes, day };
}

export function getTimeOfDay({ timestamp, utcOffsetMinutes }: Moment): TimeOfDay {
  return new Date(timestamp + utcOffsetMinutes * millisecondsInMinute).toISOString().slice(11, 16);
}

export function parseTimeOfDay(time: TimeOfDay): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}
