import type { DayKey } from '@/domain/day';
import { createMoment, createMomentAt, type Moment, type TimeOfDay } from '@/domain/moment';

export interface Clock {
  /** The wall clock, in milliseconds since the Unix epoch. The user can change it. */
  getTimestamp(): number;
  /** The offset of the device's current time zone at `timestamp`, positive east of Greenwich. */
  getUtcOffsetMinutes(timestamp: number): number;
  /** Milliseconds since boot, sleep included. The user cannot change it. */
  getUptimeMilliseconds(): number;
}

export function getMomentAt(clock: Clock, timestamp: number): Moment {
  return createMoment(timestamp, clock.getUtcOffsetMinutes(timestamp));
}

export function getCurrentMoment(clock: Clock): Moment {
  return getMomentAt(clock, clock.getTimestamp());
}

/** Returns the moment at which the device's time zone shows `time` on `day`. */
export function resolveLocalTime(clock: Clock, day: DayKey, time: TimeOfDay): Moment {
  // The offset depends on the instant, so the first estimate can be across a DST transition.
  const utcEstimate = createMomentAt(day, time, 0);
  const localEstimate = createMomentAt(day, time, clock.getUtcOffsetMinutes(utcEstimate.timestamp));
  return createMomentAt(day, time, clock.getUtcOffsetMinutes(localEstimate.timestamp));
}
