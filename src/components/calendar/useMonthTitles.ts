import { getOtherCalendar } from '@/domain/calendar';
import type { DayRange } from '@/domain/day';
import { useLocale } from '@/i18n/LocaleProvider';

/** Names a month of the primary calendar, and the months of the other calendar that it overlaps. */
export function useMonthTitles({ firstDay, lastDay }: DayRange) {
  const { primaryCalendar, formatMonth, formatDateParts } = useLocale();
  const otherCalendar = getOtherCalendar(primaryCalendar);
  const start = formatDateParts(firstDay, otherCalendar);
  const end = formatDateParts(lastDay, otherCalendar);
  const startTitle = start.year === end.year ? start.month : formatMonth(firstDay, otherCalendar);
  const endTitle = formatMonth(lastDay, otherCalendar);
  return {
    title: formatMonth(firstDay, primaryCalendar),
    subtitle: start.month === end.month ? endTitle : `${startTitle} – ${endTitle}`,
  };
}
