import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ScreenScroll } from '@/components/layout/Screen';
import { EmptyState } from '@/components/status/EmptyState';
import { classifyStorageError } from '@/domain/storageFailure';

import type { ExportRequest } from './createExportFile';

interface FailureViewProps {
  error: unknown;
  request: ExportRequest;
  onExport: (request: ExportRequest) => void;
  onBack: () => void;
}

export function FailureView({ error, request, onExport, onBack }: FailureViewProps) {
  const { t } = useTranslation();
  const failure = classifyStorageError(error);
  const failureKey =
    failure === 'diskFull' ? 'exporting.diskFullMessage' : 'exporting.failedMessage';
  // Only the JSON export reads around damage.
  const offersJson = failure === 'corrupt' && request.format !== 'json';
  return (
    <ScreenScroll>
      <EmptyState
        illustration="warning"
        title={t(failure === 'corrupt' ? 'common.damagedTitle' : 'exporting.failedTitle')}
        message={t(offersJson ? 'exporting.damagedMessage' : failureKey)}
      >
        {offersJson ? (
          <Button
            label={t('exporting.start', { format: 'JSON' })}
            icon="share-outline"
            onPress={() => onExport({ format: 'json' })}
          />
        ) : (
          <Button label={t('common.retry')} icon="refresh" onPress={() => onExport(request)} />
        )}
        <Button label={t('exporting.changeOptions')} variant="plain" onPress={onBack} />
      </EmptyState>
    </ScreenScroll>
  );
}
