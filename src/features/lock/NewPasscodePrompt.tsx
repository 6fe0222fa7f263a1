import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { useBackButton } from '@/hooks/useBackButton';
import { useSession } from '@/session/SessionProvider';

import type { PromptProps } from './keypadPrompt';
import { PasscodeCreation } from './PasscodeCreation';

export function NewPasscodePrompt({ onClose }: PromptProps) {
  const { t } = useTranslation();
  const { passcodeGuard } = useSession();
  const isSavingRef = useRef(false);

  /** A save cannot be cancelled, so the prompt stays until its result is known. */
  function cancelPrompt() {
    if (!isSavingRef.current) onClose('cancelled');
  }
  useBackButton(cancelPrompt);

  async function savePasscode(passcode: string) {
    isSavingRef.current = true;
    await passcodeGuard.savePasscode(passcode).finally(() => (isSavingRef.current = false));
    showToast({ message: t('lock.passcodeChanged') });
    onClose('completed');
  }

  return (
    <PasscodeCreation title={t('lock.newPasscode')} onBack={cancelPrompt} onCreate={savePasscode} />
  );
}
