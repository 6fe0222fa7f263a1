import { createMomentAt } from '@/domain/moment';
import { isLateNight, isYesterdayMissed } from '@/domain/yesterday';

test.each([
  ['00:00', true],
  ['03:59', true],
  ['04:00', false],
  ['23:59', false],
])('isLateNight at %s is %s', (time, expected) => {
  expect(isLateNight(createMomentAt('2027-02-12', time, 180))).toBe(expected);
});

test.each([
  [null, false],
  ['2027-02-28', false],
  ['2027-02-27', true],
])('on 1 March, isYesterdayMissed with the previous active day %s is %s', (day, expected) => {
  expect(isYesterdayMissed('2027-03-01', day)).toBe(expected);
});
