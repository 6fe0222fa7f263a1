import { saveEntryEdit } from '@/db/editorSaves';
import { findEntry, saveEntry } from '@/db/entries';
import { mergeRecords } from '@/db/merge';
import { filterStoredPhotoIds, insertPhoto } from '@/db/photos';
import { calculateEntryChecksum } from '@/domain/contentChecksum';

import {
  buildEntry,
  buildMoodLog,
  buildRecords,
  readExportedRecords,
} from '../support/exportedRecords';
import { addEntry } from '../support/records';
import { openTestDatabase } from '../support/testDatabase';

const PHOTO = { width: 1, height: 1, jpeg: Uint8Array.of(1), thumbnailJpeg: Uint8Array.of(1) };

test('a photo that was added after the edit began stays stored', async () => {
  const { read, write } = await openTestDatabase();
  const entry = await write(addEntry);
  await write(async (transaction) => {
    await insertPhoto(transaction, 'photo', PHOTO);
    await saveEntry(transaction, { ...entry, photoIds: ['photo'] });
  });

  const baseChecksum = calculateEntryChecksum(entry);
  await write((transaction) => saveEntryEdit(transaction, { entry, baseChecksum }));

  expect(await read((sql) => filterStoredPhotoIds(sql, ['photo']))).toEqual(['photo']);
});

test('an edit that contains the stored text keeps no copy, whatever its base', async () => {
  const { read, write } = await openTestDatabase();
  const storedEntry = await write(addEntry);

  const entry = { ...storedEntry, body: `${storedEntry.body}, continued` };
  await write((transaction) => saveEntryEdit(transaction, { entry, baseChecksum: undefined }));

  expect((await read(readExportedRecords)).entries).toMatchObject([{ body: entry.body }]);
});

describe('the imported note of an owned mood log', () => {
  async function saveMoodScore(moodScore) {
    const { read, write } = await openTestDatabase();
    const records = buildRecords({
      entries: [buildEntry({ moodLogId: 'log' })],
      moodLogs: [buildMoodLog({ note: 'Imported' })],
    });
    await write((transaction) => mergeRecords(transaction, records, { conflictRule: 'newerWins' }));
    const entry = await read((sql) => findEntry(sql, 'entry'));
    await write((transaction) => saveEntry(transaction, { ...entry, moodScore }));
    return (await read(readExportedRecords)).moodLogs;
  }

  test('outlives an edit of the entry', async () => {
    expect(await saveMoodScore(5)).toMatchObject([{ score: 5, note: 'Imported', deletedAt: null }]);
  });

  test('moves to Recently deleted when the mood is removed', async () => {
    expect(await saveMoodScore(null)).toMatchObject([
      { note: 'Imported', deletedAt: expect.any(String) },
    ]);
  });
});
