import { existsSync, rmSync } from 'node:fs';

import { Database as SqlCipherDatabase } from '@signalapp/sqlcipher';

import type { DatabaseFile, SqlConnection, SqlValue } from '@/services/databaseFile';

/** The connection has no key yet. */
export function openSqlCipherConnection(
  filePath: string,
  DatabaseClass = SqlCipherDatabase,
): SqlConnection {
  const database = new DatabaseClass(filePath);
  return {
    execute: async (statements) => database.exec(statements),
    async query<Row>(statement: string, parameters: SqlValue[] = []) {
      const preparedStatement = database.prepare(statement);
      try {
        // The addon creates rows outside Jest's realm, where `toEqual` rejects their prototypes.
        return Array.from(preparedStatement.all(parameters as never[])) as Row[];
      } finally {
        preparedStatement.close();
      }
    },
    close: async () => database.close(),
  };
}

/** A real SQLCipher file at `filePath`, for Node. */
export function createSqlCipherFile(filePath: string): DatabaseFile {
  return {
    exists: async () => existsSync(filePath),

    async open(keyHex) {
      const connection = openSqlCipherConnection(filePath);
      await connection.execute(`PRAGMA key = "x'${keyHex}'"`);
      return connection;
    },

    async delete() {
      for (const suffix of ['', '-wal', '-shm', '-journal']) rmSync(filePath + suffix, { force: true });
    },
  };
}
