import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { AppText } from '@/components/text/AppText';

export function NotEncryptedNote() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-center gap-2">
      <Icon name="lock-open" size={16} color="accent" />
      <AppText variant="caption" color="textMuted" className="shrink">
        {t('exporting.notEncrypted')}
      </AppText>
    </View>
  );
}
