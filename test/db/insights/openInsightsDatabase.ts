import { softDeleteRecord } from '@/db/deletion';
import { readPeriodInsights } from '@/db/insights';
import { createTag } from '@/db/tags';
import { addDays } from '@/domain/day';
import type { InsightPeriod } from '@/domain/insights';
import type { MoodScore, TagKind } from '@/domain/records';

import { addMoodLog } from '../../support/records';
import { openTestDatabase } from '../../support/testDatabase';

type LogOptions = Parameters<typeof addMoodLog>[1];

/** Today is Friday 12 February 2027, 5 Ramadan 1448. */
export async function openInsightsDatabase() {
  const journal = await openTestDatabase();

  function addLogs(dayOffset: number, scores: MoodScore[], options: LogOptions = {}) {
    const day = addDays(journal.today, dayOffset);
    return journal.write(async (transaction) => {
      for (const score of scores) await addMoodLog(transaction, { day, score, ...options });
    });
  }

  function addDeletedLog(options?: LogOptions) {
    return journal.write(async (transaction) => {
      const { id } = await addMoodLog(transaction, options);
      await softDeleteRecord(transaction, { type: 'moodLog', id });
    });
  }

  function createRequest(period: InsightPeriod, { stepsBack = 0, isPremium = true } = {}) {
    return { selection: { period, stepsBack }, today: journal.today, adjustments: [], isPremium };
  }

  return {
    ...journal,
    addLogs,
    addDeletedLog,
    createRequest,
    addTag: (name: string, kind: TagKind = 'activity') =>
      journal.write((transaction) => createTag(transaction, { name, emoji: null, kind })),
    readInsights: (period: InsightPeriod, options = {}) =>
      journal.read((sql) => readPeriodInsights(sql, createRequest(period, options))),
  };
}
