import { z, type ZodType } from 'zod';

import type { DraftStore } from '@/db/drafts';
import { getGratitudeItems } from '@/db/gratitude';
import type { DayKey } from '@/domain/day';
import type { GratitudeEdits } from '@/domain/gratitude';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** One draft holds the unsaved text of every day. */
export const GRATITUDE_DRAFT_KEY = 'gratitude';

const draftSchema: ZodType<GratitudeEdits> = z.record(
  z.string(),
  z.tuple([z.string(), z.string(), z.string()]),
);

export async function loadGratitudeDraft(drafts: DraftStore): Promise<GratitudeEdits> {
  return (await drafts.load(GRATITUDE_DRAFT_KEY, draftSchema)) ?? {};
}

export function useGratitudeItemsQuery(day: DayKey) {
  // Without a cache, the editor never starts from a note that a later write has replaced.
  return useDatabaseQuery(['gratitudeItems', day], (sql) => getGratitudeItems(sql, day), {
    gcTime: 0,
  });
}
