import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useBackButton } from '@/hooks/useBackButton';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useSettings } from '@/hooks/useSettings';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useSession } from '@/session/SessionProvider';

import { PasscodeCheck } from './PasscodeCheck';
import { PasscodeHeading } from './PasscodeHeading';
import { ResetSheet } from './ResetSheet';
import { SkyScreen } from './SkyScreen';
import { useBiometricMethod, useBiometricPrompt } from './useBiometricMethod';

export function LockScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { biometricsOn } = useSettings();
  const biometricMethod = useBiometricMethod();
  const prompt = useBiometricPrompt();
  const isActive = useAppStatus() === 'active';
  const resetSheet = useOverlayState();
  const [isKeypadVisible, setIsKeypadVisible] = useState(!biometricsOn);
  const hasPromptedRef = useRef(false);

  // The hidden navigator must not receive the back button.
  useBackButton(() => BackHandler.exitApp());

  const unlockWithBiometrics = useSingleFlight(async () => {
    const isAuthenticated = await session.unlockWithBiometrics(prompt).catch(() => false);
    if (!isAuthenticated) setIsKeypadVisible(true);
  });

  const promptOnce = useEffectEvent(() => {
    if (!biometricsOn || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    unlockWithBiometrics();
  });

  useEffect(() => {
    if (isActive) promptOnce();
  }, [isActive]);

  const biometricKey =
    biometricsOn && biometricMethod
      ? { ...biometricMethod, onPress: unlockWithBiometrics }
      : undefined;

  return (
    <OverlayHost>
      <SkyScreen>
        <PasscodeHeading title={t('common.appName')} />
        {isKeypadVisible ? (
          <>
            <PasscodeCheck
              prompt={t('lock.enterPasscode')}
              extraKey={biometricKey}
              verifyPasscode={session.unlockWithPasscode}
            />
            <Button
              label={t('lock.forgotPasscode')}
              variant="plainOnSky"
              size="small"
              onPress={resetSheet.open}
            />
          </>
        ) : (
          <View className="w-64 gap-2 pt-8">
            <Button
              label={t('lock.unlock')}
              variant="onSky"
              icon={biometricMethod?.icon}
              onPress={unlockWithBiometrics}
            />
            <Button
              label={t('lock.usePasscode')}
              variant="plainOnSky"
              onPress={() => setIsKeypadVisible(true)}
            />
          </View>
        )}
      </SkyScreen>
      <ResetSheet sheet={resetSheet} message={t('lock.reset.forgotten')} />
    </OverlayHost>
  );
}
