import {
  hasExpiredRecords,
  purgeAllDeletedRecords,
  purgeExpiredRecords,
  readDeletedPage,
  softDeleteRecord,
} from '@/db/deletion';
import { createTag } from '@/db/tags';

import { addEntry, addMoodLog } from '../support/records';
import { openTestDatabase } from '../support/testDatabase';

let journal;
beforeEach(async () => (journal = await openTestDatabase()));
afterEach(() => journal.database.close());

function addDeletedRecord(type, deletedAt, options) {
  return journal.write(async (transaction) => {
    const { id } = await (type === 'entry' ? addEntry : addMoodLog)(transaction, options);
    const now = { ...transaction.now, timestamp: deletedAt };
    await softDeleteRecord({ ...transaction, now }, { type, id });
    return id;
  });
}

const listRecords = async (cutoff) =>
  (await journal.read((sql) => readDeletedPage(sql, cutoff))).records;
const listRows = (table) => journal.read((sql) => sql.query(`SELECT * FROM ${table}`));

test('entries and mood logs are listed together, latest deletion first', async () => {
  await addDeletedRecord('entry', 100, { body: 'First' });
  await addDeletedRecord('moodLog', 200, { score: 2 });
  await addDeletedRecord('entry', 300, { body: 'Last' });

  expect(await listRecords(0)).toMatchObject([
    { type: 'entry', preview: 'Last', deletedAt: 300 },
    { type: 'moodLog', score: 2, deletedAt: 200 },
    { type: 'entry', preview: 'First', deletedAt: 100 },
  ]);
});

test('an entry with a mood is listed once', async () => {
  await addDeletedRecord('entry', 100, { moodScore: 4 });

  expect(await listRecords(0)).toMatchObject([{ type: 'entry', moodScore: 4 }]);
});

describe.each(['entry', 'moodLog'])('a deleted %s', (type) => {
  beforeEach(() => addDeletedRecord(type, 100));

  test('is not listed once it has expired', async () => {
    expect(await listRecords(100)).toEqual([]);
  });

  test('expires exactly at the cutoff', async () => {
    expect(await journal.read((sql) => hasExpiredRecords(sql, 99))).toBe(false);
    expect(await journal.read((sql) => hasExpiredRecords(sql, 100))).toBe(true);
  });

  test('survives a purge before its cutoff', async () => {
    await journal.write((transaction) => purgeExpiredRecords(transaction, 99));

    expect(await listRecords(0)).toHaveLength(1);
  });
});

test.each(['entries', 'search_words', 'entry_tags', 'mood_logs', 'mood_log_tags'])(
  'purging an expired entry leaves no row in %s',
  async (table) => {
    await journal.write((transaction) => createTag(transaction, { name: 'Work', emoji: null }));
    await addDeletedRecord('entry', 100, { moodScore: 4, tagNames: ['Work'] });

    await journal.write((transaction) => purgeExpiredRecords(transaction, 100));

    expect(await listRows(table)).toEqual([]);
  },
);

test('purging all deleted records keeps the records that are not deleted', async () => {
  await addDeletedRecord('entry', journal.clock.getTimestamp(), { moodScore: 1 });
  await journal.write((transaction) => addEntry(transaction, { body: 'Kept', moodScore: 5 }));

  await journal.write(purgeAllDeletedRecords);

  expect(await listRows('entries')).toMatchObject([{ body: 'Kept' }]);
  expect(await listRows('mood_logs')).toMatchObject([{ score: 5 }]);
});
