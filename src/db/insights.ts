import type { DayKey, DayRange } from '@/domain/day';
import {
  calculateTagImpacts,
  createTrendAxis,
  getAllTimeRange,
  getPeriodRange,
  type InsightPeriod,
  type MoodSummary,
  type ScoreCounts,
  type ScoreTotal,
  type TagImpact,
  type TagScoreTotal,
  type TrendAxis,
  type TrendPoint,
} from '@/domain/insights';
import { MOOD_SCORES } from '@/domain/records';
import type { SqlExecutor } from '@/services/databaseFile';

/** With `score`, these are the columns of the covering index `mood_logs_by_day`. */
const IS_IN_RANGE = 'deleted_at IS NULL AND day BETWEEN ? AND ?';

async function findFirstLogDay(sql: SqlExecutor): Promise<DayKey | null> {
  const [row] = await sql.query<{ day: DayKey | null }>(
    'SELECT min(day) AS day FROM mood_logs WHERE deleted_at IS NULL',
  );
  return row?.day ?? null;
}

export async function countScores(
  sql: SqlExecutor,
  { range }: { range: DayRange },
): Promise<ScoreCounts> {
  // GROUP BY score would sort every log first.
  const columns = MOOD_SCORES.map(
    (score) => `count(*) FILTER (WHERE score = ${score}) AS "${score}"`,
  );
  const [scoreCounts] = await sql.query<ScoreCounts>(
    `SELECT ${columns.join(', ')} FROM mood_logs WHERE ${IS_IN_RANGE}`,
    [range.firstDay, range.lastDay],
  );
  if (!scoreCounts) throw new Error('The score count query returned no row; expected one.');
  return scoreCounts;
}

function listTrendPoints(sql: SqlExecutor, axis: TrendAxis): Promise<TrendPoint[]> {
  const { range, bucketDayCount, bucketCount } = axis;
  // Means are in tenths, so that rounding to 1 decimal place is exact.
  return sql.query<TrendPoint>(
    `SELECT ? - CAST((julianday(?) - julianday(day)) / ? AS INTEGER) AS bucketIndex,
       round(avg(round(10.0 * score_sum / mood_log_count))) / 10 AS meanScore
     FROM active_days WHERE mood_log_count > 0 AND day BETWEEN ? AND ?
     GROUP BY bucketIndex ORDER BY bucketIndex`,
    [bucketCount - 1, range.lastDay, bucketDayCount, range.firstDay, range.lastDay],
  );
}

/** Reads the trend and the distribution of the `period` that ends on `today`. */
export async function getMoodSummary(
  sql: SqlExecutor,
  period: InsightPeriod,
  today: DayKey,
): Promise<MoodSummary> {
  const range =
    period === 'allTime'
      ? getAllTimeRange(await findFirstLogDay(sql), today)
      : getPeriodRange(period, today);
  const axis = createTrendAxis(range);
  return {
    axis,
    points: await listTrendPoints(sql, axis),
    scoreCounts: await countScores(sql, { range }),
  };
}

export async function listTagImpacts(
  sql: SqlExecutor,
  period: InsightPeriod,
  today: DayKey,
): Promise<TagImpact[]> {
  const range = getPeriodRange(period, today);
  // CROSS JOIN fixes the outer table. A short range reads only its own logs. All time reads every
  // link anyway, and an index on tag_row_id then supplies the groups without a sort.
  const tables =
    period === 'allTime'
      ? 'mood_log_tags CROSS JOIN mood_logs'
      : 'mood_logs CROSS JOIN mood_log_tags';
  const tagTotals = await sql.query<TagScoreTotal>(
    `SELECT id, name, emoji, logCount, scoreSum
     FROM (SELECT tag_row_id, count(*) AS logCount, sum(score) AS scoreSum
           FROM ${tables} ON mood_log_row_id = mood_logs.row_id
           WHERE ${IS_IN_RANGE} GROUP BY tag_row_id)
     JOIN tags ON tags.row_id = tag_row_id ORDER BY tag_row_id`,
    [range.firstDay, range.lastDay],
  );
  const [total] = await sql.query<ScoreTotal>(
    `SELECT total(mood_log_count) AS logCount, total(score_sum) AS scoreSum
     FROM active_days WHERE day BETWEEN ? AND ?`,
    [range.firstDay, range.lastDay],
  );
  return total ? calculateTagImpacts(tagTotals, total) : [];
}
