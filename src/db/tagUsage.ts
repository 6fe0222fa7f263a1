import type { TagUsage } from '@/domain/tagOrder';
import type { SqlExecutor } from '@/services/databaseFile';

/** Bounds the query's time in a large journal, and lets the order follow current habits. */
const RECENT_RECORD_COUNT = 1_000;

/** The usage of each tag on the latest mood logs and entries, by tag id. */
export async function getRecentTagUsage(sql: SqlExecutor): Promise<Map<string, TagUsage>> {
  const rows = await sql.query<TagUsage & { id: string }>(
    `SELECT id, useCount, meanScore FROM (
       SELECT tag_row_id, count(*) AS useCount, avg(score) AS meanScore FROM (
         SELECT tag_row_id, score
         FROM (SELECT row_id, score FROM mood_logs WHERE deleted_at IS NULL
               ORDER BY day DESC LIMIT ${RECENT_RECORD_COUNT})
         CROSS JOIN mood_log_tags ON mood_log_row_id = row_id
         UNION ALL
         SELECT tag_row_id, NULL
         FROM (SELECT row_id, mood_log_row_id FROM entries WHERE deleted_at IS NULL
               ORDER BY day DESC LIMIT ${RECENT_RECORD_COUNT})
         CROSS JOIN entry_tags ON entry_row_id = row_id WHERE mood_log_row_id IS NULL
       ) GROUP BY tag_row_id
     ) CROSS JOIN tags ON tags.row_id = tag_row_id`,
  );
  return new Map(rows.map(({ id, ...usage }) => [id, usage]));
}

/** Counts the records that have the tag, deleted ones too. An entry and its log count once. */
export async function countTagUses(sql: SqlExecutor, tagId: string): Promise<number> {
  const [row] = await sql.query<{ useCount: number }>(
    `SELECT (SELECT count(*) FROM entry_tags WHERE tag_row_id = tags.row_id)
       + (SELECT count(*) FROM mood_log_tags AS link WHERE tag_row_id = tags.row_id
          AND NOT EXISTS (SELECT 1 FROM entries WHERE mood_log_row_id = link.mood_log_row_id))
       AS useCount
     FROM tags WHERE id = ?`,
    [tagId],
  );
  return row?.useCount ?? 0;
}
