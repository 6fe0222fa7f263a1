import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getOtherCalendar } from '@/domain/calendar';
import type { DayKey } from '@/domain/day';
import { findOccasionStartingOn } from '@/domain/occasions';
import { useLocale } from '@/i18n/LocaleProvider';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

import { OccasionMark } from './MonthOccasions';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';

export interface CellStyle {
  fill: ColorName;
  textColor: ColorName;
}

interface DayCellProps extends CellStyle {
  day: DayKey;
  today: DayKey;
  isSelected: boolean;
  isDisabled: boolean;
  /** What the fill means, for screen readers. */
  description?: string;
  /** Marks the cell with a `WritingMark`. */
  hasWriting?: boolean;
  onPress: () => void;
}

/** A short line, because a dot or a small icon beside Arabic-Indic digits reads as another digit. */
export function WritingMark({ color }: { color: ColorName }) {
  const { colors } = useTheme();
  return <View className="h-[2.5px] w-4 rounded-full" style={{ backgroundColor: colors[color] }} />;
}

/** A day's number in both calendars, with a crescent if an occasion starts on it. */
export function DayCell(props: DayCellProps) {
  const { day, today, fill, textColor, description, hasWriting, isSelected, isDisabled, onPress } =
    props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { primaryCalendar, formatDateParts, formatDatePair, formatList, getHijriDate } =
    useLocale();
  const occasion = findOccasionStartingOn(getHijriDate(day));

  const labelParts = [
    ...(day === today ? [t('journal.today')] : []),
    ...formatDatePair(day, { hasWeekday: true }),
    ...(occasion ? [t(`dates.occasionStarts.${occasion}`)] : []),
    ...(description ? [description] : []),
    ...(hasWriting ? [t('journal.hasWriting')] : []),
  ];
  const unselectedBorder = day === today ? 'border-dashed border-textSubtle' : 'border-transparent';
  const textProps = {
    color: textColor,
    align: 'center',
    maxFontSizeMultiplier: FIXED_CONTROL_FONT_SCALE,
  } as const;

  return (
    <Touchable
      role="radio"
      aria-label={formatList(labelParts)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={isDisabled && { opacity: 0.7 }}
      className={`rounded-[17px] border-2 p-px ${isSelected ? 'border-text' : unselectedBorder}`}
    >
      <View
        className="min-h-11 items-center justify-center rounded-[14px]"
        style={{ backgroundColor: colors[fill] }}
      >
        <AppText variant="label" font="sansSemibold" {...textProps}>
          {formatDateParts(day, primaryCalendar).dayOfMonth}
        </AppText>
        <AppText style={{ fontSize: 11, lineHeight: 15 }} {...textProps}>
          {formatDateParts(day, getOtherCalendar(primaryCalendar)).dayOfMonth}
        </AppText>
      </View>
      {hasWriting && (
        <View className="absolute inset-x-0 bottom-[3px] items-center">
          <WritingMark color={textColor} />
        </View>
      )}
      {occasion && (
        <View className="absolute -end-1 -top-1.5">
          <OccasionMark />
        </View>
      )}
    </Touchable>
  );
}
