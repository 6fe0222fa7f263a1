import { restoreRecord, softDeleteRecord } from '@/db/deletion';
import { saveGratitudeNote } from '@/db/gratitude';
import { logMood, saveMoodLog } from '@/db/moodLogs';
import { getStreakSummary } from '@/db/streaks';

import { addEntry, addMoodLog } from '../support/records';
import { openTestDatabase } from '../support/testDatabase';

const TODAY = '2027-02-12';

async function openWithMoodLogs(days) {
  const testDatabase = await openTestDatabase();
  const moodLogs = [];
  for (const day of days) {
    moodLogs.push(await testDatabase.write((transaction) => addMoodLog(transaction, { day })));
  }
  const getStreak = (today = TODAY) => testDatabase.read((sql) => getStreakSummary(sql, today));
  return { ...testDatabase, moodLogs, getStreak };
}

test('an entry, a mood log and a gratitude note each make a day active', async () => {
  const { write, getStreak } = await openWithMoodLogs([TODAY]);

  await write((transaction) => addEntry(transaction, { day: '2027-02-11' }));
  await write((transaction) =>
    saveGratitudeNote(transaction, { day: '2027-02-10', items: ['', 'Rain', ''] }),
  );

  expect(await getStreak()).toEqual({ current: 3, longest: 3, lastActiveDay: TODAY });
});

test('a back-dated entry repairs a gap', async () => {
  const { write, getStreak } = await openWithMoodLogs(['2027-02-10', TODAY]);

  await write((transaction) => addEntry(transaction, { day: '2027-02-11' }));

  expect((await getStreak()).current).toBe(3);
});

test('deleting the only record of a day splits the run', async () => {
  const { write, getStreak, moodLogs } = await openWithMoodLogs([
    '2027-02-10',
    '2027-02-11',
    TODAY,
  ]);

  await write((transaction) =>
    softDeleteRecord(transaction, { type: 'moodLog', id: moodLogs[1].id }),
  );

  expect(await getStreak()).toMatchObject({ current: 1, longest: 1 });
});

test('restoring a record joins the run again', async () => {
  const { write, getStreak, moodLogs } = await openWithMoodLogs([
    '2027-02-10',
    '2027-02-11',
    TODAY,
  ]);
  const record = { type: 'moodLog', id: moodLogs[1].id };
  await write((transaction) => softDeleteRecord(transaction, record));

  await write((transaction) => restoreRecord(transaction, record));

  expect((await getStreak()).current).toBe(3);
});

test('the streak ends after a full day without a write', async () => {
  const { getStreak } = await openWithMoodLogs(['2027-02-11', TODAY]);

  expect(await getStreak('2027-02-14')).toMatchObject({ current: 0, longest: 2 });
});

test('a record dated after today counts once its day has come', async () => {
  const { getStreak } = await openWithMoodLogs([TODAY, '2027-02-13']);

  expect([(await getStreak()).current, (await getStreak('2027-02-13')).current]).toEqual([1, 2]);
});

test('a day without 00:00 does not break the streak in Cairo', async () => {
  const { clock, write, getStreak } = await openWithMoodLogs([]);
  clock.setTimeZone('Africa/Cairo');

  for (const now of [
    '2025-04-24T23:59+02:00',
    '2025-04-25T01:00+03:00',
    '2025-04-26T00:01+03:00',
  ]) {
    clock.setDateTime(now);
    await write((transaction) => logMood(transaction, 3));
  }

  expect((await getStreak('2025-04-26')).current).toBe(3);
});

test('moving the only record of a day to an active day shortens the run', async () => {
  const { write, getStreak, moodLogs } = await openWithMoodLogs(['2027-02-11', TODAY]);

  await write((transaction) =>
    saveMoodLog(transaction, { ...moodLogs[0], moment: moodLogs[1].moment }),
  );

  expect((await getStreak()).current).toBe(1);
});
