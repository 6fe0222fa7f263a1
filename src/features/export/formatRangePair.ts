import type { DayRange } from '@/domain/day';
import type { Formatter } from '@/i18n/formatter';

function joinEnds(firstText: string, lastText: string): string {
  return firstText === lastText ? firstText : `${firstText} – ${lastText}`;
}

/** Returns `range` in the primary calendar, then in the other one. */
export function formatRangePair({ formatDatePair }: Formatter, range: DayRange): [string, string] {
  const firstDates = formatDatePair(range.firstDay);
  const lastDates = formatDatePair(range.lastDay);
  return [joinEnds(firstDates[0], lastDates[0]), joinEnds(firstDates[1], lastDates[1])];
}
