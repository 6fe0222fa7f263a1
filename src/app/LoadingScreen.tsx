import { ActivityIndicator, View } from 'react-native';

import { DEFAULT_SETTINGS } from '@/domain/settings';
import { useServices } from '@/services/ServicesContext';
import { getColors } from '@/theme/colors';

/** Has no text, because the language is unknown until the database is open. */
export function LoadingScreen() {
  const colors = getColors(DEFAULT_SETTINGS.themeId, 'light');
  const isDisguised = useServices().appIcons.getActiveIconId() === 'disguise';
  return (
    <View
      className="flex-1 items-center justify-center"
      style={{ backgroundColor: isDisguised ? colors.disguise : colors.skyTop }}
    >
      <ActivityIndicator color={colors.onSky} />
    </View>
  );
}
