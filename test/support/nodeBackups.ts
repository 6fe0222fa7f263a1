import {
  closeSync,
  constants,
  copyFileSync,
  mkdirSync,
  openSync,
  readdirSync,
  readSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';

import { BACKUP_PAGE_BYTE_COUNT } from '@/domain/backupFile';
import { createBackupCipher } from '@/platform/backupCipher';
import type { BackupDirectory } from '@/services/backupDirectories';

import { openSqlCipherConnection } from './sqlCipherFile';
import { createFakeBackupDirectories } from '../../dev/fakes/backupDirectories';

function createDirectory(directoryPath: string): BackupDirectory {
  mkdirSync(directoryPath, { recursive: true });
  return {
    listFiles: async () =>
      readdirSync(directoryPath).map((name) => ({
        id: name,
        name,
        copyTo: async (workingPath) => copyFileSync(path.join(directoryPath, name), workingPath),
        delete: async () => rmSync(path.join(directoryPath, name)),
      })),
    addFile: async (workingPath) =>
      copyFileSync(
        workingPath,
        path.join(directoryPath, path.basename(workingPath)),
        constants.COPYFILE_EXCL,
      ),
  };
}

async function readHead(filePath: string) {
  const descriptor = openSync(filePath, 'r');
  const buffer = new Uint8Array(BACKUP_PAGE_BYTE_COUNT);
  const bytes = buffer.subarray(0, readSync(descriptor, buffer));
  closeSync(descriptor);
  return { byteCount: statSync(filePath).size, bytes };
}

/** The backup services on real files and real SQLCipher under `rootDirectory`. A URI is a path. */
export function createNodeBackups(rootDirectory: string) {
  const workingDirectory = path.join(rootDirectory, 'working');
  const backupFiles = {
    ...createBackupCipher({
      openConnection: async (filePath) => openSqlCipherConnection(filePath),
      getFilePath: (filePath) => filePath,
    }),
    workingDirectory,
    /** Null means that the user cancels the picker. */
    nextFilePath: null as string | null,
    sharedPaths: [] as string[],
    printedPages: [] as string[],
    readHead,
    async createUri(fileName: string) {
      mkdirSync(workingDirectory, { recursive: true });
      return path.join(workingDirectory, fileName);
    },
    async pickFile(workingPath: string) {
      if (backupFiles.nextFilePath) copyFileSync(backupFiles.nextFilePath, workingPath);
      return backupFiles.nextFilePath !== null;
    },
    share: async (filePath: string): Promise<void> => void backupFiles.sharedPaths.push(filePath),
    printPage: async (html: string): Promise<void> => void backupFiles.printedPages.push(html),
    delete: async (filePath: string) => rmSync(filePath, { force: true }),
    deleteAll: async () => rmSync(workingDirectory, { force: true, recursive: true }),
  };
  const backupDirectories = createFakeBackupDirectories((token) =>
    createDirectory(path.join(rootDirectory, token)),
  );
  return { backupFiles, backupDirectories };
}
