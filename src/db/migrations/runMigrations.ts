import type { ProgressListener } from '@/lib/batches';
import type { SqlExecutor } from '@/services/databaseFile';

import { runTransactionWithoutForeignKeys } from '../bulkWrite';
import { fallBackOnDamage, verifyEarlierReads } from '../damage';

/** Runs with foreign keys off, so dropping a table for a rebuild deletes no row that references it. */
export type Migration = (sql: SqlExecutor, onProgress: ProgressListener) => Promise<void>;

const AUTO_VACUUM_FULL = 1;

export async function getSchemaVersion(sql: SqlExecutor): Promise<number> {
  const [row] = await sql.query<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** Makes every later commit return its free pages to the file system. VACUUM is atomic. */
async function enableAutoVacuum(sql: SqlExecutor): Promise<void> {
  const [row] = await sql.query<{ auto_vacuum: number }>('PRAGMA auto_vacuum');
  if (row?.auto_vacuum === AUTO_VACUUM_FULL) return;
  await sql.execute('PRAGMA auto_vacuum = FULL; VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}

async function checkForeignKeys(sql: SqlExecutor): Promise<void> {
  const [violation] = await sql.query<{ table: string; parent: string }>(
    'PRAGMA foreign_key_check',
  );
  if (violation) {
    throw new Error(
      `After migration, ${violation.table} references a missing ${violation.parent} row.`,
    );
  }
}

/** Applies the pending `migrations` in one transaction, so a failure or a kill applies none. */
export async function runMigrations(
  sql: SqlExecutor,
  migrations: readonly Migration[],
  onProgress?: ProgressListener,
): Promise<void> {
  const pendingMigrations = migrations.slice(await getSchemaVersion(sql));
  if (pendingMigrations.length === 0) return;

  function commitMigrations(checkResult: (sql: SqlExecutor) => Promise<void>): Promise<void> {
    return runTransactionWithoutForeignKeys(sql, async () => {
      for (const [index, migrate] of pendingMigrations.entries()) {
        await migrate(sql, (fraction) =>
          onProgress?.((index + fraction) / pendingMigrations.length),
        );
      }
      await checkResult(sql);
      await sql.execute(`PRAGMA user_version = ${migrations.length}`);
    });
  }

  await onProgress?.(0);
  await enableAutoVacuum(sql);
  // `checkForeignKeys` reads every record. Damage that no migration reads must not block opening.
  await fallBackOnDamage(
    () => commitMigrations(checkForeignKeys),
    () => commitMigrations(verifyEarlierReads),
  );
  await sql.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  await onProgress?.(1);
}
