import { summarizePeriods } from '@/domain/report';
import { buildTrendGeometry } from '@/features/report/trendGeometry';

// On a plot of 40 by 50, day n is at x = 10n + 5 and score s is at y = 55 - 10s.
const data = {
  range: { firstDay: '2027-01-01', lastDay: '2027-01-04' },
  loggedDays: [
    { dayIndex: 0, logCount: 2, scoreSum: 5, lowestScore: 1, highestScore: 4 },
    { dayIndex: 1, logCount: 1, scoreSum: 5, lowestScore: 5, highestScore: 5 },
    { dayIndex: 3, logCount: 1, scoreSum: 3, lowestScore: 3, highestScore: 3 },
  ],
};

function buildGeometry({ direction = 'ltr', range = data.range, periodDayCount = 1 } = {}) {
  const series = { ...data, range, periods: summarizePeriods({ ...data, range }, periodDayCount) };
  return buildTrendGeometry(series, { width: 40, height: 50, direction, maxSegmentCount: 4 });
}

function getPath(name, options) {
  const { path } = buildGeometry(options).strokes.find((stroke) => stroke.name === name);
  return path.replaceAll('.00', '');
}

test('each logged day has a bar from its lowest to its highest score', () => {
  expect(getPath('spreads')).toBe('M5 45V15M15 5V5M35 25V25');
});

test('each logged day has a point at its mean', () => {
  expect(getPath('points')).toBe('M5 30h0M15 5h0M35 25h0');
});

test('the line breaks at a day without logs', () => {
  expect(getPath('line')).toBe('M5 30L15 5M35 25');
});

test('time runs from the right in a right-to-left report', () => {
  expect(getPath('points', { direction: 'rtl' })).toBe('M35 30h0M25 5h0M5 25h0');
});

test('the point of a longer period is at its middle, and at the mean of its logs', () => {
  expect(getPath('points', { periodDayCount: 7 })).toBe('M20 22h0');
});

test('a last axis segment that is too short for a date has none', () => {
  const range = { firstDay: '2027-01-01', lastDay: '2027-01-15' };

  expect(buildGeometry({ range }).axisSegments).toEqual([
    { dayCount: 7, labelledDay: '2027-01-01' },
    { dayCount: 7, labelledDay: '2027-01-08' },
    { dayCount: 1, labelledDay: null },
  ]);
});
