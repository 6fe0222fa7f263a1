import type { ReportError } from '@/services/errorLog';
import type { SqlExecutor } from '@/services/databaseFile';

import { quoteName, runTableCopy } from './bulkWrite';
import type { Database } from './database';
import { ClosedDatabaseError } from './reopeningConnection';
import { truncateWal } from './wal';

function rewriteTable(sql: SqlExecutor, name: string): Promise<void> {
  const table = quoteName(name);
  return runTableCopy(sql, async () => {
    await sql.execute(`
      CREATE TABLE table_copy AS SELECT * FROM ${table};
      DELETE FROM ${table};
      INSERT INTO ${table} SELECT * FROM table_copy;
      DROP TABLE table_copy;
    `);
    await sql.query('DELETE FROM tables_to_rewrite WHERE name = ?', [name]);
  });
}

/**
 * `secure_delete` overwrites an erased row, but not a copy that SQLite 3.49 left in the unused space
 * of a page when it moved that row. Emptying a table overwrites its whole pages, so this refills each
 * table that has lost text. VACUUM would also copy every photo. A failure leaves it to the next call.
 */
export async function overwriteErasedText(
  database: Database,
  reportError: ReportError,
): Promise<void> {
  try {
    const tables = await database.read((sql) =>
      sql.query<{ name: string }>('SELECT name FROM tables_to_rewrite'),
    );
    if (tables.length === 0) return;
    // Each table is a task of its own, so a save that leaving the app causes runs before them.
    for (const { name } of tables) await database.read((sql) => rewriteTable(sql, name));
  } catch (error) {
    // A reset has closed the connection.
    if (!(error instanceof ClosedDatabaseError)) reportError(error, 'overwriteErasedText');
  }
  await truncateWal(database, reportError);
}
