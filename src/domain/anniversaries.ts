import {
  addMonths,
  getCalendarDate,
  getMonthRange,
  MONTHS_PER_YEAR,
  type Calendar,
} from './calendar';
import { addDays, listDays, type DayKey } from './day';
import type { Adjustments } from './hijri';

export interface AnniversaryOptions {
  today: DayKey;
  calendar: Calendar;
  adjustments: Adjustments;
  /** No day before this one is listed. */
  earliestDay: DayKey;
}

/**
 * Lists the days of earlier `calendar` years that have the month and day of `today`, newest first.
 * The last day of a month also lists the days that this year lacks: 29 February and Hijri day 30.
 */
export function listAnniversaryDays(options: AnniversaryOptions): DayKey[] {
  const { today, calendar, adjustments, earliestDay } = options;
  const currentMonth = getMonthRange(today, calendar, adjustments);
  const dayIndex = getCalendarDate(today, calendar, adjustments).day - 1;

  const anniversaryDays: DayKey[] = [];
  let month = addMonths(currentMonth, -MONTHS_PER_YEAR, calendar, adjustments);
  while (month.lastDay >= earliestDay) {
    const firstDay = addDays(month.firstDay, dayIndex);
    if (firstDay <= month.lastDay) {
      const lastDay = today === currentMonth.lastDay ? month.lastDay : firstDay;
      anniversaryDays.push(...listDays({ firstDay, lastDay }).reverse());
    }
    month = addMonths(month, -MONTHS_PER_YEAR, calendar, adjustments);
  }
  return anniversaryDays.filter((day) => day >= earliestDay);
}
