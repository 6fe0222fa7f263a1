import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from '@/services/databaseFile';

export function createSqliteConnection(database: SQLiteDatabase): SqlConnection {
  return {
    execute: (statements) => database.execAsync(statements),
    query: (statement, parameters = []) => database.getAllAsync(statement, parameters),
    close: () => database.closeAsync(),
  };
}
