import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/Screen';

import type { ExportRequest } from './createExportFile';
import { ExportForm } from './ExportForm';
import { FailureView } from './FailureView';
import { EmptyRangeView, PdfPartsView } from './PdfRangeViews';
import { ProgressView } from './ProgressView';
import { ReadyView } from './ReadyView';
import { useExport } from './useExport';

function ExportContent() {
  const [request, setRequest] = useState<ExportRequest>({ format: 'json' });
  const { state, start, reset } = useExport();

  switch (state.status) {
    case 'idle':
      return <ExportForm request={request} onChange={setRequest} onSubmit={() => start(request)} />;
    case 'running':
      return <ProgressView format={request.format} fraction={state.fraction} onCancel={reset} />;
    case 'ready':
      return <ReadyView file={state.file} onDone={reset} />;
    case 'failed':
      return (
        <FailureView error={state.error} onRetry={() => start(state.request)} onBack={reset} />
      );
    case 'empty':
      return <EmptyRangeView onBack={reset} />;
    case 'tooLarge':
      return (
        <PdfPartsView
          parts={state.parts}
          onSelect={(range) => start({ format: 'pdf', range })}
          onBack={reset}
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
