import { millisecondsInDay } from 'date-fns/constants';

import { getUtcMidnight, type CalendarDate, type DayKey } from './day';
import {
  estimateMonthIndex,
  getMonthIndex,
  getUmmAlQuraMonthStart,
  getYearAndMonth,
  type DayNumber,
  type MonthIndex,
} from './ummAlQura';

/**
 * Ascending by Hijri month. Each `offset` starts its `month`, and every month until the next
 * adjustment, that many days earlier. Months before the first adjustment have an offset of 0.
 */
export type Adjustments = readonly { year: number; month: number; offset: number }[];

type MonthStartLookup = (monthIndex: MonthIndex) => DayNumber;

const MIN_MONTH_LENGTH = 29;
const MAX_MONTH_LENGTH = 30;

const lookupsByAdjustments = new WeakMap<Adjustments, MonthStartLookup>();

function createMonthStartLookup(adjustments: Adjustments): MonthStartLookup {
  const newestFirst = adjustments
    .map((adjustment) => ({ monthIndex: getMonthIndex(adjustment), offset: adjustment.offset }))
    .reverse();
  const movedStarts = new Map<MonthIndex, DayNumber>();

  function getMonthStart(monthIndex: MonthIndex): DayNumber {
    const offset = newestFirst.find((change) => change.monthIndex <= monthIndex)?.offset ?? 0;
    return movedStarts.get(monthIndex) ?? getUmmAlQuraMonthStart(monthIndex) - offset;
  }

  // Going back from each change, a start moves just enough to give its month 29 or 30 days.
  for (const change of newestFirst) {
    for (let monthIndex = change.monthIndex - 1; monthIndex >= 0; monthIndex -= 1) {
      const nextStart = getMonthStart(monthIndex + 1);
      const length = nextStart - getMonthStart(monthIndex);
      const validLength = Math.min(Math.max(length, MIN_MONTH_LENGTH), MAX_MONTH_LENGTH);
      if (length === validLength) break;
      movedStarts.set(monthIndex, nextStart - validLength);
    }
  }
  return getMonthStart;
}

/** Converts `day` to the Umm al-Qura calendar, with its months moved by `adjustments`. */
export function convertToAdjustedHijri(day: DayKey, adjustments: Adjustments): CalendarDate {
  const getMonthStart =
    lookupsByAdjustments.get(adjustments) ?? createMonthStartLookup(adjustments);
  lookupsByAdjustments.set(adjustments, getMonthStart);

  const dayNumber = getUtcMidnight(day) / millisecondsInDay;
  let monthIndex = estimateMonthIndex(dayNumber);
  if (dayNumber < getMonthStart(monthIndex)) monthIndex -= 1;
  else if (dayNumber >= getMonthStart(monthIndex + 1)) monthIndex += 1;

  const { year, month } = getYearAndMonth(monthIndex);
  return { year, month, day: dayNumber - getMonthStart(monthIndex) + 1 };
}

export function createAllDatesAdjustment(offset: number): Adjustments[number] {
  return { year: 1, month: 1, offset };
}

/** Converts `day` to the Umm al-Qura calendar, with every month `hijriOffset` days earlier. */
export function convertToHijri(day: DayKey, hijriOffset: number): CalendarDate {
  return convertToAdjustedHijri(day, [createAllDatesAdjustment(hijriOffset)]);
}
