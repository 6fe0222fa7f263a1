import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/layout/LinkCard';
import { Dialog } from '@/components/overlays/Dialog';
import { useOverlayState } from '@/hooks/useOverlayState';

/** Stands for a draft that cannot be decrypted. Only the user removes it. */
export function UnreadableDraftCard({ onRemove }: { onRemove: () => void }) {
  const { t } = useTranslation();
  const dialog = useOverlayState();
  return (
    <>
      <LinkCard
        icon="alert-circle"
        tone="danger"
        title={t('editor.unreadableDraft.title')}
        description={t('editor.unreadableDraft.description')}
        onPress={dialog.open}
      />
      <Dialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        icon="alert-circle"
        title={t('editor.unreadableDraft.removeTitle')}
        message={t('editor.unreadableDraft.removeMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => {
          dialog.close();
          onRemove();
        }}
      />
    </>
  );
}
