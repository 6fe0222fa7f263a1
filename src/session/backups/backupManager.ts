import { createStore } from 'zustand/vanilla';

import { prepareBackup } from '@/db/backup';
import { isBackupOld, type BackupFailure, type DirectoryReference } from '@/domain/backupRecord';
import { classifyStorageError } from '@/domain/storageFailure';
import { CancelledError } from '@/lib/cancellableProgress';
import { createTaskQueue } from '@/lib/taskQueue';
import { DirectoryUnavailableError } from '@/services/backupDirectories';

import { getLatestBackup, INITIAL_BACKUP_STATE } from './backupState';
import { createRecordStore } from './recordStore';
import { deleteUnverifiedFile, rotateBackups, storeBackup } from './storeBackup';
import {
  deleteWorkingFile,
  readFingerprint,
  writeWorkingFile,
  type BackupServices,
} from './workingFiles';

export type BackupManager = ReturnType<typeof createBackupManager>;

function classifyBackupError(error: unknown): BackupFailure {
  if (error instanceof DirectoryUnavailableError) return 'directoryUnavailable';
  return classifyStorageError(error);
}

/** The backups of one journal. */
export function createBackupManager(services: BackupServices) {
  const { backupDirectories, backupFiles, clock, reportError } = services;
  const store = createStore(() => INITIAL_BACKUP_STATE);
  const records = createRecordStore(services.secureStorage, (record) => store.setState({ record }));
  const enqueue = createTaskQueue();
  let sharedUri: string | null = null;
  /** False from a failure to the next `refresh`. A retry after each save could fill the disk again. */
  let canRetry = true;

  function reportFailure(error: unknown, operation: string): void {
    if (!(error instanceof CancelledError)) reportError(error, operation);
  }

  /** Reads the record, and looks for its files in the directory. */
  async function refreshState(): Promise<void> {
    const { directory } = await records.read();
    try {
      const files = directory ? await (await backupDirectories.open(directory)).listFiles() : [];
      store.setState({ fileIds: files.map(({ id }) => id) });
    } catch (error) {
      reportError(error, 'listBackups');
      store.setState({ fileIds: 'unavailable' });
    }
  }

  async function writeAndRotate(reference: DirectoryReference, recoveryKey: string) {
    const directory = await backupDirectories.open(reference);
    const reportCleanup = (error: unknown) => reportFailure(error, 'deleteOldBackup');
    await deleteUnverifiedFile(records, directory).catch(reportCleanup);
    try {
      await storeBackup(services, records, directory, recoveryKey);
    } catch (error) {
      await deleteUnverifiedFile(records, directory).catch(reportCleanup);
      throw error;
    }
    await rotateBackups(records, directory).catch(reportCleanup);
  }

  /** Rejects only after a reset, when the failure is of no interest. */
  async function recordFailure(failure: BackupFailure): Promise<void> {
    try {
      await records.update(() => ({ failure }));
    } catch (error) {
      if (error instanceof CancelledError) throw error;
      reportError(error, 'recordBackupFailure');
      store.setState({ unstoredFailure: failure });
    }
  }

  /** Resolves to whether a backup was verified. A failure is kept in the record. */
  async function runBackup(): Promise<boolean> {
    const { directory, recoveryKey } = await records.read();
    if (!directory || !recoveryKey) return false;
    store.setState({ isRunning: true, unstoredFailure: null });
    try {
      await records.update(({ attemptCount }) => ({ attemptCount: attemptCount + 1 }));
      await writeAndRotate(directory, recoveryKey);
      canRetry = true;
      return true;
    } catch (error) {
      canRetry = false;
      await recordFailure(classifyBackupError(error));
      reportError(error, 'createBackup');
      return false;
    } finally {
      await refreshState().finally(() => store.setState({ isRunning: false }));
    }
  }

  async function isBackupDue(): Promise<boolean> {
    const { record, fileIds } = store.getState();
    if (!record?.isAutomatic || !record.directory || !Array.isArray(fileIds)) return false;
    if (!canRetry) return false;
    const latestBackup = getLatestBackup(store.getState());
    if (!latestBackup || record.attemptCount > 0) return true;
    if (!isBackupOld(latestBackup, clock.getTimestamp())) return false;
    // A journal that cannot be read is due: the backup then fails, and shows the cause.
    const fingerprint = await readFingerprint(services).catch((error: unknown) =>
      reportError(error, 'readFingerprint'),
    );
    return fingerprint !== latestBackup.fingerprint;
  }

  /** Only the last shared copy is kept, because the receiving app can read it later. */
  async function createCopy(): Promise<string> {
    const { recoveryKey } = await records.read();
    if (!recoveryKey) throw new Error('recoveryKey is null; expected a finished setup.');
    if (sharedUri) await deleteWorkingFile(services, sharedUri);
    const backup = await writeWorkingFile(services, recoveryKey);
    sharedUri = backup.uri;
    await prepareBackup(backupFiles, backup);
    return backup.uri;
  }

  return {
    store,
    close: records.close,

    /** Also lets `backUpIfDue` retry a failed backup. Never rejects. */
    refresh(): Promise<void> {
      canRetry = true;
      return refreshState().catch((readError: unknown) => {
        reportFailure(readError, 'readBackups');
        store.setState({ readError });
      });
    },

    /** Never rejects. */
    backUpIfDue: () =>
      enqueue(async () => {
        await refreshState();
        if (await isBackupDue()) await runBackup();
      }).catch((error: unknown) => reportFailure(error, 'createBackup')),

    backUpNow: () => enqueue(runBackup),

    /** Resolves to the URI of a verified working file, for the share sheet. */
    createCopy: () => enqueue(createCopy),

    setRecoveryKey: (recoveryKey: string) =>
      records.update(({ backups }) => ({
        recoveryKey,
        backups: backups.map((backup) => ({ ...backup, hasCurrentKey: false })),
      })),

    /** A journal without a key goes on with that of the backup which it restored. */
    adoptRecoveryKey: (recoveryKey: string) =>
      records.update((record) => ({ recoveryKey: record.recoveryKey ?? recoveryKey })),

    setDirectory: (directory: DirectoryReference) =>
      enqueue(async () => {
        await records.update(() => ({ directory, attemptCount: 0, failure: null }));
        await refreshState();
      }),

    setAutomatic: (isAutomatic: boolean) => records.update(() => ({ isAutomatic })),
    dismissOffer: () => records.update(() => ({ offerDismissedAt: clock.getTimestamp() })),
    recordImport: () => records.update(() => ({ hasImported: true })),
  };
}
