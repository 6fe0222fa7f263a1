import { readdirSync, rmSync } from 'node:fs';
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

import {
  createBackupFile,
  createDailyBackups,
  openJournal,
  type BackupJournal,
} from './openJournal';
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
    const filePaths = await createDailyBackups(journal, 5);

    expect(journal.listPaths()).toEqual(filePaths.slice(2));
  });

  test('does not count a deleted backup among the three', async () => {
    const [first, second, third] = await createDailyBackups(journal, 3);
    rmSync(third);

    const [fourth] = await createDailyBackups(journal, 1);

    expect(journal.listPaths()).toEqual([first, second, fourth]);
  });

  test('keeps the backups of an earlier journal, even with the same key', async () => {
    const [earlierPath] = await createDailyBackups(journal, 1);
    await createSecrets(journal.services.secureStorage).backup.remove();
    journal.backups = createBackupManager(journal.services);
    await journal.backups.setRecoveryKey(TEST_RECOVERY_KEY);
    await journal.backups.setDirectory(TEST_DIRECTORY);

    const filePaths = await createDailyBackups(journal, 4);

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
    const [first, second] = await createDailyBackups(journal, 2);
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
