import { useTranslation } from 'react-i18next';

import { ProgressView } from '@/components/status/ProgressView';

import type { FileFormat } from './createExportFile';

interface RunningViewProps {
  format: FileFormat;
  fraction: number;
  onCancel: () => void;
}

export function RunningView({ format, fraction, onCancel }: RunningViewProps) {
  const { t } = useTranslation();
  return (
    <ProgressView
      title={t('exporting.runningTitle')}
      message={t('exporting.runningMessage')}
      fraction={fraction}
      // After the last record the system renders the PDF, and it reports no progress.
      finalStepLabel={format === 'pdf' ? t('exporting.renderingPages') : undefined}
      onCancel={onCancel}
    />
  );
}
