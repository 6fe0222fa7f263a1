import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { getLayoutDirection, type Settings } from '@/domain/settings';
import { LocaleProvider } from '@/i18n/LocaleProvider';
import { getColors } from '@/theme/colors';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** The root view. It applies the language, direction and theme of `settings`. */
export function AppFrame({ settings, children }: { settings: Settings; children: ReactNode }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <LocaleProvider settings={settings}>
      <ThemeProvider
        themeId={settings.themeId}
        colorScheme={colorScheme}
        style={{
          flex: 1,
          direction: getLayoutDirection(settings.language),
          backgroundColor: getColors(settings.themeId, colorScheme).background,
        }}
      >
        <StatusBar style="auto" />
        {children}
      </ThemeProvider>
    </LocaleProvider>
  );
}
