import { useWindowDimensions, View } from 'react-native';

import { MonthGrid } from '@/components/calendar/MonthGrid';
import { Card } from '@/components/layout/Card';
import { ScreenScroll } from '@/components/layout/Screen';
import { ErrorState } from '@/components/status/EmptyState';
import { listCalendarDays } from '@/db/calendarDays';
import { getMonthRange } from '@/domain/calendar';
import type { DayKey } from '@/domain/day';
import { useToday } from '@/hooks/useClock';
import { useScreenQuery } from '@/hooks/useDatabaseQuery';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

import { CalendarLegend } from './CalendarLegend';
import { MonthHeader } from './MonthHeader';
import { MoodDayCell } from './MoodDayCell';
import { SelectedDay } from './SelectedDay';
import { useRecordsReveal } from './useRecordsReveal';

/** On a narrower screen, seven cells of 44 points fit only if the card extends into the gutter. */
const MIN_WIDTH_WITH_GUTTER = 375;

interface CalendarViewProps {
  /** The calendar shows the month of this day. */
  selectedDay: DayKey;
  /** Null stands for today. */
  onSelectDay: (day: DayKey | null) => void;
}

export function CalendarView({ selectedDay, onSelectDay }: CalendarViewProps) {
  const today = useToday();
  const { haptics } = useServices();
  const { width } = useWindowDimensions();
  const { primaryCalendar, adjustments } = useLocale();
  const { scrollProps, handleRecordsLayout, revealRecords } = useRecordsReveal();
  const month = getMonthRange(selectedDay, primaryCalendar, adjustments);
  const query = useScreenQuery(['calendarDays', month], (sql) => listCalendarDays(sql, month));

  function selectDay(day: DayKey) {
    haptics.play('selection');
    onSelectDay(day);
    revealRecords();
  }

  return (
    <ScreenScroll {...scrollProps}>
      <Card className={`gap-2 py-3 ${width < MIN_WIDTH_WITH_GUTTER ? '-mx-4 px-px' : 'px-2.5'}`}>
        <MonthHeader month={month} today={today} onPickDay={onSelectDay} />
        {query.isError ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <>
            <MonthGrid
              month={month}
              renderDay={(day) => (
                <MoodDayCell
                  day={day}
                  today={today}
                  activity={query.data?.find((calendarDay) => calendarDay.day === day)}
                  isSelected={day === selectedDay}
                  onPress={() => selectDay(day)}
                />
              )}
            />
            <CalendarLegend />
          </>
        )}
      </Card>
      {!query.isError && (
        <View className="gap-3" onLayout={handleRecordsLayout}>
          <SelectedDay day={selectedDay} today={today} />
        </View>
      )}
    </ScreenScroll>
  );
}
