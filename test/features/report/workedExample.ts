import { softDeleteRecord } from '@/db/deletion';
import { createTag } from '@/db/tags';
import type { Transaction } from '@/db/write';

import { addEntry, addMoodLog } from '../../support/records';

/** The four weeks that end on the tests' today. */
export const FOUR_WEEKS = { firstDay: '2027-01-16', lastDay: '2027-02-12' };

/**
 * | Day         | Scores  | Week |
 * | 16 January  | 1, 2, 5 | 1    |
 * | 17 January  | 2       | 1    |
 * | 30 January  | 4       | 3    |
 * | 12 February | 4, 4, 4 | 4    |
 *
 * The 8 logs sum to 26, so their mean is 3.25. The mean of the daily means would be 3.2.
 */
export async function addWorkedExample(transaction: Transaction): Promise<void> {
  await createTag(transaction, { name: 'Clinic', emoji: null });
  await createTag(transaction, { name: 'Uneasy', emoji: null, kind: 'feeling' });
  const logs: Parameters<typeof addMoodLog>[1][] = [
    { day: '2027-01-15', score: 1, note: 'Before the range', tagNames: ['Clinic'] },
    { day: '2027-01-16', score: 1, note: 'Slept badly', tagNames: ['Clinic', 'Uneasy'] },
    { day: '2027-01-16', score: 2, tagNames: ['Uneasy'] },
    { day: '2027-01-16', score: 5 },
    { day: '2027-01-17', score: 2, tagNames: ['Uneasy'] },
    { day: '2027-02-12', score: 4, note: 'Walked\nto work' },
    { day: '2027-02-12', score: 4 },
    { day: '2027-02-12', score: 4 },
  ];
  for (const log of logs) await addMoodLog(transaction, log);
  await addEntry(transaction, { day: '2027-01-30', moodScore: 4, body: 'Diary text' });
  const { id } = await addMoodLog(transaction, { note: 'Deleted note', tagNames: ['Clinic'] });
  await softDeleteRecord(transaction, { type: 'moodLog', id });
}
