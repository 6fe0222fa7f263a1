import { calculateEntryChecksum, calculateGratitudeChecksum } from '@/domain/contentChecksum';
import type { DayKey } from '@/domain/day';
import { createMomentAt } from '@/domain/moment';
import type { Entry, GratitudeItems } from '@/domain/records';

import { softDeleteRecord } from './deletion';
import { findEntryIncludingDeleted, saveEntry } from './entries';
import { getGratitudeItems, saveGratitudeNote } from './gratitude';
import type { Transaction } from './write';

interface Edit {
  /** The checksum of the stored content that the edit started from. Undefined when it is unknown. */
  baseChecksum: number | undefined;
}

export interface EditResult {
  /** The edit replaced content that it did not start from, which is now in Recently deleted. */
  hasKeptVersion: boolean;
}

async function insertDeletedEntry(transaction: Transaction, content: Omit<Entry, 'id'>) {
  const id = transaction.createId();
  await saveEntry(transaction, { ...content, id });
  await softDeleteRecord(transaction, { type: 'entry', id });
}

function containsContent(entry: Entry, other: Entry): boolean {
  return (
    entry.title.includes(other.title) &&
    entry.body.includes(other.body) &&
    other.photoIds.every((id) => entry.photoIds.includes(id))
  );
}

/** Saves `entry`, and keeps a stored version that an import or a restore wrote after the edit began. */
export async function saveEntryEdit(
  transaction: Transaction,
  { entry, baseChecksum }: Edit & { entry: Entry },
): Promise<EditResult> {
  const storedEntry = await findEntryIncludingDeleted(transaction, entry.id);
  const hasKeptVersion =
    storedEntry !== null &&
    calculateEntryChecksum(storedEntry) !== baseChecksum &&
    !containsContent(entry, storedEntry);
  // First, because `saveEntry` deletes the photos that no entry holds.
  if (hasKeptVersion) await insertDeletedEntry(transaction, storedEntry);
  await saveEntry(transaction, entry);
  return { hasKeptVersion };
}

/** Like `saveEntryEdit`. Recently deleted holds no notes, so the replaced items become an entry. */
export async function saveGratitudeDayEdit(
  transaction: Transaction,
  { day, items, baseChecksum }: Edit & { day: DayKey; items: GratitudeItems },
): Promise<EditResult> {
  const storedItems = await getGratitudeItems(transaction, day);
  const replacedItems = storedItems.filter(
    (storedItem) => !items.some((item) => item.includes(storedItem)),
  );
  const hasKeptVersion =
    calculateGratitudeChecksum(storedItems) !== baseChecksum && replacedItems.length > 0;
  if (hasKeptVersion) {
    const { now } = transaction;
    await insertDeletedEntry(transaction, {
      moment: day === now.day ? now : createMomentAt(day, '12:00', now.utcOffsetMinutes),
      title: '',
      body: replacedItems.join('\n'),
      moodScore: null,
      tagIds: [],
      photoIds: [],
    });
  }
  await saveGratitudeNote(transaction, { day, items });
  return { hasKeptVersion };
}
