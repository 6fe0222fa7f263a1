import type { SqlExecutor } from '@/services/databaseFile';

// The triggers count as before. For INSERT … SELECT into `active_days`, which has triggers of its
// own, SQLite opens a temporary table for each inserted record. It opens none for VALUES.
const REPLACE_TRIGGERS = `
  DROP TRIGGER mood_logs_after_insert;
  CREATE TRIGGER mood_logs_after_insert AFTER INSERT ON mood_logs WHEN new.deleted_at IS NULL BEGIN
    INSERT INTO active_days VALUES (new.day, 1, 1, new.score)
      ON CONFLICT DO UPDATE SET record_count = record_count + 1,
        mood_log_count = mood_log_count + 1, score_sum = score_sum + new.score;
  END;

  DROP TRIGGER entries_after_insert;
  CREATE TRIGGER entries_after_insert AFTER INSERT ON entries WHEN new.deleted_at IS NULL BEGIN
    INSERT INTO active_days VALUES (new.day, 1, 0, 0)
      ON CONFLICT DO UPDATE SET record_count = record_count + 1;
  END;
`;

export async function simplifyInsertTriggers(sql: SqlExecutor): Promise<void> {
  await sql.execute(REPLACE_TRIGGERS);
}
