import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoonIcon } from '@/components/artwork/Moon';
import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/text/AppText';
import { listDays, type DayKey, type DayRange } from '@/domain/day';
import type { MoodScore } from '@/domain/records';
import { useLocale } from '@/i18n/LocaleProvider';
import { getMoodColor } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { countMoodDays } from './countMoodDays';
import { describeMoodDays } from './describeMoodDays';

const LABEL_WIDTH = 70;
const LABEL_FONT_SCALE = 1.15;
const COLUMN_COUNTS = { hijri: 30, gregorian: 31 };

/** Evenly spaced, so each moon is above its day's column. */
const MOON_DAYS = [1, 5, 8, 12, 15, 19, 23, 26, 30];

/** A column of a Hijri year has the same phase in every month. */
export function MoonRow() {
  return (
    <View className="flex-row justify-between pt-0.5" style={{ marginStart: LABEL_WIDTH }}>
      {MOON_DAYS.map((dayOfMonth) => (
        <MoonIcon key={dayOfMonth} hijriDayOfMonth={dayOfMonth} size={13} />
      ))}
    </View>
  );
}

interface MonthRowProps {
  month: DayRange;
  today: DayKey;
  scoresByDay: Map<DayKey, MoodScore>;
  onPress: () => void;
}

export function MonthRow({ month, today, scoresByDay, onPress }: MonthRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { primaryCalendar, formatDateParts, formatMonth } = useLocale();
  const days = listDays(month);
  const counts = countMoodDays(days.map((day) => scoresByDay.get(day)));
  const isCurrent = days.includes(today);
  const isDisabled = month.firstDay > today && counts.dayCount === 0;

  function getBarStyle(day: DayKey | undefined) {
    if (day === undefined) return undefined;
    const score = scoresByDay.get(day);
    if (score) return { backgroundColor: getMoodColor(colors, score) };
    return { backgroundColor: colors.surfaceMuted, opacity: day > today ? 0.45 : 1 };
  }

  return (
    <Touchable
      aria-label={`${formatMonth(month.firstDay, primaryCalendar)}: ${describeMoodDays(counts, t)}`}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-11 flex-row items-center"
    >
      <AppText
        variant="caption"
        font={isCurrent ? 'sansSemibold' : 'sans'}
        color={isCurrent ? 'primary' : 'textSubtle'}
        numberOfLines={2}
        maxFontSizeMultiplier={LABEL_FONT_SCALE}
        className="pe-1"
        style={{ width: LABEL_WIDTH, fontSize: 12, lineHeight: 18 }}
      >
        {formatDateParts(month.firstDay, primaryCalendar).month}
      </AppText>
      <View className="h-8 flex-1 flex-row gap-[1.5px]">
        {Array.from({ length: COLUMN_COUNTS[primaryCalendar] }, (_, index) => (
          <View key={index} style={[{ flex: 1, borderRadius: 4 }, getBarStyle(days[index])]} />
        ))}
      </View>
    </Touchable>
  );
}
