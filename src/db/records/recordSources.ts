import type { DayKey } from '@/domain/day';
import type { RecordType } from '@/domain/dayRecords';
import type { MoodScore } from '@/domain/records';

import { GRATITUDE_TIMESTAMP } from './recordKeys';
import { buildTagIdsExpression, type TaggedTable } from '../tagLinks';

/** A record of any type, in the columns that all types share. */
export interface RecordRow {
  type: RecordType;
  id: string;
  deletedAt: number | null;
  day: DayKey;
  timestamp: number;
  utcOffsetMinutes: number;
  moodScore: MoodScore | null;
  isFavorite: 0 | 1;
  tagIds: string[];
  photoIds: string[];
  title: string;
  /** An entry's body, a mood log's note, or a gratitude note's items as a JSON array. */
  text: string;
}

/** The table of one record type, and the SQL expression of each shared column. */
export interface RecordSource {
  table: TaggedTable | 'gratitude_notes';
  condition: string;
  columns: Record<Exclude<keyof RecordRow, 'type'>, string>;
}

/** A condition on `mood_logs` that excludes the logs that an entry owns. */
export const IS_STANDALONE_MOOD_LOG =
  'NOT EXISTS (SELECT 1 FROM entries WHERE entries.mood_log_row_id = mood_logs.row_id)';

const TIMED_COLUMNS = {
  id: 'id',
  deletedAt: 'deleted_at',
  day: 'day',
  timestamp: 'timestamp',
  utcOffsetMinutes: 'utc_offset_minutes',
};

export const RECORD_SOURCES: Record<RecordType, RecordSource> = {
  entry: {
    table: 'entries',
    condition: 'true',
    columns: {
      ...TIMED_COLUMNS,
      moodScore: '(SELECT score FROM mood_logs WHERE mood_logs.row_id = mood_log_row_id)',
      isFavorite: 'is_favorite',
      tagIds: buildTagIdsExpression('entries'),
      photoIds: 'photo_ids',
      title: 'title',
      text: 'body',
    },
  },
  moodLog: {
    table: 'mood_logs',
    condition: IS_STANDALONE_MOOD_LOG,
    columns: {
      ...TIMED_COLUMNS,
      moodScore: 'score',
      isFavorite: '0',
      tagIds: buildTagIdsExpression('mood_logs'),
      photoIds: `'[]'`,
      title: `''`,
      text: `coalesce(note, '')`,
    },
  },
  gratitudeNote: {
    table: 'gratitude_notes',
    condition: 'true',
    columns: {
      id: 'id',
      deletedAt: 'NULL',
      day: 'day',
      timestamp: String(GRATITUDE_TIMESTAMP),
      utcOffsetMinutes: '0',
      moodScore: 'NULL',
      isFavorite: '0',
      tagIds: `'[]'`,
      photoIds: `'[]'`,
      title: `''`,
      text: 'json_array(first_item, second_item, third_item)',
    },
  },
};
