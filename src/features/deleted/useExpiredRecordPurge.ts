import { useEffect } from 'react';

import { hasExpiredRecords, purgeExpiredRecords } from '@/db/deletion';
import { getRetentionCutoff } from '@/domain/retention';
import { useIsLocked, useJournal } from '@/hooks/JournalContext';
import { useWrite } from '@/hooks/useDatabaseMutation';
import { useServices } from '@/services/ServicesContext';

/** Purges after each unlock. While locked, anyone could move the clock and have records erased. */
export function useExpiredRecordPurge(): void {
  const { clock, reportError } = useServices();
  const { database } = useJournal();
  const isLocked = useIsLocked();
  const write = useWrite();

  useEffect(() => {
    if (isLocked) return;
    async function purgeIfNeeded() {
      const cutoff = getRetentionCutoff(clock.getTimestamp());
      // A write would reload every query, so an unlock with nothing to purge only reads.
      if (await database.read((sql) => hasExpiredRecords(sql, cutoff))) {
        await write((transaction) => purgeExpiredRecords(transaction, cutoff));
      }
    }
    // Lists and exports omit expired records, and the next unlock tries again.
    purgeIfNeeded().catch((error: unknown) => reportError(error, 'purgeExpiredRecords'));
  }, [isLocked, clock, database, write, reportError]);
}
