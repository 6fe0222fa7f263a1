import { findFeaturedRecord, readAnniversaryPage } from '@/db/anniversaries';
import { listCalendarDays } from '@/db/calendarDays';
import { softDeleteRecord } from '@/db/deletion';
import { saveGratitudeNote } from '@/db/gratitude';
import { getRecordDay } from '@/domain/dayRecords';

import { addEntry, addMoodLog } from '../support/records';
import { openTestDatabase } from '../support/testDatabase';

const DAY = '2026-02-12';

const addGratitudeNote = (transaction, { day }) =>
  saveGratitudeNote(transaction, { day, items: ['Rain', '', ''] });

let journal: Awaited<ReturnType<typeof openTestDatabase>>;

beforeEach(async () => {
  journal = await openTestDatabase();
});

afterEach(() => journal.database.close());

function addRecord(add, options) {
  return journal.write((transaction) => add(transaction, options));
}

describe('listCalendarDays', () => {
  const readDays = () =>
    journal.read((sql) => listCalendarDays(sql, { firstDay: DAY, lastDay: DAY }));

  test('averages the scores of a day, counting the mood of an entry once', async () => {
    await addRecord(addEntry, { day: DAY, moodScore: 5 });
    await addRecord(addMoodLog, { day: DAY, score: 2 });
    expect(await readDays()).toEqual([{ day: DAY, meanScore: 3.5, writingCount: 1 }]);
  });

  test.each([addEntry, addGratitudeNote])('has no mean for a day written by %p', async (add) => {
    await addRecord(add, { day: DAY });
    expect(await readDays()).toEqual([{ day: DAY, meanScore: null, writingCount: 1 }]);
  });

  test('omits a deleted record', async () => {
    const { id } = await journal.write((transaction) =>
      addEntry(transaction, { day: DAY, moodScore: 5 }),
    );
    await addRecord(softDeleteRecord, { type: 'entry', id });
    expect(await readDays()).toEqual([]);
  });

  test('omits the days outside the range', async () => {
    await addRecord(addMoodLog, { day: '2026-02-11' });
    await addRecord(addMoodLog, { day: '2026-02-13' });
    expect(await readDays()).toEqual([]);
  });
});

describe('readAnniversaryPage', () => {
  async function readRecords() {
    const options = { today: journal.today, calendar: 'gregorian', adjustments: [] };
    return (await journal.read((sql) => readAnniversaryPage(sql, options))).records;
  }

  test('is empty for an empty journal', async () => {
    expect(await readRecords()).toEqual([]);
  });

  test.each([addEntry, addMoodLog, addGratitudeNote])(
    'reaches the earliest record written by %p',
    async (add) => {
      await addRecord(add, { day: '2010-02-12' });
      expect((await readRecords()).map(getRecordDay)).toEqual(['2010-02-12']);
    },
  );

  test('omits the records of today', async () => {
    await addRecord(addEntry, {});
    expect(await readRecords()).toEqual([]);
  });
});

test('findFeaturedRecord finds the newest entry when several records match', async () => {
  await addRecord(addEntry, { day: '2024-02-12', time: '23:00' });
  await addRecord(addEntry, { day: '2025-02-12', time: '08:00' });
  const { id } = await addRecord(addEntry, { day: '2025-02-12', time: '09:00' });
  await addRecord(addMoodLog, { day: DAY });
  const options = { today: journal.today, calendar: 'gregorian', adjustments: [] };

  expect(await journal.read((sql) => findFeaturedRecord(sql, options))).toMatchObject({ id });
});
