import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/overlays/Dialog';
import type { OverlayState } from '@/hooks/useOverlayState';

interface DeleteEntryDialogProps {
  dialog: OverlayState;
  onDelete: () => void;
}

export function DeleteEntryDialog({ dialog, onDelete }: DeleteEntryDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      isOpen={dialog.isOpen}
      onClose={dialog.close}
      icon="trash"
      title={t('editor.deleteTitle')}
      message={t('editor.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() => {
        dialog.close();
        onDelete();
      }}
    />
  );
}
