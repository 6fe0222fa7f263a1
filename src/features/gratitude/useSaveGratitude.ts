import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { saveGratitudeDayEdit } from '@/db/editorSaves';
import { getGratitudeItems, saveGratitudeEdits } from '@/db/gratitude';
import type { Transaction } from '@/db/write';
import {
  hasClearedItem,
  hasEdits,
  restoreClearedItems,
  type GratitudeDraft,
  type GratitudeEdits,
} from '@/domain/gratitude';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';

/** Saves `draft`. `undoEdits` bring back each item that it cleared. */
async function saveDraft(transaction: Transaction, { edits, baseChecksums }: GratitudeDraft) {
  const undoEdits: GratitudeEdits = {};
  let hasKeptVersion = false;
  for (const [day, items] of Object.entries(edits)) {
    const savedItems = await getGratitudeItems(transaction, day);
    const baseChecksum = baseChecksums[day];
    const result = await saveGratitudeDayEdit(transaction, { day, items, baseChecksum });
    if (result.hasKeptVersion) hasKeptVersion = true;
    else if (hasClearedItem(items, savedItems))
      undoEdits[day] = restoreClearedItems(items, savedItems);
  }
  return { undoEdits, hasKeptVersion };
}

/** Returns the function that saves the edits, and offers Undo in a toast when they erase an item. */
export function useSaveGratitude(): (draft: GratitudeDraft) => Promise<void> {
  const { t } = useTranslation();
  const saveMutation = useDatabaseMutation(saveDraft);
  const undoMutation = useDatabaseMutation(saveGratitudeEdits);

  return async (draft) => {
    const { undoEdits, hasKeptVersion } = await saveMutation.mutateAsync(draft);
    if (!hasKeptVersion && !hasEdits(undoEdits)) return;
    const undoAction = { label: t('common.undo'), onPress: () => undoMutation.mutate(undoEdits) };
    showToast({
      message: t(hasKeptVersion ? 'common.keptVersion' : 'gratitude.cleared'),
      action: hasEdits(undoEdits) ? undoAction : undefined,
    });
  };
}
