import { purgeRecord, restoreRecord, softDeleteRecord } from '@/db/deletion';
import { saveEntry } from '@/db/entries';
import { saveGratitudeNote } from '@/db/gratitude';
import { saveMoodLog } from '@/db/moodLogs';
import { countRecords, readRecordPage } from '@/db/records';
import { findMatches } from '@/db/search';
import { addDays } from '@/domain/day';

import { searchJournal } from '../../../bench/search';
import { addEntry, addMoodLog } from '../../support/records';
import { openTestDatabase } from '../../support/testDatabase';

let journal: Awaited<ReturnType<typeof openTestDatabase>>;

beforeEach(async () => {
  journal = await openTestDatabase();
});

afterEach(() => journal.database.close());

const writeEntry = (options) => journal.write((transaction) => addEntry(transaction, options));
const writeMoodLog = (options) => journal.write((transaction) => addMoodLog(transaction, options));
const writeGratitude = (items, day = journal.today) =>
  journal.write((transaction) => saveGratitudeNote(transaction, { day, items }));
const changeEntry = (change, { id }) =>
  journal.write((transaction) => change(transaction, { type: 'entry', id }));

function readPage(query, options = {}) {
  return journal.read(async (sql) =>
    readRecordPage(sql, { matches: await findMatches(sql, query), limit: 30, ...options }),
  );
}

function countMatches(query, filter = {}) {
  return journal.read(async (sql) =>
    countRecords(sql, { matches: await findMatches(sql, query), ...filter }),
  );
}

async function listIndexedWords() {
  const rows = await journal.read((sql) => sql.query('SELECT word FROM search_words'));
  return rows.map(({ word }) => word);
}

describe('a search', () => {
  test('covers titles, bodies, mood notes and gratitude items', async () => {
    await writeEntry({ title: 'Tea', time: '15:00' });
    await writeEntry({ body: 'tea', time: '14:00' });
    await writeMoodLog({ note: 'tea', time: '13:00' });
    await writeGratitude(['', '', 'tea']);
    await writeMoodLog({ note: 'coffee' });

    const { records } = await readPage('tea');

    expect(records.map(({ type }) => type)).toEqual(['entry', 'entry', 'moodLog', 'gratitudeNote']);
  });

  test.each(['1960-01-01', '2027-02-12', '9999-12-31'])(
    'finds the gratitude note of %s',
    async (day) => {
      await writeGratitude(['tea', '', ''], day);
      expect((await readPage('tea')).records).toMatchObject([{ day }]);
    },
  );

  test('finds one word in the title and another in the body', async () => {
    await writeEntry({ title: 'Valley', body: 'We made tea.' });
    expect(await countMatches('tea valley')).toBe(1);
  });

  test('finds no phrase across two fields', async () => {
    await writeEntry({ title: 'new', body: 'job' });
    await writeGratitude(['new', 'job', '']);
    expect(await countMatches('"new job"')).toBe(0);
  });

  test('previews a match at the end of a long body', async () => {
    await writeEntry({ body: `${'filler '.repeat(5_000)}we made some tea` });
    expect((await readPage('tea')).records).toMatchObject([
      { preview: '…filler we made some tea' },
    ]);
  });

  test('counts only the matches that pass the other filters', async () => {
    await writeEntry({ body: 'tea', moodScore: 5 });
    await writeMoodLog({ note: 'tea', score: 5 });
    await writeMoodLog({ note: 'tea', score: 1 });
    expect(await countMatches('tea', { moodScores: [5] })).toBe(2);
  });

  test('pages through matches from more than one block, newest first', async () => {
    const expectedIds = [];
    await journal.write(async (transaction) => {
      for (let index = 0; index < 2_100; index += 1) {
        const isMatch = index % 3 === 0;
        const day = addDays(journal.today, -index);
        const { id } = await addMoodLog(transaction, { day, note: isMatch ? 'tea' : 'coffee' });
        if (isMatch) expectedIds.push(id);
      }
    });

    const firstPage = await readPage('tea', { limit: 400 });
    const secondPage = await readPage('tea', { limit: 400, olderThan: firstPage.nextKey });

    expect([...firstPage.records, ...secondPage.records].map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('a deleted record', () => {
  test('is not found', async () => {
    await changeEntry(softDeleteRecord, await writeEntry({ body: 'tea' }));
    expect(await searchJournal(journal, 'tea')).toEqual([]);
  });

  test('is not counted', async () => {
    await changeEntry(softDeleteRecord, await writeEntry({ body: 'tea' }));
    expect(await countMatches('tea')).toBe(0);
  });

  test('is found again once it is restored', async () => {
    const entry = await writeEntry({ body: 'tea' });
    await changeEntry(softDeleteRecord, entry);
    await changeEntry(restoreRecord, entry);
    expect(await searchJournal(journal, 'tea')).toEqual([entry.id]);
  });

  test('does not stop a short word from matching the start of another', async () => {
    await changeEntry(softDeleteRecord, await writeEntry({ body: 'tea' }));
    const { id } = await writeEntry({ body: 'teacher' });
    expect(await searchJournal(journal, 'tea')).toEqual([id]);
  });
});

describe('the index', () => {
  test('drops the words that an edit removes from an entry', async () => {
    const entry = await writeEntry({ title: 'old', body: 'kept مسؤول' });
    await journal.write((transaction) =>
      saveEntry(transaction, { ...entry, title: '', body: 'kept new' }),
    );
    expect(await listIndexedWords()).toEqual(['kept', 'new']);
  });

  test('keeps a removed word for the other records that have it', async () => {
    const entry = await writeEntry({ body: 'tea tea, Tea' });
    const { id } = await writeEntry({ body: 'tea' });
    await journal.write((transaction) => saveEntry(transaction, { ...entry, body: 'coffee' }));
    expect(await searchJournal(journal, 'tea')).toEqual([id]);
  });

  test('drops the words of a removed mood note', async () => {
    const moodLog = await writeMoodLog({ note: 'tea' });
    await journal.write((transaction) => saveMoodLog(transaction, { ...moodLog, note: null }));
    expect(await listIndexedWords()).toEqual([]);
  });

  test('drops the words of a removed gratitude note', async () => {
    await writeGratitude(['tea', 'bread', 'rain']);
    await writeGratitude(['', '', '']);
    expect(await listIndexedWords()).toEqual([]);
  });

  test('has only the last text after several changes in one transaction', async () => {
    const entry = await writeEntry({ body: 'first' });
    await journal.write(async (transaction) => {
      await saveEntry(transaction, { ...entry, body: 'second' });
      await purgeRecord(transaction, { type: 'entry', id: entry.id });
      await addEntry(transaction, { body: 'third' });
    });
    expect(await listIndexedWords()).toEqual(['third']);
  });
});
