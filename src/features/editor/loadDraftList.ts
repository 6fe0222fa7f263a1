import { deleteAbandonedPhotos, listDraftPhotoIds } from '@/db/photos';
import { truncateWal } from '@/db/wal';
import { commitWrite } from '@/db/write';
import { getCurrentMoment } from '@/services/clock';
import type { Services } from '@/services/services';
import type { JournalStorage } from '@/session/journalStorage';

import { listEntryDrafts } from './entryDrafts';
import { salvageDrafts } from './salvageDrafts';

async function deletePhotos({ database }: JournalStorage, services: Services, ids: string[]) {
  try {
    await commitWrite(database, services, (transaction) => deleteAbandonedPhotos(transaction, ids));
  } catch (error) {
    // The next list tries again.
    services.reportError(error, 'deleteAbandonedPhotos');
  }
  await truncateWal(database, services.reportError);
}

/** Lists the drafts, and deletes the picked photos that none of them holds. No editor may be open. */
export async function loadDraftList(journal: JournalStorage, services: Services) {
  // First, so that it has no photo of an editor that opens meanwhile.
  const draftPhotoIds = await journal.database.read(listDraftPhotoIds);
  const intactDrafts = await listEntryDrafts(journal);
  const now = getCurrentMoment(services.clock);
  const { salvagedDrafts, unreadableKeys } = await salvageDrafts(journal.drafts, now);
  const entryDrafts = [...salvagedDrafts, ...intactDrafts];

  const heldIds = new Set(entryDrafts.flatMap(({ entry }) => entry.photoIds));
  const abandonedIds = draftPhotoIds.filter((id) => !heldIds.has(id));
  // An unreadable draft can hold any of them, and can become readable again.
  if (abandonedIds.length > 0 && unreadableKeys.length === 0) {
    await deletePhotos(journal, services, abandonedIds);
  }
  return { entryDrafts, unreadableKeys };
}
