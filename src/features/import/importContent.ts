import {
  mergeRecords,
  planMerge,
  planPreferences,
  type MergeSummary,
  type PreferencePlan,
} from '@/db/merge';
import { deferIndexing } from '@/db/search';
import { updateSettings } from '@/db/settings';
import type { Transaction } from '@/db/write';
import type { DayRange } from '@/domain/day';
import type { ExportedRecords } from '@/domain/exportFormat';
import type { Moment } from '@/domain/moment';
import type { ProgressListener } from '@/lib/batches';
import type { SqlExecutor } from '@/services/databaseFile';

import { applyMoodScores, readPreviousScores, type ScoresByLabel } from './moodScores';
import type { ImportContent } from './readImportFile';
import type { OmissionCounts } from './sources/importSource';

export interface ImportPreview {
  summary: MergeSummary;
  /** The days of the file's records, or null when it has none. */
  dayRange: DayRange | null;
  preferencePlan: PreferencePlan;
  omissionCounts: OmissionCounts;
  /** The faces that an earlier import chose. `summary` assumes that they stay. */
  previousScoresByLabel: ScoresByLabel;
}

export interface ImportChoices {
  restoresPreferences: boolean;
  addsDifferingVersions: boolean;
  /** Must hold every label of the content's `unknownMoods`. */
  scoresByLabel: ScoresByLabel;
}

export const DEFAULT_IMPORT_CHOICES: ImportChoices = {
  restoresPreferences: true,
  addsDifferingVersions: false,
  scoresByLabel: new Map(),
};

const NO_PREFERENCE_CHANGES: PreferencePlan = { changes: {}, skipsPremiumAppearance: false };

function findDayRange({ entries, moodLogs, gratitudeNotes }: ExportedRecords): DayRange | null {
  const days = new Set([
    ...entries.map((entry) => entry.entryDate),
    ...moodLogs.map((moodLog) => moodLog.day),
    ...gratitudeNotes.map((note) => note.day),
  ]);
  const sortedDays = [...days].sort();
  const [firstDay, lastDay] = [sortedDays.at(0), sortedDays.at(-1)];
  return firstDay && lastDay ? { firstDay, lastDay } : null;
}

/** Adds the photos that the merge found missing or unreadable to those that the source counted. */
export function addUnreadablePhotos(
  counts: OmissionCounts | undefined,
  { unreadablePhotoCount }: MergeSummary,
): OmissionCounts {
  return { ...counts, missingPhotos: (counts?.missingPhotos ?? 0) + unreadablePhotoCount };
}

export async function previewImport(
  sql: SqlExecutor,
  content: ImportContent,
  now: Moment,
  onProgress?: ProgressListener,
): Promise<ImportPreview> {
  const { conflictRule } = content.source;
  const previousScoresByLabel = await readPreviousScores(sql, content);
  const records = applyMoodScores(content, previousScoresByLabel);
  const hasPhoto = (id: string) => content.photoMembersById.has(id);
  const summary = await planMerge(sql, records, { conflictRule, now, hasPhoto }, onProgress);
  const preferencePlan = content.preferences
    ? await planPreferences(sql, content.preferences)
    : NO_PREFERENCE_CHANGES;
  return {
    summary,
    dayRange: findDayRange(records),
    preferencePlan,
    omissionCounts: addUnreadablePhotos(content.omissionCounts, summary),
    previousScoresByLabel,
  };
}

/** Leaves the added text to `indexBacklog`, or to the next search. */
export async function importContent(
  transaction: Transaction,
  content: ImportContent,
  { restoresPreferences, addsDifferingVersions, scoresByLabel }: ImportChoices,
  onProgress?: ProgressListener,
): Promise<MergeSummary> {
  const unscoredIndex = content.unknownMoods.findIndex(({ label }) => !scoresByLabel.has(label));
  if (unscoredIndex >= 0) {
    throw new Error(`scoresByLabel has no score for unknownMoods[${unscoredIndex}].`);
  }
  if (restoresPreferences && content.preferences) {
    const { changes } = await planPreferences(transaction, content.preferences);
    await updateSettings(transaction, changes);
  }
  const records = applyMoodScores(content, scoresByLabel);
  const { source, readPhoto } = content;
  const options = { conflictRule: source.conflictRule, addsDifferingVersions, readPhoto };
  const summary = await mergeRecords(transaction, records, options, onProgress);
  await deferIndexing(transaction);
  return summary;
}
