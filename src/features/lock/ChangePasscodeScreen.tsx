import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { useIsLocked } from '@/hooks/JournalContext';
import type { ScreenProps } from '@/hooks/navigation';
import { useSession } from '@/session/SessionProvider';

import { CurrentPasscodeStep } from './CurrentPasscodeStep';
import { PasscodeCreation } from './PasscodeCreation';

export function ChangePasscodeScreen({ navigation }: ScreenProps<'ChangePasscode'>) {
  const { t } = useTranslation();
  const { passcodeGuard } = useSession();
  const [isVerified, setIsVerified] = useState(false);

  // A biometric unlock must not resume past the passcode check.
  if (useIsLocked() && isVerified) setIsVerified(false);

  async function changePasscode(passcode: string) {
    await passcodeGuard.savePasscode(passcode);
    showToast({ message: t('lock.passcodeChanged') });
    navigation.popToTop();
  }

  return isVerified ? (
    <PasscodeCreation
      title={t('lock.newPasscode')}
      onBack={() => navigation.goBack()}
      onCreate={changePasscode}
    />
  ) : (
    <CurrentPasscodeStep title={t('lock.changePasscode')} onVerified={() => setIsVerified(true)} />
  );
}
