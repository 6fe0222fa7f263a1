// Saves an entry and backs up, forever. It prints the entry count of each verified backup.
// Usage: tsx test/crash/backupWriter.ts ROOT_DIRECTORY

import { existsSync, readFileSync, renameSync, writeFileSync, writeSync } from 'node:fs';
import path from 'node:path';

import { openDatabase } from '@/db/database';
import { commitWrite } from '@/db/write';
import type { BackupDirectories } from '@/services/backupDirectories';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createBackupManager } from '@/session/backups/backupManager';
import { getLatestBackup } from '@/session/backups/backupState';

import { createBackupServices, TEST_DIRECTORY, TEST_RECOVERY_KEY } from '../support/backupServices';
import { setIterationCount } from '../support/keyDerivation';
import { addEntry } from '../support/records';
import { TEST_KEY_HEX } from '../support/testDatabase';

const STEP_DELAY_MILLISECONDS = 5;

/** A keychain outlasts the process, and writes an item atomically. */
function createFileStorage(directory: string): KeyValueStorage {
  const getPath = (key: string) => path.join(directory, `${key}.json`);
  return {
    getItem: async (key) => (existsSync(getPath(key)) ? readFileSync(getPath(key), 'utf8') : null),
    async setItem(key, value) {
      writeFileSync(getPath('partial'), value);
      renameSync(getPath('partial'), getPath(key));
    },
    removeItem: () => Promise.reject(new Error('A backup removes no item.')),
  };
}

const waitOneStep = () => new Promise((resolve) => setTimeout(resolve, STEP_DELAY_MILLISECONDS));

/** A small file is copied and deleted at once. With delays, kills also land in those steps. */
function slowDown(directories: BackupDirectories, directoryPath: string): BackupDirectories {
  return {
    ...directories,
    async open(reference) {
      const directory = await directories.open(reference);
      return {
        listFiles: () => waitOneStep().then(directory.listFiles).finally(waitOneStep),
        async addFile(uri) {
          const [filePath, bytes] = [
            path.join(directoryPath, path.basename(uri)),
            readFileSync(uri),
          ];
          writeFileSync(filePath, bytes.subarray(0, bytes.length >> 1));
          await waitOneStep();
          writeFileSync(filePath, bytes);
        },
      };
    },
  };
}

async function backUpForever(rootDirectory: string): Promise<void> {
  // Derivation writes nothing, so a kill during it would test nothing.
  setIterationCount(1);
  const services = await createBackupServices(rootDirectory, createFileStorage(rootDirectory));
  const directoryPath = path.join(rootDirectory, TEST_DIRECTORY.token);
  const backupDirectories = slowDown(services.backupDirectories, directoryPath);
  const database = await openDatabase(services.databaseFile, TEST_KEY_HEX);
  const backups = createBackupManager({ ...services, backupDirectories });
  await services.backupFiles.deleteAll();
  await backups.adoptRecoveryKey(TEST_RECOVERY_KEY);
  await backups.setDirectory(TEST_DIRECTORY);
  for (;;) {
    await commitWrite(database, services, addEntry);
    if (!(await backups.backUpNow())) throw new AggregateError(services.reportedErrors);
    writeSync(1, `${getLatestBackup(backups.store.getState())?.counts.entryCount}\n`);
  }
}

void backUpForever(process.argv[2] ?? '');
