import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Mark } from '@/components/artwork/Mark';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { SheetBody } from '@/components/overlays/Sheet';
import { AppText } from '@/components/text/AppText';

import { BenefitGrid } from './BenefitGrid';
import { BuyButton } from './BuyButton';
import type { PurchaseFlow } from './usePurchaseFlow';
import { useIsPremium, usePurchaseState } from './usePurchaseState';

/** On a shorter screen the mark would push the benefits out of view. */
const MIN_WINDOW_HEIGHT_FOR_MARK = 840;

interface PremiumSheetBodyProps {
  flow: PurchaseFlow;
  onClose: () => void;
}

function PremiumActions({ flow, onClose }: PremiumSheetBodyProps) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <View>
      {isPremium ? (
        <Button label={t('common.done')} onPress={onClose} />
      ) : (
        <BuyButton flow={flow} />
      )}
      <Button
        label={t('premium.restore')}
        variant="plain"
        size="small"
        className="mt-1"
        isBusy={flow.activeRequest === 'restore'}
        disabled={flow.activeRequest === 'buy'}
        onPress={() => flow.startRequest('restore')}
      />
      {!isPremium && (
        <AppText variant="caption" color="textSubtle" align="center">
          {t('premium.freeForever')}
        </AppText>
      )}
    </View>
  );
}

export function PremiumSheetBody(props: PremiumSheetBodyProps) {
  const { t } = useTranslation();
  const state = usePurchaseState();
  const isOwned = state === 'owned';
  const hasMark = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_MARK;

  return (
    <SheetBody footer={<PremiumActions {...props} />}>
      <View className="items-center gap-1 pb-1">
        {hasMark && <Mark size={52} />}
        <AppText role="heading" variant="title" align="center">
          {t('premium.title')}
        </AppText>
        <AppText color="textSubtle" align="center">
          {t(isOwned ? 'premium.thanks' : 'premium.tagline')}
        </AppText>
      </View>
      {state === 'pending' && (
        <Card className="p-3">
          <FeatureRow
            icon="hourglass"
            title={t('premium.pendingTitle')}
            description={t('premium.pendingMessage')}
          />
        </Card>
      )}
      <BenefitGrid />
    </SheetBody>
  );
}
