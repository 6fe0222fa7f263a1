import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/layout/Screen';
import { isPremiumPeriod, type PeriodSelection } from '@/domain/insights';
import { useIsPremium } from '@/features/premium';
import { ReportButton } from '@/features/report';

import { PeriodCards } from './PeriodCards';
import { PeriodLayout } from './PeriodLayout';
import { LockedCard } from './premium/LockedCard';
import { StreakCard } from './StreakCard';
import { OutsideTouchArea } from './trend/OutsideTouchArea';

export function InsightsScreen() {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const [selection, setSelection] = useState<PeriodSelection>({ period: 'month', stepsBack: 0 });

  return (
    <OutsideTouchArea>
      <TabScreen title={t('common.tabs.Insights')} action={<ReportButton />}>
        <PeriodLayout selection={selection} onChange={setSelection}>
          {!isPremium && isPremiumPeriod(selection.period) ? (
            <LockedCard benefit="longPeriods" hasButton />
          ) : (
            <PeriodCards selection={selection} />
          )}
          <StreakCard />
        </PeriodLayout>
      </TabScreen>
    </OutsideTouchArea>
  );
}
