import { View } from 'react-native';

import type { DayKey } from '@/domain/day';
import { useLocale } from '@/i18n/LocaleProvider';

import { MoonIcon } from '../artwork/Moon';
import { DatePair } from '../text/DatePair';

/** The top of a day's card: the moon's phase and both dates. The year replaces the weekday. */
export function DayHeading({ day, hasYear = false }: { day: DayKey; hasYear?: boolean }) {
  const { getHijriDate } = useLocale();
  return (
    <View accessible role="heading" className="flex-row items-center gap-2 pt-3.5">
      <MoonIcon hijriDayOfMonth={getHijriDate(day).day} size={14} />
      <DatePair day={day} hasYear={hasYear} hasWeekday={!hasYear} />
    </View>
  );
}
