import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useBackButton } from '@/hooks/useBackButton';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useSettings } from '@/hooks/useSettings';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useServices } from '@/services/ServicesContext';
import { useSession, useSessionState } from '@/session/SessionProvider';

import { useIsDisguised } from './DisguiseContext';
import { ForgotPasscodeSheet } from './ForgotPasscodeSheet';
import { KeypadScreen } from './KeypadScreen';
import { PasscodeCheck } from './PasscodeCheck';
import { PasscodeHeading } from './PasscodeHeading';
import { useBiometricPrompt } from './useBiometricMethod';
import { useBiometricUnlock } from './useBiometricUnlock';
import { useNewPasscodePrompt } from './useIdentityCheck';

/** Calls `showPrompt` once. After "Lock now" it waits for a return, or Face ID would undo the lock. */
function useAutomaticPrompt(showPrompt: () => void): void {
  const state = useSessionState();
  const appStatus = useAppStatus();
  const isDeferredRef = useRef(state.status === 'locked' && state.isLockedByUser);
  const hasPromptedRef = useRef(false);
  const handlePrompt = useEffectEvent(showPrompt);

  useEffect(() => {
    if (appStatus === 'background') isDeferredRef.current = false;
    if (appStatus !== 'active' || isDeferredRef.current || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    handlePrompt();
  }, [appStatus]);
}

export function LockScreen() {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const session = useSession();
  const { biometricsOn } = useSettings();
  const isDisguised = useIsDisguised();
  const { method, hasEnrollmentChanged } = useBiometricUnlock();
  const prompt = useBiometricPrompt();
  const askForNewPasscode = useNewPasscodePrompt();
  const forgotPasscodeSheet = useOverlayState();
  const [isKeypadRequested, setIsKeypadRequested] = useState(false);
  const isKeypadVisible = isKeypadRequested || !biometricsOn || hasEnrollmentChanged || isDisguised;
  const isCompact = useIsCompactHeight();
  const hasLargeText = useHasLargeText();
  const hasRoomForHeading = !(isKeypadVisible && isCompact && hasLargeText);

  // The hidden navigator must not receive the back button.
  useBackButton(() => BackHandler.exitApp());

  const runBiometricUnlock = useSingleFlight(async (onUnlock?: () => Promise<unknown>) => {
    const isAuthenticated = await session.unlockWithBiometrics(prompt).catch((error: unknown) => {
      reportError(error, 'unlockWithBiometrics');
      return false;
    });
    if (isAuthenticated) void onUnlock?.();
    else setIsKeypadRequested(true);
  });
  const unlockWithBiometrics = () => runBiometricUnlock();

  useAutomaticPrompt(() => {
    if (biometricsOn) unlockWithBiometrics();
  });

  return (
    <OverlayHost>
      <KeypadScreen
        footer={
          isKeypadVisible && (
            <Button
              label={t('lock.forgotPasscode')}
              variant="plainOnSky"
              size="small"
              onPress={forgotPasscodeSheet.open}
            />
          )
        }
      >
        {!isDisguised && hasRoomForHeading && <PasscodeHeading title={t('common.appName')} />}
        {isKeypadVisible ? (
          <PasscodeCheck
            prompt={t(hasEnrollmentChanged ? 'lock.passcodeRequired' : 'lock.enterPasscode')}
            extraKey={method ? { ...method, onPress: unlockWithBiometrics } : undefined}
            verifyPasscode={session.unlockWithPasscode}
          />
        ) : (
          <View className="w-64 gap-2 pt-8">
            <Button
              label={t('lock.unlock')}
              variant="onSky"
              icon={method?.icon}
              onPress={unlockWithBiometrics}
            />
            <Button
              label={t('lock.usePasscode')}
              variant="plainOnSky"
              onPress={() => setIsKeypadRequested(true)}
            />
          </View>
        )}
      </KeypadScreen>
      <ForgotPasscodeSheet
        sheet={forgotPasscodeSheet}
        biometricMethod={method}
        onSetNewPasscode={() => runBiometricUnlock(askForNewPasscode)}
      />
    </OverlayHost>
  );
}
