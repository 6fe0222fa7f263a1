import { ENTRY_DEFAULTS, formatInstant, type ExportedEntry } from '@/domain/exportFormat';
import type { Entry, StoredEntry } from '@/domain/records';
import { sanitizeText } from '@/domain/text';
import type { SqlExecutor } from '@/services/databaseFile';

import { mapBoolean, mapInstant, mapJson, mapReference, mapValue } from './columns';
import { softDeleteRecord } from './deletion';
import { MOOD_LOG_TABLE, saveMoodLog } from './moodLogs';
import { commitDraftPhotos, deleteUnusedPhotos, filterStoredPhotoIds } from './photos';
import { findRow, type Table } from './table';
import { buildTagIdsExpression, upsertTaggedRows } from './tagLinks';
import { getNextEditTime, type Transaction } from './write';

export const ENTRY_TABLE: Table<ExportedEntry, 'entries'> = {
  name: 'entries',
  keyColumn: 'id',
  fields: {
    id: mapValue('id'),
    writtenAt: mapInstant('timestamp'),
    utcOffsetMinutes: mapValue('utc_offset_minutes'),
    entryDate: mapValue('day'),
    title: mapValue('title'),
    body: mapValue('body'),
    isFavorite: mapBoolean('is_favorite'),
    photoIds: mapJson('photo_ids'),
    moodLogId: mapReference('mood_log_row_id', 'mood_logs'),
    tagIds: { selectExpression: `json(${buildTagIdsExpression('entries')})` },
    createdAt: mapInstant('created_at'),
    updatedAt: mapInstant('updated_at'),
    deletedAt: mapInstant('deleted_at'),
  },
};

/** The tags, photos and mood logs of `rows` must be stored. */
export function upsertEntries(sql: SqlExecutor, rows: ExportedEntry[]): Promise<void> {
  return upsertTaggedRows(sql, ENTRY_TABLE, rows);
}

async function readEntry(sql: SqlExecutor, row: ExportedEntry): Promise<StoredEntry> {
  const { id, title, body, tagIds, photoIds, isFavorite, utcOffsetMinutes } = row;
  const moment = { timestamp: Date.parse(row.writtenAt), utcOffsetMinutes, day: row.entryDate };
  const moodLog = await findRow(sql, MOOD_LOG_TABLE, row.moodLogId);
  const moodScore = moodLog?.score ?? null;
  return { id, moment, title, body, tagIds, photoIds, isFavorite, moodScore };
}

/** Resolves to null when the entry does not exist or is deleted. */
export async function findEntry(sql: SqlExecutor, id: string): Promise<StoredEntry | null> {
  const row = await findRow(sql, ENTRY_TABLE, id);
  return row && row.deletedAt === null ? readEntry(sql, row) : null;
}

export async function findEntryIncludingDeleted(
  sql: SqlExecutor,
  id: string,
): Promise<StoredEntry | null> {
  const row = await findRow(sql, ENTRY_TABLE, id);
  return row ? readEntry(sql, row) : null;
}

/** Creates, updates or removes the mood log that `entry` owns, and resolves to its id. */
async function saveOwnedMoodLog(
  transaction: Transaction,
  { moment, moodScore, tagIds }: Entry,
  storedLogId: string | null,
): Promise<string | null> {
  // Only an import gives an owned log a note. The editor has no field for it, and must not erase it.
  const note = (await findRow(transaction, MOOD_LOG_TABLE, storedLogId))?.note ?? null;
  if (moodScore !== null) {
    const id = storedLogId ?? transaction.createId();
    await saveMoodLog(transaction, { id, moment, score: moodScore, tagIds, note });
    return id;
  }
  if (storedLogId === null) return null;
  if (note === null) await transaction.query('DELETE FROM mood_logs WHERE id = ?', [storedLogId]);
  else await softDeleteRecord(transaction, { type: 'moodLog', id: storedLogId });
  return null;
}

/** Inserts `entry`, or replaces the content of the entry with its id and restores it. */
export async function saveEntry(transaction: Transaction, entry: Entry): Promise<void> {
  const { id, moment, tagIds } = entry;
  const storedRow = await findRow(transaction, ENTRY_TABLE, id);
  const updatedAt = getNextEditTime(transaction, storedRow);
  const moodLogId = await saveOwnedMoodLog(transaction, entry, storedRow?.moodLogId ?? null);
  const photoIds = await filterStoredPhotoIds(transaction, entry.photoIds);
  await upsertEntries(transaction, [
    {
      ...(storedRow ?? { ...ENTRY_DEFAULTS, id, createdAt: updatedAt }),
      writtenAt: formatInstant(moment.timestamp),
      utcOffsetMinutes: moment.utcOffsetMinutes,
      entryDate: moment.day,
      title: sanitizeText(entry.title).trim(),
      body: sanitizeText(entry.body),
      moodLogId,
      tagIds,
      photoIds,
      updatedAt,
      deletedAt: null,
    },
  ]);
  await commitDraftPhotos(transaction, photoIds);
  if (storedRow?.photoIds.some((photoId) => !photoIds.includes(photoId))) {
    await deleteUnusedPhotos(transaction);
  }
}

export async function setEntryFavorite(
  transaction: Transaction,
  { id, isFavorite }: Pick<StoredEntry, 'id' | 'isFavorite'>,
): Promise<void> {
  const storedRow = await findRow(transaction, ENTRY_TABLE, id);
  if (!storedRow) throw new Error(`No entry has the id "${id}".`);
  const updatedAt = getNextEditTime(transaction, storedRow);
  await upsertEntries(transaction, [{ ...storedRow, isFavorite, updatedAt }]);
}
