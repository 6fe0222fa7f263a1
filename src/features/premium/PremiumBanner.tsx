import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { Mark } from '@/components/artwork/Mark';
import { Sky } from '@/components/artwork/Sky';
import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/text/AppText';

import { useOpenPremiumSheet } from './PremiumProvider';
import { usePurchaseState } from './usePurchaseState';

/** Opens the Premium sheet in every state, since an owner reaches Restore there too. */
export function PremiumBanner() {
  const { t } = useTranslation();
  const openPremiumSheet = useOpenPremiumSheet();
  const state = usePurchaseState();
  if (state === 'loading') return null;

  return (
    <Touchable
      onPress={openPremiumSheet}
      className="overflow-hidden rounded-card border border-border"
    >
      <Sky duneHeight={22} />
      <View className="flex-row items-center gap-3 px-4 pb-7 pt-4">
        <Mark size={52} isOnSky />
        <View className="flex-1">
          <AppText variant="headline" color="onSky">
            {t('premium.title')}
          </AppText>
          <AppText variant="caption" color="onSky">
            {t(`premium.banner.${state}`)}
          </AppText>
        </View>
        {state === 'owned' ? (
          <Icon name="checkmark-circle" size={24} color="moon" />
        ) : (
          <Icon name="chevron-forward" size={18} color="onSky" />
        )}
      </View>
    </Touchable>
  );
}
