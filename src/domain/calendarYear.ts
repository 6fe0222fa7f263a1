import {
  addMonths,
  getCalendarDate,
  getMonthRange,
  MONTHS_PER_YEAR,
  type Calendar,
} from './calendar';
import type { DayKey, DayRange } from './day';
import type { Adjustments } from './hijri';

export interface CalendarYear extends DayRange {
  months: DayRange[];
}

/** Returns the `calendar` year that contains `day`. */
export function getCalendarYear(
  day: DayKey,
  calendar: Calendar,
  adjustments: Adjustments,
): CalendarYear {
  const month = getMonthRange(day, calendar, adjustments);
  const monthIndex = getCalendarDate(day, calendar, adjustments).month - 1;
  const getMonthAt = (index: number) => addMonths(month, index - monthIndex, calendar, adjustments);
  return {
    firstDay: getMonthAt(0).firstDay,
    lastDay: getMonthAt(MONTHS_PER_YEAR - 1).lastDay,
    months: Array.from({ length: MONTHS_PER_YEAR }, (_, index) => getMonthAt(index)),
  };
}
