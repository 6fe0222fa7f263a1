import type { ReportError } from '@/services/errorLog';

import type { Database } from './database';
import { runMaintenance } from './maintenance';

/**
 * Empties the write-ahead log, which otherwise keeps the earlier text of edited and purged records
 * and the space of a large or failed transaction.
 */
export function truncateWal(database: Database, reportError: ReportError): Promise<void> {
  return runMaintenance('truncateWal', reportError, () =>
    database.read((sql) => sql.execute('PRAGMA wal_checkpoint(TRUNCATE)')),
  );
}
