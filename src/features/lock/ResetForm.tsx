import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { TextField } from '@/components/controls/TextField';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { SheetBody } from '@/components/overlays/Sheet';
import { AppText } from '@/components/text/AppText';
import { normalizeSearchText } from '@/domain/search';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useSession } from '@/session/SessionProvider';

import { BackupNotice } from './BackupNotice';
import { useIsDisguised } from './DisguiseContext';

interface ResetFormProps {
  /** Why a reset is offered. */
  message: string;
  onCancel: () => void;
}

/** The body of a sheet that erases everything after a typed confirmation. */
export function ResetForm({ message, onCancel }: ResetFormProps) {
  const { t } = useTranslation();
  const eraseAllData = useSingleFlight(useSession().eraseAllData);
  const textGroup = useIsDisguised() ? 'disguisedReset' : 'reset';
  const [typedWord, setTypedWord] = useState('');

  // Both words count, because the device may have no keyboard for the app's language.
  const words = { word: t('lock.reset.word'), otherWord: t('lock.reset.otherWord') };
  const isConfirmed = Object.values(words).includes(normalizeSearchText(typedWord.trim()));

  return (
    <SheetBody
      title={t('lock.reset.title')}
      footer={
        <>
          <TextField
            label={t('lock.reset.fieldLabel', words)}
            value={typedWord}
            onChangeText={setTypedWord}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Button
            label={t('lock.reset.confirm')}
            variant="danger"
            disabled={!isConfirmed}
            onPress={eraseAllData}
          />
        </>
      }
    >
      <AppText color="textMuted">{message}</AppText>
      <FeatureRow
        icon="trash"
        tone="danger"
        title={t('lock.reset.warningTitle')}
        description={t(`lock.${textGroup}.warning`)}
      />
      <BackupNotice />
      <AppText variant="caption" color="textMuted">
        {t(`lock.${textGroup}.premium`)}
      </AppText>
      <Button label={t(`lock.${textGroup}.keep`)} variant="secondary" onPress={onCancel} />
    </SheetBody>
  );
}
