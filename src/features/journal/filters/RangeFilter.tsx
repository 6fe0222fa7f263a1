import { Chip } from '@/components/controls/Chip';
import type { DayRange } from '@/domain/day';
import { useLocale } from '@/i18n/LocaleProvider';

/** The days that a link chose. Pressing the chip removes them. */
export function RangeFilter({ range, onRemove }: { range: DayRange; onRemove: () => void }) {
  const [label] = useLocale().formatRangePair(range);
  return <Chip role="checkbox" isSelected label={label} endIcon="close" onPress={onRemove} />;
}
