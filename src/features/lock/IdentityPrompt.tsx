import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { useBackButton } from '@/hooks/useBackButton';
import { useSettings } from '@/hooks/useSettings';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useSession } from '@/session/SessionProvider';

import type { PromptProps } from './keypadPrompt';
import { KeypadScreen } from './KeypadScreen';
import { PasscodeCheck } from './PasscodeCheck';
import { PasscodeHeading } from './PasscodeHeading';
import { useBiometricPrompt } from './useBiometricMethod';
import { useBiometricUnlock } from './useBiometricUnlock';

export interface IdentityRequest {
  /** Names the action that the check guards. */
  title: string;
  /** Refuses biometrics. They can still set a new passcode for a user who has forgotten it. */
  requiresPasscode?: boolean;
}

export function IdentityPrompt(props: IdentityRequest & PromptProps) {
  const { title, requiresPasscode = false, onClose } = props;
  const { t } = useTranslation();
  const { passcodeGuard, biometricGuard } = useSession();
  const { biometricsOn } = useSettings();
  const { method } = useBiometricUnlock();
  const biometricPrompt = { ...useBiometricPrompt(), message: title };

  const cancelPrompt = () => onClose('cancelled');
  useBackButton(cancelPrompt);

  const verifyBiometrics = useSingleFlight(async () => {
    if (await biometricGuard.verifyBiometrics(biometricPrompt)) onClose('completed');
  });

  const showAutomaticPrompt = useEffectEvent(() => {
    if (biometricsOn && !requiresPasscode) verifyBiometrics();
  });
  useEffect(() => showAutomaticPrompt(), []);

  async function verifyPasscode(passcode: string): Promise<boolean> {
    const isCorrect = await passcodeGuard.verifyPasscode(passcode);
    if (isCorrect) onClose('completed');
    return isCorrect;
  }

  return (
    <KeypadScreen onBack={cancelPrompt}>
      <PasscodeHeading title={title} />
      <PasscodeCheck
        prompt={t('lock.enterCurrentPasscode')}
        extraKey={
          method && !requiresPasscode ? { ...method, onPress: verifyBiometrics } : undefined
        }
        verifyPasscode={verifyPasscode}
      />
      {method && requiresPasscode && (
        <Button
          label={t('lock.forgotPasscode')}
          variant="plainOnSky"
          size="small"
          onPress={() => onClose('forgotPasscode')}
        />
      )}
    </KeypadScreen>
  );
}
