import { DEFAULT_IMPORT_CHOICES, importContent } from '@/features/import/importContent';
import { CancelledError } from '@/lib/cancellableProgress';

import { importText, readContent } from './files';
import { buildRecords, readExportedRecords } from '../../support/exportedRecords';
import {
  buildDayOneJson,
  buildDayOnePhotoFields,
  encodeDaylioBackup,
} from '../../support/foreignFiles';
import { openTestDatabase } from '../../support/testDatabase';
import { createTestJpeg } from '../../support/testImages';
import { buildZip, corruptContent, setMemberField } from '../../support/zipFiles';

const json = buildDayOneJson({ text: 'Text' }, buildDayOnePhotoFields(['a', 'b']));
const lastJpeg = createTestJpeg({ shade: 200 });
const zip = buildZip(
  { 'Journal.json': json, 'photos/a.jpeg': createTestJpeg(), 'photos/b.jpeg': lastJpeg },
  0,
);

let journal;
beforeEach(async () => {
  journal = await openTestDatabase();
});

async function expectEmptyJournal() {
  expect(await journal.read(readExportedRecords)).toEqual(buildRecords());
  expect(await journal.read(({ query }) => query('SELECT id FROM photos'))).toEqual([]);
}

test.each([
  ['corruptArchive', 'a truncated zip', zip.subarray(0, zip.length - 30)],
  ['corruptArchive', 'a changed byte in the JSON', corruptContent(zip, 'Text')],
  [
    'corruptArchive',
    'JSON that inflates past its declared size',
    setMemberField(buildZip({ 'a.json': ' '.repeat(1e6) }), 'byteCount', 10),
  ],
  ['encryptedArchive', 'a zip with a password', setMemberField(zip, 'flags', 1)],
  [
    'unsupportedArchive',
    'JSON in bzip2',
    setMemberField(buildZip({ 'a.json': json }), 'compressionMethod', 12),
  ],
  ['inflatesTooLarge', 'a photo that declares 2 GB', setMemberField(zip, 'byteCount', 2e9)],
  [
    'inflatesTooLarge',
    'JSON over the limit',
    setMemberField(buildZip({ 'a.json': json }), 'byteCount', 105_000_001),
  ],
  ['zipFile', 'a zip of other files', buildZip({ 'notes.txt': 'Text' })],
  ['zipFile', 'a zip of other JSON', buildZip({ 'package.json': '{"name":"a"}' })],
  ['zipFile', 'an empty zip', buildZip({})],
  ['truncated', 'truncated Day One JSON', json.slice(0, -20)],
  [
    'truncated',
    'truncated base64',
    buildZip({ 'backup.daylio': encodeDaylioBackup([{}]).slice(0, 301) }),
  ],
  ['wrongFile', "another app's entries", '{"entries":[{"date":"2024-01-01"}]}'],
  [
    'backupFile',
    'ciphertext that starts like JSON',
    Uint8Array.from({ length: 4_096 }, (_, index) => 0x7b + index * 37),
  ],
  ['empty', 'a journal without entries', buildDayOneJson()],
  [
    'tooManyEntries',
    '100,001 entries',
    JSON.stringify({ entries: Array(100_001).fill({ creationDate: '' }) }),
  ],
])('%s is the cause for %s', async (cause, _description, file) => {
  await expect(readContent(journal, file)).rejects.toMatchObject({ details: { cause } });
});

test('a corrupt photo rolls the merge back', async () => {
  const result = importText(journal, corruptContent(zip, lastJpeg));

  await expect(result).rejects.toMatchObject({ details: { cause: 'corruptPhoto' } });
  await expectEmptyJournal();
});

test('a cancellation after the first photo stores nothing', async () => {
  const content = await readContent(journal, zip);
  const readPhoto = jest.fn(content.readPhoto);

  const result = journal.write((transaction) =>
    importContent(transaction, { ...content, readPhoto }, DEFAULT_IMPORT_CHOICES, () =>
      Promise.reject(new CancelledError()),
    ),
  );

  await expect(result).rejects.toBeInstanceOf(CancelledError);
  expect(readPhoto).toHaveBeenCalledTimes(1);
  await expectEmptyJournal();
});

test('a photo over the size limit is counted and not inflated', async () => {
  const content = await readContent(journal, setMemberField(zip, 'byteCount', 50_000_001));

  expect(content.omissionCounts).toEqual({ missingPhotos: 1 });
});
