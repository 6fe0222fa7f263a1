import { millisecondsInDay } from 'date-fns/constants';

import { getUtcMidnight, parseDayKey, type CalendarDate, type DayKey } from './day';

// Hermes on Android rejects the `calendar` option, so the calendar is named in the locale.
const ummAlQuraFormatter = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', {
  timeZone: 'UTC',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
});

/** The Hijri year is about 580 below the Gregorian year today, and 333 below it in 9999. */
const MIN_YEAR_DIFFERENCE = 300;

/** Shifts `day` by `hijriOffset` days, then converts it to the Umm al-Qura calendar. */
export function convertToHijri(day: DayKey, hijriOffset: number): CalendarDate {
  const utcNoon = getUtcMidnight(day) + (hijriOffset + 0.5) * millisecondsInDay;
  const text = ummAlQuraFormatter.format(utcNoon);
  const [month, dayOfMonth, year] = (text.match(/\d+/g) ?? []).map(Number);

  // An ICU build without this calendar silently formats a Gregorian date.
  if (!month || !dayOfMonth || !year || parseDayKey(day).year - year < MIN_YEAR_DIFFERENCE) {
    throw new Error(`Intl returned "${text}" for day ${day}; expected an Umm al-Qura date.`);
  }
  return { year, month, day: dayOfMonth };
}
