import { readTagInsights } from '@/db/insights';
import { setTagArchived } from '@/db/tags';

import { openInsightsDatabase } from './openInsightsDatabase';
import { addEntry } from '../../support/records';

let journal;
let workId;

beforeEach(async () => {
  journal = await openInsightsDatabase();
  workId = await journal.addTag('Work');
  await journal.addTag('Tired', 'feeling');
  await journal.addLogs(-2, [1, 2], { tagNames: ['Work', 'Tired'] });
  await journal.addLogs(-1, [3, 5], { tagNames: ['Tired'] });
  await journal.addLogs(0, [2, 2, 3], { tagNames: ['Work'] });
});
afterEach(() => journal.database.close());

describe.each(['month', 'allTime'])('tag impact for %s', (period) => {
  const readImpacts = async () => (await journal.readInsights(period)).premium.tagImpacts;

  test('compares the logs with a tag to the logs without it', async () => {
    expect(await readImpacts()).toEqual([
      {
        tag: { id: workId, name: 'Work', emoji: null, kind: 'activity' },
        impact: -2,
        isSignificant: false,
        taggedMean: 2,
        untaggedMean: 4,
        taggedLogCount: 5,
        untaggedLogCount: 2,
      },
    ]);
  });

  test('includes a feeling from its fifth log', async () => {
    await journal.addLogs(0, [4], { tagNames: ['Tired'] });

    expect(await readImpacts()).toMatchObject([{}, { tag: { name: 'Tired' }, impact: 0.7 }]);
  });

  test('leaves out deleted logs', async () => {
    await journal.addDeletedLog({ score: 5, tagNames: ['Work'] });

    expect(await readImpacts()).toMatchObject([{ impact: -2, taggedLogCount: 5 }]);
  });

  test('keeps an archived tag', async () => {
    await journal.write((transaction) =>
      setTagArchived(transaction, { id: workId, archived: true }),
    );

    expect(await readImpacts()).toHaveLength(1);
  });

  test('counts older logs only for all time', async () => {
    await journal.addLogs(-30, [2], { tagNames: ['Work'] });

    expect(await readImpacts()).toMatchObject([{ taggedLogCount: period === 'month' ? 5 : 6 }]);
  });
});

test.each([false, true])(
  'with isPremium %s, the frequency counts each log and each entry once',
  async (isPremium) => {
    await journal.write(async (transaction) => {
      await addEntry(transaction, { tagNames: ['Tired'] });
      await addEntry(transaction, { tagNames: ['Tired'], moodScore: 3 });
    });

    expect((await journal.readInsights('week', { isPremium })).tagFrequencies).toMatchObject([
      { name: 'Tired', kind: 'feeling', recordCount: 6 },
      { name: 'Work', kind: 'activity', recordCount: 5 },
    ]);
  },
);

describe.each(['month', 'allTime'])("a tag's page for %s", (period) => {
  const readPage = () =>
    journal.read((sql) =>
      readTagInsights(sql, { ...journal.createRequest(period), tagId: workId }),
    );

  test('has the daily means and the distribution of its logs', async () => {
    expect((await readPage()).summary).toMatchObject({
      trend: { points: [{ meanScore: 1.5 }, { meanScore: 2.3 }] },
      scoreCounts: { 1: 1, 2: 3, 3: 1, 4: 0, 5: 0 },
    });
  });

  test('has the impact that the list shows', async () => {
    const [listedImpact] = (await journal.readInsights(period)).premium.tagImpacts;

    expect((await readPage()).tagImpact).toEqual(listedImpact);
  });

  test('counts the other tags of its logs', async () => {
    expect((await readPage()).companions).toMatchObject([{ name: 'Tired', recordCount: 2 }]);
  });
});
