import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { getGratitudeItems, saveGratitudeEdits } from '@/db/gratitude';
import type { Transaction } from '@/db/write';
import {
  hasClearedItem,
  hasEdits,
  restoreClearedItems,
  type GratitudeEdits,
} from '@/domain/gratitude';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';

/** Saves `edits`, and resolves to the edits that bring back each item that they cleared. */
async function saveEditsWithUndo(transaction: Transaction, edits: GratitudeEdits) {
  const undoEdits: GratitudeEdits = {};
  for (const [day, items] of Object.entries(edits)) {
    const savedItems = await getGratitudeItems(transaction, day);
    if (hasClearedItem(items, savedItems)) undoEdits[day] = restoreClearedItems(items, savedItems);
  }
  await saveGratitudeEdits(transaction, edits);
  return undoEdits;
}

/** Returns the function that saves the edits, and offers Undo in a toast when they erase an item. */
export function useSaveGratitude(): (edits: GratitudeEdits) => Promise<void> {
  const { t } = useTranslation();
  const saveMutation = useDatabaseMutation(saveEditsWithUndo);
  const undoMutation = useDatabaseMutation(saveGratitudeEdits);

  return async (edits) => {
    const undoEdits = await saveMutation.mutateAsync(edits);
    if (!hasEdits(undoEdits)) return;
    showToast({
      message: t('gratitude.cleared'),
      action: { label: t('common.undo'), onPress: () => undoMutation.mutate(undoEdits) },
    });
  };
}
