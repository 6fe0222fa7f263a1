import { saveEntry } from '@/db/entries';
import { saveGratitudeNote } from '@/db/gratitude';
import { saveMoodLog } from '@/db/moodLogs';
import { listTags } from '@/db/tags';
import type { Transaction } from '@/db/write';
import { addDays } from '@/domain/day';
import { createMomentAt, type Moment, type TimeOfDay } from '@/domain/moment';
import type { Tag } from '@/domain/records';
import type { Language } from '@/domain/settings';

import { generateDemoMood } from './demoMoods';
import { DEMO_ALBUMS } from './photos';
import { DEMO_ENTRIES, DEMO_GRATITUDE } from './texts';

const DAY_COUNT = 3 * 366;
const DENSE_DAY_COUNT = 100;

/** One and two years ago in each calendar, with a day to spare, so On This Day has matches. */
const ANNIVERSARY_DAY_OFFSETS = [354, 355, 365, 366, 708, 709, 730, 731];

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function createPastMoment({ now }: Transaction, dayOffset: number, time: TimeOfDay): Moment {
  const moment = createMomentAt(addDays(now.day, -dayOffset), time, now.utcOffsetMinutes);
  return moment.timestamp < now.timestamp ? moment : now;
}

async function insertMoodLogs(transaction: Transaction, tags: Tag[], dayOffset: number) {
  const isRecentPastDay = dayOffset > 0 && dayOffset < DENSE_DAY_COUNT;
  const times = isRecentPastDay ? ['08:10', '13:15', '21:30'] : ['13:15'];

  for (const time of times) {
    const moment = createPastMoment(transaction, dayOffset, time);
    const { score, starterKeys } = generateDemoMood(moment, dayOffset);
    const tagIds = tags
      .filter(({ starterKey }) => starterKey && starterKeys.includes(starterKey))
      .map((tag) => tag.id);
    await saveMoodLog(transaction, {
      id: transaction.createId(),
      moment,
      score,
      tagIds,
      note: null,
    });
  }
}

/** Writes three years of records that end today: daily for the last months, then weekly. */
export async function insertDemoRecords(
  transaction: Transaction,
  language: Language,
  photoIds: string[] = [],
): Promise<void> {
  const tags = await listTags(transaction);
  const tagIds = tags.filter((tag) => tag.kind === 'activity').map((tag) => tag.id);

  for (let dayOffset = DAY_COUNT; dayOffset >= 0; dayOffset -= 1) {
    const isAnniversary = ANNIVERSARY_DAY_OFFSETS.includes(dayOffset);
    const isRecent = dayOffset < DENSE_DAY_COUNT;
    const isActive = isRecent ? dayOffset % 19 !== 12 : dayOffset % 6 === 0;
    if (!isActive && !isAnniversary) continue;

    await insertMoodLogs(transaction, tags, dayOffset);
    const moment = createPastMoment(transaction, dayOffset, '19:40');
    if (isAnniversary || dayOffset % (isRecent ? 2 : 24) === 0) {
      const entryIndex = Math.floor(dayOffset / 2);
      const { tagIndexes, ...content } = getCyclicItem(DEMO_ENTRIES[language], entryIndex);
      await saveEntry(transaction, {
        ...content,
        id: transaction.createId(),
        moment,
        tagIds: tagIndexes.map((tagIndex) => getCyclicItem(tagIds, tagIndex)),
        photoIds: getCyclicItem(DEMO_ALBUMS, entryIndex).flatMap((index) => photoIds[index] ?? []),
      });
    }
    if (dayOffset % 5 === 0) {
      const items = getCyclicItem(DEMO_GRATITUDE[language], dayOffset);
      await saveGratitudeNote(transaction, { day: moment.day, items });
    }
  }
}
