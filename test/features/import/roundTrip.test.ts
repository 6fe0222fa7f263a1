import fc from 'fast-check';

import { softDeleteRecord } from '@/db/deletion';
import { saveEntry } from '@/db/entries';
import { saveGratitudeNote } from '@/db/gratitude';
import { saveMoodLog } from '@/db/moodLogs';
import { createTag, listTags, updateTag } from '@/db/tags';
import type { Transaction } from '@/db/write';
import type { JournalExport } from '@/domain/exportFormat';
import { createMoment } from '@/domain/moment';
import { MOOD_SCORES } from '@/domain/records';
import { writeJsonExport } from '@/features/export/writeJsonExport';

import { importText, type TestDatabase } from './files';
import { createFakeExportFiles } from '../../../dev/fakes/exportFiles';
import { openTestDatabase } from '../../support/testDatabase';

jest.useRealTimers();

const PARAMETERS = { seed: 1448, numRuns: 40 };
const TAG_NAMES = ['Work', 'العائلة', 'قراءة', '100%'];

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.constantFrom('أَحْمَد\n"في" البيت', '<b>&amp;\\u0041', '007', '["a"]', 'null', '\u2028🌙'),
);

const recordArbitrary = fc.record({
  type: fc.constantFrom('entry', 'moodLog', 'gratitudeNote'),
  // Most records fall within a few days, so that two journals have notes of the same day.
  timestamp: fc.oneof(
    { weight: 3, arbitrary: fc.integer({ min: 1_790_000_000_000, max: 1_790_200_000_000 }) },
    { weight: 1, arbitrary: fc.integer({ min: -2_000_000_000_000, max: 1_800_000_000_000 }) },
  ),
  utcOffsetMinutes: fc.constantFrom(-720, -210, 0, 180, 345, 840),
  texts: fc.tuple(textArbitrary, textArbitrary, textArbitrary),
  score: fc.option(fc.constantFrom(...MOOD_SCORES)),
  tagNames: fc.subarray(TAG_NAMES),
  isDeleted: fc.boolean(),
});

const journalArbitrary = fc.record({
  records: fc.array(recordArbitrary, { maxLength: 25, size: 'max' }),
  archivedTagNames: fc.subarray(TAG_NAMES),
});

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function addRecord(transaction: Transaction, record: Generated<typeof recordArbitrary>) {
  const { type, texts, score } = record;
  const moment = createMoment(record.timestamp, record.utcOffsetMinutes);
  if (type === 'gratitudeNote') {
    return saveGratitudeNote(transaction, { day: moment.day, items: texts });
  }
  const tags = (await listTags(transaction)).filter((tag) => record.tagNames.includes(tag.name));
  const fields = { id: transaction.createId(), moment, tagIds: tags.map((tag) => tag.id) };
  if (type === 'entry') {
    const content = { title: texts[0], body: `${texts[1]}.`, moodScore: score };
    await saveEntry(transaction, { ...fields, ...content, photoIds: [] });
  } else {
    await saveMoodLog(transaction, { ...fields, score: score ?? 3, note: texts[0] });
  }
  if (record.isDeleted) await softDeleteRecord(transaction, { type, id: fields.id });
}

/** Returns an onboarded journal, with starter tags, to which `content` was added at `now`. */
async function openJournal(now: string, content?: Generated<typeof journalArbitrary>) {
  const journal = await openTestDatabase(now);
  await journal.write(async (transaction) => {
    for (const name of TAG_NAMES) await createTag(transaction, { name, emoji: '🌿' });
    for (const record of content?.records ?? []) await addRecord(transaction, record);
    for (const tag of await listTags(transaction)) {
      const archived = content?.archivedTagNames.includes(tag.name) ?? false;
      await updateTag(transaction, { ...tag, archived });
    }
  });
  return journal;
}

async function exportText({ database }: TestDatabase): Promise<string> {
  const exportFiles = createFakeExportFiles();
  const writer = await exportFiles.createWriter('journal.json');
  const { uri } = await writeJsonExport(database, writer, { exportedAt: 0 });
  return exportFiles.files.get(uri)!.join('');
}

/** The format gives the order of records no meaning. */
function parseUnordered(text: string): JournalExport {
  return JSON.parse(text, (_key, value) =>
    Array.isArray(value) && value[0]?.id
      ? value.sort((first, second) => first.id.localeCompare(second.id))
      : value,
  );
}

const openOldPhone = (content: Generated<typeof journalArbitrary>) =>
  openJournal('2027-02-01T10:00:00Z', content);
const openNewPhone = (content?: Generated<typeof journalArbitrary>) =>
  openJournal('2027-02-12T10:00:00Z', content);

test('export, reset, import and export again gives the same records', async () => {
  const property = fc.asyncProperty(journalArbitrary, async (content) => {
    const text = await exportText(await openOldPhone(content));
    const newPhone = await openNewPhone();

    await importText(newPhone, text);

    expect(parseUnordered(await exportText(newPhone))).toEqual(parseUnordered(text));
  });
  await fc.assert(property, PARAMETERS);
});

test('a second import into any journal changes nothing', async () => {
  const property = fc.asyncProperty(journalArbitrary, journalArbitrary, async (content, other) => {
    const text = await exportText(await openOldPhone(content));
    const newPhone = await openNewPhone(other);
    await importText(newPhone, text);
    const textAfterFirstImport = await exportText(newPhone);

    const summary = await importText(newPhone, text);

    expect(summary.hasChanges).toBe(false);
    expect(await exportText(newPhone)).toBe(textAfterFirstImport);
  });
  await fc.assert(property, PARAMETERS);
});

test('a merge of two separate journals keeps every text of both', async () => {
  function listTexts(text: string) {
    const { entries, moodLogs, gratitudeNotes } = parseUnordered(text);
    return [
      ...entries.flatMap((entry) => [entry.title, entry.body]),
      ...moodLogs.map((moodLog) => moodLog.note ?? ''),
      ...gratitudeNotes.flatMap((note) => note.items),
    ];
  }

  const property = fc.asyncProperty(journalArbitrary, journalArbitrary, async (content, other) => {
    const text = await exportText(await openOldPhone(content));
    const newPhone = await openNewPhone(other);
    const expectedTexts = [...listTexts(text), ...listTexts(await exportText(newPhone))];

    await importText(newPhone, text);

    const mergedText = listTexts(await exportText(newPhone)).join('\n');
    expect(expectedTexts.filter((expectedText) => !mergedText.includes(expectedText))).toEqual([]);
  });
  await fc.assert(property, PARAMETERS);
});
