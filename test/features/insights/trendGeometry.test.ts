import {
  buildTrendPaths,
  createVertices,
  findNearestPoint,
  positionPoints,
} from '@/features/insights/trendGeometry';

// Buckets are 50 apart, from x = 10 to 210. Scores are 28 apart, from y = 122 (1) to 10 (5).
const LTR = { width: 220, direction: 'ltr' };
const RTL = { width: 220, direction: 'rtl' };

/** Takes one score per bucket, and null for a bucket without logs. */
function createPoints(scores) {
  const points = scores.map((meanScore, bucketIndex) => ({ meanScore, bucketIndex }));
  return positionPoints(
    points.filter((point) => point.meanScore !== null),
    scores.length,
  );
}

function buildPaths(scores) {
  return buildTrendPaths(createVertices(createPoints(scores), [], LTR), 1);
}

test.each([
  [LTR, [10, 210]],
  [RTL, [210, 10]],
])('in %j the oldest and newest points are at x = %j', (frame, expected) => {
  const vertices = createVertices(createPoints([3, null, null, null, 3]), [], frame);

  expect(vertices.map(({ x }) => x)).toEqual(expected);
});

test.each([
  [LTR, 0],
  [RTL, 4],
])('in %j a touch at the left edge selects bucket %i', (frame, bucketIndex) => {
  expect(findNearestPoint(createPoints([1, 2, 3, 4, 5]), 0, frame)).toMatchObject({ bucketIndex });
});

test('a touch in a gap selects the nearest point', () => {
  const point = findNearestPoint(createPoints([1, null, null, null, 5]), 120, LTR);

  expect(point).toMatchObject({ bucketIndex: 4 });
});

test('a single point is a dot, with no line or area', () => {
  expect(buildPaths([null, null, null, null, 5])).toEqual({
    dots: 'M210 10h0.01',
    line: '',
    area: '',
    gaps: '',
  });
});

test('the line stops at a gap and starts again after it', () => {
  expect(buildPaths([3, 3, null, 5, 5]).line).toBe(
    'M10 66C35 66 35 66 60 66M160 10C185 10 185 10 210 10',
  );
});

test('the gap path joins the two points beside a gap directly', () => {
  expect(buildPaths([3, 3, null, 5, 5]).gaps).toBe('M60 66C110 66 110 10 160 10');
});

test('the area covers only the buckets that the line crosses', () => {
  expect(buildPaths([3, 3, null, null, 5]).area).toBe('M10 122V66C35 66 35 66 60 66V122Z');
});

test.each([
  [0, 66],
  [0.5, 38],
  [1, 10],
])('at progress %d a point that moves from score 3 to 5 is at y = %i', (progress, y) => {
  const vertices = createVertices(createPoints([null, 5]), createPoints([1, 3]), LTR);

  expect(buildTrendPaths(vertices, progress).dots).toBe(`M210 ${y}h0.01`);
});
