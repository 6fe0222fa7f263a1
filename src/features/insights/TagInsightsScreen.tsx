import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { StackScreen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/status/EmptyState';
import { QueryContent } from '@/components/status/QueryContent';
import { readTagInsights, type TagInsights } from '@/db/insights';
import { MIN_CHART_LOG_COUNT, type PeriodSelection } from '@/domain/insights';
import { useJournalLink } from '@/features/journal';
import { useIsPremium } from '@/features/premium';
import { useAppNavigation, type ScreenProps } from '@/hooks/navigation';
import { useToday } from '@/hooks/useClock';
import { useScreenQuery } from '@/hooks/useDatabaseQuery';
import { useTagsById } from '@/hooks/useTags';

import { DistributionCard } from './DistributionCard';
import { formatTagLabel } from './formatTagLabel';
import { PeriodLayout } from './PeriodLayout';
import { LockedCard } from './premium/LockedCard';
import { TagComparisonCard } from './premium/TagComparisonCard';
import { TagFrequencyCard } from './TagFrequencyCard';
import { OutsideTouchArea } from './trend/OutsideTouchArea';
import { TrendCard } from './trend/TrendCard';

interface TagScope {
  tagId: string;
  selection: PeriodSelection;
}

function DataCards({ insights, tagId, selection }: TagScope & { insights: TagInsights }) {
  const { summary, tagImpact, companions } = insights;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openJournal = useJournalLink();
  const filter = { range: summary.range, tagIds: [tagId] };

  return (
    <>
      {tagImpact && <TagComparisonCard tagImpact={tagImpact} />}
      <TrendCard summary={summary} onOpenRange={(range) => openJournal({ ...filter, range })} />
      <DistributionCard
        scoreCounts={summary.scoreCounts}
        onOpenScore={(score) => openJournal({ ...filter, moodScores: [score] })}
      />
      {companions.length > 0 && (
        <TagFrequencyCard
          title={t('insights.tag.companions')}
          tagFrequencies={companions}
          onOpenTag={(id) => navigation.push('TagInsights', { tagId: id, selection })}
        />
      )}
      <Button
        label={t('insights.showRecords')}
        icon="book-outline"
        variant="secondary"
        onPress={() => openJournal(filter)}
      />
    </>
  );
}

function TagCards(scope: TagScope) {
  const { t } = useTranslation();
  const request = { ...scope, today: useToday() };
  const query = useScreenQuery(['tagInsights', request], (sql) => readTagInsights(sql, request), {
    placeholderData: keepPreviousData,
  });
  return (
    <QueryContent query={query}>
      {(insights) =>
        insights ? (
          <DataCards insights={insights} {...scope} />
        ) : (
          <Card className="py-5">
            <EmptyState
              illustration="chart"
              title={t('insights.pastEmptyTitle')}
              message={t('insights.tag.emptyMessage', { minimum: MIN_CHART_LOG_COUNT })}
            />
          </Card>
        )
      }
    </QueryContent>
  );
}

/** One tag's moods over time, and the tags that come with it. */
export function TagInsightsScreen({ route }: ScreenProps<'TagInsights'>) {
  const { tagId } = route.params;
  const [selection, setSelection] = useState(route.params.selection);
  const [tag] = useTagsById([tagId]);
  const isPremium = useIsPremium();

  return (
    <OutsideTouchArea>
      <StackScreen title={tag ? formatTagLabel(tag) : ''}>
        <PeriodLayout selection={selection} onChange={setSelection}>
          {isPremium ? (
            <TagCards tagId={tagId} selection={selection} />
          ) : (
            <LockedCard benefit="impact" hasButton />
          )}
        </PeriodLayout>
      </StackScreen>
    </OutsideTouchArea>
  );
}
