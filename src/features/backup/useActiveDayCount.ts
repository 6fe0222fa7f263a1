import { countActiveDays } from '@/db/backup';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useActiveDayCount() {
  return useDatabaseQuery(['activeDayCount'], countActiveDays);
}
