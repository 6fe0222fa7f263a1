import { isBackupOld, type BackupFailure } from '@/domain/backupRecord';
import {
  getLastingFailure,
  getLatestBackup,
  type BackupState,
} from '@/session/backups/backupState';

export type BackupStatus =
  | 'checking'
  | 'needsKey'
  | 'needsDirectory'
  | 'running'
  | BackupFailure
  | 'noBackup'
  | 'paused'
  | 'verified';

/** The one thing that the Backup screen says first. */
export function getBackupStatus(state: BackupState, timestamp: number): BackupStatus {
  const { record, fileIds, isRunning } = state;
  if (!record) return 'checking';
  if (!record.recoveryKey) return 'needsKey';
  if (!record.directory) return 'needsDirectory';
  if (isRunning) return 'running';
  if (fileIds === 'unknown') return 'checking';

  const failure = getLastingFailure(state) ?? record.failure;
  if (failure) return failure;
  const latestBackup = getLatestBackup(state);
  if (!latestBackup) return 'noBackup';
  return !record.isAutomatic && isBackupOld(latestBackup, timestamp) ? 'paused' : 'verified';
}
