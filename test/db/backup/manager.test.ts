import { readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { purgeRecord, softDeleteRecord } from '@/db/deletion';
import { setEntryFavorite } from '@/db/entries';
import { logMood } from '@/db/moodLogs';
import { recordPurchaseState } from '@/db/purchases';
import { updateSettings } from '@/db/settings';
import { createBackupManager } from '@/session/backups/backupManager';
import { getLastingFailure, getLatestBackup } from '@/session/backups/backupState';
import { createSecrets } from '@/session/secrets';

import { createBackupFile, openJournal, type BackupJournal } from './openJournal';
import { TEST_DIRECTORY, TEST_RECOVERY_KEY } from '../../support/backupServices';
import { reduceKeyDerivationCost } from '../../support/keyDerivation';
import { addEntry } from '../../support/records';

reduceKeyDerivationCost();

const NEW_KEY = '1'.repeat(30);

let journal: BackupJournal;
let entryId;

beforeEach(async () => {
  journal = await openJournal();
  entryId = (await journal.write(addEntry)).id;
});

const getState = () => journal.backups.store.getState();
const addMoodLog = (transaction) => logMood(transaction, 4);

async function createDailyBackups(count) {
  const filePaths: string[] = [];
  for (let index = 0; index < count; index += 1) {
    journal.services.clock.sleep(millisecondsInDay);
    filePaths.push(await createBackupFile(journal));
  }
  return filePaths;
}

/** Runs `afterCopy` each time a file has been copied to the directory. */
function interceptCopies(afterCopy) {
  const { backupDirectories } = journal.services;
  const { open } = backupDirectories;
  backupDirectories.open = async (reference) => {
    const directory = await open(reference);
    return {
      ...directory,
      async addFile(uri) {
        await directory.addFile(uri);
        await afterCopy(journal.listPaths().at(-1));
      },
    };
  };
}

describe('the automatic backup', () => {
  async function countBackupsAfter(milliseconds, change) {
    await journal.backups.backUpIfDue();
    await journal.write(change);
    journal.services.clock.sleep(milliseconds);
    await journal.backups.backUpIfDue();
    return journal.listPaths().length;
  }

  test.each([
    ['a new mood', addMoodLog],
    ['a star', (transaction) => setEntryFavorite(transaction, { id: entryId, isFavorite: true })],
    ['a deletion', (transaction) => softDeleteRecord(transaction, { type: 'entry', id: entryId })],
    ['a purge', (transaction) => purgeRecord(transaction, { type: 'entry', id: entryId })],
    ['a preference', (transaction) => updateSettings(transaction, { language: 'en' })],
  ])('runs a day after the last one, after %s', async (_, change) => {
    expect(await countBackupsAfter(millisecondsInDay, change)).toBe(2);
  });

  test('waits until the last one is a day old', async () => {
    expect(await countBackupsAfter(23 * millisecondsInHour, addMoodLog)).toBe(1);
  });

  test('skips a journal whose only write was the store’s answer', async () => {
    const change = (transaction) => recordPurchaseState(transaction, 'owned');

    expect(await countBackupsAfter(millisecondsInDay, change)).toBe(1);
  });

  test('does not run while it is off', async () => {
    await journal.backups.setAutomatic(false);

    await journal.backups.backUpIfDue();

    expect(journal.listPaths()).toEqual([]);
  });

  test('replaces a backup that the user deleted', async () => {
    rmSync(await createBackupFile(journal));

    await journal.backups.backUpIfDue();

    expect(journal.listPaths()).toHaveLength(1);
  });
});

describe('rotation', () => {
  test('keeps the three newest backups', async () => {
    const filePaths = await createDailyBackups(5);

    expect(journal.listPaths()).toEqual(filePaths.slice(2));
  });

  test('does not count a deleted backup among the three', async () => {
    const [first, second, third] = await createDailyBackups(3);
    rmSync(third);

    const [fourth] = await createDailyBackups(1);

    expect(journal.listPaths()).toEqual([first, second, fourth]);
  });

  test('keeps the backups of an earlier journal, even with the same key', async () => {
    const [earlierPath] = await createDailyBackups(1);
    await createSecrets(journal.services.secureStorage).backup.remove();
    journal.backups = createBackupManager(journal.services);
    await journal.backups.setRecoveryKey(TEST_RECOVERY_KEY);
    await journal.backups.setDirectory(TEST_DIRECTORY);

    const filePaths = await createDailyBackups(4);

    expect(journal.listPaths()).toEqual([earlierPath, ...filePaths.slice(1)]);
  });
});

describe('the last backup', () => {
  test('has the counts of the file', async () => {
    await journal.write(addMoodLog);

    await journal.backups.backUpNow();

    expect(getLatestBackup(getState())?.counts).toEqual({
      entryCount: 1,
      moodLogCount: 1,
      gratitudeNoteCount: 0,
      photoCount: 0,
    });
  });

  test('is the one before it once its file is gone', async () => {
    const [first, second] = await createDailyBackups(2);
    rmSync(second);

    await journal.backups.refresh();

    expect(getLatestBackup(getState())?.fileId).toBe(path.basename(first));
  });

  test('is unknown while the directory is revoked', async () => {
    await createBackupFile(journal);
    journal.services.backupDirectories.isRevoked = true;

    await journal.backups.refresh();

    expect(getLatestBackup(getState())).toBeNull();
    expect(getLastingFailure(getState())).toBe('directoryUnavailable');
  });

  test('is never one that only a replaced key opens', async () => {
    await createBackupFile(journal);

    await journal.backups.setRecoveryKey(NEW_KEY);

    expect(getLatestBackup(getState())).toBeNull();
  });

  test('is not a copy for the share sheet', async () => {
    await journal.backups.createCopy();

    expect(getLatestBackup(getState())).toBeNull();
  });

  test('leaves no working file', async () => {
    await journal.backups.backUpNow();

    expect(readdirSync(journal.services.backupFiles.workingDirectory)).toEqual([]);
  });
});

test('a copy for the share sheet opens as a backup', async () => {
  const uri = await journal.backups.createCopy();

  expect(await journal.openBackup(uri)).toMatchObject({ counts: { entryCount: 1 } });
});

describe('a failed backup', () => {
  async function failFourthBackup() {
    const earlierPaths = await createDailyBackups(3);
    journal.services.clock.sleep(millisecondsInDay);
    interceptCopies((filePath) => {
      truncateSync(filePath, 5_000);
      throw new Error('ENOSPC');
    });
    expect(await journal.backups.backUpNow()).toBe(false);
    return earlierPaths;
  }

  test('on a full disk leaves exactly the earlier files', async () => {
    const earlierPaths = await failFourthBackup();

    expect(journal.listPaths()).toEqual(earlierPaths);
  });

  test('on a full disk has the cause diskFull', async () => {
    await failFourthBackup();

    expect(getLastingFailure(getState())).toBe('diskFull');
  });

  test('that the directory stored wrongly does not count', async () => {
    interceptCopies((filePath) =>
      writeFileSync(filePath, readFileSync(filePath).fill(0, 9_000, 9_010)),
    );

    expect(await journal.backups.backUpNow()).toBe(false);

    expect(getLatestBackup(getState())).toBeNull();
    expect(journal.listPaths()).toEqual([]);
  });

  test('without a known cause needs the user only when it repeats', async () => {
    journal.services.backupDirectories.writeError = new Error('The provider crashed.');

    await journal.backups.backUpIfDue();
    expect(getLastingFailure(getState())).toBeNull();

    await journal.backups.refresh();
    await journal.backups.backUpIfDue();
    expect(getLastingFailure(getState())).toBe('other');
  });

  test('is not tried again after each save', async () => {
    journal.services.backupDirectories.writeError = new Error('ENOSPC');
    await journal.backups.backUpIfDue();

    await journal.write(addMoodLog);
    await journal.backups.backUpIfDue();

    expect(getState().record?.attemptCount).toBe(1);
  });

  test('is shown when secure storage cannot record it', async () => {
    await createBackupFile(journal);
    journal.services.secureStorage.setItem = () => Promise.reject(new Error('ENOSPC'));

    expect(await journal.backups.backUpNow()).toBe(false);

    expect(getLastingFailure(getState())).toBe('diskFull');
  });

  test('is forgotten after a success', async () => {
    journal.services.backupDirectories.writeError = new Error('ENOSPC');
    await journal.backups.backUpNow();
    journal.services.backupDirectories.writeError = null;

    await journal.backups.refresh();
    await journal.backups.backUpIfDue();

    expect(getLastingFailure(getState())).toBeNull();
  });
});

describe('during a backup', () => {
  test('the journal accepts a save', async () => {
    const { backupFiles } = journal.services;
    const { exportDatabase } = backupFiles;
    backupFiles.exportDatabase = async (sql, uri, recoveryKey) => {
      await journal.write(addMoodLog);
      await exportDatabase(sql, uri, recoveryKey);
    };

    await journal.backups.backUpNow();

    expect(getLatestBackup(getState())?.counts.moodLogCount).toBe(1);
  });

  async function resetDuringBackup() {
    const earlierPaths = await createDailyBackups(3);
    const backupSecret = createSecrets(journal.services.secureStorage).backup;
    interceptCopies(async () => {
      await journal.backups.close();
      await backupSecret.remove();
    });
    await journal.backups.backUpNow().catch(() => undefined);
    return { earlierPaths, backupSecret };
  }

  test('a reset stops it from deleting a file', async () => {
    const { earlierPaths } = await resetDuringBackup();

    expect(journal.listPaths()).toEqual(expect.arrayContaining(earlierPaths));
  });

  test('a reset stops it from storing its record', async () => {
    const { backupSecret } = await resetDuringBackup();

    expect(await backupSecret.read()).toBeNull();
  });
});
