import { Database } from '@signalapp/sqlcipher';

const DEFAULT_ITERATION_COUNT = 256_000;
const REDUCED_ITERATION_COUNT = 100;

/** Sets the PBKDF2 iteration count of every key that this process derives afterwards. */
export function setIterationCount(iterationCount: number): void {
  const database = new Database(':memory:');
  database.exec(`PRAGMA cipher_default_kdf_iter = ${iterationCount}`);
  database.close();
}

/**
 * Lowers SQLCipher's PBKDF2 iteration count for one test file, because each backup derives its key
 * three times. A file that tests the backup format or opens a fixture must keep the default.
 */
export function reduceKeyDerivationCost(): void {
  beforeAll(() => setIterationCount(REDUCED_ITERATION_COUNT));
  afterAll(() => setIterationCount(DEFAULT_ITERATION_COUNT));
}
