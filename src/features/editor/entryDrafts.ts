import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { z, type ZodType } from 'zod';

import type { DraftStore } from '@/db/drafts';
import { MOOD_SCORES, type Entry } from '@/domain/records';
import { useJournal } from '@/hooks/JournalContext';

const KEY_PREFIX = 'entry:';

const entryDraftSchema: ZodType<Entry> = z.object({
  id: z.string(),
  moment: z.object({ timestamp: z.number(), utcOffsetMinutes: z.number(), day: z.string() }),
  title: z.string(),
  body: z.string(),
  moodScore: z.literal(MOOD_SCORES).nullable(),
  tagIds: z.array(z.string()),
});

export interface EntryDraft {
  /** Undefined for the draft of a new entry. */
  entryId: string | undefined;
  entry: Entry;
}

/** There is one draft per saved entry, and one for a new entry. */
export function getEntryDraftKey(entryId: string | undefined): string {
  return `${KEY_PREFIX}${entryId ?? 'new'}`;
}

export function loadEntryDraft(drafts: DraftStore, key: string): Promise<Entry | null> {
  return drafts.load(key, entryDraftSchema);
}

async function listEntryDrafts(drafts: DraftStore): Promise<EntryDraft[]> {
  const entryDrafts: EntryDraft[] = [];
  for (const key of await drafts.listKeys(KEY_PREFIX)) {
    const entry = await loadEntryDraft(drafts, key);
    if (!entry) continue;
    entryDrafts.push({ entry, entryId: key === getEntryDraftKey(entry.id) ? entry.id : undefined });
  }
  return entryDrafts;
}

/** Reads the drafts each time the calling screen gains focus. */
export function useEntryDraftsQuery() {
  const { drafts } = useJournal();
  return useQuery({
    queryKey: ['entryDrafts'],
    queryFn: () => listEntryDrafts(drafts),
    subscribed: useIsFocused(),
    staleTime: 0,
  });
}
