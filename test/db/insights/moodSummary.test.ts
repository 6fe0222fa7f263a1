import { listCalendarDays } from '@/db/calendarDays';
import { sumScoreCounts } from '@/domain/insights';
import { roundMoodScore } from '@/domain/records';

import { openInsightsDatabase } from './openInsightsDatabase';
import { addEntry } from '../../support/records';

let journal;
beforeEach(async () => (journal = await openInsightsDatabase()));
afterEach(() => journal.database.close());

const readSummary = async (period, options) =>
  (await journal.readInsights(period, options)).summary;
const readPoints = async (period) => (await readSummary(period)).trend.points;

describe('the range', () => {
  test.each([
    ['week', 7],
    ['month', 30],
    ['quarter', 90],
    ['year', 365],
  ])('of the %s period is %i days, today included', async (period, dayCount) => {
    await journal.addLogs(0, [5, 5]);
    await journal.addLogs(1 - dayCount, [4]);
    await journal.addLogs(-dayCount, [1]);

    expect((await readSummary(period)).scoreCounts).toEqual({ 1: 0, 2: 0, 3: 0, 4: 1, 5: 2 });
  });

  test('one step back ends on the day before the current one starts', async () => {
    await journal.addLogs(-7, [2, 2, 2]);

    expect((await readSummary('week', { stepsBack: 1 })).range).toEqual({
      firstDay: '2027-01-30',
      lastDay: '2027-02-05',
    });
  });

  test('of all time has an axis from the first log to today', async () => {
    await journal.addLogs(-3652, [2]);
    await journal.addLogs(0, [4, 4]);

    expect((await readSummary('allTime')).trend).toMatchObject({
      axis: { range: { firstDay: '2017-02-12', lastDay: '2027-02-12' }, bucketCount: 41 },
      points: [{ position: 0 }, { position: 1 }],
    });
  });

  test('has no insights with two logs', async () => {
    await journal.addLogs(0, [4, 4]);

    expect(await journal.readInsights('week')).toBeNull();
  });
});

describe('the logs that count', () => {
  beforeEach(() => journal.addLogs(0, [3, 3, 3]));
  const readLogCount = async () =>
    sumScoreCounts((await readSummary('allTime')).scoreCounts).logCount;

  test('include the mood of an entry, once', async () => {
    await journal.write((transaction) => addEntry(transaction, { moodScore: 5 }));

    expect(await readLogCount()).toBe(4);
  });

  test('exclude a deleted log', async () => {
    await journal.addDeletedLog();

    expect(await readLogCount()).toBe(3);
  });

  test('exclude a log after today', async () => {
    await journal.addLogs(1, [3]);

    expect(await readLogCount()).toBe(3);
  });
});

describe('the trend', () => {
  test('has a point with the rounded mean for each day that has logs', async () => {
    await journal.addLogs(-2, [2]);
    await journal.addLogs(0, [3, 4, 4]);

    expect(await readPoints('week')).toMatchObject([
      { position: 4 / 6, meanScore: 2, range: { firstDay: '2027-02-10', lastDay: '2027-02-10' } },
      { position: 1, meanScore: 3.7 },
    ]);
  });

  test('gives eleven logs that sum to 38 the same mood as the calendar does', async () => {
    await journal.addLogs(-1, [3, 3, 3, 3, 3, 3, 4, 4, 4, 4, 4]);
    await journal.addLogs(0, [1]);

    const [point] = await readPoints('week');
    const [calendarDay] = await journal.read((sql) => listCalendarDays(sql, point.range));

    expect([point, calendarDay].map(({ meanScore }) => roundMoodScore(meanScore))).toEqual([4, 4]);
  });

  test('weights each day of a weekly point equally', async () => {
    await journal.addLogs(0, [5, 5, 5]);
    await journal.addLogs(-6, [1]);
    await journal.addLogs(-364, [2]);

    expect(await readPoints('year')).toMatchObject([{ meanScore: 2 }, { meanScore: 3 }]);
  });

  test('shows each log at its local time when only one day has logs', async () => {
    await journal.addLogs(0, [5], { time: '18:30' });
    await journal.addLogs(0, [2], { time: '00:15' });
    await journal.addLogs(0, [3], { time: '09:00' });

    expect(await readPoints('month')).toMatchObject([
      { time: '00:15', meanScore: 2 },
      { time: '09:00', meanScore: 3 },
      { time: '18:30', meanScore: 5 },
    ]);
  });
});

describe('the change from the previous period', () => {
  beforeEach(() => journal.addLogs(0, [4, 4, 3]));

  test('is 3.7 - 2.3', async () => {
    await journal.addLogs(-7, [2, 2]);
    await journal.addLogs(-13, [3]);
    await journal.addLogs(-14, [5]);

    expect((await readSummary('week')).meanChange).toBe(1.4);
  });

  test('is absent when that period has two logs', async () => {
    await journal.addLogs(-7, [2, 2]);

    expect((await readSummary('week')).meanChange).toBeNull();
  });
});
