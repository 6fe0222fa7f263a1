import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/layout/Screen';

import { DoneStep } from './DoneStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { RefusalStep } from './RefusalStep';
import { StartStep } from './StartStep';
import { useImportFlow } from './useImportFlow';

function CurrentStep() {
  const { state, chooseFile, changeChoices, confirmImport, cancelImport } = useImportFlow();

  // Leaving would roll the merge back without a word, so only Cancel stops it.
  usePreventRemove(state.step === 'merging', () => undefined);

  switch (state.step) {
    case 'start':
      return <StartStep onChooseFile={chooseFile} />;
    case 'reading':
    case 'merging':
      return <ProgressStep {...state} onCancel={cancelImport} />;
    case 'refused':
      return <RefusalStep refusal={state.refusal} onChooseFile={chooseFile} />;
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
