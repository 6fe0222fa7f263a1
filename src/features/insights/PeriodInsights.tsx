import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/status/EmptyState';
import { QueryContent } from '@/components/status/QueryContent';
import { getMoodSummary } from '@/db/insights';
import { MIN_CHART_LOG_COUNT, sumScoreCounts, type InsightPeriod } from '@/domain/insights';
import { useIsPremium } from '@/features/premium';
import { useAppNavigation } from '@/hooks/navigation';
import { useToday } from '@/hooks/useClock';
import { useScreenQuery } from '@/hooks/useDatabaseQuery';

import { DistributionCard } from './DistributionCard';
import { TagImpactCard } from './TagImpactCard';
import { TrendCard } from './TrendCard';
import { UpsellCard } from './UpsellCard';

function TooFewLogsCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card className="py-5">
      <EmptyState
        illustration="chart"
        title={t('insights.emptyTitle')}
        message={t('insights.emptyMessage', { minimum: MIN_CHART_LOG_COUNT })}
      >
        <Button
          label={t('insights.logMood')}
          icon="happy-outline"
          onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
        />
      </EmptyState>
    </Card>
  );
}

export function PeriodInsights({ period }: { period: InsightPeriod }) {
  const today = useToday();
  const isPremium = useIsPremium();
  const query = useScreenQuery(
    ['moodSummary', period, today],
    (sql) => getMoodSummary(sql, period, today),
    // The charts stay mounted while another period loads, so they can animate to it.
    { placeholderData: keepPreviousData },
  );

  return (
    <>
      <QueryContent query={query}>
        {(summary) =>
          sumScoreCounts(summary.scoreCounts).logCount < MIN_CHART_LOG_COUNT ? (
            <TooFewLogsCard />
          ) : (
            <>
              <TrendCard summary={summary} />
              <DistributionCard scoreCounts={summary.scoreCounts} />
              {isPremium && <TagImpactCard period={period} />}
            </>
          )
        }
      </QueryContent>
      {!isPremium && query.isSuccess && <UpsellCard feature="impact" />}
    </>
  );
}
