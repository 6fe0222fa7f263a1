import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/IconButton';
import { Dialog } from '@/components/overlays/Dialog';
import { useOverlayState } from '@/hooks/useOverlayState';

export function DeleteEntryButton({ onDelete }: { onDelete: () => void }) {
  const { t } = useTranslation();
  const dialog = useOverlayState();
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('editor.deleteEntry')}
        color="textSubtle"
        onPress={dialog.open}
      />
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
    </>
  );
}
