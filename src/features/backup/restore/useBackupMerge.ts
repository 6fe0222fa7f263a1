import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showSaveErrorToast } from '@/components/overlays/toast';
import {
  mergeBackup,
  planBackupMerge,
  type BackupMergeChoices,
  type BackupMergePlan,
  type PreparedBackup,
} from '@/db/backup';
import type { MergeSummary } from '@/db/merge';
import { useIdentityCheck } from '@/features/lock';
import { useJournal } from '@/hooks/JournalContext';
import { useBackups } from '@/hooks/useBackups';
import { useWrite } from '@/hooks/useDatabaseMutation';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTaskProgress } from '@/hooks/useTaskProgress';
import { CancelledError } from '@/lib/cancellableProgress';
import { getCurrentMoment } from '@/services/clock';
import { useServices } from '@/services/ServicesContext';

type MergeState =
  | { step: 'planning' | 'merging' }
  | { step: 'error'; error: unknown }
  | { step: 'preview'; plan: BackupMergePlan }
  | { step: 'done'; plan: BackupMergePlan; summary: MergeSummary };

/** Previews the merge of `backup` on mount. `onCancel` is called when the user stops the preview. */
export function useBackupMerge(backup: PreparedBackup, onCancel: () => void) {
  const { t } = useTranslation();
  const { backupFiles, clock, haptics, reminders, reportError } = useServices();
  const { database } = useJournal();
  const backups = useBackups();
  const confirmIdentity = useIdentityCheck();
  const write = useWrite();
  const [state, setState] = useState<MergeState>({ step: 'planning' });
  const { fraction, startTask, cancelTask } = useTaskProgress();

  const previewMerge = useSingleFlight(async () => {
    const reportProgress = startTask();
    setState({ step: 'planning' });
    try {
      const plan = await database.read((sql) =>
        planBackupMerge(sql, backupFiles, backup, getCurrentMoment(clock), reportProgress),
      );
      setState({ step: 'preview', plan });
    } catch (error) {
      if (error instanceof CancelledError) return onCancel();
      reportError(error, 'planBackupMerge');
      setState({ step: 'error', error });
    }
  });

  const previewOnMount = useEffectEvent(previewMerge);
  useEffect(() => previewOnMount(), []);

  const confirmMerge = useSingleFlight(
    async (plan: BackupMergePlan, choices: BackupMergeChoices) => {
      // A journal without a key takes that of `backup`, whose owner can then read every later backup.
      const adoptsKey = !backups.store.getState().record?.recoveryKey;
      if (adoptsKey && !(await confirmIdentity({ title: t('backup.restore.title') }))) return;
      const reportProgress = startTask();
      setState({ step: 'merging' });
      try {
        await reportProgress(0);
        const target = { database, write };
        const summary = await mergeBackup(target, backupFiles, backup, choices, reportProgress);
        haptics.play('success');
        setState({ step: 'done', plan, summary });
      } catch (error) {
        if (!(error instanceof CancelledError)) {
          reportError(error, 'mergeBackup');
          showSaveErrorToast(error);
        }
        return setState({ step: 'preview', plan });
      }
      await backups.adoptRecoveryKey(backup.recoveryKey);
      // A new phone has not asked yet, and would drop the restored reminder.
      if (choices.restoresPreferences && plan.preferencePlan.changes.reminderTime) {
        await reminders.requestPermission();
      }
    },
  );

  return { state, fraction, previewMerge, confirmMerge, cancelTask };
}
