import type { Locale } from '@/i18n/createLocale';

/** Stands for a figure of zero or none, because a lone Arabic-Indic zero reads as a bullet. */
export const NO_VALUE = '–';

/** A row of a horizontal bar chart. */
export interface Bar {
  label: string;
  count: string;
  share: string;
  /** The length beside the longest bar, from 0 to 1. */
  fraction: number;
}

function formatShare({ t }: Locale, logCount: number, totalLogCount: number): string {
  if (logCount === 0) return '';
  const value = Math.round((100 * logCount) / totalLogCount);
  return value === 0 ? t('report.belowOnePercent') : t('common.percent', { value });
}

export function buildBars(
  locale: Locale,
  items: { label: string; logCount: number }[],
  totalLogCount: number,
): Bar[] {
  const maxLogCount = Math.max(...items.map((item) => item.logCount));
  return items.map(({ label, logCount }) => ({
    label,
    count: logCount === 0 ? NO_VALUE : locale.formatNumber(logCount),
    share: formatShare(locale, logCount, totalLogCount),
    fraction: logCount / maxLogCount,
  }));
}
