import { useTranslation } from 'react-i18next';

import type { MoodSummary } from '@/db/insights';
import { addDays, countDaysBetween } from '@/domain/day';
import {
  calculateMeanScore,
  findPrevailingMood,
  sumScoreCounts,
  type TrendPoint,
} from '@/domain/insights';
import { roundMoodScore } from '@/domain/records';
import { useLocale } from '@/i18n/LocaleProvider';

const HOURS_PER_DAY = 24;

/** The written and spoken text of the trend chart. */
export function useTrendLabels({ trend, scoreCounts, meanChange }: MoodSummary) {
  const { t } = useTranslation();
  const {
    formatDate,
    formatList,
    formatMonth,
    formatNumber,
    formatRangePair,
    formatTime,
    primaryCalendar,
  } = useLocale();
  const { axis, points } = trend;
  const meanScore = calculateMeanScore(sumScoreCounts(scoreCounts));
  const average = formatNumber(meanScore, 1);
  const [dates] = formatRangePair(axis.range);

  function describeAverage(): string {
    if (meanChange === null) return t('insights.trend.average', { average });
    if (meanChange === 0) return t('insights.trend.changes.same', { average });
    const change = formatNumber(Math.abs(meanChange), 1);
    return t(`insights.trend.changes.${meanChange > 0 ? 'higher' : 'lower'}`, { average, change });
  }

  /** Says what a point is. Null for a day's mean, which needs no explanation. */
  function describeResolution(): string | null {
    if ('firstHour' in axis) return t('insights.trend.byHour', { date: dates });
    const { bucketDayCount } = axis;
    return bucketDayCount === 1 ? null : t(`insights.trend.resolutions.${bucketDayCount}`);
  }

  function formatPointCaptions({ range, time }: TrendPoint): [string, string] {
    return time ? [formatTime(time), dates] : formatRangePair(range);
  }

  function describePoint(point: TrendPoint): string {
    const mood = t(`common.moods.${roundMoodScore(point.meanScore)}`);
    return formatList([...formatPointCaptions(point), formatNumber(point.meanScore, 1), mood]);
  }

  function describeTrend(): string {
    const meanScores = points.map((point) => point.meanScore);
    return t('insights.trend.summary', {
      dates,
      average,
      lowest: formatNumber(Math.min(...meanScores), 1),
      highest: formatNumber(Math.max(...meanScores), 1),
    });
  }

  function formatAxisLabel(position: number): string {
    if ('firstHour' in axis) {
      const hour = (axis.firstHour + (axis.lastHour - axis.firstHour) * position) % HOURS_PER_DAY;
      return formatTime(`${String(hour).padStart(2, '0')}:00`);
    }
    const { firstDay, lastDay } = axis.range;
    const day = addDays(firstDay, Math.round(countDaysBetween(firstDay, lastDay) * position));
    return axis.bucketDayCount === 1
      ? formatDate(day, primaryCalendar, { hasYear: false })
      : formatMonth(day, primaryCalendar);
  }

  return {
    meanScore,
    sentence: t(`insights.trend.sentences.${findPrevailingMood(scoreCounts)}`),
    describeAverage,
    describeResolution,
    formatPointCaptions,
    formatAxisLabel,
    describePoint,
    describeTrend,
  };
}
