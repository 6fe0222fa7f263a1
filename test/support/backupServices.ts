import path from 'node:path';

import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createSecrets } from '@/session/secrets';

import { createNodeBackups } from './nodeBackups';
import { nodeCryptography } from './nodeCryptography';
import { createSqlCipherFile } from './sqlCipherFile';
import { TEST_KEY_HEX } from './testDatabase';
import { createFakeClock } from '../../dev/fakes/clock';
import { createMemoryStorage } from '../../dev/fakes/storage';

export const TEST_RECOVERY_KEY = '482139057716402739582506188749';
export const TEST_DIRECTORY = { token: 'Documents', name: 'Documents' };

/** The services that backups use, for the journal `journal.db` in `rootDirectory`. */
export async function createBackupServices(
  rootDirectory: string,
  secureStorage: KeyValueStorage = createMemoryStorage(),
) {
  const clock = createFakeClock();
  clock.setTimeZone('Asia/Riyadh');
  clock.setDateTime('2027-02-12T19:40:00+03:00');
  const keys = { databaseKeyHex: TEST_KEY_HEX, draftKeyHex: TEST_KEY_HEX };
  await createSecrets(secureStorage).encryptionKeys.write(keys);
  const reportedErrors: unknown[] = [];
  return {
    ...createNodeBackups(rootDirectory),
    clock,
    cryptography: nodeCryptography,
    databaseFile: createSqlCipherFile(path.join(rootDirectory, 'journal.db')),
    secureStorage,
    reportedErrors,
    reportError: (error: unknown) => void reportedErrors.push(error),
  };
}
