import { openMergeDatabase } from './openMergeDatabase';
import { buildNote, LATER } from '../../support/exportedRecords';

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

  expect((await journal.readRecords()).gratitudeNotes).toEqual([
    { ...newerNote, items: ['Rain', 'Tea', ''] },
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
