import { roundMoodScore, roundToTenths } from '@/domain/records';

test.each([
  ['61 / 20', 61 / 20, 3.1],
  ['38 / 11', 38 / 11, 3.5],
  ['3.15 - 3', 3.15 - 3, 0.2],
  ['3 - 3.15', 3 - 3.15, -0.2],
  ['0.149999', 0.149999, 0.1],
  ['-0.04', -0.04, 0],
])('%s rounds to the nearest tenth, with a half away from zero', (_name, value, expected) => {
  expect(roundToTenths(value)).toBe(expected);
});

test.each([
  [38 / 11, 4],
  [3.44, 3],
  [3.5, 4],
  [1, 1],
  [5, 5],
])('a mean of %d has the face of score %i', (meanScore, expected) => {
  expect(roundMoodScore(meanScore)).toBe(expected);
});
