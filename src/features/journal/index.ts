export { JournalScreen } from './JournalScreen';
export { RecordList, type RecordListRow } from './records/RecordList';
