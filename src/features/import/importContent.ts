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
import type { MoodScore } from '@/domain/records';
import type { ProgressListener } from '@/lib/batches';
import type { SqlExecutor } from '@/services/databaseFile';

import { applyMoodScores } from './applyMoodScores';
import type { ImportContent } from './readImportFile';

export interface ImportPreview {
  summary: MergeSummary;
  /** The days of the file's records, or null when it has none. */
  dayRange: DayRange | null;
  preferencePlan: PreferencePlan;
}

export interface ImportChoices {
  restoresPreferences: boolean;
  addsDifferingVersions: boolean;
  /** Must hold every label of the content's `unknownMoods`. */
  scoresByLabel: ReadonlyMap<string, MoodScore>;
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
): Promise<ImportPreview> {
  const { conflictRule } = content.source;
  const summary = await planMerge(sql, content.records, { conflictRule, now });
  const preferencePlan = content.preferences
    ? await planPreferences(sql, content.preferences)
    : NO_PREFERENCE_CHANGES;
  return { summary, dayRange: findDayRange(content.records), preferencePlan };
}

export async function importContent(
  transaction: Transaction,
  content: ImportContent,
  { restoresPreferences, addsDifferingVersions, scoresByLabel }: ImportChoices,
  onProgress?: ProgressListener,
): Promise<MergeSummary> {
  if (restoresPreferences && content.preferences) {
    const { changes } = await planPreferences(transaction, content.preferences);
    await updateSettings(transaction, changes);
  }
  const records = applyMoodScores(content, scoresByLabel);
  const options = { conflictRule: content.source.conflictRule, addsDifferingVersions };
  return mergeRecords(transaction, records, options, onProgress);
}
