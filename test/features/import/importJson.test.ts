import { getPremiumPurchase, savePurchase } from '@/db/purchases';
import { getSettings } from '@/db/settings';
import { PREMIUM_PRODUCT_ID } from '@/domain/purchase';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { readImportFile } from '@/features/import/readImportFile';

import { createFile, DAYLIO_HEADER, importText, readFixture, type TestDatabase } from './files';
import { buildMoodLog, readExportedRecords } from '../../support/exportedRecords';
import { openTestDatabase } from '../../support/testDatabase';
import { buildZip } from '../../support/zipFiles';

const fixtureText = readFixture('export-v1.json');
const fixture = JSON.parse(fixtureText);
let journal: TestDatabase;

beforeEach(async () => {
  journal = await openTestDatabase();
});

function editFixture(changes: object): string {
  return JSON.stringify({ ...fixture, ...changes });
}

function editRecord(collection: string, index: number, changes: object): string {
  const records = fixture[collection];
  return editFixture({ [collection]: records.with(index, { ...records[index], ...changes }) });
}

function readErrorDetails(content: string | Uint8Array) {
  return readImportFile(createFile(content), journal.services).catch((error) => error.details);
}

test('every record of the version 1 fixture is restored exactly', async () => {
  await importText(journal, fixtureText);

  const { tags, moodLogs, entries, gratitudeNotes } = await journal.read(readExportedRecords);
  moodLogs.sort((first, second) => first.id.localeCompare(second.id));
  expect({ ...fixture, tags, moodLogs, entries, gratitudeNotes }).toMatchObject(fixture);
});

test('a file with a BOM and CRLF is read', async () => {
  const summary = await importText(journal, `\ufeff${fixtureText.replaceAll('\n', '\r\n')}`);

  expect(summary.addedCounts).toEqual({ entries: 2, moodLogs: 1, gratitudeNotes: 1, tags: 2 });
});

test('Arabic text survives the chunk boundary of a large file', async () => {
  const body = 'ض🌙'.repeat(25_000);
  const entries = Array.from({ length: 9 }, (_, index) => ({
    ...fixture.entries[1],
    id: `entry-${index}`,
    body,
  }));

  await importText(journal, editFixture({ entries }));

  expect((await journal.read(readExportedRecords)).entries).toMatchObject(entries);
});

test('NUL is removed from text', async () => {
  await importText(journal, editRecord('entries', 0, { body: 'one\0two' }));

  expect((await journal.read(readExportedRecords)).entries[0]?.body).toBe('onetwo');
});

describe('settings', () => {
  test('a free user gets the preferences without the Premium theme and icon', async () => {
    await importText(journal, fixtureText);

    expect(await journal.read(getSettings)).toEqual({
      ...DEFAULT_SETTINGS,
      ...fixture.settings,
      themeId: 'oasis',
      iconId: 'default',
    });
  });

  test('a Premium user also gets the theme and icon', async () => {
    await journal.write((transaction) =>
      savePurchase(transaction, { productId: PREMIUM_PRODUCT_ID, state: 'owned', verifiedAt: 1 }),
    );

    await importText(journal, fixtureText);

    expect(await journal.read(getSettings)).toMatchObject({ themeId: 'night', iconId: 'disguise' });
  });

  test('lock settings in a file are ignored', async () => {
    const settings = { ...fixture.settings, biometricsOn: true, autoLockSeconds: 300 };

    await importText(journal, editFixture({ settings }));

    expect(await journal.read(getSettings)).toMatchObject({
      biometricsOn: false,
      autoLockSeconds: 0,
    });
  });

  test('an owned purchase in a file grants nothing', async () => {
    await importText(journal, fixtureText);

    expect((await journal.read(getPremiumPurchase)).state).toBe('none');
  });

  test('nothing is restored when the user declines', async () => {
    await importText(journal, fixtureText, { restoresPreferences: false });

    expect(await journal.read(getSettings)).toEqual(DEFAULT_SETTINGS);
  });
});

describe('an import error', () => {
  const fixtureBytes = new TextEncoder().encode(fixtureText);

  test.each([
    ['an empty file', ' \n', 'empty'],
    ['a Daylio header without rows', `${DAYLIO_HEADER}\n`, 'empty'],
    ['the JSON of another app', '{"entries":[]}', 'wrongFile'],
    ['a JSON array', '[1, 2]', 'wrongFile'],
    ['a cut between characters', fixtureText.slice(0, 900), 'truncated'],
    ['a cut inside a letter', fixtureBytes.slice(0, fixtureBytes.indexOf(0xd8) + 1), 'truncated'],
    [
      'Windows-1256 text',
      Buffer.from(`${DAYLIO_HEADER}\n\xe3\xd1\xcd\xc8\xc7\n`, 'latin1'),
      'notUtf8',
    ],
    ['a PDF', Buffer.from('%PDF-1.7\n%\xe2\xe3 /Title (activities)', 'latin1'), 'pdfFile'],
    ['a JPEG', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10), 'imageFile'],
    ['a PNG', Buffer.from('\x89PNG\r\n\x1a\n\0\0', 'latin1'), 'imageFile'],
    ['a HEIC photo', '\0\0\0\x18ftypheic', 'imageFile'],
    ['a zip', buildZip({ 'activities.csv': 'a' }), 'zipFile'],
    ['a database', 'SQLite format 3\0 activities', 'wrongFile'],
    ['UTF-16 text', Uint8Array.of(0xff, 0xfe, 0x7b, 0x00), 'notUtf8'],
    ['a newer version', '{"format":"maknun-journal","formatVersion":99}', 'newerVersion'],
  ])('names the cause for %s', async (_, content, cause) => {
    expect(await readErrorDetails(content)).toEqual({ cause });
  });

  test.each([
    ['JSON', fixtureText, 105],
    ['CSV', DAYLIO_HEADER, 25],
  ])('comes before decoding for %s over its size limit', async (_, text, maxMegabytes) => {
    const byteCount = maxMegabytes * 1_000_000 + 1;
    const file = { ...createFile(text), byteCount, readText: jest.fn() };

    await expect(readImportFile(file, journal.services)).rejects.toMatchObject({
      details: { cause: 'tooLarge', maxMegabytes },
    });
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('names a missing collection', async () => {
    expect(await readErrorDetails(editFixture({ entries: undefined }))).toEqual({
      cause: 'invalidField',
      field: 'entries',
    });
  });

  test.each([
    ['moodLogs', 'score', 6, 'invalidValue'],
    ['moodLogs', 'note', 'a'.repeat(281), 'invalidValue'],
    ['entries', 'body', ' ', 'invalidValue'],
    ['tags', 'name', '', 'invalidValue'],
    ['moodLogs', 'day', '2027-02-30', 'invalidRecordDate'],
    ['entries', 'writtenAt', '2027-02-09T12:00:00', 'invalidRecordDate'],
    ['entries', 'entryDate', '2027-02-08', 'invalidRecordDate'],
    ['entries', 'id', fixture.entries[0].id, 'duplicateValue'],
    ['entries', 'moodLogId', fixture.entries[0].moodLogId, 'duplicateValue'],
    ['entries', 'moodLogId', 'absent', 'missingRecord'],
    ['moodLogs', 'tagIds', ['absent'], 'missingRecord'],
  ])('names the record for bad %s.%s (case %#)', async (collection, field, value, cause) => {
    const text = editRecord(collection, 1, { [field]: value });

    expect(await readErrorDetails(text)).toEqual({ cause, collection, recordNumber: 2, field });
  });

  test('names a gratitude note with three blank items', async () => {
    const text = editRecord('gratitudeNotes', 0, { items: ['', ' ', ''] });

    expect(await readErrorDetails(text)).toMatchObject({ cause: 'invalidValue', field: 'items' });
  });

  test('numbers a record from the start of its collection, in any batch', async () => {
    const validLogs = Array.from({ length: 2_500 }, () => buildMoodLog());

    const details = await readErrorDetails(editFixture({ moodLogs: [...validLogs, null] }));

    expect(details).toMatchObject({ collection: 'moodLogs', recordNumber: 2_501 });
  });
});
