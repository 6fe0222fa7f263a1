import { BACKUP_PAGE_BYTE_COUNT, BackupFileError } from '@/domain/backupFile';
import type { SqlExecutor } from '@/services/databaseFile';

import { verifyEarlierReads } from '../damage';

/** SQLCipher 4.7 calculates the offsets of `cipher_integrity_check` in 32 bits. */
const MAX_CIPHER_CHECK_BYTE_COUNT = 2 ** 32;

/** Decrypts every page, and checks that the tables and their indexes fit together. */
export async function hasValidStructure(sql: SqlExecutor): Promise<boolean> {
  const [result] = await sql.query<{ quick_check: string }>('PRAGMA quick_check(1)');
  await verifyEarlierReads(sql);
  return result?.quick_check === 'ok';
}

/** The structure was checked when the file was written, so its HMACs suffice, in half the time. */
async function arePagesAuthentic(sql: SqlExecutor, byteCount: number): Promise<boolean> {
  if (byteCount > MAX_CIPHER_CHECK_BYTE_COUNT) return hasValidStructure(sql);
  return (await sql.query('PRAGMA cipher_integrity_check')).length === 0;
}

/** Rejects when a page of the file of `byteCount` bytes is missing, extra or altered. */
export async function verifyPages(sql: SqlExecutor, byteCount: number): Promise<void> {
  const [size] = await sql.query<{ page_count: number }>('PRAGMA page_count');
  const hasEveryPage = size?.page_count === byteCount / BACKUP_PAGE_BYTE_COUNT;
  if (!hasEveryPage || !(await arePagesAuthentic(sql, byteCount))) {
    throw new BackupFileError('damaged');
  }
}
