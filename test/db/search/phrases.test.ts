import { softDeleteRecord } from '@/db/deletion';
import { saveGratitudeNote } from '@/db/gratitude';
import { countRecords, readRecordPage } from '@/db/records';
import { findMatches } from '@/db/search';
import { addDays } from '@/domain/day';

import { addEntry, addMoodLog } from '../../support/records';
import { openTestDatabase } from '../../support/testDatabase';

const PHRASE = '"new job"';

let journal: Awaited<ReturnType<typeof openTestDatabase>>;

beforeEach(async () => {
  journal = await openTestDatabase();
});

afterEach(() => journal.database.close());

function readPage(text, options = {}) {
  return journal.read(async (sql) =>
    readRecordPage(sql, { matches: await findMatches(sql, text), limit: 30, ...options }),
  );
}

function countMatches(text, filter = {}) {
  return journal.read(async (sql) =>
    countRecords(sql, { matches: await findMatches(sql, text), ...filter }),
  );
}

const listIds = ({ records }) => records.map(({ id }) => id);

describe('among 400 records that have both words, stored out of order', () => {
  /** Newest first. */
  let expectedIds;

  beforeEach(async () => {
    expectedIds = [];
    await journal.write(async (transaction) => {
      for (let index = 0; index < 400; index += 1) {
        const age = (index * 37) % 400;
        const day = addDays(journal.today, -age);
        const text = age % 3 === 0 ? 'my new job' : 'the job is new';
        const { id } =
          age % 2 === 0
            ? await addEntry(transaction, { day, body: text })
            : await addMoodLog(transaction, { day, note: text });
        if (age % 3 === 0) expectedIds[age / 3] = id;
      }
    });
  });

  test('the pages of a phrase hold each match once, newest first', async () => {
    const ids = [];
    let olderThan;
    do {
      const page = await readPage(PHRASE, { olderThan });
      ids.push(...listIds(page));
      olderThan = page.nextKey;
    } while (olderThan);

    expect(ids).toEqual(expectedIds);
  });

  test('an oldest-first page starts with the oldest match', async () => {
    const page = await readPage(PHRASE, { order: 'oldestFirst' });
    expect(listIds(page)).toEqual(expectedIds.slice(-30).reverse());
  });

  test('the count covers more than one page', async () => {
    expect(await countMatches(PHRASE)).toBe(expectedIds.length);
  });
});

test('matches that another filter excludes do not fill the page', async () => {
  const { id } = await journal.write(async (transaction) => {
    for (let index = 0; index < 60; index += 1) {
      await addMoodLog(transaction, { note: 'new job', score: 1 });
    }
    return addMoodLog(transaction, { day: '2020-01-01', note: 'new job', score: 5 });
  });

  expect(listIds(await readPage(PHRASE, { moodScores: [5] }))).toEqual([id]);
});

test('deleted matches do not fill the page', async () => {
  const { id } = await journal.write(async (transaction) => {
    for (let index = 0; index < 60; index += 1) {
      const entry = await addEntry(transaction, { body: 'new job' });
      await softDeleteRecord(transaction, { type: 'entry', id: entry.id });
    }
    return addEntry(transaction, { day: '2020-01-01', body: 'new job' });
  });

  expect(listIds(await readPage(PHRASE))).toEqual([id]);
});

test('a phrase is found in a gratitude item', async () => {
  await journal.write(async (transaction) => {
    await saveGratitudeNote(transaction, { day: '2027-01-01', items: ['', 'my new job', ''] });
    await saveGratitudeNote(transaction, { day: '2027-01-02', items: ['job is new', '', ''] });
  });

  expect((await readPage(PHRASE)).records).toMatchObject([{ day: '2027-01-01' }]);
});

test('a record must have every phrase of a query', async () => {
  const { id } = await journal.write(async (transaction) => {
    await addEntry(transaction, { body: 'new job, and the tea is green' });
    return addEntry(transaction, { title: 'Green tea', body: 'new job' });
  });

  expect(listIds(await readPage('"new job" "green tea"'))).toEqual([id]);
});
