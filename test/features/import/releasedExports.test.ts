import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readPhotoJpeg } from '@/db/photos';

import { importText } from './files';
import { readExportedRecords } from '../../support/exportedRecords';
import { openTestDatabase } from '../../support/testDatabase';
import { extractZip } from '../../support/zipFiles';

// Version 1.1.0 wrote this export. It is never regenerated.
const archive = new Uint8Array(readFileSync(path.join(__dirname, '../../fixtures/export-v2.zip')));
const members = extractZip(archive);
const { entries, moodLogs, gratitudeNotes, tags } = JSON.parse(
  Buffer.from(members['maknun-journal.json']).toString(),
);

test('every record of a format 2 export is imported', async () => {
  const journal = await openTestDatabase();

  await importText(journal, archive);

  expect(await journal.read(readExportedRecords)).toMatchObject({
    entries,
    moodLogs,
    gratitudeNotes,
    tags,
  });
});

test('the photo of a format 2 export is imported byte for byte', async () => {
  const journal = await openTestDatabase();
  const [photoId] = entries.flatMap((entry) => entry.photoIds);

  await importText(journal, archive);

  const jpeg = await journal.read((sql) => readPhotoJpeg(sql, photoId));
  expect([...jpeg]).toEqual([...members[`photos/${photoId}.jpg`]]);
});
