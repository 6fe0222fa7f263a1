import { MOOD_SCORES } from '../records';
import {
  subtractScoreTotal,
  sumScoreCounts,
  type ScoreCounts,
  type ScoreTotal,
} from './scoreTotals';

// docs/insights.md derives the test and gives its measured error rates.

/** The accepted probability that random scores make any group of one card significant. */
const SIGNIFICANCE_LEVEL = 0.02;

/** A significant difference needs this many logs inside the group, and as many outside it. */
export const MIN_CLAIM_LOG_COUNT = 8;

/** A large journal makes smaller differences significant, but nobody would feel them. */
const MIN_CLAIM_DIFFERENCE = 0.2;

/** A sum of scores is an integer, and the normal distribution is continuous. */
const CONTINUITY_CORRECTION = 0.5;

/** All the logs of a range. */
export interface Population {
  scoreCounts: ScoreCounts;
  /** The sum over days of (the day's score sum - its log count x the range's mean) squared. */
  dailySquaredDeviation: number;
}

export interface Comparison {
  /** The mean inside the group minus the mean outside it, unrounded. */
  difference: number;
  isSignificant: boolean;
}

/** The logs of one day tend to be alike, which makes them weaker evidence than independent logs. */
function estimateScoreVariance({ scoreCounts, dailySquaredDeviation }: Population): number {
  const { logCount, scoreSum } = sumScoreCounts(scoreCounts);
  const squaredDeviation = MOOD_SCORES.reduce(
    (sum, score) => sum + scoreCounts[score] * (score - scoreSum / logCount) ** 2,
    0,
  );
  return Math.max(squaredDeviation, dailySquaredDeviation) / (logCount - 1);
}

/** Mills' upper bound of the normal distribution's two tails beyond `zScore`. */
function boundTailProbability(zScore: number): number {
  if (zScore <= 0) return 1;
  return Math.min(1, (2 * Math.exp(-(zScore ** 2) / 2)) / (zScore * Math.sqrt(2 * Math.PI)));
}

/** The probability that as many logs, drawn at random, have a sum this far from the expected one. */
export function calculatePValue(group: ScoreTotal, population: Population): number {
  const { logCount, scoreSum } = sumScoreCounts(population.scoreCounts);
  const share = group.logCount / logCount;
  const deviation = Math.abs(group.scoreSum - share * scoreSum) - CONTINUITY_CORRECTION;
  const sumVariance = group.logCount * (1 - share) * estimateScoreVariance(population);
  return boundTailProbability(deviation / Math.sqrt(sumVariance));
}

/**
 * Compares each group with the other logs of `population`, largest absolute difference first. The
 * level is divided among the groups (Bonferroni). A group of no log or of every log is left out.
 */
export function compareGroups<Group extends ScoreTotal>(
  groups: Group[],
  population: Population,
): (Group & Comparison)[] {
  const total = sumScoreCounts(population.scoreCounts);
  const isTestable = ({ logCount }: ScoreTotal) =>
    Math.min(logCount, total.logCount - logCount) >= MIN_CLAIM_LOG_COUNT;
  const testCount = groups.filter(isTestable).length;

  return groups
    .filter(({ logCount }) => logCount > 0 && logCount < total.logCount)
    .map((group) => {
      const rest = subtractScoreTotal(total, group);
      const difference = group.scoreSum / group.logCount - rest.scoreSum / rest.logCount;
      const isSignificant =
        isTestable(group) &&
        Math.abs(difference) >= MIN_CLAIM_DIFFERENCE &&
        calculatePValue(group, population) <= SIGNIFICANCE_LEVEL / testCount;
      return { ...group, difference, isSignificant };
    })
    .sort((first, second) => Math.abs(second.difference) - Math.abs(first.difference));
}
