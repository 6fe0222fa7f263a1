import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DayKey } from '@/domain/day';
import type { DateFormat } from '@/i18n/formatter';
import { useLocale } from '@/i18n/LocaleProvider';

import { AppText, type AppTextProps } from './AppText';

/** Separates inline text. A middle dot would read as the Arabic-Indic zero. */
export function InlineDivider() {
  return <View className="h-3 w-px bg-textSubtle opacity-40" />;
}

/** One item of a `DividedRow`. */
export function DividedText(textProps: AppTextProps) {
  return (
    <View className="max-w-full flex-row items-center gap-2">
      <InlineDivider />
      <AppText variant="caption" className="shrink" {...textProps} />
    </View>
  );
}

/** Each item follows a divider. The negative margin clips the one that starts a line. */
export function DividedRow({ children }: { children: ReactNode }) {
  return (
    <View className="shrink overflow-hidden">
      <View className="-ms-[9px] flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}

/** A day in both calendars, primary first. */
export function DatePair({ day, ...format }: { day: DayKey } & DateFormat) {
  const [primaryDate, secondaryDate] = useLocale().formatDatePair(day, format);
  return (
    <DividedRow>
      <DividedText font="sansSemibold" color="primary">
        {primaryDate}
      </DividedText>
      <DividedText color="textSubtle">{secondaryDate}</DividedText>
    </DividedRow>
  );
}
