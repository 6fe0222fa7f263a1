export type { RecordFilter } from './recordFilter';
export {
  getDayEndKey,
  getDayStartKey,
  getKeyAfter,
  getRecordKey,
  type RecordKey,
} from './recordKeys';
export {
  listRecords,
  parseTimedFields,
  parseTimedRecord,
  readDayPage,
  readPage,
  readRecordPage,
  type Page,
} from './recordPages';
export { IS_STANDALONE_MOOD_LOG, type RecordRow } from './recordSources';
export { countRecords, type RecordQuery } from './selectRecordRows';
