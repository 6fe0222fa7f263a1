import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow, SwitchRow } from '@/components/layout/SettingsRow';
import { AppText } from '@/components/text/AppText';
import type { BackupRecord } from '@/domain/backupRecord';
import { useAppNavigation } from '@/hooks/navigation';

import type { useBackupActions } from './useBackupActions';
import { useSendCopy } from './useSendCopy';

interface BackupOptionsProps {
  record: BackupRecord;
  actions: ReturnType<typeof useBackupActions>;
}

/** The rows of a journal that has a recovery key. */
export function BackupOptions({ record, actions }: BackupOptionsProps) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { isPreparing, sendCopy } = useSendCopy();
  const { directory, isAutomatic } = record;

  return (
    <>
      <SettingsGroup>
        {directory && (
          <SwitchRow
            icon="sync"
            label={t('backup.automatic')}
            isOn={isAutomatic}
            onChange={actions.setAutomatic}
          />
        )}
        {directory && (
          <SettingsRow
            icon="folder"
            label={t('backup.directory')}
            value={directory.name ?? undefined}
            onPress={actions.chooseDirectory}
          />
        )}
        <SettingsRow icon="key" label={t('backup.key.title')} onPress={actions.openRecoveryKey} />
      </SettingsGroup>
      <AppText variant="caption" color="textSubtle" className="px-1">
        {t('backup.locationNote')}
      </AppText>
      <SettingsGroup>
        <SettingsRow
          icon="share"
          label={t('backup.sendCopy')}
          description={isPreparing ? t('backup.preparingCopy') : undefined}
          onPress={sendCopy}
        />
        <SettingsRow
          icon="download"
          label={t('backup.restore.title')}
          onPress={() => navigate('Restore')}
        />
      </SettingsGroup>
    </>
  );
}
