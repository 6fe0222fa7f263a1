import { mergeRecords, planMerge, type MergeSummary } from '@/db/merge';
import { getPremiumPurchase } from '@/db/purchases';
import { getSettings, updateSettings } from '@/db/settings';
import type { Transaction } from '@/db/write';
import type { DayRange } from '@/domain/day';
import { preferencesSchema, type ExportedRecords, type Preferences } from '@/domain/exportFormat';
import type { MoodScore } from '@/domain/records';
import type { ProgressListener } from '@/lib/batches';
import type { SqlExecutor } from '@/services/databaseFile';

import { applyMoodScores } from './convertDaylioRows';
import type { ImportContent } from './readImportFile';

export interface ImportPreview {
  summary: MergeSummary;
  /** The days of the file's records, or null when it has none. */
  dayRange: DayRange | null;
  /** The preferences that the file can restore and that differ from the current ones. */
  preferenceChanges: Partial<Preferences>;
}

export interface ImportChoices {
  restoresPreferences: boolean;
  /** Must hold every label of a Daylio file's `unknownMoods`. */
  scoresByLabel: ReadonlyMap<string, MoodScore>;
}

const CONFLICT_RULES = { maknun: 'newerWins', daylio: 'keepStored' } as const;
const PREFERENCE_NAMES = preferencesSchema.keyof().options;
const PREMIUM_PREFERENCE_NAMES: (keyof Preferences)[] = ['themeId', 'iconId'];

async function readPreferenceChanges(
  sql: SqlExecutor,
  content: ImportContent,
): Promise<Partial<Preferences>> {
  if (content.format !== 'maknun') return {};
  const settings = await getSettings(sql);
  const isPremium = (await getPremiumPurchase(sql)).state === 'owned';
  const changedNames = PREFERENCE_NAMES.filter(
    (name) =>
      JSON.stringify(content.preferences[name]) !== JSON.stringify(settings[name]) &&
      (isPremium || !PREMIUM_PREFERENCE_NAMES.includes(name)),
  );
  return Object.fromEntries(changedNames.map((name) => [name, content.preferences[name]]));
}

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
): Promise<ImportPreview> {
  const { summary } = await planMerge(sql, content.records, CONFLICT_RULES[content.format]);
  const preferenceChanges = await readPreferenceChanges(sql, content);
  return { summary, dayRange: findDayRange(content.records), preferenceChanges };
}

export async function importContent(
  transaction: Transaction,
  content: ImportContent,
  { restoresPreferences, scoresByLabel }: ImportChoices,
  onProgress?: ProgressListener,
): Promise<MergeSummary> {
  if (restoresPreferences) {
    await updateSettings(transaction, await readPreferenceChanges(transaction, content));
  }
  const records =
    content.format === 'daylio' ? applyMoodScores(content, scoresByLabel) : content.records;
  return mergeRecords(transaction, records, CONFLICT_RULES[content.format], onProgress);
}
