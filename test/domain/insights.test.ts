import fc from 'fast-check';

import { addDays, getRangeEndingOn } from '@/domain/day';
import {
  calculateMeanScore,
  calculateTagImpacts,
  createTrendAxis,
  getAllTimeRange,
  getBucketRange,
} from '@/domain/insights';

const TODAY = '2027-02-12';

test.each([
  [7, 1, 7],
  [90, 1, 90],
  [91, 7, 13],
  [365, 7, 53],
  [3 * 365, 30, 37],
  [3653, 90, 41],
])(
  'an axis of %i days has buckets of %i days, %i in all',
  (dayCount, bucketDayCount, bucketCount) => {
    expect(createTrendAxis(getRangeEndingOn(TODAY, dayCount))).toMatchObject({
      bucketDayCount,
      bucketCount,
    });
  },
);

test('the buckets of an axis cover its range exactly once', () => {
  fc.assert(
    fc.property(fc.integer({ min: 7, max: 10_000 }), (dayCount) => {
      const axis = createTrendAxis(getRangeEndingOn(TODAY, dayCount));
      let expectedFirstDay = axis.range.firstDay;
      for (let index = 0; index < axis.bucketCount; index += 1) {
        const bucket = getBucketRange(axis, index);
        expect(bucket.firstDay).toBe(expectedFirstDay);
        expectedFirstDay = addDays(bucket.lastDay, 1);
      }
      expect(expectedFirstDay).toBe(addDays(TODAY, 1));
    }),
  );
});

test.each([null, TODAY, '2027-03-01'])(
  'all time spans a week when the first log day is %s',
  (day) => {
    expect(getAllTimeRange(day, TODAY)).toEqual({ firstDay: '2027-02-06', lastDay: TODAY });
  },
);

test('a mean of exactly 3.05 rounds up', () => {
  expect(calculateMeanScore({ scoreSum: 61, logCount: 20 })).toBe(3.1);
});

describe('calculateTagImpacts', () => {
  const total = { logCount: 20, scoreSum: 60 };

  test('subtracts the mean without the tag from the mean with it', () => {
    expect(calculateTagImpacts([{ id: 'a', logCount: 10, scoreSum: 40 }], total)).toEqual([
      { id: 'a', impact: 2, taggedLogCount: 10, untaggedLogCount: 10 },
    ]);
  });

  test('needs at least 5 logs of a tag', () => {
    const tagTotals = [
      { id: 'four', logCount: 4, scoreSum: 20 },
      { id: 'five', logCount: 5, scoreSum: 20 },
    ];
    expect(calculateTagImpacts(tagTotals, total)).toMatchObject([{ id: 'five' }]);
  });

  test('skips a tag that is on every log', () => {
    expect(calculateTagImpacts([{ id: 'a', ...total }], total)).toEqual([]);
  });

  test('sorts by absolute impact', () => {
    const tagTotals = [32, 20, 35].map((scoreSum) => ({ logCount: 10, scoreSum }));
    const impacts = calculateTagImpacts(tagTotals, total).map(({ impact }) => impact.toFixed(1));
    expect(impacts).toEqual(['-2.0', '1.0', '0.4']);
  });
});
