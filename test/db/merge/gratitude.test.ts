import { openMergeDatabase } from './openMergeDatabase';
import { buildNote, LATER, RECENT } from '../../support/exportedRecords';

const fullNote = buildNote({ id: 'other', items: ['Rain', 'Home', 'Sleep'], updatedAt: LATER });

test('a newer edit of the same note replaces it', async () => {
  const journal = await openMergeDatabase({ gratitudeNotes: [buildNote()] });
  const gratitudeNotes = [buildNote({ items: ['', 'Rain', ''], updatedAt: LATER })];

  await journal.merge({ gratitudeNotes });

  expect((await journal.readRecords()).gratitudeNotes).toEqual(gratitudeNotes);
});

test('an older edit of the same note changes nothing', async () => {
  const gratitudeNotes = [buildNote({ items: ['', 'Rain', ''], updatedAt: LATER })];
  const journal = await openMergeDatabase({ gratitudeNotes });

  await journal.merge({ gratitudeNotes: [buildNote()] });

  expect((await journal.readRecords()).gratitudeNotes).toEqual(gratitudeNotes);
});

test('a separate note of the same day fills the blanks of the newer one', async () => {
  const newerNote = buildNote({ id: 'other', items: ['Rain', '', ''], updatedAt: LATER });
  const journal = await openMergeDatabase({ gratitudeNotes: [newerNote] });

  await journal.merge({ gratitudeNotes: [buildNote({ items: ['Rain', '', 'Tea'] })] });

  expect((await journal.readRecords()).gratitudeNotes).toMatchObject([
    { items: ['Rain', 'Tea', ''] },
  ]);
});

test('items that do not fit the newer note become an entry of that day', async () => {
  const olderNote = buildNote({ items: ['Tea', 'Home', 'Bread'] });
  const journal = await openMergeDatabase({ gratitudeNotes: [olderNote] });

  await journal.merge({ gratitudeNotes: [fullNote] });

  expect(await journal.readRecords()).toMatchObject({
    gratitudeNotes: [fullNote],
    entries: [{ entryDate: olderNote.day, body: 'Tea\nBread' }],
  });
});

test('a second merge adds no second overflow entry', async () => {
  const journal = await openMergeDatabase({ gratitudeNotes: [fullNote] });
  await journal.merge({ gratitudeNotes: [buildNote()] });

  const summary = await journal.merge({ gratitudeNotes: [buildNote()] });

  expect(summary.hasChanges).toBe(false);
});

test('an overflow entry has the local time at which its note was written', async () => {
  const journal = await openMergeDatabase({ gratitudeNotes: [fullNote] });

  await journal.merge({ gratitudeNotes: [buildNote({ updatedAt: '2026-05-01T18:30:00.000Z' })] });

  expect((await journal.readRecords()).entries).toMatchObject([
    { writtenAt: '2026-05-01T18:30:00.000Z', utcOffsetMinutes: 180 },
  ]);
});

test('an item that a newer edit replaces is kept in Recently deleted', async () => {
  const journal = await openMergeDatabase({ gratitudeNotes: [buildNote()] });

  await journal.merge({
    gratitudeNotes: [buildNote({ items: ['Rain', '', ''], updatedAt: LATER })],
  });

  expect((await journal.readRecords()).entries).toMatchObject([
    { body: 'Tea', deletedAt: expect.stringContaining(journal.today) },
  ]);
});

test('a combined note keeps its items when the other journal adds one to its own note', async () => {
  const otherNote = buildNote({ id: 'other', items: ['Rain', '', ''], updatedAt: LATER });
  const journal = await openMergeDatabase({ gratitudeNotes: [buildNote()] });
  await journal.merge({ gratitudeNotes: [otherNote] });

  await journal.merge({
    gratitudeNotes: [{ ...otherNote, items: ['Rain', 'Home', ''], updatedAt: RECENT }],
  });

  expect((await journal.readRecords()).gratitudeNotes).toMatchObject([
    { items: ['Rain', 'Home', 'Tea'] },
  ]);
});

test('the overwritten item of an older edit can be added too', async () => {
  const storedNote = buildNote({ items: ['Rain', '', ''], updatedAt: LATER });
  const journal = await openMergeDatabase({ gratitudeNotes: [storedNote] });

  await journal.merge({ gratitudeNotes: [buildNote()] }, { addsDifferingVersions: true });

  expect((await journal.readRecords()).gratitudeNotes).toMatchObject([
    { items: ['Rain', 'Tea', ''] },
  ]);
});

test('a note whose id is stored on another day is added once', async () => {
  const journal = await openMergeDatabase({ gratitudeNotes: [buildNote()] });
  const gratitudeNotes = [buildNote({ day: '2026-05-02' })];
  await journal.merge({ gratitudeNotes });

  const summary = await journal.merge({ gratitudeNotes });

  expect((await journal.readRecords()).gratitudeNotes).toHaveLength(2);
  expect(summary.hasChanges).toBe(false);
});
