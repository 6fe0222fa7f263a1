import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/navigation';
import { useSession } from '@/session/SessionProvider';

import { PasscodeCheck } from './PasscodeCheck';
import { PasscodeHeading } from './PasscodeHeading';
import { SkyScreen } from './SkyScreen';

interface CurrentPasscodeStepProps {
  title: string;
  onVerified: () => Promise<void> | void;
}

/** Asks for the current passcode before a security setting changes. */
export function CurrentPasscodeStep({ title, onVerified }: CurrentPasscodeStepProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { passcodeGuard } = useSession();

  async function verifyPasscode(passcode: string): Promise<boolean> {
    const isCorrect = await passcodeGuard.verifyPasscode(passcode);
    if (isCorrect) await onVerified();
    return isCorrect;
  }

  return (
    <SkyScreen onBack={() => navigation.goBack()}>
      <PasscodeHeading title={title} />
      <PasscodeCheck prompt={t('lock.enterCurrentPasscode')} verifyPasscode={verifyPasscode} />
    </SkyScreen>
  );
}
