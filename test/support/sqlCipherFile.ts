import { existsSync, rmSync } from 'node:fs';

import { Database as SqlCipherDatabase } from '@signalapp/sqlcipher';

import { createSqliteConnection } from '@/platform/sqliteConnection';
import type { DatabaseFile, SqlConnection } from '@/services/databaseFile';

/** The app's adapter on Node's SQLCipher. The connection has no key yet. */
export function openSqlCipherConnection(
  filePath: string,
  DatabaseClass = SqlCipherDatabase,
): SqlConnection {
  const database = new DatabaseClass(filePath);
  return createSqliteConnection({
    execAsync: async (statements) => database.exec(statements),
    async prepareAsync(source) {
      const statement = database.prepare(source);
      return {
        async executeAsync(parameters) {
          // The addon creates rows outside Jest's realm, where `toEqual` rejects their prototypes.
          const rows = Array.from(statement.all(parameters as never[]));
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => statement.close(),
      };
    },
    closeAsync: async () => database.close(),
  });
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
      for (const suffix of ['', '-wal', '-shm', '-journal'])
        rmSync(filePath + suffix, { force: true });
    },
  };
}
