export { JournalScreen } from './JournalScreen';
export { RecordList, type RecordListRow } from './records/RecordList';
export { useRecordOpener } from './records/useRecordOpener';
