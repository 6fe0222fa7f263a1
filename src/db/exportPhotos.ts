import { getRetentionCutoff } from '@/domain/retention';
import type { SqlExecutor } from '@/services/databaseFile';

import { fallBackOnDamage, verifyEarlierReads } from './damage';
import { listPhotoIds, readPhotoJpeg } from './photos';

async function listSavedPhotoIds(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.query<{ id: string }>('SELECT id FROM photos WHERE NOT is_draft');
  return rows.map((row) => row.id);
}

/** Lists the photos of the entries that an export holds. When those are damaged, it lists all. */
export function listExportedPhotoIds(sql: SqlExecutor, exportedAt: number): Promise<string[]> {
  return fallBackOnDamage(
    () => listPhotoIds(sql, getRetentionCutoff(exportedAt)),
    () => listSavedPhotoIds(sql),
  );
}

/** Resolves to null when the photo is missing or a page of it is damaged. */
export function readIntactPhotoJpeg(sql: SqlExecutor, id: string): Promise<Uint8Array | null> {
  async function readVerifiedJpeg() {
    const jpeg = await readPhotoJpeg(sql, id);
    await verifyEarlierReads(sql);
    return jpeg;
  }
  return fallBackOnDamage(readVerifiedJpeg, () => null);
}
