import {
  formatInstant,
  type ExportedEntry,
  type ExportedMoodLog,
  type ExportedRecords,
} from '@/domain/exportFormat';
import type { SqlExecutor, SqlValue } from '@/services/databaseFile';

import { ENTRY_TABLE } from '../entries';
import { MOOD_LOG_TABLE } from '../moodLogs';
import { IS_STANDALONE_MOOD_LOG } from '../records';
import { selectRows, selectRowsIn } from '../table';

/** One state of a record: an entry with the mood log that it owns, or a standalone mood log. */
export type Version =
  | { entry: ExportedEntry; moodLog: ExportedMoodLog | null }
  | { entry: null; moodLog: ExportedMoodLog };

/** Its parameter is a JSON array. */
export const IS_LISTED = 'IN (SELECT value FROM json_each(?))';

type SharedFields = Pick<ExportedEntry, 'tagIds' | 'updatedAt' | 'deletedAt'>;

export function getMainRow(version: Version): ExportedEntry | ExportedMoodLog {
  return version.entry ? version.entry : version.moodLog;
}

export function getDay(version: Version): string {
  return version.entry ? version.entry.entryDate : version.moodLog.day;
}

export function getTimestamp(version: Version): number {
  return Date.parse(version.entry ? version.entry.writtenAt : version.moodLog.loggedAt);
}

export function isLive(version: Version): boolean {
  return getMainRow(version).deletedAt === null;
}

// `flatMap` takes several times as long as `map` and `filter`.
export function listEntries(versions: Version[]): ExportedEntry[] {
  return versions.map(({ entry }) => entry).filter((entry) => entry !== null);
}

export function listMoodLogs(versions: Version[]): ExportedMoodLog[] {
  return versions.map(({ moodLog }) => moodLog).filter((moodLog) => moodLog !== null);
}

export function listTexts({ entry, moodLog }: Version): string[] {
  return [entry?.title ?? '', entry?.body ?? '', moodLog?.note ?? ''];
}

export function listVersionPhotoIds({ entry }: Version): string[] {
  return entry?.photoIds ?? [];
}

/** Whether `version` has every photo of `other`, and every text of it whole in one of its own. */
export function containsContent(version: Version, other: Version): boolean {
  const texts = listTexts(version);
  const photoIds = listVersionPhotoIds(version);
  return (
    listTexts(other).every((otherText) => texts.some((text) => text.includes(otherText.trim()))) &&
    listVersionPhotoIds(other).every((id) => photoIds.includes(id))
  );
}

/** The `updatedAt` of a change that the merge itself makes to `row`. */
export function incrementEditTime(row: { updatedAt: string }): string {
  return formatInstant(Date.parse(row.updatedAt) + 1);
}

export function updateVersion(version: Version, changes: Partial<SharedFields>): Version {
  const { entry, moodLog } = version;
  if (!entry) return { entry, moodLog: { ...moodLog, ...changes } };
  return { entry: { ...entry, ...changes }, moodLog: moodLog && { ...moodLog, ...changes } };
}

export function replaceMoodLogId({ entry, moodLog }: Version, id: string): Version {
  if (!entry) return { entry, moodLog: { ...moodLog, id } };
  return { entry: { ...entry, moodLogId: moodLog && id }, moodLog: moodLog && { ...moodLog, id } };
}

/** Returns a separate record with the content of `version`. */
export function copyVersion(version: Version, createId: () => string): Version {
  const copy = replaceMoodLogId(version, createId());
  return copy.entry ? { ...copy, entry: { ...copy.entry, id: createId() } } : copy;
}

/** An owned log takes the date, tags and deleted state of its entry. */
export function listVersions({
  entries,
  moodLogs,
}: Pick<ExportedRecords, 'entries' | 'moodLogs'>): Version[] {
  const standaloneLogs = new Map(moodLogs.map((moodLog) => [moodLog.id, moodLog]));
  const entryVersions = entries.map((entry): Version => {
    const moodLog = standaloneLogs.get(entry.moodLogId ?? '');
    if (!moodLog) return { entry, moodLog: null };
    standaloneLogs.delete(moodLog.id);
    const { writtenAt: loggedAt, entryDate: day, utcOffsetMinutes, tagIds, deletedAt } = entry;
    return { entry, moodLog: { ...moodLog, loggedAt, day, utcOffsetMinutes, tagIds, deletedAt } };
  });
  return [
    ...entryVersions,
    ...[...standaloneLogs.values()].map((moodLog) => ({ entry: null, moodLog })),
  ];
}

export async function selectEntryVersions(
  sql: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<Version[]> {
  const entries = await selectRows(sql, ENTRY_TABLE, condition, parameters);
  const moodLogIds = entries.flatMap((entry) => entry.moodLogId ?? []);
  const moodLogs = await selectRowsIn(sql, MOOD_LOG_TABLE, 'id', moodLogIds);
  return listVersions({ entries, moodLogs });
}

export async function selectStandaloneLogVersions(
  sql: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<Version[]> {
  const standaloneCondition = `(${condition}) AND ${IS_STANDALONE_MOOD_LOG}`;
  const moodLogs = await selectRows(sql, MOOD_LOG_TABLE, standaloneCondition, parameters);
  return moodLogs.map((moodLog) => ({ entry: null, moodLog }));
}

/** `condition` can name only the columns that both `entries` and `mood_logs` have. */
export async function selectVersions(
  sql: SqlExecutor,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<Version[]> {
  return [
    ...(await selectEntryVersions(sql, condition, parameters)),
    ...(await selectStandaloneLogVersions(sql, condition, parameters)),
  ];
}
