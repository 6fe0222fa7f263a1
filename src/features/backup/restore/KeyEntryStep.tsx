import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/text/AppText';
import { RECOVERY_KEY_DIGIT_COUNT } from '@/domain/recoveryKey';

import { DigitsField } from '../DigitsField';
import { KeyboardForm } from '../KeyboardForm';
import { KeyHeading } from '../KeyHeading';

interface KeyEntryStepProps {
  /** The last key that did not open the file. */
  wrongKey: string | null;
  isBusy: boolean;
  onSubmit: (recoveryKey: string) => void;
  onChooseFile: () => void;
}

export function KeyEntryStep({ wrongKey, isBusy, onSubmit, onChooseFile }: KeyEntryStepProps) {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');
  const [submittedDigits, setSubmittedDigits] = useState<string | null>(null);
  const missingCount = RECOVERY_KEY_DIGIT_COUNT - digits.length;

  function findError(): string | undefined {
    if (missingCount < 0) return t('backup.key.extraDigits');
    if (digits === wrongKey) return t('backup.restore.wrongKey');
    if (missingCount > 0 && digits === submittedDigits) {
      return t('backup.key.missingDigits', { count: missingCount });
    }
  }

  function submitDigits() {
    setSubmittedDigits(digits);
    if (missingCount === 0) onSubmit(digits);
  }

  const errorMessage = findError();
  return (
    <KeyboardForm
      footer={<Button label={t('backup.restore.open')} isBusy={isBusy} onPress={submitDigits} />}
    >
      <KeyHeading title={t('backup.key.title')} message={t('backup.restore.keyMessage')} />
      <DigitsField
        label={t('backup.key.title')}
        multiline
        numberOfLines={2}
        digits={digits}
        errorMessage={errorMessage}
        onChangeDigits={setDigits}
      />
      {!errorMessage && digits !== '' && (
        <AppText variant="caption" color="textSubtle" align="center">
          {t('common.countOfLimit', { value: digits.length, limit: RECOVERY_KEY_DIGIT_COUNT })}
        </AppText>
      )}
      <Button label={t('backup.restore.chooseAnother')} variant="plain" onPress={onChooseFile} />
    </KeyboardForm>
  );
}
