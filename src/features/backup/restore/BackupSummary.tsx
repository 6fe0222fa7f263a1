import { useTranslation } from 'react-i18next';

import type { PreparedBackup } from '@/db/backup';
import { useBackupTimeFormat } from '@/hooks/useBackups';

import { CountsLine, SkyCard, SkyCardLine } from '../SkyCard';

export function BackupSummary({ backup }: { backup: PreparedBackup }) {
  const { t } = useTranslation();
  const time = useBackupTimeFormat()(backup.timestamp);
  return (
    <SkyCard icon="lock-open" title={t('backup.restore.opened')}>
      <SkyCardLine text={t('backup.restore.madeAt', { time })} />
      <CountsLine counts={backup.counts} />
    </SkyCard>
  );
}
