import { calculateTagImpacts } from '@/domain/insights';

/** 40 logs that sum to 120. */
const POPULATION = { scoreCounts: { 1: 8, 2: 8, 3: 8, 4: 8, 5: 8 }, dailySquaredDeviation: 0 };

test('the impact is the mean with the tag minus the mean without it', () => {
  expect(calculateTagImpacts([{ id: 'a', logCount: 10, scoreSum: 45 }], POPULATION)).toEqual([
    {
      tag: { id: 'a' },
      impact: 2,
      isSignificant: true,
      taggedMean: 4.5,
      untaggedMean: 2.5,
      taggedLogCount: 10,
      untaggedLogCount: 30,
    },
  ]);
});

test.each([
  [63, 0.2],
  [60, -0.2],
])('20 tagged logs that sum to %i, of 40 that sum to 123, round 0.15 to %d', (scoreSum, impact) => {
  const population = { ...POPULATION, scoreCounts: { 1: 0, 2: 0, 3: 37, 4: 3, 5: 0 } };

  expect(calculateTagImpacts([{ logCount: 20, scoreSum }], population)).toMatchObject([{ impact }]);
});

test('a tag needs at least 5 logs', () => {
  const tagTotals = [
    { id: 'four', logCount: 4, scoreSum: 20 },
    { id: 'five', logCount: 5, scoreSum: 20 },
  ];

  expect(calculateTagImpacts(tagTotals, POPULATION)).toMatchObject([{ tag: { id: 'five' } }]);
});

test('a tag that is on every log is skipped', () => {
  expect(calculateTagImpacts([{ logCount: 40, scoreSum: 120 }], POPULATION)).toEqual([]);
});

test('tags are sorted by absolute impact', () => {
  const tagTotals = [64, 40, 70].map((scoreSum) => ({ logCount: 20, scoreSum }));

  const impacts = calculateTagImpacts(tagTotals, POPULATION).map(({ impact }) => impact);

  expect(impacts).toEqual([-2, 1, 0.4]);
});
