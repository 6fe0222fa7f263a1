import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { millisecondsInDay } from 'date-fns/constants';

import { logMood } from '@/db/moodLogs';
import { getLastingFailure, getLatestBackup } from '@/session/backups/backupState';
import { createSecrets } from '@/session/secrets';

import {
  createBackupFile,
  createDailyBackups,
  openJournal,
  type BackupJournal,
} from './openJournal';
import { reduceKeyDerivationCost } from '../../support/keyDerivation';
import { addEntry } from '../../support/records';

reduceKeyDerivationCost();

let journal: BackupJournal;

beforeEach(async () => {
  journal = await openJournal();
  await journal.write(addEntry);
});

const getState = () => journal.backups.store.getState();
const addMoodLog = (transaction) => logMood(transaction, 4);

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

describe('a failed backup', () => {
  async function failFourthBackup() {
    const earlierPaths = await createDailyBackups(journal, 3);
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
    const earlierPaths = await createDailyBackups(journal, 3);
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
