import { FEELING_SCORES, isFeelingKey } from './feelings';
import type { MoodScore, Tag } from './records';

export interface TagUsage {
  useCount: number;
  /** Null when no mood log has the tag. */
  meanScore: number | null;
}

/** How many whole steps a feeling is from `score`. The user's own feeling has its logs' mean. */
function getScoreDistance(tag: Tag, usage: TagUsage | undefined, score: MoodScore | null): number {
  if (tag.kind !== 'feeling' || score === null) return 0;
  const usualScore = isFeelingKey(tag.starterKey)
    ? FEELING_SCORES[tag.starterKey]
    : usage?.meanScore;
  return Math.floor(Math.abs((usualScore ?? score) - score));
}

/** Returns `tags` with the feelings that fit `score` first, and then the most used first. */
export function sortTags(
  tags: Tag[],
  usageById: Map<string, TagUsage>,
  score: MoodScore | null,
): Tag[] {
  return tags
    .map((tag) => {
      const usage = usageById.get(tag.id);
      return { tag, distance: getScoreDistance(tag, usage, score), useCount: usage?.useCount ?? 0 };
    })
    .sort((first, second) => first.distance - second.distance || second.useCount - first.useCount)
    .map(({ tag }) => tag);
}
