import type { DayKey } from '@/domain/day';
import type { DayRecord } from '@/domain/dayRecords';

/** The position of a record in every list. Lists are paged by key, so depth costs nothing. */
export interface RecordKey {
  /** Orders a list of deleted records before the other fields do. */
  deletedAt?: number | null;
  day: DayKey;
  timestamp: number;
  id: string;
}

/** A gratitude note has no time of day, and sorts as the oldest record of its day. */
export const GRATITUDE_TIMESTAMP = Number.MIN_SAFE_INTEGER;

export function getRecordKey(record: DayRecord): RecordKey {
  const { id } = record;
  if (record.type === 'gratitudeNote')
    return { day: record.day, timestamp: GRATITUDE_TIMESTAMP, id };
  return { day: record.moment.day, timestamp: record.moment.timestamp, id };
}

/** Returns a key that is older than every record of `day`. */
export function getDayStartKey(day: DayKey): RecordKey {
  return { day, timestamp: GRATITUDE_TIMESTAMP, id: '' };
}

/** Returns a key that is newer than every record of `day`. */
export function getDayEndKey(day: DayKey): RecordKey {
  return { day, timestamp: Number.MAX_SAFE_INTEGER, id: '' };
}

/** Returns a key between `key` and the next newer record. */
export function getKeyAfter(key: RecordKey): RecordKey {
  return { ...key, id: `${key.id}\u0001` };
}
