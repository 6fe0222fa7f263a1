import { getSettings, updateSettings } from '@/db/settings';
import type { Settings } from '@/domain/settings';

import { useJournal } from './JournalContext';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useSettings(): Settings {
  const { initialSettings } = useJournal();
  return useDatabaseQuery(['settings'], getSettings).data ?? initialSettings;
}

export function useUpdateSettings() {
  return useDatabaseMutation(updateSettings);
}
