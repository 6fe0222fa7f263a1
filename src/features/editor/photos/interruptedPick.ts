import { useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { z } from 'zod';

import type { DraftStore } from '@/db/drafts';
import { useIsLocked, useJournal } from '@/hooks/JournalContext';
import { useAppNavigation, type StackRoutes } from '@/hooks/navigation';
import type { JournalStorage } from '@/session/journalStorage';

import { getSavedEntryDraftKey, loadEntryDraft } from '../entryDrafts';

const OPEN_PICK_KEY = 'openPhotoPick';

/** The editor that opened the picker. An editor without changes has no draft under `draftKey`. */
const openPickSchema = z.object({ draftKey: z.string(), entryId: z.string(), day: z.iso.date() });

/** Keeps `openPick` stored while `pick` runs, because Android can kill the app behind its picker. */
export async function recordOpenPick<Result>(
  drafts: DraftStore,
  openPick: z.infer<typeof openPickSchema>,
  pick: () => Promise<Result>,
): Promise<Result> {
  await drafts.save(OPEN_PICK_KEY, openPick);
  try {
    return await pick();
  } finally {
    await drafts.removeObsolete(OPEN_PICK_KEY);
  }
}

async function takeInterruptedEditor(
  journal: JournalStorage,
): Promise<StackRoutes['EntryEditor'] | null> {
  const openPick = await journal.drafts.load(OPEN_PICK_KEY, openPickSchema);
  if (!openPick) return null;
  await journal.drafts.removeObsolete(OPEN_PICK_KEY);
  const { draftKey, entryId, day } = openPick;
  if (draftKey === getSavedEntryDraftKey(entryId)) return { entryId };
  return (await loadEntryDraft(journal, draftKey)) ? { draftKey } : { day };
}

/** After the first unlock, reopens the editor whose pick a kill interrupted. It takes the result. */
export function useInterruptedPickResume(): void {
  const journal = useJournal();
  const navigation = useAppNavigation();
  const { data: parameters } = useQuery({
    queryKey: ['interruptedPick', useId()],
    queryFn: () => takeInterruptedEditor(journal),
    enabled: !useIsLocked(),
    staleTime: 'static',
  });

  useEffect(() => {
    if (parameters) navigation.navigate('EntryEditor', parameters);
  }, [parameters, navigation]);
}
