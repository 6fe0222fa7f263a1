import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/status/EmptyState';
import { QueryContent } from '@/components/status/QueryContent';
import { readPeriodInsights, type PeriodInsights } from '@/db/insights';
import { MIN_CHART_LOG_COUNT, type PeriodSelection } from '@/domain/insights';
import { useJournalLink } from '@/features/journal';
import { useIsPremium } from '@/features/premium';
import { useAppNavigation } from '@/hooks/navigation';
import { useToday } from '@/hooks/useClock';
import { useScreenQuery } from '@/hooks/useDatabaseQuery';
import { useLocale } from '@/i18n/LocaleProvider';

import { DistributionCard } from './DistributionCard';
import { LockedCard } from './premium/LockedCard';
import { RamadanCard } from './premium/RamadanCard';
import { RhythmCard } from './premium/RhythmCard';
import { TagImpactCard } from './premium/TagImpactCard';
import { TagFrequencyCard } from './TagFrequencyCard';
import { TrendCard } from './trend/TrendCard';

function TooFewLogsCard({ isPast }: { isPast: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card className="py-5">
      <EmptyState
        illustration="chart"
        title={t(isPast ? 'insights.pastEmptyTitle' : 'insights.emptyTitle')}
        message={t('insights.emptyMessage', { minimum: MIN_CHART_LOG_COUNT })}
      >
        {!isPast && (
          <Button
            label={t('insights.logMood')}
            icon="happy-outline"
            onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
          />
        )}
      </EmptyState>
    </Card>
  );
}

function DataCards(props: { insights: PeriodInsights; selection: PeriodSelection }) {
  const { summary, tagFrequencies, premium } = props.insights;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openJournal = useJournalLink();
  const { range } = summary;

  return (
    <>
      <TrendCard summary={summary} onOpenRange={(days) => openJournal({ range: days })} />
      <DistributionCard
        scoreCounts={summary.scoreCounts}
        onOpenScore={(score) => openJournal({ range, moodScores: [score] })}
      />
      <TagFrequencyCard
        title={t('insights.frequency.title')}
        tagFrequencies={tagFrequencies}
        onOpenTag={(tagId) => openJournal({ range, tagIds: [tagId] })}
      />
      {premium && (
        <>
          <TagImpactCard
            tagImpacts={premium.tagImpacts}
            onOpenTag={(tagId) =>
              navigation.navigate('TagInsights', { tagId, selection: props.selection })
            }
          />
          <RhythmCard rhythm={premium.rhythm} />
          <RamadanCard comparison={premium.ramadan} />
        </>
      )}
    </>
  );
}

export function PeriodCards({ selection }: { selection: PeriodSelection }) {
  const today = useToday();
  const isPremium = useIsPremium();
  const { adjustments } = useLocale();
  const request = { selection, today, adjustments, isPremium };
  const query = useScreenQuery(
    ['periodInsights', request],
    (sql) => readPeriodInsights(sql, request),
    // The charts stay mounted while another period loads, so they can animate to it.
    { placeholderData: keepPreviousData },
  );

  return (
    <>
      <QueryContent query={query}>
        {(insights) =>
          insights ? (
            <DataCards insights={insights} selection={selection} />
          ) : (
            <TooFewLogsCard isPast={selection.stepsBack > 0} />
          )
        }
      </QueryContent>
      {!isPremium && query.isSuccess && (
        <>
          <LockedCard benefit="impact" hasButton />
          <LockedCard benefit="rhythm" />
          <LockedCard benefit="ramadan" />
        </>
      )}
    </>
  );
}
