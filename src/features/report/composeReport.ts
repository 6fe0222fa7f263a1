import { summarizeDays, type ReportData } from '@/domain/report';
import type { Language, Settings } from '@/domain/settings';
import { createLocale } from '@/i18n/createLocale';
import type { DeviceLocale } from '@/services/deviceLocale';
import { getColors } from '@/theme/colors';

import { buildScorePage } from './buildScorePage';
import { buildTextPage } from './buildTextPage';

export type Report = ReturnType<typeof composeReport>;

interface ReportContext {
  language: Language;
  settings: Settings;
  deviceLocale: DeviceLocale;
}

/** Returns all that a report says. The preview and the PDF both draw it, so they cannot differ. */
export function composeReport(
  data: ReportData,
  { language, settings, deviceLocale }: ReportContext,
) {
  const locale = createLocale({ ...settings, language }, deviceLocale);
  const summary = summarizeDays(data.loggedDays);
  const hasText = data.tagCounts !== null || data.notes !== null;
  return {
    locale,
    colors: getColors(settings.themeId, 'light'),
    range: data.range,
    title: locale.t('report.title'),
    source: locale.t('report.source'),
    dateRanges: locale.formatRangePair(data.range),
    /** Null when the range has no log. */
    scorePage: summary && buildScorePage(locale, data, summary),
    textPage: summary && hasText ? buildTextPage(locale, data, summary.logCount) : null,
  };
}
