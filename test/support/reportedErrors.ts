interface ReportedError {
  error: unknown;
  operation: string;
}

const reportedErrors: ReportedError[] = [];

export function recordReportedError(error: unknown, operation: string): void {
  reportedErrors.push({ error, operation });
}

/**
 * Returns the distinct operations that were passed to `reportError`, in order, and marks them as
 * expected. A test that causes a failure asserts on the result.
 */
export function takeReportedOperations(): string[] {
  return [...new Set(reportedErrors.splice(0).map(({ operation }) => operation))];
}

export function assertNoReportedErrors(): void {
  const descriptions = reportedErrors
    .splice(0)
    .map(({ error, operation }) => `${operation}: ${error instanceof Error ? error.stack : error}`);
  if (descriptions.length === 0) return;
  throw new Error(
    `reportError was called, and the test did not call takeReportedOperations.\n${descriptions.join('\n')}`,
  );
}
