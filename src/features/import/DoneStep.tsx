import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';
import { EmptyState } from '@/components/status/EmptyState';
import type { MergeSummary } from '@/db/merge';
import { useJournalLink } from '@/features/journal';

import { Footnote } from './Footnote';
import { addUnreadablePhotos } from './importContent';
import { OmissionCard } from './OmissionCard';
import { SkippedAppearanceNote } from './SkippedAppearanceNote';
import type { OmissionCounts } from './sources/importSource';
import { SummaryCard } from './SummaryCard';

interface DoneStepProps {
  summary: MergeSummary;
  hasRestoredPreferences: boolean;
  hasSkippedAppearance: boolean;
  omissionCounts?: OmissionCounts;
}

export function DoneStep({
  summary,
  hasRestoredPreferences,
  hasSkippedAppearance,
  omissionCounts,
}: DoneStepProps) {
  const { t } = useTranslation();
  const openJournal = useJournalLink();
  return (
    <ScreenScrollWithFooter
      footer={<Button label={t('importing.done.openJournal')} onPress={() => openJournal()} />}
    >
      <EmptyState
        illustration="book"
        title={t('importing.done.title')}
        message={t('importing.done.message')}
      />
      <SummaryCard summary={summary} />
      <OmissionCard
        title={t('importing.omissions.doneTitle')}
        counts={addUnreadablePhotos(omissionCounts, summary)}
      />
      {hasRestoredPreferences && (
        <Footnote icon="options-outline" text={t('importing.done.preferences')} />
      )}
      {hasSkippedAppearance && <SkippedAppearanceNote />}
    </ScreenScrollWithFooter>
  );
}
