import type { Entry } from '@/domain/records';
import { sanitizeText } from '@/domain/text';
import type { SqlExecutor } from '@/services/databaseFile';

import { saveMoodLog } from './moodLogs';
import { ENTRY_COLUMNS, parseRow, type Row } from './rows';
import { buildEntrySearchText } from './searchText';
import { replaceTagLinks } from './tagLinks';
import type { Transaction } from './write';

/** Resolves to null when the entry does not exist or is deleted. */
export async function findEntry(sql: SqlExecutor, id: string): Promise<Entry | null> {
  const [row] = await sql.query<Row<Entry>>(
    `SELECT ${ENTRY_COLUMNS}, body FROM entries WHERE id = ? AND deleted_at IS NULL`,
    [id],
  );
  return row ? parseRow(row) : null;
}

/** Creates, updates or removes the mood log that `entry` owns, and resolves to its id. */
async function saveOwnedMoodLog(transaction: Transaction, entry: Entry): Promise<string | null> {
  const [ownedLog] = await transaction.query<{ id: string }>(
    `SELECT mood_logs.id FROM entries JOIN mood_logs ON mood_logs.row_id = mood_log_row_id
     WHERE entries.id = ?`,
    [entry.id],
  );
  if (entry.moodScore === null) {
    if (ownedLog) await transaction.query('DELETE FROM mood_logs WHERE id = ?', [ownedLog.id]);
    return null;
  }
  const id = ownedLog?.id ?? transaction.createId();
  const { moment, moodScore, tagIds } = entry;
  await saveMoodLog(transaction, { id, moment, score: moodScore, tagIds, note: null });
  return id;
}

/** Inserts `entry`, or replaces and restores the entry with its id. */
export async function saveEntry(transaction: Transaction, entry: Entry): Promise<void> {
  const { id, moment } = entry;
  const title = sanitizeText(entry.title).trim();
  const body = sanitizeText(entry.body);
  const moodLogId = await saveOwnedMoodLog(transaction, entry);

  await transaction.query(
    `INSERT INTO entries
       (id, day, timestamp, utc_offset_minutes, mood_log_row_id, created_at, updated_at, title, body)
     VALUES (?, ?, ?, ?, (SELECT row_id FROM mood_logs WHERE id = ?), ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET day = excluded.day, timestamp = excluded.timestamp,
       utc_offset_minutes = excluded.utc_offset_minutes, mood_log_row_id = excluded.mood_log_row_id,
       updated_at = excluded.updated_at, title = excluded.title, body = excluded.body,
       deleted_at = NULL`,
    [
      id,
      moment.day,
      moment.timestamp,
      moment.utcOffsetMinutes,
      moodLogId,
      transaction.now.timestamp,
      transaction.now.timestamp,
      title,
      body,
    ],
  );
  await transaction.query(
    `REPLACE INTO entry_search (entry_row_id, encoded_text)
     SELECT row_id, ? FROM entries WHERE id = ?`,
    [buildEntrySearchText({ title, body }), id],
  );
  await replaceTagLinks(transaction, 'entries', id, entry.tagIds);
}
