import { getCalendarDate, getOtherCalendar, type Calendar } from '@/domain/calendar';
import { getWeekdayIndex, type CalendarDate, type DayKey, type DayRange } from '@/domain/day';
import { listAdjustments, type HijriSettings } from '@/domain/hijriSettings';
import { parseTimeOfDay, type TimeOfDay } from '@/domain/moment';
import { getDigitSet, type Settings } from '@/domain/settings';

import { getDateNames } from './dateNames';
import { formatNumber, localizeDigits } from './numbers';
import { getRegionMonthNameSet } from './regions';

export type LocaleSettings = HijriSettings &
  Pick<Settings, 'language' | 'primaryCalendar' | 'arabicDigits' | 'monthNameSet'>;

export interface FormatterOptions extends LocaleSettings {
  uses24HourClock: boolean;
  /** Decides the month names while `monthNameSet` is null. */
  regionCode: string | null;
}

export interface DateFormat {
  hasYear?: boolean;
  /** A pair shows the weekday with its secondary date only. */
  hasWeekday?: boolean;
}

export type Formatter = ReturnType<typeof createFormatter>;

/** Formats numbers, dates and times from our own tables, so both platforms give the same text. */
export function createFormatter(options: FormatterOptions) {
  const { language, primaryCalendar, regionCode, uses24HourClock } = options;
  const monthNameSet = options.monthNameSet ?? getRegionMonthNameSet(regionCode);
  const names = getDateNames(language, monthNameSet);
  const digitSet = getDigitSet(language, options.arabicDigits);
  const adjustments = listAdjustments(options);

  function localizeDateParts(date: CalendarDate, calendar: Calendar) {
    return {
      dayOfMonth: localizeDigits(String(date.day), digitSet),
      month: names.months[calendar][date.month - 1] ?? '',
      year: localizeDigits(String(date.year), digitSet),
    };
  }

  function formatDateParts(day: DayKey, calendar: Calendar) {
    return localizeDateParts(getCalendarDate(day, calendar, adjustments), calendar);
  }

  function formatCalendarDate(date: CalendarDate, calendar: Calendar, hasYear = true): string {
    const { dayOfMonth, month, year } = localizeDateParts(date, calendar);
    return hasYear ? `${dayOfMonth} ${month} ${year}` : `${dayOfMonth} ${month}`;
  }

  function formatWeekday(weekdayIndex: number, length: 'long' | 'short' = 'long'): string {
    return names.weekdays[length][weekdayIndex] ?? '';
  }

  function formatList(items: string[]): string {
    return items.join(names.comma);
  }

  function formatDate(day: DayKey, calendar: Calendar, format: DateFormat = {}): string {
    const { hasYear = true, hasWeekday = false } = format;
    const date = formatCalendarDate(getCalendarDate(day, calendar, adjustments), calendar, hasYear);
    return hasWeekday ? formatList([formatWeekday(getWeekdayIndex(day)), date]) : date;
  }

  /** Returns the date in the primary calendar, then in the other one. */
  function formatDatePair(day: DayKey, format: DateFormat = {}): [string, string] {
    return [
      formatDate(day, primaryCalendar, { ...format, hasWeekday: false }),
      formatDate(day, getOtherCalendar(primaryCalendar), format),
    ];
  }

  /** Writes a month or a year that both ends of the range share only once. */
  function formatRange({ firstDay, lastDay }: DayRange, calendar: Calendar): string {
    const end = formatDate(lastDay, calendar);
    if (firstDay === lastDay) return end;
    const first = formatDateParts(firstDay, calendar);
    const last = formatDateParts(lastDay, calendar);
    const hasYear = first.year !== last.year;
    const isSameMonth = !hasYear && first.month === last.month;
    const start = isSameMonth ? first.dayOfMonth : formatDate(firstDay, calendar, { hasYear });
    // No-break spaces inside each date make a long range wrap at its dash.
    return [start, end].map((date) => date.replaceAll(' ', '\u00a0')).join(' – ');
  }

  /** Returns the range in the primary calendar, then in the other one. */
  function formatRangePair(range: DayRange): [string, string] {
    return [
      formatRange(range, primaryCalendar),
      formatRange(range, getOtherCalendar(primaryCalendar)),
    ];
  }

  function formatMonth(day: DayKey, calendar: Calendar): string {
    const { month, year } = formatDateParts(day, calendar);
    return `${month} ${year}`;
  }

  function formatTime(time: TimeOfDay): string {
    if (uses24HourClock) return localizeDigits(time, digitSet);
    const { hour } = parseTimeOfDay(time);
    const period = hour < 12 ? names.beforeNoon : names.afterNoon;
    return localizeDigits(`${hour % 12 || 12}${time.slice(2)} ${period}`, digitSet);
  }

  return {
    primaryCalendar,
    adjustments,
    digitSet,
    monthNameSet,
    formatNumber: (value: number, fractionDigitCount?: number) =>
      formatNumber(value, digitSet, fractionDigitCount),
    getHijriDate: (day: DayKey) => getCalendarDate(day, 'hijri', adjustments),
    formatList,
    formatDateParts,
    formatCalendarDate,
    formatWeekday,
    formatDate,
    formatDatePair,
    formatRangePair,
    formatMonth,
    formatTime,
  };
}
