import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getRangeEndingOn,
  MIN_DAY,
  type DayKey,
  type DayRange,
} from './day';
import { MOOD_SCORES, type MoodScore, type Tag } from './records';

export const INSIGHT_PERIODS = ['week', 'month', 'quarter', 'year', 'allTime'] as const;
export type InsightPeriod = (typeof INSIGHT_PERIODS)[number];

const PERIOD_DAY_COUNTS = { week: 7, month: 30, quarter: 90, year: 365 };

/** A range with fewer logs shows no chart. */
export const MIN_CHART_LOG_COUNT = 3;

/** A tag with fewer logs in the range has no impact value. */
export const MIN_TAG_LOG_COUNT = 5;

/** The number of days that one trend point covers. */
const BUCKET_DAY_COUNTS = [1, 7, 30, 90] as const;
export type BucketDayCount = (typeof BUCKET_DAY_COUNTS)[number];

/** More points than this cannot be told apart at the width of a phone. */
const MAX_BUCKET_COUNT = 90;

export type ScoreCounts = Record<MoodScore, number>;

export interface ScoreTotal {
  logCount: number;
  scoreSum: number;
}

/** The trend's time axis: equal buckets, counted back from the last day of `range`. */
export interface TrendAxis {
  range: DayRange;
  bucketDayCount: BucketDayCount;
  bucketCount: number;
}

export interface TrendPoint {
  /** 0 is the oldest bucket of the axis. A bucket without logs has no point. */
  bucketIndex: number;
  /** The mean of the bucket's daily means. */
  meanScore: number;
}

export interface MoodSummary {
  axis: TrendAxis;
  /** Oldest first. */
  points: TrendPoint[];
  scoreCounts: ScoreCounts;
}

export type TagScoreTotal = Pick<Tag, 'id' | 'name' | 'emoji'> & ScoreTotal;

export interface TagImpact extends Pick<Tag, 'id' | 'name' | 'emoji'> {
  /** The mean score with the tag minus the mean score without it. */
  impact: number;
  taggedLogCount: number;
  untaggedLogCount: number;
}

export function isPremiumPeriod(period: InsightPeriod): boolean {
  return period === 'year' || period === 'allTime';
}

export function getPeriodRange(period: InsightPeriod, today: DayKey): DayRange {
  if (period === 'allTime') return { firstDay: MIN_DAY, lastDay: today };
  return getRangeEndingOn(today, PERIOD_DAY_COUNTS[period]);
}

/** Returns the days that the all-time trend spans: from the first log, and at least one week. */
export function getAllTimeRange(firstLogDay: DayKey | null, today: DayKey): DayRange {
  const week = getRangeEndingOn(today, DAYS_PER_WEEK);
  return firstLogDay !== null && firstLogDay < week.firstDay
    ? { firstDay: firstLogDay, lastDay: today }
    : week;
}

export function createTrendAxis(range: DayRange): TrendAxis {
  const dayCount = countDaysBetween(range.firstDay, range.lastDay) + 1;
  const bucketDayCount =
    BUCKET_DAY_COUNTS.find((size) => dayCount <= size * MAX_BUCKET_COUNT) ?? 90;
  return { range, bucketDayCount, bucketCount: Math.ceil(dayCount / bucketDayCount) };
}

/** The oldest bucket is cut at the first day of the axis. */
export function getBucketRange(axis: TrendAxis, bucketIndex: number): DayRange {
  const { range, bucketDayCount, bucketCount } = axis;
  const lastDay = addDays(range.lastDay, (bucketIndex + 1 - bucketCount) * bucketDayCount);
  const bucket = getRangeEndingOn(lastDay, bucketDayCount);
  return bucket.firstDay < range.firstDay ? { firstDay: range.firstDay, lastDay } : bucket;
}

export function sumScoreCounts(scoreCounts: ScoreCounts): ScoreTotal {
  return {
    logCount: MOOD_SCORES.reduce((sum, score) => sum + scoreCounts[score], 0),
    scoreSum: MOOD_SCORES.reduce((sum, score) => sum + scoreCounts[score] * score, 0),
  };
}

/** Rounds half up to 1 decimal place. Scaling before the division keeps exact halves exact. */
export function calculateMeanScore({ logCount, scoreSum }: ScoreTotal): number {
  return Math.round((scoreSum * 10) / logCount) / 10;
}

/** Sorts by absolute impact, largest first. A tag on every log has nothing to be compared with. */
export function calculateTagImpacts(tagTotals: TagScoreTotal[], total: ScoreTotal): TagImpact[] {
  return tagTotals
    .filter(({ logCount }) => logCount >= MIN_TAG_LOG_COUNT && logCount < total.logCount)
    .map(({ logCount, scoreSum, ...tag }) => {
      const untaggedLogCount = total.logCount - logCount;
      const impact = scoreSum / logCount - (total.scoreSum - scoreSum) / untaggedLogCount;
      return { ...tag, impact, taggedLogCount: logCount, untaggedLogCount };
    })
    .sort((first, second) => Math.abs(second.impact) - Math.abs(first.impact));
}
