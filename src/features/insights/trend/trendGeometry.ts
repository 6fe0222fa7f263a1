import type { TrendPoint } from '@/domain/insights';
import { roundMoodScore, type MoodScore } from '@/domain/records';
import type { Direction } from '@/domain/text';

export const PLOT_HEIGHT = 148;

/** Keeps a marker at the edge of the plot inside the canvas. */
export const PLOT_INSET = 10;

export interface PlotFrame {
  width: number;
  direction: Direction;
}

/** A trend point in physical coordinates. Its dot and the line start a transition at `startY`. */
export interface Vertex {
  x: number;
  dotY: number;
  lineY: number;
  startY: number;
  score: MoodScore;
  startsRun: boolean;
}

export function getScoreY(score: number): number {
  return PLOT_INSET + ((5 - score) / 4) * (PLOT_HEIGHT - 2 * PLOT_INSET);
}

/** SVG and touch coordinates are physical, so time is mirrored here for right-to-left layouts. */
export function getPositionX(position: number, { width, direction }: PlotFrame): number {
  const fraction = direction === 'rtl' ? 1 - position : position;
  return PLOT_INSET + fraction * (width - 2 * PLOT_INSET);
}

/** Returns the point that is closest to `touch`. Without `y`, only the horizontal distance counts. */
export function findNearestPoint(
  points: TrendPoint[],
  touch: { x: number; y?: number },
  frame: PlotFrame,
): TrendPoint | undefined {
  const distances = points.map(({ position, meanScore }) =>
    Math.hypot(
      getPositionX(position, frame) - touch.x,
      touch.y === undefined ? 0 : getScoreY(meanScore) - touch.y,
    ),
  );
  return points[distances.indexOf(Math.min(...distances))];
}

/** Each vertex starts at the height of the line of `previousPoints`, or else at the baseline. */
export function createVertices(
  points: TrendPoint[],
  previousPoints: TrendPoint[],
  frame: PlotFrame,
): Vertex[] {
  return points.map(({ position, meanScore, lineScore, startsRun }) => {
    const x = getPositionX(position, frame);
    return {
      x,
      dotY: getScoreY(meanScore),
      lineY: getScoreY(lineScore),
      startY: getScoreY(findNearestPoint(previousPoints, { x }, frame)?.lineScore ?? 1),
      score: roundMoodScore(meanScore),
      startsRun,
    };
  });
}

// The two builders run on the UI thread, with `progress` from 0 to 1 during a transition.

/** A round cap turns each short segment into a dot. */
export function buildDotPath(vertices: Vertex[], progress: number): string {
  'worklet';
  return vertices
    .map(({ x, dotY, startY }) => `M${x} ${startY + (dotY - startY) * progress}h0.01`)
    .join('');
}

/** A curved line turns inside each corner, so it never invents a peak. */
export function buildLinePath(vertices: Vertex[], isCurved: boolean, progress: number): string {
  'worklet';
  const corners = vertices.map(({ x, lineY, startY, startsRun }) => ({
    x,
    y: startY + (lineY - startY) * progress,
    startsRun,
  }));
  const segments = corners.map(({ x, y, startsRun }, index) => {
    const next = corners[index + 1];
    if (startsRun) return `M${x} ${y}`;
    if (!isCurved || !next || next.startsRun) return `L${x} ${y}`;
    return `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
  });
  return segments.join('');
}
