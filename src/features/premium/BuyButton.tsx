import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { AlertText } from '@/components/text/AlertText';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

import { formatPrice } from './formatPrice';
import type { PurchaseFlow } from './usePurchaseFlow';
import { usePurchaseState } from './usePurchaseState';

function PriceError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <AlertText align="center">{t('premium.priceUnavailable')}</AlertText>
      <Button label={t('common.retry')} variant="secondary" icon="refresh" onPress={onRetry} />
    </View>
  );
}

/** Offers the purchase only with the store's current price, which is requested at each mount. */
export function BuyButton({ flow }: { flow: PurchaseFlow }) {
  const { t } = useTranslation();
  const { digitSet } = useLocale();
  const { purchases } = useServices();
  // Still enabled while pending, because no store reports a declined request.
  const variant = usePurchaseState() === 'pending' ? 'secondary' : 'primary';
  const {
    data: product,
    isFetching,
    refetch,
  } = useQuery({ queryKey: ['premiumProduct'], queryFn: () => purchases.getProduct(), gcTime: 0 });

  if (!product && !isFetching) return <PriceError onRetry={() => void refetch()} />;
  return (
    <Button
      label={
        product
          ? t('premium.buy', { price: formatPrice(product.localizedPrice, digitSet) })
          : t('premium.loadingPrice')
      }
      variant={product ? variant : 'secondary'}
      isBusy={!product || flow.activeRequest === 'buy'}
      disabled={flow.activeRequest === 'restore'}
      onPress={() => flow.startRequest('buy')}
    />
  );
}
