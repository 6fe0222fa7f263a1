import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { useSession } from '@/session/SessionProvider';

/** Drawn on the sky. */
export function LockNowButton() {
  const { t } = useTranslation();
  const { lockNow } = useSession();
  return (
    <Touchable
      aria-label={t('lock.lockNow')}
      onPress={lockNow}
      className="h-11 w-11 items-center justify-center"
    >
      <View className="h-9 w-9 items-center justify-center rounded-full bg-horizonShade">
        <Icon name="lock-closed" size={17} color="onSky" />
      </View>
    </Touchable>
  );
}
