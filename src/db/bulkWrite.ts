import type { SqlExecutor } from '@/services/databaseFile';

import { runTransaction } from './transaction';

export function quoteName(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

/** A transaction in which emptying or dropping a table deletes no row that references it. */
export async function runTransactionWithoutForeignKeys(
  sql: SqlExecutor,
  task: () => Promise<void>,
): Promise<void> {
  // This pragma has no effect inside a transaction.
  await sql.execute('PRAGMA foreign_keys = OFF');
  try {
    await runTransaction(sql, task);
  } finally {
    await sql.execute('PRAGMA foreign_keys = ON');
  }
}

/** A transaction without foreign keys and triggers, for a `task` that copies whole tables. */
export function runTableCopy(sql: SqlExecutor, task: () => Promise<void>): Promise<void> {
  return runTransactionWithoutForeignKeys(sql, async () => {
    const triggers = await sql.query<{ name: string; definition: string }>(
      "SELECT name, sql AS definition FROM main.sqlite_schema WHERE type = 'trigger'",
    );
    await sql.execute(triggers.map(({ name }) => `DROP TRIGGER main.${quoteName(name)}`).join(';'));
    await task();
    await sql.execute(triggers.map(({ definition }) => definition).join(';'));
  });
}
