import { useTranslation } from 'react-i18next';

import { showSaveErrorToast, showToast } from '@/components/overlays/toast';
import { useIdentityCheck } from '@/features/lock';
import { useAppNavigation } from '@/hooks/navigation';
import { useBackups } from '@/hooks/useBackups';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useServices } from '@/services/ServicesContext';

/** A `useSingleFlight` for a change of the backup record, whose failure shows a toast. */
export function useRecordChange<Arguments extends unknown[]>(
  change: (...changeArguments: Arguments) => Promise<unknown>,
) {
  return useSingleFlight(async (...changeArguments: Arguments) => {
    try {
      await change(...changeArguments);
    } catch (error) {
      showSaveErrorToast(error);
      throw error;
    }
  });
}

export function useBackupActions() {
  const { t } = useTranslation();
  const { backupDirectories, haptics, reportError } = useServices();
  const { navigate } = useAppNavigation();
  const backups = useBackups();
  const confirmIdentity = useIdentityCheck();

  /** The status card shows the result. */
  async function runBackup(): Promise<void> {
    haptics.play((await backups.backUpNow()) ? 'success' : 'warning');
  }

  async function pickDirectory() {
    try {
      return await backupDirectories.pick();
    } catch (error) {
      reportError(error, 'pickBackupDirectory');
      showToast({ message: t('backup.pickError'), isError: true });
      return null;
    }
  }

  return {
    backUpNow: useRecordChange(runBackup),
    setAutomatic: useRecordChange(backups.setAutomatic),

    chooseDirectory: useRecordChange(async () => {
      const directory = await pickDirectory();
      if (!directory) return;
      await backups.setDirectory(directory);
      await runBackup();
    }),

    // A new key needs the check too: with it, anyone could read the next backup.
    openRecoveryKey: useSingleFlight(async () => {
      if (await confirmIdentity({ title: t('backup.key.title') })) navigate('RecoveryKey');
    }),
  };
}
