import type { ReportError } from '@/services/errorLog';

import { ClosedDatabaseError } from './reopeningConnection';

/** Runs a `task` that no screen waits for. A failure is reported, and leaves its work to the next run. */
export async function runMaintenance(
  operation: string,
  reportError: ReportError,
  task: () => Promise<void>,
): Promise<void> {
  try {
    await task();
  } catch (error) {
    // A reset has closed the connection, and deletes the file.
    if (!(error instanceof ClosedDatabaseError)) reportError(error, operation);
  }
}
