import { saveEntry } from '@/db/entries';
import { createMomentAt } from '@/domain/moment';

import { openMergeDatabase } from './openMergeDatabase';
import { buildEntry, buildMoodLog, LATER, RECENT } from '../../support/exportedRecords';

const ADD_TOO = { addsDifferingVersions: true };

describe('stored text that a newer edit lacks', () => {
  const extendedEntry = buildEntry({ body: 'Entry body\nA second paragraph' });

  test.each([
    ['changes the entry', { updatedAt: LATER }],
    ['deletes the entry', { updatedAt: LATER, deletedAt: LATER }],
  ])('is kept in Recently deleted when the file %s', async (_, changes) => {
    const journal = await openMergeDatabase({ entries: [extendedEntry] });

    const summary = await journal.merge({ entries: [buildEntry(changes)] });

    expect(summary.keptVersionCount).toBe(1);
    expect((await journal.readRecords()).entries).toMatchObject([
      { body: 'Entry body' },
      { body: extendedEntry.body, deletedAt: expect.stringContaining(journal.today) },
    ]);
  });

  test('is kept for a mood note', async () => {
    const journal = await openMergeDatabase({ moodLogs: [buildMoodLog({ note: 'Tired' })] });

    await journal.merge({ moodLogs: [buildMoodLog({ score: 5, updatedAt: LATER })] });

    expect((await journal.readRecords()).moodLogs).toMatchObject([
      { score: 5, note: null },
      { note: 'Tired', deletedAt: expect.stringContaining(journal.today) },
    ]);
  });
});

test('an edit after the clock is set back wins over an earlier export', async () => {
  const journal = await openMergeDatabase();
  const entry = { id: 'entry', moment: createMomentAt(journal.today, '08:00', 180), title: '' };
  const saveBody = (body: string) =>
    journal.write((transaction) =>
      saveEntry(transaction, { ...entry, body, moodScore: null, tagIds: [], photoIds: [] }),
    );
  journal.clock.setDateTime('2027-03-24T12:00:00Z');
  await saveBody('Old text');
  journal.clock.setDateTime('2027-02-12T12:00:00Z');
  const exportedRecords = await journal.readRecords();
  await saveBody('New text');

  await journal.merge(exportedRecords);

  expect((await journal.readRecords()).entries).toMatchObject([{ body: 'New text' }]);
});

describe.each([
  ['overwritten', buildEntry({ body: 'Overwritten', updatedAt: RECENT })],
  ['deleted', buildEntry({ updatedAt: RECENT, deletedAt: RECENT })],
])('an entry that was %s after the export', (_, storedEntry) => {
  const file = { entries: [buildEntry()] };

  test('is counted as differing', async () => {
    const journal = await openMergeDatabase({ entries: [storedEntry] });

    expect(await journal.preview(file)).toMatchObject({ differingCount: 1, unchangedCount: 0 });
  });

  test('stays, beside the version of the file when that is added too', async () => {
    const journal = await openMergeDatabase({ entries: [storedEntry] });

    await journal.merge(file, ADD_TOO);

    expect((await journal.readRecords()).entries).toEqual([
      storedEntry,
      buildEntry({ id: expect.any(String) }),
    ]);
  });

  test('no longer differs once the version of the file is added', async () => {
    const journal = await openMergeDatabase({ entries: [storedEntry] });

    await journal.merge(file, ADD_TOO);

    expect(await journal.preview(file)).toMatchObject({ differingCount: 0, unchangedCount: 1 });
  });
});

test('an entry that was only extended after the export does not differ', async () => {
  const journal = await openMergeDatabase({
    entries: [buildEntry({ body: 'Entry body, and more', updatedAt: LATER })],
  });

  expect((await journal.preview({ entries: [buildEntry()] })).differingCount).toBe(0);
});
