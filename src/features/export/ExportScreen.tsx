import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/layout/Screen';

import type { ExportRequest } from './createExportFile';
import { ExportForm } from './ExportForm';
import { FailureView } from './FailureView';
import { EmptyRangeView, PdfPartsView } from './PdfRangeViews';
import { ProgressView } from './ProgressView';
import { ReadyView } from './ReadyView';
import { useExport } from './useExport';

function ExportContent() {
  const [request, setRequest] = useState<ExportRequest>({ format: 'json' });
  const { state, startExport, resetExport } = useExport();

  switch (state.status) {
    case 'idle':
      return (
        <ExportForm request={request} onChange={setRequest} onSubmit={() => startExport(request)} />
      );
    case 'running':
      return (
        <ProgressView format={request.format} fraction={state.fraction} onCancel={resetExport} />
      );
    case 'ready':
      return <ReadyView file={state.file} onDone={resetExport} />;
    case 'failed':
      return (
        <FailureView
          error={state.error}
          onRetry={() => startExport(state.request)}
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
