import { changeOffset, getLatestOffset } from '@/domain/hijriSettings';

const UNADJUSTED = { hijriOffset: 0, hijriAdjustments: [] };
const RAMADAN_1446 = { year: 1446, month: 9 };

function changeFromThisMonth(settings, offset, today) {
  return changeOffset(settings, { offset, scope: 'fromThisMonth', today });
}

test.each([
  ['in the middle of Ramadan', '2025-03-15', 1],
  ['on the day that it moves into Ramadan', '2025-02-28', 1],
  ['on the day that it moves out of Ramadan', '2025-03-01', -1],
])('an offset that is chosen %s holds from Ramadan', (_title, today, offset) => {
  expect(changeFromThisMonth(UNADJUSTED, offset, today)).toEqual({
    hijriOffset: 0,
    hijriAdjustments: [{ ...RAMADAN_1446, offset }],
  });
});

test('a second change in one month replaces the first', () => {
  const settings = changeFromThisMonth(UNADJUSTED, 1, '2025-03-10');

  expect(changeFromThisMonth(settings, 2, '2025-03-11').hijriAdjustments).toEqual([
    { ...RAMADAN_1446, offset: 2 },
  ]);
});

test('choosing the earlier offset again leaves no adjustment', () => {
  const settings = changeFromThisMonth(UNADJUSTED, -1, '2025-03-01');

  expect(changeFromThisMonth(settings, 0, '2025-03-01')).toEqual(UNADJUSTED);
});

test('a change in a later month keeps the earlier offsets', () => {
  const settings = { hijriOffset: 2, hijriAdjustments: [{ ...RAMADAN_1446, offset: 1 }] };

  expect(changeFromThisMonth(settings, 0, '2025-04-15')).toEqual({
    hijriOffset: 2,
    hijriAdjustments: [
      { ...RAMADAN_1446, offset: 1 },
      { year: 1446, month: 10, offset: 0 },
    ],
  });
});

test('an offset for all dates replaces every adjustment', () => {
  const settings = { hijriOffset: 2, hijriAdjustments: [{ ...RAMADAN_1446, offset: 1 }] };

  expect(changeOffset(settings, { offset: -1, scope: 'allDates', today: '2025-04-15' })).toEqual({
    hijriOffset: -1,
    hijriAdjustments: [],
  });
});

test('the latest offset is hijriOffset until there is an adjustment', () => {
  expect(getLatestOffset({ hijriOffset: 2, hijriAdjustments: [] })).toBe(2);
});
