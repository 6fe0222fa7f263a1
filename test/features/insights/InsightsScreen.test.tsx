import { screen } from '@testing-library/react-native';

import { insertLogs, insertThreeLogs, listShownNotes, openInsights } from './insightsActions';
import { openTab, press } from '../../support/app';
import { takeReportedOperations } from '../../support/reportedErrors';
import { openInterceptedApp } from '../../support/storageCalls';

const EMPTY_TITLE = 'Log a few moods to see trends';

const queryTrend = () => screen.queryByRole('adjustable', { name: /^Mood trend/ });

describe('with too few logs', () => {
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

    expect(queryTrend()).toBeOnTheScreen();
  });
});

describe('stepping through periods', () => {
  beforeEach(() =>
    openInsights({ seed: insertLogs([0, 4], [1, 4], [2, 4], [30, 1], [40, 2], [59, 2]) }),
  );

  test('shows the dates and the moods of the previous period', async () => {
    await press('Previous period');

    expect(screen.getByText('15 December 2026 – 13 January 2027')).toBeOnTheScreen();
    expect(screen.getByText('You mostly felt low')).toBeOnTheScreen();
  });

  test('stops at the period of the first log', async () => {
    await press('Previous period');

    expect(screen.getByRole('button', { name: 'Previous period' })).toBeDisabled();
  });

  test('stops at today', async () => {
    await press('Previous period');
    await press('Next period');

    expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();
  });

  test('starts from today again when the length changes', async () => {
    await press('Previous period');

    await press('7 days', 'radio');

    expect(screen.getByText('6 – 12 February 2027')).toBeOnTheScreen();
  });
});

describe('the Journal opens on the records', () => {
  beforeEach(() =>
    openInsights({ seed: insertLogs([0, 4, 'Work'], [1, 2, 'Work'], [2, 4], [40, 4, 'Work']) }),
  );

  test('of a bar', async () => {
    await press('Good: 2 times');

    expect(listShownNotes()).toEqual(['Day 0, score 4', 'Day 2, score 4']);
  });

  test('of a frequent tag', async () => {
    await press('Work: 2 times');

    expect(listShownNotes()).toEqual(['Day 0, score 4', 'Day 1, score 2']);
  });
});

test('the streak card shows the current and the longest streak', async () => {
  await openInsights({ seed: insertLogs([0, 3], [5, 3], [6, 3], [7, 3]) });

  expect(
    screen.getAllByText(/^(1 day|3 days|\w+ streak)$/).map((text) => text.props.children),
  ).toEqual(['1 day', 'Current streak', '3 days', 'Longest streak']);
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
  expect(takeReportedOperations()).toEqual(['query:periodInsights']);

  storageCalls.clearInterceptor();
  await press('Try again');

  expect(queryTrend()).toBeOnTheScreen();
});
