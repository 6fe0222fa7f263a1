import fc from 'fast-check';

import { restoreRecord, softDeleteRecord } from '@/db/deletion';
import { findEntry, saveEntry, setEntryFavorite } from '@/db/entries';
import { getGratitudeItems, saveGratitudeNote } from '@/db/gratitude';
import { saveMoodLog } from '@/db/moodLogs';
import { createTag, listTags } from '@/db/tags';
import type { Transaction } from '@/db/write';
import type { ExportedRecords } from '@/domain/exportFormat';
import { createMomentAt } from '@/domain/moment';
import { MOOD_SCORES } from '@/domain/records';
import { findTagByName } from '@/domain/tags';

import { openMergeDatabase } from '../db/merge/openMergeDatabase';

const PARAMETERS = { seed: 1448, numRuns: 100 };
const EXCHANGE_COUNT = 2;
/** Edits share these times, so that edit times tie and the clock goes back. */
const CLOCK_TIMES = ['2027-02-11T09:00Z', '2027-02-12T09:00Z', '2027-02-13T09:00Z'];

type Journal = Awaited<ReturnType<typeof openMergeDatabase>>;

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...(['rewrite', 'extend', 'rescore', 'favorite', 'delete', 'restore'] as const),
    ...(['writeNote', 'writeItem', 'import', 'importAndAddDiffering', 'swapFiles'] as const),
  ),
  isSecondJournal: fc.boolean(),
  recordIndex: fc.nat(1),
  itemIndex: fc.nat(2),
  score: fc.option(fc.constantFrom(...MOOD_SCORES)),
  tagName: fc.constantFrom('Work', 'Sleep'),
  clockTime: fc.constantFrom(...CLOCK_TIMES),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 25, size: 'max' });

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyEdit(transaction: Transaction, step: Step, word: string) {
  const moment = createMomentAt(`2027-02-0${step.recordIndex + 1}`, '09:00', 180);
  const id = `entry-${step.recordIndex}`;
  const tagId =
    findTagByName(await listTags(transaction), step.tagName)?.id ??
    (await createTag(transaction, { name: step.tagName, emoji: null }));
  const storedEntry = await findEntry(transaction, id);
  const entry = storedEntry ?? {
    id,
    moment,
    title: '',
    body: word,
    moodScore: null,
    tagIds: [],
    photoIds: [],
  };

  switch (step.action) {
    case 'rewrite':
      return saveEntry(transaction, { ...entry, body: word });
    case 'extend':
      return saveEntry(transaction, { ...entry, body: `${entry.body} ${word}` });
    case 'rescore':
      return saveEntry(transaction, { ...entry, moodScore: step.score, tagIds: [tagId] });
    case 'favorite':
      return storedEntry && setEntryFavorite(transaction, { id, isFavorite: true });
    case 'delete':
      return softDeleteRecord(transaction, { type: 'entry', id });
    case 'restore':
      return restoreRecord(transaction, { type: 'entry', id });
    case 'writeNote':
      return saveMoodLog(transaction, {
        id: `log-${step.recordIndex}`,
        moment,
        score: step.score ?? 3,
        tagIds: [tagId],
        note: word,
      });
    default: {
      const items = await getGratitudeItems(transaction, moment.day);
      items[step.itemIndex] = word;
      return saveGratitudeNote(transaction, { day: moment.day, items });
    }
  }
}

type ImportFile = (journal: Journal, file: ExportedRecords, options: object) => Promise<unknown>;

/** Edits two journals, and calls `importFile` whenever one of them takes the other's export. */
async function runSteps(steps: Step[], importFile: ImportFile) {
  const journals = [await openMergeDatabase(), await openMergeDatabase()] as const;
  for (const [index, step] of steps.entries()) {
    const [journal, other] = step.isSecondJournal ? [journals[1], journals[0]] : journals;
    journal.clock.setDateTime(step.clockTime);
    if (step.action === 'swapFiles') {
      const ownFile = await journal.readRecords();
      await importFile(journal, await other.readRecords(), {});
      await importFile(other, ownFile, {});
    } else if (step.action.startsWith('import')) {
      const addsDifferingVersions = step.action === 'importAndAddDiffering';
      await importFile(journal, await other.readRecords(), { addsDifferingVersions });
    } else {
      await journal.write((transaction) => applyEdit(transaction, step, `word${index}.`));
    }
  }
  return journals;
}

async function listWords(journal: Journal): Promise<string[]> {
  return JSON.stringify(await journal.readRecords()).match(/word\d+\./g) ?? [];
}

/** Leaves out what two journals need not share: tag ids, and the start of the retention period. */
async function describeContent(journal: Journal): Promise<string[]> {
  const { tags, entries, moodLogs, gratitudeNotes } = await journal.readRecords();
  const describeRecord = (record: (typeof entries | typeof moodLogs)[number]) => ({
    ...record,
    tagIds: record.tagIds.map((id) => tags.find((tag) => tag.id === id)?.name).sort(),
    deletedAt: record.deletedAt !== null,
  });
  const ownedLogIds = new Set(entries.map((entry) => entry.moodLogId));
  const records = [
    ...tags.map((tag) => tag.name),
    ...gratitudeNotes,
    ...moodLogs.filter(({ id }) => !ownedLogIds.has(id)).map(describeRecord),
    ...entries.map((entry) => ({
      ...describeRecord(entry),
      // Both journals create an entry of the same id only in this test.
      createdAt: null,
      moodLogId: moodLogs.find(({ id }) => id === entry.moodLogId)?.score,
    })),
  ];
  return records.map((record) => JSON.stringify(record)).sort();
}

function checkProperty(check: (steps: Step[]) => Promise<unknown>) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => void (await check(steps))),
    PARAMETERS,
  );
}

test('no import loses a stored word', () =>
  checkProperty((steps) =>
    runSteps(steps, async (journal, file, options) => {
      const expectedWords = await listWords(journal);

      await journal.merge(file, options);

      expect(await listWords(journal)).toEqual(expect.arrayContaining(expectedWords));
    }),
  ));

test('a second import of a file changes nothing', () =>
  checkProperty((steps) =>
    runSteps(steps, async (journal, file, options) => {
      await journal.merge(file, options);
      const expectedRecords = await journal.readRecords();

      const summary = await journal.merge(file, options);

      expect(summary.hasChanges).toBe(false);
      expect(await journal.readRecords()).toEqual(expectedRecords);
    }),
  ));

test('two journals that import each other converge', () =>
  checkProperty(async (steps) => {
    const [first, second] = await runSteps(steps, (journal, file, options) =>
      journal.merge(file, options),
    );

    for (let exchangeCount = 0; exchangeCount < EXCHANGE_COUNT; exchangeCount += 1) {
      await first.merge(await second.readRecords());
      await second.merge(await first.readRecords());
    }

    expect(await describeContent(first)).toEqual(await describeContent(second));
  }));
