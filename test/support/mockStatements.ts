import type { NativeDatabase } from '@/platform/sqliteConnection';
import type { SqlExecutor } from '@/services/databaseFile';

/** Returns expo-sqlite's `prepareAsync` for a mock whose statements call `query`. */
export function createPrepare(query: SqlExecutor['query']): NativeDatabase['prepareAsync'] {
  return async (source) => ({
    async executeAsync(parameters) {
      const rows = await query(source, parameters);
      return { getAllAsync: async () => rows };
    },
    finalizeAsync: async () => undefined,
  });
}
