import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/layout/SettingsRow';
import { useAppNavigation } from '@/hooks/navigation';
import { useBackupState, useBackupTimeFormat } from '@/hooks/useBackups';
import { getLatestBackup } from '@/session/backups/backupState';

import { useBackupStatus } from './useBackupStatus';

/** The row in Settings. */
export function BackupRow() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const formatBackupTime = useBackupTimeFormat();
  const status = useBackupStatus();
  const latestBackup = getLatestBackup(useBackupState());

  function describeStatus(): string {
    if (status === 'verified' && latestBackup) {
      return t('backup.lastBackupShort', { time: formatBackupTime(latestBackup.timestamp) });
    }
    const isUnset = status === 'needsKey' || status === 'needsDirectory';
    return t(`backup.status.${isUnset ? 'noBackup' : status}.title`);
  }

  return (
    <SettingsRow
      icon="shield-checkmark"
      label={t('backup.title')}
      description={describeStatus()}
      onPress={() => navigate('Backup')}
    />
  );
}
