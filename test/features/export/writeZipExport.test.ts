import { openDatabase } from '@/db/database';
import { softDeleteRecord } from '@/db/deletion';
import { insertPhoto, readPhotoJpeg } from '@/db/photos';
import { saveSettings } from '@/db/settings';
import { commitWrite } from '@/db/write';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createExportFile } from '@/features/export/createExportFile';

import { createExportServices } from './exportServices';
import { findPages, flipBits } from '../../support/damagedFile';
import { readExportedRecords } from '../../support/exportedRecords';
import { addEntry } from '../../support/records';
import { createSqlCipherFile } from '../../support/sqlCipherFile';
import { createTemporaryPath } from '../../support/temporaryFiles';
import { openTestDatabase, TEST_KEY_HEX } from '../../support/testDatabase';
import { addDraftPhotos, createTestPhoto } from '../../support/testImages';
import { extractZip } from '../../support/zipFiles';
import { importText, previewContent } from '../import/files';

const JSON_NAME = 'maknun-journal.json';

// A file holds the time of its export, so two files are equal only while the clock stands still.
jest.spyOn(Date, 'now').mockReturnValue(Date.now());

let journal;
beforeEach(async () => {
  journal = await openTestDatabase();
});

async function addEntryWithPhotos(photoCount) {
  return journal.write(async (transaction) => {
    const photoIds = await addDraftPhotos(transaction, photoCount);
    const { id } = await addEntry(transaction, { body: 'نص', moodScore: 4, photoIds });
    return { id, photoIds };
  });
}

async function exportJournal({ database, clock } = journal) {
  const services = { ...createExportServices(), clock };
  const { file } = await createExportFile(services, database, { format: 'json' }, () => undefined);
  const chunks = services.exportFiles.files.get(file.uri).map((chunk) => Buffer.from(chunk));
  return { ...file, bytes: new Uint8Array(Buffer.concat(chunks)) };
}

test('a journal whose only photo is in a draft is one JSON file', async () => {
  await journal.write((transaction) => addDraftPhotos(transaction, 1));

  expect(await exportJournal()).toMatchObject({ name: 'maknun-2027-02-12.json' });
});

test('a journal with photos is a zip of the JSON and their JPEG files', async () => {
  const { photoIds } = await addEntryWithPhotos(1);

  const { name, bytes } = await exportJournal();

  const members = extractZip(bytes);
  const storedJpeg = await journal.read((sql) => readPhotoJpeg(sql, photoIds[0]));
  expect(name).toBe('maknun-2027-02-12.zip');
  expect(Object.keys(members)).toEqual([JSON_NAME, `photos/${photoIds[0]}.jpg`]);
  expect([...members[`photos/${photoIds[0]}.jpg`]]).toEqual([...storedJpeg]);
});

test('export, import and export again give the same records and photos', async () => {
  await addEntryWithPhotos(3);
  const { id } = await addEntryWithPhotos(2);
  await journal.write((transaction) => softDeleteRecord(transaction, { type: 'entry', id }));
  const { bytes } = await exportJournal();
  const newJournal = await openTestDatabase();

  await importText(newJournal, bytes);

  expect(extractZip((await exportJournal(newJournal)).bytes)).toEqual(extractZip(bytes));
});

test('the journal that wrote the zip has nothing to import from it', async () => {
  await addEntryWithPhotos(2);

  expect(await importText(journal, (await exportJournal()).bytes)).toMatchObject({
    hasChanges: false,
  });
});

describe("the zip's JSON alone", () => {
  let bytes;
  let newJournal;
  beforeEach(async () => {
    await addEntryWithPhotos(2);
    ({ bytes } = await exportJournal());
    newJournal = await openTestDatabase();
  });

  test('previews its photos as missing', async () => {
    expect(await previewContent(newJournal, extractZip(bytes)[JSON_NAME])).toMatchObject({
      summary: { addedPhotoCount: 0, addedCounts: { entries: 1 } },
      omissionCounts: { missingPhotos: 2 },
    });
  });

  test('is completed by the zip', async () => {
    await importText(newJournal, extractZip(bytes)[JSON_NAME]);

    await importText(newJournal, bytes);

    expect(await newJournal.read(readExportedRecords)).toEqual(
      await journal.read(readExportedRecords),
    );
  });
});

test.each(['FIRST', 'LAST'])(
  'a photo with a damaged %s page is left out and counted',
  async (marker) => {
    const filePath = createTemporaryPath('journal.db');
    const openFile = () => openDatabase(createSqlCipherFile(filePath), TEST_KEY_HEX);
    const jpeg = Buffer.from(`${' '.repeat(5_000)}FIRST${' '.repeat(20_000)}LAST`);
    const database = await openFile();
    await commitWrite(database, journal.services, async (transaction) => {
      await saveSettings(transaction, DEFAULT_SETTINGS);
      await insertPhoto(transaction, 'damaged', { ...createTestPhoto(), jpeg });
      await insertPhoto(transaction, 'intact', createTestPhoto());
      await addEntry(transaction, { photoIds: ['damaged', 'intact'] });
    });
    await database.close();
    flipBits(filePath, findPages(filePath, TEST_KEY_HEX, marker));

    const { bytes, limitations } = await exportJournal({ ...journal, database: await openFile() });

    expect(Object.keys(extractZip(bytes))).toEqual([JSON_NAME, 'photos/intact.jpg']);
    expect(limitations).toMatchObject({ unreadablePhotoCount: 1 });
  },
);
