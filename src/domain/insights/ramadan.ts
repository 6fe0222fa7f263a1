import { addMonths, getCalendarDate, getMonthRange, MONTHS_PER_YEAR } from '../calendar';
import type { DayKey, DayRange } from '../day';
import type { Adjustments } from '../hijri';
import type { ScoreTotal } from './scoreTotals';

const RAMADAN_MONTH = 9;

export interface RamadanRanges {
  /** The latest Ramadan that has begun. */
  latest: DayRange;
  previous: DayRange;
  /** The Hijri year of `latest`. */
  year: DayRange;
}

export interface RamadanComparison {
  ranges: RamadanRanges;
  latest: ScoreTotal;
  previous: ScoreTotal;
  /** The other eleven months of `ranges.year`. */
  restOfYear: ScoreTotal;
}

/** No range goes past `today`. */
export function getRamadanRanges(today: DayKey, adjustments: Adjustments): RamadanRanges {
  const currentMonth = getMonthRange(today, 'hijri', adjustments);
  const { month } = getCalendarDate(today, 'hijri', adjustments);
  const monthsSinceRamadan = (month - RAMADAN_MONTH + MONTHS_PER_YEAR) % MONTHS_PER_YEAR;

  function getMonthFromRamadan(monthCount: number): DayRange {
    const range = addMonths(currentMonth, monthCount - monthsSinceRamadan, 'hijri', adjustments);
    return range.lastDay > today ? { ...range, lastDay: today } : range;
  }

  return {
    latest: getMonthFromRamadan(0),
    previous: getMonthFromRamadan(-MONTHS_PER_YEAR),
    year: {
      firstDay: getMonthFromRamadan(1 - RAMADAN_MONTH).firstDay,
      lastDay: getMonthFromRamadan(MONTHS_PER_YEAR - RAMADAN_MONTH).lastDay,
    },
  };
}
