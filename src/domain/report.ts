import { addDays, countDaysBetween, DAYS_PER_WEEK, type DayKey, type DayRange } from './day';
import { calculateMeanScore, type ScoreCounts, type ScoreTotal } from './insights';
import type { MoodScore, Tag } from './records';

export interface ReportScope {
  range: DayRange;
  hasTags: boolean;
  hasNotes: boolean;
}

interface ScoreSpread {
  lowestScore: number;
  highestScore: number;
}

export interface LoggedDay extends ScoreTotal, ScoreSpread {
  /** 0 is the first day of the range. */
  dayIndex: number;
}

export interface TagCount extends Pick<Tag, 'name' | 'kind' | 'starterKey'> {
  logCount: number;
}

export interface MoodNote {
  day: DayKey;
  score: MoodScore;
  text: string;
}

export interface ReportData {
  range: DayRange;
  /** Oldest first. */
  loggedDays: LoggedDay[];
  scoreCounts: ScoreCounts;
  /** Most frequent first. Null when the scope has no tags. */
  tagCounts: TagCount[] | null;
  /** Null when the scope has no notes. */
  notes: { newestFirst: MoodNote[]; totalCount: number } | null;
}

export interface ScoreSummary extends ScoreSpread {
  loggedDayCount: number;
  logCount: number;
  /** Of the logs, not of the daily means. */
  meanScore: number;
}

export interface Period {
  firstDay: DayKey;
  firstDayIndex: number;
  dayCount: number;
}

export interface SummarizedPeriod extends Period {
  /** Null when the period has no log. */
  summary: ScoreSummary | null;
}

export function countRangeDays({ firstDay, lastDay }: DayRange): number {
  return countDaysBetween(firstDay, lastDay) + 1;
}

/** Returns 1, or the fewest whole weeks in days, that divide `range` into at most `maxPeriodCount`. */
export function getPeriodDayCount(range: DayRange, maxPeriodCount: number): number {
  const dayCount = countRangeDays(range);
  if (dayCount <= maxPeriodCount) return 1;
  return Math.ceil(dayCount / maxPeriodCount / DAYS_PER_WEEK) * DAYS_PER_WEEK;
}

/** Periods start on the first day of `range`, so only the last one can be shorter. */
export function splitRange(range: DayRange, periodDayCount: number): Period[] {
  const dayCount = countRangeDays(range);
  return Array.from({ length: Math.ceil(dayCount / periodDayCount) }, (_, index) => {
    const firstDayIndex = index * periodDayCount;
    return {
      firstDay: addDays(range.firstDay, firstDayIndex),
      firstDayIndex,
      dayCount: Math.min(periodDayCount, dayCount - firstDayIndex),
    };
  });
}

export function summarizeDays(days: LoggedDay[]): ScoreSummary | null {
  if (days.length === 0) return null;
  const logCount = days.reduce((sum, day) => sum + day.logCount, 0);
  const scoreSum = days.reduce((sum, day) => sum + day.scoreSum, 0);
  return {
    loggedDayCount: days.length,
    logCount,
    meanScore: calculateMeanScore({ logCount, scoreSum }),
    lowestScore: days.reduce((lowest, day) => Math.min(lowest, day.lowestScore), Infinity),
    highestScore: days.reduce((highest, day) => Math.max(highest, day.highestScore), 0),
  };
}

export function summarizePeriods(
  { range, loggedDays }: Pick<ReportData, 'range' | 'loggedDays'>,
  periodDayCount: number,
): SummarizedPeriod[] {
  const periods = splitRange(range, periodDayCount);
  const daysByPeriod = periods.map((): LoggedDay[] => []);
  for (const day of loggedDays) daysByPeriod[Math.floor(day.dayIndex / periodDayCount)]?.push(day);
  return periods.map((period, index) => ({
    ...period,
    summary: summarizeDays(daysByPeriod[index] ?? []),
  }));
}
