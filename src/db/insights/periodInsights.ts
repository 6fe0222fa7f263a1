import type { DayKey } from '@/domain/day';
import type { Adjustments } from '@/domain/hijri';
import {
  analyzeRhythm,
  calculateTagImpacts,
  getPeriodRange,
  getRamadanRanges,
  subtractScoreTotal,
  type PeriodSelection,
  type RamadanComparison,
  type Rhythm,
  type TagImpact,
} from '@/domain/insights';
import type { SqlExecutor } from '@/services/databaseFile';

import { readMoodSummary, type MoodSummary } from './moodSummary';
import { listRhythmCells } from './rhythmCells';
import { readPopulation, sumScores } from './scoreTotals';
import {
  countLogsByTag,
  countMoodlessEntriesByTag,
  rankTags,
  sumScoresByTag,
  type TagFrequency,
} from './tagTotals';

interface InsightsRequest {
  selection: PeriodSelection;
  today: DayKey;
  adjustments: Adjustments;
  isPremium: boolean;
}

export interface PremiumInsights {
  tagImpacts: TagImpact[];
  rhythm: Rhythm;
  ramadan: RamadanComparison;
}

export interface PeriodInsights {
  summary: MoodSummary;
  /** Most frequent first. */
  tagFrequencies: TagFrequency[];
  /** Null for a free user, for whom its statements do not run. */
  premium: PremiumInsights | null;
}

async function readRamadanComparison(
  sql: SqlExecutor,
  { today, adjustments }: InsightsRequest,
): Promise<RamadanComparison> {
  const ranges = getRamadanRanges(today, adjustments);
  const latest = await sumScores(sql, { range: ranges.latest });
  const previous = await sumScores(sql, { range: ranges.previous });
  const year = await sumScores(sql, { range: ranges.year });
  return { ranges, latest, previous, restOfYear: subtractScoreTotal(year, latest) };
}

/** Reads every card of the Insights tab. Null when the period has too few logs for a chart. */
export async function readPeriodInsights(
  sql: SqlExecutor,
  request: InsightsRequest,
): Promise<PeriodInsights | null> {
  const summary = await readMoodSummary(sql, request);
  if (!summary) return null;
  const range = getPeriodRange(request.selection, request.today);
  const entryCounts = await countMoodlessEntriesByTag(sql, range);

  if (!request.isPremium) {
    const logCounts = await countLogsByTag(sql, { range });
    return { summary, tagFrequencies: rankTags([...logCounts, ...entryCounts]), premium: null };
  }

  const tagTotals = await sumScoresByTag(sql, range);
  const logCounts = tagTotals.map((total) => ({ ...total, recordCount: total.logCount }));
  const population = await readPopulation(sql, range, summary.scoreCounts);
  return {
    summary,
    tagFrequencies: rankTags([...logCounts, ...entryCounts]),
    premium: {
      tagImpacts: calculateTagImpacts(tagTotals, population),
      rhythm: analyzeRhythm(await listRhythmCells(sql, range), population),
      ramadan: await readRamadanComparison(sql, request),
    },
  };
}
