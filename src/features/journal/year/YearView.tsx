import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PeriodStepper } from '@/components/calendar/PeriodStepper';
import { useMonthTitles } from '@/components/calendar/useMonthTitles';
import { Card } from '@/components/layout/Card';
import { ScreenScroll } from '@/components/layout/Screen';
import { ErrorState } from '@/components/status/EmptyState';
import { AppText } from '@/components/text/AppText';
import { findAdjacentDays, listCalendarDays, type CalendarDay } from '@/db/calendarDays';
import { getCalendarYear } from '@/domain/calendarYear';
import { getAdjacentDay, type DayKey, type DayRange } from '@/domain/day';
import { roundMoodScore, type MoodScore } from '@/domain/records';
import { useToday } from '@/hooks/useClock';
import { useScreenQuery } from '@/hooks/useDatabaseQuery';
import { useLocale } from '@/i18n/LocaleProvider';

import { countMoodDays } from './countMoodDays';
import { describeMoodDays } from './describeMoodDays';
import { MoodLegend } from './MoodLegend';
import { MonthRow, MoonRow } from './YearRows';

function mapScoresByDay(calendarDays: CalendarDay[]): Map<DayKey, MoodScore> {
  const scoresByDay = new Map<DayKey, MoodScore>();
  for (const { day, meanScore } of calendarDays) {
    if (meanScore !== null) scoresByDay.set(day, roundMoodScore(meanScore));
  }
  return scoresByDay;
}

interface YearViewProps {
  /** Any day of the year to show. */
  day: DayKey;
  onShowDay: (day: DayKey) => void;
  onOpenMonth: (month: DayRange) => void;
}

/** A year of the primary calendar: one row a month, one bar a day in the colour of its mean mood. */
export function YearView({ day, onShowDay, onOpenMonth }: YearViewProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { primaryCalendar, adjustments, formatDateParts } = useLocale();
  const year = getCalendarYear(day, primaryCalendar, adjustments);
  const { subtitle } = useMonthTitles(year);
  const query = useScreenQuery(['yearDays', year.firstDay, year.lastDay], async (sql) => ({
    calendarDays: await listCalendarDays(sql, year),
    ...(await findAdjacentDays(sql, year)),
  }));
  const scoresByDay = mapScoresByDay(query.data?.calendarDays ?? []);
  const counts = countMoodDays([...scoresByDay.values()]);

  return (
    <ScreenScroll>
      <Card className="px-3 pb-3 pt-1">
        <PeriodStepper
          period="year"
          hasPrevious={Boolean(query.data?.previousDay)}
          hasNext={year.lastDay < today}
          onStep={(stepCount) => onShowDay(getAdjacentDay(year, stepCount))}
        >
          <AppText role="heading" variant="title" align="center">
            {formatDateParts(year.firstDay, primaryCalendar).year}
          </AppText>
          <AppText variant="caption" color="textSubtle" align="center" className="-mt-1.5">
            {subtitle}
          </AppText>
        </PeriodStepper>
        {query.isError ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <View aria-busy={query.isPending}>
            <AppText variant="label" color="textMuted" align="center" className="py-1.5">
              {query.isPending ? t('common.loading') : describeMoodDays(counts, t)}
            </AppText>
            {primaryCalendar === 'hijri' && <MoonRow />}
            {year.months.map((month) => (
              <MonthRow
                key={month.firstDay}
                month={month}
                today={today}
                scoresByDay={scoresByDay}
                onPress={() => onOpenMonth(month)}
              />
            ))}
            <MoodLegend dayCounts={counts.countsByScore} />
          </View>
        )}
      </Card>
    </ScreenScroll>
  );
}
