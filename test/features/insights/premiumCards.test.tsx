import { screen } from '@testing-library/react-native';

import { insertLogs, insertThreeLogs, listShownNotes, openInsights } from './insightsActions';
import { openTab, press } from '../../support/app';
import { openInterceptedApp } from '../../support/storageCalls';

const insertWorkLogs = insertLogs(...Array(5).fill([1, 2, 'Work', 'Tired']), [0, 3], [0, 4]);

/** Every third day has Family and a score of 5. The others have a score of 3. */
const insertFamilyMonth = insertLogs(
  ...Array.from({ length: 30 }, (_, daysAgo) =>
    daysAgo % 3 ? [daysAgo, 3] : [daysAgo, 5, 'Family'],
  ),
);

describe('tag impact', () => {
  test('gives the impact, both means and the counts', async () => {
    await openInsights({ seed: insertWorkLogs, isPremium: true });

    expect(
      screen.getByLabelText(
        'Work, mood is 1.5 lower, 2.0 with and 3.5 without, 5 of 7 logs, may be chance',
      ),
    ).toHaveTextContent(/2\.0 vs 3\.5−1\.5/);
  });

  test('is labelled as correlation', async () => {
    await openInsights({ seed: insertWorkLogs, isPremium: true });

    expect(screen.getByText(/^Correlation, not cause/)).toBeOnTheScreen();
  });

  test('names a tag with a significant impact', async () => {
    await openInsights({ seed: insertFamilyMonth, isPremium: true });

    expect(screen.getByText('You feel better with: Family')).toBeOnTheScreen();
  });

  test('shows a sixth tag on request', async () => {
    const tagNames = ['Work', 'Family', 'Friends', 'Study', 'Exercise', 'Sleep'];
    const seed = insertLogs(...Array(5).fill([1, 2, ...tagNames]), [0, 3]);
    await openInsights({ seed, isPremium: true });
    expect(screen.getAllByLabelText(/mood is 1\.0 lower/)).toHaveLength(5);

    await press('Show more');

    expect(screen.getAllByLabelText(/mood is 1\.0 lower/)).toHaveLength(6);
  });

  test('has an empty state when no tag qualifies', async () => {
    await openInsights({ seed: insertThreeLogs, isPremium: true });

    expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
  });
});

describe("a tag's page", () => {
  beforeEach(async () => {
    await openInsights({ seed: insertWorkLogs, isPremium: true });
    await press(/^Work, mood is/);
  });

  test('has the trend of the logs with the tag', () => {
    expect(screen.getByRole('adjustable')).toHaveAccessibleName(/Average 2\.0 out of 5/);
  });

  test('leads to the page of a tag that comes with it', async () => {
    await press('Tired: 5 times');

    expect(screen.getByRole('heading', { name: 'Tired' })).toBeOnTheScreen();
  });

  test('opens its records in the Journal', async () => {
    await press('Show in Journal');

    expect(listShownNotes()).toEqual(['Day 1, score 2']);
  });
});

test('no card claims a pattern from seven logs', async () => {
  await openInsights({ seed: insertWorkLogs, isPremium: true });

  expect(screen.getAllByText('No clear pattern yet')).toHaveLength(2);
});

test('a row of the rhythm is spoken day by day', async () => {
  await openInsights({ seed: insertWorkLogs, isPremium: true });

  expect(screen.getByLabelText('Afternoon: Thursday Low, Friday Good')).toBeOnTheScreen();
});

test('the Ramadan card shows a mean only for a span with three logs', async () => {
  await openInsights({ seed: insertLogs([0, 5], [1, 4], [2, 4], [10, 1]), isPremium: true });

  const tiles = ['Ramadan 1448', 'Ramadan 1447', 'Rest of 1448'].map((label) =>
    screen.getByLabelText(new RegExp(`^${label},`)),
  );

  expect(tiles.map((tile) => tile.props['aria-label'])).toEqual([
    'Ramadan 1448, Average 4.3 out of 5, 3 logs',
    'Ramadan 1447, No logs',
    'Rest of 1448, 1 log',
  ]);
});

test('all time includes logs from ten years ago', async () => {
  await openInsights({ seed: insertLogs([3650, 1], [3649, 1], [3000, 1]), isPremium: true });

  await press('All time', 'radio');

  expect(screen.getByRole('button', { name: 'Awful: 3 times' })).toBeOnTheScreen();
});

describe('without Premium', () => {
  test.each(['1 year', 'All time'])('%s shows the upsell in place of the charts', async (name) => {
    await openInsights({ seed: insertThreeLogs });

    await press(`${name}, with Premium`, 'radio');

    expect(screen.getByText('See the longer view')).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  test('each of the three locked cards is labelled as an illustration', async () => {
    await openInsights({ seed: insertThreeLogs });

    expect(screen.getAllByText('Illustration, not your data')).toHaveLength(3);
  });

  test.each(['Unlock with Premium', 'Your week’s rhythm, with Premium'])(
    '"%s" opens the Premium sheet',
    async (name) => {
      await openInsights({ seed: insertThreeLogs });

      await press(name);

      expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
    },
  );

  test('no statement runs for a locked period or a locked card', async () => {
    const { storageCalls } = await openInterceptedApp({ seed: insertWorkLogs });
    const calls = [];
    storageCalls.setInterceptor((description) => void calls.push(description));

    await openTab('Insights');
    await press(/^1 year/, 'radio');
    await press(/^All time/, 'radio');

    expect(calls.filter((call) => /FILTER|sum\(score\)|deviation/.test(call))).toEqual([
      expect.stringContaining('FILTER'),
    ]);
  });
});
