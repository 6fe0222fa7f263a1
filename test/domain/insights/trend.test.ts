import fc from 'fast-check';

import { addDays, getRangeEndingOn, MIN_DAY } from '@/domain/day';
import { buildDayTrend, buildHourTrend, createDayAxis, getBucketRange } from '@/domain/insights';

const TODAY = '2027-02-12';

const createAxis = (dayCount) => createDayAxis(getRangeEndingOn(TODAY, dayCount), MIN_DAY);

/** `scoresByIndex` has the mean of each bucket that has logs. */
function buildPoints(dayCount, scoresByIndex) {
  const buckets = Object.entries(scoresByIndex).map(([index, meanScore]) => ({
    bucketIndex: Number(index),
    meanScore,
  }));
  return buildDayTrend(createAxis(dayCount), buckets).points;
}

describe('the day axis', () => {
  test.each([
    [7, 1, 7],
    [90, 1, 90],
    [91, 7, 13],
    [365, 7, 53],
    [3 * 365, 30, 37],
    [3653, 90, 41],
  ])('of %i days has buckets of %i days, %i in all', (dayCount, bucketDayCount, bucketCount) => {
    expect(createAxis(dayCount)).toMatchObject({ bucketDayCount, bucketCount });
  });

  test('has buckets that cover its range exactly once', () => {
    fc.assert(
      fc.property(fc.integer({ min: 7, max: 10_000 }), (dayCount) => {
        const axis = createAxis(dayCount);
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

  test.each([
    ['2026-01-01', '2027-01-14'],
    ['2027-02-01', '2027-02-01'],
    ['2027-02-11', '2027-02-06'],
  ])('of 30 days, in a journal that began on %s, starts on %s', (firstLogDay, expected) => {
    expect(createDayAxis(getRangeEndingOn(TODAY, 30), firstLogDay).range.firstDay).toBe(expected);
  });
});

describe('the line', () => {
  test('joins the daily means of a week', () => {
    expect(buildPoints(7, { 0: 1, 1: 5 }).map(({ lineScore }) => lineScore)).toEqual([1, 5]);
  });

  test('over 30 days gives a neighboring day a weight of exp(-1 / 4.5) = 0.8007', () => {
    const [first] = buildPoints(30, { 0: 1, 1: 5 });

    expect(first.lineScore).toBeCloseTo((1 + 5 * 0.8007) / 1.8007, 3);
  });

  test('bridges three days without logs and breaks at four', () => {
    const points = buildPoints(30, { 0: 3, 4: 3, 9: 3 });

    expect(points.map(({ startsRun }) => startsRun)).toEqual([true, false, true]);
  });

  test('is not pulled by the days beyond a break', () => {
    expect(buildPoints(90, { 0: 1, 5: 5 }).map(({ lineScore }) => lineScore)).toEqual([1, 5]);
  });
});

test('a single day spans the 6-hour blocks of its logs', () => {
  const logs = ['09:00', '13:30', '21:00'].map((time) => ({ time, score: 3 }));

  expect(buildHourTrend(TODAY, logs)).toMatchObject({
    axis: { firstHour: 6, lastHour: 24 },
    points: [{ position: 3 / 18 }, { position: 7.5 / 18 }, { position: 15 / 18 }],
  });
});

test.each([
  ['18:00', [0, 0.06, 0.12]],
  ['23:59', [0.88, 0.94, 1]],
])('three logs at %s are spread to %j', (time, expected) => {
  const { points } = buildHourTrend(TODAY, Array(3).fill({ time, score: 3 }));

  expect(points.map(({ position }) => position)).toEqual(expected.map((x) => expect.closeTo(x)));
});
