import fc from 'fast-check';

import { addDays } from '@/domain/day';
import { convertToHijri } from '@/domain/hijri';
import { getMoonPhase } from '@/domain/moonPhase';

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

test('the next day continues the month, or starts a new one after day 29 or 30', () => {
  fc.assert(
    fc.property(dayArbitrary, (day) => {
      const date = convertToHijri(day, 0);
      const sameMonth = { ...date, day: date.day + 1 };
      const nextMonth =
        date.month === 12
          ? { year: date.year + 1, month: 1, day: 1 }
          : { ...date, month: date.month + 1, day: 1 };
      const candidates = { 29: [sameMonth, nextMonth], 30: [nextMonth] }[date.day] ?? [sameMonth];

      expect(candidates).toContainEqual(convertToHijri(addDays(day, 1), 0));
    }),
    { seed: 1448, numRuns: 2_000 },
  );
});

test('throws when Intl silently formats a Gregorian date', () => {
  const formatSpy = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'format', 'get')
    .mockReturnValue(() => '3/1/2025');

  expect(() => convertToHijri('2025-03-01', 0)).toThrow('expected an Umm al-Qura date');
  formatSpy.mockRestore();
});

test.each([
  [1, { illuminatedFraction: 0.1, rotationDegrees: 20 }],
  [15, { illuminatedFraction: expect.closeTo(1), rotationDegrees: 160 }],
  [22, { illuminatedFraction: expect.closeTo(0.5, 1), rotationDegrees: 160 }],
])('gives the moon phase of Hijri day %d', (dayOfMonth, expected) => {
  expect(getMoonPhase(dayOfMonth)).toEqual(expected);
});
