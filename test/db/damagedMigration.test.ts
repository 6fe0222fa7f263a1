import { openDatabase } from '@/db/database';
import { ENTRY_TABLE } from '@/db/entries';
import { MIGRATIONS } from '@/db/migrations';
import { getSchemaVersion, runMigrations } from '@/db/migrations/runMigrations';
import { upsertRows } from '@/db/table';
import { DamagedDatabaseError } from '@/domain/storageFailure';

import { findPages, flipBits } from '../support/damagedFile';
import { buildEntry } from '../support/exportedRecords';
import { createSqlCipherFile } from '../support/sqlCipherFile';
import { createTemporaryPath } from '../support/temporaryFiles';
import { TEST_KEY_HEX } from '../support/testDatabase';

const DAMAGED_BODY = 'Damaged body';

async function createDamagedFile(schemaVersion: number, body: string) {
  const filePath = createTemporaryPath('journal.db');
  const file = createSqlCipherFile(filePath);
  const connection = await file.open(TEST_KEY_HEX);
  await runMigrations(connection, MIGRATIONS.slice(0, schemaVersion));
  await upsertRows(connection, ENTRY_TABLE, [buildEntry({ body })]);
  await connection.close();
  flipBits(filePath, findPages(filePath, TEST_KEY_HEX, DAMAGED_BODY));
  return file;
}

test.each([3, 5])(
  'a database of schema %i with a damaged page of entries is migrated',
  async (schemaVersion) => {
    const database = await openDatabase(
      await createDamagedFile(schemaVersion, DAMAGED_BODY),
      TEST_KEY_HEX,
    );

    expect(await database.read(getSchemaVersion)).toBe(MIGRATIONS.length);
  },
);

// SQLCipher returns that page as zeros, and fails only the next read.
test('a migration that reads the damaged last page of a text is not committed', async () => {
  const file = await createDamagedFile(2, `${'word '.repeat(2_000)}${DAMAGED_BODY}`);

  await expect(openDatabase(file, TEST_KEY_HEX)).rejects.toThrow(DamagedDatabaseError);

  expect(await getSchemaVersion(await file.open(TEST_KEY_HEX))).toBe(2);
});
