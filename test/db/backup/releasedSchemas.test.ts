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

test.each(fileNames)('%s restores whole', async (fileName) => {
  const { database, restore } = await openJournal();

  await restore(path.join(BACKUP_DIRECTORY, fileName));

  await database.read(async (sql) => {
    const matches = await findMatches(sql, 'بحر');
    const [photoId] = await listPhotoIds(sql);
    expect(await listRecords(sql, { types: ['entry'], matches, limit: 10 })).toMatchObject([
      { title: 'الجمعة' },
    ]);
    expect(await sql.query('SELECT body FROM entries WHERE deleted_at')).toEqual([
      { body: 'Deleted' },
    ]);
    expect(await getStreakSummary(sql, '2027-02-12')).toMatchObject({ current: 3 });
    expect(
      Buffer.from(await readPhotoJpeg(sql, photoId)).equals(createTestJpeg({ shade: 0 })),
    ).toBe(true);
    expect(await getSettings(sql)).toMatchObject({ language: 'en', reminderTime: '21:30' });
  });
});

test('a backup of an earlier schema is migrated, and the picked file is left as it was', async () => {
  const { database, restore, services } = await openJournal();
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
  await services.backupFiles.exportDatabase(version1, backupPath, TEST_RECOVERY_KEY);
  const backupSql = await services.backupFiles.open(backupPath, TEST_RECOVERY_KEY);
  await writeManifest(backupSql, { schemaVersion: 1, fileName: 'backup.bin', timestamp: 0 });
  await Promise.all([version1.close(), backupSql.close()]);
  const backupBytes = readFileSync(backupPath);

  await restore(backupPath);

  expect(entryCount).toBeGreaterThan(0);
  expect(await database.read(countRecords)).toMatchObject({ entryCount });
  expect(readFileSync(backupPath).equals(backupBytes)).toBe(true);
});
