import { restoreRecord, softDeleteRecord } from '@/db/deletion';
import { findEntry, saveEntry } from '@/db/entries';
import { listRecords } from '@/db/records';
import { createTag } from '@/db/tags';
import { createMomentAt } from '@/domain/moment';

import { addEntry, addMoodLog } from '../support/records';
import { openTestDatabase } from '../support/testDatabase';

function listLiveMoodLogs(sql) {
  return sql.query(
    `SELECT day, score, (SELECT count(*) FROM mood_log_tags WHERE mood_log_row_id = row_id) AS tagCount
     FROM mood_logs WHERE deleted_at IS NULL`,
  );
}

test('markup, quotes, emoji and line breaks round-trip', async () => {
  const { read, write } = await openTestDatabase();
  const body = `<b>أ & ب</b> '); DROP TABLE entries; -- 👨‍👩‍👧\r\n\n  "end" `;

  const entry = await write((transaction) => addEntry(transaction, { body }));

  expect(await read((sql) => findEntry(sql, entry.id))).toEqual({ ...entry, isFavorite: false });
});

test('NUL is removed from the title and the body', async () => {
  const { read, write } = await openTestDatabase();

  const { id } = await write((transaction) =>
    addEntry(transaction, { title: 'a\0b', body: 'c\0d' }),
  );

  expect(await read((sql) => findEntry(sql, id))).toMatchObject({ title: 'ab', body: 'cd' });
});

test('a body over the limit is refused, not cut', async () => {
  const { write } = await openTestDatabase();

  await expect(
    write((transaction) => addEntry(transaction, { body: 'a'.repeat(50_001) })),
  ).rejects.toThrow('CHECK constraint failed');
});

test('the timeline lists an entry with a mood once, newest first', async () => {
  const { read, write } = await openTestDatabase();
  await write((transaction) => addEntry(transaction, { moodScore: 5, time: '09:00' }));
  await write((transaction) => addMoodLog(transaction, { score: 2, time: '10:00' }));

  expect(await read((sql) => listRecords(sql, { limit: 10 }))).toMatchObject([
    { type: 'moodLog', score: 2 },
    { type: 'entry', moodScore: 5 },
  ]);
});

describe('the mood log that an entry owns', () => {
  async function createEntryWithMood() {
    const testDatabase = await openTestDatabase();
    const entry = await testDatabase.write((transaction) =>
      addEntry(transaction, { moodScore: 4 }),
    );
    return { ...testDatabase, entry, record: { type: 'entry', id: entry.id } };
  }

  test('follows the date, score and tags of the entry', async () => {
    const { read, write, entry } = await createEntryWithMood();
    const tagId = await write((transaction) =>
      createTag(transaction, { name: 'Work', emoji: null }),
    );
    const moment = createMomentAt('2027-01-05', '08:00', 180);

    await write((transaction) =>
      saveEntry(transaction, { ...entry, moment, moodScore: 2, tagIds: [tagId] }),
    );

    expect(await read(listLiveMoodLogs)).toEqual([{ day: '2027-01-05', score: 2, tagCount: 1 }]);
  });

  test('is removed with the mood', async () => {
    const { read, write, entry } = await createEntryWithMood();

    await write((transaction) => saveEntry(transaction, { ...entry, moodScore: null }));

    expect(await read(listLiveMoodLogs)).toEqual([]);
  });

  test('is deleted with the entry', async () => {
    const { read, write, record } = await createEntryWithMood();

    await write((transaction) => softDeleteRecord(transaction, record));

    expect(await read(listLiveMoodLogs)).toEqual([]);
  });

  test('is restored with the entry', async () => {
    const { read, write, record } = await createEntryWithMood();
    await write((transaction) => softDeleteRecord(transaction, record));

    await write((transaction) => restoreRecord(transaction, record));

    expect(await read(listLiveMoodLogs)).toMatchObject([{ score: 4 }]);
  });
});
