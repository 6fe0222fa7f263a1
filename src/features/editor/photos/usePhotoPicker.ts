import { useEffect, useEffectEvent, useState } from 'react';

import { classifyStorageError } from '@/domain/storageFailure';
import { useJournal } from '@/hooks/JournalContext';
import { useWrite } from '@/hooks/useDatabaseMutation';
import type { DraftAutosave } from '@/hooks/useDraftAutosave';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { PickedImage } from '@/services/images';
import { useServices } from '@/services/ServicesContext';

import { addPickedImages, countFreePhotoSlots } from './addPickedImages';
import { recordOpenPick } from './interruptedPick';
import type { EntryStore } from '../entryStore';

export type PickFailure = 'unreadable' | 'overLimit' | 'atLimit' | 'diskFull' | 'other';

export interface PhotoPicker {
  pickPhotos(): void;
  /** Stays until the next pick. A toast would expire behind the lock that follows Android's picker. */
  failure: PickFailure | null;
}

export function usePhotoPicker(
  store: EntryStore,
  autosave: DraftAutosave,
  draftKey: string,
): PhotoPicker {
  const { images, reportError } = useServices();
  const { drafts, temporaryFiles } = useJournal();
  const write = useWrite();
  const [failure, setFailure] = useState<PickFailure | null>(null);

  function showFailure(error: unknown) {
    reportError(error, 'addPhotos');
    setFailure(classifyStorageError(error) === 'diskFull' ? 'diskFull' : 'other');
  }

  async function addAndDeleteCopies(getImages: () => Promise<PickedImage[]>) {
    setFailure(null);
    // The picker closes before it has copied the images, and Save must wait for them.
    store.setState({ pendingPhotoCount: 1 });
    try {
      setFailure(await addPickedImages(images, await getImages(), { store, autosave, write }));
    } catch (error) {
      showFailure(error);
    }
    store.setState({ pendingPhotoCount: 0 });
    await images.deleteAll();
  }

  const addPhotos = useSingleFlight((getImages: () => Promise<PickedImage[]>) =>
    temporaryFiles.keepDuring(() => addAndDeleteCopies(getImages)),
  );

  async function openPicker(): Promise<PickedImage[]> {
    const { id: entryId, moment } = store.getState();
    await autosave.flush();
    return recordOpenPick(drafts, { draftKey, entryId, day: moment.day }, () =>
      images.pickImages(countFreePhotoSlots(store)),
    );
  }

  const addInterruptedPick = useEffectEvent(() => {
    images.takeInterruptedPick().then((pickedImages) => {
      if (pickedImages.length > 0) addPhotos(() => Promise.resolve(pickedImages));
    }, showFailure);
  });
  useEffect(() => addInterruptedPick(), []);

  function pickPhotos() {
    if (countFreePhotoSlots(store) > 0) addPhotos(openPicker);
    else setFailure('atLimit');
  }

  return { failure, pickPhotos };
}
