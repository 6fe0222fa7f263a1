import { purgeRecord } from '@/db/deletion';
import { findEntry, saveEntry } from '@/db/entries';
import { mergeRecords } from '@/db/merge';
import { deferIndexing, indexBacklog } from '@/db/search';
import { BLOCK_SIZE } from '@/db/search/searchWordsTable';

import { searchJournal } from '../../../bench/search';
import { buildEntry, buildMoodLog, buildNote, buildRecords } from '../../support/exportedRecords';
import { addEntry, addMoodLog } from '../../support/records';
import { openTestDatabase } from '../../support/testDatabase';

const RECORDS = {
  entries: [buildEntry({ id: 'entry', body: 'saffron rice' })],
  moodLogs: [buildMoodLog({ id: 'log', note: 'saffron tea' })],
  gratitudeNotes: [buildNote({ id: 'note', items: ['saffron', '', ''] })],
};

let journal;

function importRecords(records) {
  return journal.write(async (transaction) => {
    await mergeRecords(transaction, buildRecords(records), { conflictRule: 'newerWins' });
    await deferIndexing(transaction);
  });
}

async function listIndexedWords() {
  const rows = await journal.read((sql) => sql.query('SELECT DISTINCT word FROM search_words'));
  return rows.map(({ word }) => word);
}

const buildManyEntries = (entryCount) =>
  Array.from({ length: entryCount }, (_, index) =>
    buildEntry({ id: `entry${index}`, body: `shared word${index}` }),
  );

beforeEach(async () => {
  journal = await openTestDatabase();
});

afterEach(() => journal.database.close());

test('a search finds imported text that is not indexed yet', async () => {
  await importRecords(RECORDS);

  expect((await searchJournal(journal, 'saffron')).sort()).toEqual(['entry', 'log', 'note']);
});

test('a search finds the records of every block of the backlog', async () => {
  await importRecords({ entries: buildManyEntries(2_100) });

  expect(await searchJournal(journal, 'shared')).toHaveLength(2_100);
});

test('indexBacklog indexes every type of record', async () => {
  await importRecords(RECORDS);

  await indexBacklog(journal.database, console.error);

  expect(await listIndexedWords()).toEqual(['rice', 'saffron', 'tea']);
});

test('a save indexes its own text and leaves the backlog', async () => {
  await importRecords(RECORDS);

  await journal.write((transaction) => addEntry(transaction, { body: 'own' }));

  expect(await listIndexedWords()).toEqual(['own']);
});

test('a save runs between the blocks of the backlog', async () => {
  await importRecords({ entries: buildManyEntries(2_100) });
  const indexing = indexBacklog(journal.database, console.error);
  // The first block is queued by the time that this task has run.
  await journal.read((sql) => sql.query('SELECT 1'));

  const [{ recordCount }] = await journal.write(async (transaction) => {
    await addMoodLog(transaction);
    return transaction.query('SELECT count(*) AS recordCount FROM search_backlog');
  });

  await indexing;
  expect(recordCount).toBe(BLOCK_SIZE - 1);
});

test('an entry that is edited while it waits has only its new words', async () => {
  await importRecords({ entries: RECORDS.entries });
  await journal.write(async (transaction) =>
    saveEntry(transaction, { ...(await findEntry(transaction, 'entry')), body: 'edited' }),
  );

  await indexBacklog(journal.database, console.error);

  expect(await listIndexedWords()).toEqual(['edited']);
});

test('an entry that was edited while it waited leaves no word when it is purged', async () => {
  await importRecords({ entries: RECORDS.entries });
  await journal.write(async (transaction) =>
    saveEntry(transaction, { ...(await findEntry(transaction, 'entry')), body: 'edited' }),
  );
  await indexBacklog(journal.database, console.error);

  await journal.write((transaction) => purgeRecord(transaction, { type: 'entry', id: 'entry' }));

  expect(await listIndexedWords()).toEqual([]);
});

test('an entry that is purged while it waits is never indexed', async () => {
  await importRecords({ entries: RECORDS.entries });
  await journal.write((transaction) => purgeRecord(transaction, { type: 'entry', id: 'entry' }));

  await indexBacklog(journal.database, console.error);

  expect(await listIndexedWords()).toEqual([]);
});

describe('a full disk during indexing', () => {
  let reportError;

  beforeEach(async () => {
    await importRecords({ entries: buildManyEntries(500) });
    await journal.read((sql) => sql.execute('PRAGMA max_page_count = 1'));
    reportError = jest.fn();
    await indexBacklog(journal.database, reportError);
  });

  test('is reported', () => {
    expect(reportError.mock.calls).toEqual([[expect.anything(), 'indexBacklog']]);
  });

  test('leaves the backlog to the next search', async () => {
    await journal.read((sql) => sql.execute('PRAGMA max_page_count = 100000'));
    expect(await searchJournal(journal, 'shared')).toHaveLength(500);
  });
});
