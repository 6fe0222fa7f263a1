import type { ExportedRecords } from '@/domain/exportFormat';
import type { MoodScore } from '@/domain/records';

import type { SourceContent } from './sources/importSource';

/** Throws when `scoresByLabel` lacks a label of `unknownMoods`. */
export function applyMoodScores(
  { records, unknownMoods }: SourceContent,
  scoresByLabel: ReadonlyMap<string, MoodScore>,
): ExportedRecords {
  const scoresById = new Map<string, MoodScore>();
  for (const [index, { label, moodLogIds }] of unknownMoods.entries()) {
    const score = scoresByLabel.get(label);
    if (!score) throw new Error(`scoresByLabel has no score for unknownMoods[${index}].`);
    for (const id of moodLogIds) scoresById.set(id, score);
  }
  const moodLogs = records.moodLogs.map((moodLog) => {
    const score = scoresById.get(moodLog.id);
    return score ? { ...moodLog, score } : moodLog;
  });
  return { ...records, moodLogs };
}
