import { useState } from 'react';

import { getCalendarYear } from '@/domain/calendarYear';
import { getAdjacentDay, MAX_DAY, MIN_DAY, type DayKey, type DayRange } from '@/domain/day';
import { useLocale } from '@/i18n/LocaleProvider';

export type PickerYear = ReturnType<typeof usePickerYear>;

/** The year that a month picker shows. `choices` are all earlier days, all later days, then its months. */
export function usePickerYear({ firstDay }: DayRange, today: DayKey) {
  const { primaryCalendar, adjustments } = useLocale();
  // A wrong clock can leave records centuries ahead, so the picker starts no later than today.
  const [yearDay, setYearDay] = useState(firstDay < today ? firstDay : today);
  const year = getCalendarYear(yearDay, primaryCalendar, adjustments);
  const choices: DayRange[] = [
    { firstDay: MIN_DAY, lastDay: getAdjacentDay(year, -1) },
    { firstDay: getAdjacentDay(year, 1), lastDay: MAX_DAY },
    ...year.months,
  ];
  const stepYear = (stepCount: -1 | 1) => setYearDay(getAdjacentDay(year, stepCount));
  return { year, choices, stepYear };
}
