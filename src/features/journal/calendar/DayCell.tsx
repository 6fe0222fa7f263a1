import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/text/AppText';
import type { CalendarDay } from '@/db/calendarDays';
import { getOtherCalendar } from '@/domain/calendar';
import type { DayKey } from '@/domain/day';
import { roundMoodScore } from '@/domain/records';
import { useSettings } from '@/hooks/useSettings';
import { useLocale } from '@/i18n/LocaleProvider';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

interface DayCellProps {
  day: DayKey;
  today: DayKey;
  /** Undefined on a day without records. */
  activity: CalendarDay | undefined;
  isSelected: boolean;
  onPress: () => void;
}

interface CellStyle {
  fill: ColorName;
  textColor: ColorName;
  /** What the fill means, for screen readers. */
  description?: string;
}

function useCellStyle({ day, today, activity }: DayCellProps): CellStyle {
  const { t } = useTranslation();
  if (!activity)
    return { fill: day > today ? 'background' : 'surfaceMuted', textColor: 'textSubtle' };
  if (activity.meanScore === null) {
    return { fill: 'primarySoft', textColor: 'primary', description: t('journal.hasRecords') };
  }
  const score = roundMoodScore(activity.meanScore);
  return { fill: `mood${score}`, textColor: 'onMood', description: t(`common.moods.${score}`) };
}

/** A day's number in both calendars, on the colour of its mean mood. */
export function DayCell(props: DayCellProps) {
  const { day, today, activity, isSelected, onPress } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { primaryCalendar } = useSettings();
  const { formatDateParts, formatDatePair, formatList } = useLocale();
  const { fill, textColor, description } = useCellStyle(props);

  // A flight to the west or a wrong clock leaves records on days after today.
  const isDisabled = day > today && !activity;
  const labelParts = [
    ...(day === today ? [t('journal.today')] : []),
    ...formatDatePair(day, { hasWeekday: true }),
    ...(description ? [description] : []),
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
    </Touchable>
  );
}
