import {
  findLastingFailure,
  findLatestBackup,
  type BackupFailure,
  type BackupRecord,
  type DirectoryReference,
  type VerifiedBackup,
} from '@/domain/backupRecord';

export interface BackupState {
  /** Null until secure storage has been read. */
  record: BackupRecord | null;
  /** Why the last read of the record failed. */
  readError: unknown;
  /** What the directory held when it was last listed. */
  fileIds: string[] | 'unknown' | 'unavailable';
  isRunning: boolean;
  /** The failure of the last attempt, when secure storage rejected it too, as on a full disk. */
  unstoredFailure: BackupFailure | null;
}

/** A backup that outlives a reset, and where it is. */
export interface KeptBackup extends VerifiedBackup {
  directory: DirectoryReference;
}

export const INITIAL_BACKUP_STATE: BackupState = {
  record: null,
  readError: null,
  fileIds: 'unknown',
  isRunning: false,
  unstoredFailure: null,
};

/** Null unless the last listing of the directory had the file. */
export function getLatestBackup({ record, fileIds }: BackupState): KeptBackup | null {
  if (!record?.directory || !Array.isArray(fileIds)) return null;
  const backup = findLatestBackup(record, fileIds);
  return backup && { ...backup, directory: record.directory };
}

/** The failure that the user has to act on. */
export function getLastingFailure(state: BackupState): BackupFailure | null {
  const { record, fileIds, isRunning, unstoredFailure } = state;
  if (!record?.directory || isRunning) return null;
  if (fileIds === 'unavailable') return 'directoryUnavailable';
  return unstoredFailure ?? findLastingFailure(record);
}
