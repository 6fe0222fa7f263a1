export { mergeRecords } from './mergeRecords';
export { planMerge, type ConflictRule, type MergeSummary } from './planMerge';
export { planPreferences, type PreferencePlan } from './planPreferences';
