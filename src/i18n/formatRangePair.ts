import type { DayRange } from '@/domain/day';

import type { Formatter } from './formatter';

/** No-break spaces inside each date make a long range wrap at its dash. */
function joinEnds(firstDate: string, lastDate: string): string {
  const dates = firstDate === lastDate ? [firstDate] : [firstDate, lastDate];
  return dates.map((date) => date.replaceAll(' ', '\u00a0')).join(' – ');
}

/** Returns `range` in the primary calendar, then in the other one. */
export function formatRangePair({ formatDatePair }: Formatter, range: DayRange): [string, string] {
  const firstDates = formatDatePair(range.firstDay);
  const lastDates = formatDatePair(range.lastDay);
  return [joinEnds(firstDates[0], lastDates[0]), joinEnds(firstDates[1], lastDates[1])];
}
