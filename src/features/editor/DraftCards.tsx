import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/layout/LinkCard';
import { createSingleLineExcerpt } from '@/domain/text';
import { useAppNavigation } from '@/hooks/navigation';
import { useLocale } from '@/i18n/LocaleProvider';

import { useEntryDraftsQuery } from './entryDrafts';

/** Offers to continue each entry that was neither saved nor discarded. */
export function DraftCards() {
  const { t } = useTranslation();
  const { formatDatePair, formatList } = useLocale();
  const navigation = useAppNavigation();
  const { data: entryDrafts = [] } = useEntryDraftsQuery();

  return entryDrafts.map(({ entryId, entry }) => (
    <LinkCard
      key={entryId ?? 'new'}
      icon="create"
      tone="accent"
      title={t('editor.continueDraft')}
      description={
        createSingleLineExcerpt(entry.title) ||
        createSingleLineExcerpt(entry.body) ||
        formatList(formatDatePair(entry.moment.day))
      }
      onPress={() => navigation.navigate('EntryEditor', { entryId })}
    />
  ));
}
