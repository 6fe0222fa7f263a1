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

/** An idle statement holds a native copy of its parameters until it runs again. */
export const MAX_IDLE_PARAMETER_LENGTH = 1_000_000;

function sumLengths(parameters: SqlValue[]): number {
  return parameters.reduce<number>(
    (length, value) => length + (typeof value === 'number' ? 0 : (value?.length ?? 0)),
    0,
  );
}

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
    for (const oldSource of [...idleStatements.keys()].slice(0, -MAX_IDLE_STATEMENT_COUNT)) {
      await takeStatement(oldSource)?.finalizeAsync();
    }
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
      if (sumLengths(parameters) > MAX_IDLE_PARAMETER_LENGTH) await statement.finalizeAsync();
      else await keepStatement(source, statement);
      return rows as Row[];
    },

    async close() {
      for (const source of [...idleStatements.keys()]) await takeStatement(source)?.finalizeAsync();
      await database.closeAsync();
    },
  };
}
