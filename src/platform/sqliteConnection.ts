import type { SqlConnection, SqlValue } from '@/services/databaseFile';

/** The part of expo-sqlite's `SQLiteStatement` that a connection uses. */
interface NativeStatement {
  executeAsync(parameters: SqlValue[]): Promise<{ getAllAsync(): Promise<unknown[]> }>;
  finalizeAsync(): Promise<void>;
}

/** The part of expo-sqlite's `SQLiteDatabase` that a connection uses. */
export interface NativeDatabase {
  execAsync(statements: string): Promise<void>;
  prepareAsync(statement: string): Promise<NativeStatement>;
  closeAsync(): Promise<void>;
}

/** Covers a write and every query that it invalidates. */
export const MAX_IDLE_STATEMENT_COUNT = 48;

/** Keeps the latest statements prepared, which saves compiling them and two native calls a query. */
export function createSqliteConnection(database: NativeDatabase): SqlConnection {
  /** Least recently used first. A running statement is not in it, because it has only one cursor. */
  const idleStatements = new Map<string, NativeStatement>();

  function takeStatement(source: string): NativeStatement | undefined {
    const statement = idleStatements.get(source);
    idleStatements.delete(source);
    return statement;
  }

  async function keepStatement(source: string, statement: NativeStatement): Promise<void> {
    if (idleStatements.has(source)) return statement.finalizeAsync();
    idleStatements.set(source, statement);
    if (idleStatements.size <= MAX_IDLE_STATEMENT_COUNT) return;
    const [oldestSource = source] = idleStatements.keys();
    await takeStatement(oldestSource)?.finalizeAsync();
  }

  return {
    execute: (statements) => database.execAsync(statements),

    async query<Row>(source: string, parameters: SqlValue[] = []) {
      const statement = takeStatement(source) ?? (await database.prepareAsync(source));
      let rows: unknown[];
      try {
        rows = await (await statement.executeAsync(parameters)).getAllAsync();
      } catch (error) {
        // Finalizing a failed statement repeats its error.
        await Promise.allSettled([statement.finalizeAsync()]);
        throw error;
      }
      await keepStatement(source, statement);
      return rows as Row[];
    },

    async close() {
      for (const source of [...idleStatements.keys()]) await takeStatement(source)?.finalizeAsync();
      await database.closeAsync();
    },
  };
}
