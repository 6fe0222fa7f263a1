import { useTranslation } from 'react-i18next';

import { IdentityPrompt, type IdentityRequest } from './IdentityPrompt';
import { useShowPrompt } from './keypadPrompt';
import { NewPasscodePrompt } from './NewPasscodePrompt';

/** Returns the function that asks for a new passcode. The caller has verified the user. */
export function useNewPasscodePrompt(): () => Promise<unknown> {
  const showPrompt = useShowPrompt();
  return () => showPrompt((props) => <NewPasscodePrompt {...props} />);
}

/** Returns the function that verifies the user, and then asks for a new passcode. */
export function useChangePasscode(): () => Promise<void> {
  const { t } = useTranslation();
  const showPrompt = useShowPrompt();
  const askForNewPasscode = useNewPasscodePrompt();

  return async () => {
    const title = t('lock.changePasscode');
    const result = await showPrompt((props) => <IdentityPrompt title={title} {...props} />);
    if (result === 'completed') await askForNewPasscode();
  };
}

/**
 * Returns the function that guards one sensitive action. It asks for the passcode, under the lock
 * screen's lockout, or for biometrics whose enrollment has not changed. It resolves to false when
 * the user goes back or the app locks.
 */
export function useIdentityCheck(): (request: IdentityRequest) => Promise<boolean> {
  const showPrompt = useShowPrompt();
  const changePasscode = useChangePasscode();

  return async (request) => {
    const result = await showPrompt((props) => <IdentityPrompt {...request} {...props} />);
    if (result === 'forgotPasscode') await changePasscode();
    return result === 'completed';
  };
}
