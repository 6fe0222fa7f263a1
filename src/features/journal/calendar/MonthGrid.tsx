import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import type { CalendarDay } from '@/db/calendarDays';
import { listMonthWeeks } from '@/domain/calendar';
import { DAYS_PER_WEEK, type DayKey, type DayRange } from '@/domain/day';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

import { DayCell } from './DayCell';

/** Hidden from screen readers, because the label of each cell names its weekday. */
function WeekdayNames({ firstWeekdayIndex }: { firstWeekdayIndex: number }) {
  const { formatWeekday } = useLocale();
  return (
    <View aria-hidden className="flex-row pb-1">
      {Array.from({ length: DAYS_PER_WEEK }, (_, columnIndex) => (
        <AppText
          key={columnIndex}
          variant="caption"
          color="textSubtle"
          align="center"
          className="flex-1"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
        >
          {formatWeekday((firstWeekdayIndex + columnIndex) % DAYS_PER_WEEK, 'short')}
        </AppText>
      ))}
    </View>
  );
}

interface MonthGridProps {
  month: DayRange;
  calendarDays: CalendarDay[];
  today: DayKey;
  selectedDay: DayKey;
  onSelectDay: (day: DayKey) => void;
}

export function MonthGrid({
  month,
  calendarDays,
  today,
  selectedDay,
  onSelectDay,
}: MonthGridProps) {
  const firstWeekdayIndex = useServices().deviceLocale.getFirstWeekdayIndex();
  return (
    <View role="radiogroup">
      <WeekdayNames firstWeekdayIndex={firstWeekdayIndex} />
      {listMonthWeeks(month, firstWeekdayIndex).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((day, columnIndex) => (
            <View key={columnIndex} className="flex-1">
              {day !== null && (
                <DayCell
                  day={day}
                  today={today}
                  activity={calendarDays.find((calendarDay) => calendarDay.day === day)}
                  isSelected={day === selectedDay}
                  onPress={() => onSelectDay(day)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
