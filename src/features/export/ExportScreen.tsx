import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/layout/Screen';
import type { DayRange } from '@/domain/day';
import { useIdentityCheck } from '@/features/lock';
import { useJournal } from '@/hooks/JournalContext';
import { useSettings } from '@/hooks/useSettings';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useServices } from '@/services/ServicesContext';

import { createExportFile, type ExportRequest } from './createExportFile';
import { ExportForm } from './ExportForm';
import { FailureView } from './FailureView';
import { EmptyRangeView, PdfPartsView } from './RangeViews';
import { ReadyView } from './ReadyView';
import { RunningView } from './RunningView';
import { useExportTask } from './useExportTask';

function ExportContent() {
  const { t } = useTranslation();
  const services = useServices();
  const { database } = useJournal();
  const settings = useSettings();
  const confirmIdentity = useIdentityCheck();
  const [request, setRequest] = useState<ExportRequest>({ format: 'json' });
  /** While a long PDF is exported part by part, its list of parts takes the place of the form. */
  const [parts, setParts] = useState<DayRange[]>();
  const [exportedRanges, setExportedRanges] = useState<DayRange[]>([]);
  const { state, fraction, startExport, resetExport } = useExportTask(
    (startedRequest: ExportRequest, onProgress) =>
      createExportFile(
        services,
        database,
        { ...startedRequest, fallbackSettings: settings },
        onProgress,
      ),
  );

  // A retry and the parts of a large PDF belong to the export that this check allowed.
  const submitForm = useSingleFlight(async () => {
    if (!(await confirmIdentity({ title: t('exporting.title') }))) return;
    setExportedRanges([]);
    startExport(request);
  });

  function returnToForm() {
    setParts(undefined);
    resetExport();
  }

  function markExported({ range }: ExportRequest) {
    if (range) setExportedRanges((ranges) => [...ranges, range]);
  }

  function renderParts(shownParts: DayRange[]) {
    return (
      <PdfPartsView
        parts={shownParts}
        exportedParts={exportedRanges}
        onSelect={(range) => {
          setParts(shownParts);
          startExport({ ...request, range });
        }}
        onBack={returnToForm}
      />
    );
  }

  switch (state.status) {
    case 'idle':
      if (parts) return renderParts(parts);
      return <ExportForm request={request} onChange={setRequest} onSubmit={submitForm} />;
    case 'running':
      return (
        <RunningView format={state.request.format} fraction={fraction} onCancel={resetExport} />
      );
    case 'ready':
      return (
        <ReadyView
          file={state.file}
          onShared={() => markExported(state.request)}
          onDone={resetExport}
        />
      );
    case 'failed':
      return (
        <FailureView
          error={state.error}
          onRetry={() => startExport(state.request)}
          onExportJson={
            state.request.format === 'json' ? undefined : () => startExport({ format: 'json' })
          }
          onBack={resetExport}
        />
      );
    case 'empty':
      return <EmptyRangeView format={state.request.format} onBack={resetExport} />;
    case 'tooLarge':
      return renderParts(state.parts);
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
