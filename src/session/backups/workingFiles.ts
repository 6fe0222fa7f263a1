import { readJournalTotals, withConnection, writeBackup, type BackupFile } from '@/db/backup';
import { formatBackupFileName } from '@/domain/backupFile';
import { encodeHex } from '@/lib/hex';
import { getCurrentMoment } from '@/services/clock';
import type { SqlExecutor } from '@/services/databaseFile';
import type { Services } from '@/services/services';

import { createSecrets } from '../secrets';

const FILE_NAME_RANDOM_BYTE_COUNT = 4;

export type BackupServices = Pick<
  Services,
  | 'backupDirectories'
  | 'backupFiles'
  | 'clock'
  | 'cryptography'
  | 'databaseFile'
  | 'reportError'
  | 'secureStorage'
>;

export interface WrittenBackup extends BackupFile {
  fileName: string;
  fingerprint: string;
}

/** Runs `task` on a second connection, so that it never delays the journal's queue. */
async function readInParallel<Result>(
  { databaseFile, secureStorage }: BackupServices,
  task: (sql: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const keys = await createSecrets(secureStorage).encryptionKeys.read();
  // Opening would create a file that a reset has deleted.
  if (!keys || !(await databaseFile.exists())) throw new Error('No journal exists to back up.');
  return withConnection(
    () => databaseFile.open(keys.databaseKeyHex),
    async (sql) => {
      await sql.execute('PRAGMA busy_timeout = 5000');
      return task(sql);
    },
  );
}

export async function readFingerprint(services: BackupServices): Promise<string> {
  const totals = await readInParallel(services, readJournalTotals);
  return encodeHex(await services.cryptography.digestSha256(new TextEncoder().encode(totals)));
}

export async function deleteWorkingFile(
  { backupFiles, reportError }: Pick<Services, 'backupFiles' | 'reportError'>,
  uri: string,
): Promise<void> {
  await backupFiles.delete(uri).catch((error: unknown) => reportError(error, 'deleteBackupCopy'));
}

/** Writes the journal to a new working file, which the caller verifies and deletes. */
export async function writeWorkingFile(
  services: BackupServices,
  recoveryKey: string,
): Promise<WrittenBackup> {
  const { backupFiles, clock, cryptography } = services;
  const now = getCurrentMoment(clock);
  const randomHex = await cryptography.generateRandomHex(FILE_NAME_RANDOM_BYTE_COUNT);
  const fileName = formatBackupFileName(now, randomHex);
  const file = { uri: await backupFiles.createUri(fileName), recoveryKey };
  // Read first: a save between the two then causes one more backup, not one fewer.
  const fingerprint = await readFingerprint(services);
  try {
    await readInParallel(services, (sql) =>
      writeBackup(backupFiles, sql, file, { fileName, timestamp: now.timestamp }),
    );
  } catch (error) {
    await deleteWorkingFile(services, file.uri);
    throw error;
  }
  return { ...file, fileName, fingerprint };
}
