import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { TextField } from '@/components/controls/TextField';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { Sheet, SheetBody } from '@/components/overlays/Sheet';
import { AppText } from '@/components/text/AppText';
import { normalizeSearchText } from '@/domain/search';
import type { OverlayState } from '@/hooks/useOverlayState';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useSession } from '@/session/SessionProvider';

interface ResetSheetProps {
  sheet: OverlayState;
  /** Why a reset is offered. */
  message: string;
}

function ResetForm({ sheet, message }: ResetSheetProps) {
  const { t } = useTranslation();
  const eraseAllData = useSingleFlight(useSession().eraseAllData);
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
        description={t('lock.reset.warning')}
      />
      <Button label={t('lock.reset.keep')} variant="secondary" onPress={sheet.close} />
    </SheetBody>
  );
}

export function ResetSheet(props: ResetSheetProps) {
  return (
    <Sheet isOpen={props.sheet.isOpen} onClose={props.sheet.close}>
      <ResetForm {...props} />
    </Sheet>
  );
}
