export { copyBackupIndex } from './copyBackupIndex';
export { findMatches, type SearchMatches } from './findMatches';
export { deferIndexing, indexBacklog } from './searchBacklog';
export { buildNumberCondition } from './searchSources';
export { updateSearchIndex } from './updateSearchIndex';
