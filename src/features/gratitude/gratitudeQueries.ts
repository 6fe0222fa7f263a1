import { z, type ZodType } from 'zod';

import { getGratitudeItems } from '@/db/gratitude';
import { isValidDayKey, type DayKey } from '@/domain/day';
import {
  hasEdits,
  isEditCommitted,
  type GratitudeDraft,
  type GratitudeEdits,
} from '@/domain/gratitude';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { JournalStorage } from '@/session/journalStorage';

/** One draft holds the unsaved text of every day. */
export const GRATITUDE_DRAFT_KEY = 'gratitude';

const editsSchema = z.record(
  z.string().refine(isValidDayKey),
  z.tuple([z.string(), z.string(), z.string()]),
);

/** The days are top-level keys, beside `baseChecksums`, which earlier versions did not write. */
const draftSchema: ZodType<GratitudeDraft> = z
  .looseObject({ baseChecksums: z.record(z.string(), z.number()).default({}) })
  .transform(({ baseChecksums, ...edits }) => ({ edits: editsSchema.parse(edits), baseChecksums }));

/** Returns the stored form of `draft`, or null when it has no edits. */
export function serializeGratitudeDraft({ edits, baseChecksums }: GratitudeDraft): object | null {
  return hasEdits(edits) ? { ...edits, baseChecksums } : null;
}

/** Omits each day whose text is already stored, and removes a draft that outlived its save. */
export async function loadGratitudeDraft(journal: JournalStorage): Promise<GratitudeDraft> {
  const draft = await journal.drafts.load(GRATITUDE_DRAFT_KEY, draftSchema);
  if (!draft) return { edits: {}, baseChecksums: {} };
  const edits: GratitudeEdits = {};
  for (const [day, items] of Object.entries(draft.edits)) {
    const savedItems = await journal.database.read((sql) => getGratitudeItems(sql, day));
    if (!isEditCommitted(items, savedItems)) edits[day] = items;
  }
  if (!hasEdits(edits)) await journal.drafts.removeObsolete(GRATITUDE_DRAFT_KEY);
  return { ...draft, edits };
}

export function useGratitudeItemsQuery(day: DayKey) {
  // Without a cache, the editor never starts from a note that a later write has replaced.
  return useDatabaseQuery(['gratitudeItems', day], (sql) => getGratitudeItems(sql, day), {
    gcTime: 0,
  });
}
