import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ActivityIndicator, Text, View } from 'react-native';

import { ProgressBar } from '@/components/status/ProgressBar';
import { DEFAULT_SETTINGS, LANGUAGES } from '@/domain/settings';
import { createI18n } from '@/i18n/createI18n';
import { useServices } from '@/services/ServicesContext';
import { useSessionState } from '@/session/SessionProvider';
import { getColors } from '@/theme/colors';
import { ThemeProvider } from '@/theme/ThemeProvider';

const COLORS = getColors(DEFAULT_SETTINGS.themeId, 'light');

/** Neither the language setting nor the fonts have loaded, so it shows both languages in plain Text. */
function MigrationProgress({ fraction }: { fraction: number }) {
  const { appShell } = useServices();
  const [messages] = useState(() =>
    LANGUAGES.map((language) => createI18n(language).t('storage.migrating')),
  );

  useEffect(() => appShell.hideSplashScreen(), [appShell]);

  return (
    <ThemeProvider themeId={DEFAULT_SETTINGS.themeId} colorScheme="dark">
      <View className="w-64 gap-2">
        {messages.map((message) => (
          <Text key={message} className="text-center text-onSky" style={{ fontSize: 16 }}>
            {message}
          </Text>
        ))}
        <View className="mt-3 rounded-full border border-onSkyMuted p-0.5">
          <ProgressBar label={messages.join(' ')} fraction={fraction} />
        </View>
      </View>
    </ThemeProvider>
  );
}

/** Never names the app or shows its mark. */
export function LoadingScreen() {
  const isDisguised = useServices().appIcons.getActiveIconId() === 'disguise';
  const state = useSessionState();
  const migrationFraction = state.status === 'loading' ? state.migrationFraction : undefined;
  return (
    <View
      testID="loading-screen"
      className="flex-1 items-center justify-center"
      style={{ backgroundColor: isDisguised ? COLORS.disguise : COLORS.skyTop }}
    >
      <StatusBar style="light" />
      {migrationFraction === undefined ? (
        <ActivityIndicator color={COLORS.onSky} />
      ) : (
        <MigrationProgress fraction={migrationFraction} />
      )}
    </View>
  );
}
