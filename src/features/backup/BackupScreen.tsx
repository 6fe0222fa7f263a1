import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { StackScreen } from '@/components/layout/Screen';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';
import { ErrorState, LoadingState } from '@/components/status/EmptyState';
import type { BackupRecord } from '@/domain/backupRecord';
import { useAppNavigation } from '@/hooks/navigation';
import { useBackups, useBackupState } from '@/hooks/useBackups';

import { BackupOptions } from './BackupOptions';
import { StatusCard } from './StatusCard';
import { useBackupActions } from './useBackupActions';
import { useBackupStatus } from './useBackupStatus';

const BENEFITS = [
  ['encrypted', 'key'],
  ['automatic', 'sync'],
  ['offline', 'cloud-offline'],
] as const;

function Introduction({ onSetUp }: { onSetUp: () => void }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <ScreenScrollWithFooter footer={<Button label={t('backup.setUp')} onPress={onSetUp} />}>
      <StatusCard status="needsKey" />
      <Card className="gap-4 p-4">
        {BENEFITS.map(([name, icon]) => (
          <FeatureRow
            key={name}
            icon={icon}
            title={t(`backup.benefits.${name}.title`)}
            description={t(`backup.benefits.${name}.description`)}
          />
        ))}
      </Card>
      <Button
        label={t('backup.restore.title')}
        variant="plain"
        onPress={() => navigate('Restore')}
      />
    </ScreenScrollWithFooter>
  );
}

function BackupContent({ record }: { record: BackupRecord }) {
  const { t } = useTranslation();
  const status = useBackupStatus();
  const actions = useBackupActions();
  if (status === 'needsKey') return <Introduction onSetUp={actions.openRecoveryKey} />;

  const footer =
    status === 'needsDirectory' || status === 'directoryUnavailable' ? (
      <Button
        label={t('backup.chooseDirectory')}
        icon="folder-open"
        onPress={actions.chooseDirectory}
      />
    ) : (
      <Button
        label={t('backup.backUpNow')}
        isBusy={status === 'running'}
        onPress={actions.backUpNow}
      />
    );

  return (
    <ScreenScrollWithFooter footer={footer}>
      <StatusCard status={status} />
      <BackupOptions record={record} actions={actions} />
    </ScreenScrollWithFooter>
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  const backups = useBackups();
  const { record, readError } = useBackupState();
  useFocusEffect(useCallback(() => void backups.refresh(), [backups]));

  const placeholder = readError ? (
    <ErrorState error={readError} onRetry={backups.refresh} />
  ) : (
    <LoadingState />
  );
  return (
    <StackScreen title={t('backup.title')}>
      {record ? <BackupContent record={record} /> : placeholder}
    </StackScreen>
  );
}
