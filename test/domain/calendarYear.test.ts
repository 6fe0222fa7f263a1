import { getCalendarYear } from '@/domain/calendarYear';
import { addDays } from '@/domain/day';

test.each([
  ['hijri', { firstDay: '2025-06-26', lastDay: '2026-06-15' }],
  ['gregorian', { firstDay: '2026-01-01', lastDay: '2026-12-31' }],
])('the %s year of 2026-02-22 is %j', (calendar, expectedRange) => {
  expect(getCalendarYear('2026-02-22', calendar, [])).toMatchObject(expectedRange);
});

test('each month starts on the day after the previous one', () => {
  const { months } = getCalendarYear('2025-03-10', 'hijri', [{ year: 1446, month: 9, offset: -1 }]);
  expect(months.slice(1).map((month) => month.firstDay)).toEqual(
    months.slice(0, 11).map((month) => addDays(month.lastDay, 1)),
  );
});
