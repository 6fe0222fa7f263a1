import {
  buildDotPath,
  buildLinePath,
  createVertices,
  findNearestPoint,
} from '@/features/insights/trend/trendGeometry';

// Five points are 50 apart, from x = 10 to 210. Scores are 32 apart, from y = 138 (1) to 10 (5).
const LTR = { width: 220, direction: 'ltr' };
const RTL = { width: 220, direction: 'rtl' };

/** Takes one score per position, and null for a break in the line. */
function createPoints(scores) {
  const points = scores.map((meanScore, index) => ({
    position: index / (scores.length - 1),
    meanScore,
    lineScore: meanScore,
    startsRun: !scores[index - 1],
  }));
  return points.filter((point) => point.meanScore !== null);
}

const createStillVertices = (scores, frame = LTR) =>
  createVertices(createPoints(scores), [], frame);

test.each([
  [LTR, [10, 210]],
  [RTL, [210, 10]],
])('in %j the oldest and newest points are at x = %j', (frame, expected) => {
  expect(createStillVertices([3, null, 3], frame).map(({ x }) => x)).toEqual(expected);
});

test.each([
  [LTR, 0],
  [RTL, 1],
])('in %j a touch at the left edge selects position %i', (frame, position) => {
  expect(findNearestPoint(createPoints([1, 2, 3]), { x: 0 }, frame)).toMatchObject({ position });
});

test('a touch selects between two logs of the same minute by its height', () => {
  const points = [1, 5].map((meanScore) => ({ position: 0.5, meanScore }));

  expect(findNearestPoint(points, { x: 110, y: 20 }, LTR)).toMatchObject({ meanScore: 5 });
});

test('the line stops at a break and starts again after it', () => {
  expect(buildLinePath(createStillVertices([3, 3, null, 5, 5]), false, 1)).toBe(
    'M10 74L60 74M160 10L210 10',
  );
});

test('a curved line turns inside a corner', () => {
  expect(buildLinePath(createStillVertices([3, 5, 3]), true, 1)).toBe(
    'M10 74Q110 10 160 42L210 74',
  );
});

test.each([
  [0, 74],
  [0.5, 42],
  [1, 10],
])('at progress %d a dot that moves from score 3 to 5 is at y = %i', (progress, y) => {
  const vertices = createVertices(createPoints([null, 5]), createPoints([1, 3]), LTR);

  expect(buildDotPath(vertices, progress)).toBe(`M210 ${y}h0.01`);
});
