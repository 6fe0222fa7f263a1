import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ScreenScroll } from '@/components/layout/Screen';
import { EmptyState } from '@/components/status/EmptyState';
import { classifyStorageError } from '@/domain/storageFailure';

interface FailureViewProps {
  error: unknown;
  onRetry: () => void;
  /** Offered in place of a retry when the journal is damaged: only that export reads around damage. */
  onExportJson?: () => void;
  onBack: () => void;
}

export function FailureView({ error, onRetry, onExportJson, onBack }: FailureViewProps) {
  const { t } = useTranslation();
  const failure = classifyStorageError(error);
  const failureKey =
    failure === 'diskFull' ? 'exporting.diskFullMessage' : 'exporting.failedMessage';
  const offersJson = failure === 'corrupt' && onExportJson !== undefined;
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
            onPress={onExportJson}
          />
        ) : (
          <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        )}
        <Button label={t('exporting.changeOptions')} variant="plain" onPress={onBack} />
      </EmptyState>
    </ScreenScroll>
  );
}
