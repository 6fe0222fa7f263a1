import { softDeleteRecord } from '@/db/deletion';
import { getMoodSummary, listTagImpacts } from '@/db/insights';
import { createTag, setTagArchived } from '@/db/tags';
import { addDays } from '@/domain/day';
import { sumScoreCounts } from '@/domain/insights';

import { addEntry, addMoodLog } from '../support/records';
import { openTestDatabase } from '../support/testDatabase';

let journal;
beforeEach(async () => (journal = await openTestDatabase()));
afterEach(() => journal.database.close());

function addLogs(dayOffset, scores, tagNames = []) {
  const day = addDays(journal.today, dayOffset);
  return journal.write(async (transaction) => {
    for (const score of scores) await addMoodLog(transaction, { day, score, tagNames });
  });
}

function addDeletedLog(options) {
  return journal.write(async (transaction) => {
    const { id } = await addMoodLog(transaction, options);
    await softDeleteRecord(transaction, { type: 'moodLog', id });
  });
}

const readSummary = (period) => journal.read((sql) => getMoodSummary(sql, period, journal.today));
const readImpacts = (period) => journal.read((sql) => listTagImpacts(sql, period, journal.today));
const readLogCount = async (period) =>
  sumScoreCounts((await readSummary(period)).scoreCounts).logCount;

describe('getMoodSummary', () => {
  test.each([
    ['week', 7],
    ['month', 30],
    ['quarter', 90],
    ['year', 365],
  ])('the %s period is %i days, today included', async (period, dayCount) => {
    await addLogs(0, [5]);
    await addLogs(1 - dayCount, [4]);
    await addLogs(-dayCount, [1]);

    expect((await readSummary(period)).scoreCounts).toEqual({ 1: 0, 2: 0, 3: 0, 4: 1, 5: 1 });
  });

  test('a point is the mean of its day, rounded to 1 decimal place', async () => {
    await addLogs(0, [3, 4, 4]);

    expect((await readSummary('week')).points).toEqual([{ bucketIndex: 6, meanScore: 3.7 }]);
  });

  test('a day without logs has no point', async () => {
    await addLogs(-2, [2]);
    await addLogs(0, [4]);

    expect((await readSummary('week')).points).toEqual([
      { bucketIndex: 4, meanScore: 2 },
      { bucketIndex: 6, meanScore: 4 },
    ]);
  });

  test('the distribution counts every log of a day', async () => {
    await addLogs(0, [4, 4, 4, 2]);

    expect((await readSummary('week')).scoreCounts).toEqual({ 1: 0, 2: 1, 3: 0, 4: 3, 5: 0 });
  });

  test('a weekly point weights each of its days equally', async () => {
    await addLogs(0, [5, 5, 5]);
    await addLogs(-6, [1]);
    await addLogs(-7, [2]);

    expect((await readSummary('year')).points).toEqual([
      { bucketIndex: 51, meanScore: 2 },
      { bucketIndex: 52, meanScore: 3 },
    ]);
  });

  test('all time spans the first log to today', async () => {
    await addLogs(-3652, [2]);
    await addLogs(0, [4]);

    expect(await readSummary('allTime')).toMatchObject({
      axis: { range: { firstDay: '2017-02-12', lastDay: '2027-02-12' }, bucketCount: 41 },
      points: [{ bucketIndex: 0 }, { bucketIndex: 40 }],
    });
  });

  test('the mood of an entry counts once', async () => {
    await journal.write((transaction) => addEntry(transaction, { moodScore: 5 }));

    expect(await readLogCount('week')).toBe(1);
  });

  test('a deleted log does not count', async () => {
    await addDeletedLog();

    expect(await readLogCount('allTime')).toBe(0);
  });

  test('a log after today does not count', async () => {
    await addLogs(1, [3]);

    expect(await readLogCount('allTime')).toBe(0);
  });
});

describe.each(['month', 'allTime'])('listTagImpacts for %s', (period) => {
  let tagId;
  beforeEach(async () => {
    tagId = await journal.write((transaction) =>
      createTag(transaction, { name: 'Work', emoji: '💼' }),
    );
    await addLogs(0, [2, 2, 2, 2, 2], ['Work']);
    await addLogs(-1, [3, 5]);
  });

  test('compares the logs with a tag to the logs without it', async () => {
    expect(await readImpacts(period)).toEqual([
      { id: tagId, name: 'Work', emoji: '💼', impact: -2, taggedLogCount: 5, untaggedLogCount: 2 },
    ]);
  });

  test('leaves out deleted logs', async () => {
    await addDeletedLog({ score: 5, tagNames: ['Work'] });

    expect(await readImpacts(period)).toMatchObject([{ impact: -2, taggedLogCount: 5 }]);
  });

  test('keeps an archived tag', async () => {
    await journal.write((transaction) =>
      setTagArchived(transaction, { id: tagId, archived: true }),
    );

    expect(await readImpacts(period)).toHaveLength(1);
  });

  test('counts older logs only for all time', async () => {
    await addLogs(-30, [2], ['Work']);

    expect(await readImpacts(period)).toMatchObject([
      { taggedLogCount: period === 'month' ? 5 : 6 },
    ]);
  });
});

test.each([
  ['getMoodSummary', 'allTime', getMoodSummary],
  ['listTagImpacts', 'quarter', listTagImpacts],
])('%s for %s reads mood logs only through the covering index', async (_name, period, read) => {
  const planSteps = [];
  await journal.read((sql) => {
    async function query(statement, parameters) {
      const plan = await sql.query(`EXPLAIN QUERY PLAN ${statement}`, parameters);
      planSteps.push(...plan.map((step) => step.detail));
      return sql.query(statement, parameters);
    }
    return read({ ...sql, query }, period, journal.today);
  });

  const accessPaths = planSteps.filter((step) => / mood_logs\b/.test(step));
  expect(new Set(accessPaths.map((step) => step.split(' (')[0]))).toEqual(
    new Set(['SEARCH mood_logs USING COVERING INDEX mood_logs_by_day']),
  );
});
