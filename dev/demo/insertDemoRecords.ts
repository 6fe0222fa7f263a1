import { saveEntry } from '@/db/entries';
import { saveGratitudeNote } from '@/db/gratitude';
import { saveMoodLog } from '@/db/moodLogs';
import { listTags } from '@/db/tags';
import type { Transaction } from '@/db/write';
import { addDays } from '@/domain/day';
import { createMomentAt, type Moment, type TimeOfDay } from '@/domain/moment';
import { roundMoodScore } from '@/domain/records';
import type { Language } from '@/domain/settings';

import { DEMO_ENTRIES, DEMO_GRATITUDE } from './texts';

const DAY_COUNT = 3 * 366;
const DENSE_DAY_COUNT = 100;

/** One and two years ago in each calendar, with a day to spare, so On This Day has matches. */
const ANNIVERSARY_DAY_OFFSETS = [354, 355, 365, 366, 708, 709, 730, 731];

/** The effect of each starter tag on the score, so the tag impact list has a clear order. */
const TAG_EFFECTS = [-0.8, 0.9, 0.6, -0.3, 0.5, 0.2, 0, 0.3, 0.7, -0.1];

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function createPastMoment({ now }: Transaction, dayOffset: number, time: TimeOfDay): Moment {
  const moment = createMomentAt(addDays(now.day, -dayOffset), time, now.utcOffsetMinutes);
  return moment.timestamp < now.timestamp ? moment : now;
}

async function insertMoodLogs(transaction: Transaction, tagIds: string[], dayOffset: number) {
  const isRecentPastDay = dayOffset > 0 && dayOffset < DENSE_DAY_COUNT;
  const times = isRecentPastDay ? ['08:10', '13:15', '21:30'] : ['13:15'];
  const dayScore = 3.6 + Math.sin(dayOffset / 2.6 + 1) * 0.6 + Math.sin(dayOffset / 40) * 0.4;

  for (const [timeIndex, time] of times.entries()) {
    const tagIndex = dayOffset + Math.floor(dayOffset / 6) + timeIndex * 3;
    await saveMoodLog(transaction, {
      id: transaction.createId(),
      moment: createPastMoment(transaction, dayOffset, time),
      score: roundMoodScore(dayScore + getCyclicItem(TAG_EFFECTS, tagIndex)),
      tagIds: [getCyclicItem(tagIds, tagIndex)],
      note: null,
    });
  }
}

/** Writes three years of records that end today: daily for the last months, then weekly. */
export async function insertDemoRecords(
  transaction: Transaction,
  language: Language,
): Promise<void> {
  const tags = await listTags(transaction);
  const tagIds = tags.filter((tag) => tag.kind === 'activity').map((tag) => tag.id);

  for (let dayOffset = DAY_COUNT; dayOffset >= 0; dayOffset -= 1) {
    const isAnniversary = ANNIVERSARY_DAY_OFFSETS.includes(dayOffset);
    const isRecent = dayOffset < DENSE_DAY_COUNT;
    const isActive = isRecent ? dayOffset % 19 !== 12 : dayOffset % 6 === 0;
    if (!isActive && !isAnniversary) continue;

    await insertMoodLogs(transaction, tagIds, dayOffset);
    const moment = createPastMoment(transaction, dayOffset, '19:40');
    if (isAnniversary || dayOffset % (isRecent ? 2 : 24) === 0) {
      const entryIndex = Math.floor(dayOffset / 2);
      const { tagIndexes, ...content } = getCyclicItem(DEMO_ENTRIES[language], entryIndex);
      await saveEntry(transaction, {
        ...content,
        id: transaction.createId(),
        moment,
        tagIds: tagIndexes.map((tagIndex) => getCyclicItem(tagIds, tagIndex)),
        photoIds: [],
      });
    }
    if (dayOffset % 5 === 0) {
      const items = getCyclicItem(DEMO_GRATITUDE[language], dayOffset);
      await saveGratitudeNote(transaction, { day: moment.day, items });
    }
  }
}
