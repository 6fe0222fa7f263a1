import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore, type StoreApi } from 'zustand';

import { useAppNavigation } from '@/hooks/navigation';
import type { EditorPhase } from '@/hooks/useEditorCompletion';
import { useOverlayState } from '@/hooks/useOverlayState';

import { Dialog } from './Dialog';

interface DiscardGuardProps<State> {
  store: StoreApi<State>;
  selectHasChanges: (state: State) => boolean;
  /** While `saving` the screen cannot close, and when `finished` it closes without asking. */
  phase: EditorPhase;
  /** Runs after the user confirms and before the screen closes. */
  onDiscard: () => Promise<void>;
}

/** Asks before any navigation removes a screen with unsaved changes. */
export function DiscardGuard<State>(props: DiscardGuardProps<State>) {
  const { store, selectHasChanges, phase, onDiscard } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dialog = useOverlayState<NavigationAction>();
  const hasChanges = useStore(store, selectHasChanges);
  const isSaving = phase === 'saving';
  const isFinished = phase === 'finished';

  usePreventRemove(!isFinished && (hasChanges || isSaving), ({ data }) => {
    if (!isSaving) dialog.open(data.action);
  });

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function discardChanges() {
    dialog.close();
    await onDiscard();
    if (dialog.value) navigation.dispatch(dialog.value);
  }

  return (
    <Dialog
      isOpen={dialog.isOpen}
      onClose={dialog.close}
      icon="create"
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={() => void discardChanges()}
    />
  );
}
