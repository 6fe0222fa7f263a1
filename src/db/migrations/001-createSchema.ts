import type { SqlExecutor } from '@/services/databaseFile';

// `id` is the UUID that the app and exports use. `row_id` is a compact key for joins, and never
// leaves src/db. Timestamps are milliseconds since the Unix epoch.
const CREATE_SCHEMA = `
  CREATE TABLE settings (
    row_id INTEGER PRIMARY KEY CHECK (row_id = 1),
    biometrics_on INTEGER NOT NULL,
    auto_lock_seconds INTEGER NOT NULL,
    language TEXT NOT NULL,
    hijri_offset INTEGER NOT NULL,
    primary_calendar TEXT NOT NULL,
    faith_prompts_on INTEGER NOT NULL,
    reminder_time TEXT,
    theme_id TEXT NOT NULL,
    icon_id TEXT NOT NULL,
    last_exported_at INTEGER
  ) STRICT;

  CREATE TABLE purchases (
    product_id TEXT PRIMARY KEY,
    state TEXT NOT NULL CHECK (state IN ('none', 'pending', 'owned')),
    verified_at INTEGER
  ) STRICT;

  CREATE TABLE tags (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    normalized_name TEXT NOT NULL UNIQUE,
    emoji TEXT,
    archived INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE mood_logs (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    day TEXT NOT NULL,
    timestamp INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    score INTEGER NOT NULL CHECK (score BETWEEN 1 AND 5),
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    note TEXT CHECK (length(note) <= 280)
  ) STRICT;
  CREATE INDEX mood_logs_by_day ON mood_logs (deleted_at, day, score);

  CREATE TABLE mood_log_tags (
    mood_log_row_id INTEGER NOT NULL REFERENCES mood_logs ON DELETE CASCADE,
    tag_row_id INTEGER NOT NULL REFERENCES tags,
    PRIMARY KEY (mood_log_row_id, tag_row_id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX mood_log_tags_by_tag ON mood_log_tags (tag_row_id);

  CREATE TABLE entries (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    day TEXT NOT NULL,
    timestamp INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    mood_log_row_id INTEGER UNIQUE REFERENCES mood_logs ON DELETE SET NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    title TEXT NOT NULL CHECK (length(title) <= 120),
    body TEXT NOT NULL CHECK (length(body) BETWEEN 1 AND 50000)
  ) STRICT;
  CREATE INDEX entries_by_day ON entries (deleted_at, day, timestamp, id, mood_log_row_id);

  CREATE TABLE entry_tags (
    entry_row_id INTEGER NOT NULL REFERENCES entries ON DELETE CASCADE,
    tag_row_id INTEGER NOT NULL REFERENCES tags,
    PRIMARY KEY (entry_row_id, tag_row_id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE entry_search (
    entry_row_id INTEGER PRIMARY KEY REFERENCES entries ON DELETE CASCADE,
    encoded_text TEXT NOT NULL
  ) STRICT;

  CREATE TABLE gratitude_notes (
    day TEXT PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    updated_at INTEGER NOT NULL,
    first_item TEXT NOT NULL CHECK (length(first_item) <= 200),
    second_item TEXT NOT NULL CHECK (length(second_item) <= 200),
    third_item TEXT NOT NULL CHECK (length(third_item) <= 200)
  ) STRICT;

  CREATE TABLE active_days (
    day TEXT PRIMARY KEY,
    record_count INTEGER NOT NULL,
    mood_log_count INTEGER NOT NULL,
    score_sum INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE streak_cache (
    row_id INTEGER PRIMARY KEY CHECK (row_id = 1),
    calculated_on_day TEXT NOT NULL,
    current_length INTEGER NOT NULL,
    longest_length INTEGER NOT NULL,
    last_active_day TEXT
  ) STRICT;
  CREATE TRIGGER active_days_after_insert AFTER INSERT ON active_days
    BEGIN DELETE FROM streak_cache; END;
  CREATE TRIGGER active_days_after_delete AFTER DELETE ON active_days
    BEGIN DELETE FROM streak_cache; END;
`;

// `active_days` has one row for each day with a record, so that the streak, the calendar and the
// trend read days and not records. REPLACE fires no delete trigger: write these tables with upserts.
const CREATE_TRIGGERS = `
    CREATE TRIGGER mood_logs_after_insert AFTER INSERT ON mood_logs BEGIN INSERT INTO active_days SELECT new.day, 1, 1, 1 * new.score WHERE new.deleted_at IS NULL
      ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count,
        mood_log_count = mood_log_count + excluded.mood_log_count,
        score_sum = score_sum + excluded.score_sum; END;
    CREATE TRIGGER mood_logs_after_delete AFTER DELETE ON mood_logs BEGIN INSERT INTO active_days SELECT old.day, -1, -1, -1 * old.score WHERE old.deleted_at IS NULL
      ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count,
        mood_log_count = mood_log_count + excluded.mood_log_count,
        score_sum = score_sum + excluded.score_sum;
    DELETE FROM active_days WHERE day = old.day AND record_count = 0; END;
    CREATE TRIGGER mood_logs_after_update AFTER UPDATE ON mood_logs
      BEGIN INSERT INTO active_days SELECT new.day, 1, 1, 1 * new.score WHERE new.deleted_at IS NULL
      ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count,
        mood_log_count = mood_log_count + excluded.mood_log_count,
        score_sum = score_sum + excluded.score_sum; INSERT INTO active_days SELECT old.day, -1, -1, -1 * old.score WHERE old.deleted_at IS NULL
      ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count,
        mood_log_count = mood_log_count + excluded.mood_log_count,
        score_sum = score_sum + excluded.score_sum;
    DELETE FROM active_days WHERE day = old.day AND record_count = 0; END;

    CREATE TRIGGER entries_after_insert AFTER INSERT ON entries BEGIN INSERT INTO active_days SELECT new.day, 1, 0, 0 WHERE new.deleted_at IS NULL
      ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count,
        mood_log_count = mood_log_count + excluded.mood_log_count,
        score_sum = score_sum + excluded.score_sum; END;
    CREATE TRIGGER entries_after_delete AFTER DELETE ON entries BEGIN INSERT INTO active_days SELECT old.day, -1, 0, 0 WHERE old.deleted_at IS NULL
      ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count,
        mood_log_count = mood_log_count + excluded.mood_log_count,
        score_sum = score_sum + excluded.score_sum;
    DELETE FROM active_days WHERE day = old.day AND record_count = 0; END;
    CREATE TRIGGER entries_after_update AFTER UPDATE ON entries
      BEGIN INSERT INTO active_days SELECT new.day, 1, 0, 0 WHERE new.deleted_at IS NULL
      ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count,
        mood_log_count = mood_log_count + excluded.mood_log_count,
        score_sum = score_sum + excluded.score_sum; INSERT INTO active_days SELECT old.day, -1, 0, 0 WHERE old.deleted_at IS NULL
      ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count,
        mood_log_count = mood_log_count + excluded.mood_log_count,
        score_sum = score_sum + excluded.score_sum;
    DELETE FROM active_days WHERE day = old.day AND record_count = 0; END;

    CREATE TRIGGER gratitude_notes_after_insert AFTER INSERT ON gratitude_notes BEGIN INSERT INTO active_days SELECT new.day, 1, 0, 0 WHERE true
      ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count,
        mood_log_count = mood_log_count + excluded.mood_log_count,
        score_sum = score_sum + excluded.score_sum; END;
    CREATE TRIGGER gratitude_notes_after_delete AFTER DELETE ON gratitude_notes BEGIN INSERT INTO active_days SELECT old.day, -1, 0, 0 WHERE true
      ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count,
        mood_log_count = mood_log_count + excluded.mood_log_count,
        score_sum = score_sum + excluded.score_sum;
    DELETE FROM active_days WHERE day = old.day AND record_count = 0; END;
    CREATE TRIGGER gratitude_notes_after_update AFTER UPDATE ON gratitude_notes
      BEGIN INSERT INTO active_days SELECT new.day, 1, 0, 0 WHERE true
      ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count,
        mood_log_count = mood_log_count + excluded.mood_log_count,
        score_sum = score_sum + excluded.score_sum; INSERT INTO active_days SELECT old.day, -1, 0, 0 WHERE true
      ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count,
        mood_log_count = mood_log_count + excluded.mood_log_count,
        score_sum = score_sum + excluded.score_sum;
    DELETE FROM active_days WHERE day = old.day AND record_count = 0; END;
`;

/** Released in 1.0.0. */
export async function createSchema(sql: SqlExecutor): Promise<void> {
  await sql.execute(CREATE_SCHEMA + CREATE_TRIGGERS);
}
