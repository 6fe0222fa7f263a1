export { BackupCard } from './BackupCard';
export { BackupRow } from './BackupRow';
export { BackupScreen } from './BackupScreen';
export { RecoveryKeyScreen } from './key/RecoveryKeyScreen';
export { BackupSummary } from './restore/BackupSummary';
export { OpeningSteps } from './restore/OpeningSteps';
export { RestoreScreen } from './restore/RestoreScreen';
export { useBackupOpener, type BackupOpener } from './restore/useBackupOpener';
export { useAutomaticBackup } from './useAutomaticBackup';
