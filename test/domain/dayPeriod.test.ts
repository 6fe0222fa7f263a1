import { getDayPeriod } from '@/domain/dayPeriod';

test.each([
  ['00:00', 'night'],
  ['04:59', 'night'],
  ['05:00', 'morning'],
  ['12:00', 'day'],
  ['17:00', 'dusk'],
  ['19:29', 'dusk'],
  ['19:30', 'night'],
])('%s is in the period %s', (time, expectedPeriod) => {
  expect(getDayPeriod(time)).toBe(expectedPeriod);
});
