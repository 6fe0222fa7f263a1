import { upgradeVersion1Tags } from '@/domain/version1Tags';
import type { ProgressListener } from '@/lib/batches';
import type { SqlExecutor } from '@/services/databaseFile';

const ENTRY_BATCH_SIZE = 1_000;

// `hijri_offset` keeps its meaning: it applies to every date before the first adjustment.
const ADD_SETTINGS = `
  ALTER TABLE settings ADD COLUMN hijri_adjustments TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE settings ADD COLUMN arabic_digits TEXT NOT NULL DEFAULT 'arabicIndic';
  ALTER TABLE settings ADD COLUMN month_name_set TEXT;
  ALTER TABLE settings ADD COLUMN color_scheme TEXT NOT NULL DEFAULT 'system';
  ALTER TABLE settings ADD COLUMN last_reminder_time TEXT NOT NULL DEFAULT '21:00';
  ALTER TABLE settings ADD COLUMN has_starter_feelings INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE settings DROP COLUMN last_exported_at;
`;

// With `timestamp`, the index gives the logs in the order of a list. The rest covers Insights.
const REPLACE_MOOD_LOG_INDEX = `
  DROP INDEX mood_logs_by_day;
  CREATE INDEX mood_logs_by_day ON mood_logs (deleted_at, day, timestamp, score, utc_offset_minutes);
`;

// `former_names` and `former_ids` are JSON arrays of strings.
const CREATE_NEW_TAGS = `
  CREATE TABLE new_tags (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    normalized_name TEXT NOT NULL UNIQUE,
    emoji TEXT,
    archived INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    kind TEXT NOT NULL DEFAULT 'activity' CHECK (kind IN ('activity', 'feeling')),
    starter_key TEXT,
    former_names TEXT NOT NULL DEFAULT '[]',
    former_ids TEXT NOT NULL DEFAULT '[]'
  ) STRICT;
`;

// A tag whose name now equals that of an earlier tag is merged into it.
const INSERT_NEW_TAG = `
  INSERT INTO new_tags
    (row_id, id, name, normalized_name, starter_key, emoji, archived, created_at, updated_at)
  SELECT row_id, id, ?, ?, ?, iif(length(emoji) <= 32, emoji, NULL), archived, created_at, updated_at
  FROM tags WHERE id = ?
  ON CONFLICT (normalized_name) DO UPDATE SET
    former_ids = json_insert(former_ids, '$[#]', excluded.id),
    emoji = coalesce(emoji, excluded.emoji),
    archived = archived AND excluded.archived
`;

const REPLACE_TAGS = `
  CREATE TEMP TABLE merged_tags AS
    SELECT tags.row_id AS old_row_id, new_tags.row_id AS new_row_id
    FROM new_tags, json_each(new_tags.former_ids) JOIN tags ON tags.id = json_each.value;
  UPDATE OR REPLACE entry_tags SET tag_row_id = new_row_id
    FROM merged_tags WHERE tag_row_id = old_row_id;
  UPDATE OR REPLACE mood_log_tags SET tag_row_id = new_row_id
    FROM merged_tags WHERE tag_row_id = old_row_id;
  DROP TABLE merged_tags;
  DROP TABLE tags;
  ALTER TABLE new_tags RENAME TO tags;
`;

// The body can be empty, for an imported entry that has only photos. It stays the last column, so
// that reading another column skips its overflow pages.
const CREATE_NEW_ENTRIES = `
  CREATE TABLE new_entries (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    day TEXT NOT NULL,
    timestamp INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    mood_log_row_id INTEGER UNIQUE REFERENCES mood_logs ON DELETE SET NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    is_favorite INTEGER NOT NULL DEFAULT 0,
    photo_ids TEXT NOT NULL DEFAULT '[]',
    title TEXT NOT NULL CHECK (length(title) <= 120),
    body TEXT NOT NULL CHECK (length(body) <= 50000)
  ) STRICT;
`;

const COPY_NEXT_ENTRIES = `
  INSERT INTO new_entries
  SELECT row_id, id, day, timestamp, utc_offset_minutes, mood_log_row_id, created_at, updated_at,
    deleted_at, 0, '[]', title, body
  FROM entries WHERE row_id > (SELECT coalesce(max(row_id), 0) FROM new_entries)
  ORDER BY row_id LIMIT ${ENTRY_BATCH_SIZE}
`;

// DROP TABLE fires no trigger, so `active_days` stays correct.
const REPLACE_ENTRIES = `
  DROP TABLE entries;
  ALTER TABLE new_entries RENAME TO entries;
  CREATE INDEX entries_by_day ON entries (deleted_at, day, timestamp, id, mood_log_row_id);
  CREATE INDEX favorite_entries ON entries (deleted_at, day, timestamp, id) WHERE is_favorite;
  CREATE INDEX entries_with_photos ON entries (deleted_at, photo_ids) WHERE photo_ids != '[]';

  CREATE TRIGGER entries_after_insert AFTER INSERT ON entries BEGIN
    INSERT INTO active_days SELECT new.day, 1, 0, 0 WHERE new.deleted_at IS NULL
      ON CONFLICT DO UPDATE SET record_count = record_count + 1;
  END;
  CREATE TRIGGER entries_after_delete AFTER DELETE ON entries BEGIN
    UPDATE active_days SET record_count = record_count - 1
      WHERE day = old.day AND old.deleted_at IS NULL;
    DELETE FROM active_days WHERE day = old.day AND record_count = 0;
  END;
  CREATE TRIGGER entries_after_update AFTER UPDATE ON entries BEGIN
    INSERT INTO active_days SELECT new.day, 1, 0, 0 WHERE new.deleted_at IS NULL
      ON CONFLICT DO UPDATE SET record_count = record_count + 1;
    UPDATE active_days SET record_count = record_count - 1
      WHERE day = old.day AND old.deleted_at IS NULL;
    DELETE FROM active_days WHERE day = old.day AND record_count = 0;
  END;
`;

// `entries.photo_ids` is a JSON array of `photos.id`, and two entries can share a photo. The bytes
// have their own tables, so that changing `is_draft` or reading a thumbnail touches no full image.
// A thumbnail is base64, so that a scrolling list does not encode it in JavaScript.
const CREATE_PHOTOS = `
  CREATE TABLE photos (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    is_draft INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE photo_images (
    photo_row_id INTEGER PRIMARY KEY REFERENCES photos ON DELETE CASCADE,
    jpeg BLOB NOT NULL
  ) STRICT;

  CREATE TABLE photo_thumbnails (
    photo_row_id INTEGER PRIMARY KEY REFERENCES photos ON DELETE CASCADE,
    jpeg_base64 TEXT NOT NULL
  ) STRICT;
`;

async function rebuildTags(sql: SqlExecutor): Promise<void> {
  const tags = await sql.query<{ id: string; name: string; emoji: string | null }>(
    'SELECT id, name, emoji FROM tags ORDER BY row_id',
  );
  await sql.execute(CREATE_NEW_TAGS);
  for (const { id, name, normalizedName, starterKey } of upgradeVersion1Tags(tags)) {
    await sql.query(INSERT_NEW_TAG, [name, normalizedName, starterKey, id]);
  }
  await sql.execute(REPLACE_TAGS);
}

async function rebuildEntries(sql: SqlExecutor, onProgress: ProgressListener): Promise<void> {
  const [row] = await sql.query<{ entryCount: number }>(
    'SELECT count(*) AS entryCount FROM entries',
  );
  const entryCount = row?.entryCount ?? 0;
  await sql.execute(CREATE_NEW_ENTRIES);
  for (let copiedCount = 0; copiedCount < entryCount; copiedCount += ENTRY_BATCH_SIZE) {
    await onProgress(copiedCount / entryCount);
    await sql.execute(COPY_NEXT_ENTRIES);
  }
  await sql.execute(REPLACE_ENTRIES);
}

export async function addFavoritesFeelingsAndPhotos(
  sql: SqlExecutor,
  onProgress: ProgressListener,
): Promise<void> {
  await sql.execute(ADD_SETTINGS);
  await sql.execute(REPLACE_MOOD_LOG_INDEX);
  await rebuildTags(sql);
  await rebuildEntries(sql, onProgress);
  await sql.execute(CREATE_PHOTOS);
}
