export { copyBackupIndex } from './copyBackupIndex';
export { filterByPhrases } from './filterByPhrases';
export { findMatches, type SearchMatches } from './findMatches';
export { deferIndexing, indexBacklog } from './searchBacklog';
export { buildNumberCondition, SEARCH_SOURCES } from './searchSources';
export { updateSearchIndex } from './updateSearchIndex';
