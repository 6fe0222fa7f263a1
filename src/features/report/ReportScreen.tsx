import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/layout/Screen';
import { FailureView, ReadyView, RunningView, useExportTask } from '@/features/export';
import { useIdentityCheck } from '@/features/lock';
import { useToday } from '@/hooks/useClock';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

import type { Report } from './composeReport';
import { createReportFile } from './createReportFile';
import { ReportForm } from './ReportForm';
import { createDefaultOptions, DEFAULT_WEEK_COUNT, getWeeksEndingOn } from './reportOptions';

function ReportContent() {
  const { t } = useTranslation();
  const { language } = useLocale();
  const services = useServices();
  const today = useToday();
  const confirmIdentity = useIdentityCheck();
  const [options, setOptions] = useState(() =>
    createDefaultOptions(getWeeksEndingOn(today, DEFAULT_WEEK_COUNT), language),
  );
  const { state, fraction, startExport, resetExport } = useExportTask(
    (report: Report, onProgress) => createReportFile(services, report, onProgress),
  );

  const shareReport = useSingleFlight(async (report: Report) => {
    if (report.textPage && !(await confirmIdentity({ title: t('report.title') }))) return;
    startExport(report);
  });

  switch (state.status) {
    case 'idle':
      return <ReportForm options={options} onChange={setOptions} onShare={shareReport} />;
    case 'running':
      return <RunningView format="pdf" fraction={fraction} onCancel={resetExport} />;
    case 'ready':
      return <ReadyView file={state.file} fileTitle={t('report.title')} onDone={resetExport} />;
    case 'failed':
      return (
        <FailureView
          error={state.error}
          onRetry={() => startExport(state.request)}
          onBack={resetExport}
        />
      );
  }
}

export function ReportScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('report.title')}>
      <ReportContent />
    </StackScreen>
  );
}
