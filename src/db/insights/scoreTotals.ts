import type { DayRange } from '@/domain/day';
import {
  sumScoreCounts,
  type Population,
  type ScoreCounts,
  type ScoreTotal,
} from '@/domain/insights';
import { MOOD_SCORES } from '@/domain/records';
import type { SqlExecutor, SqlValue } from '@/services/databaseFile';

import { buildDailyTotalQuery, buildLogQuery, type LogScope } from './logScope';

async function queryAggregate<Row>(sql: SqlExecutor, statement: string, parameters: SqlValue[]) {
  const [row] = await sql.query<Row>(statement, parameters);
  if (!row) throw new Error('An aggregate query returned no row; expected one.');
  return row;
}

export function countScores(sql: SqlExecutor, scope: LogScope): Promise<ScoreCounts> {
  const { statement, parameters } = buildLogQuery(scope);
  // GROUP BY score would sort every log first.
  const columns = MOOD_SCORES.map(
    (score) => `count(*) FILTER (WHERE score = ${score}) AS "${score}"`,
  );
  return queryAggregate(sql, `SELECT ${columns.join(', ')} FROM (${statement})`, parameters);
}

export function sumScores(sql: SqlExecutor, scope: LogScope): Promise<ScoreTotal> {
  const { statement, parameters } = buildDailyTotalQuery(scope);
  return queryAggregate(
    sql,
    `SELECT total(mood_log_count) AS logCount, total(score_sum) AS scoreSum FROM (${statement})`,
    parameters,
  );
}

/** `scoreCounts` are those of all the logs of `range`, and count at least one. */
export async function readPopulation(
  sql: SqlExecutor,
  range: DayRange,
  scoreCounts: ScoreCounts,
): Promise<Population> {
  const { logCount, scoreSum } = sumScoreCounts(scoreCounts);
  const { statement, parameters } = buildDailyTotalQuery({ range });
  const { dailySquaredDeviation } = await queryAggregate<{ dailySquaredDeviation: number }>(
    sql,
    `SELECT total(deviation * deviation) AS dailySquaredDeviation
     FROM (SELECT score_sum - mood_log_count * ? AS deviation FROM (${statement}))`,
    [scoreSum / logCount, ...parameters],
  );
  return { scoreCounts, dailySquaredDeviation };
}
