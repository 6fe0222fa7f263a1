import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/layout/Screen';
import { ProgressView } from '@/components/status/ProgressView';
import { useIdentityCheck } from '@/features/lock';
import { useSingleFlight } from '@/hooks/useSingleFlight';

import type { ExportRequest } from './createExportFile';
import { ExportForm } from './ExportForm';
import { FailureView } from './FailureView';
import { EmptyRangeView, PdfPartsView } from './PdfRangeViews';
import { ReadyView } from './ReadyView';
import { useExport } from './useExport';

function ExportContent() {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ExportRequest>({ format: 'json' });
  const { state, fraction, startExport, resetExport } = useExport();
  const confirmIdentity = useIdentityCheck();

  // A retry and the parts of a large PDF belong to the export that this check allowed.
  const submitForm = useSingleFlight(async () => {
    if (await confirmIdentity({ title: t('exporting.title') })) startExport(request);
  });

  switch (state.status) {
    case 'idle':
      return <ExportForm request={request} onChange={setRequest} onSubmit={submitForm} />;
    case 'running':
      return (
        <ProgressView
          title={t('exporting.runningTitle')}
          message={t('exporting.runningMessage')}
          fraction={fraction}
          // After the last record the system renders the PDF, and it reports no progress.
          finalStepLabel={
            state.request.format === 'pdf' ? t('exporting.renderingPages') : undefined
          }
          onCancel={resetExport}
        />
      );
    case 'ready':
      return <ReadyView file={state.file} onDone={resetExport} />;
    case 'failed':
      return (
        <FailureView
          error={state.error}
          request={state.request}
          onExport={startExport}
          onBack={resetExport}
        />
      );
    case 'empty':
      return <EmptyRangeView onBack={resetExport} />;
    case 'tooLarge':
      return (
        <PdfPartsView
          parts={state.parts}
          onSelect={(range) => startExport({ format: 'pdf', range })}
          onBack={resetExport}
        />
      );
  }
}

export function ExportScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('exporting.title')}>
      <ExportContent />
    </StackScreen>
  );
}
