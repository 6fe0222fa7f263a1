/* eslint-disable @typescript-eslint/require-await -- `async` turns a thrown file error into a rejection. */
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';

import { BACKUP_PAGE_BYTE_COUNT } from '@/domain/backupFile';
import type { BackupFiles } from '@/services/backupFiles';

import { createBackupCipher } from './backupCipher';
import { deleteIfExists } from './deleteIfExists';
import { copyPickedDocument } from './documents';
import { importFiles, readByteRange } from './importFiles';
import { createSqliteConnection } from './sqliteConnection';

function getWorkingDirectory(): Directory {
  return new Directory(Paths.cache, 'backups');
}

const cipher = createBackupCipher({
  getFilePath: (uri) => decodeURIComponent(uri.replace(/^file:\/\//, '')),

  async openConnection(uri) {
    const { name, parentDirectory } = new File(uri);
    // A cached connection would keep the key that it was first opened with.
    const options = { useNewConnection: true };
    return createSqliteConnection(await openDatabaseAsync(name, options, parentDirectory.uri));
  },
});

export const backupFiles: BackupFiles = {
  ...cipher,

  async createUri(fileName) {
    const directory = getWorkingDirectory();
    directory.create({ idempotent: true });
    return new File(directory, fileName).uri;
  },

  async pickFile(uri) {
    try {
      return (await copyPickedDocument(uri)) !== null;
    } finally {
      await importFiles.deleteAll();
    }
  },

  async readHead(uri) {
    const file = new File(uri);
    return { byteCount: file.size, bytes: readByteRange(file, 0, BACKUP_PAGE_BYTE_COUNT) };
  },

  share: (uri) => shareAsync(uri, { mimeType: 'application/octet-stream' }),

  async printPage(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS rejects when the user closes the dialog.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  delete: async (uri) => deleteIfExists(new File(uri)),
  deleteAll: async () => deleteIfExists(getWorkingDirectory()),
};
