import { useEffect } from 'react';

import { overwriteErasedText } from '@/db/erasedText';
import { indexBacklog } from '@/db/search';
import { useJournal } from '@/hooks/JournalContext';
import { useForegroundCount } from '@/hooks/useForegroundCount';
import { useServices } from '@/services/ServicesContext';

/**
 * At launch and on each return, removes old temporary files, and finishes the indexing and the WAL
 * that a kill left behind. On leaving, overwrites what remains of erased text.
 */
export function useStorageCleanup(): void {
  const { appState, reportError } = useServices();
  const { database, temporaryFiles } = useJournal();
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    void temporaryFiles.deleteIfExpired();
    void indexBacklog(database, reportError);
  }, [database, temporaryFiles, reportError, foregroundCount]);

  // In the background, no screen waits for the database.
  useEffect(
    () =>
      appState.subscribe((status) => {
        if (status === 'background') void overwriteErasedText(database, reportError);
      }),
    [appState, database, reportError],
  );
}
