import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { showToast } from '@/components/overlays/toast';
import { saveEntryEdit } from '@/db/editorSaves';
import type { Entry } from '@/domain/records';
import { isBlank } from '@/domain/text';
import { useDeleteRecord } from '@/features/deleted';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useLocale } from '@/i18n/LocaleProvider';
import { getCurrentMoment } from '@/services/clock';
import { useServices } from '@/services/ServicesContext';

import { DeleteEntryDialog } from './DeleteEntryDialog';
import { hasEntryChanges, validateEntry } from './entryRules';
import { selectEntry, type EntryStore } from './entryStore';

interface EntryActionProps<SavedEntry> {
  store: EntryStore;
  savedEntry: SavedEntry;
  finishAfter: (write: () => Promise<void>) => void;
}

export function SaveEntryButton({
  store,
  savedEntry,
  finishAfter,
}: EntryActionProps<Entry | null>) {
  const { t } = useTranslation();
  const { formatDatePair, formatList } = useLocale();
  const { clock } = useServices();
  const canSave = useStore(
    store,
    (form) => form.pendingPhotoCount === 0 && validateEntry(form, savedEntry) === null,
  );
  const saveMutation = useDatabaseMutation(saveEntryEdit);

  async function saveContent() {
    const entry = selectEntry(store.getState());
    const { baseChecksum } = store.getState();
    const { hasKeptVersion } = await saveMutation.mutateAsync({ entry, baseChecksum });
    const { day } = entry.moment;
    const previousDay = savedEntry?.moment.day ?? getCurrentMoment(clock).day;
    if (hasKeptVersion) {
      showToast({ message: t('common.keptVersion') });
    } else if (day !== previousDay) {
      showToast({ message: t('editor.savedToDay', { date: formatList(formatDatePair(day)) }) });
    }
  }

  return (
    <Button
      label={t('common.save')}
      size="small"
      disabled={!canSave}
      onPress={() => finishAfter(saveContent)}
    />
  );
}

/** Saves the content before it deletes the entry, so a restore returns what was on screen. */
export function DeleteEntryButton({ store, savedEntry, finishAfter }: EntryActionProps<Entry>) {
  const { t } = useTranslation();
  const dialog = useOverlayState();
  const saveMutation = useDatabaseMutation(saveEntryEdit);
  const deleteRecord = useDeleteRecord();

  function getEntryToRetain(): Entry {
    const entry = selectEntry(store.getState());
    const body = isBlank(entry.body) ? savedEntry.body : entry.body;
    const isEmpty = isBlank(body) && entry.photoIds.length === 0;
    return { ...entry, body, photoIds: isEmpty ? savedEntry.photoIds : entry.photoIds };
  }

  function requestDeletion() {
    if (validateEntry(getEntryToRetain(), savedEntry) === null) dialog.open();
    else showToast({ message: t('editor.tooLongToDelete'), isError: true });
  }

  async function deleteEntry() {
    const entry = getEntryToRetain();
    const { baseChecksum } = store.getState();
    if (hasEntryChanges(entry, savedEntry)) await saveMutation.mutateAsync({ entry, baseChecksum });
    await deleteRecord({ type: 'entry', id: entry.id });
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('editor.deleteEntry')}
        color="textSubtle"
        onPress={requestDeletion}
      />
      <DeleteEntryDialog dialog={dialog} onDelete={() => finishAfter(deleteEntry)} />
    </>
  );
}
