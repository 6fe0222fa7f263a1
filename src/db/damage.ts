import { DamagedDatabaseError } from '@/domain/storageFailure';
import type { SqlExecutor } from '@/services/databaseFile';

/** Resolves as `task` does, or as `fallback` does when `task` meets a damaged page. */
export async function fallBackOnDamage<Result>(
  task: () => Promise<Result>,
  fallback: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    if (error instanceof DamagedDatabaseError) return fallback();
    throw error;
  }
}

/**
 * Rejects when an earlier statement read a damaged page. SQLCipher gives the last page of a long
 * text as zeros without an error, and fails only the next read from disk, which this forces by
 * emptying the page cache.
 */
export function verifyEarlierReads(sql: SqlExecutor): Promise<void> {
  return sql.execute('PRAGMA shrink_memory; PRAGMA user_version');
}
