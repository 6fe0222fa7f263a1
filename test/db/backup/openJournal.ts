import path from 'node:path';

import { millisecondsInDay } from 'date-fns/constants';

import { openBackupJournal } from '../../support/backups';
import { createTemporaryPath } from '../../support/temporaryFiles';

export type BackupJournal = Awaited<ReturnType<typeof openBackupJournal>>;

const openJournals: BackupJournal[] = [];
afterEach(() => Promise.all(openJournals.splice(0).map(({ database }) => database.close())));

/** A journal in a new directory, which is closed after the test. */
export async function openJournal(): Promise<BackupJournal> {
  const journal = await openBackupJournal(path.dirname(createTemporaryPath('journal.db')));
  openJournals.push(journal);
  return journal;
}

/** Makes a backup and resolves to its path. */
export async function createBackupFile({ backups, listPaths }: BackupJournal): Promise<string> {
  const earlierPaths = listPaths();
  expect(await backups.backUpNow()).toBe(true);
  return listPaths().find((filePath) => !earlierPaths.includes(filePath)) ?? '';
}

/** Makes one backup on each of the next `backupCount` days and resolves to their paths. */
export async function createDailyBackups(
  journal: BackupJournal,
  backupCount: number,
): Promise<string[]> {
  const filePaths: string[] = [];
  for (let index = 0; index < backupCount; index += 1) {
    journal.services.clock.sleep(millisecondsInDay);
    filePaths.push(await createBackupFile(journal));
  }
  return filePaths;
}
