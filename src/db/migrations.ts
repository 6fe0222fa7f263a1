// `id` is the UUID that the app and exports use. `row_id` is a compact key for joins, and never
// leaves this directory. Timestamps are milliseconds since the Unix epoch.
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
    normalized_text TEXT NOT NULL
  ) STRICT;

  CREATE TABLE gratitude_notes (
    day TEXT PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    updated_at INTEGER NOT NULL,
    first_item TEXT NOT NULL CHECK (length(first_item) <= 200),
    second_item TEXT NOT NULL CHECK (length(second_item) <= 200),
    third_item TEXT NOT NULL CHECK (length(third_item) <= 200)
  ) STRICT;

  CREATE TABLE streak_cache (
    row_id INTEGER PRIMARY KEY CHECK (row_id = 1),
    calculated_on_day TEXT NOT NULL,
    current_length INTEGER NOT NULL,
    longest_length INTEGER NOT NULL,
    last_active_day TEXT
  ) STRICT;
`;

/**
 * The script at index N upgrades `user_version` N to N + 1. A released script is never edited:
 * a schema change is a new script at the end.
 */
export const MIGRATIONS: readonly string[] = [CREATE_SCHEMA];
