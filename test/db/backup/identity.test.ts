import { readFileSync, writeFileSync } from 'node:fs';

import fc from 'fast-check';

import { DEFAULT_MERGE_CHOICES, mergeBackup } from '@/db/backup';
import { listPhotoIds, readPhotoSource } from '@/db/photos';
import { BACKUP_PAGE_BYTE_COUNT } from '@/domain/backupFile';

import { createBackupFile, openJournal } from './openJournal';
import { dumpDatabase } from '../../support/backups';
import { reduceKeyDerivationCost } from '../../support/keyDerivation';
import { addJournalContent, journalArbitrary } from '../../support/randomJournals';
import { addEntry } from '../../support/records';
import { addDraftPhotos } from '../../support/testImages';

reduceKeyDerivationCost();

async function addPhotoEntry(transaction) {
  await addEntry(transaction, { photoIds: await addDraftPhotos(transaction, 2) });
}

async function readPhotos(sql) {
  const photoIds = (await listPhotoIds(sql)).sort();
  return Promise.all(
    photoIds.flatMap((id) => [
      readPhotoSource(sql, id, 'full'),
      readPhotoSource(sql, id, 'thumbnail'),
    ]),
  );
}

test('a restore to a new phone gives the same schema and rows', async () => {
  const property = fc.asyncProperty(journalArbitrary, async (content) => {
    const [oldPhone, newPhone] = [await openJournal(), await openJournal()];
    await oldPhone.write((transaction) => addJournalContent(transaction, content));
    await oldPhone.write(addPhotoEntry);

    await newPhone.restore(await createBackupFile(oldPhone));

    expect(await newPhone.database.read(dumpDatabase)).toEqual(
      await oldPhone.database.read(dumpDatabase),
    );
  });
  await fc.assert(property, { seed: 1448, numRuns: 15 });
});

test('a merge carries the photos', async () => {
  const [oldPhone, newPhone] = [await openJournal(), await openJournal()];
  await oldPhone.write(addPhotoEntry);
  const backup = await newPhone.openBackup(await createBackupFile(oldPhone));

  await mergeBackup(newPhone, newPhone.services.backupFiles, backup, DEFAULT_MERGE_CHOICES);

  expect(backup.counts.photoCount).toBe(2);
  expect(await newPhone.database.read(readPhotos)).toEqual(
    await oldPhone.database.read(readPhotos),
  );
});

test('a merge succeeds after a cancelled one', async () => {
  const [oldPhone, newPhone] = [await openJournal(), await openJournal()];
  await oldPhone.write(addPhotoEntry);
  const backup = await newPhone.openBackup(await createBackupFile(oldPhone));
  const runMerge = (onProgress?) =>
    mergeBackup(newPhone, newPhone.services.backupFiles, backup, DEFAULT_MERGE_CHOICES, onProgress);
  await expect(runMerge(() => Promise.reject(new Error('Cancelled')))).rejects.toThrow('Cancelled');

  const summary = await runMerge();

  expect(summary.addedPhotoCount).toBe(2);
});

test('the photo of a draft is not in a backup', async () => {
  const [oldPhone, newPhone] = [await openJournal(), await openJournal()];
  await oldPhone.write((transaction) => addDraftPhotos(transaction, 1));

  await newPhone.restore(await createBackupFile(oldPhone));

  expect(await newPhone.database.read((sql) => sql.query('SELECT * FROM photo_images'))).toEqual(
    [],
  );
});

test('a flipped bit is found on every page', async () => {
  const journal = await openJournal();
  await journal.write((transaction) => addEntry(transaction, { body: 'نص طويل '.repeat(1_000) }));
  const filePath = await createBackupFile(journal);
  const bytes = readFileSync(filePath);

  for (let offset = 5_000; offset < bytes.length; offset += BACKUP_PAGE_BYTE_COUNT) {
    writeFileSync(filePath, Buffer.from(bytes).fill(bytes[offset] ^ 1, offset, offset + 1));
    await expect(journal.openBackup(filePath)).rejects.toMatchObject({ code: 'damaged' });
  }
});
