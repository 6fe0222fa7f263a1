import { useEffect } from 'react';

import { truncateWal } from '@/db/wal';
import { useIsLocked, useJournal } from '@/hooks/JournalContext';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useBackups, useBackupState } from '@/hooks/useBackups';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/services/ServicesContext';

import { useActiveDayCount } from './useActiveDayCount';

/** Leaves the disk to the first screen, and to the save that usually follows an unlock. */
const BACKUP_DELAY_MILLISECONDS = 3_000;

/** Makes a backup when one is due: after an unlock, a return, a write or midnight. */
export function useAutomaticBackup(): void {
  const { reportError } = useServices();
  const { database } = useJournal();
  const backups = useBackups();
  const { record, isRunning } = useBackupState();
  const isLocked = useIsLocked();
  const isInUse = useAppStatus() === 'active' && !isLocked;
  const isEnabled = Boolean(record?.isAutomatic && record.directory);
  const today = useToday();
  // Every write refetches every query.
  const lastWriteTime = useActiveDayCount().dataUpdatedAt;

  useEffect(() => {
    if (isInUse) void backups.refresh();
  }, [backups, isInUse]);

  useEffect(() => {
    if (!isInUse || !isEnabled) return;
    const timeoutId = setTimeout(() => void backups.backUpIfDue(), BACKUP_DELAY_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, [backups, isInUse, isEnabled, today, lastWriteTime]);

  // The snapshot of a backup keeps a save from truncating the WAL.
  useEffect(() => {
    if (isRunning) return () => void truncateWal(database, reportError);
  }, [database, isRunning, reportError]);
}
