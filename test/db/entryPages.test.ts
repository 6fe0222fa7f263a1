import { softDeleteRecord } from '@/db/deletion';
import { ENTRY_PAGE_SIZE, readEntryPage } from '@/db/entryPages';
import { createTag } from '@/db/tags';

import { addEntry } from '../support/records';
import { openTestDatabase } from '../support/testDatabase';

let journal: Awaited<ReturnType<typeof openTestDatabase>>;

beforeEach(async () => {
  journal = await openTestDatabase();
});

afterEach(() => journal.database.close());

function addEntries(entries) {
  return journal.write(async (transaction) => {
    for (const entry of entries) await addEntry(transaction, entry);
  });
}

function createFilter({ query = '', tagIds = [], moodScores = [] } = {}) {
  return { searchText: query, tagIds, moodScores };
}

async function listAllEntries(filterOptions = {}) {
  const entries = [];
  let cursor = null;
  do {
    const page = await readEntryPage(journal.database, createFilter(filterOptions), cursor);
    entries.push(...page.entries);
    cursor = page.nextCursor;
  } while (cursor);
  return entries;
}

async function listTitles(filterOptions = {}) {
  return (await listAllEntries(filterOptions)).map((entry) => entry.title);
}

describe('paging', () => {
  test('lists the newest entry first', async () => {
    await addEntries([
      { title: 'morning', day: '2027-02-10', time: '08:00' },
      { title: 'evening', day: '2027-02-10', time: '20:00' },
      { title: 'day before', day: '2027-02-09', time: '23:00' },
    ]);
    expect(await listTitles()).toEqual(['evening', 'morning', 'day before']);
  });

  test('limits a page to ENTRY_PAGE_SIZE entries', async () => {
    await addEntries(Array(ENTRY_PAGE_SIZE + 1).fill({}));
    const page = await readEntryPage(journal.database, createFilter(), null);
    expect(page.entries).toHaveLength(ENTRY_PAGE_SIZE);
  });

  test('lists each entry once when pages split entries of the same minute', async () => {
    const titles = Array.from({ length: ENTRY_PAGE_SIZE * 2 + 5 }, (_, index) => String(index));
    await addEntries(titles.map((title) => ({ title })));
    expect((await listTitles()).sort()).toEqual(titles.sort());
  });

  test.each(['', 'body'])('omits a deleted entry for the query "%s"', async (query) => {
    const { id } = await journal.write(addEntry);
    await journal.write((transaction) => softDeleteRecord(transaction, { type: 'entry', id }));
    expect(await listAllEntries({ query })).toEqual([]);
  });
});

describe('filters', () => {
  let workId: string;
  let familyId: string;

  beforeEach(async () => {
    workId = await journal.write((transaction) =>
      createTag(transaction, { name: 'Work', emoji: null }),
    );
    familyId = await journal.write((transaction) =>
      createTag(transaction, { name: 'Family', emoji: null }),
    );
    await addEntries([
      { title: 'both', time: '15:00', tagNames: ['Work', 'Family'], moodScore: 5, body: 'tea' },
      { title: 'work', time: '14:00', tagNames: ['Work'], moodScore: 2, body: 'tea' },
      { title: 'family', time: '13:00', tagNames: ['Family'], moodScore: 4, body: 'tea' },
      { title: 'coffee', time: '12:00', tagNames: ['Work'], moodScore: 5, body: 'coffee' },
      { title: 'plain', time: '11:00', body: 'tea' },
    ]);
  });

  test('lists an entry once when it has any of the tags', async () => {
    expect(await listTitles({ tagIds: [workId, familyId] })).toEqual([
      'both',
      'work',
      'family',
      'coffee',
    ]);
  });

  test('lists entries with any of the moods', async () => {
    expect(await listTitles({ moodScores: [2, 4] })).toEqual(['work', 'family']);
  });

  test('requires the tag, the mood and the text together', async () => {
    expect(await listTitles({ tagIds: [workId], moodScores: [4, 5], query: 'tea' })).toEqual([
      'both',
    ]);
  });
});
