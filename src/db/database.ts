import { createTaskQueue } from '@/lib/taskQueue';
import type { DatabaseFile, SqlConnection, SqlExecutor } from '@/services/databaseFile';

import { MIGRATIONS } from './migrations';

/**
 * The single connection. Tasks run one at a time, so a task must not call `read`, `transact` or
 * `close`: it would wait for itself.
 */
export interface Database {
  read<Result>(task: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Commits when `task` resolves and rolls back when it rejects. */
  transact<Result>(task: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number) {
    super(`Database user_version is ${schemaVersion}; expected at most ${MIGRATIONS.length}.`);
  }
}

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16384;
`;

async function runTransaction<Result>(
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
    await sql.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function prepareConnection(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) throw new NewerDatabaseError(schemaVersion);

  await connection.execute(CONNECTION_PRAGMAS);
  if (schemaVersion === MIGRATIONS.length) return;
  await runTransaction(connection, async (sql) => {
    for (const migration of MIGRATIONS.slice(schemaVersion)) await sql.execute(migration);
    await sql.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

/** Opens the file and migrates it. A file from a newer version is left unchanged. */
export async function openDatabase(file: DatabaseFile, keyHex: string): Promise<Database> {
  const connection = await file.open(keyHex);
  try {
    await prepareConnection(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const enqueue = createTaskQueue();
  return {
    read: (task) => enqueue(() => task(connection)),
    transact: (task) => enqueue(() => runTransaction(connection, task)),
    close: () => enqueue(() => connection.close()),
  };
}
