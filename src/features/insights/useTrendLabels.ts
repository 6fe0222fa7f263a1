import { useTranslation } from 'react-i18next';

import { getOtherCalendar, type Calendar } from '@/domain/calendar';
import { addDays, countDaysBetween, type DayRange } from '@/domain/day';
import {
  calculateMeanScore,
  getBucketRange,
  sumScoreCounts,
  type MoodSummary,
  type TrendPoint,
} from '@/domain/insights';
import { roundMoodScore } from '@/domain/records';
import { useSettings } from '@/hooks/useSettings';
import { useLocale } from '@/i18n/LocaleProvider';

/** The written and spoken text of the trend chart. */
export function useTrendLabels({ axis, points, scoreCounts }: MoodSummary) {
  const { t } = useTranslation();
  const { formatDate, formatDateParts, formatList, formatMonth, formatNumber } = useLocale();
  const { primaryCalendar } = useSettings();
  const average = formatNumber(calculateMeanScore(sumScoreCounts(scoreCounts)), 1);

  /** Writes a month or a year that both ends share only once. */
  function formatRange({ firstDay, lastDay }: DayRange, calendar: Calendar): string {
    const end = formatDate(lastDay, calendar);
    if (firstDay === lastDay) return end;
    const first = formatDateParts(firstDay, calendar);
    const last = formatDateParts(lastDay, calendar);
    const hasYear = first.year !== last.year;
    const isSameMonth = !hasYear && first.month === last.month;
    const start = isSameMonth ? first.dayOfMonth : formatDate(firstDay, calendar, { hasYear });
    return t('insights.trend.dateRange', { start, end });
  }

  /** Returns the point's dates in the primary calendar, then in the other one. */
  function formatPointDates({ bucketIndex }: TrendPoint): [string, string] {
    const range = getBucketRange(axis, bucketIndex);
    return [
      formatRange(range, primaryCalendar),
      formatRange(range, getOtherCalendar(primaryCalendar)),
    ];
  }

  function describePoint(point: TrendPoint): string {
    const mood = t(`common.moods.${roundMoodScore(point.meanScore)}`);
    return formatList([...formatPointDates(point), formatNumber(point.meanScore, 1), mood]);
  }

  function describeTrend(): string {
    const meanScores = points.map((point) => point.meanScore);
    return t('insights.trend.summary', {
      dates: formatRange(axis.range, primaryCalendar),
      average,
      lowest: formatNumber(Math.min(...meanScores), 1),
      highest: formatNumber(Math.max(...meanScores), 1),
    });
  }

  function formatAxisLabel(position: number): string {
    const { firstDay, lastDay } = axis.range;
    const day = addDays(firstDay, Math.round(countDaysBetween(firstDay, lastDay) * position));
    return axis.bucketDayCount === 1
      ? formatDate(day, primaryCalendar, { hasYear: false })
      : formatMonth(day, primaryCalendar);
  }

  return { average, formatPointDates, formatAxisLabel, describePoint, describeTrend };
}
