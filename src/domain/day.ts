import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';

/** A Gregorian calendar day as `YYYY-MM-DD`. It has no time zone and sorts as text. */
export type DayKey = string;

/** A date in either calendar. `month` is 1 to 12. */
export interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

/** Both ends are inclusive. */
export interface DayRange {
  firstDay: DayKey;
  lastDay: DayKey;
}

export const DAYS_PER_WEEK = 7;

/** The earliest day that a record can have. */
export const MIN_DAY: DayKey = '1900-01-01';

/** The latest day that a `DayKey` can express. A wrong clock or an old import can store any day. */
export const MAX_DAY: DayKey = '9999-12-31';

export function getUtcDay(timestamp: number): DayKey {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Returns the timestamp of 00:00 UTC on `day`. */
export function getUtcMidnight(day: DayKey): number {
  return Date.parse(day);
}

export function isValidDayKey(text: string): boolean {
  const timestamp = getUtcMidnight(text);
  return !Number.isNaN(timestamp) && getUtcDay(timestamp) === text;
}

export function parseDayKey(day: DayKey): CalendarDate {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    day: Number(day.slice(8, 10)),
  };
}

export function addDays(day: DayKey, dayCount: number): DayKey {
  return getUtcDay(addDaysToDate(new UTCDateMini(getUtcMidnight(day)), dayCount).getTime());
}

/** Returns a negative number when `lastDay` is before `firstDay`. */
export function countDaysBetween(firstDay: DayKey, lastDay: DayKey): number {
  return (getUtcMidnight(lastDay) - getUtcMidnight(firstDay)) / millisecondsInDay;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(day: DayKey): number {
  return new Date(getUtcMidnight(day)).getUTCDay();
}

export function listDays({ firstDay, lastDay }: DayRange): DayKey[] {
  const dayCount = countDaysBetween(firstDay, lastDay) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));
}

export function getRangeEndingOn(lastDay: DayKey, dayCount: number): DayRange {
  return { firstDay: addDays(lastDay, 1 - dayCount), lastDay };
}

/** Returns null when the ranges share no day. */
export function intersectRanges(first: DayRange, second: DayRange): DayRange | null {
  const firstDay = first.firstDay > second.firstDay ? first.firstDay : second.firstDay;
  const lastDay = first.lastDay < second.lastDay ? first.lastDay : second.lastDay;
  return firstDay <= lastDay ? { firstDay, lastDay } : null;
}

/** Returns the day before `range` for -1, and the day after it for 1. */
export function getAdjacentDay(range: DayRange, side: -1 | 1): DayKey {
  return addDays(side < 0 ? range.firstDay : range.lastDay, side);
}
