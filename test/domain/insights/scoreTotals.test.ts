import {
  calculateMeanChange,
  calculateMeanScore,
  findMeanScore,
  findPrevailingMood,
} from '@/domain/insights';

test('a mean of exactly 3.05 rounds up', () => {
  expect(calculateMeanScore({ scoreSum: 61, logCount: 20 })).toBe(3.1);
});

test.each([
  [{ logCount: 2, scoreSum: 8 }, null],
  [{ logCount: 3, scoreSum: 11 }, 3.7],
])('the mean of %j is %s, because it needs 3 logs', (total, expected) => {
  expect(findMeanScore(total)).toBe(expected);
});

test('the change is the difference of the means as shown: 3.64 and 3.26 differ by 0.3', () => {
  const current = { logCount: 50, scoreSum: 182 };

  expect(calculateMeanChange(current, { logCount: 50, scoreSum: 163 })).toBe(0.3);
});

test.each([
  [[0, 0, 1, 1, 3], 'great'],
  [[0, 0, 2, 2, 1], 'good'],
  [[1, 0, 3, 0, 1], 'okay'],
  [[1, 2, 0, 0, 2], 'low'],
  [[3, 0, 0, 0, 3], 'mixed'],
  [[0, 0, 2, 2, 0], 'mixed'],
])('counts of %j for scores 1 to 5 are described as %s', (counts, expected) => {
  const scoreCounts = Object.fromEntries(counts.map((count, index) => [index + 1, count]));

  expect(findPrevailingMood(scoreCounts)).toBe(expected);
});
