import { purgeRecord } from '@/db/deletion';
import { deferIndexing } from '@/db/search';

import { openApp, setAppStatus } from '../support/app';
import { readDatabase } from '../support/device';
import { addEntry } from '../support/records';

async function addAndPurgeEntry(transaction) {
  const { id } = await addEntry(transaction);
  await purgeRecord(transaction, { type: 'entry', id });
}

test.each([
  ['background', []],
  ['inactive', [{ name: 'entries' }, { name: 'search_words' }]],
])('erased text is overwritten only out of sight: %s', async (status, expectedTables) => {
  const device = await openApp({ seed: addAndPurgeEntry });

  await setAppStatus(device, status);

  expect(
    await readDatabase(device, (sql) => sql.query('SELECT name FROM tables_to_rewrite')),
  ).toEqual(expectedTables);
});

test('a launch finishes the indexing of an interrupted import', async () => {
  const device = await openApp({
    async seed(transaction) {
      await addEntry(transaction, { body: 'saffron' });
      await deferIndexing(transaction);
    },
  });

  const rows = await readDatabase(device, (sql) => sql.query('SELECT word FROM search_words'));

  expect(rows).toEqual([{ word: 'saffron' }]);
});
