import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';
import { EmptyState } from '@/components/status/EmptyState';
import type { PreparedBackup } from '@/db/backup';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackupTimeFormat } from '@/hooks/useBackups';
import type { KeptBackup } from '@/session/backups/backupState';

import { KeyEntryStep } from './KeyEntryStep';
import type { BackupOpener, OpeningFailure } from './useBackupOpener';

const REQUIREMENTS = [
  ['file', 'document'],
  ['key', 'key'],
] as const;

interface StepProps {
  opener: BackupOpener;
  /** A backup that needs no picker. */
  keptBackup: KeptBackup | null;
}

function StartStep({ opener, keptBackup }: StepProps) {
  const { t } = useTranslation();
  const formatBackupTime = useBackupTimeFormat();
  const { isBusy, chooseFile, chooseKeptBackup } = opener;

  const footer = keptBackup ? (
    <>
      <Button
        label={t('backup.restore.useLatest')}
        isBusy={isBusy}
        onPress={() => chooseKeptBackup(keptBackup)}
      />
      <Button label={t('backup.restore.chooseAnother')} variant="plain" onPress={chooseFile} />
    </>
  ) : (
    <Button
      label={t('backup.restore.chooseFile')}
      icon="folder-open"
      isBusy={isBusy}
      onPress={chooseFile}
    />
  );

  return (
    <ScreenScrollWithFooter footer={footer}>
      <EmptyState
        illustration="box"
        title={t('backup.restore.start.title')}
        message={t('backup.restore.start.message')}
      />
      <Card className="gap-4 p-4">
        {REQUIREMENTS.map(([name, icon]) => (
          <FeatureRow
            key={name}
            icon={icon}
            title={t(`backup.restore.start.${name}.title`)}
            description={
              name === 'file' && keptBackup
                ? t('backup.lastBackupShort', { time: formatBackupTime(keptBackup.timestamp) })
                : t(`backup.restore.start.${name}.description`)
            }
          />
        ))}
      </Card>
    </ScreenScrollWithFooter>
  );
}

function ErrorStep({ opener, failure }: { opener: BackupOpener; failure: OpeningFailure }) {
  const { t } = useTranslation();
  const message = t(`backup.restore.errors.${failure}.message`);
  useAnnouncement(message);
  const footer = (
    <Button
      label={t('backup.restore.chooseAnother')}
      icon="folder-open"
      isBusy={opener.isBusy}
      onPress={opener.chooseFile}
    />
  );
  return (
    <ScreenScrollWithFooter footer={footer}>
      <View role="alert" className="grow">
        <EmptyState
          illustration="warning"
          title={t(`backup.restore.errors.${failure}.title`)}
          message={message}
        />
      </View>
    </ScreenScrollWithFooter>
  );
}

/** Asks for a file and its key, and then shows `children` for the verified backup. */
export function OpeningSteps(
  props: StepProps & { children: (backup: PreparedBackup) => ReactNode },
) {
  const { opener, keptBackup, children } = props;
  const { state } = opener;
  switch (state.step) {
    case 'start':
      return <StartStep opener={opener} keptBackup={keptBackup} />;
    case 'error':
      return <ErrorStep opener={opener} failure={state.failure} />;
    case 'key':
      return (
        <KeyEntryStep
          wrongKey={state.wrongKey}
          isBusy={opener.isBusy}
          onSubmit={(recoveryKey) => opener.submitKey(state.uri, recoveryKey)}
          onChooseFile={opener.chooseFile}
        />
      );
    case 'open':
      return children(state.backup);
  }
}
