import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';
import { EmptyState } from '@/components/status/EmptyState';
import { AppText } from '@/components/text/AppText';
import { TEXT_LIMITS } from '@/domain/records';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { MAX_FILE_MEGABYTES } from './readImportFile';
import type { Refusal } from './refusal';

function describeRefusal(refusal: Refusal, t: TFunction) {
  const values = {
    field: '',
    rowNumber: 0,
    ...refusal,
    record:
      'collection' in refusal
        ? t(`importing.recordNames.${refusal.collection}`, { number: refusal.recordNumber })
        : '',
    maxMegabytes: MAX_FILE_MEGABYTES,
    maxCharacterCount: TEXT_LIMITS.entryBody,
  };
  return {
    title: t(`importing.refusals.${refusal.cause}.title`),
    message: t(`importing.refusals.${refusal.cause}.message`, values),
  };
}

interface RefusalStepProps {
  refusal: Refusal;
  onChooseFile: () => void;
}

export function RefusalStep({ refusal, onChooseFile }: RefusalStepProps) {
  const { t } = useTranslation();
  const description = describeRefusal(refusal, t);
  useAnnouncement(description.message);
  return (
    <ScreenScrollWithFooter
      footer={
        <>
          <AppText variant="caption" color="textSubtle" align="center">
            {t('common.loadErrorMessage')}
          </AppText>
          <Button label={t('importing.chooseAnother')} icon="folder-open" onPress={onChooseFile} />
        </>
      }
    >
      <View role="alert" className="grow">
        <EmptyState illustration="warning" {...description} />
      </View>
    </ScreenScrollWithFooter>
  );
}
