import fc from 'fast-check';

import { softDeleteRecord } from '@/db/deletion';
import { saveEntry } from '@/db/entries';
import { saveGratitudeNote } from '@/db/gratitude';
import { saveMoodLog } from '@/db/moodLogs';
import { createTag, listTags, updateTag } from '@/db/tags';
import type { Transaction } from '@/db/write';
import { createMoment } from '@/domain/moment';
import { MOOD_SCORES } from '@/domain/records';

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

export const journalArbitrary = fc.record({
  records: fc.array(recordArbitrary, { maxLength: 25, size: 'max' }),
  archivedTagNames: fc.subarray(TAG_NAMES),
});

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export type JournalContent = Generated<typeof journalArbitrary>;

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

/** Adds the tags, and the records of `content`. */
export async function addJournalContent(transaction: Transaction, content?: JournalContent) {
  for (const name of TAG_NAMES) await createTag(transaction, { name, emoji: '🌿' });
  for (const record of content?.records ?? []) await addRecord(transaction, record);
  for (const tag of await listTags(transaction)) {
    const archived = content?.archivedTagNames.includes(tag.name) ?? false;
    await updateTag(transaction, { ...tag, archived });
  }
}
