import { useBackupState } from '@/hooks/useBackups';
import { useClockValue } from '@/hooks/useClock';

import { getBackupStatus, type BackupStatus } from './backupStatus';

export function useBackupStatus(): BackupStatus {
  const state = useBackupState();
  return useClockValue((now) => getBackupStatus(state, now.timestamp));
}
