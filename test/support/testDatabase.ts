import { openDatabase } from '@/db/database';
import { saveSettings } from '@/db/settings';
import { commitWrite, type Transaction } from '@/db/write';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { getCurrentMoment } from '@/services/clock';

import { nodeCryptography } from './nodeCryptography';
import { createSqlCipherFile } from './sqlCipherFile';
import { createFakeClock } from '../../dev/fakes/clock';

export const TEST_KEY_HEX = 'ab'.repeat(32);

/** A database, by default in memory, with default settings and no tags, for tests that render nothing. */
export async function openTestDatabase(
  now = '2027-02-12T19:40:00+03:00',
  file = createSqlCipherFile(':memory:'),
) {
  const clock = createFakeClock();
  clock.setTimeZone('Asia/Riyadh');
  clock.setDateTime(now);
  const database = await openDatabase(file, TEST_KEY_HEX);
  const services = { clock, cryptography: nodeCryptography };

  function write<Result>(task: (transaction: Transaction) => Promise<Result>) {
    return commitWrite(database, services, task);
  }

  await write((transaction) => saveSettings(transaction, DEFAULT_SETTINGS));
  return {
    database,
    services,
    clock,
    write,
    read: database.read,
    today: getCurrentMoment(clock).day,
  };
}
