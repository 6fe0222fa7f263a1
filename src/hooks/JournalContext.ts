import { createContext, use } from 'react';

import { createRequiredContext } from '@/services/requiredContext';
import type { JournalStorage } from '@/session/journalStorage';

export const [JournalContext, useJournal] = createRequiredContext<JournalStorage>('JournalContext');

export const IsLockedContext = createContext(false);

/** Screens stay mounted under the lock screen. Native dialogs must close while this is true. */
export function useIsLocked(): boolean {
  return use(IsLockedContext);
}
