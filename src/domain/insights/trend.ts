import { minutesInHour } from 'date-fns/constants';

import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getRangeEndingOn,
  type DayKey,
  type DayRange,
} from '../day';
import { parseTimeOfDay, type TimeOfDay } from '../moment';
import { roundToTenths } from '../records';

/** The number of days that one trend point covers. */
const BUCKET_DAY_COUNTS = [1, 7, 30, 90] as const;
export type BucketDayCount = (typeof BUCKET_DAY_COUNTS)[number];

/** More points than this cannot be told apart at the width of a phone. */
const MAX_BUCKET_COUNT = 90;

/** The line breaks where more consecutive buckets than this have no log. */
const MAX_BRIDGED_BUCKET_COUNT = 3;

/** The standard deviation of the smoothing kernel, as a fraction of the axis. */
const SMOOTHING_WIDTH = 1 / 20;

/** The axis of a single day starts and ends on a multiple of this many hours. */
const HOUR_AXIS_STEP = 6;

/** Keeps logs of the same minutes apart, as a fraction of the axis. */
const MIN_LOG_SPACING = 0.06;

/** Equal buckets, counted back from the last day of `range`. */
export interface DayAxis {
  range: DayRange;
  bucketDayCount: BucketDayCount;
  bucketCount: number;
}

export interface HourAxis {
  /** One day. */
  range: DayRange;
  firstHour: number;
  lastHour: number;
}

export interface BucketMean {
  /** 0 is the oldest bucket of the axis. */
  bucketIndex: number;
  /** The mean of the bucket's daily means, unrounded. */
  meanScore: number;
}

export interface TrendPoint {
  /** 0 is the oldest end of the axis and 1 the newest. */
  position: number;
  /** Rounded to 1 decimal place. */
  meanScore: number;
  /** The height of the line at this point. */
  lineScore: number;
  /** The line does not join this point to the previous one. */
  startsRun: boolean;
  range: DayRange;
  /** Only on an `HourAxis`, where a point is one log. */
  time?: TimeOfDay;
}

export interface Trend {
  axis: DayAxis | HourAxis;
  isSmoothed: boolean;
  /** Oldest first. */
  points: TrendPoint[];
}

/** Leaves out the days of `range` before the journal's first log, but spans at least one week. */
export function createDayAxis(range: DayRange, firstLogDay: DayKey): DayAxis {
  const { lastDay } = range;
  const firstDay = firstLogDay > range.firstDay ? firstLogDay : range.firstDay;
  const dayCount = Math.max(DAYS_PER_WEEK, countDaysBetween(firstDay, lastDay) + 1);
  const bucketDayCount =
    BUCKET_DAY_COUNTS.find((size) => dayCount <= size * MAX_BUCKET_COUNT) ?? 90;
  return {
    range: getRangeEndingOn(lastDay, dayCount),
    bucketDayCount,
    bucketCount: Math.ceil(dayCount / bucketDayCount),
  };
}

/** The oldest bucket is cut at the first day of the axis. */
export function getBucketRange(axis: DayAxis, bucketIndex: number): DayRange {
  const { range, bucketDayCount, bucketCount } = axis;
  const lastDay = addDays(range.lastDay, (bucketIndex + 1 - bucketCount) * bucketDayCount);
  const bucket = getRangeEndingOn(lastDay, bucketDayCount);
  return bucket.firstDay < range.firstDay ? { firstDay: range.firstDay, lastDay } : bucket;
}

function splitAtLongGaps(buckets: BucketMean[]): BucketMean[][] {
  const runs: BucketMean[][] = [];
  let previousIndex = -Infinity;
  for (const bucket of buckets) {
    if (bucket.bucketIndex - previousIndex - 1 > MAX_BRIDGED_BUCKET_COUNT) runs.push([]);
    runs.at(-1)?.push(bucket);
    previousIndex = bucket.bucketIndex;
  }
  return runs;
}

/** The mean of `run`, weighted by a Gaussian kernel of `width` buckets around `centerIndex`. */
function smoothScore(run: BucketMean[], centerIndex: number, width: number): number {
  let weightSum = 0;
  let weightedScoreSum = 0;
  for (const { bucketIndex, meanScore } of run) {
    const weight = Math.exp(-(((bucketIndex - centerIndex) / width) ** 2) / 2);
    weightSum += weight;
    weightedScoreSum += weight * meanScore;
  }
  return weightedScoreSum / weightSum;
}

/** `buckets` are those that have logs, oldest first. */
export function buildDayTrend(axis: DayAxis, buckets: BucketMean[]): Trend {
  const isSmoothed = axis.bucketCount > DAYS_PER_WEEK;
  const width = Math.max(1, axis.bucketCount * SMOOTHING_WIDTH);
  const points = splitAtLongGaps(buckets).flatMap((run) =>
    run.map(({ bucketIndex, meanScore }, index) => ({
      position: bucketIndex / (axis.bucketCount - 1),
      meanScore: roundToTenths(meanScore),
      lineScore: isSmoothed ? smoothScore(run, bucketIndex, width) : roundToTenths(meanScore),
      startsRun: index === 0,
      range: getBucketRange(axis, bucketIndex),
    })),
  );
  return { axis, isSmoothed, points };
}

function convertToHours(time: TimeOfDay): number {
  const { hour, minute } = parseTimeOfDay(time);
  return hour + minute / minutesInHour;
}

/** Moves ascending `positions` apart where they are too close, keeping them between 0 and 1. */
function spreadPositions(positions: number[]): number[] {
  const spacing = Math.min(MIN_LOG_SPACING, 1 / (2 * positions.length));
  let previous = -Infinity;
  return positions.map((position, index) => {
    const maxPosition = 1 - (positions.length - 1 - index) * spacing;
    previous = Math.min(Math.max(position, previous + spacing), maxPosition);
    return previous;
  });
}

/** `logs` are those of `day`, ascending by local time. */
export function buildHourTrend(day: DayKey, logs: { time: TimeOfDay; score: number }[]): Trend {
  const hours = logs.map(({ time }) => convertToHours(time));
  const steps = hours.map((hour) => Math.floor(hour / HOUR_AXIS_STEP));
  const firstHour = Math.min(...steps) * HOUR_AXIS_STEP;
  const lastHour = (Math.max(...steps) + 1) * HOUR_AXIS_STEP;
  const range = { firstDay: day, lastDay: day };
  const positions = spreadPositions(
    hours.map((hour) => (hour - firstHour) / (lastHour - firstHour)),
  );
  const points = logs.map(({ time, score }, index) => ({
    position: positions[index] ?? 0,
    meanScore: score,
    lineScore: score,
    startsRun: index === 0,
    range,
    time,
  }));
  return { axis: { range, firstHour, lastHour }, isSmoothed: false, points };
}
