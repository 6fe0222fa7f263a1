import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/artwork/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackupState, useBackupTimeFormat } from '@/hooks/useBackups';
import { getLatestBackup } from '@/session/backups/backupState';

import type { BackupStatus } from './backupStatus';
import { CountsLine, SkyCard, SkyCardLine } from './SkyCard';

const STATUS_ICONS: Record<BackupStatus, IconName | null> = {
  checking: null,
  running: null,
  needsKey: 'shield-half',
  needsDirectory: 'folder-open',
  noBackup: 'shield-half',
  paused: 'pause',
  verified: 'shield-checkmark',
  directoryUnavailable: 'warning',
  diskFull: 'warning',
  corrupt: 'warning',
  other: 'warning',
};

export function StatusCard({ status }: { status: BackupStatus }) {
  const { t } = useTranslation();
  const formatBackupTime = useBackupTimeFormat();
  const latestBackup = getLatestBackup(useBackupState());
  const title = t(`backup.status.${status}.title`);
  const hasMessage = status !== 'verified' && status !== 'checking';
  useAnnouncement(title);

  return (
    <SkyCard icon={STATUS_ICONS[status]} title={title}>
      {hasMessage && <SkyCardLine text={t(`backup.status.${status}.message`)} />}
      {latestBackup && (
        <View className={hasMessage ? 'mt-3 self-stretch rounded-field bg-skyShade p-2' : ''}>
          <SkyCardLine
            text={t('backup.lastBackup', { time: formatBackupTime(latestBackup.timestamp) })}
          />
          <CountsLine counts={latestBackup.counts} />
        </View>
      )}
    </SkyCard>
  );
}
