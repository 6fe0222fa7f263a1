import { calculateTagImpacts, getPeriodRange, type TagImpact } from '@/domain/insights';
import type { SqlExecutor } from '@/services/databaseFile';

import { readMoodSummary, type MoodSummary, type SummaryRequest } from './moodSummary';
import { countScores, readPopulation } from './scoreTotals';
import { countLogsByTag, rankTags, sumScoresByTag, type TagFrequency } from './tagTotals';

export interface TagInsights {
  /** Of the logs that have the tag. */
  summary: MoodSummary;
  /** Undefined when the tag is on too few logs, or on all of them. */
  tagImpact: TagImpact | undefined;
  /** The other tags of those logs, most frequent first. */
  companions: TagFrequency[];
}

/** Null when the tag has too few logs in the period for a chart. */
export async function readTagInsights(
  sql: SqlExecutor,
  request: Required<SummaryRequest>,
): Promise<TagInsights | null> {
  const summary = await readMoodSummary(sql, request);
  if (!summary) return null;
  const { selection, today, tagId } = request;
  const range = getPeriodRange(selection, today);
  const population = await readPopulation(sql, range, await countScores(sql, { range }));
  // The user chose this tag from the ranked list, so its test still counts all the tags.
  const tagImpacts = calculateTagImpacts(await sumScoresByTag(sql, range), population);
  const tagCounts = await countLogsByTag(sql, { range, tagId });
  return {
    summary,
    tagImpact: tagImpacts.find(({ tag }) => tag.id === tagId),
    companions: rankTags(tagCounts.filter(({ id }) => id !== tagId)),
  };
}
