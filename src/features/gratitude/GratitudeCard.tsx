import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/layout/LinkCard';
import type { DayKey } from '@/domain/day';
import { GRATITUDE_ITEM_INDEXES } from '@/domain/gratitude';
import { createSingleLineExcerpt } from '@/domain/text';
import { useJournal } from '@/hooks/JournalContext';
import { useAppNavigation } from '@/hooks/navigation';
import { useLocale } from '@/i18n/LocaleProvider';

import { loadGratitudeDraft, useGratitudeItemsQuery } from './gratitudeQueries';

/** Returns the latest day with unsaved text. Reads the draft each time the screen gains focus. */
function useLatestDraftDay(): DayKey | undefined {
  const { drafts } = useJournal();
  const { data: edits = {} } = useQuery({
    queryKey: ['gratitudeDraft'],
    queryFn: () => loadGratitudeDraft(drafts),
    subscribed: useIsFocused(),
    staleTime: 0,
  });
  return Object.keys(edits).sort().at(-1);
}

export function GratitudeCard({ today }: { today: DayKey }) {
  const { t } = useTranslation();
  const { formatList } = useLocale();
  const navigation = useAppNavigation();
  const draftDay = useLatestDraftDay();
  const { data: items = [] } = useGratitudeItemsQuery(today);
  const excerpts = items.map(createSingleLineExcerpt).filter((excerpt) => excerpt !== '');
  const progress = { value: excerpts.length, limit: GRATITUDE_ITEM_INDEXES.length };

  return (
    <LinkCard
      icon="heart"
      tone="accent"
      title={t('gratitude.cardTitle')}
      description={
        draftDay ? t('gratitude.continueDraft') : formatList(excerpts) || t('gratitude.invitation')
      }
      detail={excerpts.length > 0 ? t('common.countOfLimit', progress) : undefined}
      onPress={() => navigation.navigate('Gratitude', { day: draftDay ?? today })}
    />
  );
}
