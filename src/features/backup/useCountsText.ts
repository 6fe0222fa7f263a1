import { useTranslation } from 'react-i18next';

import type { BackupCounts } from '@/domain/backupRecord';
import { useLocale } from '@/i18n/LocaleProvider';

const COUNT_NAMES = ['entryCount', 'moodLogCount', 'gratitudeNoteCount', 'photoCount'] as const;

/** Lists the counts that are above zero. */
export function useCountsText(counts: BackupCounts): string {
  const { t } = useTranslation();
  const { formatList } = useLocale();
  const texts = COUNT_NAMES.filter((name) => counts[name] > 0).map((name) =>
    t(`backup.counts.${name}`, { count: counts[name] }),
  );
  return texts.length > 0 ? formatList(texts) : t('backup.counts.none');
}
