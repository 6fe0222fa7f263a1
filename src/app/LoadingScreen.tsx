import { ActivityIndicator, View } from 'react-native';

import { DEFAULT_SETTINGS } from '@/domain/settings';
import { getColors } from '@/theme/colors';

/** Has no text, because the language is unknown until the database is open. */
export function LoadingScreen() {
  const colors = getColors(DEFAULT_SETTINGS.themeId, 'light');
  return (
    <View className="flex-1 items-center justify-center" style={{ backgroundColor: colors.skyTop }}>
      <ActivityIndicator color={colors.moon} />
    </View>
  );
}
