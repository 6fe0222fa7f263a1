import type { SqlExecutor } from '@/services/databaseFile';

const COPY_PHOTO_ROW = `
  INSERT INTO main.photos (id, width, height, is_draft)
  SELECT id, width, height, 0 FROM backup.photos WHERE id = ? RETURNING row_id AS rowId`;

const CONTENT_COLUMNS_BY_TABLE = { photo_images: 'jpeg', photo_thumbnails: 'jpeg_base64' };

/**
 * Copies the photo `id` from the attached backup, or resolves to false when that lacks it. The
 * bytes stay in SQLite: in JavaScript, each image would hold memory until a garbage collection.
 */
export async function copyPhoto(sql: SqlExecutor, id: string): Promise<boolean> {
  const [photo] = await sql.query<{ rowId: number }>(COPY_PHOTO_ROW, [id]);
  if (!photo) return false;
  for (const [tableName, columnName] of Object.entries(CONTENT_COLUMNS_BY_TABLE)) {
    await sql.query(
      `INSERT INTO main.${tableName} (photo_row_id, ${columnName})
       SELECT ?, ${columnName} FROM backup.photos JOIN backup.${tableName} ON photo_row_id = row_id
       WHERE id = ?`,
      [photo.rowId, id],
    );
  }
  return true;
}
