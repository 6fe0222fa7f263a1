import { MOOD_SCORES, roundToTenths, type MoodScore } from '../records';

/** A range with fewer logs shows no chart and no mean. */
export const MIN_CHART_LOG_COUNT = 3;

export type ScoreCounts = Record<MoodScore, number>;

export interface ScoreTotal {
  logCount: number;
  scoreSum: number;
}

export type PrevailingMood = 'great' | 'good' | 'okay' | 'low' | 'mixed';

/** The narrowest description comes first. */
const MOOD_BANDS: { name: PrevailingMood; scores: MoodScore[] }[] = [
  { name: 'great', scores: [5] },
  { name: 'good', scores: [4, 5] },
  { name: 'okay', scores: [3] },
  { name: 'low', scores: [1, 2] },
];

export function addScoreTotals(totals: ScoreTotal[]): ScoreTotal {
  return {
    logCount: totals.reduce((sum, total) => sum + total.logCount, 0),
    scoreSum: totals.reduce((sum, total) => sum + total.scoreSum, 0),
  };
}

export function subtractScoreTotal(whole: ScoreTotal, part: ScoreTotal): ScoreTotal {
  return { logCount: whole.logCount - part.logCount, scoreSum: whole.scoreSum - part.scoreSum };
}

export function sumScoreCounts(scoreCounts: ScoreCounts): ScoreTotal {
  return addScoreTotals(
    MOOD_SCORES.map((score) => ({
      logCount: scoreCounts[score],
      scoreSum: scoreCounts[score] * score,
    })),
  );
}

/** Rounded to 1 decimal place. */
export function calculateMeanScore({ logCount, scoreSum }: ScoreTotal): number {
  return roundToTenths(scoreSum / logCount);
}

/** Null when `total` has fewer than `MIN_CHART_LOG_COUNT` logs. */
export function findMeanScore(total: ScoreTotal): number | null {
  return total.logCount < MIN_CHART_LOG_COUNT ? null : calculateMeanScore(total);
}

/** Subtracts the means as they are shown, so the change agrees with both periods' screens. */
export function calculateMeanChange(current: ScoreTotal, previous: ScoreTotal): number | null {
  const previousMean = findMeanScore(previous);
  return previousMean === null ? null : roundToTenths(calculateMeanScore(current) - previousMean);
}

/** Names the band that holds more than half of the logs. A mean of 3 can come from 1s and 5s. */
export function findPrevailingMood(scoreCounts: ScoreCounts): PrevailingMood {
  const { logCount } = sumScoreCounts(scoreCounts);
  const majorityBand = MOOD_BANDS.find(
    ({ scores }) => scores.reduce((sum, score) => sum + scoreCounts[score], 0) > logCount / 2,
  );
  return majorityBand?.name ?? 'mixed';
}
