import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/layout/LinkCard';
import { createSingleLineExcerpt } from '@/domain/text';
import { useJournal } from '@/hooks/JournalContext';
import { useAppNavigation } from '@/hooks/navigation';
import { useToday } from '@/hooks/useClock';
import { useLocale } from '@/i18n/LocaleProvider';

import { useDraftListQuery } from './draftListQuery';
import type { EntryDraft } from './entryDrafts';
import { useInterruptedPickResume } from './photos/interruptedPick';
import { UnreadableDraftCard } from './UnreadableDraftCard';

function DraftCard({ draft: { key, entry } }: { draft: EntryDraft }) {
  const { t } = useTranslation();
  const { formatDatePair, formatList } = useLocale();
  const navigation = useAppNavigation();
  const { day } = entry.moment;
  const isToday = day === useToday();
  return (
    <LinkCard
      icon="create"
      tone="accent"
      title={t('editor.continueDraft')}
      description={
        createSingleLineExcerpt(entry.title) ||
        createSingleLineExcerpt(entry.body) ||
        (entry.photoIds.length > 0 && t('photos.count', { count: entry.photoIds.length })) ||
        formatList(formatDatePair(day))
      }
      detail={isToday ? undefined : formatDatePair(day, { hasYear: false })[0]}
      onPress={() => navigation.navigate('EntryEditor', { draftKey: key })}
    />
  );
}

/** Offers to continue each entry that was neither saved nor discarded. */
export function DraftCards() {
  const { t } = useTranslation();
  const { drafts } = useJournal();
  const query = useDraftListQuery();
  useInterruptedPickResume();
  const removeMutation = useMutation({
    mutationFn: (key: string) => drafts.remove(key),
    onSuccess: () => query.refetch(),
    meta: { showsSaveErrorToast: true },
  });

  if (query.isError) {
    return (
      <LinkCard
        icon="alert-circle"
        tone="danger"
        title={t('editor.draftsLoadError')}
        description={t('common.retry')}
        onPress={() => void query.refetch()}
      />
    );
  }
  return (
    <>
      {query.data?.entryDrafts.map((draft) => (
        <DraftCard key={draft.key} draft={draft} />
      ))}
      {query.data?.unreadableKeys.map((key) => (
        <UnreadableDraftCard key={key} onRemove={() => removeMutation.mutate(key)} />
      ))}
    </>
  );
}
