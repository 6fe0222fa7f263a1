import { saveEntry } from '@/db/entries';
import { saveGratitudeNote } from '@/db/gratitude';
import { saveMoodLog } from '@/db/moodLogs';
import { listTags } from '@/db/tags';
import type { Transaction } from '@/db/write';
import { addDays } from '@/domain/day';
import { createMomentAt } from '@/domain/moment';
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

/** Writes three years of records that end today: daily for the last months, then weekly. */
export async function seedDemoJournal(transaction: Transaction, language: Language): Promise<void> {
  const tags = await listTags(transaction);
  const getTagId = (tagIndex: number) => getCyclicItem(tags, tagIndex).id;

  for (let dayOffset = DAY_COUNT; dayOffset >= 0; dayOffset -= 1) {
    const isAnniversary = ANNIVERSARY_DAY_OFFSETS.includes(dayOffset);
    const isActive = dayOffset < DENSE_DAY_COUNT ? dayOffset % 19 !== 12 : dayOffset % 6 === 0;
    if (!isActive && !isAnniversary) continue;

    const day = addDays(transaction.now.day, -dayOffset);
    const getMoment = (time: string) => {
      const moment = createMomentAt(day, time, transaction.now.utcOffsetMinutes);
      return moment.timestamp < transaction.now.timestamp ? moment : transaction.now;
    };

    const tagIndex = dayOffset + Math.floor(dayOffset / 6);
    await saveMoodLog(transaction, {
      id: transaction.createId(),
      moment: getMoment('13:15'),
      score: roundMoodScore(
        3.7 + Math.sin(dayOffset / 3 + 1) * 0.7 + getCyclicItem(TAG_EFFECTS, tagIndex),
      ),
      tagIds: [getTagId(tagIndex)],
      note: null,
    });
    if (
      isAnniversary ||
      (dayOffset < DENSE_DAY_COUNT ? dayOffset % 2 === 0 : dayOffset % 24 === 0)
    ) {
      const { tagIndexes, ...content } = getCyclicItem(
        DEMO_ENTRIES[language],
        Math.floor(dayOffset / 2),
      );
      const tagIds = tagIndexes.map(getTagId);
      await saveEntry(transaction, {
        id: transaction.createId(),
        moment: getMoment('19:40'),
        tagIds,
        ...content,
      });
    }
    if (dayOffset % 5 === 0) {
      await saveGratitudeNote(transaction, {
        day,
        items: getCyclicItem(DEMO_GRATITUDE[language], dayOffset),
      });
    }
  }
}
