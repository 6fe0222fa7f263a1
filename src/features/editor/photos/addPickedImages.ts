import { insertPhoto } from '@/db/photos';
import { MAX_ENTRY_PHOTO_COUNT } from '@/domain/photos';
import type { useWrite } from '@/hooks/useDatabaseMutation';
import type { DraftAutosave } from '@/hooks/useDraftAutosave';
import { createPhoto, type Images, type PickedImage } from '@/services/images';

import type { EntryStore } from '../entryStore';

export interface PhotoDestination {
  store: EntryStore;
  autosave: DraftAutosave;
  write: ReturnType<typeof useWrite>;
}

export function countFreePhotoSlots(store: EntryStore): number {
  return MAX_ENTRY_PHOTO_COUNT - store.getState().photoIds.length;
}

/**
 * Converts one image at a time, and stores each with the draft before the next, so that a kill or
 * a full disk keeps the earlier ones. Resolves to the reason why an image was left out, if one was.
 */
export async function addPickedImages(
  images: Images,
  pickedImages: PickedImage[],
  { store, autosave, write }: PhotoDestination,
): Promise<'unreadable' | 'overLimit' | null> {
  let hasUnreadableImage = false;
  for (const [index, pickedImage] of pickedImages.entries()) {
    const freeSlotCount = countFreePhotoSlots(store);
    if (freeSlotCount <= 0) return 'overLimit';
    store.setState({ pendingPhotoCount: Math.min(pickedImages.length - index, freeSlotCount) });

    const photo = await createPhoto(images, await pickedImage.readBytes());
    if (!photo) {
      hasUnreadableImage = true;
      continue;
    }
    const photoId = await write(async (transaction) => {
      const id = transaction.createId();
      await insertPhoto(transaction, id, photo, { isDraft: true });
      return id;
    });
    store.setState(({ photoIds, pendingPhotoCount }) => ({
      photoIds: [...photoIds, photoId],
      pendingPhotoCount: pendingPhotoCount - 1,
    }));
    await autosave.flush();
  }
  return hasUnreadableImage ? 'unreadable' : null;
}
