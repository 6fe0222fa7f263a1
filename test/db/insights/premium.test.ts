import { readPeriodInsights } from '@/db/insights';
import { readPopulation } from '@/db/insights/scoreTotals';
import { saveMoodLog } from '@/db/moodLogs';
import { createMomentAt } from '@/domain/moment';

import { openInsightsDatabase } from './openInsightsDatabase';

let journal;
beforeEach(async () => (journal = await openInsightsDatabase()));
afterEach(() => journal.database.close());

const readPremium = async (period) => (await journal.readInsights(period)).premium;

/** Returns each statement that reading the insights runs, with its query plan. */
async function traceStatements(period, options) {
  const statements = [];
  await journal.read((sql) => {
    async function query(statement, parameters) {
      const plan = await sql.query(`EXPLAIN QUERY PLAN ${statement}`, parameters);
      statements.push({ statement, planSteps: plan.map((step) => step.detail) });
      return sql.query(statement, parameters);
    }
    return readPeriodInsights({ ...sql, query }, journal.createRequest(period, options));
  });
  return statements;
}

describe('the rhythm', () => {
  test.each([
    ['2027-02-07', '04:59', 180, 0, 'night'],
    ['2027-02-07', '05:00', 180, 0, 'morning'],
    ['2027-02-08', '11:59', 330, 1, 'morning'],
    ['2027-02-09', '12:00', 0, 2, 'afternoon'],
    ['2027-02-10', '17:00', -480, 3, 'evening'],
    ['2027-02-06', '21:00', -480, 6, 'night'],
    ['2027-02-12', '00:00', 840, 5, 'night'],
    ['1969-07-20', '20:17', 0, 0, 'evening'],
  ])(
    'puts %s %s at offset %i on weekday %i, in the %s',
    async (day, time, utcOffsetMinutes, weekdayIndex, dayPart) => {
      const moment = createMomentAt(day, time, utcOffsetMinutes);
      await journal.write(async (transaction) => {
        for (const score of [2, 4, 5]) {
          const id = transaction.createId();
          await saveMoodLog(transaction, { id, moment, score, tagIds: [], note: null });
        }
      });

      expect((await readPremium('allTime')).rhythm.cells).toEqual([
        { weekdayIndex, dayPart, logCount: 3, scoreSum: 11 },
      ]);
    },
  );

  test('adds up the hours and the weeks of a cell', async () => {
    await journal.addLogs(0, [5, 4], { time: '06:00' });
    await journal.addLogs(-7, [1], { time: '10:00' });

    expect((await readPremium('month')).rhythm.cells).toEqual([
      { weekdayIndex: 5, dayPart: 'morning', logCount: 3, scoreSum: 10 },
    ]);
  });

  test('names a weekday that is one point better for 13 weeks', async () => {
    for (let daysAgo = 0; daysAgo < 90; daysAgo += 1) {
      await journal.addLogs(-daysAgo, [2 + (daysAgo % 3) + (daysAgo % 7 === 0 ? 1 : 0)]);
    }

    expect((await readPremium('quarter')).rhythm.patterns).toMatchObject([{ weekdayIndex: 5 }]);
  });

  test('names no weekday for one good day with many logs', async () => {
    for (let daysAgo = 1; daysAgo < 30; daysAgo += 1) await journal.addLogs(-daysAgo, [3]);
    await journal.addLogs(0, Array(20).fill(5));

    expect((await readPremium('month')).rhythm.patterns).toEqual([]);
  });
});

test('days that sum to 9 in 2 logs and 3 in 2 logs deviate by 3² + 3²', async () => {
  await journal.addLogs(0, [4, 5]);
  await journal.addLogs(-1, [1, 2]);
  const { range, scoreCounts } = (await journal.readInsights('week')).summary;

  const population = await journal.read((sql) => readPopulation(sql, range, scoreCounts));

  expect(population.dailySquaredDeviation).toBe(18);
});

test('Ramadan 1448 is compared with Ramadan 1447 and the other months of 1448', async () => {
  await journal.addLogs(0, [5, 5]);
  await journal.addLogs(-4, [4]); // 1 Ramadan 1448
  await journal.addLogs(-5, [3]); // The last day of Sha'ban
  await journal.addLogs(-241, [2]); // 1 Muharram 1448
  await journal.addLogs(-242, [1]); // The last day of 1447
  await journal.addLogs(-330, [4]); // 30 Ramadan 1447
  await journal.addLogs(-359, [3]); // 1 Ramadan 1447

  expect((await readPremium('week')).ramadan).toMatchObject({
    latest: { logCount: 3, scoreSum: 14 },
    previous: { logCount: 2, scoreSum: 7 },
    restOfYear: { logCount: 2, scoreSum: 5 },
  });
});

describe('the statements', () => {
  beforeEach(async () => {
    await journal.addLogs(0, [3, 4]);
    await journal.addLogs(-1, [5]);
  });

  test.each([
    [false, 0],
    [true, 3],
  ])(
    'with isPremium %s include %i that sum by tag, time or deviation',
    async (isPremium, count) => {
      const statements = await traceStatements('month', { isPremium });

      expect(
        statements.filter(({ statement }) => /sum\(score\)|deviation/.test(statement)),
      ).toHaveLength(count);
    },
  );

  test('read the logs of a range only through the covering index', async () => {
    const statements = await traceStatements('quarter');

    const accessPaths = statements
      .flatMap(({ planSteps }) => planSteps)
      .filter((step) => / mood_logs\b/.test(step));
    expect(new Set(accessPaths.map((step) => step.split(' (')[0]))).toEqual(
      new Set(['SEARCH mood_logs USING COVERING INDEX mood_logs_by_day']),
    );
  });
});
