import { DamagedDatabaseError } from '@/domain/storageFailure';
import type { SqlConnection } from '@/services/databaseFile';

/**
 * After one page fails its integrity check, SQLCipher refuses every later read from disk and every
 * write on that connection. The message depends on its version and on the kind of page.
 */
const DAMAGE_MESSAGE =
  /image is malformed|not a database|SQL logic error|out of memory|readonly database/;

export class ClosedDatabaseError extends Error {
  constructor() {
    super('The database connection is closed.');
  }
}

/**
 * Wraps `firstConnection`. A statement that meets damage closes it, which rolls back a transaction,
 * and rejects with a `DamagedDatabaseError`. The next statement runs on a connection from `reopen`.
 */
export function createReopeningConnection(
  firstConnection: SqlConnection,
  reopen: () => Promise<SqlConnection>,
): SqlConnection {
  let connection: SqlConnection | null = firstConnection;
  let isClosed = false;

  async function closeConnection(): Promise<void> {
    const closingConnection = connection;
    connection = null;
    await closingConnection?.close();
  }

  async function runStatement<Result>(
    run: (sql: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    // Reopening after a reset would create the deleted file again.
    if (isClosed) throw new ClosedDatabaseError();
    connection ??= await reopen();
    try {
      return await run(connection);
    } catch (error) {
      if (!DAMAGE_MESSAGE.test(String(error))) throw error;
      await closeConnection();
      throw new DamagedDatabaseError(error);
    }
  }

  return {
    execute: (statements) => runStatement((sql) => sql.execute(statements)),
    query: (statement, parameters) => runStatement((sql) => sql.query(statement, parameters)),
    close() {
      isClosed = true;
      return closeConnection();
    },
  };
}
