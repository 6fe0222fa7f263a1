import type { DayKey } from '@/domain/day';
import type { GratitudeEdits } from '@/domain/gratitude';
import type { GratitudeItems, GratitudeNote } from '@/domain/records';
import { isBlank, sanitizeText } from '@/domain/text';
import type { SqlExecutor } from '@/services/databaseFile';

import type { Transaction } from './write';

interface GratitudeNoteRow {
  id: string;
  day: DayKey;
  first_item: string;
  second_item: string;
  third_item: string;
}

/** Lists the notes of `days`, newest first. */
export async function listGratitudeNotes(
  sql: SqlExecutor,
  days: DayKey[],
): Promise<GratitudeNote[]> {
  const rows = await sql.query<GratitudeNoteRow>(
    `SELECT id, day, first_item, second_item, third_item FROM gratitude_notes
     WHERE day IN (SELECT value FROM json_each(?)) ORDER BY day DESC`,
    [JSON.stringify(days)],
  );
  return rows.map((row) => ({
    id: row.id,
    day: row.day,
    items: [row.first_item, row.second_item, row.third_item],
  }));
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
  const storedItems = items.map((item) => sanitizeText(item).trim());
  if (storedItems.every(isBlank)) {
    await transaction.query('DELETE FROM gratitude_notes WHERE day = ?', [day]);
    return;
  }
  await transaction.query(
    `INSERT INTO gratitude_notes (day, id, updated_at, first_item, second_item, third_item)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (day) DO UPDATE SET updated_at = excluded.updated_at,
       first_item = excluded.first_item, second_item = excluded.second_item,
       third_item = excluded.third_item`,
    [day, transaction.createId(), transaction.now.timestamp, ...storedItems],
  );
}

export async function saveGratitudeEdits(
  transaction: Transaction,
  edits: GratitudeEdits,
): Promise<void> {
  for (const [day, items] of Object.entries(edits)) {
    await saveGratitudeNote(transaction, { day, items });
  }
}
