import { createContext, use } from 'react';

import type { Database } from '@/db/database';
import type { DraftStore } from '@/db/drafts';
import type { Settings } from '@/domain/settings';
import { createRequiredContext } from '@/services/requiredContext';

/** The opened storage. It stays open while the app is locked. */
export interface Journal {
  database: Database;
  drafts: DraftStore;
  initialSettings: Settings;
}

export const [JournalContext, useJournal] = createRequiredContext<Journal>('JournalContext');

export const IsLockedContext = createContext(false);

/** Screens stay mounted under the lock screen. Native dialogs must close while this is true. */
export function useIsLocked(): boolean {
  return use(IsLockedContext);
}
