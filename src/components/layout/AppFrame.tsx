import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { getDayPeriod } from '@/domain/dayPeriod';
import { getTimeOfDay } from '@/domain/moment';
import { getLayoutDirection, type Settings } from '@/domain/settings';
import { useClockValue } from '@/hooks/useClock';
import { LocaleProvider } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { getColors } from '@/theme/colors';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** The root view. It applies the language, direction and theme of `settings`. */
export function AppFrame({ settings, children }: { settings: Settings; children: ReactNode }) {
  const { appShell } = useServices();
  const dayPeriod = useClockValue((now) => getDayPeriod(getTimeOfDay(now)));
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = settings.colorScheme === 'system' ? systemScheme : settings.colorScheme;

  useEffect(
    () => appShell.setNativeColorScheme(settings.colorScheme),
    [appShell, settings.colorScheme],
  );

  return (
    <LocaleProvider settings={settings}>
      <ThemeProvider
        themeId={settings.themeId}
        colorScheme={colorScheme}
        dayPeriod={dayPeriod}
        style={{
          flex: 1,
          direction: getLayoutDirection(settings.language),
          backgroundColor: getColors(settings.themeId, colorScheme).background,
        }}
      >
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </LocaleProvider>
  );
}
