import type { DayKey, DayRange } from '@/domain/day';
import { MOOD_SCORES } from '@/domain/records';
import {
  countRangeDays,
  getPeriodDayCount,
  splitRange,
  type LoggedDay,
  type SummarizedPeriod,
} from '@/domain/report';
import type { Direction } from '@/domain/text';
import type { ColorName } from '@/theme/colors';

const MAX_SPREAD_WIDTH = 8;
const MIN_POINT_WIDTH = 2.5;
const MAX_POINT_WIDTH = 5.5;

/** A last segment below this share of the others has no room for its date. */
const MIN_LABELLED_SHARE = 0.7;

export interface TrendSeries {
  range: DayRange;
  loggedDays: LoggedDay[];
  /** Each period that has a log is one point. */
  periods: SummarizedPeriod[];
}

interface PlotLayout {
  width: number;
  height: number;
  direction: Direction;
  maxSegmentCount: number;
}

/** An SVG path that is stroked with round caps, so a segment of no length is a dot. */
export interface Stroke {
  name: 'grid' | 'spreads' | 'line' | 'points';
  path: string;
  color: ColorName;
  width: number;
  opacity: number;
}

/** A part of the time axis, which starts at a grid line. */
export interface AxisSegment {
  dayCount: number;
  labelledDay: DayKey | null;
}

/** Marks differ in shape and lightness, never in hue alone, so the chart reads in greyscale. */
const STROKE_STYLES = {
  grid: { name: 'grid', color: 'textSubtle', opacity: 0.3 },
  spreads: { name: 'spreads', color: 'primary', opacity: 0.3 },
  line: { name: 'line', color: 'primary', opacity: 1 },
  points: { name: 'points', color: 'primary', opacity: 1 },
} as const;

export const LEGEND_SIZE = 16;

export const LEGEND_STROKES: Record<'mean' | 'spread', Stroke[]> = {
  mean: [
    { ...STROKE_STYLES.line, path: 'M1 8H15', width: 1.2 },
    { ...STROKE_STYLES.points, path: 'M8 8h0', width: MAX_POINT_WIDTH },
  ],
  spread: [{ ...STROKE_STYLES.spreads, path: 'M8 4V12', width: 6 }],
};

/** Time runs in the direction of reading. Each score is at the middle of a fifth of the height. */
export function buildTrendGeometry(series: TrendSeries, layout: PlotLayout) {
  const { range, loggedDays, periods } = series;
  const { width, height, direction, maxSegmentCount } = layout;
  const dayWidth = width / countRangeDays(range);
  const getX = (dayOffset: number) =>
    (direction === 'ltr' ? dayOffset * dayWidth : width - dayOffset * dayWidth).toFixed(2);
  const getY = (score: number) => (height * (1 - (score - 0.5) / MOOD_SCORES.length)).toFixed(2);

  const segmentDayCount = getPeriodDayCount(range, maxSegmentCount);
  const segments = splitRange(range, segmentDayCount);
  const gridLines = [
    ...MOOD_SCORES.map((score) => `M0 ${getY(score)}H${width}`),
    ...segments.map((segment) => `M${getX(segment.firstDayIndex)} 0V${height}`),
  ];
  const spreads = loggedDays.map(
    (day) => `M${getX(day.dayIndex + 0.5)} ${getY(day.lowestScore)}V${getY(day.highestScore)}`,
  );
  const points = periods.map(
    ({ firstDayIndex, dayCount, summary }) =>
      summary && `${getX(firstDayIndex + dayCount / 2)} ${getY(summary.meanScore)}`,
  );
  // The line breaks at a period without logs.
  const line = points.map((point, index) => point && (points[index - 1] ? 'L' : 'M') + point);
  const dots = points.map((point) => point && `M${point}h0`);

  const spreadWidth = Math.min(0.7 * dayWidth, MAX_SPREAD_WIDTH);
  const pointWidth = Math.min(Math.max(spreadWidth, MIN_POINT_WIDTH), MAX_POINT_WIDTH);
  const strokes: Stroke[] = [
    { ...STROKE_STYLES.grid, path: gridLines.join(''), width: 0.5 },
    { ...STROKE_STYLES.spreads, path: spreads.join(''), width: spreadWidth },
    { ...STROKE_STYLES.line, path: line.join(''), width: 1.2 },
    { ...STROKE_STYLES.points, path: dots.join(''), width: pointWidth },
  ];
  const minLabelledDayCount = MIN_LABELLED_SHARE * Math.min(segmentDayCount, countRangeDays(range));
  const axisSegments: AxisSegment[] = segments.map(({ firstDay, dayCount }) => ({
    dayCount,
    labelledDay: dayCount >= minLabelledDayCount ? firstDay : null,
  }));
  return { strokes, axisSegments };
}
