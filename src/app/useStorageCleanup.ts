import { useEffect } from 'react';

import { truncateWal } from '@/db/wal';
import { useJournal } from '@/hooks/JournalContext';
import { useForegroundCount } from '@/hooks/useForegroundCount';
import { useServices } from '@/services/ServicesContext';

/** At launch and on each return, removes old temporary files and a WAL that a kill left behind. */
export function useStorageCleanup(): void {
  const { reportError } = useServices();
  const { database, temporaryFiles } = useJournal();
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    void temporaryFiles.deleteIfExpired();
    void truncateWal(database, reportError);
  }, [database, temporaryFiles, reportError, foregroundCount]);
}
