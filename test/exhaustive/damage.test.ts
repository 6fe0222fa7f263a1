import { copyFileSync } from 'node:fs';

import { Database as PhoneSqlCipher } from 'sqlcipher-4.7';

import { openDatabase } from '@/db/database';
import { overwriteErasedText } from '@/db/erasedText';
import { COLLECTION_NAMES } from '@/db/exportJson';
import { saveGratitudeNote } from '@/db/gratitude';
import { findSettings, saveSettings } from '@/db/settings';
import { createTag } from '@/db/tags';
import { commitWrite } from '@/db/write';
import { addDays } from '@/domain/day';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { classifyStorageError, DamagedDatabaseError } from '@/domain/storageFailure';
import { writeCsvExport } from '@/features/export/writeCsvExport';
import { writeJsonExport } from '@/features/export/writeJsonExport';
import { readImportFile } from '@/features/import/readImportFile';

import { createFakeClock } from '../../dev/fakes/clock';
import { createFakeExportFiles } from '../../dev/fakes/exportFiles';
import { createMemoryFile } from '../../dev/fakes/importFiles';
import { findPages, flipBits } from '../support/damagedFile';
import { nodeCryptography } from '../support/nodeCryptography';
import { addEntry, addMoodLog } from '../support/records';
import { createSqlCipherFile, openSqlCipherConnection } from '../support/sqlCipherFile';
import { createTemporaryPath } from '../support/temporaryFiles';
import { TEST_KEY_HEX } from '../support/testDatabase';

const services = { clock: createFakeClock(), cryptography: nodeCryptography };

const openFile = (filePath) => openDatabase(createSqlCipherFile(filePath), TEST_KEY_HEX);

/** Every tenth entry is long enough for overflow pages. */
async function addRecords(transaction) {
  await saveSettings(transaction, DEFAULT_SETTINGS);
  await createTag(transaction, { name: 'Work', emoji: null });
  for (let index = 0; index < 110; index++) {
    const day = addDays('2025-01-01', index);
    const body = `Start of ${index}. ${'word '.repeat(index % 10 === 0 ? 4_000 : 40)}End of ${index}.`;
    await addEntry(transaction, { day, body, moodScore: 4, tagNames: index % 5 ? [] : ['Work'] });
    if (index % 3 > 0) continue;
    await addMoodLog(transaction, { day, note: `Note ${index}` });
    await saveGratitudeNote(transaction, { day, items: [`Item ${index}`, '', ''] });
  }
}

async function exportJson(database) {
  const exportFiles = createFakeExportFiles();
  const writer = await exportFiles.createWriter('journal.json');
  const { uri, damage } = await writeJsonExport(database, writer, { exportedAt: 0 });
  const text = exportFiles.files.get(uri).join('');
  const file = JSON.parse(text);
  return { text, damage, records: COLLECTION_NAMES.flatMap((name) => file[name]) };
}

let intactPath;
let intactRecords;

beforeEach(async () => {
  intactPath = createTemporaryPath('intact.db');
  const database = await openFile(intactPath);
  await commitWrite(database, services, addRecords);
  intactRecords = new Map(
    (await exportJson(database)).records.map((record) => [record.id, record]),
  );
  await database.close();
});

async function withDamagedCopy(pageIndexes, task) {
  const filePath = `${intactPath}.copy`;
  copyFileSync(intactPath, filePath);
  flipBits(filePath, pageIndexes);
  const database = await openFile(filePath);
  try {
    return await task(database);
  } finally {
    await database.close();
  }
}

/** Checks that the file imports, and that the counts account for each difference from the journal. */
async function verifyExport(database) {
  const { text, damage, records } = await exportJson(database);
  await readImportFile(createMemoryFile('journal.json', text), services);

  const changedRecords = records.filter(
    (record) => JSON.stringify(record) !== JSON.stringify(intactRecords.get(record.id)),
  );
  expect(damage.unreadableCount).toBe(intactRecords.size - records.length);
  // Whether a record had any tag is on the damaged page too.
  expect(damage.incompleteCount).toBeGreaterThanOrEqual(changedRecords.length);
  const removeLinks = (record) => ({ ...record, tagIds: null, moodLogId: null });
  expect(changedRecords.map(removeLinks)).toEqual(
    changedRecords.map(({ id }) => removeLinks(intactRecords.get(id))),
  );
  return damage;
}

const findPagesWith = (text) => findPages(intactPath, TEST_KEY_HEX, text);

/** The last page of a long text, which SQLCipher returns as zeros without an error. */
const findLastOverflowPage = () => findPagesWith('End of 100.')[0];
const findEntryPage = () => findPagesWith('End of 55.')[0];

test('with one flipped bit in any page but the schema, the export holds every readable record', async () => {
  const schemaPages = [0, ...findPagesWith('CREATE ')];
  const testedPages = findPagesWith('').filter((index) => !schemaPages.includes(index));

  for (const index of testedPages) await withDamagedCopy([index], verifyExport);

  expect(testedPages.length).toBeGreaterThan(100);
});

// A result of null would start onboarding, which erases the journal.
test("on the phones' SQLCipher, a damaged settings row is not read as an absent one", async () => {
  flipBits(intactPath, findPagesWith(DEFAULT_SETTINGS.themeId));
  async function open(keyHex) {
    const connection = openSqlCipherConnection(intactPath, PhoneSqlCipher);
    await connection.execute(`PRAGMA key = "x'${keyHex}'"`);
    return connection;
  }
  const database = await openDatabase({ ...createSqlCipherFile(intactPath), open }, TEST_KEY_HEX);

  await expect(database.read(findSettings)).rejects.toThrow(DamagedDatabaseError);
  await database.close();
});

test('a damaged page of a long text costs only that entry', async () => {
  const damage = await withDamagedCopy([findLastOverflowPage()], verifyExport);

  expect(damage).toEqual({ unreadableCount: 1, incompleteCount: 0 });
});

test('a damaged page of entries costs only the entries on it', async () => {
  const entryIndexes = Array.from({ length: 110 }, (_, index) => index);
  const lostIndexes = entryIndexes.filter((index) =>
    findPagesWith(`Start of ${index}.`).includes(findEntryPage()),
  );

  const damage = await withDamagedCopy([findEntryPage()], verifyExport);

  expect(damage).toEqual({ unreadableCount: lostIndexes.length, incompleteCount: 0 });
});

test('a table is exported although its index of ids is damaged too', async () => {
  const { id } = [...intactRecords.values()].find(({ body }) => body?.endsWith('End of 55.'));
  const pageIndexes = findPagesWith(id);

  const { unreadableCount } = await withDamagedCopy(pageIndexes, verifyExport);

  expect(unreadableCount).toBeLessThan(20);
});

test('a CSV export names the damage instead of writing a text that is cut short', async () => {
  const writer = await createFakeExportFiles().createWriter('journal.csv');

  const result = withDamagedCopy([findLastOverflowPage()], (database) =>
    writeCsvExport(database, writer),
  );

  await expect(result).rejects.toThrow(DamagedDatabaseError);
});

test.each([
  ['fails', findEntryPage],
  ['gets zeros', findLastOverflowPage],
])('a save works after a read that %s on a damaged page', async (_outcome, findPage) => {
  await withDamagedCopy([findPage()], async (database) => {
    await Promise.allSettled([
      database.read((sql) => sql.query('SELECT body FROM entries WHERE row_id <= 101')),
    ]);

    const { id } = await commitWrite(database, services, addMoodLog);

    expect(
      await database.read((sql) => sql.query('SELECT id FROM mood_logs WHERE id = ?', [id])),
    ).toHaveLength(1);
  });
});

test('a save into a damaged page names the damage', async () => {
  const result = withDamagedCopy(findPagesWith('Note '), (database) =>
    commitWrite(database, services, addMoodLog),
  );

  expect(await result.catch(classifyStorageError)).toBe('corrupt');
});

test.each([
  ['an error', findEntryPage],
  ['zeros', findLastOverflowPage],
])('overwriting erased text keeps a table with a page that gives %s', async (_result, findPage) => {
  const expectedDamage = await withDamagedCopy([findPage()], verifyExport);
  const reportError = jest.fn();

  const damage = await withDamagedCopy([findPage()], async (database) => {
    await database.read((sql) => sql.execute("INSERT INTO tables_to_rewrite VALUES ('entries')"));
    await overwriteErasedText(database, reportError);
    return verifyExport(database);
  });

  expect(damage).toEqual(expectedDamage);
  expect(reportError).toHaveBeenCalledWith(expect.any(DamagedDatabaseError), 'overwriteErasedText');
});

test('a closed database is not reopened', async () => {
  const database = await openFile(intactPath);
  await database.close();

  await expect(database.read((sql) => sql.query('SELECT 1'))).rejects.toThrow('closed');
});
