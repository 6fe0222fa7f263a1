import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import type { TagImpact } from '@/domain/insights';

import { describeImpacts } from './describeImpact';
import { MeanTile } from './MeanTile';

export function TagComparisonCard({ tagImpact }: { tagImpact: TagImpact }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-2 p-4">
      <AppText role="heading" variant="sentence">
        {describeImpacts(t, [tagImpact])}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        <MeanTile
          variant="surface"
          label={t('insights.tag.with')}
          meanScore={tagImpact.taggedMean}
          logCount={tagImpact.taggedLogCount}
        />
        <MeanTile
          variant="surface"
          label={t('insights.tag.without')}
          meanScore={tagImpact.untaggedMean}
          logCount={tagImpact.untaggedLogCount}
        />
      </View>
      <AppText variant="caption" color="textSubtle">
        {t('insights.impact.disclaimer')}
      </AppText>
    </Card>
  );
}
