import { copyFileSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { openDatabase } from '@/db/database';
import { ENTRY_TABLE } from '@/db/entries';
import { mergeRecords } from '@/db/merge';
import { MIGRATIONS } from '@/db/migrations';
import { runMigrations } from '@/db/migrations/runMigrations';
import { deleteUnusedPhotos, insertPhoto } from '@/db/photos';
import { getPremiumPurchase } from '@/db/purchases';
import { getSettings } from '@/db/settings';
import { upsertRows } from '@/db/table';
import { journalExportSchema, type JournalExport } from '@/domain/exportFormat';
import { upgradeExport } from '@/domain/exportUpgrades';
import { classifyStorageError } from '@/domain/storageFailure';
import type { SqlExecutor } from '@/services/databaseFile';

import { searchJournal } from '../../bench/search';
import { buildEntry, readExportedRecords } from '../support/exportedRecords';
import { createSqlCipherFile } from '../support/sqlCipherFile';
import { createTemporaryPath } from '../support/temporaryFiles';
import { openTestDatabase, TEST_KEY_HEX } from '../support/testDatabase';
import { createTestPhoto } from '../support/testImages';

// Version 1.0.0 wrote this database and its export. They are never regenerated.
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/journal-v1');
const releasedExport: JournalExport = JSON.parse(
  readFileSync(path.join(FIXTURE_DIRECTORY, 'export.json'), 'utf8'),
);

const findTagId = (name: string) => releasedExport.tags.find((tag) => tag.name === name)?.id;

function copyReleasedFile() {
  const filePath = createTemporaryPath('journal.db');
  copyFileSync(path.join(FIXTURE_DIRECTORY, 'journal.db'), filePath);
  return { filePath, file: createSqlCipherFile(filePath) };
}

const openReleasedConnection = () => copyReleasedFile().file.open(TEST_KEY_HEX);
const openMigratedDatabase = () => openDatabase(copyReleasedFile().file, TEST_KEY_HEX);

const readSchema = (sql: SqlExecutor) =>
  sql.query<{ name: string; type: string }>(
    'SELECT type, name, sql FROM sqlite_schema ORDER BY name',
  );

async function readEveryTable(sql: SqlExecutor) {
  const schema = await readSchema(sql);
  const tables = schema.filter(({ type }) => type === 'table');
  const rows = await Promise.all(tables.map(({ name }) => sql.query(`SELECT * FROM ${name}`)));
  return { schema, rows, version: await sql.query('PRAGMA user_version') };
}

test('migration 1 creates exactly the released schema', async () => {
  const connection = await createSqlCipherFile(':memory:').open(TEST_KEY_HEX);

  await runMigrations(connection, MIGRATIONS.slice(0, 1));

  expect(await readSchema(connection)).toEqual(await readSchema(await openReleasedConnection()));
});

describe.each([
  ['database', async () => (await openMigratedDatabase()).read(readExportedRecords)],
  [
    'export',
    async () => {
      const { read, write } = await openTestDatabase();
      const records = journalExportSchema.parse(upgradeExport(releasedExport));
      await write((transaction) =>
        mergeRecords(transaction, records, { conflictRule: 'newerWins' }),
      );
      return read(readExportedRecords);
    },
  ],
])('the %s of version 1', (_, readRecords) => {
  test.each(['entries', 'moodLogs', 'gratitudeNotes'] as const)('keeps its %s', async (name) => {
    const records = await readRecords();

    expect(records[name]).toHaveLength(releasedExport[name].length);
    for (const record of releasedExport[name]) {
      const storedRecord = records[name].find(({ id }) => id === record.id);
      const { tagIds = [], ...fields } = { tagIds: undefined, ...record };
      const expectedTagIds = tagIds.map((id) =>
        id === findTagId('Wo\u200brk') ? findTagId('Work') : id,
      );
      expect(storedRecord).toMatchObject(fields);
      expect(new Set({ tagIds: [], ...storedRecord }.tagIds)).toEqual(new Set(expectedTagIds));
    }
  });

  test('keeps its tags', async () => {
    expect((await readRecords()).tags).toMatchObject([
      { name: 'العمل', kind: 'activity' },
      { name: 'العائلة' },
      { name: 'الصحبة' },
      { name: 'السفر', archived: true },
      { name: 'Work' },
      { name: '#7', id: findTagId('\u200b') },
      { name: 'كرة', emoji: '⚽' },
    ]);
  });

  test('has its starter tags recognized', async () => {
    const { tags } = await readRecords();

    expect(
      Object.fromEntries(tags.map(({ name, starterKey }) => [name, starterKey])),
    ).toMatchObject({
      العمل: 'work',
      العائلة: 'family',
      الصحبة: null,
      السفر: 'travel',
      Work: null,
    });
  });

  test('has two tags whose names look the same merged', async () => {
    const { tags } = await readRecords();

    expect(tags.find(({ name }) => name === 'Work')?.formerIds).toEqual([findTagId('Wo\u200brk')]);
  });
});

describe('a migrated database', () => {
  test('keeps its settings, with the Hijri offset on all dates', async () => {
    const { read } = await openMigratedDatabase();

    expect(await read(getSettings)).toMatchObject({
      ...releasedExport.settings,
      hijriAdjustments: [],
      biometricsOn: true,
      autoLockSeconds: 60,
    });
  });

  test('finds each live entry and gratitude note by its text', async () => {
    const database = await openMigratedDatabase();
    const queries = [
      ...releasedExport.entries
        .filter(({ deletedAt }) => !deletedAt)
        .map(({ id, body }) => [id, body]),
      ...releasedExport.gratitudeNotes.map(({ id, items }) => [id, items.join(' ')]),
    ];

    expect(queries.length).toBeGreaterThan(2);
    for (const [id, text] of queries) {
      expect(await searchJournal({ database }, text.slice(0, 500))).toContain(id);
    }
  });

  test('keeps Premium', async () => {
    const { read } = await openMigratedDatabase();

    expect((await read(getPremiumPurchase)).state).toBe('owned');
  });

  test('keeps its active days', async () => {
    const readActiveDays = (sql: SqlExecutor) => sql.query('SELECT * FROM active_days');
    const { read } = await openMigratedDatabase();

    expect(await read(readActiveDays)).toEqual(
      await readActiveDays(await openReleasedConnection()),
    );
  });

  test('stores an entry without a body', async () => {
    const { read, transact } = await openMigratedDatabase();

    await transact((sql) => upsertRows(sql, ENTRY_TABLE, [buildEntry({ body: '' })]));

    expect((await read(readExportedRecords)).entries.at(-1)?.body).toBe('');
  });

  test('returns the space of a deleted photo', async () => {
    const { file, filePath } = copyReleasedFile();
    const database = await openDatabase(file, TEST_KEY_HEX);
    await database.transact((sql) =>
      insertPhoto(sql, 'photo', { ...createTestPhoto(), jpeg: new Uint8Array(5_000_000) }),
    );

    await database.transact(deleteUnusedPhotos);
    await database.close();

    expect(statSync(filePath).size).toBeLessThan(1_000_000);
  });
});

describe('a migration', () => {
  test('reports progress from 0 to 1', async () => {
    const fractions: number[] = [];

    await openDatabase(copyReleasedFile().file, TEST_KEY_HEX, {
      onProgress: (fraction) => void fractions.push(fraction),
    });

    expect([fractions.at(0), fractions.at(-1)]).toEqual([0, 1]);
  });

  test('that breaks a reference is rolled back', async () => {
    const connection = await openReleasedConnection();
    const expectedTables = await readEveryTable(connection);
    const deleteTags = (sql: SqlExecutor) => sql.execute('DELETE FROM tags');

    await expect(runMigrations(connection, [...MIGRATIONS, deleteTags])).rejects.toThrow(
      'references a missing tags row',
    );

    expect(await readEveryTable(connection)).toEqual(expectedTables);
  });

  test('that fills the disk leaves the old file whole', async () => {
    const connection = await openReleasedConnection();
    const expectedTables = await readEveryTable(connection);
    await connection.execute('PRAGMA max_page_count = 1');

    const error = await runMigrations(connection, MIGRATIONS).catch((reason) => reason);

    expect(classifyStorageError(error)).toBe('diskFull');
    expect(await readEveryTable(connection)).toEqual(expectedTables);
  });

  test('that is killed before its commit leaves the old file whole', async () => {
    const { file, filePath } = copyReleasedFile();
    const connection = await file.open(TEST_KEY_HEX);
    const expectedTables = await readEveryTable(connection);
    const snapshotPath = createTemporaryPath('journal.db');
    // A small cache spills the uncommitted pages to the WAL, as a large journal does.
    await connection.execute('PRAGMA cache_size = 1');
    async function copyOpenFiles() {
      for (const suffix of ['', '-wal']) copyFileSync(filePath + suffix, snapshotPath + suffix);
    }

    await runMigrations(connection, [...MIGRATIONS, copyOpenFiles]);

    expect(statSync(`${snapshotPath}-wal`).size).toBeGreaterThan(0);
    const snapshot = await createSqlCipherFile(snapshotPath).open(TEST_KEY_HEX);
    expect(await readEveryTable(snapshot)).toEqual(expectedTables);
  });
});
