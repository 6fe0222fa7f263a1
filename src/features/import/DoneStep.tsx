import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';
import { EmptyState } from '@/components/status/EmptyState';
import type { MergeSummary } from '@/db/merge';
import { useAppNavigation } from '@/hooks/navigation';

import { Footnote } from './Footnote';
import { SkippedAppearanceNote } from './SkippedAppearanceNote';
import { SummaryCard } from './SummaryCard';

interface DoneStepProps {
  summary: MergeSummary;
  hasRestoredPreferences: boolean;
  hasSkippedAppearance: boolean;
}

export function DoneStep({ summary, hasRestoredPreferences, hasSkippedAppearance }: DoneStepProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenScrollWithFooter
      footer={
        <Button
          label={t('importing.done.openJournal')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Journal' })}
        />
      }
    >
      <EmptyState
        illustration="book"
        title={t('importing.done.title')}
        message={t('importing.done.message')}
      />
      <SummaryCard summary={summary} />
      {hasRestoredPreferences && (
        <Footnote icon="options-outline" text={t('importing.done.preferences')} />
      )}
      {hasSkippedAppearance && <SkippedAppearanceNote />}
    </ScreenScrollWithFooter>
  );
}
