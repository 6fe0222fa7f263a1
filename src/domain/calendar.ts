import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekdayIndex,
  listDays,
  MAX_DAY,
  parseDayKey,
  type CalendarDate,
  type DayKey,
  type DayRange,
} from './day';
import { convertToAdjustedHijri, type Adjustments } from './hijri';
import { MEAN_DAYS_PER_HIJRI_MONTH } from './ummAlQura';

export const CALENDARS = ['hijri', 'gregorian'] as const;
export type Calendar = (typeof CALENDARS)[number];

export { MONTHS_PER_YEAR } from './ummAlQura';

const MEAN_DAYS_PER_MONTH = { hijri: MEAN_DAYS_PER_HIJRI_MONTH, gregorian: 30.436875 };

export function getOtherCalendar(calendar: Calendar): Calendar {
  return calendar === 'hijri' ? 'gregorian' : 'hijri';
}

export function getCalendarDate(
  day: DayKey,
  calendar: Calendar,
  adjustments: Adjustments,
): CalendarDate {
  return calendar === 'hijri' ? convertToAdjustedHijri(day, adjustments) : parseDayKey(day);
}

/** Returns the difference between the `calendar` year numbers of two days. */
export function countYearsBetween(
  firstDay: DayKey,
  lastDay: DayKey,
  calendar: Calendar,
  adjustments: Adjustments,
): number {
  const getYear = (day: DayKey) => getCalendarDate(day, calendar, adjustments).year;
  return getYear(lastDay) - getYear(firstDay);
}

/** Returns the first and last day of the `calendar` month that contains `day`. */
export function getMonthRange(day: DayKey, calendar: Calendar, adjustments: Adjustments): DayRange {
  const getFirstDayOfMonth = (dayInMonth: DayKey) =>
    addDays(dayInMonth, 1 - getCalendarDate(dayInMonth, calendar, adjustments).day);

  const firstDay = getFirstDayOfMonth(day);
  if (countDaysBetween(firstDay, MAX_DAY) < 31) {
    // The next month may have no `DayKey`, so it is found from the last day that has one.
    const lastMonthStart = getFirstDayOfMonth(MAX_DAY);
    return {
      firstDay,
      lastDay: lastMonthStart === firstDay ? MAX_DAY : addDays(lastMonthStart, -1),
    };
  }
  // A month of either calendar has 28 to 31 days, so 31 days after its first is in the next month.
  const firstDayOfNextMonth = getFirstDayOfMonth(addDays(firstDay, 31));
  return { firstDay, lastDay: addDays(firstDayOfNextMonth, -1) };
}

/** Returns the `calendar` month that is `monthCount` months after `month`, or before it if negative. */
export function addMonths(
  month: DayRange,
  monthCount: number,
  calendar: Calendar,
  adjustments: Adjustments,
): DayRange {
  // Month starts stay within a few days of their mean, so an estimate of day 15 is in the month.
  const dayCount = 14 + Math.round(monthCount * MEAN_DAYS_PER_MONTH[calendar]);
  return getMonthRange(addDays(month.firstDay, dayCount), calendar, adjustments);
}

/** Splits `month` into rows of seven cells. A cell outside the month is null. */
export function listMonthWeeks(month: DayRange, firstWeekdayIndex: number): (DayKey | null)[][] {
  const days = listDays(month);
  const leadingCellCount =
    (getWeekdayIndex(month.firstDay) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_cell, columnIndex) =>
        days[weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount] ?? null,
    ),
  );
}
