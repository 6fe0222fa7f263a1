import type { SqlExecutor } from '@/services/databaseFile';
import type { ReportError } from '@/services/errorLog';

import { quoteName, runTableCopy } from './bulkWrite';
import type { Database } from './database';
import { runMaintenance } from './maintenance';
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
 * table that has lost text. VACUUM would also copy every photo.
 */
export function overwriteErasedText(database: Database, reportError: ReportError): Promise<void> {
  const runStep = (task: () => Promise<void>) =>
    runMaintenance('overwriteErasedText', reportError, task);
  return runStep(async () => {
    const tables = await database.read((sql) =>
      sql.query<{ name: string }>('SELECT name FROM tables_to_rewrite'),
    );
    // A save that leaving the app causes runs before these tasks. A failure stops only its table.
    for (const { name } of tables) {
      await runStep(() => database.read((sql) => rewriteTable(sql, name)));
      await truncateWal(database, reportError);
    }
  });
}
