import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { restoreRecord, softDeleteRecord, type RecordReference } from '@/db/deletion';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';

/** Returns the function that moves a record to Recently deleted and offers Undo in a toast. */
export function useDeleteRecord(): (record: RecordReference) => Promise<void> {
  const { t } = useTranslation();
  const deleteMutation = useDatabaseMutation(softDeleteRecord);
  const restoreMutation = useDatabaseMutation(restoreRecord);

  return async (record) => {
    await deleteMutation.mutateAsync(record);
    showToast({
      message: t(`deleted.toast.${record.type}`),
      action: { label: t('common.undo'), onPress: () => restoreMutation.mutate(record) },
    });
  };
}
