import {
  mergeRecords,
  planMerge,
  planPreferences,
  type MergeSummary,
  type PreferencePlan,
} from '@/db/merge';
import { updateSettings } from '@/db/settings';
import type { Transaction } from '@/db/write';
import type { DayRange } from '@/domain/day';
import type { ExportedRecords } from '@/domain/exportFormat';
import type { Moment } from '@/domain/moment';
import type { ProgressListener } from '@/lib/batches';
import type { SqlExecutor } from '@/services/databaseFile';

import { applyMoodScores, readPreviousScores, type ScoresByLabel } from './moodScores';
import type { ImportContent } from './readImportFile';

export interface ImportPreview {
  summary: MergeSummary;
  /** The days of the file's records, or null when it has none. */
  dayRange: DayRange | null;
  preferencePlan: PreferencePlan;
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

export async function previewImport(
  sql: SqlExecutor,
  content: ImportContent,
  now: Moment,
  onProgress?: ProgressListener,
): Promise<ImportPreview> {
  const { conflictRule } = content.source;
  const previousScoresByLabel = await readPreviousScores(sql, content);
  const records = applyMoodScores(content, previousScoresByLabel);
  const summary = await planMerge(sql, records, { conflictRule, now }, onProgress);
  const preferencePlan = content.preferences
    ? await planPreferences(sql, content.preferences)
    : NO_PREFERENCE_CHANGES;
  return { summary, dayRange: findDayRange(records), preferencePlan, previousScoresByLabel };
}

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
  const options = { conflictRule: content.source.conflictRule, addsDifferingVersions };
  return mergeRecords(transaction, records, options, onProgress);
}
