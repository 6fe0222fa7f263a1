import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/layout/Screen';
import { QueryContent } from '@/components/status/QueryContent';
import { useJournal } from '@/hooks/JournalContext';
import type { ScreenProps } from '@/hooks/navigation';

import { GratitudeEditor } from './GratitudeEditor';
import { loadGratitudeDraft } from './gratitudeQueries';

/** The editor, and so autosaving, starts only after the stored draft has loaded. */
export function GratitudeScreen({ route }: ScreenProps<'Gratitude'>) {
  const { t } = useTranslation();
  const journal = useJournal();
  const query = useQuery({
    queryKey: ['gratitudeEditor', useId()],
    queryFn: () => loadGratitudeDraft(journal),
    staleTime: 'static',
    gcTime: 0,
  });

  if (query.data)
    return <GratitudeEditor initialDay={route.params.day} initialDraft={query.data} />;
  return (
    <StackScreen isEditor title={t('gratitude.title')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </StackScreen>
  );
}
