import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/layout/SettingsRow';
import { EmptyState } from '@/components/status/EmptyState';

import { Paper } from './Paper';
import { ScorePageView } from './ScorePageView';
import { TextPageView } from './TextPageView';
import type { Report } from '../composeReport';

/** Everything that the PDF holds, laid out to be readable at the width of a phone. */
export function ReportPreview({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { scorePage, textPage } = report;
  if (!scorePage) {
    return (
      <EmptyState
        illustration="calendar"
        title={t('report.emptyTitle')}
        message={t('report.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionLabel title={t(textPage ? 'report.twoPagePreview' : 'report.onePagePreview')} />
      <Paper report={report}>
        <ScorePageView page={scorePage} />
      </Paper>
      {textPage && (
        <Paper report={report}>
          <TextPageView page={textPage} />
        </Paper>
      )}
    </>
  );
}
