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

/** Reads the draft each time the calling screen gains focus. */
function useDraftDays(): DayKey[] {
  const journal = useJournal();
  const { data: draft } = useQuery({
    queryKey: ['gratitudeDraft'],
    queryFn: () => loadGratitudeDraft(journal),
    subscribed: useIsFocused(),
    staleTime: 0,
  });
  return Object.keys(draft?.edits ?? {}).sort();
}

/** Opens today's note. A second card offers the latest other day that has unsaved text. */
export function GratitudeCard({ today }: { today: DayKey }) {
  const { t } = useTranslation();
  const { formatDatePair, formatList } = useLocale();
  const navigation = useAppNavigation();
  const draftDays = useDraftDays();
  const otherDraftDay = draftDays.findLast((day) => day !== today);
  const { data: items = [] } = useGratitudeItemsQuery(today);
  const excerpts = items.map(createSingleLineExcerpt).filter((excerpt) => excerpt !== '');
  const progress = { value: excerpts.length, limit: GRATITUDE_ITEM_INDEXES.length };

  return (
    <>
      <LinkCard
        icon="heart"
        tone="accent"
        title={t('gratitude.cardTitle')}
        description={
          draftDays.includes(today)
            ? t('gratitude.continueDraft')
            : formatList(excerpts) || t('gratitude.invitation')
        }
        detail={excerpts.length > 0 ? t('common.countOfLimit', progress) : undefined}
        onPress={() => navigation.navigate('Gratitude', { day: today })}
      />
      {otherDraftDay && (
        <LinkCard
          icon="create"
          tone="accent"
          title={t('gratitude.otherDayCardTitle', {
            date: formatDatePair(otherDraftDay, { hasYear: false })[0],
          })}
          description={t('gratitude.continueDraft')}
          onPress={() => navigation.navigate('Gratitude', { day: otherDraftDay })}
        />
      )}
    </>
  );
}
