import { readdirSync } from 'node:fs';
import path from 'node:path';

import { copyBackup, getRestoredSettings, prepareBackup } from '@/db/backup';
import { openDatabase } from '@/db/database';
import { saveSettings } from '@/db/settings';
import { commitWrite, type Transaction } from '@/db/write';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { SqlExecutor } from '@/services/databaseFile';
import { createBackupManager } from '@/session/backups/backupManager';

import { createBackupServices, TEST_DIRECTORY, TEST_RECOVERY_KEY } from './backupServices';
import { nodeCryptography } from './nodeCryptography';
import { TEST_KEY_HEX } from './testDatabase';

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
