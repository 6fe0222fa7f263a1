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
  parseMoment,
  parseTimedRecord,
  readDayPage,
  readPage,
  readRecordPage,
  type Page,
} from './recordPages';
export type { RecordQuery } from './recordQuery';
export { IS_STANDALONE_MOOD_LOG, type RecordRow } from './recordSources';
export { countRecords } from './selectRecordRows';
