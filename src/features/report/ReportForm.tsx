import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';
import { QueryContent } from '@/components/status/QueryContent';
import { readReportData } from '@/db/report';
import { NotEncryptedNote } from '@/features/export';
import { useScreenQuery } from '@/hooks/useDatabaseQuery';
import { useSettings } from '@/hooks/useSettings';
import { useServices } from '@/services/ServicesContext';

import { composeReport, type Report } from './composeReport';
import { ReportPreview } from './preview/ReportPreview';
import type { ReportOptions } from './reportOptions';
import { ReportOptionsView } from './ReportOptionsView';

interface ReportFormProps {
  options: ReportOptions;
  onChange: (options: ReportOptions) => void;
  onShare: (report: Report) => void;
}

export function ReportForm({ options, onChange, onShare }: ReportFormProps) {
  const { t } = useTranslation();
  const { deviceLocale } = useServices();
  const settings = useSettings();
  const { language, ...scope } = options;
  const query = useScreenQuery(['report', scope], (sql) => readReportData(sql, scope), {
    placeholderData: keepPreviousData,
  });
  const report = useMemo(
    () => query.data && composeReport(query.data, { language, settings, deviceLocale }),
    [query.data, language, settings, deviceLocale],
  );
  // Placeholder data belongs to earlier options, and can hold text that has just been turned off.
  const canShare = query.isSuccess && !query.isPlaceholderData && Boolean(report?.scorePage);

  const footer = (
    <>
      <NotEncryptedNote />
      <Button
        label={t('report.share')}
        icon="share-outline"
        disabled={!canShare}
        onPress={() => report && onShare(report)}
      />
    </>
  );

  return (
    <ScreenScrollWithFooter footer={footer}>
      <ReportOptionsView options={options} onChange={onChange} />
      <QueryContent query={query}>{() => report && <ReportPreview report={report} />}</QueryContent>
    </ScreenScrollWithFooter>
  );
}
