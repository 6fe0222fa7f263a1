import { prepareBackup } from '@/db/backup';
import { RETAINED_BACKUP_COUNT, type VerifiedBackup } from '@/domain/backupRecord';
import type { BackupDirectory, DirectoryFile } from '@/services/backupDirectories';

import type { RecordStore } from './recordStore';
import {
  deleteWorkingFile,
  writeWorkingFile,
  type BackupServices,
  type WrittenBackup,
} from './workingFiles';

export async function deleteUnverifiedFile(records: RecordStore, directory: BackupDirectory) {
  const { unverifiedFileName } = await records.read();
  if (unverifiedFileName === null) return;
  await (await directory.listFiles()).find(({ name }) => name === unverifiedFileName)?.delete();
  await records.update(() => ({ unverifiedFileName: null }));
}

/** A copy does not return the new file, and some providers hide its name. */
async function addFile(directory: BackupDirectory, { uri, fileName }: WrittenBackup) {
  const earlierIds = new Set((await directory.listFiles()).map(({ id }) => id));
  await directory.addFile(uri);
  const newFiles = (await directory.listFiles()).filter(({ id }) => !earlierIds.has(id));
  const file = newFiles.find(({ name }) => name === fileName) ?? newFiles[0];
  if (!file) throw new Error('The backup directory lists no new file after the copy.');
  return file;
}

/** Reads the stored file back in place of the working file, and checks it as a restore does. */
async function verifyStoredFile(
  { backupFiles }: BackupServices,
  file: DirectoryFile,
  backup: WrittenBackup,
): Promise<VerifiedBackup> {
  await backupFiles.delete(backup.uri);
  await file.copyTo(backup.uri);
  const { fileName, timestamp, counts } = await prepareBackup(backupFiles, backup);
  if (fileName !== backup.fileName) throw new Error('The new file has another manifest file_name.');
  const { fingerprint } = backup;
  return { fileId: file.id, timestamp, counts, fingerprint, hasCurrentKey: true };
}

/** Keeps the newest backups that exist. A file stays in the record until it is deleted. */
export async function rotateBackups(records: RecordStore, directory: BackupDirectory) {
  const filesById = new Map((await directory.listFiles()).map((file) => [file.id, file]));
  const storedBackups = (await records.read()).backups.filter(({ fileId }) =>
    filesById.has(fileId),
  );
  for (const { fileId } of storedBackups.slice(RETAINED_BACKUP_COUNT)) {
    await filesById.get(fileId)?.delete();
  }
  await records.update(() => ({ backups: storedBackups.slice(0, RETAINED_BACKUP_COUNT) }));
}

/** Adds one backup to `directory`. It is recorded only after it has been read back and verified. */
export async function storeBackup(
  services: BackupServices,
  records: RecordStore,
  directory: BackupDirectory,
  recoveryKey: string,
): Promise<void> {
  const backup = await writeWorkingFile(services, recoveryKey);
  try {
    await records.update(() => ({ unverifiedFileName: backup.fileName }));
    const file = await addFile(directory, backup);
    const verifiedBackup = await verifyStoredFile(services, file, backup);
    await records.update((record) => ({
      backups: [
        { ...verifiedBackup, hasCurrentKey: record.recoveryKey === recoveryKey },
        ...record.backups,
      ],
      unverifiedFileName: null,
      attemptCount: 0,
      failure: null,
    }));
  } finally {
    await deleteWorkingFile(services, backup.uri);
  }
}
