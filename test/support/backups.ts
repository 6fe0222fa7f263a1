import { readdirSync } from 'node:fs';
import path from 'node:path';

import { copyBackup, getRestoredSettings, prepareBackup } from '@/db/backup';
import { openDatabase } from '@/db/database';
import { saveSettings } from '@/db/settings';
import { commitWrite, type Transaction } from '@/db/write';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { SqlExecutor } from '@/services/databaseFile';
import { createBackupManager } from '@/session/backups/backupManager';
import { createSecrets } from '@/session/secrets';

import { createNodeBackups } from './nodeBackups';
import { nodeCryptography } from './nodeCryptography';
import { createSqlCipherFile } from './sqlCipherFile';
import { TEST_KEY_HEX } from './testDatabase';
import { createFakeClock } from '../../dev/fakes/clock';
import { createMemoryStorage } from '../../dev/fakes/storage';

export const TEST_RECOVERY_KEY = '482139057716402739582506188749';
export const TEST_DIRECTORY = { token: 'Documents', name: 'Documents' };

/** The services that backups use, for the journal `journal.db` in `rootDirectory`. */
export async function createBackupServices(
  rootDirectory: string,
  secureStorage = createMemoryStorage(),
) {
  const clock = createFakeClock();
  clock.setTimeZone('Asia/Riyadh');
  clock.setDateTime('2027-02-12T19:40:00+03:00');
  const keys = { databaseKeyHex: TEST_KEY_HEX, draftKeyHex: TEST_KEY_HEX };
  await createSecrets(secureStorage).encryptionKeys.write(keys);
  const reportedOperations: string[] = [];
  return {
    ...createNodeBackups(rootDirectory),
    clock,
    cryptography: nodeCryptography,
    databaseFile: createSqlCipherFile(path.join(rootDirectory, 'journal.db')),
    secureStorage,
    reportedOperations,
    reportError: (_error: unknown, operation: string) => void reportedOperations.push(operation),
  };
}

/** Lists the paths of the files in `TEST_DIRECTORY`, oldest first. */
export function listBackupPaths(rootDirectory: string): string[] {
  const directory = path.join(rootDirectory, TEST_DIRECTORY.token);
  return readdirSync(directory)
    .sort()
    .map((name) => path.join(directory, name));
}

/** An empty journal in `rootDirectory`, with backups set up and none made. */
export async function openBackupJournal(rootDirectory: string) {
  const services = await createBackupServices(rootDirectory);
  const database = await openDatabase(services.databaseFile, TEST_KEY_HEX);
  const write = <Result>(task: (transaction: Transaction) => Promise<Result>) =>
    commitWrite(database, services, task);
  await write((transaction) => saveSettings(transaction, DEFAULT_SETTINGS));

  const backups = createBackupManager(services);
  await backups.setRecoveryKey(TEST_RECOVERY_KEY);
  await backups.setDirectory(TEST_DIRECTORY);

  /** Picks the file as the restore screens do, and opens the working copy. */
  async function openBackup(filePath: string, recoveryKey = TEST_RECOVERY_KEY) {
    const { backupFiles } = services;
    const uri = await backupFiles.createUri(nodeCryptography.createUuid());
    backupFiles.nextFilePath = filePath;
    await backupFiles.pickFile(uri);
    return prepareBackup(backupFiles, { uri, recoveryKey });
  }

  return {
    services,
    database,
    write,
    backups,
    openBackup,
    listPaths: () => listBackupPaths(rootDirectory),
    async restore(filePath: string) {
      const backup = await openBackup(filePath);
      await copyBackup(database, services.backupFiles, backup, getRestoredSettings(backup));
    },
  };
}

/** Resolves to the schema and every row, for comparing two databases. */
export async function dumpDatabase(sql: SqlExecutor) {
  const schema = await sql.query<{ type: string; name: string }>(
    'SELECT type, name, sql FROM sqlite_schema ORDER BY name',
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { type, name } of schema) {
    if (type === 'table') rowsByTable[name] = await sql.query(`SELECT * FROM ${name}`);
  }
  return { schema, rowsByTable };
}
