import '@/theme/global.css';

import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { StorageErrorScreen } from '@/features/lock';
import { Onboarding } from '@/features/onboarding';
import type { Services } from '@/services/services';
import { ServicesContext, useServices } from '@/services/ServicesContext';
import { SessionProvider, useSessionState } from '@/session/SessionProvider';
import { FONT_FILES } from '@/theme/fonts';

import { AppSwitcherProtection } from './AppSwitcherProtection';
import { JournalApp } from './JournalApp';
import { LoadingScreen } from './LoadingScreen';

function SessionRoot() {
  const { appShell, reportError } = useServices();
  const state = useSessionState();
  // A font that fails to load falls back to the system font; it must not block the journal.
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isLoading = state.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) appShell.hideSplashScreen();
  }, [appShell, isLoading]);

  useEffect(() => {
    if (fontError) reportError(fontError, 'loadFonts');
  }, [fontError, reportError]);

  if (isLoading) return <LoadingScreen />;
  if (state.status === 'onboarding') return <Onboarding keptBackup={state.keptBackup} />;
  if (state.status === 'storageError') return <StorageErrorScreen failure={state.failure} />;
  return <JournalApp journal={state.journal} isLocked={state.status === 'locked'} />;
}

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <SessionProvider>
              <SessionRoot />
              <AppSwitcherProtection />
            </SessionProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
