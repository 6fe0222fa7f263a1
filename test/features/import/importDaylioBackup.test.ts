import { softDeleteRecord } from '@/db/deletion';

import { buildDaylioCsv, importText, readContent } from './files';
import { readExportedRecords } from '../../support/exportedRecords';
import { buildDaylioBackup, encodeDaylioBackup } from '../../support/foreignFiles';
import { openTestDatabase } from '../../support/testDatabase';
import { createTestJpeg } from '../../support/testImages';

const ASSETS = {
  '/assets/photos/2024/3/aaaa': createTestJpeg({ shade: 10 }),
  'assets/photos/2024/3/bbbb_1.jpg': createTestJpeg({ shade: 200 }),
};
const ONE_PHOTO = [expect.any(String)];

let journal;
beforeEach(async () => {
  journal = await openTestDatabase();
});

const readRecords = () => journal.read(readExportedRecords);
const importBackup = (...entries) => importText(journal, buildDaylioBackup(entries, ASSETS));
const importCsv = (...rows) =>
  importText(journal, buildDaylioCsv(...rows), { scoresByLabel: new Map([['tired', 3]]) });
const countOmissions = async (...entries) =>
  (await readContent(journal, buildDaylioBackup(entries))).omissionCounts;

test('each mood has the score of its group, and no face is asked for', async () => {
  await importBackup(...[1, 2, 3, 4, 5, 6].map((mood) => ({ mood })));

  expect((await readRecords()).moodLogs.map((log) => log.score)).toEqual([5, 4, 3, 2, 1, 2]);
});

test('a record is on the day of its own offset', async () => {
  await importBackup({ datetime: Date.parse('2024-04-01T02:00Z'), timeZoneOffset: -12_600_000 });

  expect((await readRecords()).moodLogs).toMatchObject([
    { day: '2024-03-31', utcOffsetMinutes: -210 },
  ]);
});

test('a short note becomes the plain text of a mood log', async () => {
  await importBackup({ note: '<b>يوم</b><br>هادئ &amp; <3' });

  expect(await readRecords()).toMatchObject({
    entries: [],
    moodLogs: [{ note: 'يوم\nهادئ & <3' }],
  });
});

test('activities become the tags of a mood log', async () => {
  await importBackup({ tags: [1, 2] });

  expect(await readRecords()).toMatchObject({
    moodLogs: [{ tagIds: [expect.any(String), expect.any(String)] }],
    tags: [{ name: 'gym' }, { name: 'قراءة' }],
  });
});

test.each([
  ['a title', { note_title: 'Title', note: 'Note' }, { title: 'Title', body: 'Note' }],
  ['a star', { isFavorite: true, note: 'Note' }, { isFavorite: true, body: 'Note' }],
  ['photos', { assets: [1, 2] }, { body: '', photoIds: [...ONE_PHOTO, ...ONE_PHOTO] }],
])(
  'a record with %s becomes an entry that owns its mood',
  async (_description, fields, expected) => {
    await importBackup(fields);

    const { entries, moodLogs } = await readRecords();
    expect(entries).toMatchObject([{ ...expected, moodLogId: moodLogs[0].id }]);
  },
);

test('a note with an undefined mood is kept', async () => {
  await importBackup({ mood: 99, note: 'Note' });

  expect((await readRecords()).entries).toMatchObject([{ body: 'Note', moodLogId: null }]);
});

test.each([
  [{ assets: [3] }, { audioRecordings: 1 }],
  [{ assets: [1, 99] }, { missingPhotos: 2 }],
  [{ isFavorite: true }, { moodLogFavorites: 1 }],
  [{ mood: 99, tags: [99], note: 'Note' }, { unreadableLabels: 2 }],
  [{ datetime: 'yesterday' }, { unreadableEntries: 1 }],
  [{ datetime: Date.parse('2031-01-01') }, { futureEntries: 1 }],
])('the entry %j counts as %j', async (entry, expectedCounts) => {
  expect(await countOmissions(entry, {})).toEqual(expectedCounts);
});

test("the archive's member imports alone", async () => {
  await importText(journal, encodeDaylioBackup([{ note: 'Note' }]));

  expect((await readRecords()).moodLogs).toMatchObject([{ note: 'Note' }]);
});

test('a later backup with renumbered ids adds only its new record', async () => {
  const entries = [{ note: 'One', assets: [1] }, {}, {}];
  await importBackup(...entries);

  const summary = await importBackup({ note: 'New' }, ...entries);

  expect(summary).toMatchObject({ addedCounts: { moodLogs: 1, entries: 0 }, unchangedCount: 3 });
});

describe('after the CSV', () => {
  test('the same records change nothing', async () => {
    await importCsv({ note: 'a<br>b', activities: 'gym' }, { note_title: 'T', note: 'c' }, {});

    const summary = await importBackup(
      { note: 'a<br>b', tags: [1] },
      { note_title: 'T', note: 'c' },
      {},
    );

    expect(summary).toMatchObject({ hasChanges: false, differingCount: 0, unchangedCount: 3 });
  });

  test('a record from another time zone is recognized', async () => {
    await importCsv({ note: 'Note' });

    const datetime = Date.parse('2024-03-31T20:05:40+09:00');
    const summary = await importBackup({ note: 'Note', datetime, timeZoneOffset: 32_400_000 });

    expect(summary.hasChanges).toBe(false);
  });

  test('a chosen face becomes the true score', async () => {
    await importCsv({ mood: 'tired' });

    await importBackup({ mood: 6 });

    expect((await readRecords()).moodLogs).toMatchObject([{ score: 2 }]);
  });

  test('rows of one minute keep their own scores and tags in any order', async () => {
    await importCsv({ mood: 'rad', activities: 'gym' }, { mood: 'bad' }, { mood: 'meh' });

    const summary = await importBackup({ mood: 3 }, { mood: 4 }, { mood: 1, tags: [1] });

    expect(summary.hasChanges).toBe(false);
  });

  describe.each([
    ['a mood log', { note: 'Note' }],
    ['an entry', { note_title: 'Title', note: 'Note' }],
  ])('%s', (_description, text) => {
    test.each([
      [{ assets: [1] }, { photoIds: ONE_PHOTO }],
      [{ isFavorite: true }, { isFavorite: true }],
    ])('gains %j without a duplicate', async (fields, expected) => {
      await importCsv(text);

      await importBackup({ ...text, ...fields });

      expect(await readRecords()).toMatchObject({
        entries: [{ body: 'Note', ...expected }],
        moodLogs: [{ note: null }],
      });
    });

    test('that gained a photo changes with neither file', async () => {
      await importCsv(text);
      await importBackup({ ...text, assets: [1] });

      const summaries = [await importBackup({ ...text, assets: [1] }), await importCsv(text)];

      const unchanged = { hasChanges: false, differingCount: 0 };
      expect(summaries).toMatchObject([unchanged, unchanged]);
    });
  });

  test('a mood log that was edited here gains its photo and keeps the edit', async () => {
    await importCsv({ note: 'Note' });
    await journal.write(({ query }) =>
      query(`UPDATE mood_logs SET note = 'Edited', score = 1, updated_at = updated_at + 60000`),
    );

    await importBackup({ note: 'Note', assets: [1] });

    expect(await readRecords()).toMatchObject({
      entries: [{ body: 'Edited', photoIds: ONE_PHOTO }],
      moodLogs: [{ score: 1 }],
    });
  });

  test('a mood log that was deleted here stays deleted', async () => {
    await importCsv({ note: 'Note' });
    const [{ id }] = (await readRecords()).moodLogs;
    await journal.write((transaction) => softDeleteRecord(transaction, { type: 'moodLog', id }));

    const summary = await importBackup({ note: 'Note', assets: [1] });

    expect(summary).toMatchObject({ hasChanges: false, differingCount: 1 });
  });
});

test('the CSV after the backup changes nothing', async () => {
  await importBackup({ note: 'Note', assets: [1] }, { mood: 1 });

  expect(await importCsv({ note: 'Note' }, { mood: 'rad' })).toMatchObject({ hasChanges: false });
});
