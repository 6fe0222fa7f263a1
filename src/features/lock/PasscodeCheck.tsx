import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n/LocaleProvider';
import { localizeDigits } from '@/i18n/numbers';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/session/SessionProvider';

import type { IconKey } from './Keypad';
import { PasscodePad } from './PasscodePad';

interface PasscodeCheckProps {
  prompt: string;
  extraKey?: IconKey;
  verifyPasscode: (passcode: string) => Promise<boolean>;
}

function formatCountdown(seconds: number): string {
  const secondsPart = String(seconds % secondsInMinute).padStart(2, '0');
  return `${Math.floor(seconds / secondsInMinute)}:${secondsPart}`;
}

/** Asks for the current passcode, and counts down a lockout. */
export function PasscodeCheck({ prompt, extraKey, verifyPasscode }: PasscodeCheckProps) {
  const { t } = useTranslation();
  const { digitSet } = useLocale();
  const { appState, reportError } = useServices();
  const { passcodeGuard } = useSession();
  const [lockoutSeconds, setLockoutSeconds] = useState(0);
  const [failure, setFailure] = useState<'wrongPasscode' | 'checkFailed' | null>(null);
  const isLockedOut = lockoutSeconds > 0;

  const refreshLockout = useCallback(
    () =>
      passcodeGuard.readLockout().then(
        ({ remainingSeconds }) => setLockoutSeconds(remainingSeconds),
        (error: unknown) => {
          reportError(error, 'readLockout');
          setFailure('checkFailed');
        },
      ),
    [passcodeGuard, reportError],
  );

  useEffect(() => {
    void refreshLockout();
    if (!isLockedOut) return;
    const intervalId = setInterval(() => void refreshLockout(), millisecondsInSecond);
    return () => {
      clearInterval(intervalId);
      setFailure(null);
    };
  }, [isLockedOut, refreshLockout]);

  // The next person to open the app has not typed a wrong passcode.
  useEffect(
    () =>
      appState.subscribe((status) => {
        if (status === 'background') setFailure(null);
      }),
    [appState],
  );

  async function submitPasscode(passcode: string): Promise<boolean> {
    setFailure(null);
    try {
      if (await verifyPasscode(passcode)) return true;
      setFailure('wrongPasscode');
    } catch (error) {
      reportError(error, 'verifyPasscode');
      setFailure('checkFailed');
    }
    await refreshLockout();
    return false;
  }

  const time = localizeDigits(formatCountdown(lockoutSeconds), digitSet);
  const failureMessage = failure && t(`lock.${failure}`);
  return (
    <PasscodePad
      prompt={prompt}
      errorMessage={isLockedOut ? t('lock.lockedOut', { time }) : failureMessage}
      disabled={isLockedOut}
      extraKey={extraKey}
      onSubmit={submitPasscode}
    />
  );
}
