import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/layout/Screen';
import { ErrorState } from '@/components/status/EmptyState';
import { ProgressView } from '@/components/status/ProgressView';
import { DEFAULT_MERGE_CHOICES, type PreparedBackup } from '@/db/backup';
import { DoneStep } from '@/features/import';
import { useJournal } from '@/hooks/JournalContext';
import { useBackupState } from '@/hooks/useBackups';
import { getLatestBackup } from '@/session/backups/backupState';

import { hasPreferenceChanges, MergePreview } from './MergePreview';
import { OpeningSteps } from './OpeningSteps';
import { useBackupMerge } from './useBackupMerge';
import { useBackupOpener, type BackupOpener } from './useBackupOpener';

function MergeSteps({ backup, opener }: { backup: PreparedBackup; opener: BackupOpener }) {
  const { t } = useTranslation();
  const { state, fraction, previewMerge, confirmMerge, cancelTask } = useBackupMerge(
    backup,
    opener.reset,
  );
  const [choices, setChoices] = useState(DEFAULT_MERGE_CHOICES);

  // Leaving would roll the merge back without a word, so only Cancel stops it.
  usePreventRemove(state.step === 'merging', () => undefined);

  switch (state.step) {
    case 'planning':
    case 'merging':
      return (
        <ProgressView
          title={t(`backup.restore.${state.step}`)}
          message={t('backup.restore.progressMessage')}
          fraction={fraction}
          onCancel={cancelTask}
        />
      );
    case 'error':
      return <ErrorState error={state.error} onRetry={previewMerge} />;
    case 'preview':
      return (
        <MergePreview
          backup={backup}
          plan={state.plan}
          choices={choices}
          onChangeChoices={setChoices}
          onConfirm={() => confirmMerge(state.plan, choices)}
          onChooseFile={opener.chooseFile}
        />
      );
    case 'done':
      return (
        <DoneStep
          summary={state.summary}
          hasRestoredPreferences={choices.restoresPreferences && hasPreferenceChanges(state.plan)}
          hasSkippedAppearance={
            choices.restoresPreferences && state.plan.preferencePlan.skipsPremiumAppearance
          }
        />
      );
  }
}

/** Merges a backup into the open journal. */
export function RestoreScreen() {
  const { t } = useTranslation();
  const opener = useBackupOpener(useJournal().temporaryFiles);
  const latestBackup = getLatestBackup(useBackupState());
  return (
    <StackScreen title={t('backup.restore.title')}>
      <OpeningSteps opener={opener} keptBackup={latestBackup}>
        {(backup) => <MergeSteps backup={backup} opener={opener} />}
      </OpeningSteps>
    </StackScreen>
  );
}
