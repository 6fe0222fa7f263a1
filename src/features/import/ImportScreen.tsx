import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/layout/Screen';
import { ProgressView } from '@/components/status/ProgressView';

import { CopyingStep } from './CopyingStep';
import { DoneStep } from './DoneStep';
import { ErrorStep } from './ErrorStep';
import { PreviewStep } from './PreviewStep';
import { StartStep } from './StartStep';
import { useImportFlow } from './useImportFlow';

function CurrentStep() {
  const { t } = useTranslation();
  const { state, fraction, chooseFile, changeChoices, confirmImport, cancelImport } =
    useImportFlow();

  // Leaving would roll the merge back without a word, so only Cancel stops it.
  usePreventRemove(state.step === 'merging', () => undefined);

  switch (state.step) {
    case 'start':
      return <StartStep onChooseFile={chooseFile} />;
    case 'copying':
      return <CopyingStep />;
    case 'reading':
    case 'merging':
      return (
        <ProgressView
          title={t(`importing.${state.step}.title`)}
          message={t(`importing.${state.step}.message`)}
          fraction={fraction}
          onCancel={cancelImport}
        />
      );
    case 'error': {
      const { details, partialImport } = state;
      return (
        <ErrorStep
          details={details}
          onChooseFile={chooseFile}
          onImportRest={partialImport && (() => confirmImport(partialImport))}
        />
      );
    }
    case 'preview':
      return (
        <PreviewStep
          {...state}
          onChangeChoices={changeChoices}
          onConfirm={() => confirmImport(state)}
          onChooseFile={chooseFile}
        />
      );
    case 'done':
      return <DoneStep {...state} />;
  }
}

export function ImportScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('importing.title')}>
      <CurrentStep />
    </StackScreen>
  );
}
