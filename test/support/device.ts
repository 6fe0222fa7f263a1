import path from 'node:path';

import { openDatabase, type Database } from '@/db/database';
import { listRecords } from '@/db/records';
import { TIMED_RECORD_TYPES } from '@/domain/dayRecords';
import type { SqlExecutor } from '@/services/databaseFile';
import { createSecrets } from '@/session/secrets';

import { createNodeBackups } from './nodeBackups';
import { nodeCryptography } from './nodeCryptography';
import { nodeImages } from './nodeImages';
import { recordReportedError } from './reportedErrors';
import { createSqlCipherFile } from './sqlCipherFile';
import { createTemporaryPath } from './temporaryFiles';
import { createFakeServices } from '../../dev/fakes';
import { createFakeImages } from '../../dev/fakes/images';

/** Friday 5 Ramadan 1448. */
export const DEFAULT_NOW = '2027-02-12T19:40:00+03:00';

export interface DeviceOptions {
  now?: string;
  timeZone?: string;
}

export type Device = ReturnType<typeof createDevice>;

/** The fakes, a real SQLCipher file and real cryptography. A device outlives an app restart. */
export function createDevice({ now = DEFAULT_NOW, timeZone = 'Asia/Riyadh' }: DeviceOptions = {}) {
  const databasePath = createTemporaryPath('journal.db');
  const fakes = createFakeServices(recordReportedError);
  const device = {
    ...fakes,
    ...createNodeBackups(path.dirname(databasePath)),
    cryptography: { ...nodeCryptography },
    databaseFile: createSqlCipherFile(databasePath),
    databasePath,
    images: createFakeImages(fakes.appState, nodeImages.decodeImage),
  };
  device.clock.setTimeZone(timeZone);
  device.clock.setDateTime(now);
  return device;
}

/** Runs `task` on a second connection, which sees only what the app has committed. */
export async function withDatabase<Result>(
  device: Device,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  const keys = await createSecrets(device.secureStorage).encryptionKeys.read();
  if (!keys) throw new Error('The device has no database key.');
  const database = await openDatabase(
    createSqlCipherFile(device.databasePath),
    keys.databaseKeyHex,
  );
  try {
    return await task(database);
  } finally {
    await database.close();
  }
}

export function readDatabase<Result>(device: Device, task: (sql: SqlExecutor) => Promise<Result>) {
  return withDatabase(device, (database) => database.read(task));
}

export function listStoredItems(device: Device, day = DEFAULT_NOW.slice(0, 10)) {
  return readDatabase(device, (sql) =>
    listRecords(sql, { days: [day], types: TIMED_RECORD_TYPES, limit: 1_000 }),
  );
}
