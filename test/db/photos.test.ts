import { purgeRecord, restoreRecord, softDeleteRecord } from '@/db/deletion';
import { findEntry, saveEntry } from '@/db/entries';
import {
  deleteAbandonedPhotos,
  filterStoredPhotoIds,
  insertPhoto,
  listPhotoIds,
} from '@/db/photos';

import { addEntry } from '../support/records';
import { openTestDatabase } from '../support/testDatabase';
import { addDraftPhotos, createTestPhoto } from '../support/testImages';

async function openJournalWithPhotoEntry() {
  const journal = await openTestDatabase();
  const photoIds = await journal.write((transaction) => addDraftPhotos(transaction, 2));
  const entry = await journal.write((transaction) => addEntry(transaction, { photoIds }));
  const listStoredIds = (ids = photoIds) => journal.read((sql) => filterStoredPhotoIds(sql, ids));
  const record = { type: 'entry', id: entry.id } as const;
  return { ...journal, entry, record, photoIds, listStoredIds };
}

test('saving an entry without one of its photos deletes that photo', async () => {
  const { write, entry, photoIds, listStoredIds } = await openJournalWithPhotoEntry();

  await write((transaction) => saveEntry(transaction, { ...entry, photoIds: photoIds.slice(1) }));

  expect(await listStoredIds()).toEqual(photoIds.slice(1));
});

test('saving an entry leaves out an id that names no photo', async () => {
  const { write, read, entry } = await openJournalWithPhotoEntry();

  await write((transaction) => saveEntry(transaction, { ...entry, photoIds: ['unknown'] }));

  expect(await read((sql) => findEntry(sql, entry.id))).toMatchObject({ photoIds: [] });
});

test('a deleted entry keeps its photos through a purge of another, and is restored with them', async () => {
  const { write, read, record, photoIds, listStoredIds } = await openJournalWithPhotoEntry();
  const { id } = await write((transaction) => addEntry(transaction));

  await write((transaction) => softDeleteRecord(transaction, record));
  await write((transaction) => purgeRecord(transaction, { type: 'entry', id }));
  await write((transaction) => restoreRecord(transaction, record));

  expect(await read((sql) => findEntry(sql, record.id))).toMatchObject({ photoIds });
  expect(await listStoredIds()).toEqual(photoIds);
});

test("a purge deletes the entry's photos and keeps those of a draft", async () => {
  const { write, record, photoIds, listStoredIds } = await openJournalWithPhotoEntry();
  const draftIds = await write((transaction) => addDraftPhotos(transaction, 1));

  await write((transaction) => purgeRecord(transaction, record));

  expect(await listStoredIds([...photoIds, ...draftIds])).toEqual(draftIds);
});

test('a purge returns the pages of the photos', async () => {
  const { write, read } = await openTestDatabase();
  const readPageCount = () => read((sql) => sql.query('PRAGMA page_count'));
  const initialPageCount = await readPageCount();
  const { id } = await write(async (transaction) => {
    await insertPhoto(transaction, 'large', { ...createTestPhoto(), jpeg: new Uint8Array(1e6) });
    return addEntry(transaction, { photoIds: ['large'] });
  });

  await write((transaction) => purgeRecord(transaction, { type: 'entry', id }));

  expect(await readPageCount()).toEqual(initialPageCount);
});

test('deleting abandoned photos spares those that an entry has', async () => {
  const { write, photoIds, listStoredIds } = await openJournalWithPhotoEntry();
  const ids = [...photoIds, ...(await write((transaction) => addDraftPhotos(transaction, 1)))];

  await write((transaction) => deleteAbandonedPhotos(transaction, ids));

  expect(await listStoredIds(ids)).toEqual(photoIds);
});

describe('the photos of an export', () => {
  async function openJournalWithDraftAndDeletedEntry() {
    const { write, read, record, photoIds } = await openJournalWithPhotoEntry();
    await write((transaction) => addDraftPhotos(transaction, 1));
    const deletedAt = await write(async (transaction) => {
      await softDeleteRecord(transaction, record);
      return transaction.now.timestamp;
    });
    return { read, photoIds, deletedAt };
  }

  test('exclude those of a draft', async () => {
    const { read, photoIds, deletedAt } = await openJournalWithDraftAndDeletedEntry();

    expect(await read((sql) => listPhotoIds(sql, deletedAt - 1))).toEqual(photoIds);
  });

  test('exclude those of an expired entry', async () => {
    const { read, deletedAt } = await openJournalWithDraftAndDeletedEntry();

    expect(await read((sql) => listPhotoIds(sql, deletedAt))).toEqual([]);
  });
});
