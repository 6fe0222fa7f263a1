import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addDays } from '@/domain/day';

import { flushPendingWork, openApp, openTab, press } from '../../support/app';
import { addMoodLog } from '../../support/records';
import { openInterceptedApp } from '../../support/storageCalls';

const PLOT_WIDTH = 300;
const EMPTY_TITLE = 'Log a few moods to see trends';

/** Each log is `[daysAgo, score, tagName]`. */
function insertLogs(...logs) {
  return async (transaction) => {
    for (const [daysAgo, score, ...tagNames] of logs) {
      const day = addDays(transaction.now.day, -daysAgo);
      await addMoodLog(transaction, { day, score, tagNames });
    }
  };
}

const insertThreeLogs = insertLogs([29, 2], [0, 4], [0, 5]);
const insertWorkLogs = insertLogs(...Array(5).fill([1, 2, 'Work']), [0, 3], [0, 4]);

async function openInsights(options) {
  await openApp(options);
  await openTab(options?.settings?.language === 'ar' ? 'التحليلات' : 'Insights');
}

async function touchTrend(testId, events) {
  fireEvent(screen.getByRole('adjustable'), 'layout', {
    nativeEvent: { layout: { width: PLOT_WIDTH } },
  });
  await flushPendingWork();
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await flushPendingWork();
}

const tapTrend = (x) => touchTrend('trendTap', [{ state: State.ACTIVE, x }]);

describe('with too few logs', () => {
  test('two logs show the empty state', async () => {
    await openInsights({ seed: insertLogs([0, 4], [1, 4]) });

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  test('the minimum applies to the selected range', async () => {
    await openInsights({ seed: insertThreeLogs });
    expect(screen.queryByText(EMPTY_TITLE)).toBeNull();

    await press('7 days', 'radio');

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  test('logging a third mood on Today brings up the charts', async () => {
    await openInsights({ seed: insertLogs([0, 4], [1, 4]) });

    await press('Log a mood');
    await press('Great');
    await press('Done');
    await openTab('Insights');

    expect(screen.getByText('Mood trend')).toBeOnTheScreen();
  });
});

describe('the trend', () => {
  test('has a spoken summary', async () => {
    await openInsights({ seed: insertThreeLogs });

    expect(screen.getByRole('adjustable')).toHaveAccessibleName(
      /^Mood trend, 6 Sha.ban – 5 Ramadan 1448\. Average 3\.7 out of 5, lowest 2\.0, highest 4\.5\.$/,
    );
  });

  test('shows both dates and the value of a touched point', async () => {
    await openInsights({ seed: insertThreeLogs });

    await tapTrend(PLOT_WIDTH);

    expect(screen.getByText('5 Ramadan 1448')).toBeOnTheScreen();
    expect(screen.getByText('12 February 2027')).toBeOnTheScreen();
    expect(screen.getByText('4.5')).toBeOnTheScreen();
  });

  test('has today at the left edge in Arabic', async () => {
    await openInsights({ seed: insertThreeLogs, settings: { language: 'ar' } });

    await tapTrend(0);

    expect(screen.getByText('١٢ فبراير ٢٠٢٧')).toBeOnTheScreen();
  });

  test('follows a horizontal drag', async () => {
    await openInsights({ seed: insertThreeLogs });

    await touchTrend('trendPan', [{ x: 290 }, { x: 280 }, { x: 270 }, { x: 20 }, { x: 20 }]);

    expect(screen.getByText('14 January 2027')).toBeOnTheScreen();
  });

  test('clears the selection on a second tap', async () => {
    await openInsights({ seed: insertThreeLogs });
    await tapTrend(PLOT_WIDTH);

    await tapTrend(PLOT_WIDTH);

    expect(screen.queryByText('4.5')).toBeNull();
  });

  test('clears the selection when the range changes', async () => {
    await openInsights({ seed: insertThreeLogs });
    await tapTrend(PLOT_WIDTH);

    await press('90 days', 'radio');

    expect(screen.queryByText('4.5')).toBeNull();
  });

  test('gives the first and last day of a weekly point', async () => {
    await openInsights({ seed: insertThreeLogs, isPremium: true });
    await press('1 year', 'radio');

    await tapTrend(PLOT_WIDTH);

    expect(screen.getByText('6 – 12 February 2027')).toBeOnTheScreen();
  });

  test('lets a screen reader step back through the points', async () => {
    await openInsights({ seed: insertThreeLogs });
    const decrement = { nativeEvent: { actionName: 'decrement' } };

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', decrement);
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', decrement);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: /14 January 2027, 2\.0, Low$/,
    });
  });
});

test('the streak card shows the current and the longest streak', async () => {
  await openInsights({ seed: insertLogs([0, 3], [5, 3], [6, 3], [7, 3]) });

  expect(
    screen.getAllByText(/^(1 day|3 days|\w+ streak)$/).map((text) => text.props.children),
  ).toEqual(['1 day', 'Current streak', '3 days', 'Longest streak']);
});

describe('with Premium', () => {
  test('a tag shows its impact and both counts', async () => {
    await openInsights({ seed: insertWorkLogs, isPremium: true });

    expect(screen.getByLabelText('Work, mood is 1.5 lower, 5 with, 2 without')).toHaveTextContent(
      /−1\.5/,
    );
  });

  test('tag impact is labelled as correlation', async () => {
    await openInsights({ seed: insertWorkLogs, isPremium: true });

    expect(screen.getByText('Correlation, not cause')).toBeOnTheScreen();
  });

  test('tag impact has an empty state when no tag qualifies', async () => {
    await openInsights({ seed: insertThreeLogs, isPremium: true });

    expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
  });

  test('all time includes logs from ten years ago', async () => {
    await openInsights({ seed: insertLogs([3650, 1], [3649, 1], [3000, 1]), isPremium: true });

    await press('All time', 'radio');

    expect(screen.getByLabelText(/^Awful: 3 times/)).toBeOnTheScreen();
  });
});

describe('without Premium', () => {
  test.each(['1 year', 'All time'])('%s shows the upsell in place of the charts', async (name) => {
    await openInsights({ seed: insertThreeLogs });

    await press(`${name}, with Premium`, 'radio');

    expect(screen.getByText('See the longer view')).toBeOnTheScreen();
    expect(screen.queryByText('Mood trend')).toBeNull();
  });

  test('the upsell opens the Premium sheet', async () => {
    await openInsights({ seed: insertThreeLogs });

    await press('Unlock with Premium');

    expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  });

  test('only the two statements of the free range run', async () => {
    const { storageCalls } = await openInterceptedApp({ seed: insertWorkLogs });
    const calls = [];
    storageCalls.setInterceptor((description) => void calls.push(description));

    await openTab('Insights');
    await press(/^1 year/, 'radio');
    await press(/^All time/, 'radio');

    expect(calls.filter((call) => call.includes('mood_log'))).toEqual([
      expect.stringContaining('meanScore'),
      expect.stringContaining('FILTER'),
    ]);
  });
});

test('a slow query shows the loading state', async () => {
  const { storageCalls } = await openInterceptedApp({ seed: insertThreeLogs });
  storageCalls.setInterceptor(() => new Promise(() => undefined));

  await openTab('Insights');

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a failed query can be retried', async () => {
  const { storageCalls } = await openInterceptedApp({ seed: insertThreeLogs });
  storageCalls.failCalls(/meanScore/);
  await openTab('Insights');

  storageCalls.clearInterceptor();
  await press('Try again');

  expect(screen.getByText('Mood trend')).toBeOnTheScreen();
});
