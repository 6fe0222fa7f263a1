import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl, type Segment } from '@/components/controls/SegmentedControl';
import { ScreenScroll, TabScreen } from '@/components/layout/Screen';
import { INSIGHT_PERIODS, isPremiumPeriod, type InsightPeriod } from '@/domain/insights';
import { useIsPremium } from '@/features/premium';
import { ReportButton } from '@/features/report';

import { PeriodInsights } from './PeriodInsights';
import { StreakCard } from './StreakCard';
import { UpsellCard } from './UpsellCard';

export function InsightsScreen() {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const [period, setPeriod] = useState<InsightPeriod>('month');
  const isLocked = (value: InsightPeriod) => !isPremium && isPremiumPeriod(value);

  function createSegment(value: InsightPeriod): Segment<InsightPeriod> {
    const label = t(`insights.shortPeriods.${value}`);
    const name = t(`insights.periods.${value}`);
    return isLocked(value)
      ? { value, label, accessibilityLabel: t('insights.locked', { name }), icon: 'lock-closed' }
      : { value, label, accessibilityLabel: name };
  }

  return (
    <TabScreen title={t('common.tabs.Insights')} action={<ReportButton />}>
      <View className="px-5 pb-1 pt-2">
        <SegmentedControl
          segments={INSIGHT_PERIODS.map(createSegment)}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <ScreenScroll>
        {isLocked(period) ? (
          <UpsellCard feature="longPeriods" />
        ) : (
          <PeriodInsights period={period} />
        )}
        <StreakCard />
      </ScreenScroll>
    </TabScreen>
  );
}
