import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { hasValidStructure } from '@/db/backup/verifyPages';
import { countRecords } from '@/db/exportRecords';
import { MIGRATIONS } from '@/db/migrations';
import { savePurchase } from '@/db/purchases';
import { getSettings, updateSettings } from '@/db/settings';
import { BACKUP_PAGE_BYTE_COUNT } from '@/domain/backupFile';
import { PREMIUM_PRODUCT_ID } from '@/domain/purchase';

import { createBackupFile, openJournal } from './openJournal';
import { dumpDatabase } from '../../support/backups';
import { TEST_RECOVERY_KEY } from '../../support/backupServices';
import { addEntry } from '../../support/records';
import { openSqlCipherConnection } from '../../support/sqlCipherFile';
import { createTemporaryPath } from '../../support/temporaryFiles';

const MARKER = 'zafaran-الزعفران';
const WRONG_KEY = '0'.repeat(30);

let backupBytes;

function writeFile(bytes) {
  const filePath = createTemporaryPath('backup.bin');
  writeFileSync(filePath, bytes);
  return filePath;
}

/** Opens a file as the standard `sqlcipher` shell does. */
async function withShell(filePath, task) {
  const sql = openSqlCipherConnection(filePath);
  await sql.execute(`PRAGMA key = '${TEST_RECOVERY_KEY}'`);
  const result = await task(sql);
  await sql.close();
  return result;
}

async function editBackup(statements) {
  const filePath = writeFile(backupBytes);
  await withShell(filePath, (sql) => sql.execute(statements));
  return readFileSync(filePath);
}

function flipBit(offset) {
  const bytes = Buffer.from(backupBytes);
  bytes[offset] ^= 1;
  return bytes;
}

beforeAll(async () => {
  const journal = await openJournal();
  await journal.write(async (transaction) => {
    await addEntry(transaction, { title: MARKER, body: `${MARKER} `.repeat(500) });
    await savePurchase(transaction, {
      productId: PREMIUM_PRODUCT_ID,
      state: 'owned',
      verifiedAt: 1,
    });
    await updateSettings(transaction, { biometricsOn: true, themeId: 'rose', language: 'en' });
  });
  backupBytes = readFileSync(await createBackupFile(journal));
});

describe('a backup file', () => {
  test('has a name with its date, and no word', async () => {
    const filePath = await createBackupFile(await openJournal());

    expect(path.basename(filePath)).toMatch(/^2027-02-12-1940-[0-9a-f]{8}\.bin$/);
  });

  test.each(['zafaran', 'الزعفران', 'SQLite', 'entries', TEST_RECOVERY_KEY])(
    'does not hold the bytes of "%s"',
    (text) => {
      expect(backupBytes.includes(text)).toBe(false);
    },
  );

  test('opens with default SQLCipher settings and the digits as its passphrase', async () => {
    const rows = await withShell(writeFile(backupBytes), (sql) =>
      sql.query('SELECT title FROM entries'),
    );

    expect(rows).toEqual([{ title: MARKER }]);
  });

  test('holds no Premium state', async () => {
    const { rowsByTable } = await withShell(writeFile(backupBytes), dumpDatabase);

    expect(rowsByTable.purchases).toEqual([]);
  });

  test('holds no key', async () => {
    const { rowsByTable } = await withShell(writeFile(backupBytes), dumpDatabase);

    expect(JSON.stringify(rowsByTable)).not.toMatch(new RegExp(`${TEST_RECOVERY_KEY}|(ab){32}`));
  });

  test('is never written with an empty key', async () => {
    const { services, database } = await openJournal();
    const uri = await services.backupFiles.createUri('plain.bin');

    await expect(
      database.read((sql) => services.backupFiles.exportDatabase(sql, uri, '')),
    ).rejects.toThrow('recoveryKey must be 30 decimal digits.');
  });
});

describe('a restore to a new phone', () => {
  test.each([
    ['keeps the preferences', { language: 'en' }],
    ['turns biometrics off', { biometricsOn: false }],
    ['resets a Premium theme', { themeId: 'oasis' }],
  ])('%s', async (_title, expectedSettings) => {
    const journal = await openJournal();

    await journal.restore(writeFile(backupBytes));

    expect(await journal.database.read(getSettings)).toMatchObject(expectedSettings);
  });

  test('takes no Premium state from an edited file', async () => {
    const journal = await openJournal();
    const bytes = await editBackup(`
      INSERT INTO purchases VALUES ('${PREMIUM_PRODUCT_ID}', 'owned', 1);
      UPDATE backup_manifest SET row_counts = json_set(row_counts, '$.purchases', 1);
    `);

    await journal.restore(writeFile(bytes));

    expect(await journal.database.read((sql) => sql.query('SELECT * FROM purchases'))).toEqual([]);
  });

  test('leaves foreign keys on', async () => {
    const journal = await openJournal();

    await journal.restore(writeFile(backupBytes));

    const rows = await journal.database.read((sql) => sql.query('PRAGMA foreign_keys'));
    expect(rows).toEqual([{ foreign_keys: 1 }]);
  });

  test('leaves the journal in WAL mode', async () => {
    const journal = await openJournal();

    await journal.restore(writeFile(backupBytes));

    const rows = await journal.database.read((sql) => sql.query('PRAGMA journal_mode'));
    expect(rows).toEqual([{ journal_mode: 'wal' }]);
  });

  test('refuses to replace a journal that has records', async () => {
    const journal = await openJournal();
    await journal.write(addEntry);

    await expect(journal.restore(writeFile(backupBytes))).rejects.toThrow('has records');
  });

  async function failRestoreOnFullDisk({ database, restore }) {
    await database.read((sql) => sql.execute('PRAGMA max_page_count = 1'));
    await expect(restore(writeFile(backupBytes))).rejects.toThrow(/full/);
  }

  test('changes nothing when the disk fills', async () => {
    const journal = await openJournal();
    const initialDump = await journal.database.read(dumpDatabase);

    await failRestoreOnFullDisk(journal);

    expect(await journal.database.read(dumpDatabase)).toEqual(initialDump);
  });

  test('succeeds on a retry once the disk has space', async () => {
    const journal = await openJournal();
    await failRestoreOnFullDisk(journal);
    await journal.database.read((sql) => sql.execute('PRAGMA max_page_count = 100000'));

    await journal.restore(writeFile(backupBytes));

    expect(await journal.database.read(countRecords)).toMatchObject({ entryCount: 1 });
  });
});

describe('a refused file', () => {
  const page = BACKUP_PAGE_BYTE_COUNT;
  const newerSchema = MIGRATIONS.length + 1;

  test('names a wrong key', async () => {
    const { openBackup } = await openJournal();

    await expect(openBackup(writeFile(backupBytes), WRONG_KEY)).rejects.toMatchObject({
      code: 'wrongKey',
    });
  });

  test.each([
    ['is empty', 'empty', () => ''],
    ['is cut inside a page', 'truncated', () => backupBytes.subarray(0, -100)],
    ['is cut inside its first page', 'truncated', () => backupBytes.subarray(0, 1_000)],
    ['lacks its last page', 'damaged', () => backupBytes.subarray(0, -page)],
    ['has only its first page', 'damaged', () => backupBytes.subarray(0, page)],
    ['has a page too many', 'damaged', () => Buffer.concat([backupBytes, randomBytes(page)])],
    ['has a flipped bit in its first page', 'wrongKey', () => flipBit(100)],
    ['lacks a row', 'damaged', () => editBackup('DELETE FROM entries')],
    ['is JSON', 'otherFile', () => '{"formatVersion":2}'.padEnd(page)],
    ['is a zip', 'otherFile', () => Buffer.concat([Buffer.from('PK\x03\x04'), randomBytes(4_092)])],
    ['is plain SQLite', 'otherFile', () => 'SQLite format 3'.padEnd(page, '\0')],
    ['is encrypted by another app', 'wrongKey', () => randomBytes(4 * page)],
    ['has the key but no manifest', 'otherFile', () => editBackup('DROP TABLE backup_manifest')],
    [
      'has a newer schema',
      'newerVersion',
      () => editBackup(`UPDATE backup_manifest SET schema_version = ${newerSchema}`),
    ],
    [
      'has a newer format',
      'newerVersion',
      () => editBackup('UPDATE backup_manifest SET format_version = 2'),
    ],
  ])('that %s has the cause %s', async (_, code, getBytes) => {
    const { openBackup } = await openJournal();

    await expect(openBackup(writeFile(await getBytes()))).rejects.toMatchObject({ code });
  });
});

describe('the structure check, which also serves a file above 4 GiB', () => {
  const checkBytes = (bytes) =>
    withShell(writeFile(bytes), (sql) => hasValidStructure(sql).catch(() => false));

  test('passes a whole file', async () => {
    expect(await checkBytes(backupBytes)).toBe(true);
  });

  test('fails a flipped bit', async () => {
    expect(await checkBytes(flipBit(backupBytes.length - 100))).toBe(false);
  });
});
