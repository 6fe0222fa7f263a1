import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { writeManifest } from '@/db/backup/manifest';
import { countRecords } from '@/db/exportRecords';
import { MIGRATIONS } from '@/db/migrations';
import { listPhotoIds, readPhotoJpeg } from '@/db/photos';
import { listRecords } from '@/db/records';
import { findMatches } from '@/db/search';
import { getSettings } from '@/db/settings';
import { getStreakSummary } from '@/db/streaks';

import { openJournal } from './openJournal';
import { openBackupJournal } from '../../support/backups';
import { TEST_RECOVERY_KEY } from '../../support/backupServices';
import { createSqlCipherFile } from '../../support/sqlCipherFile';
import { createTemporaryPath } from '../../support/temporaryFiles';
import { createTestJpeg } from '../../support/testImages';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures');
const BACKUP_DIRECTORY = path.join(FIXTURE_DIRECTORY, 'backups');
const fileNames = readdirSync(BACKUP_DIRECTORY);

test('the current schema has a fixture', () => {
  expect(fileNames).toContain(`schema-${MIGRATIONS.length}.bin`);
});

describe.each(fileNames)('a restore of %s', (fileName) => {
  let database;

  // One restore serves these read-only tests. openJournal would close it after the first.
  beforeAll(async () => {
    const journal = await openBackupJournal(path.dirname(createTemporaryPath('journal.db')));
    database = journal.database;
    await journal.restore(path.join(BACKUP_DIRECTORY, fileName));
  });
  afterAll(() => database.close());

  test('finds an entry by its text', async () => {
    const matches = await database.read((sql) => findMatches(sql, 'بحر'));

    expect(
      await database.read((sql) => listRecords(sql, { types: ['entry'], matches, limit: 10 })),
    ).toMatchObject([{ title: 'الجمعة' }]);
  });

  test('keeps the deleted entry', async () => {
    const rows = await database.read((sql) =>
      sql.query('SELECT body FROM entries WHERE deleted_at'),
    );

    expect(rows).toEqual([{ body: 'Deleted' }]);
  });

  test('keeps the streak', async () => {
    const streak = await database.read((sql) => getStreakSummary(sql, '2027-02-12'));

    expect(streak).toMatchObject({ current: 3 });
  });

  test('keeps the bytes of the photo', async () => {
    const [photoId] = await database.read((sql) => listPhotoIds(sql));

    const jpeg = await database.read((sql) => readPhotoJpeg(sql, photoId));

    expect(Buffer.from(jpeg).equals(createTestJpeg({ shade: 0 }))).toBe(true);
  });

  test('keeps the settings', async () => {
    expect(await database.read(getSettings)).toMatchObject({
      language: 'en',
      reminderTime: '21:30',
    });
  });
});

describe('a restore of a schema 1 backup', () => {
  async function createSchema1Backup({ backupFiles }) {
    const items = JSON.parse(
      readFileSync(path.join(FIXTURE_DIRECTORY, 'storage-v1/items.json'), 'utf8'),
    );
    const [journalPath, backupPath] = ['journal.db', 'backup.bin'].map(createTemporaryPath);
    copyFileSync(path.join(FIXTURE_DIRECTORY, 'storage-v1/journal.db'), journalPath);
    const [keyHex] = JSON.stringify(items).match(/(?<=databaseKeyHex\W+)[0-9a-f]{64}/);
    const version1 = await createSqlCipherFile(journalPath).open(keyHex);
    const [{ entryCount }] = await version1.query(
      'SELECT count(*) AS entryCount FROM entries WHERE deleted_at IS NULL',
    );
    await backupFiles.exportDatabase(version1, backupPath, TEST_RECOVERY_KEY);
    const backupSql = await backupFiles.open(backupPath, TEST_RECOVERY_KEY);
    await writeManifest(backupSql, { schemaVersion: 1, fileName: 'backup.bin', timestamp: 0 });
    await Promise.all([version1.close(), backupSql.close()]);
    return { backupPath, entryCount };
  }

  test('migrates its entries', async () => {
    const { database, restore, services } = await openJournal();
    const { backupPath, entryCount } = await createSchema1Backup(services);
    expect(entryCount).toBeGreaterThan(0);

    await restore(backupPath);

    expect(await database.read(countRecords)).toMatchObject({ entryCount });
  });

  test('leaves the picked file unchanged', async () => {
    const { restore, services } = await openJournal();
    const { backupPath } = await createSchema1Backup(services);
    const backupBytes = readFileSync(backupPath);

    await restore(backupPath);

    expect(readFileSync(backupPath).equals(backupBytes)).toBe(true);
  });
});
