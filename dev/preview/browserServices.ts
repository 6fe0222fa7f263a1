import { cryptography } from '@/platform/cryptography';
import { createSqliteConnection } from '@/platform/sqliteConnection';
import type { DatabaseFile } from '@/services/databaseFile';
import type { PickedFile } from '@/services/importFiles';
import type { DraftStorage } from '@/services/keyValueStorage';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createBrowserBackups } from './browserBackups';
import { downloadFile, pickBrowserFile } from './browserFiles';
import { browserImages } from './browserImages';
import { createFakeServices } from '../fakes';
import type { SharedFile } from '../fakes/exportFiles';
import { createPickedFile } from '../fakes/importFiles';

const DATABASE_NAME = 'journal.db';

function createBrowserStorage(prefix: string): DraftStorage {
  const listKeys = async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  const removeItem = async (key: string) => localStorage.removeItem(prefix + key);
  return {
    listKeys,
    removeItem,
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    clear: async () => void (await Promise.all((await listKeys()).map(removeItem))),
  };
}

/** The browser's SQLite has no file locks, so a second connection shares the first. */
let journalDatabase: SQLiteDatabase | null = null;

/**
 * The browser build of SQLite has no encryption and no way to ask whether a file exists. While the
 * localStorage item `queryErrorMessage` is set, every query fails with it, which shows error states.
 */
const databaseFile: DatabaseFile = {
  exists: async () => localStorage.getItem(DATABASE_NAME) !== null,
  async open() {
    localStorage.setItem(DATABASE_NAME, 'created');
    const isShared = journalDatabase !== null;
    journalDatabase ??= await openDatabaseAsync(DATABASE_NAME);
    const connection = createSqliteConnection(journalDatabase);
    return {
      ...connection,
      async close() {
        if (isShared) return;
        journalDatabase = null;
        await connection.close();
      },
      async query(statement, parameters) {
        const errorMessage = localStorage.getItem('queryErrorMessage');
        if (errorMessage !== null) throw new Error(errorMessage);
        return connection.query(statement, parameters);
      },
    };
  },
  async delete() {
    localStorage.removeItem(DATABASE_NAME);
    await deleteDatabaseAsync(DATABASE_NAME);
  },
};

/** The browser cannot print to a file, so a PDF export downloads its HTML. */
function downloadExport({ uri, mimeType, chunks }: SharedFile): void {
  downloadFile(mimeType === 'application/pdf' ? `${uri}.html` : uri, new Blob(chunks));
}

async function pickImportFile(): Promise<PickedFile | null> {
  const file = await pickBrowserFile();
  if (!file) return null;
  const readBytes = (offset: number, byteCount: number) =>
    file.slice(offset, offset + byteCount).bytes();
  return createPickedFile({ name: file.name, byteCount: file.size, readBytes });
}

export type BrowserServices = ReturnType<typeof createBrowserServices>;

export function createBrowserServices() {
  const fakes = createFakeServices((error, operation) => console.warn(operation, error));
  return {
    ...fakes,
    ...createBrowserBackups(),
    cryptography,
    databaseFile,
    images: browserImages,
    draftStorage: createBrowserStorage('draft:'),
    secureStorage: createBrowserStorage('secure:'),
    importFiles: { ...fakes.importFiles, pickFile: pickImportFile },
    exportFiles: {
      ...fakes.exportFiles,
      async share(uri: string, mimeType: string) {
        await fakes.exportFiles.share(uri, mimeType);
        fakes.exportFiles.sharedFiles.splice(0).forEach(downloadExport);
      },
    },
  };
}
