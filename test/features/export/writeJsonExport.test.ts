import fc from 'fast-check';

import { softDeleteRecord } from '@/db/deletion';
import { saveGratitudeNote } from '@/db/gratitude';
import { saveMoodLog } from '@/db/moodLogs';
import { createTag } from '@/db/tags';
import { MIN_DAY } from '@/domain/day';
import { formatInstant, journalExportSchema } from '@/domain/exportFormat';
import { createMoment } from '@/domain/moment';
import { writeJsonExport } from '@/features/export/writeJsonExport';

import { addDailyEntries } from './addDailyEntries';
import { createFakeExportFiles } from '../../../dev/fakes/exportFiles';
import { addEntry, addMoodLog } from '../../support/records';
import { openTestDatabase } from '../../support/testDatabase';

jest.useRealTimers();

let journal;
beforeEach(async () => (journal = await openTestDatabase()));
afterEach(() => journal.database.close());

async function exportJson(options = {}) {
  const exportFiles = createFakeExportFiles();
  const writer = await exportFiles.createWriter('journal.json');
  const { uri } = await writeJsonExport(journal.database, writer, { exportedAt: 0, ...options });
  return JSON.parse(exportFiles.files.get(uri).join(''));
}

test('an empty journal gives a valid file with empty collections', async () => {
  expect(journalExportSchema.parse(await exportJson())).toMatchObject({
    tags: [],
    moodLogs: [],
    entries: [],
    gratitudeNotes: [],
  });
});

test('a file with every kind of record has exactly the fields of the schema', async () => {
  await journal.write(async (transaction) => {
    await createTag(transaction, { name: 'Work', emoji: null });
    await addEntry(transaction, { moodScore: 4, tagNames: ['Work'] });
    await saveGratitudeNote(transaction, { day: journal.today, items: ['Tea', '', ''] });
  });

  const file = await exportJson();

  expect(journalExportSchema.parse(file)).toEqual(file);
});

test('an entry names its mood log and its tags by id', async () => {
  await journal.write(async (transaction) => {
    await addMoodLog(transaction, { score: 1 });
    await createTag(transaction, { name: 'Work', emoji: null });
    await addEntry(transaction, { moodScore: 4, tagNames: ['Work'] });
  });

  const { entries, moodLogs, tags } = await exportJson();

  expect(entries).toMatchObject([{ moodLogId: moodLogs[1].id, tagIds: [tags[0].id] }]);
});

test('soft-deleted records are included with their deletion time', async () => {
  const deletedAt = await journal.write(async (transaction) => {
    const { id } = await addEntry(transaction, { moodScore: 4 });
    await softDeleteRecord(transaction, { type: 'entry', id });
    return transaction.now.timestamp;
  });

  const deletedRecord = { deletedAt: formatInstant(deletedAt) };
  expect(await exportJson()).toMatchObject({ entries: [deletedRecord], moodLogs: [deletedRecord] });
});

test('the file has no security field', async () => {
  expect(JSON.stringify(await exportJson())).not.toMatch(/hash|salt|key|lock|biometric|attempt/i);
});

test.each(['"quoted" \\ back\r\n\t\u0001\u2028 🌙 يوم', '{"title":1}', '[1]', '007', 'null'])(
  'the text %j is written unchanged, as a string',
  async (text) => {
    await journal.write((transaction) => addEntry(transaction, { body: text }));

    expect((await exportJson()).entries[0].body).toBe(text);
  },
);

test('instants keep their milliseconds, also before 1970', async () => {
  const timestamps = fc.sample(
    fc.integer({ min: Date.parse(MIN_DAY), max: Date.parse('2200-01-01') }),
    { numRuns: 300, seed: 1 },
  );
  await journal.write(async (transaction) => {
    for (const timestamp of timestamps) {
      const moodLog = { id: transaction.createId(), score: 3, tagIds: [], note: null };
      await saveMoodLog(transaction, { ...moodLog, moment: createMoment(timestamp, 0) });
    }
  });

  const { moodLogs } = await exportJson();

  expect(moodLogs.map((moodLog) => moodLog.loggedAt)).toEqual(timestamps.map(formatInstant));
});

test('a collection of several pages has each record once', async () => {
  await journal.write((transaction) => addDailyEntries(transaction, 650));

  const days = (await exportJson()).entries.map((entry) => entry.entryDate);

  expect([days.length, new Set(days).size]).toEqual([650, 650]);
});

test('a write that starts during the export is not in the file', async () => {
  await journal.write((transaction) => addMoodLog(transaction));
  const onProgress = () =>
    void journal.write((transaction) => addEntry(transaction, { moodScore: 5 }));

  expect(await exportJson({ onProgress })).toMatchObject({ moodLogs: [{ score: 3 }], entries: [] });
});
