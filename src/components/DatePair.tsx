import { View } from 'react-native';

import type { DayKey } from '@/domain/day';
import type { DateFormat } from '@/i18n/formatter';
import { useLocale } from '@/i18n/LocaleProvider';

import { AppText } from './AppText';

/** Separates inline text. A middle dot would read as the Arabic-Indic zero. */
export function InlineDivider() {
  return <View className="h-3 w-px bg-textSubtle opacity-40" />;
}

/** A day in both calendars, primary first. */
export function DatePair({ day, ...format }: { day: DayKey } & DateFormat) {
  const [primaryDate, secondaryDate] = useLocale().formatDatePair(day, format);
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-2">
      <AppText variant="caption" font="sansSemibold" color="primary">
        {primaryDate}
      </AppText>
      <InlineDivider />
      <AppText variant="caption" color="textSubtle">
        {secondaryDate}
      </AppText>
    </View>
  );
}
