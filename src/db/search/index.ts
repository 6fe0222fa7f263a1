export { copyBackupIndex } from './copyBackupIndex';
export { findMatches, type SearchMatches } from './findMatches';
export { buildNumberCondition } from './searchSources';
export { updateSearchIndex } from './updateSearchIndex';
