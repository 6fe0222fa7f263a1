import type { ExportedEntry, ExportedMoodLog, ExportedRecords } from '@/domain/exportFormat';
import type { SqlExecutor } from '@/services/databaseFile';

import { planGratitude } from './planGratitude';
import { planTags } from './planTags';
import { listStoredGratitudeNotes, listStoredTags, readEditTimes } from './storedRecords';

/** `keepStored` is for a file that has no edit times of its own. */
export type ConflictRule = 'newerWins' | 'keepStored';

/** An entry and the mood log that it owns count once, as an entry. */
export interface MergeSummary {
  addedCounts: Record<keyof ExportedRecords, number>;
  updatedCount: number;
  /** Records that the merge puts in Recently deleted. */
  deletedCount: number;
  /** Entries, mood logs and gratitude notes whose stored version stays. */
  unchangedCount: number;
  hasChanges: boolean;
}

export interface MergePlan {
  /** The records to insert or replace. Their `tagIds` name tags that the merge leaves stored. */
  changes: ExportedRecords;
  summary: MergeSummary;
}

async function compareWithStored<Item extends ExportedEntry | ExportedMoodLog>(
  sql: SqlExecutor,
  table: 'entries' | 'mood_logs',
  records: Item[],
  canReplace: boolean,
) {
  const editTimes = await readEditTimes(sql, table, records);
  const changedRecords = records.filter(({ id, updatedAt }) => {
    const storedEditTime = editTimes.get(id);
    return storedEditTime === undefined || (canReplace && Date.parse(updatedAt) > storedEditTime);
  });
  const liveRecords = changedRecords.filter((record) => record.deletedAt === null);
  const updatedCount = liveRecords.filter((record) => editTimes.has(record.id)).length;
  return {
    changedRecords,
    updatedCount,
    addedCount: liveRecords.length - updatedCount,
    deletedCount: changedRecords.length - liveRecords.length,
    unchangedCount: records.length - changedRecords.length,
  };
}

/** An owned log is written exactly when its entry is, and has the entry's date, tags and state. */
function listOwnedMoodLogs(entries: ExportedEntry[], moodLogs: ExportedMoodLog[]) {
  const entriesByMoodLogId = new Map(entries.map((entry) => [entry.moodLogId, entry]));
  return moodLogs.flatMap((moodLog): ExportedMoodLog[] => {
    const entry = entriesByMoodLogId.get(moodLog.id);
    if (!entry) return [];
    const { writtenAt: loggedAt, entryDate: day, utcOffsetMinutes, tagIds, deletedAt } = entry;
    return [{ ...moodLog, loggedAt, day, utcOffsetMinutes, tagIds, deletedAt }];
  });
}

/** Decides what a merge of `records` changes, and writes nothing. */
export async function planMerge(
  sql: SqlExecutor,
  records: ExportedRecords,
  conflictRule: ConflictRule,
): Promise<MergePlan> {
  const canReplace = conflictRule === 'newerWins';
  const tags = planTags(records.tags, await listStoredTags(sql), canReplace);
  const gratitude = planGratitude(records.gratitudeNotes, await listStoredGratitudeNotes(sql));

  // A file can already hold an overflow entry, from the same merge in the other direction.
  const entriesById = new Map(
    [...gratitude.overflowEntries, ...records.entries].map((entry) => [entry.id, entry]),
  );
  const entries = await compareWithStored(sql, 'entries', [...entriesById.values()], canReplace);

  const ownedLogIds = new Set(records.entries.map((entry) => entry.moodLogId));
  const standaloneLogs = records.moodLogs.filter((moodLog) => !ownedLogIds.has(moodLog.id));
  const moodLogs = await compareWithStored(sql, 'mood_logs', standaloneLogs, canReplace);
  const ownedLogs = listOwnedMoodLogs(entries.changedRecords, records.moodLogs);

  const replaceTagIds = <Item extends { tagIds: string[] }>(record: Item): Item => ({
    ...record,
    tagIds: record.tagIds.map((id) => tags.replacementIds.get(id) ?? id),
  });
  const changes: ExportedRecords = {
    tags: [...tags.updatedTags, ...tags.addedTags],
    moodLogs: [...moodLogs.changedRecords, ...ownedLogs].map(replaceTagIds),
    entries: entries.changedRecords.map(replaceTagIds),
    gratitudeNotes: [...gratitude.updatedNotes, ...gratitude.addedNotes],
  };

  const updatedTagAndNoteCount = tags.updatedTags.length + gratitude.updatedNotes.length;
  const unchangedNoteCount = records.gratitudeNotes.length - changes.gratitudeNotes.length;
  const summary: MergeSummary = {
    addedCounts: {
      entries: entries.addedCount,
      moodLogs: moodLogs.addedCount,
      gratitudeNotes: gratitude.addedNotes.length,
      tags: tags.addedTags.length,
    },
    updatedCount: entries.updatedCount + moodLogs.updatedCount + updatedTagAndNoteCount,
    deletedCount: entries.deletedCount + moodLogs.deletedCount,
    unchangedCount: entries.unchangedCount + moodLogs.unchangedCount + unchangedNoteCount,
    hasChanges: Object.values(changes).some((changedRecords) => changedRecords.length > 0),
  };
  return { changes, summary };
}
