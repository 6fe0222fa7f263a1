import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';

import type { DayKey } from '@/domain/day';
import type { Moment } from '@/domain/moment';
import { getCurrentMoment } from '@/services/clock';
import { useServices } from '@/services/ServicesContext';

const POLL_INTERVAL_MILLISECONDS = 10_000;

/**
 * Re-renders when `select` returns another value. It checks at the start of each minute, and polls
 * between them for a change of clock or time zone.
 */
export function useClockValue<Value extends string | number | boolean>(
  select: (now: Moment) => Value,
): Value {
  const { clock, appState } = useServices();

  const subscribe = useCallback(
    (notify: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout>;
      function checkClock() {
        const untilNextMinute =
          millisecondsInMinute - (clock.getTimestamp() % millisecondsInMinute);
        timeoutId = setTimeout(checkClock, Math.min(untilNextMinute, POLL_INTERVAL_MILLISECONDS));
        notify();
      }
      checkClock();
      const unsubscribe = appState.subscribe(notify);
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    },
    [appState, clock],
  );

  return useSyncExternalStore(subscribe, () => select(getCurrentMoment(clock)));
}

export function useToday(): DayKey {
  return useClockValue((now) => now.day);
}
