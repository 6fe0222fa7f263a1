import fc from 'fast-check';

import { DEFAULT_MERGE_CHOICES, mergeBackup } from '@/db/backup';
import { saveEntry } from '@/db/entries';
import { mergeRecords } from '@/db/merge';
import { deferIndexing } from '@/db/search';

import { createBackupFile, openJournal } from './openJournal';
import { searchJournal } from '../../../bench/search';
import { buildEntry, buildRecords } from '../../support/exportedRecords';
import { reduceKeyDerivationCost } from '../../support/keyDerivation';
import { addJournalContent, journalArbitrary } from '../../support/randomJournals';
import { addEntry } from '../../support/records';

reduceKeyDerivationCost();

const SELECT_INDEX = `
  SELECT DISTINCT word, record_type, block, value FROM search_words, json_each('[' || record_numbers || ']')
  ORDER BY word, record_type, block, value`;

const QUEUE_EVERY_RECORD = `
  DELETE FROM search_words;
  INSERT INTO search_changes SELECT 'entry', row_id, NULL FROM entries
  UNION ALL SELECT 'moodLog', row_id, NULL FROM mood_logs
  UNION ALL SELECT 'gratitudeNote', CAST(julianday(day) + 0.5 AS INTEGER), NULL FROM gratitude_notes`;

async function mergeJournal(source, target) {
  const backup = await target.openBackup(await createBackupFile(source));
  await mergeBackup(target, target.services.backupFiles, backup, DEFAULT_MERGE_CHOICES);
}

async function expectIndexOfStoredText({ database, write }) {
  const mergedIndex = await database.read((sql) => sql.query(SELECT_INDEX));
  await write((transaction) => transaction.execute(QUEUE_EVERY_RECORD));
  expect(mergedIndex).toEqual(await database.read((sql) => sql.query(SELECT_INDEX)));
}

function addNumberedEntries(journal, idPrefix, entryCount) {
  const entries = Array.from({ length: entryCount }, (_, index) =>
    buildEntry({ id: `${idPrefix}${index}`, body: `shared ${idPrefix}${index}` }),
  );
  return journal.write((transaction) =>
    mergeRecords(transaction, buildRecords({ entries }), { conflictRule: 'newerWins' }),
  );
}

test('a merge of random journals gives the index of their text', async () => {
  const property = fc.asyncProperty(journalArbitrary, journalArbitrary, async (first, second) => {
    const [source, target] = [await openJournal(), await openJournal()];
    await source.write((transaction) => addJournalContent(transaction, first));
    await target.write((transaction) => addJournalContent(transaction, second));

    await mergeJournal(source, target);

    await expectIndexOfStoredText(target);
  });
  await fc.assert(property, { seed: 1448, numRuns: 3 });
});

test('a merge renumbers records across the blocks and pages of the index', async () => {
  const [source, target] = [await openJournal(), await openJournal()];
  await addNumberedEntries(source, 'source', 2_500);
  await addNumberedEntries(target, 'target', 100);

  await mergeJournal(source, target);

  await expectIndexOfStoredText(target);
});

test('an entry that a merge replaces is found by its new words only', async () => {
  const [source, target] = [await openJournal(), await openJournal()];
  const entry = await target.write((transaction) => addEntry(transaction, { body: 'earlier' }));
  for (const body of ['earlier', 'later']) {
    await source.write((transaction) => saveEntry(transaction, { ...entry, body }));
  }

  await mergeJournal(source, target);

  expect([await searchJournal(target, 'later'), await searchJournal(target, 'earlier')]).toEqual([
    [entry.id],
    [],
  ]);
});

describe('a backup that was made before an import was indexed', () => {
  async function openUnindexedJournal() {
    const journal = await openJournal();
    const entry = await journal.write(async (transaction) => {
      const addedEntry = await addEntry(transaction, { body: 'saffron' });
      await deferIndexing(transaction);
      return addedEntry;
    });
    return { journal, entry };
  }

  test('is searched whole after a merge', async () => {
    const [{ journal, entry }, target] = [await openUnindexedJournal(), await openJournal()];

    await mergeJournal(journal, target);

    expect(await searchJournal(target, 'saffron')).toEqual([entry.id]);
  });

  test('is searched whole after a restore to a new phone', async () => {
    const [{ journal, entry }, target] = [await openUnindexedJournal(), await openJournal()];

    await target.restore(await createBackupFile(journal));

    expect(await searchJournal(target, 'saffron')).toEqual([entry.id]);
  });
});
