import { countMoodDays } from '@/features/journal/year/countMoodDays';

test('days without a mood are not counted', () => {
  expect(countMoodDays([2, undefined, 2, 5])).toMatchObject({ dayCount: 3, commonestScore: 2 });
});

test('the higher score wins a tie', () => {
  expect(countMoodDays([2, 4]).commonestScore).toBe(4);
});

test('a period without moods has no commonest score', () => {
  expect(countMoodDays([undefined]).commonestScore).toBeUndefined();
});
