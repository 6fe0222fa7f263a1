import { formatInstant } from '@/domain/exportFormat';
import type { Moment } from '@/domain/moment';
import { getCurrentMoment } from '@/services/clock';
import type { SqlExecutor } from '@/services/databaseFile';
import type { Services } from '@/services/services';

import type { Database } from './database';
import { updateSearchIndex } from './search';
import { refreshStreakCache } from './streaks';

/** What a repository needs to write: the open transaction, its time, and a source of ids. */
export interface Transaction extends SqlExecutor {
  now: Moment;
  createId(): string;
}

export type WriteServices = Pick<Services, 'clock' | 'cryptography'>;

/** Runs `task` and updates the word index and streak cache in one transaction. */
export function commitWrite<Result>(
  database: Database,
  { clock, cryptography }: WriteServices,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const now = getCurrentMoment(clock);
  return database.transact(async (sql) => {
    const result = await task({ ...sql, now, createId: cryptography.createUuid });
    await updateSearchIndex(sql);
    await refreshStreakCache(sql, now.day);
    return result;
  });
}

/** The `updatedAt` of an edit. It follows that of `storedRow` even when the clock has gone back. */
export function getNextEditTime({ now }: Transaction, storedRow?: { updatedAt: string }): string {
  const earliestTimestamp = storedRow ? Date.parse(storedRow.updatedAt) + 1 : now.timestamp;
  return formatInstant(Math.max(now.timestamp, earliestTimestamp));
}
