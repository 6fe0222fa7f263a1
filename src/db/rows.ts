import type { Moment } from '@/domain/moment';
import type { EntrySummary, MoodLog } from '@/domain/records';

import { buildTagIdsExpression } from './tagLinks';

const PREVIEW_LENGTH = 240;

/** A record as SQL returns it: the moment as three columns, and the tag ids as JSON. */
export type Row<Record> = Omit<Record, 'moment' | 'tagIds'> & Moment & { tagIdsJson: string };

export type EntrySummaryRow = Row<EntrySummary>;
export type MoodLogRow = Row<MoodLog>;

function buildCommonColumns(table: 'entries' | 'mood_logs'): string {
  return `${table}.id, ${table}.day, ${table}.timestamp,
    ${table}.utc_offset_minutes AS utcOffsetMinutes, ${buildTagIdsExpression(table)} AS tagIdsJson`;
}

export const MOOD_LOG_COLUMNS = `${buildCommonColumns('mood_logs')}, mood_logs.score, mood_logs.note`;

/** The columns of an entry, without its body. */
export const ENTRY_COLUMNS = `${buildCommonColumns('entries')}, entries.title,
  (SELECT score FROM mood_logs WHERE mood_logs.row_id = entries.mood_log_row_id) AS moodScore`;

export const ENTRY_SUMMARY_COLUMNS = `${ENTRY_COLUMNS},
  substr(entries.body, 1, ${PREVIEW_LENGTH}) AS preview`;

/** A condition on `mood_logs` that excludes the logs that an entry owns. */
export const IS_STANDALONE_MOOD_LOG =
  'NOT EXISTS (SELECT 1 FROM entries WHERE entries.mood_log_row_id = mood_logs.row_id)';

export function parseRow<RawRow extends Moment & { tagIdsJson: string }>(row: RawRow) {
  const { day, timestamp, utcOffsetMinutes, tagIdsJson, ...fields } = row;
  const moment: Moment = { timestamp, utcOffsetMinutes, day };
  return { ...fields, moment, tagIds: JSON.parse(tagIdsJson) as string[] };
}
