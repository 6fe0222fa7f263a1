export { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
export { useDeleteRecord } from './useDeleteRecord';
export { useExpiredRecordPurge } from './useExpiredRecordPurge';
