import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';
import { SettingsGroup, SwitchRow } from '@/components/layout/SettingsRow';
import { EmptyState } from '@/components/status/EmptyState';
import { AlertText } from '@/components/text/AlertText';

import { DifferingVersionsSwitch } from './DifferingVersionsSwitch';
import { FileCard } from './FileCard';
import { Footnote } from './Footnote';
import type { ImportChoices } from './importContent';
import { NoticeList } from './NoticeList';
import { listOmissionKinds, OmissionCard } from './OmissionCard';
import { SkippedAppearanceNote } from './SkippedAppearanceNote';
import { SummaryCard } from './SummaryCard';
import { UnknownMoodList } from './UnknownMoodList';
import type { PreviewState } from './useImportFlow';

interface PreviewStepProps extends PreviewState {
  onChangeChoices: (changes: Partial<ImportChoices>) => void;
  onConfirm: () => void;
  onChooseFile: () => void;
}

function PreferencesSwitch({ preview, choices, onChangeChoices }: PreviewStepProps) {
  const { t } = useTranslation();
  return (
    <>
      <SettingsGroup>
        <SwitchRow
          icon="options"
          label={t('importing.preferences.label')}
          description={t('importing.preferences.description')}
          isOn={choices.restoresPreferences}
          onChange={(restoresPreferences) => onChangeChoices({ restoresPreferences })}
        />
      </SettingsGroup>
      {choices.restoresPreferences && preview.preferencePlan.changes.iconId && (
        <Footnote icon="apps-outline" text={t('importing.preferences.iconChange')} />
      )}
    </>
  );
}

function NothingNew({ preview, onChooseFile }: PreviewStepProps) {
  const { t } = useTranslation();
  const hasOmissions = listOmissionKinds(preview.omissionCounts).length > 0;
  return (
    <ScreenScrollWithFooter
      footer={
        <Button label={t('importing.chooseAnother')} icon="folder-open" onPress={onChooseFile} />
      }
    >
      <EmptyState
        illustration="book"
        title={t('importing.nothingNew.title')}
        message={t(`importing.nothingNew.${hasOmissions ? 'messageWithOmissions' : 'message'}`)}
      />
      <OmissionCard title={t('importing.omissions.previewTitle')} counts={preview.omissionCounts} />
      {preview.preferencePlan.skipsPremiumAppearance && <SkippedAppearanceNote />}
    </ScreenScrollWithFooter>
  );
}

export function PreviewStep(props: PreviewStepProps) {
  const { t } = useTranslation();
  const { fileName, content, preview, choices, onChangeChoices } = props;
  const { summary, dayRange } = preview;
  const hasPreferenceChanges = Object.keys(preview.preferencePlan.changes).length > 0;
  const hasDifferingRecords = summary.differingCount > 0;
  const { source, unknownMoods, notices } = content;
  const hasChoices = hasPreferenceChanges || hasDifferingRecords || unknownMoods.length > 0;
  if (!summary.hasChanges && !hasChoices) return <NothingNew {...props} />;

  const hasChangedFace = [...preview.previousScoresByLabel].some(
    ([label, score]) => choices.scoresByLabel.get(label) !== score,
  );
  const unscoredCount = unknownMoods.length - choices.scoresByLabel.size;
  const hasChosenChanges =
    summary.hasChanges ||
    hasChangedFace ||
    choices.addsDifferingVersions ||
    (hasPreferenceChanges && choices.restoresPreferences);
  const canImport = unscoredCount === 0 && hasChosenChanges;
  const footer = (
    <>
      {unscoredCount > 0 && (
        <AlertText variant="caption" color="accent" align="center">
          {t('importing.unknownMoods.remaining', { count: unscoredCount })}
        </AlertText>
      )}
      <Button label={t('importing.confirm')} disabled={!canImport} onPress={props.onConfirm} />
    </>
  );

  return (
    <ScreenScrollWithFooter footer={footer}>
      <FileCard source={source} fileName={fileName} dayRange={dayRange} />
      <NoticeList notices={notices} severity="warning" />
      {unknownMoods.length > 0 && (
        <UnknownMoodList
          unknownMoods={unknownMoods}
          scoresByLabel={choices.scoresByLabel}
          onChange={(scoresByLabel) => onChangeChoices({ scoresByLabel })}
        />
      )}
      {preview.previousScoresByLabel.size > 0 && (
        <Footnote icon="time-outline" text={t('importing.unknownMoods.previousFaces')} />
      )}
      <SummaryCard summary={summary} />
      <OmissionCard title={t('importing.omissions.previewTitle')} counts={preview.omissionCounts} />
      {hasDifferingRecords && (
        <DifferingVersionsSwitch
          differingCount={summary.differingCount}
          isOn={choices.addsDifferingVersions}
          onChange={(addsDifferingVersions) => onChangeChoices({ addsDifferingVersions })}
        />
      )}
      {hasPreferenceChanges && <PreferencesSwitch {...props} />}
      {choices.restoresPreferences && preview.preferencePlan.skipsPremiumAppearance && (
        <SkippedAppearanceNote />
      )}
      <NoticeList notices={notices} severity="note" />
      <Button label={t('importing.chooseAnother')} variant="plain" onPress={props.onChooseFile} />
    </ScreenScrollWithFooter>
  );
}
