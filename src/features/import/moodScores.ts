import { readStoredScores } from '@/db/merge';
import type { ExportedRecords } from '@/domain/exportFormat';
import { MOOD_SCORES, type MoodScore } from '@/domain/records';
import type { SqlExecutor } from '@/services/databaseFile';

import type { SourceContent } from './sources/importSource';

export type ScoresByLabel = ReadonlyMap<string, MoodScore>;

function findMostCommonScore(scores: MoodScore[]): MoodScore {
  const countUses = (score: MoodScore) => scores.filter((other) => other === score).length;
  return MOOD_SCORES.reduce((best, score) => (countUses(score) > countUses(best) ? score : best));
}

/** Returns the score that an earlier import gave to each unknown mood, also under another label. */
export async function readPreviousScores(
  sql: SqlExecutor,
  { records, unknownMoods }: SourceContent,
): Promise<ScoresByLabel> {
  const scoresByLabel = new Map<string, MoodScore>();
  if (unknownMoods.length === 0) return scoresByLabel;
  const scoresByLogId = await readStoredScores(sql, records);
  for (const { label, moodLogIds } of unknownMoods) {
    const scores = moodLogIds.flatMap((id) => scoresByLogId.get(id) ?? []);
    if (scores.length > 0) scoresByLabel.set(label, findMostCommonScore(scores));
  }
  return scoresByLabel;
}

/** A mood that `scoresByLabel` lacks keeps its provisional score. */
export function applyMoodScores(
  { records, unknownMoods }: SourceContent,
  scoresByLabel: ScoresByLabel,
): ExportedRecords {
  const scoresById = new Map<string, MoodScore | undefined>();
  for (const { label, moodLogIds } of unknownMoods) {
    for (const id of moodLogIds) scoresById.set(id, scoresByLabel.get(label));
  }
  const moodLogs = records.moodLogs.map((moodLog) => {
    const score = scoresById.get(moodLog.id);
    return score ? { ...moodLog, score } : moodLog;
  });
  return { ...records, moodLogs };
}
