import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';
import { EmptyState } from '@/components/status/EmptyState';
import { AppText } from '@/components/text/AppText';
import { TEXT_LIMITS } from '@/domain/records';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { ImportErrorDetails } from './importFileError';

function describeError(details: ImportErrorDetails, t: TFunction) {
  const values = {
    ...details,
    record:
      'collection' in details
        ? t(`importing.recordNames.${details.collection}`, { number: details.recordNumber })
        : '',
    maxCharacterCount: TEXT_LIMITS.entryBody,
  };
  return {
    title: t(`importing.errors.${details.cause}.title`),
    message: t(`importing.errors.${details.cause}.message`, { replace: values }),
  };
}

interface ErrorStepProps {
  details: ImportErrorDetails;
  onChooseFile: () => void;
  /** Given when the file can be imported without its corrupt photos. */
  onImportRest?: () => void;
}

export function ErrorStep({ details, onChooseFile, onImportRest }: ErrorStepProps) {
  const { t } = useTranslation();
  const description = describeError(details, t);
  useAnnouncement(description.message);
  return (
    <ScreenScrollWithFooter
      footer={
        <>
          <AppText variant="caption" color="textSubtle" align="center">
            {t('common.loadErrorMessage')}
          </AppText>
          {onImportRest && <Button label={t('importing.importRest')} onPress={onImportRest} />}
          <Button
            label={t('importing.chooseAnother')}
            variant={onImportRest ? 'secondary' : 'primary'}
            icon="folder-open"
            onPress={onChooseFile}
          />
        </>
      }
    >
      <View role="alert" className="grow">
        <EmptyState illustration="warning" {...description} />
      </View>
    </ScreenScrollWithFooter>
  );
}
