import { View } from 'react-native';

import type { DayKey } from '@/domain/day';
import type { DateFormat } from '@/i18n/formatter';
import { useLocale } from '@/i18n/LocaleProvider';

import { AppText, type AppTextProps } from './AppText';

/** Separates inline text. A middle dot would read as the Arabic-Indic zero. */
export function InlineDivider() {
  return <View className="h-3 w-px bg-textSubtle opacity-40" />;
}

function DividedText(textProps: AppTextProps) {
  return (
    <View className="max-w-full flex-row items-center gap-2">
      <InlineDivider />
      <AppText variant="caption" className="shrink" {...textProps} />
    </View>
  );
}

/** A day in both calendars, primary first. */
export function DatePair({ day, ...format }: { day: DayKey } & DateFormat) {
  const [primaryDate, secondaryDate] = useLocale().formatDatePair(day, format);
  // Each date follows a divider. The negative margin clips the one that starts a line.
  return (
    <View className="shrink overflow-hidden">
      <View className="-ms-[9px] flex-row flex-wrap gap-x-2">
        <DividedText font="sansSemibold" color="primary">
          {primaryDate}
        </DividedText>
        <DividedText color="textSubtle">{secondaryDate}</DividedText>
      </View>
    </View>
  );
}
