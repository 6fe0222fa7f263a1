import { useTranslation } from 'react-i18next';

import { useSettings } from '@/hooks/useSettings';
import { useLocale } from '@/i18n/LocaleProvider';
import { getMomentAt } from '@/services/clock';
import { useServices } from '@/services/ServicesContext';

export function useLastExportText(): string {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { clock } = useServices();
  const { lastExportedAt, primaryCalendar } = useSettings();

  if (lastExportedAt === null) return t('exporting.neverExported');
  const { day } = getMomentAt(clock, lastExportedAt);
  return t('exporting.lastExported', { date: formatDate(day, primaryCalendar) });
}
