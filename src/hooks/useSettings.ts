import { replaceEqualDeep } from '@tanstack/react-query';

import { getSettings, updateSettings } from '@/db/settings';
import type { Settings } from '@/domain/settings';

import { useJournal } from './JournalContext';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useSettings(): Settings {
  const { initialSettings } = useJournal();
  const { data } = useDatabaseQuery(['settings'], getSettings, {
    placeholderData: initialSettings,
    // An equal first result keeps the identity of `initialSettings`, so the app does not render again.
    structuralSharing: (previous, next) => replaceEqualDeep(previous ?? initialSettings, next),
  });
  return data ?? initialSettings;
}

export function useUpdateSettings() {
  return useDatabaseMutation(updateSettings);
}
