import fc from 'fast-check';

import { addDays } from '@/domain/day';
import { calculateStreak } from '@/domain/streak';

const TODAY = '2025-03-10';

test.each([
  ['no active day', [], { current: 0, longest: 0 }],
  ['a run that ends today', ['2025-03-08', '2025-03-09', '2025-03-10'], { current: 3, longest: 3 }],
  ['a run that ended yesterday', ['2025-03-08', '2025-03-09'], { current: 2, longest: 2 }],
  ['a gap of one full day', ['2025-03-07', '2025-03-08'], { current: 0, longest: 2 }],
  ['days after today', ['2025-03-10', '2025-03-11', '2025-03-12'], { current: 1, longest: 1 }],
  [
    'a run across a leap day',
    ['2024-02-28', '2024-02-29', '2024-03-01'],
    { current: 0, longest: 3 },
  ],
])('calculates the streak for %s', (_, activeDays, expected) => {
  expect(calculateStreak(activeDays, TODAY)).toEqual(expected);
});

test('equals the run lengths of a string with one character per day', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { minLength: 1, maxLength: 500, size: 'max' }), (flags) => {
      const activeDays = flags.flatMap((isActive, index) =>
        isActive ? [addDays(TODAY, index + 1 - flags.length)] : [],
      );
      const runs = flags.map(Number).join('').replace(/0$/, '').split('0');

      expect(calculateStreak(activeDays, TODAY)).toEqual({
        current: runs.at(-1).length,
        longest: Math.max(...runs.map((run) => run.length)),
      });
    }),
    { seed: 1448 },
  );
});
