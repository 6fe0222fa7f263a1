import { softDeleteRecord } from '@/db/deletion';
import { ENTRY_PAGE_SIZE, readEntryPage, SEARCH_BATCH_SIZE } from '@/db/entryPages';
import { createTag } from '@/db/tags';
import { addDays } from '@/domain/day';
import { parseSearchQuery } from '@/domain/search';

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
  return { searchTerms: parseSearchQuery(query), tagIds, moodScores };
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

describe('search', () => {
  test.each([
    ['احمد', 'أَحْمَد'],
    ['مدرسة', 'بالمدرسه'],
    ['مدرسة', 'مدرستي'],
    ['المدرسة', 'للمدرسة'],
    ['جميل', 'جمـــيل'],
    ['2025', '٢٠٢٥'],
    ['حج', 'للحج'],
    ['الله', 'الحمد لله'],
    ['ÉCOLE', 'école'],
    ['bread tea', 'tea and bread'],
    ['50%', 'saved 50% today'],
    ['a_b', 'a_b'],
    ['a\\b', 'a\\b'],
    ['غيظ', 'كظمت الغيظ'],
  ])('finds %s in %s, and shows the text as written', async (query, body) => {
    await addEntries([{ body }]);
    expect(await listAllEntries({ query })).toMatchObject([{ preview: body }]);
  });

  test.each([
    ['tea coffee', 'tea and bread'],
    ['مدرسة بعيدة', 'مدرسة قريبة'],
    ['a%c', 'abc'],
    ['a_c', 'abc'],
    ['الله', 'قلت له'],
  ])('does not find %s in %s', async (query, body) => {
    await addEntries([{ body }]);
    expect(await listAllEntries({ query })).toEqual([]);
  });

  test('finds one word in the title and another in the body', async () => {
    await addEntries([{ title: 'Valley', body: 'We made tea.' }]);
    expect(await listTitles({ query: 'tea valley' })).toEqual(['Valley']);
  });

  test('previews a match at the end of a long body', async () => {
    await addEntries([{ body: `${'filler '.repeat(5_000)}we made some tea` }]);
    expect(await listAllEntries({ query: 'tea' })).toMatchObject([
      { preview: '…we made some tea' },
    ]);
  });
});

describe('search of several batches', () => {
  const MATCH_INDEXES = [SEARCH_BATCH_SIZE - 1, SEARCH_BATCH_SIZE, SEARCH_BATCH_SIZE * 2];

  beforeEach(() =>
    addEntries(
      Array.from({ length: SEARCH_BATCH_SIZE * 2 + 1 }, (_, index) => ({
        title: String(index),
        body: MATCH_INDEXES.includes(index) ? 'saffron' : 'filler',
        day: addDays(journal.today, -index),
      })),
    ),
  );

  test('finds the matches on both sides of a batch boundary', async () => {
    expect(await listTitles({ query: 'saffron' })).toEqual(MATCH_INDEXES.map(String));
  });

  test('lets a write run before the search ends', async () => {
    const search = readEntryPage(journal.database, createFilter({ query: 'absent' }), null);
    const firstFinished = await Promise.race([
      search.then(() => 'search'),
      journal.write(addEntry).then(() => 'write'),
    ]);
    await search;
    expect(firstFinished).toBe('write');
  });

  test('stops when its signal is aborted', async () => {
    const controller = new AbortController();
    const search = readEntryPage(
      journal.database,
      createFilter({ query: 'absent' }),
      null,
      controller.signal,
    );
    controller.abort();
    await expect(search).rejects.toThrow('aborted');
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
