import { useCallback, useSyncExternalStore } from 'react';

import type { DayKey } from '@/domain/day';
import type { Moment } from '@/domain/moment';
import { getCurrentMoment } from '@/services/clock';
import { useServices } from '@/services/ServicesContext';

const POLL_INTERVAL_MILLISECONDS = 10_000;

/** Re-renders when `select` returns another value. Polling also catches clock and zone changes. */
export function useClockValue<Value extends string | number>(
  select: (now: Moment) => Value,
): Value {
  const { clock, appState } = useServices();

  const subscribe = useCallback(
    (notify: () => void) => {
      const intervalId = setInterval(notify, POLL_INTERVAL_MILLISECONDS);
      const unsubscribe = appState.subscribe(notify);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
    [appState],
  );

  return useSyncExternalStore(subscribe, () => select(getCurrentMoment(clock)));
}

export function useToday(): DayKey {
  return useClockValue((now) => now.day);
}
