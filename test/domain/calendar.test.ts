import { addMonths, countYearsBetween, getMonthRange, listMonthWeeks } from '@/domain/calendar';

const RAMADAN_1446 = { firstDay: '2025-03-01', lastDay: '2025-03-29' };
const RAMADAN_1445 = { firstDay: '2024-03-11', lastDay: '2024-04-09' };
const FEBRUARY_2024 = { firstDay: '2024-02-01', lastDay: '2024-02-29' };

describe('getMonthRange', () => {
  test.each([
    ['a 29-day Hijri month', '2025-03-29', 'hijri', RAMADAN_1446],
    ['a 30-day Hijri month', '2024-03-11', 'hijri', RAMADAN_1445],
    ['February of a leap year', '2024-02-10', 'gregorian', FEBRUARY_2024],
  ] as const)('spans %s', (_title, day, calendar, expectedRange) => {
    expect(getMonthRange(day, calendar, [])).toEqual(expectedRange);
  });

  test('starts a Hijri month one day earlier at an offset of 1', () => {
    expect(getMonthRange('2025-03-10', 'hijri', [{ year: 1446, month: 1, offset: 1 }])).toEqual({
      firstDay: '2025-02-28',
      lastDay: '2025-03-28',
    });
  });
});

describe('addMonths', () => {
  test('moves back twelve Hijri months to the same month', () => {
    expect(addMonths(RAMADAN_1446, -12, 'hijri', [])).toEqual(RAMADAN_1445);
  });

  test('does not drift over a century', () => {
    expect(addMonths(FEBRUARY_2024, -1201, 'gregorian', [])).toEqual({
      firstDay: '1924-01-01',
      lastDay: '1924-01-31',
    });
  });
});

test('countYearsBetween counts in the given calendar', () => {
  expect(countYearsBetween('2008-01-10', '2008-12-29', 'hijri', [])).toBe(1);
});

describe('listMonthWeeks', () => {
  test.each([
    ['Saturday', 6, 0],
    ['Sunday', 0, 6],
    ['Monday', 1, 5],
  ])(
    'aligns the first day in a week that starts on %s',
    (_name, firstWeekdayIndex, expectedIndex) => {
      const [firstWeek] = listMonthWeeks(RAMADAN_1446, firstWeekdayIndex);
      expect(firstWeek.indexOf('2025-03-01')).toBe(expectedIndex);
    },
  );

  test('pads the last week to seven cells', () => {
    expect(listMonthWeeks(RAMADAN_1446, 6).at(-1)).toEqual(['2025-03-29', ...Array(6).fill(null)]);
  });
});
