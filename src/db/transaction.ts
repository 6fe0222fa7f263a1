import type { SqlExecutor } from '@/services/databaseFile';

/** Commits when `task` resolves and rolls back when it rejects. */
export async function runTransaction<Result>(
  sql: SqlExecutor,
  task: (sql: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await task(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK then fails with an unrelated error.
    await Promise.allSettled([sql.execute('ROLLBACK')]);
    throw error;
  }
}
