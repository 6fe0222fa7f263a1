import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';
import { SettingsGroup, SwitchRow } from '@/components/layout/SettingsRow';
import type { BackupMergeChoices, BackupMergePlan, PreparedBackup } from '@/db/backup';
import {
  DifferingVersionsSwitch,
  Footnote,
  SkippedAppearanceNote,
  SummaryCard,
} from '@/features/import';

import { BackupSummary } from './BackupSummary';

interface MergePreviewProps {
  backup: PreparedBackup;
  plan: BackupMergePlan;
  choices: BackupMergeChoices;
  onChangeChoices: (choices: BackupMergeChoices) => void;
  onConfirm: () => void;
  onChooseFile: () => void;
}

export function hasPreferenceChanges({ preferencePlan }: BackupMergePlan): boolean {
  return Object.keys(preferencePlan.changes).length > 0;
}

export function MergePreview(props: MergePreviewProps) {
  const { backup, plan, choices, onChangeChoices } = props;
  const { t } = useTranslation();
  const { summary, preferencePlan } = plan;
  const { restoresPreferences, addsDifferingVersions } = choices;
  const hasChosenChanges =
    summary.hasChanges ||
    addsDifferingVersions ||
    (restoresPreferences && hasPreferenceChanges(plan));

  const footer = (
    <Button
      label={t('backup.restore.confirm')}
      disabled={!hasChosenChanges}
      onPress={props.onConfirm}
    />
  );

  return (
    <ScreenScrollWithFooter footer={footer}>
      <BackupSummary backup={backup} />
      <Footnote
        icon="git-merge-outline"
        text={t(summary.hasChanges ? 'backup.restore.mergeNote' : 'backup.restore.nothingNew')}
      />
      <SummaryCard summary={summary} />
      {summary.differingCount > 0 && (
        <DifferingVersionsSwitch
          differingCount={summary.differingCount}
          isOn={addsDifferingVersions}
          onChange={(isOn) => onChangeChoices({ ...choices, addsDifferingVersions: isOn })}
        />
      )}
      {hasPreferenceChanges(plan) && (
        <SettingsGroup>
          <SwitchRow
            icon="options"
            label={t('importing.preferences.label')}
            description={t('importing.preferences.description')}
            isOn={restoresPreferences}
            onChange={(isOn) => onChangeChoices({ ...choices, restoresPreferences: isOn })}
          />
        </SettingsGroup>
      )}
      {restoresPreferences && preferencePlan.changes.iconId && (
        <Footnote icon="apps-outline" text={t('importing.preferences.iconChange')} />
      )}
      {restoresPreferences && preferencePlan.skipsPremiumAppearance && <SkippedAppearanceNote />}
      <Button
        label={t('backup.restore.chooseAnother')}
        variant="plain"
        onPress={props.onChooseFile}
      />
    </ScreenScrollWithFooter>
  );
}
