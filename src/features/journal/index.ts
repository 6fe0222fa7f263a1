export { JournalScreen } from './JournalScreen';
export { DayRecords, useDayRecords } from './records/DayRecords';
export { RecordList, type RecordListRow } from './records/RecordList';
export { useRecordOpener } from './records/useRecordOpener';
export { useJournalLink } from './useJournalLink';
