import fc from 'fast-check';

import { addDays, listDays, MAX_DAY, MIN_DAY } from '@/domain/day';
import { convertToAdjustedHijri, convertToHijri } from '@/domain/hijri';
import { getMoonPhase } from '@/domain/moonPhase';

import { adjustmentsArbitrary } from './adjustmentsArbitrary';

const dayArbitrary = fc.nat(36_500).map((dayCount) => addDays('1970-01-01', dayCount));

test.each([
  ['2025-02-28', 0, { year: 1446, month: 8, day: 29 }],
  ['2025-02-28', 1, { year: 1446, month: 9, day: 1 }],
  ['2025-02-28', 2, { year: 1446, month: 9, day: 2 }],
  ['2025-03-01', -1, { year: 1446, month: 8, day: 29 }],
  ['2025-03-30', 0, { year: 1446, month: 10, day: 1 }],
  ['2025-06-26', 0, { year: 1447, month: 1, day: 1 }],
])('converts %s at offset %d', (day, hijriOffset, expected) => {
  expect(convertToHijri(day, hijriOffset)).toEqual(expected);
});

test('an offset equals converting the shifted Gregorian day', () => {
  fc.assert(
    fc.property(dayArbitrary, fc.integer({ min: -2, max: 2 }), (day, hijriOffset) => {
      expect(convertToHijri(day, hijriOffset)).toEqual(
        convertToHijri(addDays(day, hijriOffset), 0),
      );
    }),
    { seed: 1448 },
  );
});

test.each([
  ['2025-03-01', -1, { year: 1446, month: 8, day: 30 }],
  ['2025-03-02', -1, { year: 1446, month: 9, day: 1 }],
  ['2024-04-10', -1, { year: 1445, month: 10, day: 1 }],
  ['2025-02-28', 1, { year: 1446, month: 9, day: 1 }],
  ['2025-01-30', 1, { year: 1446, month: 8, day: 1 }],
  ['2024-04-10', 1, { year: 1445, month: 10, day: 1 }],
])('converts %s with an offset of %d from Ramadan 1446', (day, offset, expected) => {
  expect(convertToAdjustedHijri(day, [{ year: 1446, month: 9, offset }])).toEqual(expected);
});

function isNextDate(date, nextDate) {
  const isSameMonth = nextDate.year === date.year && nextDate.month === date.month;
  if (isSameMonth) return nextDate.day === date.day + 1 && nextDate.day <= 30;
  const isNextMonth = nextDate.year * 12 + nextDate.month === date.year * 12 + date.month + 1;
  return isNextMonth && nextDate.day === 1 && date.day >= 29;
}

test('under any adjustments, months have 29 or 30 days and no date is skipped or repeated', () => {
  const days = listDays({ firstDay: '2022-01-01', lastDay: '2028-12-31' });
  fc.assert(
    fc.property(adjustmentsArbitrary, (adjustments) => {
      const dates = days.map((day) => convertToAdjustedHijri(day, adjustments));

      expect(dates.slice(1).filter((date, index) => !isNextDate(dates[index], date))).toEqual([]);
    }),
    { seed: 1448, numRuns: 300 },
  );
});

test('after the last adjustment, only its offset applies', () => {
  fc.assert(
    fc.property(adjustmentsArbitrary, (adjustments) => {
      expect(convertToAdjustedHijri('2028-06-01', adjustments)).toEqual(
        convertToHijri('2028-06-01', adjustments.at(-1)?.offset ?? 0),
      );
    }),
    { seed: 1448 },
  );
});

test.each([
  [MIN_DAY, 1317],
  [MAX_DAY, 9666],
])('converts %s, a limit of the day range', (day, expectedYear) => {
  expect(convertToHijri(day, 2).year).toBe(expectedYear);
});

test('calls Intl once a month, not once a day', () => {
  const formatSpy = jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');

  for (const day of listDays({ firstDay: '1950-01-01', lastDay: '1950-12-31' })) {
    convertToHijri(day, 0);
  }

  expect(formatSpy.mock.calls.length).toBeLessThanOrEqual(15);
  formatSpy.mockRestore();
});

test('throws when Intl silently formats a Gregorian date', () => {
  const formatSpy = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'format', 'get')
    .mockReturnValue(() => '3/1/1925');

  expect(() => convertToHijri('1925-03-01', 0)).toThrow('expected an Umm al-Qura date');
  formatSpy.mockRestore();
});

test.each([
  [1, { illuminatedFraction: 0.1, rotationDegrees: 20 }],
  [15, { illuminatedFraction: expect.closeTo(1), rotationDegrees: 160 }],
  [22, { illuminatedFraction: expect.closeTo(0.5, 1), rotationDegrees: 160 }],
])('gives the moon phase of Hijri day %d', (dayOfMonth, expected) => {
  expect(getMoonPhase(dayOfMonth)).toEqual(expected);
});
