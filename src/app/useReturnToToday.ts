import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useIsLocked } from '@/hooks/JournalContext';
import type { StackRoutes } from '@/hooks/navigation';
import { useServices } from '@/services/ServicesContext';

/** Opens Today under the lock screen, unless a screen above the tabs or a resume hold was active. */
export function useReturnToToday(
  navigation: NavigationContainerRef<StackRoutes>,
  resumeHolds: Set<symbol>,
): void {
  const { appState } = useServices();
  const isLocked = useIsLocked();
  // With an auto-lock delay the lock comes on return, when a system screen's hold has ended.
  const wasHeldOnLeavingRef = useRef(false);

  useEffect(
    () =>
      appState.subscribe((status) => {
        if (status === 'background') wasHeldOnLeavingRef.current = resumeHolds.size > 0;
      }),
    [appState, resumeHolds],
  );

  useEffect(() => {
    if (!isLocked || wasHeldOnLeavingRef.current || !navigation.isReady()) return;
    if (navigation.getRootState()?.index === 0) navigation.navigate('Tabs', { screen: 'Today' });
  }, [isLocked, navigation]);
}
