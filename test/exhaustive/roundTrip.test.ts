import fc from 'fast-check';

import type { JournalExport } from '@/domain/exportFormat';
import { writeJsonExport } from '@/features/export/writeJsonExport';

import { createFakeExportFiles } from '../../dev/fakes/exportFiles';
import { importText, type TestDatabase } from '../features/import/files';
import {
  addJournalContent,
  journalArbitrary,
  type JournalContent,
} from '../support/randomJournals';
import { openTestDatabase } from '../support/testDatabase';

const PARAMETERS = { seed: 1448, numRuns: 40 };

/** Returns an onboarded journal, with starter tags, to which `content` was added at `now`. */
async function openJournal(now: string, content?: JournalContent) {
  const journal = await openTestDatabase(now);
  await journal.write((transaction) => addJournalContent(transaction, content));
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

const openOldPhone = (content: JournalContent) => openJournal('2027-02-01T10:00:00Z', content);
const openNewPhone = (content?: JournalContent) => openJournal('2027-02-12T10:00:00Z', content);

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
