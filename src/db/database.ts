import type { ProgressListener } from '@/lib/batches';
import { createTaskQueue } from '@/lib/taskQueue';
import type { DatabaseFile, SqlConnection, SqlExecutor } from '@/services/databaseFile';

import { fallBackOnDamage } from './damage';
import { MIGRATIONS } from './migrations';
import { getSchemaVersion, runMigrations } from './migrations/runMigrations';
import { createReopeningConnection } from './reopeningConnection';
import { runTransaction } from './transaction';

/**
 * The single connection. Tasks run one at a time, so a task must not call `read`, `transact` or
 * `close`: it would wait for itself.
 */
export interface Database {
  /** Opens no transaction. Maintenance and a restore, which need their own, use it too. */
  read<Result>(task: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Commits when `task` resolves and rolls back when it rejects. After damage, `task` runs once more. */
  transact<Result>(task: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number) {
    super(`Database user_version is ${schemaVersion}; expected at most ${MIGRATIONS.length}.`);
  }
}

export const PAGE_CACHE_KIBIBYTES = 16_384;

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES};
`;

export interface OpenOptions {
  /** Called only when the file needs a migration. */
  onProgress?: ProgressListener;
}

/** Closes `resource` when `task` rejects. */
export async function closeOnError<Result>(
  resource: { close(): Promise<void> },
  task: Promise<Result>,
): Promise<Result> {
  try {
    return await task;
  } catch (error) {
    await resource.close();
    throw error;
  }
}

async function prepareConnection(connection: SqlConnection): Promise<void> {
  const schemaVersion = await getSchemaVersion(connection);
  if (schemaVersion > MIGRATIONS.length) throw new NewerDatabaseError(schemaVersion);

  await connection.execute(CONNECTION_PRAGMAS);
}

async function openConnection(file: DatabaseFile, keyHex: string): Promise<SqlConnection> {
  const connection = await file.open(keyHex);
  await closeOnError(connection, prepareConnection(connection));
  return connection;
}

/** Opens the file and migrates it. A file from a newer version is left unchanged. */
export async function openDatabase(
  file: DatabaseFile,
  keyHex: string,
  { onProgress }: OpenOptions = {},
): Promise<Database> {
  const connection = createReopeningConnection(await openConnection(file, keyHex), () =>
    openConnection(file, keyHex),
  );
  await closeOnError(connection, runMigrations(connection, MIGRATIONS, onProgress));
  const enqueue = createTaskQueue();
  return {
    read: (task) => enqueue(() => task(connection)),
    transact(task) {
      const commit = () => runTransaction(connection, task);
      // Damage that an earlier read met can fail the first attempt, which then has rolled back.
      return enqueue(() => fallBackOnDamage(commit, commit));
    },
    close: () => enqueue(() => connection.close()),
  };
}
