export { readStoredScores } from './matchImportedVersions';
export type { ConflictRule, MergeOptions } from './mergeContext';
export type { PhotoReader } from './mergePhotos';
export { mergeRecords, mergeSource, planMerge, planSourceMerge } from './mergeRecords';
export { createDatabaseSource, type MergeSource } from './mergeSource';
export type { MergeSummary } from './mergeSummary';
export { planPreferences, type PreferencePlan } from './planPreferences';
