import { BlurView } from 'expo-blur';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { Mark } from '@/components/artwork/Mark';
import { dismissToasts } from '@/components/overlays/toast';
import { IsLockedContext, useIsLocked } from '@/hooks/JournalContext';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useSettings } from '@/hooks/useSettings';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/session/SessionProvider';

import { LockScreen } from './LockScreen';

const HIDDEN_STYLE: ViewStyle = {
  opacity: 0,
  pointerEvents: 'none',
  // A hardware keyboard can focus a transparent view on Android. On iOS, `none` destroys the views.
  display: Platform.OS === 'android' ? 'none' : 'flex',
};

/** Stays mounted and is not animated, so it is drawn before the system takes its snapshot. */
function AppSwitcherCover({ isVisible }: { isVisible: boolean }) {
  return (
    <View
      testID="app-switcher-cover"
      aria-hidden={!isVisible}
      className="absolute inset-0 items-center justify-center"
      style={{ opacity: isVisible ? 1 : 0, pointerEvents: 'none' }}
    >
      <BlurView intensity={100} tint="dark" style={StyleSheet.absoluteFill} />
      {/* Android draws no blur here, so this layer must hide the text on its own. */}
      <View className="absolute inset-0 bg-skyTop opacity-[0.98]" />
      <Mark size={96} isOnSky />
    </View>
  );
}

/** Keeps `children` mounted under the lock screen, so an open editor resumes with its state. */
export function LockGate({ children }: { children: ReactNode }) {
  const { appShell } = useServices();
  const session = useSession();
  const isLocked = useIsLocked();
  const isActive = useAppStatus() === 'active';
  const { autoLockSeconds } = useSettings();

  useEffect(() => session.setAutoLockSeconds(autoLockSeconds), [session, autoLockSeconds]);

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    dismissToasts();
    appShell.dismissSystemSheets().catch(() => undefined);
  }, [appShell, isLocked]);

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[{ flex: 1 }, isLocked && HIDDEN_STYLE]}
      >
        {children}
      </View>
      <AppSwitcherCover isVisible={!isActive && !isLocked} />
      {isLocked && (
        <View className="absolute inset-0">
          {/* The lock screen itself is never hidden. */}
          <IsLockedContext value={false}>
            <LockScreen />
          </IsLockedContext>
        </View>
      )}
    </>
  );
}
