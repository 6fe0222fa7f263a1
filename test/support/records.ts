import { saveEntry } from '@/db/entries';
import { saveMoodLog } from '@/db/moodLogs';
import { listTags } from '@/db/tags';
import type { Transaction } from '@/db/write';
import { createMomentAt } from '@/domain/moment';
import type { Entry, MoodLog } from '@/domain/records';
import { findTagByName } from '@/domain/tags';

interface RecordOptions {
  /** Defaults to today. */
  day?: string;
  time?: string;
  tagNames?: string[];
}

async function createCommonFields(transaction: Transaction, options: RecordOptions) {
  const { day = transaction.now.day, time = '12:00', tagNames = [] } = options;
  const tags = await listTags(transaction);
  const tagIds = tagNames.map((name) => {
    const tag = findTagByName(tags, name);
    if (!tag) throw new Error(`No tag has the name "${name}".`);
    return tag.id;
  });
  const moment = createMomentAt(day, time, transaction.now.utcOffsetMinutes);
  return { id: transaction.createId(), moment, tagIds };
}

export async function addEntry(
  transaction: Transaction,
  options: RecordOptions & Partial<Pick<Entry, 'title' | 'body' | 'moodScore' | 'photoIds'>> = {},
): Promise<Entry> {
  const { title = '', body = 'Entry body', moodScore = null, photoIds = [] } = options;
  const entry = {
    ...(await createCommonFields(transaction, options)),
    title,
    body,
    moodScore,
    photoIds,
  };
  await saveEntry(transaction, entry);
  return entry;
}

export async function addMoodLog(
  transaction: Transaction,
  options: RecordOptions & Partial<Pick<MoodLog, 'score' | 'note'>> = {},
): Promise<MoodLog> {
  const { score = 3, note = null } = options;
  const moodLog = { ...(await createCommonFields(transaction, options)), score, note };
  await saveMoodLog(transaction, moodLog);
  return moodLog;
}
