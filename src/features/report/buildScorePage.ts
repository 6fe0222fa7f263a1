import { DAYS_PER_WEEK } from '@/domain/day';
import { MOOD_SCORES, roundMoodScore, type MoodScore } from '@/domain/records';
import {
  countRangeDays,
  getPeriodDayCount,
  summarizePeriods,
  type ReportData,
  type ScoreSummary,
  type SummarizedPeriod,
} from '@/domain/report';
import type { Locale } from '@/i18n/createLocale';

import { buildBars, NO_VALUE } from './buildBars';
import type { TrendSeries } from './trendGeometry';

const MAX_TABLE_ROW_COUNT = 14;

/** More points than this run together at the width of a page. */
const MAX_TREND_POINT_COUNT = 100;

const SCORES_DESCENDING = [...MOOD_SCORES].reverse();

export type ScorePage = ReturnType<typeof buildScorePage>;

export function formatScore({ t, formatNumber }: Locale, score: MoodScore): string {
  return `${formatNumber(score)} ${t(`common.moods.${score}`)}`;
}

function formatPeriod({ t }: Locale, periodDayCount: number): string {
  return t('report.periodWeeks', { count: periodDayCount / DAYS_PER_WEEK });
}

function buildFigures({ t, formatNumber }: Locale, data: ReportData, summary: ScoreSummary) {
  const { meanScore, logCount, loggedDayCount, lowestScore, highestScore } = summary;
  const mood = t(`common.moods.${roundMoodScore(meanScore)}`);
  return [
    {
      label: t('report.figures.mean'),
      value: formatNumber(meanScore, 1),
      detail: t('report.figures.meanDetail', { mood }),
    },
    {
      label: t('report.figures.logs'),
      value: formatNumber(logCount),
      detail: t('report.figures.logsDetail', { lowest: lowestScore, highest: highestScore }),
    },
    {
      label: t('report.figures.days'),
      value: formatNumber(loggedDayCount),
      detail: t('report.figures.daysDetail', { dayCount: countRangeDays(data.range) }),
    },
  ];
}

function buildTrend(locale: Locale, data: ReportData, summary: ScoreSummary) {
  const { t, formatNumber } = locale;
  const { range, loggedDays } = data;
  const periodDayCount = getPeriodDayCount(range, MAX_TREND_POINT_COUNT);
  const series: TrendSeries = {
    range,
    loggedDays,
    periods: summarizePeriods(data, periodDayCount),
  };
  return {
    title: t('report.trend.title'),
    description: t('report.trend.description', {
      mean: formatNumber(summary.meanScore, 1),
      lowest: summary.lowestScore,
      highest: summary.highestScore,
    }),
    meanLegend:
      periodDayCount === 1
        ? t('report.trend.dailyMean')
        : t('report.trend.periodMean', { period: formatPeriod(locale, periodDayCount) }),
    spreadLegend: t('report.trend.spread'),
    scoreLabels: SCORES_DESCENDING.map((score) => formatScore(locale, score)),
    series,
  };
}

function formatPeriodCells({ t, formatNumber }: Locale, { dayCount, summary }: SummarizedPeriod) {
  if (!summary) return { days: NO_VALUE, logs: NO_VALUE, mean: NO_VALUE, spread: NO_VALUE };
  const distinctScores = [...new Set([summary.lowestScore, summary.highestScore])];
  return {
    days: t('common.countOfLimit', { value: summary.loggedDayCount, limit: dayCount }),
    logs: formatNumber(summary.logCount),
    mean: formatNumber(summary.meanScore, 1),
    spread: distinctScores.map((score) => formatNumber(score)).join('–'),
  };
}

function formatTableTitle(locale: Locale, periodDayCount: number): string {
  if (periodDayCount === 1) return locale.t('report.table.byDay');
  if (periodDayCount === DAYS_PER_WEEK) return locale.t('report.table.byWeek');
  return locale.t('report.table.byPeriod', { period: formatPeriod(locale, periodDayCount) });
}

function buildTable(locale: Locale, data: ReportData) {
  const { t, formatDatePair } = locale;
  const periodDayCount = getPeriodDayCount(data.range, MAX_TABLE_ROW_COUNT);
  const isDaily = periodDayCount === 1;
  const columns = [...(isDaily ? [] : (['days'] as const)), 'logs', 'mean', 'spread'] as const;
  return {
    title: formatTableTitle(locale, periodDayCount),
    dateHeading: t(isDaily ? 'report.table.day' : 'report.table.firstDay'),
    cellHeadings: columns.map((column) => t(`report.table.${column}`)),
    rows: summarizePeriods(data, periodDayCount).map((period) => {
      const cells = formatPeriodCells(locale, period);
      return {
        dates: formatDatePair(period.firstDay, { hasWeekday: isDaily }),
        cells: columns.map((column) => cells[column]),
      };
    }),
  };
}

/** The first page, which holds no text that the user wrote. */
export function buildScorePage(locale: Locale, data: ReportData, summary: ScoreSummary) {
  const scoreItems = SCORES_DESCENDING.map((score) => ({
    label: formatScore(locale, score),
    logCount: data.scoreCounts[score],
  }));
  return {
    figures: buildFigures(locale, data, summary),
    distribution: {
      title: locale.t('report.distribution'),
      bars: buildBars(locale, scoreItems, summary.logCount),
    },
    trend: buildTrend(locale, data, summary),
    table: buildTable(locale, data),
    method: locale.t('report.method'),
  };
}
