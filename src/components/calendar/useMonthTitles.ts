import { getOtherCalendar } from '@/domain/calendar';
import type { DayRange } from '@/domain/day';
import { useLocale } from '@/i18n/LocaleProvider';

/** Names the first month of a range, and the months of the other calendar that the range spans. */
export function useMonthTitles({ firstDay, lastDay }: DayRange) {
  const { primaryCalendar, formatMonth, formatDateParts } = useLocale();
  const otherCalendar = getOtherCalendar(primaryCalendar);
  const start = formatDateParts(firstDay, otherCalendar);
  const end = formatDateParts(lastDay, otherCalendar);
  const isOneYear = start.year === end.year;
  const startTitle = isOneYear ? start.month : formatMonth(firstDay, otherCalendar);
  const endTitle = formatMonth(lastDay, otherCalendar);
  return {
    title: formatMonth(firstDay, primaryCalendar),
    subtitle: isOneYear && start.month === end.month ? endTitle : `${startTitle} – ${endTitle}`,
  };
}
