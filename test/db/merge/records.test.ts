import { mergeRecords } from '@/db/merge';

import { openMergeDatabase } from './openMergeDatabase';
import { searchJournal } from '../../../bench/search';
import {
  buildEntry,
  buildMoodLog,
  buildRecords,
  buildTag,
  LATER,
  RECENT,
} from '../../support/exportedRecords';

const OPTIONS = { conflictRule: 'newerWins' } as const;

const entryWithMood = {
  entries: [buildEntry({ moodLogId: 'log' })],
  moodLogs: [buildMoodLog()],
};

function buildMoodLogs(count: number) {
  return Array.from({ length: count }, (_, index) => buildMoodLog({ id: `log-${index}` }));
}

describe('a record that is in both the file and the journal', () => {
  test('is replaced by a newer edit, tags included', async () => {
    const tags = [buildTag(), buildTag({ id: 'other', name: 'Family' })];
    const journal = await openMergeDatabase({ tags, entries: [buildEntry({ tagIds: ['tag'] })] });
    const newerEntry = buildEntry({
      body: 'Entry body, edited',
      tagIds: ['other'],
      updatedAt: LATER,
    });

    await journal.merge({ tags, entries: [newerEntry] });

    expect((await journal.readRecords()).entries).toEqual([newerEntry]);
  });

  test('is kept when the file has an older edit', async () => {
    const storedLog = buildMoodLog({ score: 5, updatedAt: LATER });
    const journal = await openMergeDatabase({ moodLogs: [storedLog] });

    await journal.merge({ moodLogs: [buildMoodLog()] });

    expect((await journal.readRecords()).moodLogs).toEqual([storedLog]);
  });

  test('is kept under keepStored, even when the file is newer', async () => {
    const journal = await openMergeDatabase({ moodLogs: [buildMoodLog()] });

    await journal.merge(
      { moodLogs: [buildMoodLog({ note: 'Other', updatedAt: LATER })] },
      { conflictRule: 'keepStored' },
    );

    expect((await journal.readRecords()).moodLogs).toEqual([buildMoodLog()]);
  });

  test('stays deleted when the file is from before the deletion', async () => {
    const deletedEntry = buildEntry({ updatedAt: RECENT, deletedAt: RECENT });
    const journal = await openMergeDatabase({ entries: [deletedEntry] });

    await journal.merge({ entries: [buildEntry()] });

    expect((await journal.readRecords()).entries).toEqual([deletedEntry]);
  });

  test('starts its time in Recently deleted now, when the file deleted it months ago', async () => {
    const journal = await openMergeDatabase(entryWithMood);
    const deletedEntry = buildEntry({ moodLogId: 'log', updatedAt: LATER, deletedAt: LATER });

    await journal.merge({ ...entryWithMood, entries: [deletedEntry] });

    const { entries, moodLogs } = await journal.readRecords();
    expect(entries[0]?.deletedAt).toMatch(journal.today);
    expect(moodLogs[0]?.deletedAt).toBe(entries[0]?.deletedAt);
  });
});

describe('the mood log that an entry owns', () => {
  test('is removed when the newer edit of the entry has no mood', async () => {
    const journal = await openMergeDatabase(entryWithMood);

    await journal.merge({ entries: [buildEntry({ updatedAt: LATER })] });

    expect((await journal.readRecords()).moodLogs).toEqual([]);
  });

  test('is replaced when the newer edit of the entry owns another log', async () => {
    const journal = await openMergeDatabase(entryWithMood);
    const moodLogs = [buildMoodLog({ id: 'second', score: 5 })];

    await journal.merge({
      entries: [buildEntry({ moodLogId: 'second', updatedAt: LATER })],
      moodLogs,
    });

    expect((await journal.readRecords()).moodLogs).toEqual(moodLogs);
  });

  test('is not added when its entry loses to the stored edit', async () => {
    const journal = await openMergeDatabase({ entries: [buildEntry({ updatedAt: LATER })] });

    await journal.merge(entryWithMood);

    expect((await journal.readRecords()).moodLogs).toEqual([]);
  });

  test('expires with its entry when the file adds the mood and deletes the entry', async () => {
    const journal = await openMergeDatabase({ entries: [buildEntry()] });
    const deletedEntry = buildEntry({ moodLogId: 'log', updatedAt: LATER, deletedAt: LATER });

    await journal.merge({ ...entryWithMood, entries: [deletedEntry] });

    const { entries, moodLogs } = await journal.readRecords();
    expect(moodLogs).toMatchObject([{ deletedAt: entries[0]?.deletedAt }]);
  });

  test('gets a new id when another stored entry owns a log with its id', async () => {
    const journal = await openMergeDatabase(entryWithMood);

    await journal.merge({
      ...entryWithMood,
      entries: [buildEntry({ id: 'other', moodLogId: 'log' })],
    });

    expect((await journal.readRecords()).entries).toMatchObject([
      { id: 'entry', moodLogId: 'log' },
      { id: 'other', moodLogId: expect.stringMatching(/-/) },
    ]);
  });

  test('is the stored standalone log whose note the entry continues', async () => {
    const journal = await openMergeDatabase({ moodLogs: [buildMoodLog({ note: 'Entry' })] });

    await journal.merge(entryWithMood);

    expect(await journal.readRecords()).toMatchObject(entryWithMood);
  });

  test('is not replaced by a standalone log with its id', async () => {
    const journal = await openMergeDatabase(entryWithMood);

    await journal.merge({ moodLogs: [buildMoodLog({ updatedAt: RECENT, deletedAt: RECENT })] });

    expect(await journal.readRecords()).toMatchObject(entryWithMood);
  });

  test('takes the date and tags of its entry', async () => {
    const journal = await openMergeDatabase({
      tags: [buildTag()],
      entries: [buildEntry({ moodLogId: 'log', tagIds: ['tag'] })],
      moodLogs: [buildMoodLog({ loggedAt: LATER, day: '2026-06-01' })],
    });

    expect((await journal.readRecords()).moodLogs).toEqual([buildMoodLog({ tagIds: ['tag'] })]);
  });
});

test('a replaced entry is found by its new words only', async () => {
  const journal = await openMergeDatabase({ entries: [buildEntry()] });

  await journal.merge({ entries: [buildEntry({ title: 'Eid', body: 'أَحْمَد', updatedAt: LATER })] });

  expect(await searchJournal(journal, 'eid احمد')).toEqual([buildEntry().id]);
  expect(await searchJournal(journal, buildEntry().body)).toEqual([]);
});

test('a blank mood note is stored as no note', async () => {
  const journal = await openMergeDatabase({ moodLogs: [buildMoodLog({ note: ' ' })] });

  expect((await journal.readRecords()).moodLogs[0]?.note).toBeNull();
});

test('the summary counts each record once, and an owned log with its entry', async () => {
  const journal = await openMergeDatabase({ moodLogs: buildMoodLogs(2) });
  const records = buildRecords({
    entries: [buildEntry({ moodLogId: 'log' }), buildEntry({ id: 'deleted', deletedAt: RECENT })],
    moodLogs: [
      buildMoodLog(),
      buildMoodLog({ id: 'log-0' }),
      buildMoodLog({ id: 'log-1', updatedAt: LATER }),
      buildMoodLog({ id: 'new' }),
    ],
  });

  const summary = await journal.preview(records);

  expect(summary).toEqual({
    addedCounts: { entries: 1, moodLogs: 1, gratitudeNotes: 0, tags: 0 },
    addedPhotoCount: 0,
    unreadablePhotoCount: 0,
    updatedCount: 1,
    deletedCount: 1,
    keptVersionCount: 0,
    differingCount: 0,
    unchangedCount: 1,
    hasChanges: true,
  });
});

test('a new record whose time in Recently deleted has ended is neither counted nor stored', async () => {
  const journal = await openMergeDatabase();

  const summary = await journal.merge({ entries: [buildEntry({ deletedAt: LATER })] });

  expect(summary).toMatchObject({ deletedCount: 0, hasChanges: false });
  expect((await journal.readRecords()).entries).toEqual([]);
});

describe('a merge of 5,000 mood logs', () => {
  const records = buildRecords({ moodLogs: buildMoodLogs(5_000) });

  test('reports progress after each page', async () => {
    const journal = await openMergeDatabase();
    const onProgress = jest.fn();

    await journal.write((transaction) => mergeRecords(transaction, records, OPTIONS, onProgress));

    expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
  });

  test('runs fewer than 20 statements', async () => {
    const journal = await openMergeDatabase();

    const statementCount = await journal.write(async (transaction) => {
      const query = jest.spyOn(transaction, 'query');
      await mergeRecords(transaction, records, OPTIONS);
      return query.mock.calls.length;
    });

    expect(statementCount).toBeLessThan(20);
  });

  test('stores nothing when the progress listener rejects after a page', async () => {
    const journal = await openMergeDatabase();
    const onProgress = () => Promise.reject(new Error('Cancelled.'));

    await expect(
      journal.write((transaction) => mergeRecords(transaction, records, OPTIONS, onProgress)),
    ).rejects.toThrow('Cancelled.');

    expect((await journal.readRecords()).moodLogs).toEqual([]);
  });
});
