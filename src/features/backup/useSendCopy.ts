import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { classifyStorageError } from '@/domain/storageFailure';
import { useIsLocked } from '@/hooks/JournalContext';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useBackups } from '@/hooks/useBackups';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useServices } from '@/services/ServicesContext';

/** Makes a new backup for the share sheet. It is never recorded, because sharing has no result. */
export function useSendCopy() {
  const { t } = useTranslation();
  const { backupFiles, reportError } = useServices();
  const backups = useBackups();
  const isLocked = useIsLocked();
  // The share sheet would draw above the lock screen.
  const canShare = useAppStatus() === 'active' && !isLocked;
  const [isPreparing, setIsPreparing] = useState(false);
  const [copy, setCopy] = useState<{ uri: string; isShared: boolean } | null>(null);

  const sendCopy = useSingleFlight(async () => {
    setIsPreparing(true);
    try {
      setCopy({ uri: await backups.createCopy(), isShared: false });
    } catch (error) {
      reportError(error, 'createBackupCopy');
      showToast({ message: t(`backup.copyErrors.${classifyStorageError(error)}`), isError: true });
    }
    setIsPreparing(false);
  });

  const shareCopy = useEffectEvent(async (uri: string) => {
    try {
      await backupFiles.share(uri);
    } catch (error) {
      reportError(error, 'shareBackup');
      showToast({ message: t('exporting.shareError'), isError: true });
    }
  });

  if (copy && !copy.isShared && canShare) setCopy({ ...copy, isShared: true });
  useEffect(() => {
    if (copy?.isShared) void shareCopy(copy.uri);
  }, [copy]);

  return { isPreparing, sendCopy };
}
