import type { ErrorRecord } from '@/services/errorLog';

export function formatErrorCause({ errorName, codes }: ErrorRecord): string {
  return [errorName, ...codes].join(', ');
}

/** The text of the shared file. It is for a developer, so it is not translated. */
export function formatErrorRecords(records: ErrorRecord[], heading: string): string {
  const sections = records.map((record) =>
    [
      `${new Date(record.timestamp).toISOString()} ${record.operation}: ${formatErrorCause(record)}`,
      ...record.stackFrames.map((frame) => `  at ${frame}`),
    ].join('\n'),
  );
  return `${[heading, ...sections].join('\n\n')}\n`;
}
