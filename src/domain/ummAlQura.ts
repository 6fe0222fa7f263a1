import { millisecondsInDay } from 'date-fns/constants';

/** Counts Hijri months from Muharram of year 1, which is 0. */
export type MonthIndex = number;

/** Counts days from 1970-01-01, which is 0. */
export type DayNumber = number;

export const MONTHS_PER_YEAR = 12;
export const MEAN_DAYS_PER_HIJRI_MONTH = 29.530588;

/** The mean start of month 0. Every real month starts within a few days of its mean. */
const HIJRI_EPOCH: DayNumber = -492148;

// Hermes on Android rejects the `calendar` option, so the calendar is named in the locale.
const ummAlQuraFormatter = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', {
  timeZone: 'UTC',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
});

/** Each `Intl` call is a native call on a phone, so a month is looked up once. */
const monthStarts = new Map<MonthIndex, DayNumber>();

export function getMonthIndex({ year, month }: { year: number; month: number }): MonthIndex {
  return (year - 1) * MONTHS_PER_YEAR + month - 1;
}

export function getYearAndMonth(monthIndex: MonthIndex): { year: number; month: number } {
  return {
    year: Math.floor(monthIndex / MONTHS_PER_YEAR) + 1,
    month: (monthIndex % MONTHS_PER_YEAR) + 1,
  };
}

/** Returns the month that contains `dayNumber`, or one of its two neighbours. */
export function estimateMonthIndex(dayNumber: DayNumber): MonthIndex {
  return Math.floor((dayNumber - HIJRI_EPOCH) / MEAN_DAYS_PER_HIJRI_MONTH);
}

function readMonthStart(monthIndex: MonthIndex): DayNumber {
  const middleDay = HIJRI_EPOCH + Math.round((monthIndex + 0.5) * MEAN_DAYS_PER_HIJRI_MONTH);
  const text = ummAlQuraFormatter.format((middleDay + 0.5) * millisecondsInDay);
  const [month, dayOfMonth, year] = (text.match(/\d+/g) ?? []).map(Number);

  // An ICU build without this calendar silently formats a Gregorian date.
  if (!month || !dayOfMonth || !year || getMonthIndex({ year, month }) !== monthIndex) {
    throw new Error(
      `Intl returned "${text}" for monthIndex ${monthIndex}; expected an Umm al-Qura date.`,
    );
  }
  return middleDay - dayOfMonth + 1;
}

export function getUmmAlQuraMonthStart(monthIndex: MonthIndex): DayNumber {
  const monthStart = monthStarts.get(monthIndex) ?? readMonthStart(monthIndex);
  monthStarts.set(monthIndex, monthStart);
  return monthStart;
}
