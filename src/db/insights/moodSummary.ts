import type { DayKey, DayRange } from '@/domain/day';
import {
  buildDayTrend,
  buildHourTrend,
  calculateMeanChange,
  createDayAxis,
  getPeriodRange,
  getPreviousRange,
  MIN_CHART_LOG_COUNT,
  sumScoreCounts,
  type BucketMean,
  type PeriodSelection,
  type ScoreCounts,
  type Trend,
} from '@/domain/insights';
import type { TimeOfDay } from '@/domain/moment';
import type { SqlExecutor } from '@/services/databaseFile';

import { buildDailyTotalQuery, buildLogQuery, type LogScope } from './logScope';
import { countScores, sumScores } from './scoreTotals';

export interface SummaryRequest {
  selection: PeriodSelection;
  today: DayKey;
  tagId?: string;
}

export interface MoodSummary {
  /** The days whose records the figures come from. Undefined for all time. */
  range: DayRange | undefined;
  scoreCounts: ScoreCounts;
  /** From the previous period. Null when there is none, or it has too few logs. */
  meanChange: number | null;
  trend: Trend;
}

export async function findFirstLogDay(sql: SqlExecutor): Promise<DayKey | null> {
  const [row] = await sql.query<{ day: DayKey | null }>(
    'SELECT min(day) AS day FROM mood_logs WHERE deleted_at IS NULL',
  );
  return row?.day ?? null;
}

/** Null unless exactly one day of `scope` has logs. */
async function findOnlyDay(sql: SqlExecutor, scope: LogScope): Promise<DayKey | null> {
  const { statement, parameters } = buildDailyTotalQuery(scope);
  const [first, second] = await sql.query<{ day: DayKey }>(`${statement} LIMIT 2`, parameters);
  return first && !second ? first.day : null;
}

async function readHourTrend(sql: SqlExecutor, scope: LogScope, day: DayKey): Promise<Trend> {
  const { statement, parameters } = buildLogQuery(scope);
  const logs = await sql.query<{ time: TimeOfDay; score: number }>(
    `SELECT strftime('%H:%M', local_seconds, 'unixepoch') AS time, score
     FROM (${statement}) ORDER BY local_seconds, log_row_id`,
    parameters,
  );
  return buildHourTrend(day, logs);
}

async function readDayTrend(sql: SqlExecutor, scope: LogScope): Promise<Trend> {
  const axis = createDayAxis(scope.range, (await findFirstLogDay(sql)) ?? scope.range.firstDay);
  const { statement, parameters } = buildDailyTotalQuery(scope);
  const buckets = await sql.query<BucketMean>(
    `SELECT ? - CAST((julianday(?) - julianday(day)) / ? AS INTEGER) AS bucketIndex,
       avg(CAST(score_sum AS REAL) / mood_log_count) AS meanScore
     FROM (${statement}) GROUP BY bucketIndex ORDER BY bucketIndex`,
    [axis.bucketCount - 1, axis.range.lastDay, axis.bucketDayCount, ...parameters],
  );
  return buildDayTrend(axis, buckets);
}

/** Null when the period has fewer than `MIN_CHART_LOG_COUNT` logs. */
export async function readMoodSummary(
  sql: SqlExecutor,
  { selection, today, tagId }: SummaryRequest,
): Promise<MoodSummary | null> {
  const scope = { range: getPeriodRange(selection, today), tagId };
  const scoreCounts = await countScores(sql, scope);
  const total = sumScoreCounts(scoreCounts);
  if (total.logCount < MIN_CHART_LOG_COUNT) return null;

  const previousRange = getPreviousRange(selection, today);
  const previousTotal = previousRange && (await sumScores(sql, { range: previousRange, tagId }));
  const onlyDay = await findOnlyDay(sql, scope);
  return {
    range: selection.period === 'allTime' ? undefined : scope.range,
    scoreCounts,
    meanChange: previousTotal && calculateMeanChange(total, previousTotal),
    trend: await (onlyDay ? readHourTrend(sql, scope, onlyDay) : readDayTrend(sql, scope)),
  };
}
