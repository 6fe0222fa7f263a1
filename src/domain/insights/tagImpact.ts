import { roundToTenths, type Tag } from '../records';
import {
  calculateMeanScore,
  subtractScoreTotal,
  sumScoreCounts,
  type ScoreTotal,
} from './scoreTotals';
import { compareGroups, type Population } from './significance';

/** A tag with fewer logs in the range has no impact value. */
export const MIN_TAG_LOG_COUNT = 5;

export type TagSummary = Pick<Tag, 'id' | 'name' | 'emoji' | 'kind'>;

export type TagScoreTotal = TagSummary & ScoreTotal;

/** Each mean and the impact are rounded to 1 decimal place. */
export interface TagImpact {
  tag: TagSummary;
  /** The mean score with the tag minus the mean score without it. */
  impact: number;
  isSignificant: boolean;
  taggedMean: number;
  untaggedMean: number;
  taggedLogCount: number;
  untaggedLogCount: number;
}

/** Sorts by absolute impact, largest first. A tag on every log has nothing to be compared with. */
export function calculateTagImpacts(
  tagTotals: TagScoreTotal[],
  population: Population,
): TagImpact[] {
  const total = sumScoreCounts(population.scoreCounts);
  const eligibleTotals = tagTotals.filter(({ logCount }) => logCount >= MIN_TAG_LOG_COUNT);
  return compareGroups(eligibleTotals, population).map((comparison) => {
    const { logCount, scoreSum, difference, isSignificant, ...tag } = comparison;
    const untaggedTotal = subtractScoreTotal(total, comparison);
    return {
      tag,
      impact: roundToTenths(difference),
      isSignificant,
      taggedMean: calculateMeanScore({ logCount, scoreSum }),
      untaggedMean: calculateMeanScore(untaggedTotal),
      taggedLogCount: logCount,
      untaggedLogCount: untaggedTotal.logCount,
    };
  });
}
