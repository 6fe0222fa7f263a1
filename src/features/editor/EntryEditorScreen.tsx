import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/status/EmptyState';
import { QueryContent } from '@/components/status/QueryContent';
import { useJournal } from '@/hooks/JournalContext';
import type { ScreenProps } from '@/hooks/navigation';
import { useServices } from '@/services/ServicesContext';

import { EntryEditor } from './EntryEditor';
import { loadEditorContent } from './loadEditorContent';

/** Loads the entry and its draft. The editor, and so autosaving, starts only after both have loaded. */
export function EntryEditorScreen({ route }: ScreenProps<'EntryEditor'>) {
  const { t } = useTranslation();
  const services = useServices();
  const journal = useJournal();

  const query = useQuery({
    // Each visit loads once: a later write must not replace the content under the user's edits.
    queryKey: ['entryEditor', useId()],
    staleTime: 'static',
    gcTime: 0,
    queryFn: () => loadEditorContent(journal, services, route.params),
  });

  if (query.data)
    return (
      <EntryEditor
        {...query.data}
        caretIndex={route.params.caretIndex}
        prompt={route.params.prompt}
      />
    );
  return (
    <StackScreen title={t('editor.entry')} isEditor>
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
