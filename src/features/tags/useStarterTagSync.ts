import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { areStarterTagsOutdated, updateStarterTags } from '@/db/starterTags';
import { useIsLocked } from '@/hooks/JournalContext';
import { useWrite } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { listStarterTags } from '@/i18n/starterTags';
import { useServices } from '@/services/ServicesContext';

/** Keeps the unedited starter tags in the interface language, also after an import. */
export function useStarterTagSync(): void {
  const { t, i18n } = useTranslation();
  const { reportError } = useServices();
  const write = useWrite();
  const starterTags = useMemo(() => listStarterTags(t), [t]);
  const { data: isOutdated } = useDatabaseQuery(
    ['areStarterTagsOutdated', i18n.language],
    (sql) => areStarterTagsOutdated(sql, starterTags),
    { enabled: !useIsLocked() },
  );

  useEffect(() => {
    if (!isOutdated) return;
    write((transaction) => updateStarterTags(transaction, starterTags)).catch((error: unknown) =>
      reportError(error, 'updateStarterTags'),
    );
  }, [isOutdated, starterTags, write, reportError]);
}
