import { openSqlCipherConnection } from '../support/sqlCipherFile';

/**
 * Makes SQLCipher derive each key of this process in one round instead of 256,000. Derivation
 * writes nothing, so a kill during it tests nothing, and it would take most of a small backup's time.
 */
export async function reduceKdfIterations(): Promise<void> {
  const connection = openSqlCipherConnection(':memory:');
  await connection.execute('PRAGMA cipher_default_kdf_iter = 1');
  await connection.close();
}
