import { getOtherCalendar, type Calendar } from '@/domain/calendar';
import { getWeekdayIndex, parseDayKey, type CalendarDate, type DayKey } from '@/domain/day';
import { convertToHijri } from '@/domain/hijri';
import { parseTimeOfDay, type TimeOfDay } from '@/domain/moment';
import type { Settings } from '@/domain/settings';

import { DATE_NAMES } from './dateNames';
import { formatNumber, localizeDigits } from './numbers';

export interface FormatterOptions extends Pick<
  Settings,
  'language' | 'primaryCalendar' | 'hijriOffset'
> {
  uses24HourClock: boolean;
}

export interface DateFormat {
  hasYear?: boolean;
  /** A pair shows the weekday with its secondary date only. */
  hasWeekday?: boolean;
}

export type Formatter = ReturnType<typeof createFormatter>;

/** Formats numbers, dates and times from our own tables, so both platforms give the same text. */
export function createFormatter(options: FormatterOptions) {
  const { language, primaryCalendar, hijriOffset, uses24HourClock } = options;
  const names = DATE_NAMES[language];
  const hijriDates = new Map<DayKey, CalendarDate>();

  /** Each conversion is a native call on a phone, and lists and widgets repeat their days. */
  function getHijriDate(day: DayKey): CalendarDate {
    const date = hijriDates.get(day) ?? convertToHijri(day, hijriOffset);
    hijriDates.set(day, date);
    return date;
  }

  function formatDateParts(day: DayKey, calendar: Calendar) {
    const date = calendar === 'hijri' ? getHijriDate(day) : parseDayKey(day);
    return {
      dayOfMonth: localizeDigits(String(date.day), language),
      month: names.months[calendar][date.month - 1] ?? '',
      year: localizeDigits(String(date.year), language),
    };
  }

  function formatWeekday(weekdayIndex: number, length: 'long' | 'short' = 'long'): string {
    return names.weekdays[length][weekdayIndex] ?? '';
  }

  function formatList(items: string[]): string {
    return items.join(names.comma);
  }

  function formatDate(day: DayKey, calendar: Calendar, format: DateFormat = {}): string {
    const { hasYear = true, hasWeekday = false } = format;
    const { dayOfMonth, month, year } = formatDateParts(day, calendar);
    const date = hasYear ? `${dayOfMonth} ${month} ${year}` : `${dayOfMonth} ${month}`;
    return hasWeekday ? formatList([formatWeekday(getWeekdayIndex(day)), date]) : date;
  }

  /** Returns the date in the primary calendar, then in the other one. */
  function formatDatePair(day: DayKey, format: DateFormat = {}): [string, string] {
    return [
      formatDate(day, primaryCalendar, { ...format, hasWeekday: false }),
      formatDate(day, getOtherCalendar(primaryCalendar), format),
    ];
  }

  function formatMonth(day: DayKey, calendar: Calendar): string {
    const { month, year } = formatDateParts(day, calendar);
    return `${month} ${year}`;
  }

  function formatTime(time: TimeOfDay): string {
    if (uses24HourClock) return localizeDigits(time, language);
    const { hour } = parseTimeOfDay(time);
    const period = hour < 12 ? names.beforeNoon : names.afterNoon;
    return localizeDigits(`${hour % 12 || 12}${time.slice(2)} ${period}`, language);
  }

  return {
    formatNumber: (value: number, fractionDigitCount?: number) =>
      formatNumber(value, language, fractionDigitCount),
    getHijriDate,
    formatList,
    formatDateParts,
    formatWeekday,
    formatDate,
    formatDatePair,
    formatMonth,
    formatTime,
  };
}
