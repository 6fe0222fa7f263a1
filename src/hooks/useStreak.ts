import { getStreakSummary } from '@/db/streaks';

import { useToday } from './useClock';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useStreakQuery() {
  const today = useToday();
  return useDatabaseQuery(['streak', today], (sql) => getStreakSummary(sql, today));
}
