export { useDeleteRecord } from './useDeleteRecord';
export const RecentlyDeletedScreen = () => null;
export const useExpiredRecordPurge = () => null;
