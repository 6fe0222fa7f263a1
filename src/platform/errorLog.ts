import { z } from 'zod';

import { createTaskQueue } from '@/lib/taskQueue';
import type { Clock } from '@/services/clock';
import type { ErrorLog, ErrorRecord, ReportError } from '@/services/errorLog';
import type { KeyValueStorage } from '@/services/keyValueStorage';

const STORAGE_KEY = 'errorLog';
const MAX_RECORD_COUNT = 20;
const MAX_STACK_FRAME_COUNT = 6;

const CODE_PATTERN = /^[A-Z][A-Z0-9_]{1,63}$/;
const SQLITE_CODE_PATTERN = /\bError code \d{1,4}\b|\bSQLITE_[A-Z]+(_[A-Z]+)?\b/;
const STACK_FRAME_PATTERN = /^\s+at (.+)$/gm;

const recordsSchema = z.array(
  z.object({
    timestamp: z.number(),
    operation: z.string(),
    errorName: z.string(),
    codes: z.array(z.string()),
    stackFrames: z.array(z.string()),
  }),
);

function listCodes(error: Error): string[] {
  const code = 'code' in error ? String(error.code) : '';
  return [CODE_PATTERN.exec(code), SQLITE_CODE_PATTERN.exec(error.message)].flatMap((match) =>
    match ? [match[0]] : [],
  );
}

function listStackFrames({ stack = '', message }: Error): string[] {
  // A stack starts with the message, and a line of the message can look like a frame.
  const messageIndex = stack.indexOf(message);
  if (messageIndex === -1) return [];
  const frames = stack.slice(messageIndex + message.length).matchAll(STACK_FRAME_PATTERN);
  return Array.from(frames, ([, frame = '']) => frame).slice(0, MAX_STACK_FRAME_COUNT);
}

function describeError(error: unknown): Omit<ErrorRecord, 'timestamp' | 'operation'> {
  if (!(error instanceof Error)) return { errorName: typeof error, codes: [], stackFrames: [] };
  return { errorName: error.name, codes: listCodes(error), stackFrames: listStackFrames(error) };
}

/** Keeps the newest record of each failure, so that one that repeats does not displace the others. */
function trimRecords(records: ErrorRecord[]): ErrorRecord[] {
  const keys = records.map(({ operation, errorName, codes }) =>
    [operation, errorName, codes].join(),
  );
  return records
    .filter((_record, index) => keys.indexOf(keys[index] ?? '') === index)
    .slice(0, MAX_RECORD_COUNT);
}

/** Keeps the most recent errors in memory, and in `storage` for the next launch. */
export function createErrorLog(
  storage: KeyValueStorage,
  clock: Clock,
): { errorLog: ErrorLog; reportError: ReportError } {
  const enqueue = createTaskQueue();
  let unstoredRecords: ErrorRecord[] = [];

  function addRecord(error: unknown, operation: string): void {
    const record = { timestamp: clock.getTimestamp(), operation, ...describeError(error) };
    unstoredRecords = trimRecords([record, ...unstoredRecords]);
  }

  async function readStoredRecords(): Promise<ErrorRecord[]> {
    try {
      return recordsSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]'));
    } catch (error) {
      addRecord(error, 'readErrorLog');
      return [];
    }
  }

  /** On a full disk the records stay in memory, where About still finds them. */
  async function storeRecords(): Promise<ErrorRecord[]> {
    const storedRecords = await readStoredRecords();
    const newRecords = unstoredRecords;
    const records = trimRecords([...newRecords, ...storedRecords]);
    if (newRecords.length === 0) return records;
    try {
      await storage.setItem(STORAGE_KEY, JSON.stringify(records));
      unstoredRecords = unstoredRecords.filter((record) => !newRecords.includes(record));
    } catch (error) {
      addRecord(error, 'writeErrorLog');
    }
    return records;
  }

  return {
    reportError(error, operation) {
      addRecord(error, operation);
      void enqueue(storeRecords);
    },
    errorLog: {
      listRecords: () => enqueue(storeRecords),
      clear: () =>
        enqueue(async () => {
          unstoredRecords = [];
          await storage.removeItem(STORAGE_KEY);
        }),
    },
  };
}
