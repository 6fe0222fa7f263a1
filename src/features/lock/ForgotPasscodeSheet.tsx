import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Sheet, SheetBody } from '@/components/overlays/Sheet';
import { AppText } from '@/components/text/AppText';
import type { OverlayState } from '@/hooks/useOverlayState';

import { useIsDisguised } from './DisguiseContext';
import { ResetForm } from './ResetForm';
import type { BiometricMethod } from './useBiometricMethod';

interface ForgotPasscodeSheetProps {
  sheet: OverlayState;
  /** Null when biometrics cannot unlock, which leaves only the reset. */
  biometricMethod: BiometricMethod | null;
  onSetNewPasscode: () => void;
}

function RecoveryOptions({ sheet, biometricMethod, onSetNewPasscode }: ForgotPasscodeSheetProps) {
  const { t } = useTranslation();
  const isDisguised = useIsDisguised();
  const [isResetChosen, setIsResetChosen] = useState(false);

  if (!biometricMethod || isResetChosen) {
    const message = t(isDisguised ? 'lock.disguisedReset.forgotten' : 'lock.reset.forgotten');
    return <ResetForm message={message} onCancel={sheet.close} />;
  }

  function setNewPasscode() {
    // A rejection, such as a lockout, is explained on the keypad under this sheet.
    sheet.close();
    onSetNewPasscode();
  }

  return (
    <SheetBody title={t('lock.forgotPasscode')}>
      <AppText color="textMuted">{t('lock.recovery.message')}</AppText>
      <Button
        label={t('lock.recovery.confirm')}
        icon={biometricMethod.icon}
        onPress={setNewPasscode}
      />
      <Button
        label={t('lock.reset.title')}
        variant="plain"
        onPress={() => setIsResetChosen(true)}
      />
    </SheetBody>
  );
}

export function ForgotPasscodeSheet(props: ForgotPasscodeSheetProps) {
  return (
    <Sheet isOpen={props.sheet.isOpen} onClose={props.sheet.close}>
      <RecoveryOptions {...props} />
    </Sheet>
  );
}
