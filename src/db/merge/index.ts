export { mergeRecords } from './mergeRecords';
export { planMerge, type ConflictRule, type MergeSummary } from './planMerge';
