import { readFileSync } from 'node:fs';

import { NewerDatabaseError, openDatabase } from '@/db/database';
import { MIGRATIONS } from '@/db/migrations';
import { createTag, listTags } from '@/db/tags';
import { classifyStorageError } from '@/domain/storageFailure';

import { addEntry } from '../support/records';
import { createSqlCipherFile } from '../support/sqlCipherFile';
import { createTemporaryPath } from '../support/temporaryFiles';
import { openTestDatabase, TEST_KEY_HEX } from '../support/testDatabase';

async function createDatabaseFile(statements = '') {
  const databasePath = createTemporaryPath('journal.db');
  const databaseFile = createSqlCipherFile(databasePath);
  const database = await openDatabase(databaseFile, TEST_KEY_HEX);
  await database.transact((sql) => sql.execute(statements));
  await database.close();
  return { databaseFile, databasePath };
}

test('a new database has the newest schema version', async () => {
  const { read } = await openTestDatabase();

  expect(await read((sql) => sql.query('PRAGMA user_version'))).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

test('a wrong key does not open the file', async () => {
  const { databaseFile } = await createDatabaseFile();

  await expect(openDatabase(databaseFile, 'cd'.repeat(32))).rejects.toThrow('not a database');
});

test('a database from a newer version is refused and left unchanged', async () => {
  const { databaseFile, databasePath } = await createDatabaseFile('PRAGMA user_version = 999');
  const originalBytes = readFileSync(databasePath);

  await expect(openDatabase(databaseFile, TEST_KEY_HEX)).rejects.toThrow(NewerDatabaseError);
  expect(readFileSync(databasePath).equals(originalBytes)).toBe(true);
});

test('a failed transaction rolls back only its own statements', async () => {
  const { read, write } = await openTestDatabase();

  await Promise.allSettled([
    write((transaction) => createTag(transaction, { name: 'First', emoji: null })),
    write(async (transaction) => {
      await createTag(transaction, { name: 'Second', emoji: null });
      throw new Error('Injected failure.');
    }),
    write((transaction) => createTag(transaction, { name: 'Third', emoji: null })),
  ]);

  expect((await read(listTags)).map((tag) => tag.name)).toEqual(['First', 'Third']);
});

test('a read never sees an uncommitted write', async () => {
  const { read, write } = await openTestDatabase();
  const failedWrite = write(async (transaction) => {
    await createTag(transaction, { name: 'Uncommitted', emoji: null });
    await new Promise((resolve) => setTimeout(resolve));
    throw new Error('Injected failure.');
  }).catch(() => undefined);

  expect(await read(listTags)).toEqual([]);
  await failedWrite;
});

test('a write to a full database rejects with a disk-full error', async () => {
  const { read, write } = await openTestDatabase();
  await read((sql) => sql.execute('PRAGMA max_page_count = 1'));

  const error = await write((transaction) =>
    addEntry(transaction, { body: 'a'.repeat(50_000) }),
  ).catch((reason) => reason);

  expect(classifyStorageError(error)).toBe('diskFull');
});
