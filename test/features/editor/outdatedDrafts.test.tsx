import { screen } from '@testing-library/react-native';

import { mergeRecords } from '@/db/merge';

import { advanceTime, openApp, openTab, press, typeText } from '../../support/app';
import { readDatabase } from '../../support/device';
import { restartAndUnlock, storeRawDraft } from '../../support/drafts';
import {
  buildEntry,
  buildMoodLog,
  buildNote,
  buildRecords,
  readExportedRecords,
} from '../../support/exportedRecords';
import { readFixture } from '../import/files';

const TODAY = '2027-02-12';
const MORNING = '2027-02-12T06:00:00.000Z';
const NOON = '2027-02-12T09:00:00.000Z';
const KEPT_MESSAGE = 'Saved. The text it replaced is in Recently deleted.';
const FIRST_FIELD = 'First good thing';

const ENTRY = buildEntry({ body: 'Original', writtenAt: MORNING, entryDate: TODAY });
const IMPORTED_ENTRY = { ...ENTRY, body: 'Original, and imported', updatedAt: NOON };

// The decrypted drafts of version 1.1.1, by key. They are never regenerated.
const RELEASED_DRAFTS = JSON.parse(readFixture('drafts-v1.1.1.json'));

function openAppWith(records) {
  return openApp({
    seed: (transaction) =>
      mergeRecords(transaction, buildRecords(records), { conflictRule: 'newerWins' }),
  });
}

async function importRecords(device, records) {
  const header = JSON.parse(readFixture('export-v1.json'));
  const settings = { ...header.settings, language: 'en' };
  const file = { ...header, settings, ...buildRecords(records) };
  device.importFiles.setNextFile('export.json', JSON.stringify(file));
  await openTab('Settings');
  await press('Import');
  await press('Choose a file');
  await press('Import');
  await press('Back');
  await openTab('Today');
}

async function leaveDraft(device, label, text) {
  await typeText(label, text);
  await advanceTime(5_000);
  await restartAndUnlock(device);
}

async function listDeletedBodies(device) {
  const { entries } = await readDatabase(device, readExportedRecords);
  return entries.filter(({ deletedAt }) => deletedAt !== null).map(({ body }) => body);
}

describe('the draft of a saved entry', () => {
  let device;

  beforeEach(async () => {
    device = await openAppWith({ entries: [ENTRY] });
    await press(/Original/);
    await press('Edit');
    await leaveDraft(device, 'Entry text', 'Rewritten');
  });

  async function saveDraft() {
    await press(/Continue your draft/);
    await press('Save');
  }

  test('keeps no copy of the text that it was written over', async () => {
    await saveDraft();

    expect(await listDeletedBodies(device)).toEqual([]);
  });

  test('moves the text of a later import to Recently deleted', async () => {
    await importRecords(device, { entries: [IMPORTED_ENTRY] });

    await saveDraft();

    expect(await listDeletedBodies(device)).toEqual([IMPORTED_ENTRY.body]);
    expect(screen.getByText('Rewritten')).toBeVisible();
  });

  test('says where the text of a later import is kept', async () => {
    await importRecords(device, { entries: [IMPORTED_ENTRY] });

    await saveDraft();

    expect(screen.getByText(KEPT_MESSAGE)).toBeOnTheScreen();
  });

  test('keeps the imported text after more edits and another kill', async () => {
    await importRecords(device, { entries: [IMPORTED_ENTRY] });
    await press(/Continue your draft/);
    await leaveDraft(device, 'Entry text', 'Rewritten twice');

    await saveDraft();

    expect(await listDeletedBodies(device)).toEqual([IMPORTED_ENTRY.body]);
  });

  test('keeps the text of an import that deleted the entry', async () => {
    await importRecords(device, { entries: [{ ...IMPORTED_ENTRY, deletedAt: NOON }] });

    await saveDraft();

    expect(await listDeletedBodies(device)).toEqual([IMPORTED_ENTRY.body]);
  });

  test('keeps the imported text when the editor deletes the entry', async () => {
    await importRecords(device, { entries: [IMPORTED_ENTRY] });
    await press(/Continue your draft/);

    await press('Delete entry');
    await press('Delete');

    expect((await listDeletedBodies(device)).sort()).toEqual([IMPORTED_ENTRY.body, 'Rewritten']);
  });

  test('from version 1.1.1, replaces the text that it started from without a copy', async () => {
    const key = `entry:${ENTRY.id}`;
    await storeRawDraft(device, key, JSON.stringify(RELEASED_DRAFTS[key]));

    await saveDraft();

    const { entries } = await readDatabase(device, readExportedRecords);
    expect(entries).toMatchObject([{ body: 'Rewritten' }]);
  });

  test('without baseChecksum, keeps whatever text it replaces', async () => {
    const moment = { timestamp: Date.parse(MORNING), utcOffsetMinutes: 180, day: TODAY };
    const draft = { id: ENTRY.id, moment, title: '', body: 'Rewritten', moodScore: null };
    await storeRawDraft(device, `entry:${ENTRY.id}`, JSON.stringify(draft));

    await saveDraft();

    expect(await listDeletedBodies(device)).toEqual(['Original']);
  });
});

describe('a gratitude draft', () => {
  const NOTE = buildNote({ day: TODAY, items: ['Tea', '', ''] });
  const IMPORTED_NOTE = { ...NOTE, items: ['Tea', 'Rain', 'Bread'], updatedAt: NOON };
  let device;

  beforeEach(async () => {
    device = await openAppWith({ gratitudeNotes: [NOTE] });
    await press(/Today’s gratitude/);
    await leaveDraft(device, FIRST_FIELD, 'Coffee');
  });

  async function saveDraft() {
    await press(/Today’s gratitude/);
    await press('Save');
  }

  test('keeps no copy of the items that it was written over', async () => {
    await saveDraft();

    expect(await listDeletedBodies(device)).toEqual([]);
  });

  test('moves the items of a later import to Recently deleted', async () => {
    await importRecords(device, { gratitudeNotes: [IMPORTED_NOTE] });

    await saveDraft();

    expect(await listDeletedBodies(device)).toEqual(['Tea\nRain\nBread']);
  });

  test('says where the items of a later import are kept', async () => {
    await importRecords(device, { gratitudeNotes: [IMPORTED_NOTE] });

    await saveDraft();

    expect(screen.getByText(KEPT_MESSAGE)).toBeOnTheScreen();
  });

  test('keeps the imported items after more edits and another kill', async () => {
    await importRecords(device, { gratitudeNotes: [IMPORTED_NOTE] });
    await press(/Today’s gratitude/);
    await leaveDraft(device, FIRST_FIELD, 'Tea and Bread');

    await saveDraft();

    expect(await listDeletedBodies(device)).toEqual(['Rain']);
  });

  test('from version 1.1.1, replaces the items that it started from without a copy', async () => {
    await storeRawDraft(device, 'gratitude', JSON.stringify(RELEASED_DRAFTS.gratitude));

    await saveDraft();

    expect(await readDatabase(device, readExportedRecords)).toMatchObject({
      entries: [],
      gratitudeNotes: [{ items: ['Coffee', '', ''] }],
    });
  });

  test('without baseChecksums, keeps whatever items it replaces', async () => {
    await storeRawDraft(device, 'gratitude', JSON.stringify({ [TODAY]: ['Coffee', '', ''] }));

    await saveDraft();

    expect(await listDeletedBodies(device)).toEqual(['Tea']);
  });
});

test('the mood sheet, which has no draft, keeps the imported note', async () => {
  const moodLog = buildMoodLog({ loggedAt: MORNING, day: TODAY, note: 'Original' });
  const device = await openAppWith({ moodLogs: [moodLog] });
  await press(/Original/);
  await press('Done');
  const note = 'Original, and imported';
  await importRecords(device, { moodLogs: [{ ...moodLog, note, updatedAt: NOON }] });

  await press(/Original/);
  await press('Great', 'radio');

  const { moodLogs } = await readDatabase(device, readExportedRecords);
  expect(moodLogs).toMatchObject([{ score: 5, note }]);
});
