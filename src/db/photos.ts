import { fromByteArray } from 'base64-js';

import type { ImageSize, Photo, PhotoVariant } from '@/domain/photos';
import { JPEG_DATA_URI_PREFIX } from '@/lib/jpeg';
import type { SqlExecutor } from '@/services/databaseFile';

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
  // With `INSERT … SELECT`, SQLite could copy the image to a temporary table.
  const values = 'VALUES ((SELECT row_id FROM photos WHERE id = ?), ?)';
  await sql.query(`INSERT INTO photo_images ${values}`, [id, photo.jpeg]);
  await sql.query(`INSERT INTO photo_thumbnails ${values}`, [
    id,
    fromByteArray(photo.thumbnailJpeg),
  ]);
}

async function readFullImage(sql: SqlExecutor, id: string) {
  const [image] = await sql.query<ImageSize & { jpeg: Uint8Array }>(
    'SELECT width, height, jpeg FROM photos JOIN photo_images ON photo_row_id = row_id WHERE id = ?',
    [id],
  );
  return image ?? null;
}

async function readThumbnail(sql: SqlExecutor, id: string) {
  const [thumbnail] = await sql.query<ImageSize & { base64: string }>(
    `SELECT width, height, jpeg_base64 AS base64
     FROM photos JOIN photo_thumbnails ON photo_row_id = row_id WHERE id = ?`,
    [id],
  );
  return thumbnail ?? null;
}

/** Reads a photo as a data URI, with the size of its full image. */
export async function readPhotoSource(sql: SqlExecutor, id: string, variant: PhotoVariant) {
  const image = await (variant === 'full' ? readFullImage(sql, id) : readThumbnail(sql, id));
  if (!image) return null;
  const base64 = 'jpeg' in image ? fromByteArray(image.jpeg) : image.base64;
  return { width: image.width, height: image.height, uri: JPEG_DATA_URI_PREFIX + base64 };
}

export async function readPhotoJpeg(sql: SqlExecutor, id: string): Promise<Uint8Array | null> {
  return (await readFullImage(sql, id))?.jpeg ?? null;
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
