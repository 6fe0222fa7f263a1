import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FeatureRow } from '@/components/layout/FeatureRow';
import { useBackups, useBackupState, useBackupTimeFormat } from '@/hooks/useBackups';
import { getLatestBackup } from '@/session/backups/backupState';

/** Says before a reset whether a backup exists. It names no journal, so it suits the disguise. */
export function BackupNotice() {
  const { t } = useTranslation();
  const backups = useBackups();
  const state = useBackupState();
  const formatBackupTime = useBackupTimeFormat();
  useEffect(() => void backups.refresh(), [backups]);

  const latestBackup = getLatestBackup(state);
  if (latestBackup) {
    const time = formatBackupTime(latestBackup.timestamp);
    return (
      <FeatureRow
        icon="shield-checkmark"
        title={t('backup.reset.exists.title')}
        description={t('backup.reset.exists.description', { time })}
      />
    );
  }
  const textGroup = Array.isArray(state.fileIds) ? 'none' : 'unconfirmed';
  return (
    <FeatureRow
      icon="shield-half"
      tone="accent"
      title={t(`backup.reset.${textGroup}.title`)}
      description={t(`backup.reset.${textGroup}.description`)}
    />
  );
}
