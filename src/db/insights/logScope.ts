import type { DayRange } from '@/domain/day';
import type { SqlValue } from '@/services/databaseFile';

/** The live mood logs of `range`. With `tagId`, only those that have the tag. */
export interface LogScope {
  range: DayRange;
  tagId?: string;
}

/** A SELECT statement to use as a subquery, with its parameters. */
interface Subquery {
  statement: string;
  parameters: SqlValue[];
}

const HAS_TAG = `EXISTS (SELECT 1 FROM mood_log_tags WHERE mood_log_row_id = mood_logs.row_id
  AND tag_row_id = (SELECT row_id FROM tags WHERE id = ?))`;

/** Selects only columns of the covering index `mood_logs_by_day`. */
export function buildLogQuery({ range, tagId }: LogScope): Subquery {
  const statement = `SELECT row_id AS log_row_id, day, score,
      timestamp / 1000 + utc_offset_minutes * 60 AS local_seconds
    FROM mood_logs WHERE deleted_at IS NULL AND day BETWEEN ? AND ?`;
  const parameters = [range.firstDay, range.lastDay];
  return tagId === undefined
    ? { statement, parameters }
    : { statement: `${statement} AND ${HAS_TAG}`, parameters: [...parameters, tagId] };
}

/** Selects `day`, `mood_log_count` and `score_sum` for each day that has a log. */
export function buildDailyTotalQuery(scope: LogScope): Subquery {
  if (scope.tagId === undefined) {
    return {
      statement: `SELECT day, mood_log_count, score_sum FROM active_days
        WHERE mood_log_count > 0 AND day BETWEEN ? AND ?`,
      parameters: [scope.range.firstDay, scope.range.lastDay],
    };
  }
  const { statement, parameters } = buildLogQuery(scope);
  return {
    statement: `SELECT day, count(*) AS mood_log_count, sum(score) AS score_sum
      FROM (${statement}) GROUP BY day`,
    parameters,
  };
}
