import type {
  ExportedEntry,
  ExportedGratitudeNote,
  ExportedMoodLog,
  ExportedTag,
} from '@/domain/exportFormat';
import { cleanTagName, normalizeTagName } from '@/domain/tags';
import { isBlank } from '@/domain/text';
import type { SqlExecutor } from '@/services/databaseFile';

import { buildEntrySearchText } from '../searchText';
import { LINK_TABLES, type TaggedTable } from '../tagLinks';
import type { Transaction } from '../write';

// Each statement takes a whole batch as one JSON array, because a statement is an asynchronous
// native call. `WHERE true` stops SQLite from parsing the ON of an upsert as part of a join.

/** A live record that the file deletes gets its full time in Recently deleted, counted from `?`. */
const MERGED_DELETED_AT = `CASE WHEN deleted_at IS NULL AND excluded.deleted_at IS NOT NULL
  THEN ? ELSE excluded.deleted_at END`;

function parseOptionalInstant(instant: string | null): number | null {
  return instant === null ? null : Date.parse(instant);
}

async function writeTagLinks(
  sql: SqlExecutor,
  table: TaggedTable,
  records: { id: string; tagIds: string[] }[],
): Promise<void> {
  const { linkTable, ownerColumn } = LINK_TABLES[table];
  await sql.query(
    `DELETE FROM ${linkTable} WHERE ${ownerColumn} IN
       (SELECT row_id FROM ${table} WHERE id IN (SELECT value FROM json_each(?)))`,
    [JSON.stringify(records.map((record) => record.id))],
  );
  const links = records.flatMap(({ id, tagIds }) => [...new Set(tagIds)].map((tag) => [id, tag]));
  await sql.query(
    `INSERT INTO ${linkTable} (${ownerColumn}, tag_row_id)
     SELECT (SELECT row_id FROM ${table} WHERE id = value ->> 0),
       (SELECT row_id FROM tags WHERE id = value ->> 1)
     FROM json_each(?)`,
    [JSON.stringify(links)],
  );
}

/** Replaces the tag with the same id or normalized name. Links use `row_id`, so they stay. */
export async function writeTags(sql: SqlExecutor, tags: ExportedTag[]): Promise<void> {
  const rows = tags.map((tag) => [
    tag.id,
    cleanTagName(tag.name),
    normalizeTagName(tag.name),
    tag.emoji,
    Number(tag.archived),
    Date.parse(tag.createdAt),
    Date.parse(tag.updatedAt),
  ]);
  await sql.query(
    `INSERT INTO tags (id, name, normalized_name, emoji, archived, created_at, updated_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET id = excluded.id, name = excluded.name,
       normalized_name = excluded.normalized_name, emoji = excluded.emoji,
       archived = excluded.archived, created_at = excluded.created_at,
       updated_at = excluded.updated_at`,
    [JSON.stringify(rows)],
  );
}

/** The tags of `moodLogs` must be stored. */
export async function writeMoodLogs(
  transaction: Transaction,
  moodLogs: ExportedMoodLog[],
): Promise<void> {
  const rows = moodLogs.map((moodLog) => [
    moodLog.id,
    moodLog.day,
    Date.parse(moodLog.loggedAt),
    moodLog.utcOffsetMinutes,
    moodLog.score,
    isBlank(moodLog.note ?? '') ? null : moodLog.note,
    Date.parse(moodLog.updatedAt),
    parseOptionalInstant(moodLog.deletedAt),
  ]);
  await transaction.query(
    `INSERT INTO mood_logs
       (id, day, timestamp, utc_offset_minutes, score, note, updated_at, deleted_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET day = excluded.day, timestamp = excluded.timestamp,
       utc_offset_minutes = excluded.utc_offset_minutes, score = excluded.score,
       note = excluded.note, updated_at = excluded.updated_at, deleted_at = ${MERGED_DELETED_AT}`,
    [JSON.stringify(rows), transaction.now.timestamp],
  );
  await writeTagLinks(transaction, 'mood_logs', moodLogs);
}

/** Without this, the log of an entry whose newer edit removed its mood would become standalone. */
async function deleteDisownedMoodLogs(sql: SqlExecutor, entries: ExportedEntry[]): Promise<void> {
  await sql.query(
    `DELETE FROM mood_logs WHERE row_id IN
       (SELECT mood_logs.row_id FROM json_each(?)
        CROSS JOIN entries ON entries.id = value ->> 0
        CROSS JOIN mood_logs ON mood_logs.row_id = entries.mood_log_row_id
        WHERE mood_logs.id IS NOT value ->> 1)`,
    [JSON.stringify(entries.map((entry) => [entry.id, entry.moodLogId]))],
  );
}

/** A log that is new to this journal has the file's `deleted_at`, and its entry can have a later one. */
async function copyDeletedAtToMoodLogs(sql: SqlExecutor, entries: ExportedEntry[]): Promise<void> {
  const deletedIds = entries.filter((entry) => entry.deletedAt !== null).map((entry) => entry.id);
  if (deletedIds.length === 0) return;
  await sql.query(
    `UPDATE mood_logs SET deleted_at = entries.deleted_at FROM entries
     WHERE entries.id IN (SELECT value FROM json_each(?))
       AND mood_logs.row_id = entries.mood_log_row_id`,
    [JSON.stringify(deletedIds)],
  );
}

async function writeSearchTexts(sql: SqlExecutor, entries: ExportedEntry[]): Promise<void> {
  await sql.query(
    `REPLACE INTO entry_search (entry_row_id, encoded_text)
     SELECT (SELECT row_id FROM entries WHERE id = value ->> 0), value ->> 1 FROM json_each(?)`,
    [JSON.stringify(entries.map((entry) => [entry.id, buildEntrySearchText(entry)]))],
  );
}

/** The tags and mood logs of `entries` must be stored. */
export async function writeEntries(
  transaction: Transaction,
  entries: ExportedEntry[],
): Promise<void> {
  await deleteDisownedMoodLogs(transaction, entries);
  const rows = entries.map((entry) => [
    entry.id,
    entry.entryDate,
    Date.parse(entry.writtenAt),
    entry.utcOffsetMinutes,
    entry.moodLogId,
    Date.parse(entry.createdAt),
    Date.parse(entry.updatedAt),
    parseOptionalInstant(entry.deletedAt),
    entry.title,
    entry.body,
  ]);
  await transaction.query(
    `INSERT INTO entries (id, day, timestamp, utc_offset_minutes, mood_log_row_id, created_at,
       updated_at, deleted_at, title, body)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3,
       (SELECT row_id FROM mood_logs WHERE id = value ->> 4),
       value ->> 5, value ->> 6, value ->> 7, value ->> 8, value ->> 9
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET day = excluded.day, timestamp = excluded.timestamp,
       utc_offset_minutes = excluded.utc_offset_minutes, mood_log_row_id = excluded.mood_log_row_id,
       updated_at = excluded.updated_at, deleted_at = ${MERGED_DELETED_AT},
       title = excluded.title, body = excluded.body`,
    [JSON.stringify(rows), transaction.now.timestamp],
  );
  await copyDeletedAtToMoodLogs(transaction, entries);
  await writeSearchTexts(transaction, entries);
  await writeTagLinks(transaction, 'entries', entries);
}

export async function writeGratitudeNotes(
  sql: SqlExecutor,
  notes: ExportedGratitudeNote[],
): Promise<void> {
  const rows = notes.map((note) => [note.day, note.id, Date.parse(note.updatedAt), ...note.items]);
  await sql.query(
    `INSERT INTO gratitude_notes (day, id, updated_at, first_item, second_item, third_item)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
     FROM json_each(?) WHERE true
     ON CONFLICT (day) DO UPDATE SET id = excluded.id, updated_at = excluded.updated_at,
       first_item = excluded.first_item, second_item = excluded.second_item,
       third_item = excluded.third_item`,
    [JSON.stringify(rows)],
  );
}
