export {
  prepareBackup,
  withConnection,
  writeBackup,
  type BackupFile,
  type PreparedBackup,
} from './backupFile';
export { copyBackup, getRestoredSettings, isJournalEmpty } from './copyBackup';
export { countActiveDays, readJournalTotals } from './journalTotals';
export {
  DEFAULT_MERGE_CHOICES,
  mergeBackup,
  planBackupMerge,
  type BackupMergeChoices,
  type BackupMergePlan,
} from './mergeBackup';
