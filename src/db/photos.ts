import type { ImageSize, Photo, PhotoVariant } from '@/domain/photos';
import { createJpegDataUri } from '@/lib/jpeg';
import type { SqlExecutor } from '@/services/databaseFile';

const JPEG_TABLES: Record<PhotoVariant, string> = {
  full: 'photo_images',
  thumbnail: 'photo_thumbnails',
};

const IS_LISTED = 'IN (SELECT value FROM json_each(?))';

/** Its condition is that of the index `entries_with_photos`, so it reads no other entry. */
const SELECT_USED_IDS = `SELECT value AS id FROM entries INDEXED BY entries_with_photos,
  json_each(photo_ids) WHERE photo_ids != '[]'`;

/** A draft's photo is stored without an entry until `deleteAbandonedPhotos` removes it. */
export async function insertPhoto(
  sql: SqlExecutor,
  id: string,
  photo: Photo,
  { isDraft = false } = {},
): Promise<void> {
  await sql.query('INSERT INTO photos (id, width, height, is_draft) VALUES (?, ?, ?, ?)', [
    id,
    photo.width,
    photo.height,
    Number(isDraft),
  ]);
  const insertJpeg = (variant: PhotoVariant, jpeg: Uint8Array) =>
    // With a SELECT, SQLite could copy the blob to a temporary table.
    sql.query(
      `INSERT INTO ${JPEG_TABLES[variant]} VALUES ((SELECT row_id FROM photos WHERE id = ?), ?)`,
      [id, jpeg],
    );
  await insertJpeg('full', photo.jpeg);
  await insertJpeg('thumbnail', photo.thumbnailJpeg);
}

interface StoredImage extends ImageSize {
  jpeg: Uint8Array;
}

/** The size is that of the full image for either `variant`. */
async function readPhotoImage(
  sql: SqlExecutor,
  id: string,
  variant: PhotoVariant,
): Promise<StoredImage | null> {
  const [image] = await sql.query<StoredImage>(
    `SELECT width, height, jpeg FROM photos JOIN ${JPEG_TABLES[variant]} ON photo_row_id = row_id
     WHERE id = ?`,
    [id],
  );
  return image ?? null;
}

/** Reads a photo as a data URI, with the size of its full image. */
export async function readPhotoSource(sql: SqlExecutor, id: string, variant: PhotoVariant) {
  const image = await readPhotoImage(sql, id, variant);
  return image && { width: image.width, height: image.height, uri: createJpegDataUri(image.jpeg) };
}

export async function readPhotoJpeg(sql: SqlExecutor, id: string): Promise<Uint8Array | null> {
  return (await readPhotoImage(sql, id, 'full'))?.jpeg ?? null;
}

export async function readPhoto(sql: SqlExecutor, id: string): Promise<Photo | null> {
  const image = await readPhotoImage(sql, id, 'full');
  const thumbnail = await readPhotoImage(sql, id, 'thumbnail');
  return image && thumbnail && { ...image, thumbnailJpeg: thumbnail.jpeg };
}

/** Lists each photo of an entry once, except of entries deleted at or before `retentionCutoff`. */
export async function listPhotoIds(
  sql: SqlExecutor,
  retentionCutoff: number | null = null,
): Promise<string[]> {
  const rows = await sql.query<{ id: string }>(
    `SELECT DISTINCT id FROM (${SELECT_USED_IDS} AND (deleted_at <= ?) IS NOT TRUE)`,
    [retentionCutoff],
  );
  return rows.map((row) => row.id);
}

export async function hasEntryPhotos(sql: SqlExecutor): Promise<boolean> {
  return (await sql.query(`${SELECT_USED_IDS} AND deleted_at IS NULL LIMIT 1`)).length > 0;
}

/** Returns the `ids` that name a stored photo, in their order. */
export async function filterStoredPhotoIds(sql: SqlExecutor, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await sql.query<{ id: string }>(`SELECT id FROM photos WHERE id ${IS_LISTED}`, [
    JSON.stringify(ids),
  ]);
  const storedIds = new Set(rows.map((row) => row.id));
  return ids.filter((id) => storedIds.has(id));
}

/** Makes the photos of a draft those of a saved entry, which are deleted with their last entry. */
export async function commitDraftPhotos(sql: SqlExecutor, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await sql.query(`UPDATE photos SET is_draft = 0 WHERE is_draft AND id ${IS_LISTED}`, [
    JSON.stringify(ids),
  ]);
}

/** Call it after a write that can remove a photo from an entry, or purge an entry. */
export async function deleteUnusedPhotos(sql: SqlExecutor): Promise<void> {
  await sql.query(`DELETE FROM photos WHERE NOT is_draft AND id NOT IN (${SELECT_USED_IDS})`);
}

export async function listDraftPhotoIds(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.query<{ id: string }>('SELECT id FROM photos WHERE is_draft');
  return rows.map((row) => row.id);
}

/** `ids` are photos that no draft holds any more. One that an entry has taken over stays. */
export async function deleteAbandonedPhotos(sql: SqlExecutor, ids: string[]): Promise<void> {
  await commitDraftPhotos(sql, ids);
  await deleteUnusedPhotos(sql);
}
