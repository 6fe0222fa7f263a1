import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/overlays/Dialog';
import { purgeAllDeletedRecords, purgeRecord, type RecordReference } from '@/db/deletion';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import type { OverlayState } from '@/hooks/useOverlayState';

export type PurgeTarget = RecordReference | { type: 'all' };

export function PurgeDialog({ dialog }: { dialog: OverlayState<PurgeTarget> }) {
  const { t } = useTranslation();
  const purgeMutation = useDatabaseMutation((transaction, target: PurgeTarget) =>
    target.type === 'all' ? purgeAllDeletedRecords(transaction) : purgeRecord(transaction, target),
  );
  const target = dialog.value;
  if (!target) return null;

  return (
    <Dialog
      isOpen={dialog.isOpen}
      onClose={dialog.close}
      icon="trash"
      title={t(`deleted.purgeTitles.${target.type}`)}
      message={t('deleted.purgeMessage')}
      confirmLabel={t('deleted.purge')}
      isDestructive
      onConfirm={() => {
        dialog.close();
        purgeMutation.mutate(target);
      }}
    />
  );
}
