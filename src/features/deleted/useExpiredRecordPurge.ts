import { useEffect } from 'react';

import { hasExpiredRecords, purgeExpiredRecords } from '@/db/deletion';
import { getRetentionCutoff } from '@/domain/retention';
import { useJournal } from '@/hooks/JournalContext';
import { useWrite } from '@/hooks/useDatabaseMutation';
import { useServices } from '@/services/ServicesContext';

/** Purges on mount. It reads first, so that a launch with nothing to purge makes no write. */
export function useExpiredRecordPurge(): void {
  const { clock } = useServices();
  const { database } = useJournal();
  const write = useWrite();

  useEffect(() => {
    async function purgeIfNeeded() {
      const cutoff = getRetentionCutoff(clock.getTimestamp());
      if (await database.read((sql) => hasExpiredRecords(sql, cutoff))) {
        await write((transaction) => purgeExpiredRecords(transaction, cutoff));
      }
    }
    // Recently deleted hides expired records, and the next launch tries again.
    purgeIfNeeded().catch(() => undefined);
  }, [clock, database, write]);
}
