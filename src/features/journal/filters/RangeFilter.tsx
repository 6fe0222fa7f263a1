import { Chip } from '@/components/controls/Chip';
import { countYearsBetween } from '@/domain/calendar';
import type { DayRange } from '@/domain/day';
import { useLocale } from '@/i18n/LocaleProvider';

/** The days that a link chose. Pressing the chip removes them. */
export function RangeFilter({ range, onRemove }: { range: DayRange; onRemove: () => void }) {
  const { primaryCalendar, adjustments, formatDate } = useLocale();
  const { firstDay, lastDay } = range;
  const hasYear = countYearsBetween(firstDay, lastDay, primaryCalendar, adjustments) > 0;
  const start = formatDate(firstDay, primaryCalendar, { hasYear });
  const end = formatDate(lastDay, primaryCalendar);
  return (
    <Chip
      role="checkbox"
      isSelected
      label={firstDay === lastDay ? end : `${start} – ${end}`}
      endIcon="close"
      onPress={onRemove}
    />
  );
}
