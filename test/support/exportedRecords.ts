import { COLLECTION_NAMES, readJsonPage } from '@/db/exportJson';
import {
  ENTRY_DEFAULTS,
  TAG_DEFAULTS,
  type ExportedEntry,
  type ExportedGratitudeNote,
  type ExportedMoodLog,
  type ExportedTag,
  type ExportedRecords,
} from '@/domain/exportFormat';
import type { SqlExecutor } from '@/services/databaseFile';

const EARLIER = '2026-05-01T09:00:00.000Z';
export const LATER = '2026-06-01T09:00:00.000Z';
/** Within the retention period of a test database's clock. */
export const RECENT = '2027-02-10T09:00:00.000Z';
const DAY = '2026-05-01';
const COMMON_FIELDS = { utcOffsetMinutes: 180, tagIds: [], updatedAt: EARLIER, deletedAt: null };

export function buildTag(fields: Partial<ExportedTag> = {}): ExportedTag {
  const times = { createdAt: EARLIER, updatedAt: EARLIER };
  return {
    ...TAG_DEFAULTS,
    id: 'tag',
    name: 'Work',
    emoji: null,
    archived: false,
    ...times,
    ...fields,
  };
}

export function buildMoodLog(fields: Partial<ExportedMoodLog> = {}): ExportedMoodLog {
  const moment = { loggedAt: EARLIER, day: DAY };
  return { id: 'log', score: 3, note: null, ...moment, ...COMMON_FIELDS, ...fields };
}

export function buildEntry(fields: Partial<ExportedEntry> = {}): ExportedEntry {
  const times = { writtenAt: EARLIER, entryDate: DAY, createdAt: EARLIER };
  const content = { ...ENTRY_DEFAULTS, title: '', body: 'Entry body', moodLogId: null };
  return { id: 'entry', ...content, ...times, ...COMMON_FIELDS, ...fields };
}

export function buildNote(fields: Partial<ExportedGratitudeNote> = {}): ExportedGratitudeNote {
  return { id: 'note', day: DAY, items: ['Tea', '', ''], updatedAt: EARLIER, ...fields };
}

export function buildRecords(records: Partial<ExportedRecords> = {}): ExportedRecords {
  return { tags: [], moodLogs: [], entries: [], gratitudeNotes: [], ...records };
}

/** Reads every stored record in its exported form, in insertion order. */
export async function readExportedRecords(sql: SqlExecutor): Promise<ExportedRecords> {
  const records = buildRecords();
  for (const name of COLLECTION_NAMES) {
    let page = await readJsonPage(sql, name);
    while (page) {
      records[name].push(...JSON.parse(`[${page.json}]`));
      page = await readJsonPage(sql, name, page.lastKey);
    }
  }
  return records;
}
