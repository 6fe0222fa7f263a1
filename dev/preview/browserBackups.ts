import { BACKUP_PAGE_BYTE_COUNT } from '@/domain/backupFile';
import { createSqliteConnection } from '@/platform/sqliteConnection';
import type { BackupDirectory } from '@/services/backupDirectories';
import type { BackupFiles } from '@/services/backupFiles';
import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { downloadFile, pickBrowserFile } from './browserFiles';
import { createFakeBackupDirectories } from '../fakes/backupDirectories';

const ATTACHED_DATABASE_NAME = 'backup.db';

/**
 * The browser build of SQLite has no cipher. This one keeps the length, undoes itself and hides the
 * bytes, so a wrong key and a cut file behave as on a phone. It is not SQLCipher, and is not secure.
 */
async function applyCipher(bytes: Uint8Array, recoveryKey: string): Promise<Uint8Array> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(recoveryKey));
  const key = await crypto.subtle.importKey('raw', digest, 'AES-CTR', false, ['encrypt']);
  const algorithm = { name: 'AES-CTR', counter: new Uint8Array(16), length: 64 };
  return new Uint8Array(await crypto.subtle.encrypt(algorithm, key, bytes.slice()));
}

function printPage(html: string): void {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}

/** Working files are in memory, and a directory is a cache, which outlasts a reload and a reset. */
export function createBrowserBackups(serializeJournal: () => Promise<Uint8Array>) {
  const workingFiles = new Map<string, Uint8Array>();

  function readFile(uri: string): Uint8Array {
    const bytes = workingFiles.get(uri);
    if (!bytes) throw new Error(`No working file has the URI ${uri}.`);
    return bytes;
  }

  async function openInMemory(uri: string, recoveryKey: string) {
    const bytes = await applyCipher(readFile(uri), recoveryKey);
    return deserializeDatabaseAsync(bytes, { useNewConnection: true });
  }

  const backupFiles: BackupFiles = {
    async exportDatabase(_sql, uri, recoveryKey) {
      workingFiles.set(uri, await applyCipher(await serializeJournal(), recoveryKey));
    },
    async open(uri, recoveryKey) {
      const database = await openInMemory(uri, recoveryKey);
      const connection = createSqliteConnection(database);
      let hasExecuted = false;
      return {
        query: connection.query,
        async execute(statements) {
          await connection.execute(statements);
          hasExecuted = true;
        },
        async close() {
          // A file that never ran a statement may not be a database, and cannot be serialized.
          if (hasExecuted) {
            workingFiles.set(uri, await applyCipher(await database.serializeAsync(), recoveryKey));
          }
          await connection.close();
        },
      };
    },
    async attach(sql, uri, recoveryKey) {
      const sourceDatabase = await openInMemory(uri, recoveryKey);
      const destDatabase = await openDatabaseAsync(ATTACHED_DATABASE_NAME);
      await backupDatabaseAsync({ sourceDatabase, destDatabase });
      await Promise.all([sourceDatabase.closeAsync(), destDatabase.closeAsync()]);
      await sql.query('ATTACH ? AS backup', [destDatabase.databasePath]);
    },
    createUri: async (fileName) => fileName,
    async pickFile(uri) {
      const file = await pickBrowserFile();
      if (file) workingFiles.set(uri, await file.bytes());
      return file !== null;
    },
    async readHead(uri) {
      const bytes = readFile(uri);
      return { byteCount: bytes.length, bytes: bytes.subarray(0, BACKUP_PAGE_BYTE_COUNT) };
    },
    share: async (uri) => downloadFile(uri, new Blob([readFile(uri).slice()])),
    printPage: async (html) => printPage(html),
    delete: async (uri) => void workingFiles.delete(uri),
    deleteAll: async () => workingFiles.clear(),
  };

  function getDirectory(token: string): BackupDirectory {
    return {
      async listFiles() {
        const cache = await caches.open(token);
        return (await cache.keys()).map(({ url }) => ({
          id: url,
          name: new URL(url).pathname.slice(1),
          async copyTo(uri) {
            const response = await cache.match(url);
            if (response) workingFiles.set(uri, await response.bytes());
          },
          delete: async () => void (await cache.delete(url)),
        }));
      },
      addFile: async (uri) =>
        (await caches.open(token)).put(`/${uri}`, new Response(readFile(uri).slice())),
    };
  }

  return { backupFiles, backupDirectories: createFakeBackupDirectories(getDirectory) };
}
