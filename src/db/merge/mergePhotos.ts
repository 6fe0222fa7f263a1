import type { Photo } from '@/domain/photos';
import { isBlank } from '@/domain/text';
import type { SqlExecutor } from '@/services/databaseFile';

import type { MergeContext } from './mergeContext';
import { listVersionPhotoIds, type Version } from './versions';
import { filterStoredPhotoIds, insertPhoto } from '../photos';

/** Resolves to null when the source lacks the photo or it cannot be decoded. */
export type PhotoReader = (id: string) => Promise<Photo | null>;

/** Adds the source's photo `id` to the journal of `sql`, or resolves to false when it cannot. */
export type PhotoWriter = (sql: SqlExecutor, id: string) => Promise<boolean>;

export function createPhotoWriter(readPhoto?: PhotoReader): PhotoWriter {
  return async (sql, id) => {
    const photo = await readPhoto?.(id);
    if (photo) await insertPhoto(sql, id, photo);
    return Boolean(photo);
  };
}

/** Returns what remains of `version` without the photos `removedIds`, if anything does. */
function removePhotos(version: Version, removedIds: ReadonlySet<string>): Version[] {
  const { entry, moodLog } = version;
  if (!entry?.photoIds.some((id) => removedIds.has(id))) return [version];
  const photoIds = entry.photoIds.filter((id) => !removedIds.has(id));
  if (photoIds.length > 0 || !isBlank(entry.body))
    return [{ entry: { ...entry, photoIds }, moodLog }];
  // An entry without photos needs a body.
  if (!isBlank(entry.title)) {
    return [{ entry: { ...entry, photoIds, title: '', body: entry.title }, moodLog }];
  }
  return moodLog ? [{ entry: null, moodLog }] : [];
}

/** Follows the photos of one merge. Without `writePhoto`, it counts them and writes nothing. */
export function createPhotoMerge(
  context: MergeContext,
  writePhoto: PhotoWriter | null,
  reportPhotos: (photoCount: number) => Promise<void>,
) {
  const addedIds = new Set<string>();
  const unreadableIds = new Set<string>();

  async function addPhoto(id: string): Promise<void> {
    const isMissing = context.hasPhoto?.(id) === false;
    const isAdded = !isMissing && (writePhoto === null || (await writePhoto(context, id)));
    (isAdded ? addedIds : unreadableIds).add(id);
    await reportPhotos(1);
  }

  return {
    addedIds,
    unreadableIds,

    /** Stores the photos of `versions` that the journal lacks, holding one at a time in memory. */
    async addMissingPhotos(versions: Version[]): Promise<void> {
      const ids = versions.flatMap(listVersionPhotoIds);
      const storedIds = new Set(await filterStoredPhotoIds(context, ids));
      for (const id of ids) {
        if (!storedIds.has(id) && !addedIds.has(id) && !unreadableIds.has(id)) await addPhoto(id);
      }
    },

    hasUnreadablePhoto: (version: Version) =>
      listVersionPhotoIds(version).some((id) => unreadableIds.has(id)),

    removeUnreadablePhotos: (version: Version) => removePhotos(version, unreadableIds),
  };
}
