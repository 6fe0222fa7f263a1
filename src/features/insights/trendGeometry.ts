import type { TrendPoint } from '@/domain/insights';
import type { Direction } from '@/domain/text';

export const PLOT_HEIGHT = 132;

/** Keeps a marker at the edge of the plot inside the canvas. */
export const PLOT_INSET = 10;

/** A trend point with its position in time: 0 is the oldest end of the axis and 1 the newest. */
export interface PositionedPoint extends TrendPoint {
  position: number;
}

export interface PlotFrame {
  width: number;
  direction: Direction;
}

/** A point in physical coordinates, which moves from `startY` to `y` during a transition. */
export interface Vertex {
  x: number;
  y: number;
  startY: number;
  /** The previous bucket has no point. */
  startsRun: boolean;
}

/** SVG path data. `gaps` joins the runs, and `dots` marks each point that has no neighbor. */
export type TrendPaths = Record<'line' | 'area' | 'gaps' | 'dots', string>;

export function positionPoints(points: TrendPoint[], bucketCount: number): PositionedPoint[] {
  return points.map((point) => ({ ...point, position: point.bucketIndex / (bucketCount - 1) }));
}

export function getScoreY(score: number): number {
  return PLOT_INSET + ((5 - score) / 4) * (PLOT_HEIGHT - 2 * PLOT_INSET);
}

/** SVG and touch coordinates are physical, so time is mirrored here for right-to-left layouts. */
export function getPositionX(position: number, { width, direction }: PlotFrame): number {
  const fraction = direction === 'rtl' ? 1 - position : position;
  return PLOT_INSET + fraction * (width - 2 * PLOT_INSET);
}

/** Returns the point that is closest to the physical coordinate `x`. */
export function findNearestPoint(
  points: PositionedPoint[],
  x: number,
  frame: PlotFrame,
): PositionedPoint | undefined {
  const distances = points.map(({ position }) => Math.abs(getPositionX(position, frame) - x));
  return points[distances.indexOf(Math.min(...distances))];
}

/** Each vertex starts at the height of the nearest of `previousPoints`, or else at the baseline. */
export function createVertices(
  points: PositionedPoint[],
  previousPoints: PositionedPoint[],
  frame: PlotFrame,
): Vertex[] {
  return points.map(({ position, meanScore, bucketIndex }, index) => {
    const x = getPositionX(position, frame);
    return {
      x,
      y: getScoreY(meanScore),
      startY: getScoreY(findNearestPoint(previousPoints, x, frame)?.meanScore ?? 1),
      startsRun: points[index - 1]?.bucketIndex !== bucketIndex - 1,
    };
  });
}

const BASELINE_Y = getScoreY(1);

/** Builds the paths at `progress` (0 to 1) of the transition. It runs on the UI thread. */
export function buildTrendPaths(vertices: Vertex[], progress: number): TrendPaths {
  'worklet';
  const paths = { line: '', area: '', gaps: '', dots: '' };
  const current = vertices.map((vertex) => ({
    ...vertex,
    y: vertex.startY + (vertex.y - vertex.startY) * progress,
  }));

  current.forEach(({ x, y, startsRun }, index) => {
    const previous = current[index - 1];
    const endsRun = current[index + 1]?.startsRun ?? true;
    // Horizontal tangents keep the curve between the two values, so it never invents a peak.
    const controlX = previous ? (previous.x + x) / 2 : x;
    const curve = previous ? `C${controlX} ${previous.y} ${controlX} ${y} ${x} ${y}` : '';

    if (startsRun && previous) paths.gaps += `M${previous.x} ${previous.y}${curve}`;
    if (startsRun && endsRun) {
      // A round cap turns this short segment into a dot.
      paths.dots += `M${x} ${y}h0.01`;
    } else if (startsRun) {
      paths.line += `M${x} ${y}`;
      paths.area += `M${x} ${BASELINE_Y}V${y}`;
    } else {
      paths.line += curve;
      paths.area += endsRun ? `${curve}V${BASELINE_Y}Z` : curve;
    }
  });
  return paths;
}
