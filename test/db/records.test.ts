import { readDeletedPage, softDeleteRecord } from '@/db/deletion';
import { setEntryFavorite } from '@/db/entries';
import { saveGratitudeNote } from '@/db/gratitude';
import { getDayEndKey, getRecordKey, listRecords, readRecordPage } from '@/db/records';
import { createTag } from '@/db/tags';
import { getRecordDay } from '@/domain/dayRecords';

import { addEntry, addMoodLog } from '../support/records';
import { openTestDatabase } from '../support/testDatabase';

const DAYS = ['2026-02-13', '2026-02-12', '2026-02-11'];

let journal;
beforeEach(async () => (journal = await openTestDatabase()));
afterEach(() => journal.database.close());

const findRecords = (query = {}) =>
  journal.read((sql) => listRecords(sql, { limit: 100, ...query }));
const findTypes = async (query) => (await findRecords(query)).map((record) => record.type);

/** Each day gets a gratitude note, and two entries and two mood logs at the same instant. */
function addDays() {
  return journal.write(async (transaction) => {
    for (const day of DAYS) {
      await saveGratitudeNote(transaction, { day, items: ['Rain', '', ''] });
      for (const add of [addEntry, addMoodLog, addEntry, addMoodLog])
        await add(transaction, { day });
    }
  });
}

async function readAllPages(readPage) {
  const records = [];
  let nextKey;
  do {
    const page = await journal.read((sql) => readPage(sql, nextKey));
    records.push(...page.records);
    nextKey = page.nextKey;
  } while (nextKey);
  return records;
}

test('a day lists its records by time, newest first, and its gratitude note last', async () => {
  await journal.write(async (transaction) => {
    await saveGratitudeNote(transaction, { day: journal.today, items: ['Rain', '', ''] });
    await addEntry(transaction, { time: '09:00', moodScore: 4 });
    await addMoodLog(transaction, { time: '10:00', score: 2, note: 'Tired' });
  });

  expect(await findRecords()).toMatchObject([
    { type: 'moodLog', score: 2, note: 'Tired' },
    { type: 'entry', moodScore: 4, preview: 'Entry body', isFavorite: false },
    { type: 'gratitudeNote', items: ['Rain', '', ''] },
  ]);
});

test('the preview skips the line breaks that start an entry', async () => {
  await journal.write((transaction) =>
    addEntry(transaction, { body: `${' \r\n'.repeat(300)}Late start` }),
  );

  expect(await findRecords()).toMatchObject([{ preview: 'Late start' }]);
});

describe('paging', () => {
  beforeEach(addDays);

  test.each([1, 2, 5, 15])('pages of %i list each record once, newest first', async (limit) => {
    const records = await readAllPages((sql, olderThan) =>
      readRecordPage(sql, { olderThan, limit }),
    );

    expect(records).toHaveLength(15);
    expect(records).toEqual(await findRecords());
  });

  test('oldest first is the exact reverse', async () => {
    const records = await readAllPages((sql, newerThan) =>
      readRecordPage(sql, { order: 'oldestFirst', newerThan, limit: 2 }),
    );

    expect(records).toEqual((await findRecords()).reverse());
  });

  test('a list continues in both directions from the end of a day', async () => {
    const key = getDayEndKey(DAYS[1]);

    const newerRecords = await findRecords({ newerThan: key, order: 'oldestFirst' });
    const olderRecords = await findRecords({ olderThan: key });

    expect(getRecordDay(olderRecords[0])).toBe(DAYS[1]);
    expect([...newerRecords.reverse(), ...olderRecords]).toEqual(await findRecords());
  });

  test('the key of a record finds its older neighbour', async () => {
    const records = await findRecords();

    for (const [index, record] of records.entries()) {
      const olderRecords = await findRecords({ olderThan: getRecordKey(record), limit: 1 });
      expect(olderRecords).toEqual(records.slice(index + 1, index + 2));
    }
  });

  test('records that were deleted together are each listed once', async () => {
    await journal.write(async (transaction) => {
      for (let index = 0; index < 70; index++) {
        const { id } = await addMoodLog(transaction);
        await softDeleteRecord(transaction, { type: 'moodLog', id });
      }
    });

    const records = await readAllPages((sql, olderThan) => readDeletedPage(sql, 0, olderThan));

    expect([records.length, new Set(records.map(({ id }) => id)).size]).toEqual([70, 70]);
  });

  describe('a late page', () => {
    async function explainQuery() {
      let steps;
      await journal.read((sql) => {
        async function query(statement, parameters) {
          steps = await sql.query(`EXPLAIN QUERY PLAN ${statement}`, parameters);
          return [];
        }
        return listRecords({ query }, { olderThan: getDayEndKey(DAYS[1]), limit: 30 });
      });
      return steps.map((step) => step.detail).join('\n');
    }

    test('seeks its key in the index of each table', async () => {
      const plan = await explainQuery();

      expect(plan).toMatch(/SEARCH entries USING INDEX entries_by_day \(deleted_at=\? AND \(day,/);
      expect(plan).toMatch(
        /SEARCH mood_logs USING INDEX mood_logs_by_day \(deleted_at=\? AND \(day,/,
      );
      expect(plan).toMatch(/SEARCH gratitude_notes USING INDEX \w+ \(day</);
    });

    test('sorts no whole table', async () => {
      expect(await explainQuery()).not.toMatch(/TEMP B-TREE FOR ORDER BY/);
    });
  });
});

describe('a filter', () => {
  beforeEach(addDays);

  test('by type', async () => {
    expect(await findTypes({ types: ['gratitudeNote'] })).toEqual(Array(3).fill('gratitudeNote'));
  });

  test('by range includes both of its ends', async () => {
    const records = await findRecords({ range: { firstDay: DAYS[1], lastDay: DAYS[1] } });

    expect(records.map(getRecordDay)).toEqual(Array(5).fill(DAYS[1]));
  });

  test('by mood finds entries and mood logs', async () => {
    await journal.write(async (transaction) => {
      await addEntry(transaction, { moodScore: 5, time: '10:00' });
      await addMoodLog(transaction, { score: 1, time: '09:00' });
    });

    expect(await findTypes({ moodScores: [1, 5] })).toEqual(['entry', 'moodLog']);
  });

  test('by tag finds entries and mood logs', async () => {
    const { tagIds } = await journal.write(async (transaction) => {
      await createTag(transaction, { name: 'Work', emoji: null });
      await addEntry(transaction, { tagNames: ['Work'], moodScore: 3, time: '10:00' });
      return addMoodLog(transaction, { tagNames: ['Work'], time: '09:00' });
    });

    expect(await findTypes({ tagIds })).toEqual(['entry', 'moodLog']);
  });

  test('by favourite', async () => {
    const [{ id }] = await findRecords({ types: ['entry'] });
    await journal.write((transaction) => setEntryFavorite(transaction, { id, isFavorite: true }));

    expect(await findRecords({ isFavorite: true })).toMatchObject([{ id, isFavorite: true }]);
  });

  test('by id finds records of every type', async () => {
    const records = (await findRecords()).slice(0, 5);

    expect(await findRecords({ ids: records.map(({ id }) => id) })).toEqual(records);
  });

  test.each(['types', 'days', 'ids'])('with empty %s finds nothing', async (field) => {
    expect(await findRecords({ [field]: [] })).toEqual([]);
  });
});
