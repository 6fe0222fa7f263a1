import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ScreenScroll } from '@/components/layout/Screen';
import { EmptyState } from '@/components/status/EmptyState';
import { classifyStorageError } from '@/domain/storageFailure';

interface FailureViewProps {
  error: unknown;
  onRetry: () => void;
  onBack: () => void;
}

export function FailureView({ error, onRetry, onBack }: FailureViewProps) {
  const { t } = useTranslation();
  const isDiskFull = classifyStorageError(error) === 'diskFull';
  return (
    <ScreenScroll>
      <EmptyState
        illustration="warning"
        title={t('exporting.failedTitle')}
        message={t(isDiskFull ? 'exporting.diskFullMessage' : 'exporting.failedMessage')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        <Button label={t('exporting.changeOptions')} variant="plain" onPress={onBack} />
      </EmptyState>
    </ScreenScroll>
  );
}
