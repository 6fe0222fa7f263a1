import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/text/AppText';
import { useServices } from '@/services/ServicesContext';

import { KeypadScreen } from './KeypadScreen';
import { PasscodeHeading } from './PasscodeHeading';
import { PasscodePad } from './PasscodePad';

interface PasscodeCreationProps {
  title: string;
  onBack: () => void;
  /** A rejection shows an error and starts again. */
  onCreate: (passcode: string) => Promise<void> | void;
}

/** Asks for a new passcode twice. */
export function PasscodeCreation({ title, onBack, onCreate }: PasscodeCreationProps) {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const [firstPasscode, setFirstPasscode] = useState<string | null>(null);
  const [failure, setFailure] = useState<'mismatch' | 'saveFailed' | null>(null);

  function restartWith(nextFailure: NonNullable<typeof failure>): false {
    setFirstPasscode(null);
    setFailure(nextFailure);
    return false;
  }

  async function submitPasscode(passcode: string): Promise<boolean> {
    setFailure(null);
    if (firstPasscode === null) {
      setFirstPasscode(passcode);
      return true;
    }
    if (passcode !== firstPasscode) return restartWith('mismatch');
    try {
      await onCreate(passcode);
      return true;
    } catch (error) {
      reportError(error, 'savePasscode');
      return restartWith('saveFailed');
    }
  }

  return (
    <KeypadScreen onBack={onBack}>
      <PasscodeHeading title={title} />
      <PasscodePad
        prompt={t(firstPasscode === null ? 'lock.choosePasscode' : 'lock.confirmPasscode')}
        errorMessage={failure && t(`lock.${failure}`)}
        onSubmit={submitPasscode}
      />
      <AppText variant="caption" color="onSky" align="center" className="max-w-[280px] pt-2">
        {t('lock.noRecovery')}
      </AppText>
    </KeypadScreen>
  );
}
