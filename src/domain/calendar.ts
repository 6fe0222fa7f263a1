import { addDays, parseDayKey, type CalendarDate, type DayKey, type DayRange } from './day';
import { convertToHijri } from './hijri';

export const CALENDARS = ['hijri', 'gregorian'] as const;
export type Calendar = (typeof CALENDARS)[number];

export function getOtherCalendar(calendar: Calendar): Calendar {
  return calendar === 'hijri' ? 'gregorian' : 'hijri';
}

export function getCalendarDate(
  day: DayKey,
  calendar: Calendar,
  hijriOffset: number,
): CalendarDate {
  return calendar === 'hijri' ? convertToHijri(day, hijriOffset) : parseDayKey(day);
}

/** Returns the first and last day of the `calendar` month that contains `day`. */
export function getMonthRange(day: DayKey, calendar: Calendar, hijriOffset: number): DayRange {
  const getFirstDayOfMonth = (dayInMonth: DayKey) =>
    addDays(dayInMonth, 1 - getCalendarDate(dayInMonth, calendar, hijriOffset).day);

  const firstDay = getFirstDayOfMonth(day);
  // A month of either calendar has 28 to 31 days, so 31 days after its first is in the next month.
  const firstDayOfNextMonth = getFirstDayOfMonth(addDays(firstDay, 31));
  return { firstDay, lastDay: addDays(firstDayOfNextMonth, -1) };
}
