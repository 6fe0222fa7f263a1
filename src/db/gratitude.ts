import { countDaysBetween, type DayKey } from '@/domain/day';
import type { ExportedGratitudeNote } from '@/domain/exportFormat';
import type { GratitudeEdits } from '@/domain/gratitude';
import type { GratitudeItems, GratitudeNote } from '@/domain/records';
import { isBlank, sanitizeText } from '@/domain/text';
import type { SqlExecutor } from '@/services/databaseFile';

import { mapInstant, mapValue } from './columns';
import { findRow, selectRowsIn, upsertRows, type Table } from './table';
import { getNextEditTime, type Transaction } from './write';

export const GRATITUDE_NOTE_TABLE: Table<ExportedGratitudeNote> = {
  name: 'gratitude_notes',
  keyColumn: 'day',
  fields: {
    id: mapValue('id'),
    day: mapValue('day'),
    items: { selectExpression: 'json_array(first_item, second_item, third_item)' },
    updatedAt: mapInstant('updated_at'),
  },
  derivedColumns: {
    first_item: ({ items }) => items[0],
    second_item: ({ items }) => items[1],
    third_item: ({ items }) => items[2],
  },
};

/** Lists the notes of `days`, newest first. */
export async function listGratitudeNotes(
  sql: SqlExecutor,
  days: DayKey[],
): Promise<GratitudeNote[]> {
  const rows = await selectRowsIn(sql, GRATITUDE_NOTE_TABLE, 'day', days);
  return rows
    .map(({ id, day, items }) => ({ id, day, items }))
    .sort((first, second) => countDaysBetween(first.day, second.day));
}

/** Resolves to three empty items when `day` has no note. */
export async function getGratitudeItems(sql: SqlExecutor, day: DayKey): Promise<GratitudeItems> {
  const [note] = await listGratitudeNotes(sql, [day]);
  return note?.items ?? ['', '', ''];
}

/** Replaces the note of `day`. Three blank items remove it, so every stored note is non-empty. */
export async function saveGratitudeNote(
  transaction: Transaction,
  { day, items }: Omit<GratitudeNote, 'id'>,
): Promise<void> {
  const storedItems = items.map((item) => sanitizeText(item).trim()) as GratitudeItems;
  if (storedItems.every(isBlank)) {
    await transaction.query('DELETE FROM gratitude_notes WHERE day = ?', [day]);
    return;
  }
  const storedRow = await findRow(transaction, GRATITUDE_NOTE_TABLE, day);
  const id = storedRow?.id ?? transaction.createId();
  const updatedAt = getNextEditTime(transaction, storedRow);
  await upsertRows(transaction, GRATITUDE_NOTE_TABLE, [{ id, day, items: storedItems, updatedAt }]);
}

export async function saveGratitudeEdits(
  transaction: Transaction,
  edits: GratitudeEdits,
): Promise<void> {
  for (const [day, items] of Object.entries(edits)) {
    await saveGratitudeNote(transaction, { day, items });
  }
}
