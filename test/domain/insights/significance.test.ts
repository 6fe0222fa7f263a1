import { calculatePValue, compareGroups } from '@/domain/insights';

/** 40 logs with a mean of 3, whose squared deviations sum to 80. */
const POPULATION = { scoreCounts: { 1: 8, 2: 8, 3: 8, 4: 8, 5: 8 }, dailySquaredDeviation: 0 };

const isSignificant = (groups, population = POPULATION) =>
  compareGroups(groups, population)[0].isSignificant;

test('10 logs that sum to 41 have z = 10.5 / sqrt(7.5 x 80 / 39) = 2.677 and p = 0.0083', () => {
  expect(calculatePValue({ logCount: 10, scoreSum: 41 }, POPULATION)).toBeCloseTo(0.0083, 4);
});

test('days whose logs are alike double the variance, giving z = 1.893 and p = 0.070', () => {
  const population = { ...POPULATION, dailySquaredDeviation: 160 };

  expect(calculatePValue({ logCount: 10, scoreSum: 41 }, population)).toBeCloseTo(0.07, 3);
});

test.each([
  [2, true],
  [3, false],
])('with p = 0.0083 and %i groups, significance at 0.02 is %s', (groupCount, expected) => {
  const otherGroups = Array(groupCount - 1).fill({ logCount: 10, scoreSum: 30 });

  expect(isSignificant([{ logCount: 10, scoreSum: 41 }, ...otherGroups])).toBe(expected);
});

test.each([
  [7, false],
  [8, true],
])('with %i logs of score 5, significance is %s', (logCount, expected) => {
  expect(isSignificant([{ logCount, scoreSum: 5 * logCount }])).toBe(expected);
});

test('a difference of 0.1 is not claimed, however many logs show it', () => {
  const scoreCounts = { 1: 0, 2: 25_000, 3: 0, 4: 25_000, 5: 0 };
  const group = { logCount: 25_000, scoreSum: 76_250 };

  expect(isSignificant([group], { scoreCounts, dailySquaredDeviation: 0 })).toBe(false);
});

test('identical scores have no significant group', () => {
  const population = { ...POPULATION, scoreCounts: { 1: 0, 2: 0, 3: 0, 4: 40, 5: 0 } };

  expect(isSignificant([{ logCount: 10, scoreSum: 40 }], population)).toBe(false);
});
