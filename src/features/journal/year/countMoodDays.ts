import { MOOD_SCORES, type MoodScore } from '@/domain/records';

export interface MoodDayCounts {
  countsByScore: Map<MoodScore, number>;
  dayCount: number;
  /** The higher score wins a tie. Undefined when no day has a mood. */
  commonestScore: MoodScore | undefined;
}

/** `scores` has one item per day, undefined for a day without a mood. */
export function countMoodDays(scores: (MoodScore | undefined)[]): MoodDayCounts {
  const moodScores = scores.filter((score) => score !== undefined);
  const countsByScore = new Map<MoodScore, number>();
  for (const score of moodScores) countsByScore.set(score, (countsByScore.get(score) ?? 0) + 1);
  const highestCount = Math.max(...countsByScore.values());
  return {
    countsByScore,
    dayCount: moodScores.length,
    commonestScore: MOOD_SCORES.findLast((score) => countsByScore.get(score) === highestCount),
  };
}
