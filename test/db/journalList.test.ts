import { softDeleteRecord } from '@/db/deletion';
import { setEntryFavorite } from '@/db/entries';
import { saveGratitudeNote } from '@/db/gratitude';
import {
  checkRangesForRecords,
  countJournalRecords,
  findAdjacentEntries,
  getDayCursor,
  JOURNAL_PAGE_SIZE,
  readJournalPage,
} from '@/db/journalList';
import { createTag } from '@/db/tags';
import { addDays } from '@/domain/day';

import { addEntry, addMoodLog } from '../support/records';
import { openTestDatabase } from '../support/testDatabase';

let journal: Awaited<ReturnType<typeof openTestDatabase>>;

beforeEach(async () => {
  journal = await openTestDatabase();
});

afterEach(() => journal.database.close());

const readPage = (filter, cursor?) => journal.read((sql) => readJournalPage(sql, filter, cursor));
const getName = (record) => record.title ?? record.note ?? record.items[0];

/** Returns the pages from `cursor` to the end that `cursorName` leads to. */
async function readPages(filter, cursor, cursorName) {
  const page = await readPage(filter, cursor);
  const nextCursor = page[cursorName];
  return [page, ...(nextCursor ? await readPages(filter, nextCursor, cursorName) : [])];
}

async function listNames(filter, cursor = {}) {
  const pages = await readPages(filter, cursor, 'olderCursor');
  return pages.flatMap((page) => page.records).map(getName);
}

describe('paging', () => {
  const LOG_COUNT = JOURNAL_PAGE_SIZE * 4 + 5;
  const LOGS_PER_DAY = 7;
  const MIDDLE_DAY = '2027-02-02';

  // The logs of a day share one minute, so page boundaries fall between equal timestamps.
  beforeEach(() =>
    journal.write(async (transaction) => {
      for (let index = 0; index < LOG_COUNT; index += 1) {
        const day = addDays(journal.today, -Math.floor(index / LOGS_PER_DAY));
        await addMoodLog(transaction, { day, note: String(index) });
      }
    }),
  );

  test('a page has JOURNAL_PAGE_SIZE records', async () => {
    expect((await readPage({})).records).toHaveLength(JOURNAL_PAGE_SIZE);
  });

  test('the pages list each record once', async () => {
    const names = await listNames({});
    expect([names.length, new Set(names).size]).toEqual([LOG_COUNT, LOG_COUNT]);
  });

  test('a jump starts at the newest record of its day', async () => {
    const { records } = await readPage({}, getDayCursor({}, MIDDLE_DAY));
    const fullDayRecords = records.filter((record) => record.moment.day === MIDDLE_DAY);
    expect(records.slice(0, LOGS_PER_DAY)).toEqual(fullDayRecords);
  });

  test('the pages on both sides of a jump make up the whole list', async () => {
    const cursor = getDayCursor({}, MIDDLE_DAY);
    const [, ...newerPages] = await readPages({}, cursor, 'newerCursor');
    const newerNames = newerPages.reverse().flatMap((page) => page.records.map(getName));

    expect([...newerNames, ...(await listNames({}, cursor))]).toEqual(await listNames({}));
  });

  test('a reload from a page above the jump omits no record', async () => {
    const pages = await readPages({}, getDayCursor({}, MIDDLE_DAY), 'newerCursor');
    const topCursor = pages.at(-2).newerCursor;

    expect(await listNames({}, topCursor)).toEqual(await listNames({}));
  });

  test('a jump past the end of the range stays in the range', async () => {
    const filter = { range: { firstDay: MIDDLE_DAY, lastDay: MIDDLE_DAY } };
    expect(await listNames(filter, getDayCursor(filter, journal.today))).toHaveLength(LOGS_PER_DAY);
  });
});

describe('filters', () => {
  let workId;
  let calmId;
  let entries;

  beforeEach(() =>
    journal.write(async (transaction) => {
      workId = await createTag(transaction, { name: 'Work', emoji: null });
      calmId = await createTag(transaction, { name: 'Calm', emoji: null, kind: 'feeling' });
      const add = (title, day, fields) => addEntry(transaction, { title, day, ...fields });
      entries = {
        dinner: await add('dinner', '2027-02-10', { body: 'tea', moodScore: 5 }),
        office: await add('office', '2027-02-08', { moodScore: 2, tagNames: ['Work', 'Calm'] }),
        garden: await add('garden', '2026-12-01', { body: 'mint tea' }),
      };
      await setEntryFavorite(transaction, { id: entries.garden.id, isFavorite: true });
      const logFields = { day: '2027-02-09', score: 5, note: 'tea break', tagNames: ['Calm'] };
      await addMoodLog(transaction, logFields);
      await saveGratitudeNote(transaction, { day: '2027-02-07', items: ['hot tea', '', ''] });
    }),
  );

  const findAdjacent = (filter, entry) =>
    journal.read((sql) => findAdjacentEntries(sql, filter, entry));

  test.each([
    [{ types: ['moodLog', 'gratitudeNote'] }, ['tea break', 'hot tea']],
    [{ moodScores: [2, 5] }, ['dinner', 'tea break', 'office']],
    [{ isFavorite: true }, ['garden']],
    [{ text: 'tea' }, ['dinner', 'tea break', 'hot tea', 'garden']],
    [{ text: 'tea', moodScores: [5], types: ['entry'] }, ['dinner']],
    [{ range: { firstDay: '2027-02-07', lastDay: '2027-02-08' } }, ['office', 'hot tea']],
  ])('%j selects %j', async (filter, expectedNames) => {
    expect(await listNames(filter)).toEqual(expectedNames);
  });

  test('a record with any of the tags or feelings is listed once', async () => {
    expect(await listNames({ tagIds: [workId, calmId] })).toEqual(['tea break', 'office']);
  });

  test('empty lists and a text without words select every record', async () => {
    const filter = { text: ' , ', types: [], moodScores: [], tagIds: [], isFavorite: false };
    expect(await listNames(filter)).toHaveLength(5);
  });

  test('favourites are read from their own index, not by scanning the entries', async () => {
    const plan = await journal.read(async (sql) => {
      const querySpy = jest.fn(sql.query);
      await readJournalPage({ ...sql, query: querySpy }, { isFavorite: true });
      const [statement, parameters] = querySpy.mock.lastCall;
      return sql.query(`EXPLAIN QUERY PLAN ${statement}`, parameters);
    });
    expect(JSON.stringify(plan)).toContain('favorite_entries');
  });

  test('the count covers every type', async () => {
    expect(await journal.read((sql) => countJournalRecords(sql, { text: 'tea' }))).toBe(4);
  });

  test('a range has records only where the filter matches', async () => {
    const ranges = [
      { firstDay: '2026-12-01', lastDay: '2026-12-31' },
      { firstDay: '2027-02-01', lastDay: '2027-02-28' },
    ];
    const results = journal.read((sql) => checkRangesForRecords(sql, { isFavorite: true }, ranges));
    expect(await results).toEqual([true, false]);
  });

  test('a range outside the range of the filter has no records', async () => {
    const filter = { range: { firstDay: '2027-02-01', lastDay: '2027-02-28' } };
    const ranges = [{ firstDay: '2026-12-01', lastDay: '2026-12-31' }];
    expect(await journal.read((sql) => checkRangesForRecords(sql, filter, ranges))).toEqual([
      false,
    ]);
  });

  test('the adjacent entries skip other types of record', async () => {
    expect(await findAdjacent({}, entries.office)).toEqual({
      older: { id: entries.garden.id, day: '2026-12-01' },
      newer: { id: entries.dinner.id, day: '2027-02-10' },
    });
  });

  test('the adjacent entries keep to the search', async () => {
    const { older } = await findAdjacent({ text: 'tea' }, entries.dinner);
    expect(older?.id).toBe(entries.garden.id);
  });

  test('a deleted entry is not adjacent', async () => {
    const { id } = entries.garden;
    await journal.write((transaction) => softDeleteRecord(transaction, { type: 'entry', id }));
    expect((await findAdjacent({}, entries.office)).older).toBeUndefined();
  });
});
