import type { RecordCounts } from '@/db/exportRecords';

/** The counts that the screen and the title page show, in display order. */
export const RECORD_COUNT_NAMES = [
  'entryCount',
  'moodLogCount',
  'gratitudeNoteCount',
] as const satisfies (keyof RecordCounts)[];
