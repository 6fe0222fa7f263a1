import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/navigation';
import { useOverlayState } from '@/hooks/useOverlayState';

import { Dialog } from './Dialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Keeps the screen open, so a slow save cannot finish under the next editor. */
  isSaving: boolean;
  /** Closes the screen without asking. */
  isFinished: boolean;
  /** Runs after the user confirms and before the screen closes. */
  onDiscard: () => Promise<void>;
}

/** Asks before any navigation removes a screen with unsaved changes. */
export function DiscardGuard({ hasChanges, isSaving, isFinished, onDiscard }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dialog = useOverlayState<NavigationAction>();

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
