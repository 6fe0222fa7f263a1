import { MIN_DAY, type DayRange } from '@/domain/day';
import type { TagScoreTotal, TagSummary } from '@/domain/insights';
import type { SqlExecutor } from '@/services/databaseFile';

import { buildLogQuery, type LogScope } from './logScope';

export type TagFrequency = TagSummary & { recordCount: number };

/** Returns each tag of the logs of `scope` with `aggregates`, in order of creation. */
function aggregateByTag<Row>(
  sql: SqlExecutor,
  scope: LogScope,
  aggregates: Record<string, string>,
) {
  const { statement, parameters } = buildLogQuery(scope);
  // CROSS JOIN fixes the outer table. A short range reads only its own logs. All time reads every
  // link anyway, and an index on tag_row_id then supplies the groups without a sort.
  const tables =
    scope.range.firstDay === MIN_DAY && scope.tagId === undefined
      ? `mood_log_tags CROSS JOIN (${statement})`
      : `(${statement}) CROSS JOIN mood_log_tags`;
  const names = Object.keys(aggregates);
  const columns = Object.entries(aggregates).map(
    ([name, expression]) => `${expression} AS ${name}`,
  );
  return sql.query<Row>(
    `SELECT id, name, emoji, kind, ${names.join(', ')}
     FROM (SELECT tag_row_id, ${columns.join(', ')} FROM ${tables} ON mood_log_row_id = log_row_id
           GROUP BY tag_row_id)
     JOIN tags ON tags.row_id = tag_row_id ORDER BY tag_row_id`,
    parameters,
  );
}

export function countLogsByTag(sql: SqlExecutor, scope: LogScope): Promise<TagFrequency[]> {
  return aggregateByTag(sql, scope, { recordCount: 'count(*)' });
}

export function sumScoresByTag(sql: SqlExecutor, range: DayRange): Promise<TagScoreTotal[]> {
  return aggregateByTag(sql, { range }, { logCount: 'count(*)', scoreSum: 'sum(score)' });
}

/** Adds up the counts of each tag, and sorts the most frequent first. */
export function rankTags(tagCounts: TagFrequency[]): TagFrequency[] {
  const frequencies = new Map<string, TagFrequency>();
  for (const { id, name, emoji, kind, recordCount } of tagCounts) {
    const earlierCount = frequencies.get(id)?.recordCount ?? 0;
    frequencies.set(id, { id, name, emoji, kind, recordCount: earlierCount + recordCount });
  }
  return [...frequencies.values()].sort((first, second) => second.recordCount - first.recordCount);
}

/** An entry that has a mood is counted through its log. */
export function countMoodlessEntriesByTag(
  sql: SqlExecutor,
  range: DayRange,
): Promise<TagFrequency[]> {
  return sql.query<TagFrequency>(
    `SELECT tags.id, name, emoji, kind, count(*) AS recordCount
     FROM entries INDEXED BY entries_by_day
     CROSS JOIN entry_tags ON entry_row_id = entries.row_id
     CROSS JOIN tags ON tags.row_id = tag_row_id
     WHERE deleted_at IS NULL AND day BETWEEN ? AND ? AND mood_log_row_id IS NULL
     GROUP BY tag_row_id`,
    [range.firstDay, range.lastDay],
  );
}
