import type { ReportError } from '@/services/errorLog';

import type { Database } from './database';
import { ClosedDatabaseError } from './reopeningConnection';

/**
 * Empties the write-ahead log, which otherwise keeps the earlier text of edited and purged records
 * and the space of a large or failed transaction. A failure leaves the log to the next call.
 */
export async function truncateWal(database: Database, reportError: ReportError): Promise<void> {
  try {
    await database.read((sql) => sql.execute('PRAGMA wal_checkpoint(TRUNCATE)'));
  } catch (error) {
    // Closing the connection has removed the log.
    if (!(error instanceof ClosedDatabaseError)) reportError(error, 'truncateWal');
  }
}
