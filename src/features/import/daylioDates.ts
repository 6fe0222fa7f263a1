import { MONTHS_PER_YEAR } from '@/domain/calendar';
import { isValidDayKey, MIN_DAY, type DayKey } from '@/domain/day';
import type { TimeOfDay } from '@/domain/moment';
import { normalizeSearchText } from '@/domain/search';

import { RefusalError } from './refusal';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'unknown';

/** Three numbers, and the midnight that a spreadsheet can append. */
const DATE_PATTERN = /^(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})(?:[ t]0?0:00(?::00)?)?$/;
const TIME_PATTERN = /^(\D*)(\d{1,2})[:.]([0-5]\d)(?::[0-5]\d)?(\D*)$/;

// As `normalizeSearchText` leaves them, without dots and spaces.
const BEFORE_NOON_MARKERS = ['am', 'ص', 'صباحا'];
const AFTER_NOON_MARKERS = ['pm', 'م', 'مساء'];

/** Search normalization also gives ASCII digits, and removes the direction marks between them. */
function splitDate(text: string): [string, string, string] | null {
  const [, first, second, third] = DATE_PATTERN.exec(normalizeSearchText(text)) ?? [];
  return first && second && third ? [first, second, third] : null;
}

/** A spreadsheet writes the year last. The order is known when a number above 12 proves it. */
export function detectDateOrder(dateTexts: string[]): DateOrder {
  const dates = dateTexts.map(splitDate).filter((parts) => parts?.[2].length === 4);
  const isDayFirst = dates.some((parts) => Number(parts?.[0]) > MONTHS_PER_YEAR);
  const isMonthFirst = dates.some((parts) => Number(parts?.[1]) > MONTHS_PER_YEAR);
  if (isDayFirst === isMonthFirst) return 'unknown';
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}

export function parseDaylioDate(text: string, order: DateOrder, rowNumber: number): DayKey {
  const parts = splitDate(text);
  if (!parts) throw new RefusalError({ cause: 'invalidDate', rowNumber });

  const [first, second, third] = parts;
  const isYearFirst = first.length === 4;
  const hasKnownOrder = order !== 'unknown' || Number(first) === Number(second);
  if (!isYearFirst && (third.length !== 4 || !hasKnownOrder)) {
    throw new RefusalError({ cause: 'ambiguousDate', rowNumber });
  }

  const yearLastParts = order === 'dayFirst' ? [third, second, first] : [third, first, second];
  const day = (isYearFirst ? parts : yearLastParts).map((part) => part.padStart(2, '0')).join('-');
  if (!isValidDayKey(day) || day < MIN_DAY) {
    throw new RefusalError({ cause: 'invalidDate', rowNumber });
  }
  return day;
}

/** Returns null when `hour` and `marker` do not name an hour. */
function convertTo24Hour(hour: number, marker: string): number | null {
  if (marker === '') return hour < 24 ? hour : null;
  if (hour > 12) return null;
  if (BEFORE_NOON_MARKERS.includes(marker)) return hour % 12;
  return AFTER_NOON_MARKERS.includes(marker) ? (hour % 12) + 12 : null;
}

export function parseDaylioTime(text: string, rowNumber: number): TimeOfDay {
  const [, prefix, hourText, minuteText, suffix] =
    TIME_PATTERN.exec(normalizeSearchText(text)) ?? [];
  const marker = `${prefix}${suffix}`.replace(/[\s.]/g, '');
  const hour = hourText ? convertTo24Hour(Number(hourText), marker) : null;
  if (hour === null) throw new RefusalError({ cause: 'invalidTime', rowNumber });
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}
