import type { Transaction } from '@/db/write';
import { addDays } from '@/domain/day';

import { addEntry } from '../../support/records';

/** Adds one entry a day, ending today. */
export async function addDailyEntries(transaction: Transaction, dayCount: number, body?: string) {
  for (let dayOffset = 1 - dayCount; dayOffset <= 0; dayOffset += 1) {
    await addEntry(transaction, { day: addDays(transaction.now.day, dayOffset), body });
  }
}
