import { saveMoodLog } from '@/db/moodLogs';
import { listTags, updateTag } from '@/db/tags';
import { createMomentAt } from '@/domain/moment';

import { buildDaylioCsv, importText } from './files';
import { readExportedRecords } from '../../support/exportedRecords';
import { openTestDatabase } from '../../support/testDatabase';

const ROW = { mood: 'fine', activities: 'gym', note: 'A note' };
const NEXT_DAY_ROW = { ...ROW, full_date: '2024-04-01' };

async function openImportedJournal(row: Record<string, string> = ROW) {
  const journal = await openTestDatabase();
  const importRows = (rows: Record<string, string>[], score: 2 | 4 = 2) =>
    importText(journal, buildDaylioCsv(...rows), {
      scoresByLabel: new Map([
        ['fine', score],
        ['okay', score],
      ]),
    });
  await importRows([row]);
  return { ...journal, importRows, readRecords: () => journal.read(readExportedRecords) };
}

test.each([
  ['mood', ROW, { mood: 'okay' }],
  ['activity', ROW, { activities: 'fitness' }],
  ['mood, on a row with a title,', { ...ROW, note_title: 'Title' }, { mood: 'okay' }],
])('a %s that was renamed in Daylio changes nothing', async (_, row, changes) => {
  const journal = await openImportedJournal(row);

  const summary = await journal.importRows([{ ...row, ...changes }]);

  expect(summary).toMatchObject({ hasChanges: false, unchangedCount: 1 });
});

test('a new row takes the tag that its renamed activity already has', async () => {
  const journal = await openImportedJournal();

  await journal.importRows([ROW, NEXT_DAY_ROW].map((row) => ({ ...row, activities: 'fitness' })));

  const { tags, moodLogs } = await journal.readRecords();
  expect(tags).toHaveLength(1);
  expect(moodLogs.map(({ tagIds }) => tagIds)).toEqual([[tags[0]?.id], [tags[0]?.id]]);
});

test('a tag that was renamed here does not come back', async () => {
  const journal = await openImportedJournal();
  const [tag] = await journal.read(listTags);
  await journal.write((transaction) => updateTag(transaction, { ...tag!, name: 'Sport' }));

  await journal.importRows([NEXT_DAY_ROW]);

  expect(await journal.readRecords()).toMatchObject({
    tags: [{ name: 'Sport' }],
    moodLogs: [{ tagIds: [tag?.id] }, { tagIds: [tag?.id] }],
  });
});

test('a row of the same minute with other text is added', async () => {
  const journal = await openImportedJournal();

  const summary = await journal.importRows([{ ...ROW, note: 'Another note' }]);

  expect(summary.addedCounts.moodLogs).toBe(1);
});

test('another face corrects the score each time', async () => {
  const journal = await openImportedJournal();

  await journal.importRows([ROW], 4);
  expect((await journal.readRecords()).moodLogs).toMatchObject([{ score: 4 }]);

  await journal.importRows([ROW], 2);
  expect((await journal.readRecords()).moodLogs).toMatchObject([{ score: 2 }]);
});

test('a log that was edited here is neither doubled nor rescored', async () => {
  const journal = await openImportedJournal();
  const { id } = (await journal.readRecords()).moodLogs[0]!;
  const moment = createMomentAt('2024-03-31', '20:05', 180);
  await journal.write((transaction) =>
    saveMoodLog(transaction, { id, moment, score: 5, tagIds: [], note: 'Edited' }),
  );

  await journal.importRows([{ ...ROW, mood: 'okay' }], 4);

  expect((await journal.readRecords()).moodLogs).toMatchObject([{ score: 5, note: 'Edited' }]);
});
