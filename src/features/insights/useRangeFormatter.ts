import { useTranslation } from 'react-i18next';

import { getOtherCalendar, type Calendar } from '@/domain/calendar';
import type { DayRange } from '@/domain/day';
import { useLocale } from '@/i18n/LocaleProvider';

/** Returns a function that writes a range in the primary calendar, then in the other one. */
export function useRangeFormatter() {
  const { t } = useTranslation();
  const { formatDate, formatDateParts, primaryCalendar } = useLocale();

  /** Writes a month or a year that both ends share only once. */
  function formatRange({ firstDay, lastDay }: DayRange, calendar: Calendar): string {
    const end = formatDate(lastDay, calendar);
    if (firstDay === lastDay) return end;
    const first = formatDateParts(firstDay, calendar);
    const last = formatDateParts(lastDay, calendar);
    const hasYear = first.year !== last.year;
    const isSameMonth = !hasYear && first.month === last.month;
    const start = isSameMonth ? first.dayOfMonth : formatDate(firstDay, calendar, { hasYear });
    return t('insights.dateRange', { start, end });
  }

  return (range: DayRange): [string, string] => [
    formatRange(range, primaryCalendar),
    formatRange(range, getOtherCalendar(primaryCalendar)),
  ];
}
