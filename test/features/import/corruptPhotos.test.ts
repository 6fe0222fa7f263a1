import { DEFAULT_IMPORT_CHOICES, importContent } from '@/features/import/importContent';
import { readImportFile, skipCorruptPhotos } from '@/features/import/readImportFile';

import { createFile, importText, readContent, readFixture } from './files';
import { readExportedRecords } from '../../support/exportedRecords';
import {
  buildDayOneJson,
  buildDayOnePhotoFields,
  encodeDaylioBackup,
} from '../../support/foreignFiles';
import { nodeImages } from '../../support/nodeImages';
import { openTestDatabase } from '../../support/testDatabase';
import { createTestJpeg } from '../../support/testImages';
import { buildZip, corruptContent, setMemberField } from '../../support/zipFiles';

const DEFLATE_METHOD = 8;

const firstJpeg = createTestJpeg();
const lastJpeg = createTestJpeg({ shade: 200 });

const dayOneMembers = {
  'Journal.json': buildDayOneJson({ ...buildDayOnePhotoFields(['a', 'b']), text: 'Text' }),
  'photos/a.jpeg': firstJpeg,
  'photos/b.jpeg': lastJpeg,
};
const dayOneZip = buildZip(dayOneMembers, 0);

const daylioMembers = {
  'backup.daylio': encodeDaylioBackup([{ note: 'Text', assets: [1, 2] }]),
  'assets/photos/aaaa': firstJpeg,
  'assets/photos/bbbb': lastJpeg,
};

function buildMaknunJson(): string {
  const exported = JSON.parse(readFixture('export-v1.json'));
  const entry = { ...exported.entries[0], body: 'Text', photoIds: ['a', 'b'], moodLogId: null };
  return JSON.stringify({ ...exported, formatVersion: 2, entries: [entry] });
}

const maknunMembers = {
  'maknun-journal.json': buildMaknunJson(),
  'photos/a.jpg': firstJpeg,
  'photos/b.jpg': lastJpeg,
};

let journal;
beforeEach(async () => {
  journal = await openTestDatabase();
});

function importRest(content) {
  return journal.write((transaction) =>
    importContent(transaction, skipCorruptPhotos(content), DEFAULT_IMPORT_CHOICES),
  );
}

const readEntries = async () => (await journal.read(readExportedRecords)).entries;

describe.each([
  ['a Maknun zip', buildZip(maknunMembers, 0)],
  ['a Day One zip', dayOneZip],
  ['a Daylio backup', buildZip(daylioMembers, 0)],
])('%s with a corrupt photo', (_format, zip) => {
  const corruptZip = corruptContent(zip, firstJpeg);

  test('gives its text and its other photo', async () => {
    await importRest(await readContent(journal, corruptZip));

    expect(await readEntries()).toMatchObject([{ body: 'Text', photoIds: [expect.any(String)] }]);
  });

  test('gets that photo from an intact copy later', async () => {
    await importRest(await readContent(journal, corruptZip));

    await importText(journal, zip);

    expect(await readEntries()).toMatchObject([{ body: 'Text', photoIds: { length: 2 } }]);
  });
});

test.each([
  ['a wrong CRC-32', corruptContent(dayOneZip, lastJpeg)],
  ['an invalid deflate stream', setMemberField(dayOneZip, 'compressionMethod', DEFLATE_METHOD)],
  [
    'more bytes than it declares',
    setMemberField(buildZip(dayOneMembers), 'byteCount', lastJpeg.length - 1),
  ],
])('a photo with %s is counted as unreadable', async (_damage, zip) => {
  const summary = await importRest(await readContent(journal, zip));

  expect(summary.unreadablePhotoCount).toBe(1);
});

test('a photo with an unsupported compression method is not skipped', async () => {
  const content = await readContent(journal, setMemberField(dayOneZip, 'compressionMethod', 12));

  await expect(importRest(content)).rejects.toMatchObject({
    details: { cause: 'unsupportedArchive' },
  });
});

test('a failed read of the file is not skipped', async () => {
  const file = createFile(dayOneZip);
  const content = await readImportFile(file, { ...journal.services, images: nodeImages });
  file.readBytes = () => Promise.reject(new Error('EIO'));

  await expect(importRest(content)).rejects.toThrow('EIO');
});

test('a full disk while a photo is converted is not skipped', async () => {
  const images = { decodeImage: () => Promise.reject(new Error('ENOSPC')) };
  const content = await readImportFile(createFile(dayOneZip), { ...journal.services, images });

  await expect(importRest(content)).rejects.toThrow('ENOSPC');
});
