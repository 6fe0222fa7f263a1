import { clock } from '@/platform/clock';

import { DeviceClock } from '../../modules/device-clock';

jest.mock('expo', () => jest.requireActual('../support/mockExpoModules').mockExpoModules());

afterEach(() => jest.useRealTimers());

test.each([
  ['Riyadh', 10_800, 180],
  ['Kathmandu', 20_700, 345],
  ['Newfoundland', -12_600, -210],
  ['Riyadh before 1947', 11_212, 187],
])('reports the offset of %s in whole minutes', (_zone, offsetSeconds, expectedMinutes) => {
  DeviceClock.getUtcOffsetSeconds.mockReturnValue(offsetSeconds);

  expect(clock.getUtcOffsetMinutes(0)).toBe(expectedMinutes);
});

test('follows a time zone change without a restart', () => {
  DeviceClock.getUtcOffsetSeconds.mockReturnValueOnce(10_800).mockReturnValueOnce(3600);

  expect([clock.getUtcOffsetMinutes(0), clock.getUtcOffsetMinutes(0)]).toEqual([180, 60]);
});

test('a wall clock change moves the timestamp and not the uptime', () => {
  DeviceClock.getUptimeMilliseconds.mockReturnValue(5000);
  jest.useFakeTimers({ now: Date.UTC(2030, 0, 1) });

  expect(clock.getTimestamp()).toBe(Date.UTC(2030, 0, 1));
  expect(clock.getUptimeMilliseconds()).toBe(5000);
});
