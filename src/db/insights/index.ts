export { findFirstLogDay, type MoodSummary } from './moodSummary';
export { readPeriodInsights, type PeriodInsights, type PremiumInsights } from './periodInsights';
export { countScores } from './scoreTotals';
export type { TagFrequency } from './tagTotals';
export { readTagInsights, type TagInsights } from './tagInsights';
