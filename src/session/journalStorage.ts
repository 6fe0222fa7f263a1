import { ZodError } from 'zod';

import { copyBackup, type PreparedBackup } from '@/db/backup';
import { fallBackOnDamage } from '@/db/damage';
import {
  closeOnError,
  NewerDatabaseError,
  openDatabase,
  type Database,
  type OpenOptions,
} from '@/db/database';
import { createDraftStore, type DraftStore } from '@/db/drafts';
import { findSettings, saveSettings } from '@/db/settings';
import { createTag, type TagContent } from '@/db/tags';
import { commitWrite } from '@/db/write';
import { EMPTY_BACKUP_RECORD, type DirectoryReference } from '@/domain/backupRecord';
import { NO_FAILED_ATTEMPTS } from '@/domain/lockout';
import type { Settings } from '@/domain/settings';
import { classifyStorageError, type StorageFailure } from '@/domain/storageFailure';
import type { Services } from '@/services/services';

import type { PasscodeGuard } from './passcodeGuard';
import { createSecrets } from './secrets';
import { createTemporaryFiles, type TemporaryFiles } from './temporaryFiles';

const KEY_BYTE_COUNT = 32;

export type StartupFailure =
  StorageFailure | 'secureStorage' | 'missingKey' | 'newerVersion' | 'damagedSettings';

/** The opened storage. It stays open while the app is locked. */
export interface JournalStorage {
  database: Database;
  drafts: DraftStore;
  temporaryFiles: TemporaryFiles;
  initialSettings: Settings;
}

/** A restored journal goes on with the backup's key, and with `directory` when it is known. */
type InitialContent =
  { tags: TagContent[] } | { backup: PreparedBackup; directory: DirectoryReference | null };

export type JournalSetup = InitialContent & { passcode: string; settings: Settings };

class MissingKeyError extends Error {
  constructor() {
    super('The database exists, but secure storage lacks its key or the passcode record.');
  }
}

class SecureStorageError extends Error {
  constructor(cause: unknown) {
    super('Secure storage rejected a read.', { cause });
  }
}

class DamagedSettingsError extends Error {
  constructor() {
    super('The database opened, but the page of its settings row is damaged.');
  }
}

export function classifyStartupError(error: unknown): StartupFailure {
  if (error instanceof SecureStorageError) return 'secureStorage';
  if (error instanceof MissingKeyError) return 'missingKey';
  if (error instanceof NewerDatabaseError) return 'newerVersion';
  if (error instanceof DamagedSettingsError) return 'damagedSettings';
  return classifyStorageError(error);
}

async function readEncryptionKeys({ secureStorage }: Services) {
  const secrets = createSecrets(secureStorage);
  const [keys, passcodeRecord] = await Promise.all([
    secrets.encryptionKeys.read(),
    secrets.passcode.read(),
  ]).catch((error: unknown) => {
    const isMalformed = error instanceof SyntaxError || error instanceof ZodError;
    throw isMalformed ? new MissingKeyError() : new SecureStorageError(error);
  });
  if (!keys || !passcodeRecord) throw new MissingKeyError();
  return keys;
}

interface OpenJournalOptions extends OpenOptions {
  /** Used in memory when the settings row is damaged. Without it, that damage rejects. */
  fallbackSettings?: Settings;
}

function readInitialSettings(database: Database, fallbackSettings?: Settings) {
  return fallBackOnDamage(
    () => database.read(findSettings),
    () => fallbackSettings ?? Promise.reject(new DamagedSettingsError()),
  );
}

/** Resolves to null when no journal exists: a new install, a reset or an interrupted onboarding. */
export async function openJournal(
  services: Services,
  { fallbackSettings, ...options }: OpenJournalOptions = {},
): Promise<JournalStorage | null> {
  if (!(await services.databaseFile.exists())) return null;

  const keys = await readEncryptionKeys(services);
  const database = await openDatabase(services.databaseFile, keys.databaseKeyHex, options);
  const initialSettings = await closeOnError(
    database,
    readInitialSettings(database, fallbackSettings),
  );
  if (!initialSettings) {
    await database.close();
    return null;
  }
  return {
    database,
    initialSettings,
    drafts: createDraftStore(services, keys.draftKeyHex),
    temporaryFiles: createTemporaryFiles(services),
  };
}

async function writeInitialContent(services: Services, database: Database, setup: JournalSetup) {
  const backupSecret = createSecrets(services.secureStorage).backup;
  if ('backup' in setup) {
    const { backup, directory, settings } = setup;
    await backupSecret.write({
      ...EMPTY_BACKUP_RECORD,
      recoveryKey: backup.recoveryKey,
      directory,
    });
    await copyBackup(database, services.backupFiles, backup, settings);
    return;
  }
  // A failed restore, or a reset whose cleanup failed, leaves the record of another journal.
  await backupSecret.remove();
  await commitWrite(database, services, async (transaction) => {
    await saveSettings(transaction, setup.settings);
    for (const tag of setup.tags) await createTag(transaction, tag);
  });
}

/** The settings row is the commit point: without it, the next launch starts onboarding again. */
export async function createJournal(
  services: Services,
  passcodeGuard: PasscodeGuard,
  setup: JournalSetup,
): Promise<JournalStorage> {
  const { passcode, settings } = setup;
  const { biometrics, cryptography, databaseFile, secureStorage } = services;
  // An interrupted attempt can leave a file that is encrypted with an earlier key.
  await databaseFile.delete();

  const keys = {
    databaseKeyHex: await cryptography.generateRandomHex(KEY_BYTE_COUNT),
    draftKeyHex: await cryptography.generateRandomHex(KEY_BYTE_COUNT),
  };
  const secrets = createSecrets(secureStorage);
  await secrets.encryptionKeys.write(keys);
  if ((await secrets.encryptionKeys.read())?.databaseKeyHex !== keys.databaseKeyHex) {
    throw new Error('Secure storage did not return the database key after writing it.');
  }
  await passcodeGuard.savePasscode(passcode);
  await secrets.lockout.write(NO_FAILED_ATTEMPTS);
  await secrets.biometrics.write({
    enrollmentId: settings.biometricsOn ? await biometrics.getEnrollmentId() : null,
  });

  const database = await openDatabase(databaseFile, keys.databaseKeyHex);
  await closeOnError(database, writeInitialContent(services, database, setup));
  return {
    database,
    initialSettings: settings,
    drafts: createDraftStore(services, keys.draftKeyHex),
    temporaryFiles: createTemporaryFiles(services),
  };
}

/**
 * Runs at every launch that finds no journal, so it also finishes an interrupted reset and clears
 * keychain items that outlived an uninstall.
 */
export async function eraseRemainingData(services: Services): Promise<void> {
  // First, so that a database file never exists without its key.
  await services.databaseFile.delete();
  const reportFailure = (error: unknown) => services.reportError(error, 'eraseRemainingData');
  await services.errorLog.clear().catch(reportFailure);
  const removals = [
    ...Object.values(createSecrets(services.secureStorage)).map((secret) => secret.remove()),
    services.draftStorage.clear(),
    services.widgetStore.clear(),
    services.reminders.cancel(),
  ];
  await Promise.all(removals.map((removal) => removal.catch(reportFailure)));
  // Last, because Android can close the app when its icon changes.
  await services.appIcons.setIcon('default').catch(reportFailure);
}
