import { fireEvent, screen } from '@testing-library/react-native';

import {
  insertLogs,
  insertThreeLogs,
  listShownNotes,
  openInsights,
  PLOT_WIDTH,
  startTouch,
  tapTrend,
  touchTrend,
} from './insightsActions';
import { press } from '../../support/app';
import { addMoodLog } from '../../support/records';

const TOOLTIP_NAME = /^Show in Journal/;
const queryTooltip = () => screen.queryByRole('button', { name: TOOLTIP_NAME });

describe('with logs in two periods, the trend', () => {
  beforeEach(() =>
    openInsights({ seed: insertLogs([0, 4], [1, 4], [2, 3], [30, 3], [31, 3], [32, 3]) }),
  );

  test('opens with a sentence about the current period', () => {
    expect(screen.getByText('You mostly felt good')).toBeOnTheScreen();
  });

  test('gives the change from the period before', () => {
    expect(screen.getByText('Average 3.7, up 0.7 on the period before')).toBeOnTheScreen();
  });
});

test('the trend has a spoken summary', async () => {
  await openInsights({ seed: insertThreeLogs });

  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    /^Mood trend, 6 Sha.ban – 5 Ramadan 1448\. Average 3\.7 out of 5, lowest 2\.0, highest 4\.5\.$/,
  );
});

test('three logs on one day are shown by the hour', async () => {
  await openInsights({
    async seed(transaction) {
      for (const time of ['08:00', '12:30', '17:15']) await addMoodLog(transaction, { time });
    },
  });

  await tapTrend(PLOT_WIDTH);

  expect(screen.getByText('5 Ramadan 1448, hour by hour')).toBeOnTheScreen();
  expect(queryTooltip()).toHaveTextContent(/5:15 PM/);
});

test('today is at the left edge in Arabic', async () => {
  await openInsights({ seed: insertThreeLogs, settings: { language: 'ar' } });

  await tapTrend(0);

  expect(screen.getByText('١٢ فبراير ٢٠٢٧')).toBeOnTheScreen();
});

test('the selection follows a horizontal drag', async () => {
  await openInsights({ seed: insertThreeLogs });

  await touchTrend('trendPan', [{ x: 290 }, { x: 280 }, { x: 270 }, { x: 20 }, { x: 20 }]);

  expect(screen.getByText('14 January 2027')).toBeOnTheScreen();
});

test('a weekly point gives its first and last day', async () => {
  await openInsights({ seed: insertLogs([300, 2], [0, 4], [0, 5]), isPremium: true });
  await press('1 year', 'radio');

  await tapTrend(PLOT_WIDTH);

  expect(screen.getByText('6 – 12 February 2027')).toBeOnTheScreen();
});

test('a screen reader steps back through the points', async () => {
  await openInsights({ seed: insertThreeLogs });
  const decrement = { nativeEvent: { actionName: 'decrement' } };

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', decrement);
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', decrement);

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: /14 January 2027, 2\.0, Low$/,
  });
});

describe('the tooltip', () => {
  beforeEach(async () => {
    await openInsights({ seed: insertThreeLogs });
    await tapTrend(PLOT_WIDTH);
  });

  test('shows the value and both dates', () => {
    expect(queryTooltip()).toHaveTextContent(/4\.5.*5 Ramadan 1448.*12 February 2027/);
  });

  test('leaves the title visible', () => {
    expect(screen.getByText('You mostly felt good')).toBeVisible();
  });

  test('opens the records of its day', async () => {
    await startTouch(queryTooltip());
    await press(TOOLTIP_NAME);

    expect(listShownNotes()).toEqual(['Day 0, score 4', 'Day 0, score 5']);
  });

  test.each([
    ['a second tap', () => tapTrend(PLOT_WIDTH)],
    ['a touch outside the plot', () => startTouch(screen.getByText('Mood distribution'))],
    ['a change of period', () => press('90 days', 'radio')],
  ])('closes on %s', async (_name, performAction) => {
    await performAction();

    expect(queryTooltip()).toBeNull();
  });
});
