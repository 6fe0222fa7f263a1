import { BACKUP_PAGE_BYTE_COUNT } from '@/domain/backupFile';
import { createSqliteConnection } from '@/platform/sqliteConnection';
import type { BackupCipher } from '@/services/backupFiles';
import type { SqlExecutor } from '@/services/databaseFile';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const ATTACHED_DATABASE_NAME = 'backup.db';

/** Resolves to the SQL that creates the database of `sql` again. */
async function dumpDatabase(sql: SqlExecutor): Promise<string> {
  const objects = await sql.query<{ type: string; name: string; definition: string }>(
    `SELECT type, name, sql AS definition FROM sqlite_schema
     WHERE sql IS NOT NULL ORDER BY type != 'table'`,
  );
  let script = '';
  for (const { type, name, definition } of objects) {
    script += `${definition};`;
    if (type !== 'table') continue;
    const columns = await sql.query<{ name: string }>(`PRAGMA table_info(${name})`);
    const values = columns.map((column) => `quote("${column.name}")`).join(" || ',' || ");
    const rows = await sql.query<{ tuple: string }>(`SELECT ${values} AS tuple FROM ${name}`);
    script += rows.map(({ tuple }) => `INSERT INTO ${name} VALUES (${tuple});`).join('');
  }
  const [row] = await sql.query<{ user_version: number }>('PRAGMA user_version');
  return `BEGIN; ${script} PRAGMA user_version = ${row?.user_version}; COMMIT;`;
}

/** Keeps the length, and undoes itself. */
async function applyKeystream(bytes: Uint8Array, recoveryKey: string): Promise<Uint8Array> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(recoveryKey));
  const key = await crypto.subtle.importKey('raw', digest, 'AES-CTR', false, ['encrypt']);
  const algorithm = { name: 'AES-CTR', counter: new Uint8Array(16), length: 64 };
  return new Uint8Array(await crypto.subtle.encrypt(algorithm, key, bytes.slice()));
}

/**
 * The browser build of SQLite has no cipher. Here a backup is a scrambled SQL script in whole pages,
 * so a wrong key and a cut file fail as on a phone. It is not SQLCipher, and is not secure.
 */
export function createBrowserCipher(files: Map<string, Uint8Array>): BackupCipher {
  async function writeScript(sql: SqlExecutor, uri: string, recoveryKey: string): Promise<void> {
    const script = new TextEncoder().encode(await dumpDatabase(sql));
    const pageCount = Math.ceil(script.length / BACKUP_PAGE_BYTE_COUNT);
    const bytes = new Uint8Array(pageCount * BACKUP_PAGE_BYTE_COUNT).fill(' '.charCodeAt(0));
    bytes.set(script);
    files.set(uri, await applyKeystream(bytes, recoveryKey));
  }

  async function loadScript(databaseName: string, uri: string, recoveryKey: string) {
    const bytes = await applyKeystream(files.get(uri) ?? new Uint8Array(), recoveryKey);
    const script = new TextDecoder().decode(bytes).trimEnd();
    if (!script.startsWith('BEGIN;')) throw new Error('file is not a database');
    if (!script.endsWith('COMMIT;')) throw new Error('database disk image is malformed');
    const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
    await database.execAsync(script);
    return database;
  }

  return {
    exportDatabase: writeScript,

    async open(uri, recoveryKey) {
      // As with SQLCipher, the first statement rejects, not `open`.
      const opening = loadScript(':memory:', uri, recoveryKey).then(createSqliteConnection);
      const [result] = await Promise.allSettled([opening]);
      const pageCount = (files.get(uri)?.length ?? 0) / BACKUP_PAGE_BYTE_COUNT;
      return {
        execute: async (statements) => (await opening).execute(statements),
        async query<Row>(...[statement, parameters]: Parameters<SqlExecutor['query']>) {
          if (statement === 'PRAGMA page_count') return [{ page_count: pageCount } as Row];
          return (await opening).query<Row>(statement, parameters);
        },
        async close() {
          if (result.status === 'rejected') return;
          await writeScript(result.value, uri, recoveryKey);
          await result.value.close();
        },
      };
    },

    async attach(sql, uri, recoveryKey) {
      await deleteDatabaseAsync(ATTACHED_DATABASE_NAME);
      const database = await loadScript(ATTACHED_DATABASE_NAME, uri, recoveryKey);
      await database.closeAsync();
      await sql.query('ATTACH ? AS backup', [database.databasePath]);
    },
  };
}
