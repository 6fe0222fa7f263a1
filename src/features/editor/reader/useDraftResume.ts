import { useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';

import { useJournal } from '@/hooks/JournalContext';
import { useAppNavigation } from '@/hooks/navigation';

import { getSavedEntryDraftKey, loadEntryDraft } from '../entryDrafts';

/** Opens the editor, once per visit, when `entryId` has a draft. */
export function useDraftResume(entryId: string): void {
  const journal = useJournal();
  const navigation = useAppNavigation();
  const { data: draft } = useQuery({
    queryKey: ['pendingEntryDraft', entryId, useId()],
    queryFn: () => loadEntryDraft(journal, getSavedEntryDraftKey(entryId)),
    staleTime: 'static',
    gcTime: 0,
  });

  useEffect(() => {
    if (draft) navigation.navigate('EntryEditor', { entryId: draft.entry.id });
  }, [draft, navigation]);
}
