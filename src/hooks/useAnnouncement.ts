import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsLocked } from './JournalContext';

/** Has the screen reader speak each new `message`. The alert role alone speaks nothing on a phone. */
export function useAnnouncement(message: string | null): void {
  const isLocked = useIsLocked();
  useEffect(() => {
    if (message && !isLocked) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isLocked]);
}
