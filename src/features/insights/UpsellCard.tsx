import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { useOpenPremiumSheet } from '@/features/premium';

/** Replaces the data of a Premium `feature` for a free user. */
export function UpsellCard({ feature }: { feature: 'impact' | 'longPeriods' }) {
  const { t } = useTranslation();
  const openPremiumSheet = useOpenPremiumSheet();
  return (
    <Card className="gap-3 p-4">
      <FeatureRow
        icon={feature === 'impact' ? 'sparkles' : 'analytics'}
        tone="accent"
        title={t(`insights.${feature}.title`)}
        description={t(`insights.${feature}.upsell`)}
      />
      <Button label={t('insights.unlock')} variant="secondary" onPress={openPremiumSheet} />
    </Card>
  );
}
