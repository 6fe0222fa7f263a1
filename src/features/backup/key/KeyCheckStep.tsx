import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/text/AppText';
import { RECOVERY_KEY_GROUP_SIZE, splitIntoGroups } from '@/domain/recoveryKey';
import { useLocale } from '@/i18n/LocaleProvider';

import { DigitsField } from '../DigitsField';
import { KeyboardForm } from '../KeyboardForm';
import { KeyHeading } from '../KeyHeading';

/** One group of each line, at opposite ends, so that a key copied in the wrong order fails. */
const CHECKED_GROUP_INDEXES = [0, 5];

interface KeyCheckStepProps {
  recoveryKey: string;
  onShowKey: () => void;
  onPass: () => void;
}

export function KeyCheckStep({ recoveryKey, onShowKey, onPass }: KeyCheckStepProps) {
  const { t } = useTranslation();
  const { direction } = useLocale();
  const [digitsByIndex, setDigitsByIndex] = useState<Record<number, string>>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const groups = splitIntoGroups(recoveryKey);

  function findError(index: number): string | undefined {
    const digits = digitsByIndex[index] ?? '';
    const missingCount = RECOVERY_KEY_GROUP_SIZE - digits.length;
    if (missingCount > 0) return t('backup.key.missingDigits', { count: missingCount });
    return digits === groups[index] ? undefined : t('backup.key.check.mismatch');
  }

  function submitGroups() {
    setShowsErrors(true);
    if (!CHECKED_GROUP_INDEXES.some(findError)) onPass();
  }

  return (
    <KeyboardForm footer={<Button label={t('backup.key.check.confirm')} onPress={submitGroups} />}>
      <KeyHeading title={t('backup.key.check.title')} message={t('backup.key.check.message')} />
      <View className={`gap-3 pt-1 ${direction === 'rtl' ? 'flex-row-reverse' : 'flex-row'}`}>
        {CHECKED_GROUP_INDEXES.map((index) => {
          const label = t('backup.key.group', { number: index + 1 });
          return (
            <View key={index} className="flex-1 gap-1">
              <AppText aria-hidden variant="label" color="textMuted" align="center">
                {label}
              </AppText>
              <DigitsField
                label={label}
                digits={digitsByIndex[index] ?? ''}
                errorMessage={showsErrors ? findError(index) : undefined}
                onChangeDigits={(digits) => {
                  setShowsErrors(false);
                  setDigitsByIndex({ ...digitsByIndex, [index]: digits });
                }}
              />
            </View>
          );
        })}
      </View>
      <Button label={t('backup.key.check.showKey')} variant="plain" onPress={onShowKey} />
    </KeyboardForm>
  );
}
