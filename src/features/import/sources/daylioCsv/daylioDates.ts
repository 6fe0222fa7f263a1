import { MONTHS_PER_YEAR } from '@/domain/calendar';
import { isValidDayKey, MIN_DAY, type DayKey } from '@/domain/day';
import type { TimeOfDay } from '@/domain/moment';
import { normalizeSearchText } from '@/domain/search';

type DateOrder = 'dayFirst' | 'monthFirst' | 'unknown';
type ParsedDate = { day: DayKey } | { errorCause: 'invalidDate' | 'ambiguousDate' };

const MAX_CELL_LENGTH = 40;

/** Three numbers, and the midnight that a spreadsheet can append. */
const DATE_PATTERN = /^(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})(?:[ t]0?0:00(?::00)?)?$/;
const TIME_PATTERN = /^(\D*)(\d{1,2})[:.]([0-5]\d)(?::[0-5]\d)?(\D*)$/;

// As `normalizeSearchText` leaves them, without dots and spaces.
const BEFORE_NOON_MARKERS = ['am', 'ص', 'صباحا'];
const AFTER_NOON_MARKERS = ['pm', 'م', 'مساء'];

/** Search normalization also gives ASCII digits, and removes the direction marks between them. */
function matchCell(pattern: RegExp, text: string): (string | undefined)[] {
  if (text.length > MAX_CELL_LENGTH) return [];
  return pattern.exec(normalizeSearchText(text)) ?? [];
}

function splitDate(text: string): [string, string, string] | null {
  const [, first, second, third] = matchCell(DATE_PATTERN, text);
  return first && second && third ? [first, second, third] : null;
}

export function hasDateAndTimeSyntax(dateText: string, timeText: string): boolean {
  return splitDate(dateText) !== null && matchCell(TIME_PATTERN, timeText).length > 0;
}

/** A spreadsheet writes the year last. The order is known when a number above 12 proves it. */
export function detectDateOrder(dateTexts: string[]): DateOrder {
  const dates = [...new Set(dateTexts)].map(splitDate).filter((parts) => parts?.[2].length === 4);
  const isDayFirst = dates.some((parts) => Number(parts?.[0]) > MONTHS_PER_YEAR);
  const isMonthFirst = dates.some((parts) => Number(parts?.[1]) > MONTHS_PER_YEAR);
  if (isDayFirst === isMonthFirst) return 'unknown';
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}

export function parseDaylioDate(text: string, order: DateOrder): ParsedDate {
  const parts = splitDate(text);
  if (!parts) return { errorCause: 'invalidDate' };

  const [first, second, third] = parts;
  const isYearFirst = first.length === 4;
  const hasKnownOrder = order !== 'unknown' || Number(first) === Number(second);
  if (!isYearFirst && (third.length !== 4 || !hasKnownOrder)) {
    return { errorCause: 'ambiguousDate' };
  }

  const yearLastParts = order === 'dayFirst' ? [third, second, first] : [third, first, second];
  const day = (isYearFirst ? parts : yearLastParts).map((part) => part.padStart(2, '0')).join('-');
  return isValidDayKey(day) && day >= MIN_DAY ? { day } : { errorCause: 'invalidDate' };
}

/** Returns null when `hour` and `marker` do not name an hour. */
function convertTo24Hour(hour: number, marker: string): number | null {
  if (marker === '') return hour < 24 ? hour : null;
  if (hour > 12) return null;
  if (BEFORE_NOON_MARKERS.includes(marker)) return hour % 12;
  return AFTER_NOON_MARKERS.includes(marker) ? (hour % 12) + 12 : null;
}

/** Returns null when `text` is not a time. */
export function parseDaylioTime(text: string): TimeOfDay | null {
  const [, prefix, hourText, minuteText, suffix] = matchCell(TIME_PATTERN, text);
  const marker = `${prefix}${suffix}`.replace(/[\s.]/g, '');
  const hour = hourText ? convertTo24Hour(Number(hourText), marker) : null;
  return hour === null ? null : `${String(hour).padStart(2, '0')}:${minuteText}`;
}
