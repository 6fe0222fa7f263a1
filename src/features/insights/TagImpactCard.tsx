import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/status/EmptyState';
import { QueryContent } from '@/components/status/QueryContent';
import { listTagImpacts } from '@/db/insights';
import { MIN_TAG_LOG_COUNT, type InsightPeriod, type TagImpact } from '@/domain/insights';
import { useToday } from '@/hooks/useClock';
import { useScreenQuery } from '@/hooks/useDatabaseQuery';

import { CardHeading } from './CardHeading';
import { TagImpactRow } from './TagImpactRow';

function TagImpactList({ tagImpacts }: { tagImpacts: TagImpact[] }) {
  const { t } = useTranslation();
  if (tagImpacts.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title={t('insights.impact.emptyTitle')}
        message={t('insights.impact.emptyMessage', { minimum: MIN_TAG_LOG_COUNT })}
      />
    );
  }
  // A scale of at least one score point keeps small differences looking small.
  const maxImpact = Math.max(1, ...tagImpacts.map(({ impact }) => Math.abs(impact)));
  return (
    <View className="gap-2.5 pt-1">
      {tagImpacts.map((tagImpact) => (
        <TagImpactRow key={tagImpact.id} tagImpact={tagImpact} maxImpact={maxImpact} />
      ))}
    </View>
  );
}

export function TagImpactCard({ period }: { period: InsightPeriod }) {
  const { t } = useTranslation();
  const today = useToday();
  const query = useScreenQuery(
    ['tagImpacts', period, today],
    (sql) => listTagImpacts(sql, period, today),
    { placeholderData: keepPreviousData },
  );
  return (
    <Card className="gap-2 p-4">
      <CardHeading title={t('insights.impact.title')} caption={t('insights.impact.disclaimer')} />
      <QueryContent query={query}>
        {(tagImpacts) => <TagImpactList tagImpacts={tagImpacts} />}
      </QueryContent>
    </Card>
  );
}
