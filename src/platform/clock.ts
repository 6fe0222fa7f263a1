import { secondsInMinute } from 'date-fns/constants';

import type { Clock } from '@/services/clock';

import { DeviceClock } from '../../modules/device-clock';

export const clock: Clock = {
  getTimestamp: () => Date.now(),
  // Hermes keeps the time zone that it started with, so `Date` cannot supply the offset.
  getUtcOffsetMinutes: (timestamp) =>
    Math.round(DeviceClock.getUtcOffsetSeconds(timestamp) / secondsInMinute),
  getUptimeMilliseconds: () => DeviceClock.getUptimeMilliseconds(),
};
