import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listMonthWeeks } from '@/domain/calendar';
import { DAYS_PER_WEEK, type DayKey, type DayRange } from '@/domain/day';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

import { MonthOccasions } from './MonthOccasions';
import { AppText } from '../text/AppText';

/** The largest scale at which «خميس» fits a column of 44 points. */
const WEEKDAY_FONT_SCALE = 1.15;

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
          maxFontSizeMultiplier={WEEKDAY_FONT_SCALE}
        >
          {formatWeekday((firstWeekdayIndex + columnIndex) % DAYS_PER_WEEK, 'short')}
        </AppText>
      ))}
    </View>
  );
}

interface MonthGridProps {
  month: DayRange;
  renderDay: (day: DayKey) => ReactNode;
}

export function MonthGrid({ month, renderDay }: MonthGridProps) {
  const firstWeekdayIndex = useServices().deviceLocale.getFirstWeekdayIndex();
  return (
    <View>
      <View role="radiogroup">
        <WeekdayNames firstWeekdayIndex={firstWeekdayIndex} />
        {listMonthWeeks(month, firstWeekdayIndex).map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {week.map((day, columnIndex) => (
              <View key={columnIndex} className="flex-1">
                {day !== null && renderDay(day)}
              </View>
            ))}
          </View>
        ))}
      </View>
      <MonthOccasions month={month} />
    </View>
  );
}
