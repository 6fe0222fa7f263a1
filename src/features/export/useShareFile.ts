import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { useIsLocked, useJournal } from '@/hooks/JournalContext';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useServices } from '@/services/ServicesContext';

import { MIME_TYPES, type ExportFile } from './createExportFile';

/** Opens the share sheet for `file` once, and returns the function that opens it again. */
export function useShareFile(file: ExportFile, onShared?: () => void): () => void {
  const { t } = useTranslation();
  const { exportFiles, reportError } = useServices();
  const { temporaryFiles } = useJournal();
  const isLocked = useIsLocked();
  // The share sheet would draw above the lock screen and hand the journal to anyone.
  const canShare = useAppStatus() === 'active' && !isLocked;
  const hasOpenedRef = useRef(false);

  const shareFile = useSingleFlight(async () => {
    if (!canShare) return;
    // Not `keepDuring`: on Android, sharing resolves only on the user's return, which can take days.
    temporaryFiles.recordUse();
    try {
      await exportFiles.share(file.uri, MIME_TYPES[file.extension]);
    } catch (error) {
      reportError(error, 'shareExport');
      showToast({ message: t('exporting.shareError'), isError: true });
      return;
    }
    onShared?.();
  });

  const shareFileOnce = useEffectEvent(() => {
    // The sheet would cover the warning about a file with limitations.
    if (hasOpenedRef.current || file.limitations) return;
    hasOpenedRef.current = true;
    shareFile();
  });

  useEffect(() => {
    if (canShare) shareFileOnce();
  }, [canShare]);

  return shareFile;
}
