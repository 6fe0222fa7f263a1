import { z, type ZodType } from 'zod';

import { findEntry } from '@/db/entries';
import { isValidDayKey } from '@/domain/day';
import { MOOD_SCORES, type Entry } from '@/domain/records';
import type { JournalStorage } from '@/session/journalStorage';

import { isDraftCommitted } from './entryRules';

const KEY_PREFIX = 'entry:';

interface EntryDraftContent extends Entry {
  /** Of the saved entry that the edit started from. Absent for a new entry and in earlier versions. */
  baseChecksum?: number;
}

const entryDraftSchema: ZodType<EntryDraftContent> = z.object({
  id: z.string(),
  moment: z.object({
    timestamp: z.number(),
    utcOffsetMinutes: z.number(),
    day: z.string().refine(isValidDayKey),
  }),
  title: z.string(),
  body: z.string(),
  moodScore: z.literal(MOOD_SCORES).nullable().catch(null),
  tagIds: z.array(z.string()).catch([]),
  photoIds: z.array(z.string()).catch([]),
  baseChecksum: z.number().optional(),
});

export interface EntryDraft {
  key: string;
  entry: EntryDraftContent;
}

export function getSavedEntryDraftKey(entryId: string): string {
  return `${KEY_PREFIX}${entryId}`;
}

/** Each new entry has its own key. Version 1.0.0 used `entry:new`, which is listed like the rest. */
export function getNewEntryDraftKey(entryId: string): string {
  return `${KEY_PREFIX}new:${entryId}`;
}

/** Resolves to null for an absent draft, and for one that outlived its save, which it removes. */
export async function loadEntryDraft(
  { drafts, database }: JournalStorage,
  key: string,
): Promise<EntryDraft | null> {
  const entry = await drafts.load(key, entryDraftSchema);
  if (!entry) return null;
  const savedEntry = await database.read((sql) => findEntry(sql, entry.id));
  const isNewEntryDraft = key !== getSavedEntryDraftKey(entry.id);
  if (savedEntry && (isNewEntryDraft || isDraftCommitted(entry, savedEntry))) {
    await drafts.removeObsolete(key);
    return null;
  }
  return { key, entry };
}

/** Lists the drafts by their entry's date, latest first. */
export async function listEntryDrafts(journal: JournalStorage): Promise<EntryDraft[]> {
  const keys = await journal.drafts.listKeys(KEY_PREFIX);
  const entryDrafts = await Promise.all(keys.map((key) => loadEntryDraft(journal, key)));
  return entryDrafts
    .filter((draft) => draft !== null)
    .sort((first, second) => second.entry.moment.timestamp - first.entry.moment.timestamp);
}
