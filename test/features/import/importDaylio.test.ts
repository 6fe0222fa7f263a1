import { softDeleteRecord } from '@/db/deletion';
import { createTag } from '@/db/tags';
import { readImportFile } from '@/features/import/readImportFile';

import { buildDaylioCsv, createFile, DAYLIO_HEADER, importText, type TestDatabase } from './files';
import { readExportedRecords } from '../../support/exportedRecords';
import { openTestDatabase } from '../../support/testDatabase';

let journal: TestDatabase;

beforeEach(async () => {
  journal = await openTestDatabase();
});

async function importRows(...rows: Record<string, string>[]) {
  await importText(journal, buildDaylioCsv(...rows));
  return journal.read(readExportedRecords);
}

test('the default moods score from 5 to 1', async () => {
  const labels = ['Rad', 'good', 'meh', 'bad', 'awful'];

  const { moodLogs } = await importRows(...labels.map((mood) => ({ mood })));

  expect(moodLogs.map((moodLog) => moodLog.score)).toEqual([5, 4, 3, 2, 1]);
});

test('labels that differ in case or Unicode form are one unknown mood', async () => {
  const text = buildDaylioCsv({ mood: 'Blasé' }, { mood: 'blase\u0301' }, { mood: 'ｒａｄ' });

  expect(await readImportFile(createFile(text), journal.services)).toMatchObject({
    unknownMoods: [{ label: 'Blasé', moodLogIds: { length: 2 } }],
  });
});

test('an unknown mood gets the chosen score', async () => {
  await importText(journal, buildDaylioCsv({ mood: 'مرهق' }), {
    scoresByLabel: new Map([['مرهق', 2]]),
  });

  expect((await journal.read(readExportedRecords)).moodLogs).toMatchObject([{ score: 2 }]);
});

test('an unknown mood without a score fails the import', async () => {
  await expect(importRows({ mood: 'calm' })).rejects.toThrow('has no score');
});

test('a time is read at the offset that the time zone had on its day', async () => {
  journal.clock.setTimeZone('Europe/London');

  const { moodLogs } = await importRows({ full_date: '2024-07-01', time: '00:30' });

  expect(moodLogs).toMatchObject([
    { day: '2024-07-01', loggedAt: '2024-06-30T23:30:00.000Z', utcOffsetMinutes: 60 },
  ]);
});

test('activities become tags', async () => {
  const { tags, moodLogs } = await importRows({ activities: 'work | مشي' });

  expect(tags).toMatchObject([{ name: 'work' }, { name: 'مشي' }]);
  expect(moodLogs[0]?.tagIds).toEqual(tags.map((tag) => tag.id));
});

test('an activity reuses a stored tag of the same name, in any case', async () => {
  await journal.write((transaction) => createTag(transaction, { name: 'Work', emoji: '💼' }));

  const { tags, moodLogs } = await importRows({ activities: 'work | WORK' });

  expect(tags).toMatchObject([{ name: 'Work', emoji: '💼' }]);
  expect(moodLogs[0]?.tagIds).toEqual(tags.map((tag) => tag.id));
});

test('an activity that is too long for a tag is kept in the note', async () => {
  const activity = 'a'.repeat(31);

  expect(await importRows({ activities: activity, note: 'Hello' })).toMatchObject({
    tags: [],
    moodLogs: [{ note: `Hello\n\n${activity}` }],
  });
});

test('a note of 280 characters stays on its mood log', async () => {
  const note = '🌙'.repeat(280);

  expect(await importRows({ note })).toMatchObject({ entries: [], moodLogs: [{ note }] });
});

test.each([
  ['a note of 281 characters', '', 'a'.repeat(281), { title: '', body: 'a'.repeat(281) }],
  ['a title and a note', 'Eid', 'Guests', { title: 'Eid', body: 'Guests' }],
  ['only a title', 'Eid', '', { title: '', body: 'Eid' }],
  [
    'a title over the limit',
    't'.repeat(121),
    'Hi',
    { title: '', body: `${'t'.repeat(121)}\n\nHi` },
  ],
])('a row with %s becomes an entry that owns its mood', async (_, title, note, expectedText) => {
  const { entries, moodLogs } = await importRows({ note_title: title, note });

  expect(entries).toMatchObject([{ ...expectedText, moodLogId: moodLogs[0]?.id }]);
  expect(moodLogs).toMatchObject([{ score: 4, note: null }]);
});

test('rows that share a minute are all imported, identical ones included', async () => {
  const { moodLogs } = await importRows({ note: 'One' }, { note: 'Two' }, { note: 'Two' });

  expect(moodLogs.map((moodLog) => moodLog.note)).toEqual(['One', 'Two', 'Two']);
});

test('a second import changes nothing, even in another time zone', async () => {
  const rows = [{ note: 'One' }, { note: 'One' }, { note_title: 'Eid', activities: 'family' }];
  const records = await importRows(...rows);
  journal.clock.setTimeZone('America/New_York');

  expect(await importRows(...rows)).toEqual(records);
});

test('a later export adds only its new rows', async () => {
  await importRows({ note: 'Old' });

  const { moodLogs } = await importRows({ note: 'New' }, { note: 'Old' });

  expect(moodLogs.map((moodLog) => moodLog.note)).toEqual(['Old', 'New']);
});

test('a second import does not restore a row that the user deleted', async () => {
  const [moodLog] = (await importRows({})).moodLogs;
  await journal.write((transaction) =>
    softDeleteRecord(transaction, { type: 'moodLog', id: moodLog!.id }),
  );

  expect((await importRows({})).moodLogs).toMatchObject([{ deletedAt: expect.any(String) }]);
});

test('a row has the same id in every release', async () => {
  const { moodLogs } = await importRows({ activities: 'work', note: 'Hello' });

  expect(moodLogs[0]?.id).toBe('681c1c4a-8b49-8728-829d-34677f6310ff');
});

test('a row with an entity in its title and </br> in its note has the id of version 1.0.0', async () => {
  const { moodLogs } = await importRows({ note_title: 'Tea &amp; rain', note: 'one</br>two' });

  expect(moodLogs[0]?.id).toBe('a84a452e-27eb-84b9-83d1-e08ef7f2a695');
});

describe('at 19:40 on 12 February 2027 in Riyadh', () => {
  beforeEach(() => {
    journal.clock.setTimeZone('Asia/Riyadh');
    journal.clock.setDateTime('2027-02-12T19:40:00+03:00');
  });

  test.each(['2027-02-13', '2062-02-12', '5025-02-12'])(
    'a row at 20:05 on %s is rejected',
    async (day) => {
      await expect(importRows({}, { full_date: day })).rejects.toMatchObject({
        details: { cause: 'futureDate', rowNumber: 3 },
      });
    },
  );

  test('a row from a time zone that has reached tomorrow is imported', async () => {
    const { moodLogs } = await importRows({ full_date: '2027-02-13', time: '01:00' });

    expect(moodLogs).toMatchObject([{ day: '2027-02-13' }]);
  });
});

test.each([
  ['a line break', '2024-03-31,,,20:05,good,,,Tea\n'],
  ['a closing quote', '2024-03-31,,,20:05,good,,,"Tea"'],
])('a file that ends in %s gets no warning', async (_, row) => {
  const file = createFile(`${DAYLIO_HEADER}\n${row}`);

  const { notices } = await readImportFile(file, journal.services);

  expect(notices.filter((notice) => notice.severity === 'warning')).toEqual([]);
});
