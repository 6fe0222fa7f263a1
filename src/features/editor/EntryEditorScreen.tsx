import { useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/layout/Screen';
import { showToast } from '@/components/overlays/toast';
import { EmptyState } from '@/components/status/EmptyState';
import { QueryContent } from '@/components/status/QueryContent';
import { findEntry } from '@/db/entries';
import type { DayKey } from '@/domain/day';
import { getTimeOfDay } from '@/domain/moment';
import type { Entry } from '@/domain/records';
import { useJournal } from '@/hooks/JournalContext';
import type { ScreenProps } from '@/hooks/navigation';
import { getCurrentMoment, resolveLocalTime } from '@/services/clock';
import type { Services } from '@/services/services';
import { useServices } from '@/services/ServicesContext';

import { getEntryDraftKey, loadEntryDraft } from './entryDrafts';
import { EntryEditor } from './EntryEditor';

function createBlankEntry({ clock, cryptography }: Services, day: DayKey | undefined): Entry {
  const now = getCurrentMoment(clock);
  const moment = day && day < now.day ? resolveLocalTime(clock, day, getTimeOfDay(now)) : now;
  return {
    id: cryptography.createUuid(),
    moment,
    title: '',
    body: '',
    moodScore: null,
    tagIds: [],
  };
}

/** Loads the entry and its draft. The editor, and so autosaving, starts only after both have loaded. */
export function EntryEditorScreen({ route }: ScreenProps<'EntryEditor'>) {
  const { entryId, day } = route.params;
  const { t } = useTranslation();
  const services = useServices();
  const { database, drafts } = useJournal();
  const draftKey = getEntryDraftKey(entryId);

  const query = useQuery({
    // Each visit loads once: a later write must not replace the content under the user's edits.
    queryKey: ['entryEditor', useId()],
    staleTime: 'static',
    gcTime: 0,
    async queryFn() {
      const draft = await loadEntryDraft(drafts, draftKey);
      if (entryId === undefined) {
        // A kill just after a save leaves its draft. A new id keeps that from replacing the entry.
        const blankEntry = createBlankEntry(services, day);
        return { savedEntry: null, initialEntry: { ...(draft ?? blankEntry), id: blankEntry.id } };
      }
      const savedEntry = await database.read((sql) => findEntry(sql, entryId));
      return { savedEntry, initialEntry: draft ?? savedEntry };
    },
  });

  const openedDay = query.data?.initialEntry?.moment.day;
  useEffect(() => {
    if (day && openedDay && openedDay !== day) showToast({ message: t('editor.draftOpened') });
  }, [day, openedDay, t]);

  const title = t(entryId === undefined ? 'editor.newEntry' : 'editor.entry');
  if (query.data?.initialEntry) {
    const { initialEntry, savedEntry } = query.data;
    return (
      <EntryEditor
        title={title}
        draftKey={draftKey}
        initialEntry={initialEntry}
        savedEntry={savedEntry}
      />
    );
  }
  return (
    <StackScreen title={title} isEditor>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            illustration="box"
            title={t('editor.notFoundTitle')}
            message={t('editor.notFoundMessage')}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
