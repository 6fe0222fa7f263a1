import { View } from 'react-native';

import type { DayKey } from '@/domain/day';

import { DatePair } from '../text/DatePair';

/** The top of a day's card: both dates. The year replaces the weekday. */
export function DayHeading({ day, hasYear = false }: { day: DayKey; hasYear?: boolean }) {
  return (
    <View accessible role="heading" className="flex-row items-center gap-2 pt-3.5">
      <DatePair day={day} hasYear={hasYear} hasWeekday={!hasYear} />
    </View>
  );
}
